import type { Book } from '../content/books';
import { readNpmBook } from './npmSource';
import { readSwordBook } from './swordSource';
import type { Verse } from './verse';

const versesByTitle = new Map<string, Verse[]>();

/** Returns a book's unchanged text. Throws `MissingSourceError` when its SWORD module is not installed. */
export function loadBookVerses({ title, source }: Pick<Book, 'title' | 'source'>): Verse[] {
  const verses = versesByTitle.get(title) ?? (source === 'npm' ? readNpmBook(title) : readSwordBook(title));
  versesByTitle.set(title, verses);
  return verses;
}
