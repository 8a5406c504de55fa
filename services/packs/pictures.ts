import { getArtName, getArtPath } from '../../rules/packArt';
import type { Adapters } from '../../types/adapters';
import type { PictureSource, PictureVariant } from '../../types/library';
import type { BookStore, StoredBook } from './bookStore';
import { getCollectionDirectory, getPackDirectory } from './packFiles';

/** False when the bundled catalog describes a later version of the book. */
export function isStoredBookCurrent({ bundledAssets }: Adapters, { entry }: StoredBook): boolean {
  return !bundledAssets.content.catalog.some(
    ({ bookId, version }) => bookId === entry.bookId && version > entry.version,
  );
}

/** A cover, treasure or map drawing. A missing small copy resolves to the full picture; a missing silhouette to null. */
export function findCollectionPicture(
  adapters: Adapters,
  bookStore: BookStore,
  artId: string,
  variant: PictureVariant,
): PictureSource | null {
  const artName = getArtName(artId, variant);
  const bundledPicture: number | undefined = adapters.bundledAssets.content.art[artName];
  const book = bookStore.listStoredBooks().find(({ collectionArtNames }) => collectionArtNames.includes(artName));
  if (book && (bundledPicture === undefined || isStoredBookCurrent(adapters, book))) {
    return { uri: adapters.files.getUri(`${getCollectionDirectory(book.installId)}/${getArtPath(artName)}`) };
  }
  return bundledPicture ?? (variant === 'small' ? findCollectionPicture(adapters, bookStore, artId, 'full') : null);
}

export function getInstalledPicture(
  { files }: Adapters,
  book: StoredBook,
  artId: string,
  variant: PictureVariant,
): PictureSource {
  const artName = book.hasArtVariants ? getArtName(artId, variant) : artId;
  return { uri: files.getUri(`${getPackDirectory(book.installId)}/${getArtPath(artName)}`) };
}
