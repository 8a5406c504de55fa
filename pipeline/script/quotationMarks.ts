// Only double marks are counted: a closing single mark cannot be told from an apostrophe.
import type { TextRange } from './chapterText';

export interface QuotationScan {
  /** Outermost quotations. One that is never closed ends with the text. */
  quotations: TextRange[];
  unmatchedClosingOffsets: number[];
}

/** A long speech repeats the opening mark of each open level at the start of a paragraph or stanza. */
function isRepeatedOpeningMark(text: string, offset: number, depth: number): boolean {
  const linePrefix = text.slice(text.lastIndexOf('\n', offset) + 1, offset);
  return /^[“‘]*$/.test(linePrefix) && linePrefix.replaceAll('‘', '').length < depth;
}

export function scanQuotations(text: string): QuotationScan {
  const scan: QuotationScan = { quotations: [], unmatchedClosingOffsets: [] };
  let depth = 0;
  let start = 0;
  for (const { 0: mark, index: offset } of text.matchAll(/[“”]/g)) {
    if (mark === '“') {
      if (depth === 0) start = offset;
      if (!isRepeatedOpeningMark(text, offset, depth)) depth++;
    } else if (depth === 0) {
      scan.unmatchedClosingOffsets.push(offset);
    } else {
      depth--;
      if (depth === 0) scan.quotations.push({ start, end: offset + 1 });
    }
  }
  if (depth > 0) scan.quotations.push({ start, end: text.trimEnd().length });
  return scan;
}

/** Returns the offsets of the marks that belong to `speech` itself, not to a quotation inside it. */
export function findOuterMarkOffsets(speech: string): number[] {
  const { quotations, unmatchedClosingOffsets } = scanQuotations(speech);
  const offsets = [...unmatchedClosingOffsets];

  if (/^\(?“/.test(speech)) {
    const { start, end } = quotations[0];
    const repeatedMarks = speech.slice(0, end).matchAll(/(?<=\n)“/g);
    offsets.push(start, ...Array.from(repeatedMarks, (match) => match.index));
    const isClosed = scanQuotations(`${speech.slice(0, end)}”`).unmatchedClosingOffsets.length > 0;
    if (isClosed) offsets.push(end - 1);
  } else if (/^‘[^‘]*’”?$/.test(speech)) {
    offsets.push(0, speech.lastIndexOf('’'));
  }
  return offsets;
}
