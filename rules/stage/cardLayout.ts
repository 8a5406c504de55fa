// Fits the current line, and the rows around it, into the page that the device shows.
import { sizes, spacing } from '../../constants/theme';
import type { Pronunciation } from '../../types/stage';
import { countWrappedRows, fitFontSize, measureTextHeight, measureTextWidth } from './textFit';

export const CARD_RULE_WIDTH = 4;

const WIDE_CARD_WIDTH = 520;
/** At 100% text. */
const LINE_FONT_SIZES = { smallest: 15, comfortable: 19, narrow: 25, wide: 34 };
const MAX_DETAIL_SCALE = 1.5;
const DETAIL_LINE_HEIGHT_RATIO = 1.4;
const VERTICAL_PADDING = 2 * (spacing.md + spacing.xs);
/** The widths that the avatar and verse take from the heading, and that the icon and padding add to a chip. */
const HEADING_INSET = 84;
const CHIP_INSET = 54;
const ROW_HEIGHTS = { mark: 24, echo: 84 };

export interface CardText {
  /** The role, the reader and the direction. */
  headingLabels: readonly string[];
  cue: string;
  line: string;
  pronunciations: readonly Pronunciation[];
  definedWords: readonly string[];
  hasMark: boolean;
  hasEcho: boolean;
}

export interface CardSpace {
  width: number;
  /** The height that leaves the picture whole. */
  preferredHeight: number;
  /** The height beyond which the page scrolls. */
  maxHeight: number;
}

/** At 100% text. */
export const getDetailFontSize = (cardWidth: number): number => (cardWidth >= WIDE_CARD_WIDTH ? 17 : 14);

const getTextWidth = (cardWidth: number): number => cardWidth - 2 * spacing.md - CARD_RULE_WIDTH;

/** Estimates the height of the card without its line. An underestimate only makes the page scroll. */
function estimateReservedHeight(text: CardText, cardWidth: number, textScale: number): number {
  const width = getTextWidth(cardWidth);
  const size = getDetailFontSize(cardWidth) * Math.min(textScale, MAX_DETAIL_SCALE);
  const measureLabel = (label: string): number => measureTextWidth(label, { family: 'inter', size });
  const headingFont = { family: 'inter', size: size + 2 } as const;
  const headingWidths = text.headingLabels.map((label) => measureTextWidth(label, headingFont));
  const headingRowCount = countWrappedRows(headingWidths, spacing.sm, width - HEADING_INSET);
  const pronunciationWidths = text.pronunciations.map(({ word, say }) => measureLabel(`${word} ${say}`));
  const chipWidths = text.definedWords.map((word) => measureLabel(word) + CHIP_INSET);
  const rowHeights = [
    measureTextHeight(text.cue, { family: 'lora', size: 17 * textScale }, width),
    Math.max(2, headingRowCount * DETAIL_LINE_HEIGHT_RATIO) * headingFont.size,
    text.hasMark ? ROW_HEIGHTS.mark : 0,
    countWrappedRows(pronunciationWidths, spacing.lg, width) * size * DETAIL_LINE_HEIGHT_RATIO,
    text.hasEcho ? ROW_HEIGHTS.echo : 0,
    countWrappedRows(chipWidths, spacing.sm, width) * (sizes.touchTarget + spacing.sm) - spacing.sm,
  ];
  return rowHeights.filter((height) => height > 0).reduce((sum, height) => sum + height + spacing.sm, VERTICAL_PADDING);
}

export interface CardFit {
  fontSize: number;
  isOverflowing: boolean;
}

/** A long line shrinks to a comfortable size, then takes the picture's space, then shrinks further, then scrolls. */
export function fitCardLine(text: CardText, space: CardSpace, textScale: number): CardFit {
  const { smallest, comfortable, narrow, wide } = LINE_FONT_SIZES;
  const reservedHeight = estimateReservedHeight(text, space.width, textScale);
  const fitLine = (height: number, minFontSize: number, maxFontSize: number): number | null =>
    fitFontSize(text.line, {
      width: getTextWidth(space.width),
      height: height - reservedHeight,
      minFontSize: minFontSize * textScale,
      maxFontSize: maxFontSize * textScale,
    });
  const fontSize =
    fitLine(space.preferredHeight, comfortable, space.width >= WIDE_CARD_WIDTH ? wide : narrow) ??
    fitLine(space.maxHeight, smallest, comfortable);
  return { fontSize: fontSize ?? smallest * textScale, isOverflowing: fontSize === null };
}
