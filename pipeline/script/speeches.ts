// Code only finds the speeches; each gets its speaker from a row of the chapter file.
import { ContentError } from '../content/contentError';
import { parseRows } from '../content/rows';
import { formatVerseRef, getVerseSpanAt, type ChapterText, type TextRange } from './chapterText';
import { findWords, includePunctuation, locateExcerpt, parseExcerpt, type Excerpt } from './excerpt';
import { scanQuotations } from './quotationMarks';

export interface Speaker {
  roleId: string;
  withRoleIds?: string[];
  label?: string;
}

export interface Speech extends TextRange {
  speaker: Speaker;
  direction?: string;
}

interface SpeechRow {
  excerpt: Excerpt;
  speaker: Speaker;
  direction?: string;
}

const PREVIEW_LENGTH = 40;

/** Parses `moses`, `moses+aaron` or `abraham as Abram`. */
function parseSpeaker(cell: string): Speaker {
  const [ids, label] = cell.split(' as ');
  const [roleId, ...withRoleIds] = ids.split('+').map((id) => id.trim());
  return { roleId, label, withRoleIds: withRoleIds.length > 0 ? withRoleIds : undefined };
}

function parseSpeechRow([excerptCell, speakerCell, direction]: string[], chapterText: ChapterText): SpeechRow {
  const excerpt = parseExcerpt(excerptCell, chapterText);
  if (!speakerCell)
    throw new ContentError(formatVerseRef(chapterText, excerpt.firstVerse), `row "${excerptCell}" has no speaker`);
  return { excerpt, speaker: parseSpeaker(speakerCell), direction: direction || undefined };
}

/** Finds the quoted speeches in `range`. */
function findQuotedRanges(chapterText: ChapterText, range: TextRange): TextRange[] {
  const scan = scanQuotations(chapterText.text.slice(range.start, range.end));
  if (scan.unmatchedClosingOffsets.length > 0) {
    const { verseRef } = getVerseSpanAt(chapterText, range.start + scan.unmatchedClosingOffsets[0]);
    throw new ContentError(
      verseRef,
      'a closing quotation mark has no opening mark; give the speech’s extent with "..."',
    );
  }
  return scan.quotations.map(({ start, end }) =>
    includePunctuation(chapterText.text, { start: range.start + start, end: range.start + end }),
  );
}

function listGaps(chapterText: ChapterText, sortedRanges: TextRange[]): TextRange[] {
  const gaps: TextRange[] = [];
  let start = 0;
  for (const range of sortedRanges) {
    if (range.start < start)
      throw new ContentError(getVerseSpanAt(chapterText, range.start).verseRef, 'speeches overlap or are out of order');
    gaps.push({ start, end: range.start });
    start = range.end;
  }
  return [...gaps, { start, end: chapterText.text.length }];
}

function isRowForRange({ excerpt }: SpeechRow, range: TextRange, chapterText: ChapterText): boolean {
  const speechText = chapterText.text.slice(range.start, range.end).replace(/^\W+/, '');
  return (
    getVerseSpanAt(chapterText, range.start).verse === excerpt.firstVerse &&
    findWords(speechText, excerpt.openingWords)[0]?.start === 0
  );
}

/** Pairs `rows` with `ranges` in order, and throws at the first that has no counterpart. */
function matchRowsToRanges(rows: SpeechRow[], ranges: TextRange[], chapterText: ChapterText): Speech[] {
  const orphanRow =
    rows.find((row) => !ranges.some((range) => isRowForRange(row, range, chapterText))) ?? rows[ranges.length];
  if (orphanRow) {
    const { firstVerse, openingWords } = orphanRow.excerpt;
    throw new ContentError(formatVerseRef(chapterText, firstVerse), `no speech opens with "${openingWords}"`);
  }
  return ranges.map((range, index) => {
    const row = rows[index];
    if (row && isRowForRange(row, range, chapterText))
      return { ...range, speaker: row.speaker, direction: row.direction };
    const preview = chapterText.text.slice(range.start, Math.min(range.end, range.start + PREVIEW_LENGTH));
    throw new ContentError(getVerseSpanAt(chapterText, range.start).verseRef, `the speech ${preview} has no speaker`);
  });
}

/** Returns the chapter's speeches in reading order. A row with `...` states its own extent, overriding the marks. */
export function resolveSpeeches(speechesBlock: string | undefined, chapterText: ChapterText): Speech[] {
  const rows = parseRows(speechesBlock).map((cells) => parseSpeechRow(cells, chapterText));
  const explicitSpeeches = rows
    .filter((row) => row.excerpt.closingWords !== undefined)
    .map(({ excerpt, speaker, direction }) => ({ ...locateExcerpt(excerpt, chapterText), speaker, direction }));

  const quotedRanges = listGaps(chapterText, explicitSpeeches).flatMap((gap) => findQuotedRanges(chapterText, gap));
  const quotedRows = rows.filter((row) => row.excerpt.closingWords === undefined);
  const quotedSpeeches = matchRowsToRanges(quotedRows, quotedRanges, chapterText);
  return [...explicitSpeeches, ...quotedSpeeches].sort((first, second) => first.start - second.start);
}
