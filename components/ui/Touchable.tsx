import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { usePressGuard } from '../../hooks/usePressGuard';
import { SpringPressable, type SpringPressableProps } from './motion';

export interface TouchableProps extends Omit<SpringPressableProps, 'onPress'> {
  /** May return a promise: presses are ignored until it settles, and a rejection shows the failed-write banner. */
  onPress: () => unknown;
  /** Turns the double-tap guard off, for steppers and selections. */
  allowRepeat?: boolean;
  /** `highlight` is cheaper to mount: use it in lists. */
  feedback?: 'spring' | 'highlight';
}

/** The base of every control. */
export function Touchable({
  onPress,
  allowRepeat,
  feedback = 'spring',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const handlePress = usePressGuard(onPress, allowRepeat);
  if (feedback === 'spring') {
    return <SpringPressable role="button" {...pressableProps} onPress={handlePress} style={[styles.control, style]} />;
  }
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.control, styles.insetFocusRing, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  // A click would leave a caret in the label. Once that screen is hidden, a browser scans the DOM for it on each frame.
  control: { userSelect: 'none' },
  insetFocusRing: { outlineOffset: -2 },
  pressed: { backgroundColor: colors.track },
});
