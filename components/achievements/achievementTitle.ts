import type { TFunction } from 'i18next';
import type { AchievementRef } from '../../types/achievements';

export function formatAchievementTitle(t: TFunction<'achievements'>, { kind, book }: AchievementRef): string {
  return t(`kinds.${kind}.title`, { book: book?.title ?? '' });
}
