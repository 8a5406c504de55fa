import type { ChapterText } from '../../types/library';
import type { ChapterRef } from '../../types/records';
import type { ContentService } from '../../types/services';
import type { SqlReader } from '../database/database';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import type { BookStore } from './bookStore';
import { findCollectionPicture, getInstalledPicture } from './pictures';

export interface InstalledChapter {
  text: ChapterText;
  /** Identifies the script that a session's line indexes refer to. */
  packSha256: string;
}

export type ChapterLoader = (reader: SqlReader, chapterRef: ChapterRef) => Promise<InstalledChapter>;

/** Caches the last chapter, which every move of a reading asks for again. */
export function createChapterLoader({ events }: ServiceContext): ChapterLoader {
  let cached: InstalledChapter | null = null;
  events.subscribe(['content'], () => (cached = null));

  return async (reader, { bookId, chapter }) => {
    if (cached?.text.bookId === bookId && cached.text.chapter === chapter) return cached;
    const [row] = await reader.query<{ content: string | null; packSha256: string }>(
      `SELECT content, manifest ->> '$.entry.sha256' AS packSha256
       FROM books LEFT JOIN chapters ON chapters.bookId = books.bookId AND chapter = ?
       WHERE books.bookId = ? AND isInstalled`,
      [chapter, bookId],
    );
    if (!row) throw new ServiceError('bookNotInstalled', `Book ${bookId} is not installed`);
    if (row.content === null) throw new ServiceError('notFound', `Book ${bookId} has no chapter ${chapter}`);
    cached = { text: JSON.parse(row.content), packSha256: row.packSha256 };
    return cached;
  };
}

export function createContentService(
  { adapters, database }: ServiceContext,
  bookStore: BookStore,
  loadInstalledChapter: ChapterLoader,
): ContentService {
  return {
    async listChapters(bookId) {
      const rows = await database.query<{ summary: string }>(
        'SELECT summary FROM chapters WHERE bookId = ? ORDER BY chapter',
        [bookId],
      );
      return rows.map((row) => JSON.parse(row.summary));
    },

    loadChapter: async (bookId, chapter) => (await loadInstalledChapter(database, { bookId, chapter })).text,

    async loadGameContent(chapterRefs) {
      const rows = await database.query<{ bookId: string; gameContent: string }>(
        `SELECT bookId, gameContent FROM chapters
         WHERE (bookId, chapter) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?)) ORDER BY bookId, chapter`,
        [JSON.stringify(chapterRefs.map(({ bookId, chapter }) => [bookId, chapter]))],
      );
      return bookStore
        .listStoredBooks()
        .sort((first, second) => first.entry.canonOrder - second.entry.canonOrder)
        .flatMap(({ entry }) => rows.filter((row) => row.bookId === entry.bookId))
        .map((row) => JSON.parse(row.gameContent));
    },

    getPicture(bookId, artId, variant = 'full') {
      const book = bookStore.getInstalledBook(bookId);
      if (book) return getInstalledPicture(adapters, book, artId, variant);
      // The bundle may hold a cover at the small size only.
      return (
        findCollectionPicture(adapters, bookStore, artId, variant) ??
        findCollectionPicture(adapters, bookStore, artId, 'small')
      );
    },
  };
}
