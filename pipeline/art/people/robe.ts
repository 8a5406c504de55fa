import { shadeColor, tintColor } from '../color';
import { applyTransform, drawCircle, drawPath, drawRect, drawRepeated, drawStroke, type Point } from '../svg';
import { drawCutout } from './cutout';
import { type Accessory, DYES, type Look, MANY_COLORS, type Pattern } from './look';
import type { Stance } from './stances';
import { createSurface, type Range, ROW, type Surface, traceColumn, tracePatch } from './surface';

interface Robe {
  look: Look;
  surface: Surface;
  hemRow: number;
}

const SHADOW_COLOR = '#3a2140';

const translateTo = ([x, y]: Point, markup: string): string => applyTransform({ x, y }, markup);

const drawBand = (surface: Surface, rows: Range, color: string): string =>
  drawPath(tracePatch(surface, [0, 1], rows), color);

function drawMotifRow(surface: Surface, row: number, count: number, drawMotif: (index: number) => string): string {
  return drawRepeated(count, (index) => translateTo(surface((index + 0.5) / count, row), drawMotif(index)));
}

/** Tiles the robe from the hem upwards, so that each row overlaps the one below. */
function drawMotifGrid({ surface, hemRow }: Robe, drawMotif: (index: number) => string): string {
  const rows = [4.75, 4.35, 3.95, 3.55, 3.1, 2.6, 2.05, 1.7, 1.35, 1].filter((row) => row < hemRow);
  return rows
    .map((row, rowIndex) => drawMotifRow(surface, row, 4 + (rowIndex % 2), (index) => drawMotif(index + rowIndex)))
    .join('');
}

const PATTERNS: Record<Pattern, (robe: Robe) => string> = {
  striped: ({ surface, hemRow, look }) =>
    drawRepeated(4, (index) =>
      drawPath(tracePatch(surface, [0.1 + index * 0.235, 0.19 + index * 0.235], [0.2, hemRow]), look.accentColor, 0.85),
    ),
  banded: ({ surface, hemRow, look }) =>
    [1.3, hemRow - 1.05, hemRow - 0.7].map((row) => drawBand(surface, [row, row + 0.17], look.accentColor)).join(''),
  dotted: (robe) => drawMotifGrid(robe, () => drawPath('M0-4L3 0L0 4L-3 0Z', robe.look.trimColor, 0.85)),
  pleated: ({ surface, hemRow, look }) =>
    drawRepeated(8, (index) =>
      drawStroke(traceColumn(surface, (index + 1) / 9, [ROW.waist, hemRow]), shadeColor(look.robeColor, 0.13), 1.5),
    ) + drawPath(tracePatch(surface, [0.5, 0.74], [ROW.waist, hemRow - 0.6]), look.accentColor),
  manyColors: ({ surface, hemRow }) =>
    MANY_COLORS.map((color, index) =>
      drawPath(tracePatch(surface, [index / 7, (index + 1) / 7], [ROW.neck, hemRow]), color),
    ).join(''),
  leafy: (robe) =>
    drawMotifGrid(
      robe,
      (index) =>
        drawPath('M0-12Q22 6 0 28Q-22 6 0-12', tintColor(robe.look.accentColor, (index % 3) * 0.14)) +
        drawStroke('M0-4V20', robe.look.robeColor, 1.4),
    ),
  furry: (robe) =>
    drawMotifRow(robe.surface, robe.hemRow, 6, () => drawPath('M-10-4L0 12L10-4Z', robe.look.robeColor)) +
    drawMotifGrid(robe, (index) =>
      index % 2 ? drawStroke('M-5 0l2 8M1-1v11M6 0l-1 7', robe.look.accentColor, 2) : '',
    ),
  patched: ({ surface, look }) => {
    const patch =
      drawPath('M-11-9L10-12L12 10L-9 12Z', look.accentColor) +
      drawStroke('M-14-2h7M8 0h7M0-14v7M1 8v7', DYES.umber, 1.5);
    return translateTo(surface(0.7, 3.4), patch) + translateTo(surface(0.6, 1.4), patch);
  },
};

// Torso coordinates: the origin is the waist and the neck is at y = -100.
const ACCESSORIES: Record<Accessory, (look: Look) => string> = {
  necklace: () =>
    drawStroke('M-16-88Q6-44 26-88', DYES.gold, 3.5) +
    drawCircle(6, -62, 7, DYES.gold) +
    drawCircle(6, -62, 3.5, DYES.teal),
  collar: ({ accentColor }) =>
    drawPath('M-36-88C-34-36 42-36 39-88L14-100H-14Z', DYES.gold) +
    drawStroke('M-28-84C-22-50 30-50 32-84', accentColor, 6) +
    drawStroke('M-18-86C-12-66 20-66 23-86', DYES.red, 4),
  armor: () =>
    drawCutout('M-34-84Q0-74 35-84L39-6Q0 4-38-6Z', DYES.bronze) +
    drawRepeated(5, (index) =>
      drawStroke(`M-30 ${index * 13 - 70}${'q5 11 11 0'.repeat(6)}`, tintColor(DYES.bronze, 0.45), 2),
    ),
  breastplate: () =>
    drawCutout('M-30-88H32L42 62Q0 72-40 62Z', DYES.gold) +
    [DYES.purple, DYES.red, DYES.blue]
      .map((color, index) => drawStroke(`M-35 ${18 + index * 16}q36 9 73 0`, color, 6))
      .join('') +
    drawRect(-15, -52, 48, 58, DYES.brown, 5) +
    drawRect(-13, -50, 44, 54, '#ffdf7e', 4) +
    drawRepeated(12, (index) =>
      drawRect((index % 3) * 13 - 9, Math.floor(index / 3) * 12.5 - 46, 10, 9.5, MANY_COLORS[(index * 3) % 7], 3),
    ),
  satchel: () =>
    drawStroke('M-24-88Q0-30 34 8', DYES.umber, 6) +
    drawCutout('M16 6H54Q60 46 36 46T16 6', DYES.camel) +
    drawPath('M15 4H55Q54 26 35 27Q16 26 15 4', DYES.brown) +
    drawCircle(35, 24, 3, DYES.gold),
  sash: ({ accentColor, trimColor }) =>
    drawPath('M16-96L37-80Q10-26-36-2L-38-30Q0-52 16-96', accentColor) + drawStroke('M36-79Q10-26-35-3', trimColor, 3),
};

function drawTrims({ surface, hemRow, look }: Robe): string {
  const { trimColor, robeColor } = look;
  const knot =
    drawCutout('M0 0Q-10 18-8 36L1 34L2 8L9 29L16 25Q10 8 0 0', trimColor) +
    drawCircle(1, 1, 6.5, shadeColor(trimColor, 0.12));
  return (
    drawBand(surface, [hemRow - 0.3, hemRow - 0.08], trimColor) +
    drawMotifRow(surface, hemRow - 0.19, 8, () => drawPath('M0-4L4 0L0 4L-4 0Z', robeColor)) +
    drawBand(surface, [ROW.neck, 0.6], trimColor) +
    drawCutout(tracePatch(surface, [0, 1], [1.88, 2.12]), trimColor) +
    translateTo(surface(0.62, ROW.waist), knot)
  );
}

function drawMantle({ surface, hemRow, look }: Robe): string {
  const rows: Range = [ROW.neck, hemRow - 0.22];
  return (
    drawPath(tracePatch(surface, [0.3, 0.46], rows), SHADOW_COLOR, 0.14) +
    drawCutout(tracePatch(surface, [-0.06, 0.4], rows), look.accentColor) +
    drawCutout(tracePatch(surface, [0.86, 1.05], rows), shadeColor(look.accentColor, 0.08)) +
    drawPath(tracePatch(surface, [-0.06, 0.1], rows), SHADOW_COLOR, 0.14) +
    drawStroke(traceColumn(surface, 0.35, rows) + traceColumn(surface, 0.89, rows), look.trimColor, 3)
  );
}

export function drawRobe(look: Look, stance: Stance, lean: number): string {
  const surface = createSurface(stance, lean, look.isFemale ? 33 : 39, look.build);
  const hemRow = look.hasShortHem && !stance.isFolded ? ROW.knee : ROW.hem;
  const robe = { look, surface, hemRow };
  const isWoven = look.pattern !== 'leafy' && look.pattern !== 'furry';
  const folds = traceColumn(surface, 0.45, [2.7, hemRow]) + traceColumn(surface, 0.78, [3.2, hemRow]);
  const [x, y] = stance.waist;
  return [
    drawCutout(tracePatch(surface, [0, 1], [ROW.neck, hemRow]), look.robeColor),
    drawStroke(folds, shadeColor(look.robeColor, 0.12), 2.2),
    look.pattern && PATTERNS[look.pattern](robe),
    isWoven ? drawTrims(robe) : '',
    look.hasMantle ? drawMantle(robe) : drawPath(tracePatch(surface, [0, 0.2], [ROW.neck, hemRow]), SHADOW_COLOR, 0.12),
    look.accessory && applyTransform({ x, y, rotation: lean }, ACCESSORIES[look.accessory](look)),
  ].join('');
}
