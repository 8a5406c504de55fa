import { multiplyColors } from '../../color';
import { drawMirrored, drawRadial } from '../../materials/ornaments';
import { SCARLET, WATER, WHITE, YELLOW } from '../../materials/palette';
import { drawOval, drawPanel } from '../../materials/surfaces';
import { drawRays, drawSparkle } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  mapColors,
} from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';
import { drawTentRows } from './tents';

const WALL_STONE_COLORS = ['#c9b49a', '#b09c8c', '#dcc8a8'];

const drawLedge = (): string =>
  drawPath('M0 990L260 970L520 1010L640 1100L700 1200H0Z', '#7c5648') +
  drawPath('M0 990L260 970L520 1010L600 1130L380 1170L0 1150Z', '#a87c60');

const drawTentPlain = (): string => drawTentRows(9, 700, 1150) + drawLedge();

const drawTentGardens = (): string =>
  drawTentRows(3, 700, 800) +
  drawPath('M0 850Q400 800 700 840T1200 830V950Q900 990 660 930T0 930Z', WATER) +
  drawStroke('M520 870h90M760 900h120M1000 890h90', WHITE, 6, 0.7) +
  [560, 840, 1110].map((x) => drawKitPart('cedar', { x, y: 835, scale: 0.42 })).join('') +
  drawKitPart('tent', { x: 780, y: 1070, scale: 0.34 }) +
  drawKitPart('tent', { x: 1040, y: 1130, scale: 0.4 }, SCARLET) +
  [760, 900, 1120].map((x) => drawKitPart('wildflowers', { x, y: 1190, scale: 0.8 })).join('') +
  drawLedge();

/** The right-hand wall and its vines, in perspective about x = 0. */
function drawVineyardWall(): string {
  const vines = drawRepeated(3, (index) =>
    drawKitPart('vine', { x: 230 + index * 150, y: 700 + index * 30, scale: 0.55 + index * 0.3 }),
  );
  const stones = drawRepeated(12, (columnIndex) => {
    const progress = (columnIndex / 11) ** 1.5;
    const radius = 16 + progress * 40;
    return drawRepeated(6, (rowIndex) =>
      drawOval(
        130 + progress * 480 + (rowIndex % 2) * radius * 0.4,
        750 + progress * 370 - rowIndex * radius * 1.2,
        radius * 1.15,
        radius * 0.72,
        WALL_STONE_COLORS[(columnIndex + rowIndex * 2) % WALL_STONE_COLORS.length],
      ),
    );
  });
  return drawPath('M130 660H600V900Z', '#5a8c44') + vines + drawPath('M130 750V660L610 780V1130Z', '#857268') + stones;
}

const drawVineyardLane = (): string =>
  drawPath('M520 700H680L1200 1090V1200H0V1090Z', createGradient(['#f0d49c', '#d8a464'])) +
  applyTransform({ x: 600 }, drawMirrored(drawVineyardWall()));

const drawQuestionBubble = (): string =>
  drawPanel('M-10-50C-150-50-150-230 0-230S150-70 40-54L-10 0Z', WHITE) +
  drawStroke('M-30-168C-30-210 36-208 32-168C30-146 0-146 0-120', SCARLET, 17) +
  drawCircle(0, -86, 11, SCARLET);

const drawSevenAltars = (): string =>
  [0, -1, 1, -2, 2, -3, 3]
    .map((offset) => {
      const x = offset * 165;
      const y = offset * offset * 12 - 108;
      return drawKitPart('smoke', { x, y: y - 130, scale: 0.6 }) + drawKitPart('altar burning', { x, y, scale: 0.52 });
    })
    .join('');

const drawStarPoints = (length: number, rotation: number): string =>
  applyTransform(
    { rotation, scale: length / 100 },
    drawRadial(4, drawPath('M0 0L-13-15L0-100Z', '#fffbe6') + drawPath('M0 0L13-15L0-100Z', '#ffd45c')),
  );

function drawStarOfJacob({ getRandom }: PartContext): string {
  const land =
    drawPath('M0 720L170 620L380 760L560 700L760 780L1000 690L1200 750V860H0Z', '#8a78a8') +
    drawRect(0, 820, 1200, 380, '#c8a488') +
    drawTentRows(6, 840, 1150, YELLOW) +
    drawLedge();
  const star =
    drawRays(24, 900, 360, '#ffe9a8', 0.7) +
    drawRepeated(3, (index) => drawCircle(0, 0, 150 + index * 75, '#bcc8ff', 0.12)) +
    drawGlow(0, 0, 340, '#ffe9a8', 0.9) +
    drawStarPoints(130, 22.5) +
    drawStarPoints(130, 67.5) +
    drawStarPoints(200, 45) +
    drawStarPoints(310, 0) +
    drawGlow(0, 0, 110, '#ffffff', 1);
  return (
    drawRect(0, 0, 1200, 860, createGradient(['#0e1040', '#2c2c7c', '#7a58a0'])) +
    drawRepeated(70, () => drawSparkle(getRandom() * 1200, getRandom() * 680, 3 + getRandom() * 8, WHITE)) +
    mapColors(land, (color) => (color === YELLOW ? color : multiplyColors(color, '#6c6cb8'))) +
    applyTransform({ x: 770, y: 410 }, star)
  );
}

export const BALAAM_PARTS: PartTable = {
  'tent-plain': { ...defineCanvasPart('backdrop', drawTentPlain), isLuminous: false },
  'tent-gardens': defineCanvasPart('backdrop', drawTentGardens),
  'vineyard-lane': defineCanvasPart('backdrop', drawVineyardLane),
  'question-bubble': { width: 230, height: 230, anchor: 'air', isLuminous: true, draw: drawQuestionBubble },
  'seven-altars': { width: 1140, height: 400, isOpenwork: true, draw: drawSevenAltars },
  'star-of-jacob': defineCanvasPart('backdrop', drawStarOfJacob),
};
