import type { PuzzleWord } from '../../types/pack';
import { ContentError } from '../content/contentError';
import { parseRows } from '../content/rows';
import { findWords, parseExcerpt } from '../script/excerpt';
import { getChildSafeVerseRef, getVerseLines, type ChapterContext } from './chapterContext';

const PUZZLE_WORD_PATTERN = /^[A-Z][a-z]{2,9}$/;

/** Compiles the word game's rows `verse Name | hint`. */
export function compilePuzzleWords(context: ChapterContext): PuzzleWord[] {
  return parseRows(context.file.puzzleWords).map(([cell, hint]) => {
    const excerpt = parseExcerpt(cell, context.chapterText);
    const verseRef = getChildSafeVerseRef(context, excerpt, 'puzzleWords');
    const word = excerpt.openingWords;
    const isInVerse = getVerseLines(context, excerpt.firstVerse).some((line) => findWords(line.text, word).length > 0);
    if (!PUZZLE_WORD_PATTERN.test(word) || !isInVerse) {
      throw new ContentError(verseRef, `puzzle word "${word}" must be a name of 3 to 10 letters from the verse`);
    }
    if (!hint || hint.includes(word))
      throw new ContentError(verseRef, `puzzle word "${word}" needs a hint that does not contain it`);
    return { word, hint, chapter: context.chapterText.chapter, verseRef };
  });
}
