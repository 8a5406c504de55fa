import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { illuminationColors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { findNearestAchievement } from '../../rules/achievements';
import type { AchievementStatus } from '../../types/achievements';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { formatAchievementProgress, formatAchievementTitle } from './achievementLabels';
import { Badge } from './Badge';

export function NextAchievement({ achievements }: { achievements: AchievementStatus[] }): ReactElement | null {
  const { t } = useTranslation('achievements');
  const { isLargeText } = useLayout();
  const achievement = findNearestAchievement(achievements);
  if (!achievement) return null;
  const title = formatAchievementTitle(t, achievement);
  return (
    <Section title={t('nextTitle')}>
      <Card style={!isLargeText && styles.row}>
        <Badge achievement={achievement} size={96} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">{t(`kinds.${achievement.kind}.rule`)}</AppText>
          <ProgressBar
            label={title}
            progress={achievement.count / achievement.targetCount}
            color={illuminationColors.darkGold}
          />
          <AppText variant="label">{formatAchievementProgress(t, achievement)}</AppText>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
