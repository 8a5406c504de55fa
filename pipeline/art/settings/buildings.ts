// Architecture for scenery. Free-standing pieces have their origin at the center of the base.
import { shadeColor, tintColor } from '../color';
import { applyTransform, createGradient, drawPath, drawRect, drawRepeated, drawStroke, markLuminous } from '../svg';
import { isDark } from './setting';
import type { SettingContext } from './setting';

export type Box = readonly [x: number, y: number, width: number, height: number];

export const STONE_COLOR = '#cf9c68';
export const CLOTH_COLORS = ['#a8483a', '#3f7480', '#c48f42', '#6d5080', '#6e5040'];

export const formatArch = (x: number, baseY: number, width: number, height: number): string =>
  `M${x - width / 2} ${baseY}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${baseY}Z`;

/** A door or window, lit from within after dark. */
export const drawOpening = (context: SettingContext, outline: string): string =>
  isDark(context) ? markLuminous(drawPath(outline, '#f6bb5c')) : drawPath(outline, '#58403c');

export function drawMasonry(
  { getRandom }: SettingContext,
  [x, y, width, height]: Box,
  color: string,
  blockWidth = 64,
): string {
  const blockHeight = blockWidth / 2;
  const blocks = drawRepeated(Math.floor(height / blockHeight), (row) =>
    drawRepeated(Math.floor(width / blockWidth - (row % 2) / 2), (column) => {
      const roll = getRandom();
      if (roll > 0.36) return '';
      const fill = roll < 0.16 ? tintColor(color, 0.14) : shadeColor(color, 0.12);
      return drawRect(
        x + (column + (row % 2) / 2) * blockWidth + 3,
        y + row * blockHeight + 3,
        blockWidth - 6,
        blockHeight - 6,
        fill,
        4,
      );
    }),
  );
  return drawRect(x, y, width, height, createGradient([color, shadeColor(color, 0.08)])) + blocks;
}

export function drawBattlement(context: SettingContext, box: Box, color: string): string {
  const [x, y, width] = box;
  const merlonCount = Math.round(width / 56);
  const step = (width + 16) / (merlonCount - 0.4);
  return (
    drawMasonry(context, box, color, 52) +
    drawRect(x, y, width, 22, shadeColor(color, 0.2)) +
    drawRect(x - 8, y - 12, width + 16, 24, tintColor(color, 0.14)) +
    drawRepeated(merlonCount, (index) =>
      drawRect(x - 8 + index * step, y - 40, step * 0.6, 32, tintColor(color, 0.14), 3),
    )
  );
}

/** A flat-roofed house 300 wide and 260 to 400 high. */
export function drawHouse(context: SettingContext): string {
  const { getRandom } = context;
  const color = ['#ecd6ac', '#dfb98a', '#f2e3c4', '#d6a67a'][Math.floor(getRandom() * 4)];
  const height = Math.round(260 + getRandom() * 140);
  const awning =
    getRandom() < 0.5
      ? drawPath(
          'M-112-176H14L32-128q-20 20-40 0q-20 20-41 0q-20 20-41 0q-20 20-40 0Z',
          CLOTH_COLORS[Math.floor(getRandom() * 4)],
        )
      : '';
  return (
    drawRect(-150, -height, 300, height, color) +
    drawRect(90, -height, 60, height, shadeColor(color, 0.16)) +
    drawRect(-158, -height - 12, 316, 20, tintColor(color, 0.3), 4) +
    drawRepeated(6, (index) => drawRect(-132 + index * 38, 22 - height, 12, 12, '#8a6244', 6)) +
    drawPath(formatArch(-50, 0, 76, 150), '#7a5238') +
    drawOpening(
      context,
      formatArch(44, 120 - height, 36, 58) + (height > 320 ? formatArch(-60, 120 - height, 36, 58) : ''),
    ) +
    awning
  );
}

/** Tiers of houses that climb a mound, about 250 wide for each of `columnCount`. */
export const drawTown = (context: SettingContext, columnCount: number): string =>
  [2, 1, 0]
    .map((tier) =>
      drawRepeated(columnCount - tier, (index) =>
        applyTransform({ x: (index - (columnCount - tier - 1) / 2) * 260, y: -tier * 210 }, drawHouse(context)),
      ),
    )
    .join('');

export const drawCampTent = (context: SettingContext, color: string): string =>
  drawStroke('M-170-124L-260 0M170-124L260 0M0-190V-216', '#5e4030', 5) +
  drawPath('M-210 0L-170-124Q-80-128 0-194Q80-128 170-124L210 0Z', color) +
  drawStroke('M-128-122L-150-6M-76-138L-92-6M128-122L150-6M76-138L92-6', tintColor(color, 0.45), 13) +
  drawOpening(context, 'M-54 0Q-14-60 0-146Q14-60 54 0Z');

export const drawPyramid = (color: string): string =>
  drawPath('M-300 0L0-340L300 0Z', tintColor(color, 0.25)) +
  drawPath('M90 0L0-340L300 0Z', shadeColor(color, 0.16)) +
  drawStroke(
    drawRepeated(5, (index) => `M${-48 * (index + 1)} ${-340 + 57 * (index + 1)}h${62 * (index + 1)}`),
    color,
    3,
  );

export function drawFrieze(y: number, height: number, groundColor: string, motifColors: readonly string[]): string {
  const motifs = drawRepeated(Math.ceil(1200 / height), (index) =>
    applyTransform(
      { x: (index + 0.5) * height, y: y + height / 2, scale: height / 100 },
      drawPath('M-44 0L0-30L44 0L0 30Z', motifColors[index % motifColors.length]),
    ),
  );
  return (
    drawRect(0, y, 1200, height, groundColor) +
    motifs +
    drawStroke(`M0 ${y}H1200M0 ${y + height}H1200`, motifColors[0], 5)
  );
}

/** A column 100 wide with a flared capital and painted bands. */
export function drawColumn(height: number, color: string, bandColors: readonly string[]): string {
  const drawBands = (y: number): string =>
    bandColors.map((band, index) => drawRect(-52, y + index * 17, 104, 13, band, 4)).join('');
  const capital =
    drawPath('M-50 110Q-54 40-98 14V0H98V14Q54 40 50 110Z', bandColors[0]) +
    drawPath('M-44 110Q-44 60-60 24Q-22 50-16 96Q-22 50 0 14Q22 50 16 96Q22 50 60 24Q44 60 44 110Z', bandColors[1]);
  return (
    drawRect(-50, -height, 100, height, color) +
    drawRect(20, -height, 30, height, shadeColor(color, 0.14)) +
    drawRect(-38, -height, 12, height, tintColor(color, 0.3)) +
    drawRect(-70, -26, 140, 30, shadeColor(color, 0.1), 8) +
    drawBands(112 - height) +
    drawBands(-110) +
    applyTransform({ y: -height }, capital)
  );
}

/** A paved floor from `topY` down, in one-point perspective. */
export function drawPavement(topY: number, color: string): string {
  const courses = drawRepeated(
    5,
    (index) => `M0 ${Math.round(topY + (1200 - topY) * ((index + 1) / 5.4) ** 1.5)}H1200`,
  );
  const joints = drawRepeated(11, (index) => `M${index * 120} ${topY}L${600 + (index - 5) * 260} 1200`);
  return (
    drawRect(0, topY, 1200, 1200 - topY, createGradient([shadeColor(color, 0.14), color, shadeColor(color, 0.06)])) +
    drawStroke(courses + joints, shadeColor(color, 0.15), 3)
  );
}
