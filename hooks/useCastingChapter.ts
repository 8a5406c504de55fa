import { useActiveFamily } from '../providers/FamilyContext';
import type { CastingHistory } from '../types/casting';
import type { ChapterText } from '../types/library';
import type { ChapterRef } from '../types/records';
import { hasErrorCode } from '../services/serviceError';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

export interface CastingChapter {
  text: ChapterText;
  history: CastingHistory;
}

/** `data` is null when the book is not installed or has no such chapter. */
export function useCastingChapter({ bookId, chapter }: ChapterRef): QueryResult<CastingChapter | null> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: [familyId, bookId, chapter],
    topics: ['content'],
    load: async ({ content, reading }) => {
      if (!Number.isSafeInteger(chapter)) return null;
      try {
        const [text, history] = await Promise.all([
          content.loadChapter(bookId, chapter),
          reading.getCastingHistory(familyId),
        ]);
        return { text, history };
      } catch (error) {
        if (hasErrorCode(error, 'bookNotInstalled') || hasErrorCode(error, 'notFound')) return null;
        throw error;
      }
    },
  });
}
