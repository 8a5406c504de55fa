import type { ScriptLine } from '../../types/pack';
import type { ChapterFile } from '../content/chapterFile';
import { ContentError } from '../content/contentError';
import { formatVerseRef, getVerseSpan, type ChapterText } from '../script/chapterText';
import type { Excerpt } from '../script/excerpt';
import type { Speech } from '../script/speeches';

/** What each step of a chapter's compilation reads. */
export interface ChapterContext {
  file: ChapterFile;
  chapterText: ChapterText;
  speeches: Speech[];
  lines: ScriptLine[];
  /** The verses of the passages for grown-ups. */
  notedVerses: Set<number>;
}

export const listVerseNumbers = ({ firstVerse, lastVerse }: Excerpt): number[] =>
  Array.from({ length: lastVerse - firstVerse + 1 }, (_, index) => firstVerse + index);

export function getVerseLines({ chapterText, lines }: ChapterContext, verse: number): ScriptLine[] {
  const { verseRef } = getVerseSpan(chapterText, verse);
  return lines.filter((line) => line.verseRef === verseRef);
}

/** Returns the reference of an excerpt that children will see, and throws if it is in a passage for grown-ups. */
export function getChildSafeVerseRef(
  { chapterText, notedVerses }: ChapterContext,
  excerpt: Excerpt,
  field: string,
): string {
  const verseRef = formatVerseRef(chapterText, excerpt.firstVerse, excerpt.lastVerse);
  if (listVerseNumbers(excerpt).some((verse) => notedVerses.has(verse))) {
    throw new ContentError(verseRef, `${field} must not use a passage for grown-ups`);
  }
  return verseRef;
}

export const createContentId = ({ bookId, chapter }: ChapterText, suffix: string | number): string =>
  `${bookId.toLowerCase()}-${chapter}-${suffix}`;
