import { ContentError } from '../content/contentError';
import type { Segment, Verse } from '../source/verse';
import { adaptDivineName } from './divineName';

/** Character offsets into `ChapterText.text`; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface VerseSpan extends TextRange {
  verse: number;
  verseRef: string;
}

/** A chapter as one string, with the divine name adapted. */
export interface ChapterText {
  bookId: string;
  chapter: number;
  text: string;
  verses: VerseSpan[];
}

export const PARAGRAPH_SEPARATOR = '\n\n';

const SEPARATORS: Record<Segment['start'], string> = { paragraph: PARAGRAPH_SEPARATOR, poetryLine: '\n', none: ' ' };

export function formatVerseRef(
  location: { bookId: string; chapter: number },
  firstVerse: number,
  lastVerse = firstVerse,
): string {
  const verses = lastVerse === firstVerse ? firstVerse : `${firstVerse}-${lastVerse}`;
  return `${location.bookId} ${location.chapter}:${verses}`;
}

export function createChapterText(bookId: string, chapter: number, bookVerses: Verse[]): ChapterText {
  let text = '';
  const verses: VerseSpan[] = [];
  for (const { verse, lastVerse, segments } of bookVerses.filter((candidate) => candidate.chapter === chapter)) {
    if (text !== '') text += SEPARATORS[segments[0].start];
    const start = text.length;
    const verseRef = formatVerseRef({ bookId, chapter }, verse, lastVerse);
    const verseText = segments.map((segment) => SEPARATORS[segment.start] + segment.text).join('');
    text += adaptDivineName(verseText.trimStart(), verseRef, text);
    verses.push({ verse, verseRef, start, end: text.length });
  }
  return { bookId, chapter, text, verses };
}

export function getVerseSpan(chapterText: ChapterText, verse: number): VerseSpan {
  const span = chapterText.verses.find((candidate) => candidate.verse === verse);
  if (!span) throw new ContentError(formatVerseRef(chapterText, verse), 'the source has no such verse');
  return span;
}

export const getVerseSpanAt = (chapterText: ChapterText, offset: number): VerseSpan =>
  chapterText.verses.findLast((span) => span.start <= offset) ?? chapterText.verses[0];
