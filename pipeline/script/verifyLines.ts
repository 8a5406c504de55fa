import type { ScriptLine } from '../../types/pack';
import { ContentError } from '../content/contentError';
import { getVerseText, type Verse } from '../source/verse';
import { formatVerseRef } from './chapterText';

const DIVINE_NAME_FORMS = /\b(?:Yahweh|YAHWEH|Yah|(?:the |The |THE |O )?LORD|GOD)\b/g;

/** Lists `verseRef word` for each word with its punctuation, ignoring only the two permitted changes. */
function listComparableWords(verseRef: string, text: string): string[] {
  const normalized = text.replace(DIVINE_NAME_FORMS, 'NAME').replace(/[“”‘]|(?<!\w)’/g, '');
  return (normalized.match(/[^\s—]+—?/g) ?? []).map((word) => `${verseRef} ${word}`);
}

/** Throws unless `lines` hold every word of the unchanged `verses` once, in order, under its own verse. */
export function verifyLines(bookId: string, verses: Verse[], lines: ScriptLine[]): void {
  const expected = verses.flatMap((verse) =>
    listComparableWords(
      formatVerseRef({ bookId, chapter: verse.chapter }, verse.verse, verse.lastVerse),
      getVerseText(verse),
    ),
  );
  const actual = lines.flatMap((line) => listComparableWords(line.verseRef, line.text));
  for (let index = 0; index < Math.max(expected.length, actual.length); index++) {
    if (expected[index] !== actual[index]) {
      throw new ContentError(
        bookId,
        `the script differs from the source: expected "${expected[index]}", got "${actual[index]}"`,
      );
    }
  }
}
