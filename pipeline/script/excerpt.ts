// An excerpt points into the text without copying it: `16 Don’t urge me`, `9-46 I spoke ...`
// (to the end of verse 46) or `2 I have asked ... I die`.
import { ContentError } from '../content/contentError';
import { formatVerseRef, getVerseSpan, type ChapterText, type TextRange } from './chapterText';

export interface Excerpt {
  firstVerse: number;
  lastVerse: number;
  openingWords: string;
  /** Empty for "to the end of `lastVerse`"; undefined when the excerpt has no `...`. */
  closingWords?: string;
}

const EXCERPT_PATTERN = /^(\d+)(?:-(\d+))?\s*(.*?)(?:\s*\.\.\.\s*(.*))?$/;

export function parseExcerpt(source: string, chapterText: ChapterText): Excerpt {
  const match = EXCERPT_PATTERN.exec(source);
  if (!match)
    throw new ContentError(
      `${chapterText.bookId} ${chapterText.chapter}`,
      `"${source}" must start with a verse number`,
    );
  const [, firstVerse, lastVerse = firstVerse, openingWords, closingWords] = match;
  return { firstVerse: Number(firstVerse), lastVerse: Number(lastVerse), openingWords, closingWords };
}

/** Finds each occurrence of whole `words` in `text`, matching case and ignoring punctuation. */
export function findWords(text: string, words: string): TextRange[] {
  const tokens = words.match(/[\p{L}\p{N}]+/gu);
  if (!tokens) return [];
  const pattern = new RegExp(`\\b${tokens.join('\\W+')}\\b`, 'g');
  return Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length }));
}

function findWordsInRange(text: string, words: string, range: TextRange): TextRange[] {
  const matches = findWords(text.slice(range.start, range.end), words);
  return matches.map((match) => ({ start: range.start + match.start, end: range.start + match.end }));
}

/** Extends `range` over the punctuation attached to its first and last word. */
export function includePunctuation(text: string, range: TextRange): TextRange {
  let { start, end } = range;
  while (start > 0 && '“‘('.includes(text[start - 1])) start--;
  while (end < text.length && '”’).,;:!?—'.includes(text[end])) end++;
  return { start, end };
}

export function locateExcerpt(excerpt: Excerpt, chapterText: ChapterText): TextRange {
  const { text } = chapterText;
  const location = formatVerseRef(chapterText, excerpt.firstVerse, excerpt.lastVerse);
  const openings = findWordsInRange(text, excerpt.openingWords, getVerseSpan(chapterText, excerpt.firstVerse));
  if (openings.length !== 1) {
    throw new ContentError(
      location,
      `"${excerpt.openingWords}" must occur once in the verse, found ${openings.length} times`,
    );
  }

  const [opening] = openings;
  if (excerpt.closingWords === undefined) return includePunctuation(text, opening);
  const lastVerse = getVerseSpan(chapterText, excerpt.lastVerse);
  if (excerpt.closingWords === '') return includePunctuation(text, { start: opening.start, end: lastVerse.end });

  const searchRange = { start: Math.max(opening.start, lastVerse.start), end: lastVerse.end };
  const [closing] = findWordsInRange(text, excerpt.closingWords, searchRange);
  if (!closing) throw new ContentError(location, `"${excerpt.closingWords}" does not follow "${excerpt.openingWords}"`);
  return includePunctuation(text, { start: opening.start, end: closing.end });
}
