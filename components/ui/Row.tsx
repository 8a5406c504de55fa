import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  subtitle?: string;
  titleColor?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; pass `null` for none. */
  trailing?: ReactNode;
}

/** The icon is decorative, so it gives its width to large text. */
function RowIcon({ icon }: { icon: IconName }): ReactElement | null {
  return useLayout().isLargeText ? null : <IconBadge icon={icon} />;
}

export function Row({
  title,
  subtitle,
  titleColor,
  icon,
  onPress,
  leading = icon && <RowIcon icon={icon} />,
  trailing = onPress && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />,
  style,
  ...touchableProps
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress)
    return (
      <View testID={touchableProps.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  return (
    <Touchable
      feedback="highlight"
      aria-label={title}
      accessibilityHint={subtitle}
      {...touchableProps}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
