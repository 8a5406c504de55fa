import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useLiveReading } from '../../providers/liveReadingStore';
import type { CurtainSummary } from '../../types/reading';
import type { Size } from '../../types/size';
import { Valance, VelvetPanel } from './Velvet';

const CLOSE_TIMING = { duration: 1000, easing: Easing.inOut(Easing.cubic) };
const VALANCE_HEIGHT_FRACTION = 0.11;

function ClosingCurtain({ size, onSettle }: { size: Size; onSettle: (hasSettled: boolean) => void }): ReactElement {
  const panelWidth = Math.ceil(size.width / 2);
  const valanceHeight = Math.min(size.height * VALANCE_HEIGHT_FRACTION, size.width / 6);
  const openFraction = useSharedValue(1);
  useEffect(() => {
    openFraction.set(
      withTiming(0, CLOSE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onSettle, true);
      }),
    );
    return () => onSettle(false);
  }, [onSettle, openFraction]);
  const leftStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -openFraction.get() * panelWidth }] }));
  const rightStyle = useAnimatedStyle(() => ({ transform: [{ translateX: openFraction.get() * panelWidth }] }));
  const valanceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -openFraction.get() * valanceHeight }] }));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.left, leftStyle]}>
        <VelvetPanel width={panelWidth} height={size.height} />
      </Animated.View>
      <Animated.View style={[styles.right, rightStyle]}>
        <VelvetPanel width={panelWidth} height={size.height} />
      </Animated.View>
      <Animated.View style={[styles.left, valanceStyle]}>
        <Valance width={size.width} height={valanceHeight} />
      </Animated.View>
    </View>
  );
}

interface CurtainTransitionProps {
  renderSummary: (summary: CurtainSummary) => ReactElement;
}

/** Closes the velvet curtain over `children`, then unmounts them and shows the summary in front of it. */
export function CurtainTransition({
  renderSummary,
  children,
}: PropsWithChildren<CurtainTransitionProps>): ReactElement {
  const summary = useLiveReading((state) => (state.isCurtainClosed ? state.summary : null));
  const [size, handleLayout] = useMeasuredSize();
  const [hasSettled, setHasSettled] = useState(false);
  const isSummaryShown = summary !== null && hasSettled;
  return (
    <View style={styles.container} onLayout={handleLayout}>
      {!isSummaryShown && children}
      {summary && size && <ClosingCurtain size={size} onSettle={setHasSettled} />}
      {isSummaryShown && renderSummary(summary)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  left: { position: 'absolute', top: 0, left: 0 },
  right: { position: 'absolute', top: 0, right: 0 },
});
