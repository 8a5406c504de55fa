import type { TFunction } from 'i18next';
import { isAchievementDue } from '../../rules/achievements';
import type { AchievementRef, AchievementStatus } from '../../types/achievements';

export function formatAchievementTitle(t: TFunction<'achievements'>, { kind, book }: AchievementRef): string {
  return t(`kinds.${kind}.title`, { book: book?.title ?? '' });
}

export function formatAchievementProgress(t: TFunction<'achievements'>, achievement: AchievementStatus): string {
  return isAchievementDue(achievement)
    ? t('due')
    : t('progress', { count: achievement.count, total: achievement.targetCount });
}
