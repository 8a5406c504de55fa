import type { BookCollection, CatalogItem, CollectionCatalog } from '../types/library';

function mergeItems<Item extends { id: string }>(
  books: readonly BookCollection[],
  selectItems: (book: BookCollection) => Item[],
): CatalogItem<Item>[] {
  const itemsById = new Map<string, CatalogItem<Item>>();
  for (const book of books) {
    for (const item of selectItems(book)) {
      const earlierItem = itemsById.get(item.id);
      // A later book can add an optional field, such as a map drawing, but overrides none.
      itemsById.set(item.id, { ...item, ...earlierItem, bookIds: [...(earlierItem?.bookIds ?? []), book.bookId] });
    }
  }
  return [...itemsById.values()];
}

/** `books` must be in canon order. */
export function buildCollectionCatalog(books: readonly BookCollection[]): CollectionCatalog {
  return {
    places: mergeItems(books, (book) => book.places),
    treasures: mergeItems(books, (book) => book.treasures),
    journeys: mergeItems(books, (book) => book.journeys),
  };
}

/** A null `bookId` selects every item. */
export function filterByBook<Item extends { bookIds: string[] }>(
  items: readonly Item[],
  bookId: string | null,
): Item[] {
  return items.filter((item) => bookId === null || item.bookIds.includes(bookId));
}
