import { findNextChapter } from '../../rules/nextChapter';
import { summarizeChapter } from '../../rules/packChapters';
import type { ChapterProgress, LocalDate } from '../../types/records';
import type { LibraryService, ProgressService } from '../../types/services';
import type { ChapterLoader } from '../packs/contentService';
import type { ServiceContext } from '../serviceContext';
import { selectOpenSession, selectStoredSession } from './sessionStore';

export function createProgressService(
  { database }: ServiceContext,
  library: LibraryService,
  loadInstalledChapter: ChapterLoader,
): ProgressService {
  function listChapterProgress(familyId: string): Promise<ChapterProgress[]> {
    return database.query<ChapterProgress>('SELECT * FROM chapter_progress WHERE familyId = ?', [familyId]);
  }

  return {
    listChapterProgress,

    async listDaysRead(familyId, firstDate, lastDate) {
      const rows = await database.query<{ date: LocalDate }>(
        'SELECT date FROM days_read WHERE familyId = ? AND date BETWEEN ? AND ? ORDER BY date',
        [familyId, firstDate, lastDate],
      );
      return rows.map((row) => row.date);
    },

    async getNextReading(familyId) {
      const session = await selectOpenSession(database, familyId);
      const completedChapters = session ? [] : await listChapterProgress(familyId);
      const books = library.listBooks();
      const chapterRef = session ?? findNextChapter(books, completedChapters);
      if (!chapterRef) return null;

      const { bookId, chapter } = chapterRef;
      const book = books.find((candidate) => candidate.bookId === bookId);
      const memberIds = session ? (await selectStoredSession(database, session.id)).setup.memberIds : [];
      const reading = { session, memberIds, bookId, chapter, bookTitle: book?.title ?? bookId };
      if (book?.status !== 'installed' || chapter > book.chapterCount)
        return { ...reading, summary: null, scene: null };

      const { text } = await loadInstalledChapter(database, chapterRef);
      const scene = text.scenes.find(({ lastLineIndex }) => lastLineIndex >= (session?.currentLine ?? 0)) ?? null;
      return { ...reading, summary: summarizeChapter(text), scene };
    },
  };
}
