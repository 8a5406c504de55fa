import type { TFunction } from 'i18next';
import type { ReaderResult, StreakChange } from '../../types/reading';

type Translate = TFunction<'curtain'>;

export function formatStreakChange(t: Translate, { before, after }: StreakChange): string {
  return before === after ? t('streakKept', { count: after }) : t('streakChanged', { before, count: after });
}

export function formatReaderResult(t: Translate, { participant, lineCount, points }: ReaderResult): string {
  const lines = t('lines', { count: lineCount });
  return participant.isGuest ? t('guestResult', { lines }) : t('memberResult', { lines, points });
}
