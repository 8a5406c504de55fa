import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useHasScreenPainted } from '../../hooks/afterPaint';
import { useAchievements, useMemberScores } from '../../hooks/useLeaderboard';
import type { QueryResult } from '../../hooks/useServiceQuery';
import { rankMembers } from '../../rules/leaderboard';
import type { AchievementStatus, LeaderboardPeriod, MemberScore } from '../../types/achievements';
import { AchievementSections } from '../achievements/AchievementSections';
import { NextAchievement } from '../achievements/NextAchievement';
import { ChoicePill } from '../ui/Pill';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { ErrorMessage } from '../ui/StatusMessage';
import { navigateBack, TitleBar } from '../ui/TitleBar';
import { TwoPane } from '../ui/TwoPane';
import { Podium } from './Podium';
import { StandingList } from './StandingList';
import { StreakOverview } from './StreakOverview';

const PERIODS: LeaderboardPeriod[] = ['week', 'allTime'];

const Ranking = memo(function Ranking({ scores }: { scores: MemberScore[] }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  const standings = rankMembers(scores, period);
  return (
    <>
      <View role="radiogroup" aria-label={t('period')} style={styles.periods}>
        {PERIODS.map((option) => (
          <ChoicePill
            key={option}
            label={t(`periods.${option}`)}
            isSelected={option === period}
            onPress={() => setPeriod(option)}
            style={styles.period}
          />
        ))}
      </View>
      <Podium standings={standings} period={period} />
      <StandingList standings={standings} period={period} />
    </>
  );
});

function RankingSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={sizes.touchTarget} radius={radii.full} />
      <Skeleton shape="card" height={300} radius={radii.lg} />
      <Skeleton shape="row" height={56} count={4} />
    </>
  );
}

/** The badges are most of the screen's views and lie below the rest, so they are not preloaded. */
function FamilyBadges({ query }: { query: QueryResult<AchievementStatus[]> }): ReactElement | null {
  return useHasScreenPainted() ? <AchievementSections query={query} memberId={null} /> : null;
}

export function LeaderboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: scores, hasError, reload } = useMemberScores();
  const achievements = useAchievements();
  const header = <TitleBar title={t('screens.leaderboard')} onBack={navigateBack} />;
  if (hasError) {
    return (
      <Screen hasTabBar header={header}>
        <ErrorMessage onRetry={reload} />
      </Screen>
    );
  }
  return (
    <Screen hasTabBar header={header}>
      <TwoPane
        startFraction={0.56}
        start={scores ? <Ranking scores={scores} /> : <RankingSkeleton />}
        end={
          <>
            <StreakOverview />
            <NextAchievement achievements={achievements.data ?? []} />
          </>
        }
      />
      <FamilyBadges query={achievements} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', gap: spacing.sm },
  period: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
