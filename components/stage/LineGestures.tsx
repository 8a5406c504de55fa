import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useLiveActions } from '../../providers/liveReadingStore';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

const TapHandlerContext = createContext<(() => void) | null>(null);

/** A horizontal swipe on `children` moves one line, and a tap on a `TapArea` among them moves forward. */
export function LineGestures({ children }: PropsWithChildren): ReactElement {
  const { moveForward, moveBackward } = useLiveActions();
  // A swipe made with a mouse also ends in a click.
  const hasSwiped = useSharedValue(false);

  const { swipeGesture, handleTap } = useMemo(
    () => ({
      swipeGesture: Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onBegin(() => hasSwiped.set(false))
        .onStart(() => hasSwiped.set(true))
        .onEnd(({ translationX, translationY }, isCompleted) => {
          const isSwipe = Math.abs(translationX) >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
          if (!isCompleted || !isSwipe) return;
          if (translationX < 0) moveForward();
          else moveBackward();
        }),
      handleTap: () => {
        if (!hasSwiped.get()) moveForward();
      },
    }),
    [hasSwiped, moveBackward, moveForward],
  );

  return (
    <TapHandlerContext value={handleTap}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View style={styles.fill}>{children}</View>
      </GestureDetector>
    </TapHandlerContext>
  );
}

/**
 * Put it inside a scroll view, not around one, or it blocks scrolling. Outside `LineGestures`, as on the external
 * display, it is a plain view. Assistive technology uses the Next button instead.
 */
export function TapArea({ style, children }: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactElement {
  const handleTap = use(TapHandlerContext);
  if (!handleTap) return <View style={style}>{children}</View>;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={handleTap} style={[styles.tapArea, style]}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, tapArea: { outlineWidth: 0, outlineStyle: 'solid' } });
