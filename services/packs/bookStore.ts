import { findCoverScene, listCollectionArtNames } from '../../rules/packArt';
import { extractChapterText, extractGameContent, summarizeChapter } from '../../rules/packChapters';
import type { BookCollection } from '../../types/library';
import type { Pack, PackIndexEntry, Scene } from '../../types/pack';
import type { ServiceContext } from '../serviceContext';
import { InstallError } from './installError';
import { MAX_STORED_CHAPTERS_LENGTH } from './limits';

/** A book that is installed, or was. */
export interface StoredBook {
  entry: PackIndexEntry;
  isInstalled: boolean;
  /** The name of the book's directories. */
  installId: string;
  cover: Scene | null;
  hasArtVariants: boolean;
  collectionArtNames: string[];
}

/** The content tables, with `books` and `index_entries` mirrored in memory so that pictures resolve synchronously. */
export interface BookStore {
  listStoredBooks(): StoredBook[];
  getStoredBook(bookId: string): StoredBook | undefined;
  getInstalledBook(bookId: string): StoredBook | undefined;
  listIndexEntries(): PackIndexEntry[];
  saveIndex(entries: PackIndexEntry[]): Promise<void>;
  savePack(pack: Pack, entry: PackIndexEntry, installId: string): Promise<void>;
  /** Resolves to the book as it now is, or to undefined when it was never installed. */
  deleteChapters(bookId: string): Promise<StoredBook | undefined>;
}

/** Each row is `[chapter, summary, gameContent, content]`. */
function serializeChapterRows(pack: Pack): string {
  let totalLength = 0;
  const rows = pack.chapters.map(({ chapter }) => {
    const text = extractChapterText(pack, chapter);
    const row = JSON.stringify([chapter, summarizeChapter(text), extractGameContent(pack, text), text]);
    totalLength += row.length;
    if (totalLength > MAX_STORED_CHAPTERS_LENGTH) {
      throw new InstallError('tooLarge', `The stored chapters exceed ${MAX_STORED_CHAPTERS_LENGTH} characters`);
    }
    return row;
  });
  return `[${rows.join(',')}]`;
}

export async function openBookStore({ database, events }: ServiceContext): Promise<BookStore> {
  const bookRows = await database.query<{ bookId: string; isInstalled: number; manifest: string }>(
    'SELECT bookId, isInstalled, manifest FROM books',
  );
  const books = new Map<string, StoredBook>(
    bookRows.map((row) => [row.bookId, { ...JSON.parse(row.manifest), isInstalled: row.isInstalled === 1 }]),
  );
  const indexRows = await database.query<{ entry: string }>('SELECT entry FROM index_entries');
  let indexEntries: PackIndexEntry[] = indexRows.map((row) => JSON.parse(row.entry));

  return {
    listStoredBooks: () => [...books.values()],
    getStoredBook: (bookId) => books.get(bookId),
    getInstalledBook(bookId) {
      const book = books.get(bookId);
      return book?.isInstalled ? book : undefined;
    },
    listIndexEntries: () => indexEntries,

    async saveIndex(entries) {
      await database.runTransaction(async (transaction) => {
        await transaction.run('DELETE FROM index_entries');
        await transaction.run(`INSERT INTO index_entries SELECT value ->> 'bookId', value FROM json_each(?)`, [
          JSON.stringify(entries),
        ]);
      });
      indexEntries = entries;
      events.emit('books');
    },

    async savePack(pack, { sizeBytes, sha256, url }, installId) {
      const { bookId, title, summary, canonOrder, version, chapterCount, places, treasures, journeys = [] } = pack;
      const manifest: Omit<StoredBook, 'isInstalled'> = {
        entry: { bookId, title, summary, canonOrder, version, chapterCount, sizeBytes, sha256, url },
        installId,
        cover: findCoverScene(pack),
        hasArtVariants: pack.hasArtVariants ?? false,
        collectionArtNames: listCollectionArtNames(pack),
      };
      const collection: BookCollection = { bookId, places, treasures, journeys };
      const chapterRows = serializeChapterRows(pack);
      await database.runTransaction(async (transaction) => {
        await transaction.run('DELETE FROM chapters WHERE bookId = ?', [bookId]);
        await transaction.run('REPLACE INTO books (bookId, isInstalled, manifest, collection) VALUES (?, 1, ?, ?)', [
          bookId,
          JSON.stringify(manifest),
          JSON.stringify(collection),
        ]);
        await transaction.run(
          `INSERT INTO chapters (bookId, chapter, summary, gameContent, content)
           SELECT ?, value ->> 0, value -> 1, value -> 2, value -> 3 FROM json_each(?)`,
          [bookId, chapterRows],
        );
      });
      books.set(bookId, { ...manifest, isInstalled: true });
      events.emit('books', 'content');
    },

    async deleteChapters(bookId) {
      await database.runTransaction(async (transaction) => {
        await transaction.run('DELETE FROM chapters WHERE bookId = ?', [bookId]);
        await transaction.run('UPDATE books SET isInstalled = 0 WHERE bookId = ?', [bookId]);
      });
      const book = books.get(bookId);
      if (book) books.set(bookId, { ...book, isInstalled: false });
      events.emit('books', 'content');
      return books.get(bookId);
    },
  };
}
