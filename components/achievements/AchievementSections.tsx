import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAchievements } from '../../hooks/useLeaderboard';
import type { QueryResult } from '../../hooks/useServiceQuery';
import type { AchievementStatus } from '../../types/achievements';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { ErrorMessage } from '../ui/StatusMessage';
import { AchievementGrid } from './AchievementGrid';

function AchievementSection({
  title,
  achievements,
}: {
  title: string;
  achievements: AchievementStatus[];
}): ReactElement | null {
  const { t } = useTranslation('achievements');
  if (achievements.length === 0) return null;
  const count = achievements.filter(({ unlockedAt }) => unlockedAt !== null).length;
  return (
    <Section
      title={title}
      trailing={<AppText variant="caption">{t('unlockedCount', { count, total: achievements.length })}</AppText>}
    >
      <AchievementGrid achievements={achievements} />
    </Section>
  );
}

interface AchievementSectionsProps {
  query: QueryResult<AchievementStatus[]>;
  /** Null shows the family's achievements. */
  memberId: string | null;
}

export function AchievementSections({ query, memberId }: AchievementSectionsProps): ReactElement {
  const { t } = useTranslation('achievements');
  const { data, hasError, reload } = query;
  if (hasError) return <ErrorMessage onRetry={reload} />;
  if (!data) return <Skeleton shape="card" height={190} count={2} />;
  const achievements = data.filter((achievement) => achievement.memberId === memberId);
  return (
    <>
      <AchievementSection title={t('title')} achievements={achievements.filter(({ book }) => book === null)} />
      <AchievementSection title={t('booksTitle')} achievements={achievements.filter(({ book }) => book !== null)} />
    </>
  );
}

export function MemberAchievements({ memberId }: { memberId: string }): ReactElement {
  const query = useAchievements();
  return <AchievementSections query={query} memberId={memberId} />;
}
