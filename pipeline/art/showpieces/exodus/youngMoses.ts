import { drawLeaf, drawMirrored } from '../../materials/ornaments';
import { IRON, WOOD } from '../../materials/palette';
import { createOvalPath, drawRod, drawSolid } from '../../materials/surfaces';
import { drawFire } from '../../nature/fire';
import { drawPapyrus, drawReeds } from '../../nature/plants';
import { drawRays, drawSparkle } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRepeated,
  drawStroke,
} from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';

const drawBushBranch = (): string =>
  drawStroke('M0 0Q-14-90 0-190', '#5a3420', 9) +
  drawRepeated(9, (index) =>
    drawLeaf(-4, -80 - index * 14, 44, index % 2 ? 55 : -55, index % 3 ? '#3f9a48' : '#1f7440'),
  );

const drawBurningBush = ({ getRandom }: PartContext): string =>
  applyTransform({ y: -190 }, drawRays(22, 620, 360, '#ffe29a', 0.9)) +
  drawMirrored(applyTransform({ x: 80, y: -24, scale: 1.25, rotation: 16 }, drawFire(getRandom))) +
  applyTransform({ y: -10, scale: 1.95 }, drawFire(getRandom)) +
  drawRepeated(7, (index) =>
    applyTransform({ y: -14, rotation: (index - 3) * 23, scale: 1.05 - Math.abs(index - 3) * 0.08 }, drawBushBranch()),
  ) +
  drawMirrored(drawKitPart('rock', { x: 62, y: 6, scale: 0.42 }, '#8a5a48'));

const drawLotus = (x: number, y: number, scale: number): string =>
  applyTransform(
    { x, y, scale },
    drawEllipse(0, 0, 74, 20, '#3f9a58') +
      [-66, 66, -34, 34, 0]
        .map((rotation) => applyTransform({ rotation }, drawSolid('M0 0Q-26-34 0-68Q26-34 0 0Z', '#f8b8cc')))
        .join(''),
  );

const drawRiverReeds = ({ getRandom }: PartContext): string =>
  drawPath('M0 730Q600 700 1200 730V1200H0Z', createGradient(['#7fd0d8', '#1d7fa8'])) +
  drawRepeated(22, () =>
    drawStroke(`M${getRandom() * 1150} ${760 + getRandom() * 420}q40 12 80 0`, '#d8f6f0', 5, 0.5),
  ) +
  drawPath('M860 810Q1000 740 1200 750V900Q960 900 860 810Z', '#7fae54') +
  drawPath('M0 980Q330 990 470 1200H0Z', '#8fb85a') +
  drawRepeated(6, (index) =>
    applyTransform(
      { x: 20 + index * 165, y: 830 + (index % 2) * 30, scale: 1.3 + getRandom() * 0.5 },
      index % 2 ? drawPapyrus('#3f8f52') : drawReeds('#56a052', getRandom),
    ),
  ) +
  applyTransform({ x: 1170, y: 1210, scale: 1.4 }, drawReeds('#2f7a4a', getRandom)) +
  drawStroke('M420 1030Q690 1130 960 1030M480 1090Q690 1160 900 1090', '#eafcf6', 8, 0.7) +
  drawLotus(1000, 1150, 1.2) +
  drawLotus(560, 1170, 0.8) +
  drawLotus(1040, 980, 0.7);

const SERPENT_BODY = 'M-90-22C-40 6 110 0 90-62C70-110-40-70-30-150C-24-200 30-210 30-280';

/** The tail is still the wooden crook. */
const drawRodSerpent = (): string =>
  drawRod('M-80-20L-190-62C-236-82-214-130-180-112', WOOD, 20) +
  drawRod(SERPENT_BODY, '#3f9a58', 48) +
  `<path d="${SERPENT_BODY}" fill="none" stroke="#f0c65a" stroke-width="40" stroke-dasharray="9 34"/>` +
  drawSolid('M10-190C-70-240-50-330 26-336C110-330 112-240 10-190Z', '#2a7a4c') +
  drawSolid(
    'M8-186C-10-240 0-300 30-312C64-296 56-236 8-186Z',
    '#f6d878',
    drawRepeated(6, (index) => drawStroke(`M-20 ${-292 + index * 17}h100`, '#c89838', 3)),
  ) +
  drawStroke('M112-316l36 8l18-12m-18 12l14 16', '#d8323a', 6) +
  drawSolid('M-4-330C0-384 84-380 120-330C112-296 10-284-4-330Z', '#4aa860') +
  drawStroke('M62-316Q92-308 116-322', '#1c4a30', 4) +
  drawCircle(56, -346, 14, '#fffaec') +
  drawEllipse(60, -346, 6, 10, '#35222e');

const drawChainHalf = (): string =>
  drawRepeated(4, (index) =>
    applyTransform(
      { x: 92 + index * 48, y: -130 + index * index * 7 + index * 10, rotation: 12 + index * 15 },
      drawRod(createOvalPath(0, 0, 36, index % 2 ? 9 : 22), IRON, 14),
    ),
  ) +
  drawRod('M32-166C84-170 84-104 32-106', IRON, 14) +
  drawRod('M22-204l14-16M20-66l12 16', IRON, 10);

export const YOUNG_MOSES_PARTS: PartTable = {
  'burning-bush': { width: 440, height: 460, isLuminous: true, isOpenwork: true, draw: drawBurningBush },
  'river-reeds': defineCanvasPart('backdrop', drawRiverReeds),
  'rod-serpent': { width: 380, height: 375, isOpenwork: true, draw: drawRodSerpent },
  'snapped-chain': {
    width: 540,
    height: 230,
    anchor: 'air',
    isLuminous: true,
    draw: () => drawGlow(0, -136, 240, '#fff0b0') + drawMirrored(drawChainHalf()) + drawSparkle(0, -136, 60, '#ffffff'),
  },
};
