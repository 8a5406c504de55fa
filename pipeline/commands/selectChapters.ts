import type { Book } from '../content/books';
import { ContentError } from '../content/contentError';
import { loadBookVerses } from '../source/loadBookVerses';

/** Lists the chapters of `book` in `range` (`3` or `3-7`), or all of them when `range` is undefined. */
export function selectChapters(book: Book, range?: string): number[] {
  const chapters = [...new Set(loadBookVerses(book).map((verse) => verse.chapter))];
  if (range === undefined) return chapters;

  const [first, last = first] = range.split('-').map(Number);
  const selected = chapters.filter((chapter) => chapter >= first && chapter <= last);
  if (selected.length === 0)
    throw new ContentError(book.bookId, `range "${range}" holds none of chapters 1-${chapters.length}`);
  return selected;
}
