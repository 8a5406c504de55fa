import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  neutral: { color: colors.secondaryText, backgroundColor: colors.track },
  accent: { color: colors.accent, backgroundColor: colors.accentTint },
  gold: { color: colors.goldText, backgroundColor: colors.goldTint },
  success: { color: colors.success, backgroundColor: colors.successTint },
  night: { color: colors.nightText, backgroundColor: applyAlpha(colors.night, 0.78) },
};

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

/** A static status label. */
export function Pill({ label, icon, tone = 'neutral' }: PillProps): ReactElement {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <InlineIcon name={icon} size={14} color={color} />}
      <AppText variant="label" color={color} style={[styles.label, styles.smallLabel]}>
        {label}
      </AppText>
    </View>
  );
}

interface ChoicePillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

/** One option of a filter or setting. Its role is `radio` unless `role` says otherwise. */
export function ChoicePill({ label, isSelected, style, ...touchableProps }: ChoicePillProps): ReactElement {
  const color = isSelected ? colors.onAccent : colors.ink;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      allowRepeat
      {...touchableProps}
      style={[styles.pill, styles.choice, isSelected && styles.selected, style]}
    >
      {isSelected && <InlineIcon name="checkmark" size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  choice: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: sizes.minFontSize },
});
