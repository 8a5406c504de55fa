import { countWords } from '../../rules/readingTime';
import { ContentError } from '../content/contentError';
import { parseRows } from '../content/rows';
import { findWords, parseExcerpt } from '../script/excerpt';
import { getChildSafeVerseRef, getVerseLines, type ChapterContext } from './chapterContext';

const MAX_ECHO_WORD_COUNT = 6;

/** Sets `echo` on the line that holds the words of each row `verse words`. */
export function assignEchoes(context: ChapterContext): void {
  for (const [cell] of parseRows(context.file.echoes)) {
    const excerpt = parseExcerpt(cell, context.chapterText);
    const verseRef = getChildSafeVerseRef(context, excerpt, 'echoes');
    const words = excerpt.openingWords;
    if (countWords(words) > MAX_ECHO_WORD_COUNT)
      throw new ContentError(verseRef, `echo "${words}" exceeds ${MAX_ECHO_WORD_COUNT} words`);

    const line = getVerseLines(context, excerpt.firstVerse).find(
      ({ text, cue }) => !cue && findWords(text, words).length > 0,
    );
    if (!line) throw new ContentError(verseRef, `no line, other than a cue, holds the echo "${words}"`);
    const [{ start, end }] = findWords(line.text, words);
    line.echo = line.text.slice(start, end);
  }
}
