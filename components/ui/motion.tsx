// Reanimated's default, `ReduceMotion.System`, makes each of these animations jump to its end under reduced motion.
import { useEffect, type ReactElement, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { durations, spacing } from '../../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: durations.feedback, dampingRatio: 0.7 };

export type SpringPressableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

export function SpringPressable({ style, ...pressableProps }: SpringPressableProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() * 0.12,
    transform: [{ scale: 1 - progress.get() * 0.03 }],
  }));
  return (
    <AnimatedPressable
      {...pressableProps}
      onPressIn={() => progress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => progress.set(withSpring(0, PRESS_SPRING))}
      style={[style, animatedStyle]}
    />
  );
}

interface EntranceProps extends ViewProps {
  effect?: 'rise' | 'zoom';
  delayMs?: number;
  /** Holds the entrance back while the view is mounted out of sight. */
  isPaused?: boolean;
}

/** Fades its children in once, on mount. */
export function Entrance({ effect = 'rise', delayMs = 0, isPaused, style, ...viewProps }: EntranceProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!isPaused) progress.set(withDelay(delayMs, withTiming(1, { duration: durations.arrival })));
  }, [delayMs, isPaused, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      effect === 'rise' ? { translateY: (1 - progress.get()) * spacing.md } : { scale: 0.7 + progress.get() * 0.3 },
    ],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}

export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
