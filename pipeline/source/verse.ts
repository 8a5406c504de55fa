/** The part of a verse that lies in one paragraph or one line of poetry. */
export interface Segment {
  text: string;
  /** What begins at this segment; `none` continues the previous verse's paragraph. */
  start: 'paragraph' | 'poetryLine' | 'none';
}

export interface Verse {
  chapter: number;
  verse: number;
  /** Greater than `verse` where the source merges the following verses into this one. */
  lastVerse: number;
  segments: Segment[];
}

export const getVerseText = (verse: Verse): string => verse.segments.map((segment) => segment.text).join(' ');

/** Collapses white space, and removes the spaces that the sources put between nested quotation marks. */
export function normalizeSpacing(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/([“‘]) /g, '$1')
    .replace(/ (?=[”’])/g, '')
    .trim();
}
