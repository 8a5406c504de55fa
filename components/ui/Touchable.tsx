import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type HostInstance, type NativeSyntheticEvent } from 'react-native';
import { colors } from '../../constants/theme';
import { usePressGuard } from '../../hooks/usePressGuard';
import { focusTracker } from '../../providers/focusTracker';
import { SpringPressable, type SpringPressableProps } from './motion';

export interface TouchableProps extends Omit<SpringPressableProps, 'onPress' | 'onFocus' | 'ref'> {
  /** May return a promise: presses are ignored until it settles, and a rejection shows the failed-write banner. */
  onPress: () => unknown;
  /** Turns the double-tap guard off, for steppers and selections. */
  allowRepeat?: boolean;
  /** `highlight` is cheaper to mount: use it in lists. */
  feedback?: 'spring' | 'highlight';
  /** Takes the keyboard focus on mount. A screen reader still starts at the first control. */
  autoFocus?: boolean;
}

function recordFocus(event: NativeSyntheticEvent<unknown>): void {
  focusTracker.recordFocus(event.currentTarget);
}

function trackAndFocusControl(control: HostInstance | null): void {
  focusTracker.trackControl(control);
  control?.focus();
}

/** The base of every control. */
export function Touchable({
  onPress,
  allowRepeat,
  feedback = 'spring',
  autoFocus,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const runGuardedPress = usePressGuard(onPress, allowRepeat);
  const ref = autoFocus ? trackAndFocusControl : focusTracker.trackControl;

  function handlePress(event: NativeSyntheticEvent<unknown>): void {
    recordFocus(event);
    void runGuardedPress();
  }

  if (feedback === 'spring') {
    return (
      <SpringPressable
        role="button"
        {...pressableProps}
        ref={ref}
        onFocus={recordFocus}
        onPress={handlePress}
        style={[styles.control, style]}
      />
    );
  }
  return (
    <Pressable
      role="button"
      {...pressableProps}
      ref={ref}
      onFocus={recordFocus}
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
