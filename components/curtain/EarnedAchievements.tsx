import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { getAchievementId } from '../../rules/achievements';
import type { CurtainSummary } from '../../types/reading';
import { formatAchievementTitle } from '../achievements/achievementLabels';
import { Badge } from '../achievements/Badge';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/motion';

const MAX_NAMED_MEMBER_COUNT = 4;
const BADGE_INTERVAL_MS = 220;

export function EarnedAchievements({ summary: { achievements, readers } }: { summary: CurtainSummary }): ReactElement {
  const { t } = useTranslation('achievements');
  const { textScale } = useLayout();
  // On a phone, four badges wrap into two even rows.
  const flexBasis = (achievements.length === 4 ? 116 : 92) * Math.max(1, textScale);

  function formatMembers(memberIds: string[]): string {
    if (memberIds.length === 0) return t('everyone');
    if (memberIds.length > MAX_NAMED_MEMBER_COUNT) return t('readerCount', { count: memberIds.length });
    return readers
      .flatMap(({ participant }) => (memberIds.includes(participant.id) ? participant.name : []))
      .join(', ');
  }

  return (
    <LinearGradient colors={gradients.night} style={styles.panel}>
      <AppText variant="overline" role="heading" aria-level={2} color={colors.gold} align="center">
        {t('newTitle', { count: achievements.length })}
      </AppText>
      <View style={styles.badges}>
        {achievements.map((achievement, index) => (
          <Entrance
            key={getAchievementId(achievement)}
            accessible
            effect="zoom"
            delayMs={(index + 1) * BADGE_INTERVAL_MS}
            style={[styles.badge, { flexBasis }]}
          >
            <Badge achievement={achievement} size={76} />
            <AppText variant="label" color={colors.nightText} align="center" style={styles.text}>
              {formatAchievementTitle(t, achievement)}
            </AppText>
            <AppText variant="caption" color={colors.nightSecondaryText} align="center" style={styles.text}>
              {formatMembers(achievement.memberIds)}
            </AppText>
          </Entrance>
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.night,
    overflow: 'hidden',
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  text: { alignSelf: 'stretch' },
});
