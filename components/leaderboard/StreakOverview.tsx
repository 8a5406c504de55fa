import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { useActiveFamily } from '../../providers/FamilyContext';
import { getVisibleStreak } from '../../rules/streak';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Section } from '../ui/Section';
import { ReadingCalendar } from './ReadingCalendar';

function StreakFigure({ badge, count, label }: { badge: ReactElement; count: number; label: string }): ReactElement {
  return (
    <Card accessible role="img" aria-label={`${label}: ${count}`} style={styles.figure}>
      {badge}
      <View style={styles.text}>
        <AppText variant="title">{count}</AppText>
        <AppText variant="caption">{label}</AppText>
      </View>
    </Card>
  );
}

export function StreakOverview(): ReactElement {
  const { t } = useTranslation('leaderboard');
  const { family } = useActiveFamily();
  const today = useToday();
  return (
    <Section title={t('streak.title')}>
      <View style={styles.figures}>
        <StreakFigure
          badge={<IconBadge icon="flame" size={36} color={colors.ember} />}
          count={getVisibleStreak(family, today)}
          label={t('streak.current')}
        />
        <StreakFigure
          badge={<IconBadge icon="trophy" size={36} color={colors.goldText} backgroundColor={colors.goldTint} />}
          count={family.streakLongest}
          label={t('streak.longest')}
        />
      </View>
      <ReadingCalendar family={family} today={today} />
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '47%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});
