// Fits one line, and the text around it, into the script pane of the TV stage.
import type { Pronunciation } from '../../types/stage';
import {
  computeRowHeight,
  countWrappedRows,
  fitFontSize,
  measureTextHeight,
  measureTextWidth,
  truncateStart,
  type Font,
} from './textFit';
import { scaleFontSize, type TvMetrics } from './tvMetrics';

/** Pixels at 1080p. */
export const TV_SIZES = {
  line: 76,
  minLine: 48,
  previousLine: 34,
  letterSpacing: 2,
  avatar: 64,
  smallAvatar: 44,
  gap: 16,
  paneGap: 36,
} as const;

/** Font sizes in pixels at 1080p. */
interface LabelSizes {
  speaker: number;
  detail: number;
}

const REGULAR_LABEL_SIZES: LabelSizes = { speaker: 36, detail: 28 };
const COMPACT_LABEL_SIZES: LabelSizes = { speaker: 26, detail: 24 };

const PREVIOUS_LINE_ROW_COUNT = 2;
const PREVIOUS_LINE_SPACING = 88;
/** Kept clear above and below the lines together, unless the labels have to shrink. */
const LINES_MARGIN = 48;
/** In a browser, a row that holds small capitals is a few pixels taller. */
const SMALL_CAPS_ALLOWANCE = 16;
/** Keeps the line larger than its labels on a phone, where they stop at the minimum font size. */
const MIN_LINE_SCALE = 1 / 3;
/** The previous line gives up its space before the current line shrinks below this size. */
const COMFORTABLE_LINE_SIZE = 52;
/** In the stage's own pixels. A line that overflows even at this size, as it can on a phone, scrolls. */
const SMALLEST_LINE_FONT_SIZE = 14;
const WIDESCREEN_ASPECT_RATIO = 1.5;

/** The strings of the script pane. An empty string takes no space. */
export interface TvScriptText {
  sceneTitle: string;
  reference: string;
  previousLine: string;
  cue: string;
  speaker: string;
  /** The direction, or the mark on a summary. */
  note: string;
  line: string;
  pronunciations: readonly Pronunciation[];
  upNext: string;
}

export interface TvScriptLayout {
  /** In the stage's own pixels. */
  lineFontSize: number;
  labelSizes: LabelSizes;
  /** The constant space for the previous line, or zero when the current line needs that space. */
  previousLineHeight: number;
  previousLine: string;
}

/** The width of the script pane inside the frame, padding included. */
export function computeScriptPaneWidth({ width, height, frameThickness }: TvMetrics): number {
  return Math.round(width * (width / height >= WIDESCREEN_ASPECT_RATIO ? 0.53 : 0.59)) - frameThickness;
}

function computeTextWidth(metrics: TvMetrics): number {
  return computeScriptPaneWidth(metrics) - metrics.paddingHorizontal - TV_SIZES.paneGap * metrics.scale;
}

/** The height that the pane's other rows leave for the previous and current lines. */
function computeFreeHeight(text: TvScriptText, metrics: TvMetrics, labelSizes: LabelSizes): number {
  const { scale } = metrics;
  const width = computeTextWidth(metrics);
  const gap = TV_SIZES.gap * scale;
  const detailFont: Font = { family: 'inter', size: scaleFontSize(labelSizes.detail, scale) };
  const italicFont: Font = { ...detailFont, family: 'lora' };
  const speakerFont: Font = { family: 'inter', size: scaleFontSize(labelSizes.speaker, scale) };

  const headerFont: Font = { ...detailFont, letterSpacing: TV_SIZES.letterSpacing * scale };
  const titleWidth = width - gap - measureTextWidth(text.reference.toUpperCase(), headerFont);
  const headerHeight = measureTextHeight(text.sceneTitle.toUpperCase(), headerFont, titleWidth);

  const avatarSize = TV_SIZES.avatar * scale;
  const speakerWidth = width - gap - avatarSize;
  const speakerHeight =
    measureTextHeight(text.speaker, speakerFont, speakerWidth) + measureTextHeight(text.note, italicFont, speakerWidth);

  const pronunciationWidths = text.pronunciations.map(({ word, say }) =>
    measureTextWidth(`${word} ${say}`, detailFont),
  );
  const smallAvatarSize = TV_SIZES.smallAvatar * scale;
  const rowHeights = [
    headerHeight,
    measureTextHeight(text.cue, italicFont, width),
    Math.max(avatarSize, speakerHeight),
    countWrappedRows(pronunciationWidths, 2 * gap, width) * computeRowHeight(detailFont.size),
    Math.max(smallAvatarSize, measureTextHeight(text.upNext, detailFont, width - gap - smallAvatarSize)),
  ].filter((height) => height > 0);

  const paneHeight = metrics.height - 2 * (metrics.frameThickness + metrics.paddingVertical);
  return rowHeights.reduce(
    (freeHeight, height) => freeHeight - height - gap,
    paneHeight - SMALL_CAPS_ALLOWANCE * scale,
  );
}

export function computeTvScriptLayout(text: TvScriptText, metrics: TvMetrics, textScale: number): TvScriptLayout {
  const { scale } = metrics;
  const width = computeTextWidth(metrics);
  const previousFont: Font = { family: 'lora', size: scaleFontSize(TV_SIZES.previousLine, scale) };
  const previousLine = truncateStart(text.previousLine, previousFont, width, PREVIOUS_LINE_ROW_COUNT);
  const previousLineHeight =
    (PREVIOUS_LINE_ROW_COUNT + 1) * computeRowHeight(previousFont.size) + PREVIOUS_LINE_SPACING * scale;

  const scaleLineSize = (size: number): number => size * Math.max(scale, MIN_LINE_SCALE);
  const maxFontSize = scaleLineSize(TV_SIZES.line * textScale);
  const smallestLayout = { previousLineHeight: 0, labelSizes: COMPACT_LABEL_SIZES };
  const margin = LINES_MARGIN * scale;
  const candidates = [
    { previousLineHeight, labelSizes: REGULAR_LABEL_SIZES, margin, minFontSize: scaleLineSize(COMFORTABLE_LINE_SIZE) },
    { previousLineHeight: 0, labelSizes: REGULAR_LABEL_SIZES, margin, minFontSize: scaleLineSize(TV_SIZES.minLine) },
    { ...smallestLayout, margin: 0, minFontSize: SMALLEST_LINE_FONT_SIZE },
  ];
  for (const { minFontSize, margin: linesMargin, ...layout } of candidates) {
    const height = computeFreeHeight(text, metrics, layout.labelSizes) - layout.previousLineHeight - linesMargin;
    const lineFontSize = fitFontSize(text.line, { width, height, minFontSize, maxFontSize });
    if (lineFontSize !== null) return { ...layout, lineFontSize, previousLine };
  }
  return { ...smallestLayout, lineFontSize: SMALLEST_LINE_FONT_SIZE, previousLine };
}
