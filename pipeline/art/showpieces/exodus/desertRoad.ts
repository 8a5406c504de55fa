import { drawMirrored } from '../../materials/ornaments';
import { DARK_WOOD, LINEN, SCARLET, TEAL, WHITE, WOOD, YELLOW } from '../../materials/palette';
import { drawOval, drawRod, drawSolid } from '../../materials/surfaces';
import { drawRays, drawSparkle } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import { applyClip, applyTransform, drawCircle, drawEllipse, drawRepeated, drawStroke } from '../../svg';
import { EXODUS_TREASURES } from '../../treasures/exodus';
import { defineCanvasPart, drawKitPart } from '../kitParts';

const drawMannaFlake = (x: number, y: number, radius: number): string =>
  drawEllipse(x + 1, y + 3, radius, radius * 0.75, '#d8b070') + drawEllipse(x, y, radius, radius * 0.75, '#fffdf2');

const drawMannaFall = ({ getRandom }: PartContext): string =>
  applyTransform({ x: 600, y: -80 }, drawRays(11, 1300, 110, '#fff6d0', 0.9)) +
  drawRepeated(520, (index) => drawMannaFlake(getRandom() * 1200, 790 + index * 0.8, 4 + index / 55)) +
  drawRepeated(110, () => drawMannaFlake(getRandom() * 1200, getRandom() * 780, 5 + getRandom() * 12)) +
  drawRepeated(18, () => drawSparkle(getRandom() * 1200, getRandom() * 700, 12 + getRandom() * 14, WHITE));

const drawUpheldArms = (): string =>
  drawKitPart('rock', { x: -10, scale: 0.9 }) +
  drawKitPart('moses praising tired', { y: -100 }, undefined, 'stool') +
  drawKitPart('aaron reaching worried', { x: -215, scale: 0.92 }) +
  drawKitPart('hur reaching worried', { x: 205, scale: 0.92, isFlipped: true });

const drawEagleWing = (): string =>
  drawRepeated(10, (index) =>
    applyTransform(
      { x: 36 + index * 25, y: -150 - index * 12, rotation: -8 - index * 11 },
      drawSolid('M-20 0Q-30 90 0 132Q30 90 20 0Z', index % 2 ? '#6b4029' : '#80502e'),
    ),
  ) + drawSolid('M0-190Q130-280 280-280Q250-160 20-100Z', '#a06a38');

const drawBirdHead = (color: string): string =>
  drawOval(0, 0, 44, 40, color) +
  drawSolid('M32-14Q84-14 76 30Q60 12 32 16Z', '#f6b830') +
  drawCircle(14, -8, 8, '#35222e') +
  drawCircle(12, -11, 3, WHITE);

const drawEagleWithChick = (): string =>
  drawMirrored(drawEagleWing()) +
  drawRepeated(5, (index) =>
    applyTransform({ y: -90, rotation: (index - 2) * 17 }, drawSolid('M-12 0L-20 84Q0 104 20 84L12 0Z', LINEN)),
  ) +
  drawMirrored(drawSolid('M20-250Q60-300 74-280Q66-236 24-226Z', WHITE)) +
  drawOval(0, -236, 38, 42, WHITE) +
  applyTransform({ y: -290, scale: 0.66 }, drawBirdHead(WHITE)) +
  drawOval(0, -136, 62, 78, '#80502e') +
  applyTransform({ x: 16, y: -166 }, drawBirdHead('#e0aa58'));

const drawWashingLine = (): string =>
  drawMirrored(drawRod('M330 0V-400', WOOD, 14)) +
  drawStroke('M-330-385Q0-350 330-385', DARK_WOOD, 5) +
  [WHITE, SCARLET, YELLOW, TEAL]
    .map((color, index) => drawKitPart('tunic', { x: -237 + index * 158, y: -232, scale: 0.76 }, color))
    .join('');

const drawDonkeyInPit = (): string =>
  drawKitPart('pit', {}) +
  applyClip('M-200-400H220V-50Q0-14-200-50Z', drawKitPart('donkey bare crying', { x: 10, y: 130, rotation: -16 }));

const drawFourSheep = (): string =>
  drawRepeated(4, (index) =>
    drawKitPart('sheep', { x: (index % 2) * 230 - 130 + Math.floor(index / 2) * 30, y: index < 2 ? -130 : 0 }),
  );

const drawBandagedMan = (): string =>
  drawRod('M70-250L96 0M44-246Q70-236 96-254', WOOD, 12) +
  drawKitPart('sick-man speaking tired', {}) +
  drawRod('M-44-350Q0-372 48-366M-40-368Q0-384 38-382', WHITE, 17) +
  drawRod('M-36-44h24M-36-58h24', WHITE, 13);

export const DESERT_ROAD_PARTS: PartTable = {
  'manna-fall': defineCanvasPart('backdrop', drawMannaFall),
  'manna-pot': {
    width: 130,
    height: 150,
    draw: () => applyTransform({ scale: 1.5 }, EXODUS_TREASURES['pot-of-manna'].draw()),
  },
  'upheld-arms': { width: 580, height: 400, draw: drawUpheldArms },
  'eagle-with-chick': { width: 780, height: 330, anchor: 'air', draw: drawEagleWithChick },
  'sinai-washing-line': { width: 680, height: 405, isOpenwork: true, draw: drawWashingLine },
  'donkey-in-pit': { width: 414, height: 270, draw: drawDonkeyInPit },
  'bandaged-man': { width: 200, height: 400, draw: drawBandagedMan },
  'four-sheep': { width: 480, height: 295, draw: drawFourSheep },
};
