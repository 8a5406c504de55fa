import type { Book } from '../content/books';
import { listAuthoredChapters } from '../content/chapterFile';
import { ContentError } from '../content/contentError';
import { computeSha256 } from '../hash';
import { loadBookVerses } from '../source/loadBookVerses';
import { MissingSourceError } from '../source/swordSource';
import { assemblePack, type AssembledPack } from './assemblePack';
import { assertVersionRaised, readReleases } from './releases';

export interface AssembledBook extends AssembledPack {
  book: Book;
}

const EDITION_HASH_LENGTH = 16;
const SWORD_ADVICE = 'install mod2imp and the SWORD module engWEB2015eb (README, "What to have first")';

/** The lockfile pins the npm text; the SWORD module comes from the system, in whatever edition that ships. */
function isAnnotatedEdition(book: Book): boolean {
  if (book.edition === undefined) return true;
  return computeSha256(JSON.stringify(loadBookVerses(book))).slice(0, EDITION_HASH_LENGTH) === book.edition;
}

/** Returns why `error` only means that the book's text is unavailable, or rethrows it. */
function describeUnavailableText(book: Book, error: unknown): string {
  if (error instanceof MissingSourceError) return SWORD_ADVICE;
  if (error instanceof ContentError && !isAnnotatedEdition(book)) {
    return `the installed edition does not fit the annotations (${error.message}); ${SWORD_ADVICE}`;
  }
  throw error;
}

function assertBookComplete({ book, pack }: AssembledBook): void {
  const expectedCount = loadBookVerses(book).at(-1)?.chapter;
  if (pack.chapterCount !== expectedCount) {
    throw new ContentError(book.bookId, `a release needs all ${expectedCount} chapters, found ${pack.chapterCount}`);
  }
}

/** Assembles each book whose text is available, and lists a notice for each other. A release needs every book whole. */
export function assembleAvailablePacks(
  books: Book[],
  isRelease: boolean,
): { assembledBooks: AssembledBook[]; notices: string[] } {
  const releases = readReleases();
  const assembledBooks: AssembledBook[] = [];
  const notices: string[] = [];
  for (const book of books) {
    try {
      if (listAuthoredChapters(book).length === 0) notices.push(`${book.title} is left out: it has no chapter file.`);
      else assembledBooks.push({ book, ...assemblePack(book, books) });
    } catch (error) {
      notices.push(`${book.title} is left out: ${describeUnavailableText(book, error)}.`);
    }
  }

  if (isRelease && notices.length > 0) throw new ContentError('A release needs every book', notices.join(' '));
  for (const assembled of assembledBooks) {
    if (isRelease) assertBookComplete(assembled);
    if (isRelease || isAnnotatedEdition(assembled.book))
      assertVersionRaised(assembled, releases[assembled.book.bookId], isRelease);
  }
  return { assembledBooks, notices };
}
