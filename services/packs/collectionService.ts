import { buildCollectionCatalog } from '../../rules/collectionCatalog';
import type { BookCollection } from '../../types/library';
import type { Unlock } from '../../types/records';
import type { CollectionService, LibraryService } from '../../types/services';
import type { SqlReader } from '../database/database';
import { createCachedLoader } from '../cachedLoader';
import type { ServiceContext } from '../serviceContext';
import type { BookStore } from './bookStore';
import { findCollectionPicture, isStoredBookCurrent } from './pictures';

/** For each book, the later of its stored version and the one in the bundled catalog. */
export type BookCollectionLoader = (reader: SqlReader) => Promise<BookCollection[]>;

export function createBookCollectionLoader(
  { adapters }: ServiceContext,
  bookStore: BookStore,
  library: LibraryService,
): BookCollectionLoader {
  return async (reader) => {
    const rows = await reader.query<{ bookId: string; collection: string }>('SELECT bookId, collection FROM books');
    const collections = new Map<string, BookCollection>(
      adapters.bundledAssets.content.catalog.map((book) => [book.bookId, book]),
    );
    for (const { bookId, collection } of rows) {
      const book = bookStore.getStoredBook(bookId);
      if (book && isStoredBookCurrent(adapters, book)) collections.set(bookId, JSON.parse(collection));
    }
    return library.listBooks().flatMap(({ bookId }) => collections.get(bookId) ?? []);
  };
}

export function createCollectionService(
  { adapters, database, events }: ServiceContext,
  bookStore: BookStore,
  loadBookCollections: BookCollectionLoader,
): CollectionService {
  return {
    loadCatalog: createCachedLoader(events, ['content'], async () =>
      buildCollectionCatalog(await loadBookCollections(database)),
    ),
    listUnlocks: (familyId) =>
      database.query<Unlock>('SELECT * FROM unlocks WHERE familyId = ? ORDER BY rowid', [familyId]),
    getPicture: (artId, variant = 'full') => findCollectionPicture(adapters, bookStore, artId, variant),
  };
}
