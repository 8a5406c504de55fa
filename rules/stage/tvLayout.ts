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
  line: 68,
  minLine: 48,
  speaker: 34,
  previousLine: 32,
  detail: 27,
  minDetail: 24,
  letterSpacing: 2,
  avatar: 64,
  smallAvatar: 44,
  gap: 16,
  paneGap: 44,
} as const;

const PREVIOUS_LINE_ROW_COUNT = 2;
/** The previous line gives up its space before the current line shrinks below this size. */
const COMFORTABLE_LINE_SIZE = 56;
/** In the stage's own pixels. A line that overflows even at this size, as it can on a phone, scrolls. */
const SMALLEST_LINE_FONT_SIZE = 14;
const WIDESCREEN_ASPECT_RATIO = 1.6;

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
  /** In pixels at 1080p. */
  pronunciationFontSize: number;
  /** The constant space above the current line that keeps it steady, or zero when the line needs that space. */
  previousLineHeight: number;
  previousLine: string;
}

/** The width of the script pane inside the frame, padding included. */
export function computeScriptPaneWidth({ width, height, frameThickness }: TvMetrics): number {
  return Math.round(width * (width / height >= WIDESCREEN_ASPECT_RATIO ? 0.53 : 0.58)) - frameThickness;
}

export function computeTvScriptLayout(text: TvScriptText, metrics: TvMetrics, textScale: number): TvScriptLayout {
  const { scale } = metrics;
  const gap = TV_SIZES.gap * scale;
  const width = computeScriptPaneWidth(metrics) - metrics.paddingHorizontal - TV_SIZES.paneGap * scale;
  const createFont = (family: Font['family'], size: number, letterSpacing = 0): Font => ({
    family,
    size: scaleFontSize(size, scale),
    letterSpacing: letterSpacing * scale,
  });

  const headerFont = createFont('inter', TV_SIZES.detail, TV_SIZES.letterSpacing);
  const titleWidth = width - gap - measureTextWidth(text.reference.toUpperCase(), headerFont);
  const headerHeight = measureTextHeight(text.sceneTitle.toUpperCase(), headerFont, titleWidth);

  const speakerWidth = width - gap - TV_SIZES.avatar * scale;
  const speakerHeight = Math.max(
    TV_SIZES.avatar * scale,
    measureTextHeight(text.speaker, createFont('inter', TV_SIZES.speaker), speakerWidth) +
      measureTextHeight(text.note, createFont('lora', TV_SIZES.detail), speakerWidth),
  );
  const cueHeight = text.cue ? measureTextHeight(text.cue, createFont('lora', TV_SIZES.detail), width) + gap : 0;

  const detailFont = createFont('inter', TV_SIZES.detail);
  const smallAvatarSize = TV_SIZES.smallAvatar * scale;
  const footerHeight = Math.max(
    smallAvatarSize,
    measureTextHeight(text.upNext, detailFont, width - gap - smallAvatarSize),
  );

  const paneHeight = metrics.height - 2 * (metrics.frameThickness + metrics.paddingVertical);
  const freeHeight = paneHeight - headerHeight - cueHeight - speakerHeight - footerHeight - 4 * gap;

  function measurePronunciations(fontSize: number): number {
    if (text.pronunciations.length === 0) return 0;
    const font = createFont('inter', fontSize);
    const itemWidths = text.pronunciations.map(({ word, say }) => measureTextWidth(`${word} ${say}`, font));
    return gap + countWrappedRows(itemWidths, 2 * gap, width) * computeRowHeight(font.size);
  }

  const previousFont = createFont('lora', TV_SIZES.previousLine);
  const previousLine = truncateStart(text.previousLine, previousFont, width, PREVIOUS_LINE_ROW_COUNT);
  const previousLineHeight = (PREVIOUS_LINE_ROW_COUNT + 1) * computeRowHeight(previousFont.size) + 4 * gap;

  // A phone's stage is scaled so far down that the line would be no larger than its labels.
  const toLineSize = (size: number): number => Math.max(size * scale, size / 3);
  const maxFontSize = toLineSize(Math.max(TV_SIZES.minLine, TV_SIZES.line * textScale));
  const candidates = [
    { previousLineHeight, pronunciationFontSize: TV_SIZES.detail, minFontSize: toLineSize(COMFORTABLE_LINE_SIZE) },
    { previousLineHeight: 0, pronunciationFontSize: TV_SIZES.detail, minFontSize: toLineSize(TV_SIZES.minLine) },
    { previousLineHeight: 0, pronunciationFontSize: TV_SIZES.minDetail, minFontSize: SMALLEST_LINE_FONT_SIZE },
  ];
  for (const { minFontSize, ...candidate } of candidates) {
    const height = freeHeight - candidate.previousLineHeight - measurePronunciations(candidate.pronunciationFontSize);
    const lineFontSize = fitFontSize(text.line, {
      width,
      height,
      maxFontSize,
      minFontSize: Math.min(minFontSize, maxFontSize),
    });
    if (lineFontSize !== null) return { ...candidate, lineFontSize, previousLine };
  }
  return {
    previousLineHeight: 0,
    pronunciationFontSize: TV_SIZES.minDetail,
    lineFontSize: SMALLEST_LINE_FONT_SIZE,
    previousLine,
  };
}
