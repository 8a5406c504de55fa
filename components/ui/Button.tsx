import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, gradients, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = { primary: colors.onAccent, danger: colors.onAccent, secondary: colors.ink, text: colors.accent };

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'large';
  icon?: IconName;
  /** Overrides the variant's label color, for dark backgrounds. */
  color?: string;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  color = LABEL_COLORS[variant],
  isBusy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const labelColor = disabled ? colors.secondaryText : color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[styles.button, styles[size], styles[variant], disabled && variant !== 'text' && styles.disabled, style]}
    >
      {variant === 'primary' && !disabled && (
        <LinearGradient colors={gradients.accent} start={[0, 0]} end={[1, 0.3]} style={styles.gradient} />
      )}
      {isBusy ? (
        <ActivityIndicator color={labelColor} aria-hidden />
      ) : (
        icon && <InlineIcon name={icon} size={19} color={labelColor} />
      )}
      <AppText
        variant="strong"
        color={labelColor}
        align={icon && variant === 'text' ? 'left' : 'center'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

// Not `radii.full`: a label that wraps would be clipped by the corners.
const CORNER_RADIUS = radii.lg + spacing.xs;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
  regular: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg + spacing.xs },
  large: { minHeight: sizes.touchTarget + spacing.sm, paddingHorizontal: spacing.xl },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.hairline },
  text: { paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.hairline },
  gradient: { position: 'absolute', inset: 0, borderRadius: CORNER_RADIUS },
  label: { flexShrink: 1 },
});
