import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyAlpha, colors, radii, sizes } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  outlined: colors.ink,
  plain: colors.secondaryText,
  filled: colors.onAccent,
  night: colors.nightText,
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  size = sizes.touchTarget,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const color = applyAlpha(ICON_COLORS[variant], touchableProps.disabled ? 0.3 : 1);
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  plain: {},
  filled: { backgroundColor: colors.accent },
  night: { backgroundColor: applyAlpha(colors.nightText, 0.14) },
});
