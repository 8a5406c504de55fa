import type { BookPack } from '../types/library';
import type { ChapterProgress, ChapterRef } from '../types/records';
import { createChapterKey } from './verseRef';

type Book = Pick<BookPack, 'bookId' | 'chapterCount' | 'status'>;
type CompletedChapter = Pick<ChapterProgress, 'bookId' | 'chapter' | 'lastCompletedAt'>;

/**
 * Searches in canon order from the chapter completed last, wrapping around. It prefers an unread chapter on the
 * device, then an unread one that needs a download, then the next chapter on the device to read again.
 */
export function findNextChapter(
  books: readonly Book[],
  completedChapters: readonly CompletedChapter[],
): ChapterRef | null {
  const chapters = books.flatMap(({ bookId, chapterCount }) =>
    Array.from({ length: chapterCount }, (_, index) => ({ bookId, chapter: index + 1 })),
  );
  const completionTimes = new Map(
    completedChapters.map((progress) => [createChapterKey(progress), progress.lastCompletedAt]),
  );
  let startIndex = 0;
  let latestTime = '';
  chapters.forEach((chapter, index) => {
    const completionTime = completionTimes.get(createChapterKey(chapter));
    if (completionTime === undefined || completionTime < latestTime) return;
    latestTime = completionTime;
    startIndex = index + 1;
  });

  const candidates = [...chapters.slice(startIndex), ...chapters.slice(0, startIndex)];
  const localBookIds = new Set(
    books.filter(({ status }) => status === 'installed' || status === 'downloading').map((book) => book.bookId),
  );
  const isLocal = (chapter: ChapterRef): boolean => localBookIds.has(chapter.bookId);
  const unreadChapters = candidates.filter((chapter) => !completionTimes.has(createChapterKey(chapter)));
  return unreadChapters.find(isLocal) ?? unreadChapters[0] ?? candidates.find(isLocal) ?? candidates[0] ?? null;
}
