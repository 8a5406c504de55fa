import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import { drawDroplet, drawGrainEar, drawLeaf, drawMirrored, drawRosette, drawScattered } from '../materials/ornaments';
import {
  CLAY,
  DARK_WOOD,
  INK,
  LEAF,
  LEATHER,
  LINEN,
  OLIVE,
  PINK,
  PURPLE,
  SANDSTONE,
  SCARLET,
  STONE,
  STRAW,
  TEAL,
  WATER,
  WHEAT,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { drawCord, drawOval, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawSack } from './containers';

export const drawSheaf = (posture = 'upright', color = WHEAT): string =>
  drawPanel(
    'M-8-38L-21 0Q0 3 21 0L8-38Z',
    color,
    drawRepeated(9, (index) =>
      drawStroke(`M${index * 1.6 - 6.4}-38L${index * 4.6 - 18.4} 2`, shadeColor(color, 0.3), 0.8),
    ),
  ) +
  applyTransform(
    { y: -34, rotation: posture === 'bowing' ? 52 : 0 },
    drawPath('M-8 0L-20-38H20L8 0Z', shadeColor(color, 0.25)) +
      drawRepeated(7, (index) => drawGrainEar(index * 2 - 6, 0, 66, index * 9 - 27, color)) +
      drawRepeated(6, (index) => drawGrainEar(index * 2 - 5, 0, 48, index * 13 - 32, color)),
  ) +
  drawCord('M-9-38H9M-9-34H9', LEATHER, 4);

export const drawWheat = (color = WHEAT): string =>
  drawLeaf(0, -10, 34, -35, OLIVE) +
  drawRepeated(3, (index) => drawGrainEar(0, 0, index === 1 ? 92 : 80, index * 13 - 13, color));

const drawWitheredGrain = (): string =>
  drawRepeated(3, (index) =>
    applyTransform(
      { x: index * 14 - 20, rotation: index * 10 - 10 },
      drawStroke('M0 0V-50Q2-66 12-60', WOOD, 1.5) +
        applyTransform({ x: 11, y: -61, scale: 0.7 }, drawGrainEar(0, 0, 34, 140, STONE)) +
        drawStroke('M0-24q-10-8-13 8', WOOD, 1.5),
    ),
  );

export const drawGrainHeap = (): string =>
  drawSolid(
    'M-64 0C-40-10-20-52 0-52S40-10 64 0Z',
    WHEAT,
    drawScattered(0, -20, 56, 32, 70, drawStroke('M0 0l2 1', shadeColor(WHEAT, 0.25), 1.3)) +
      drawScattered(-6, -22, 46, 28, 37, drawStroke('M0 0l2-1', WHITE, 1.2, 0.7)),
  );

const drawStraw = (): string =>
  drawSolid('M-50 0C-44-56 44-56 50 0Z', STRAW) +
  drawScattered(0, -19, 36, 15, 26, drawStroke('M-9 4L8-5', WHEAT, 1.6)) +
  drawScattered(0, -21, 40, 19, 19, drawStroke('M-8-5L10 3', tintColor(WHEAT, 0.4), 1.3)) +
  drawMirrored(drawStroke('M44-4l14-5M36-22l14-9M14-38l6-12', WHEAT, 1.5));

const drawFirewood = (): string =>
  drawRepeated(4, (index) =>
    applyTransform(
      { x: (index % 2) * 6 - 3, y: -6 - index * 9, rotation: (index % 2) * 5 - 2 },
      drawRod('M-42 0H42', index % 2 ? WOOD : DARK_WOOD, 11) +
        drawEllipse(43, 0, 4, 5.2, SANDSTONE) +
        drawEllipse(43, 0, 1.6, 2.4, WOOD),
    ),
  ) + drawMirrored(drawCord('M20-39Q25-20 20-1', STRAW, 3));

export const drawBranch = (color = LEAF): string =>
  drawRod('M0 0Q-4-40 2-78', WOOD, 3) +
  drawRepeated(5, (index) => drawMirrored(drawLeaf(1, -26 - index * 12, 27 - index, 58 - index * 5, color))) +
  drawLeaf(2, -76, 24, 4, color);

export const drawPalmBranch = (): string =>
  drawRepeated(13, (index) =>
    drawMirrored(
      drawPath(
        `M0 ${-22 - index * 5}q${16 - index * 0.6}-6 ${27 - index * 1.6}-24Q8 ${-34 - index * 5} 0 ${-27 - index * 5}Z`,
        index % 2 ? LEAF : shadeColor(LEAF, 0.18),
      ),
    ),
  ) + drawRod('M0 0V-100', OLIVE, 2.2);

export const drawFlowers = (): string =>
  [SCARLET, WHITE, PURPLE, YELLOW, PINK]
    .map((color, index) =>
      applyTransform(
        { y: -10, rotation: index * 15 - 30 },
        drawStroke('M0 10V-56', LEAF, 2) +
          drawLeaf(0, -20, 20, index * 20 - 40) +
          drawRosette(0, -52 - (index % 2) * 18, 13, color, 6),
      ),
    )
    .join('');

const drawSeeds = (): string =>
  applyTransform({ x: -12, scale: 0.7 }, drawSack('open')) +
  drawScattered(28, -6, 18, 5, 14, drawOval(0, 0, 2.8, 1.7, WHEAT));

const drawThorns = (): string =>
  drawMirrored(
    drawRod('M-6 0C-4-30 30-24 36-54M8 0C20-14 38-8 50-26M0 0Q12-36-10-62', DARK_WOOD, 3) +
      drawPath(
        'M8-23l-2-12l7 9ZM22-32l12 2l-8-7ZM31-44l-9-6l11 1ZM28-12l6 9l0-11ZM40-17l-1-11l6 7ZM1-42l11-6l-13-1Z',
        WOOD,
      ),
  ) + drawRosette(36, -55, 6, PURPLE);

export const drawFleece = (state: string): string =>
  drawMirrored(drawOval(38, -8, 13, 8, LINEN) + drawOval(36, -46, 12, 8, LINEN)) +
  drawOval(0, -28, 44, 22, LINEN) +
  drawMirrored(drawOval(36, -10, 10, 8, WHITE) + drawOval(34, -44, 10, 8, WHITE)) +
  drawScattered(0, -28, 38, 18, 34, drawOval(0, 0, 8, 7.5, WHITE) + drawStroke('M-3 1a3 3 0 1 1 4 2', SANDSTONE, 0.9)) +
  (state === 'wet' ? drawScattered(0, -27, 38, 18, 9, drawDroplet(0, 0, 3.2, WATER)) : '');

const drawManger = (): string =>
  drawMirrored(drawRod('M20 0L40-40M42 0L18-40', DARK_WOOD, 5)) +
  drawRepeated(19, (index) =>
    drawStroke(`M${index * 4 - 36}-40l${(index % 5) * 4 - 8}-17`, index % 2 ? WHEAT : STRAW, 2.4),
  ) +
  drawPanel('M-48-46H48L40-20H-40Z', WOOD, drawStroke('M-48-37H48M-48-28H48', DARK_WOOD, 1));

const drawBeehive = (): string =>
  drawRepeated(6, (index) => drawOval(0, -8 - index * 10, 36 - index * index * 0.85, 8.5, STRAW)) +
  drawPath('M-8 0V-9a8 8 0 0 1 16 0V0Z', INK) +
  applyTransform({ x: 36, y: -58, scale: 0.7, rotation: -20 }, drawBee()) +
  applyTransform({ x: -38, y: -44, scale: 0.6, rotation: 20, isFlipped: true }, drawBee());

export const drawBee = (): string =>
  drawOval(-3, -10, 5, 8, WHITE) +
  drawOval(4, -9, 4, 7, WHITE) +
  drawOval(0, 0, 12, 8, YELLOW, drawStroke('M-5-9V9M2-9V9', INK, 3)) +
  drawCircle(8, -1, 1.3, INK);

const drawNet = (): string =>
  drawPanel(
    'M0-78Q-20-40-44-8Q0 6 44-8Q20-40 0-78Z',
    shadeColor(TEAL, 0.2),
    drawRepeated(14, (index) => drawMirrored(drawStroke(`M${index * 9 - 92}-80l80 84`, LINEN, 1))),
  ) +
  drawCord('M0-78Q-20-40-44-8Q0 6 44-8Q20-40 0-78', STRAW, 2.4) +
  drawRepeated(5, (index) => drawSphere(index * 20 - 40, -3 - Math.abs(index - 2) * 2, 4, CLAY));

export const HARVEST_PARTS: PartTable = {
  sheaf: definePart(
    {
      size: [78, 105],
      scale: 1.7,
      grip: [0, -36],
      options: { posture: ['upright', 'bowing'] },
      variantSizes: { bowing: [142, 100] },
    },
    ({ color, options }) => drawSheaf(options.posture, color),
  ),
  wheat: definePart({ size: [52, 92], scale: 1.1, grip: [0, -18] }, ({ color }) => drawWheat(color)),
  'withered-grain': definePart({ size: [86, 63], scale: 1.1, grip: [0, -18] }, drawWitheredGrain),
  'grain-heap': definePart({ size: [126, 52], scale: 1.9 }, drawGrainHeap),
  straw: definePart({ size: [116, 50], scale: 1.5, grip: [0, -18] }, drawStraw),
  firewood: definePart({ size: [100, 41], scale: 1.3, grip: [0, -18] }, drawFirewood),
  branch: definePart({ size: [48, 100], scale: 1.2, grip: [0, -14] }, ({ color }) => drawBranch(color)),
  'palm-branch': definePart({ size: [52, 101], scale: 1.6, grip: [0, -12] }, drawPalmBranch),
  flowers: definePart({ size: [78, 90], scale: 0.8, grip: [0, -14] }, drawFlowers),
  seeds: definePart({ size: [98, 61], scale: 0.7, grip: [0, -20] }, drawSeeds),
  thorns: definePart({ size: [102, 64], scale: 1.3 }, drawThorns),
  fleece: definePart(
    { size: [102, 54], scale: 1.4, grip: [0, -20], options: { state: ['dry', 'wet'] } },
    ({ options }) => drawFleece(options.state),
  ),
  manger: definePart({ size: [96, 58], scale: 1.7, seat: [0, -48] }, drawManger),
  beehive: definePart({ size: [90, 70], scale: 1.3 }, drawBeehive),
  net: definePart({ size: [90, 79], scale: 1.6, grip: [0, -76] }, drawNet),
};
