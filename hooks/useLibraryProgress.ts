import { useActiveFamily } from '../providers/FamilyContext';
import type { ChapterProgress, ChapterRef, Session } from '../types/records';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

export interface LibraryProgress {
  readChapters: ChapterProgress[];
  resumableSessions: Session[];
  nextChapter: ChapterRef | null;
}

export function useLibraryProgress(): QueryResult<LibraryProgress> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: [familyId],
    topics: ['progress', 'session', 'content'],
    urgentTopics: ['session'],
    load: async ({ progress, reading }) => {
      const [readChapters, resumableSessions, nextChapter] = await Promise.all([
        progress.listChapterProgress(familyId),
        reading.listResumableSessions(familyId),
        progress.getNextReading(familyId),
      ]);
      return { readChapters, resumableSessions, nextChapter };
    },
  });
}
