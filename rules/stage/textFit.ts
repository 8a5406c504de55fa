// Text is measured from glyph widths, not by rendering it, so a fitted line appears in one frame on every platform.
import { FALLBACK_GLYPH_WIDTH, GLYPH_WIDTHS } from '../../constants/glyphWidths';

export const LINE_HEIGHT_RATIO = 1.32;

const FONT_SIZE_STEP_RATIO = 0.97;

export interface Font {
  family: keyof typeof GLYPH_WIDTHS;
  size: number;
  letterSpacing?: number;
}

export function measureTextWidth(text: string, { family, size, letterSpacing = 0 }: Font): number {
  const widths = GLYPH_WIDTHS[family];
  let width = 0;
  for (const character of text) width += (widths.get(character) ?? FALLBACK_GLYPH_WIDTH) * size + letterSpacing;
  return width;
}

/** The number of rows that items fill when they wrap. An item wider than `maxWidth` breaks across rows. */
export function countWrappedRows(itemWidths: readonly number[], gap: number, maxWidth: number): number {
  let rowCount = 0;
  let rowWidth = Infinity;
  for (const itemWidth of itemWidths) {
    if (rowWidth + gap + itemWidth <= maxWidth) {
      rowWidth += gap + itemWidth;
    } else {
      rowCount += Math.ceil(itemWidth / maxWidth);
      rowWidth = itemWidth;
    }
  }
  return rowCount;
}

export function countTextRows(text: string, font: Font, maxWidth: number): number {
  const spaceWidth = measureTextWidth(' ', font);
  return text.split('\n').reduce((rowCount, paragraph) => {
    const wordWidths = paragraph.split(' ').map((word) => measureTextWidth(word, font));
    return rowCount + countWrappedRows(wordWidths, spaceWidth, maxWidth);
  }, 0);
}

export function computeRowHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_RATIO);
}

/** Zero for an empty `text`. */
export function measureTextHeight(text: string, font: Font, maxWidth: number): number {
  return countTextRows(text, font, maxWidth) * computeRowHeight(font.size);
}

interface FitConstraints {
  width: number;
  height: number;
  minFontSize: number;
  maxFontSize: number;
}

/** The largest font size at which the scripture `text` fits, or null when it overflows at `minFontSize`. */
export function fitFontSize(text: string, { width, height, minFontSize, maxFontSize }: FitConstraints): number | null {
  const isFitting = (size: number): boolean => measureTextHeight(text, { family: 'lora', size }, width) <= height;
  for (let size = maxFontSize; size > minFontSize; size = Math.floor(size * FONT_SIZE_STEP_RATIO)) {
    if (isFitting(size)) return size;
  }
  return isFitting(minFontSize) ? minFontSize : null;
}

/** The last words of `text` that fit in `maxRowCount` rows, after an ellipsis if any were removed. */
export function truncateStart(text: string, font: Font, maxWidth: number, maxRowCount: number): string {
  const words = text.split(/\s+/);
  let result = words.join(' ');
  while (words.length > 1 && countTextRows(result, font, maxWidth) > maxRowCount) {
    words.shift();
    result = `…${words.join(' ')}`;
  }
  return result;
}
