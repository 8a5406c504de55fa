import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { gameColors } from '../../../constants/gameTheme';
import { getScatterPoint } from '../art/shapes';

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }): ReactElement {
  const { width, height } = useWindowDimensions();
  const [spread, lift] = getScatterPoint(index);
  // Thrown up from the middle of the screen, then pulled down by gravity.
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        { translateX: (spread - 0.5) * width * 1.2 * Math.sqrt(time) },
        { translateY: height * (1.9 * time * time - (0.7 + lift) * time) },
        { rotate: `${(spread - 0.5) * 1800 * time}deg` },
      ],
    };
  });
  const backgroundColor = gameColors.rainbow[index % gameColors.rainbow.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

/** Bursts once over its parent, on mount. */
export function Confetti({
  pieceCount = 20,
  durationMs = 1300,
}: {
  pieceCount?: number;
  durationMs?: number;
}): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
  }, [durationMs, progress]);
  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={styles.layer}>
      {Array.from({ length: pieceCount }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', left: '50%', top: '42%', width: 10, height: 16, borderRadius: 3 },
});
