import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, getMemberColor, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Avatar, type MemberAppearance } from './Avatar';

export function MemberChip({ member }: { member: MemberAppearance & { name: string } }): ReactElement {
  const color = getMemberColor(member.color);
  return (
    <View style={[styles.chip, { backgroundColor: applyAlpha(color, 0.08) }]}>
      <Avatar member={member} size={28} />
      <AppText variant="label" color={color} style={styles.name}>
        {member.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
  },
  name: { flexShrink: 1 },
});
