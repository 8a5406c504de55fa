import type { BookTargets } from '../../types/achievements';
import type { LibraryService } from '../../types/services';
import type { SqlReader } from '../database/database';
import type { BookCollectionLoader } from '../packs/collectionService';

/** Every known book in canon order, installed or not. */
export type BookTargetsLoader = (reader: SqlReader) => Promise<BookTargets[]>;

export function createBookTargetsLoader(
  library: LibraryService,
  loadBookCollections: BookCollectionLoader,
): BookTargetsLoader {
  return async (reader) => {
    const collections = await loadBookCollections(reader);
    return library.listBooks().map(({ bookId, title, chapterCount }) => {
      const { places = [], treasures = [] } = collections.find((collection) => collection.bookId === bookId) ?? {};
      return {
        bookId,
        title,
        chapterCount,
        placeIds: places.map(({ id }) => id),
        treasureIds: treasures.map(({ id }) => id),
      };
    });
  };
}
