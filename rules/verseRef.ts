import type { ChapterRef } from '../types/records';

/** A verse, or a range of verses within one chapter. */
export interface VerseRange {
  bookId: string;
  chapter: number;
  firstVerse: number;
  lastVerse: number;
}

const VERSE_REF_PATTERN = /^([A-Z0-9]{3}) (\d+):(\d+)(?:-(\d+))?$/;

/** Parses `GEN 3:1` or `GEN 10:15-18`. Throws on any other format. */
export function parseVerseRef(verseRef: string): VerseRange {
  const match = VERSE_REF_PATTERN.exec(verseRef);
  if (!match) throw new Error(`Invalid verseRef "${verseRef}": expected the format "GEN 3:1" or "GEN 10:15-18".`);
  const [, bookId, chapter, firstVerse, lastVerse = firstVerse] = match;
  return { bookId, chapter: Number(chapter), firstVerse: Number(firstVerse), lastVerse: Number(lastVerse) };
}

export function hasVerseOverlap(first: VerseRange, second: VerseRange): boolean {
  return (
    first.bookId === second.bookId &&
    first.chapter === second.chapter &&
    first.firstVerse <= second.lastVerse &&
    second.firstVerse <= first.lastVerse
  );
}

/** `verseRef` without its book id: `3:1` or `10:15-18`. */
export function getVerseLabel(verseRef: string): string {
  return verseRef.split(' ')[1];
}

export function createChapterKey({ bookId, chapter }: ChapterRef): string {
  return `${bookId} ${chapter}`;
}
