import type { PassageNote } from '../../types/pack';
import { ContentError } from '../content/contentError';
import { parseRows } from '../content/rows';
import { formatVerseRef, getVerseSpan, type ChapterText } from '../script/chapterText';
import { parseExcerpt } from '../script/excerpt';
import { listVerseNumbers } from './chapterContext';

const NOTE_KINDS: readonly PassageNote['kind'][] = ['sexual', 'violent', 'bodily'];

/** Compiles the rows `verses | kind | summary`. */
export function compileNotes(
  block: string | undefined,
  chapterText: ChapterText,
): { notes: PassageNote[]; notedVerses: Set<number> } {
  const notedVerses = new Set<number>();
  const notes = parseRows(block).map(([verses, kindCell, summary]) => {
    const excerpt = parseExcerpt(verses, chapterText);
    const verseRef = formatVerseRef(
      chapterText,
      excerpt.firstVerse,
      getVerseSpan(chapterText, excerpt.lastVerse).verse,
    );
    const kind = NOTE_KINDS.find((candidate) => candidate === kindCell);
    if (!kind || !summary)
      throw new ContentError(verseRef, `a note needs a kind (${NOTE_KINDS.join(', ')}) and a summary`);

    for (const verse of listVerseNumbers(excerpt)) {
      if (notedVerses.has(verse)) throw new ContentError(verseRef, `two notes cover verse ${verse}`);
      notedVerses.add(verse);
    }
    return { verseRef, kind, summary };
  });
  return { notes, notedVerses };
}
