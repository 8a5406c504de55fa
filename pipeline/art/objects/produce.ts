import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawHighlight,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawScattered,
  drawStacked,
} from '../materials/ornaments';
import {
  CRUST,
  INK,
  LEAF,
  LEATHER,
  LINEN,
  OLIVE,
  ORANGE,
  PINK,
  PURPLE,
  SCARLET,
  STONE,
  STRAW,
  TEAL,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { createOvalPath, drawCord, drawOval, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';

export const drawVineLeaf = (): string =>
  drawPanel(
    'M0 0L-14 4L-13-3L-25-10L-18-14L-22-28L-9-25L0-40L9-25L22-28L18-14L25-10L13-3L14 4Z',
    LEAF,
    drawStroke('M0 0V-32M0-2L-17-23M0-2L17-23M0-2L-18-9M0-2L18-9', tintColor(LEAF, 0.45), 1),
  );

export const drawGrapes = (color = PURPLE): string =>
  drawRod('M0-66Q-2-82 6-92', WOOD, 4) +
  applyTransform({ x: -3, y: -76, scale: 0.8, rotation: -58 }, drawVineLeaf()) +
  drawStroke('M3-80C20-94 34-82 24-78C16-78 26-94 36-88', OLIVE, 1.5) +
  drawScattered(0, -50, 22, 18, 9, drawCircle(0, 0, 8, shadeColor(color, 0.35))) +
  drawRepeated(5, (row) =>
    drawRepeated(Math.min(row + 1, 4), (index) =>
      drawSphere((index - Math.min(row, 3) / 2) * 15 + (row === 4 ? 2 : 0), -9 - row * 13.5, 9, color),
    ),
  );

const drawGrapeCluster = (): string =>
  applyTransform({ scale: 1.15 }, drawGrapes()) +
  drawRod('M-104-104H104', WOOD, 6) +
  applyTransform({ x: 8, y: -100, scale: 0.8, rotation: 100 }, drawVineLeaf()) +
  drawCord('M0-109V-98M5-109V-98', STRAW, 3);

const drawFig = (color = PURPLE): string =>
  drawSolid(
    'M-3-52C-4-38-24-36-24-18C-24 6 24 6 24-18C24-36 4-38 3-52Z',
    color,
    drawStroke('M-2-42Q-18-22-10-3M2-42Q16-22 10-3', tintColor(color, 0.3), 1),
  ) + drawRod('M0-51L2-57', OLIVE, 4);

export const drawFigs = (): string =>
  applyTransform({ y: -30, scale: 1.2 }, drawVineLeaf()) +
  applyTransform({ x: -22, rotation: -8 }, drawFig()) +
  applyTransform(
    { x: 22, scale: 0.95, rotation: 8 },
    drawFig() +
      drawEllipse(0, -19, 19, 17, LINEN) +
      drawEllipse(0, -19, 14, 13, SCARLET) +
      drawScattered(0, -19, 11, 10, 18, drawCircle(0, 0, 0.9, YELLOW)),
  );

export const drawPomegranate = (): string =>
  drawSolid(
    'M-7-60L-14-76L-5-71L0-80L5-71L14-76L7-60C44-56 44 0 0 0S-44-56-7-60Z',
    SCARLET,
    drawStroke('M10-56Q28-32 12-4', shadeColor(SCARLET, 0.2), 1.2),
  ) + drawHighlight('M-24-34Q-22-47-11-51', 4);

export const drawFruit = (color = ORANGE): string =>
  drawRod('M0-54Q0-66 5-72', WOOD, 3.4) +
  drawLeaf(2, -62, 32, 66) +
  drawSolid('M0-56C-42-72-44-4-6 0H6C44-4 42-72 0-56Z', color, drawEllipse(16, -20, 20, 24, SCARLET, 0.3)) +
  drawHighlight('M-23-34Q-23-47-13-49', 4);

const drawDates = (): string =>
  drawStacked(0, -40, 17, 9, 4, drawOval(0, 0, 10, 6.5, '#8a3f24') + drawHighlight('M-5-2h5', 1.2)) +
  drawSolid('M-46-36Q-40 0 0 0T46-36Z', TEAL, drawDots(-32, -24, 64, 8, 2.4, LINEN));

export const drawOlives = (): string =>
  drawRod('M-42-4Q-6-22 30-54', WOOD, 2.6) +
  drawRepeated(
    4,
    (index) =>
      drawLeaf(-26 + index * 16, -13 - index * 11, 28, -12, OLIVE) +
      drawLeaf(-22 + index * 16, -15 - index * 12, 28, 100, OLIVE),
  ) +
  drawLeaf(28, -52, 26, 46, OLIVE) +
  drawRepeated(3, (index) => drawSphere(-12 + index * 17, -9 - index * 12, 6.4, index === 1 ? LEAF : PURPLE));

export const drawMelon = (): string =>
  drawOval(
    -14,
    -30,
    36,
    30,
    LEAF,
    drawRepeated(4, (index) => drawStroke(createOvalPath(-14, -30, 36, 4 + index * 8), shadeColor(LEAF, 0.3), 2.4)),
  ) +
  applyTransform(
    { x: 22, y: -26, rotation: -14 },
    drawSolid('M-32 0A32 26 0 0 0 32 0Z', LEAF) +
      drawPath('M-29 0A29 22 0 0 0 29 0Z', LINEN) +
      drawPath('M-26 0A26 19 0 0 0 26 0Z', '#ee5560') +
      drawScattered(0, 8, 17, 5, 7, drawEllipse(0, 0, 1, 1.9, INK)),
  );

const drawCucumbers = (): string =>
  drawRepeated(2, (index) =>
    applyTransform(
      { x: index * 6 - 3, y: -index * 15, rotation: -index * 12 },
      drawRod('M-36-16Q0-2 36-16', LEAF, 17) + drawScattered(0, -12, 30, 3, 9, drawCircle(0, 0, 1, LINEN)),
    ),
  ) + drawRosette(42, -41, 9, YELLOW, 5);

const drawOnions = (): string =>
  drawRepeated(5, (index) =>
    drawRod(`M-12-38Q${index * 3 - 18}-66 ${index * 11 - 34} ${-84 + Math.abs(index - 2) * 6}`, LEAF, 3.6),
  ) +
  drawSolid(
    'M-16-44C-18-34-36-32-36-17C-36 5 10 5 10-17C10-32-8-34-9-44Z',
    CRUST,
    drawStroke('M-13-40Q-32-16-16 0M-12-40Q4-16-8 0', LEATHER, 1),
  ) +
  drawSolid(
    'M18-38C18-26 2-26 2-13C2 4 40 4 40-13C40-26 24-26 23-38Z',
    WHITE,
    drawStroke('M20-30Q6-12 17 0M21-30Q34-12 25 0', STONE, 1),
  );

const drawHerbs = (): string =>
  drawRepeated(7, (index) =>
    applyTransform(
      { y: -14, rotation: index * 13 - 39 },
      drawStroke('M0 14V-44', OLIVE, 1.8) +
        drawLeaf(0, -40, 24, 0) +
        drawMirrored(drawLeaf(0, -28, 18, 36, index % 2 ? OLIVE : LEAF)),
    ),
  ) + drawRod('M-5-14H5', SCARLET, 5);

export const drawHyssop = (): string =>
  drawRepeated(5, (index) =>
    applyTransform(
      { y: -14, rotation: index * 14 - 28 },
      drawStroke('M0 14V-66', LEAF, 1.6) +
        drawRepeated(3, (row) => drawMirrored(drawLeaf(0, -16 - row * 10, 13, 45))) +
        drawScattered(0, -60, 4, 14, 12, drawOval(0, 0, 2.6, 2.6, tintColor(PURPLE, 0.25))),
    ),
  ) + drawCord('M-4-15H4M-4-11H4l7 9', SCARLET, 3);

export const drawAlmonds = (): string =>
  drawLeaf(-10, -20, 40, -50) +
  drawStacked(
    0,
    -11,
    28,
    16,
    3,
    drawSolid(
      'M-15 0C-14-14 6-12 17-2C8 12-14 14-15 0Z',
      CRUST,
      drawStroke('M-10-3Q0-6 10-2M-10 3Q0 5 10 0', WOOD, 0.8),
    ),
  ) +
  drawRosette(28, -40, 12, PINK, 5);

export const PRODUCE_PARTS: PartTable = {
  grapes: definePart({ size: [72, 102], scale: 0.68, grip: [0, -84] }, ({ color }) => drawGrapes(color)),
  'grape-cluster': definePart({ size: [214, 118], scale: 1.9, grip: [0, -104] }, drawGrapeCluster),
  figs: definePart({ size: [96, 77], scale: 0.65, grip: [0, -14] }, drawFigs),
  pomegranate: definePart({ size: [68, 79], scale: 0.62, grip: [0, -22] }, drawPomegranate),
  fruit: definePart({ size: [66, 76], scale: 0.55, grip: [0, -20] }, ({ color }) => drawFruit(color)),
  dates: definePart({ size: [92, 73], scale: 0.65, grip: [0, -6] }, drawDates),
  olives: definePart({ size: [106, 73], scale: 0.7, grip: [-34, -8] }, drawOlives),
  melon: definePart({ size: [108, 60], scale: 0.8, grip: [0, -14] }, drawMelon),
  cucumbers: definePart({ size: [102, 50], scale: 0.7, grip: [0, -14] }, drawCucumbers),
  onions: definePart({ size: [80, 86], scale: 0.75, grip: [0, -44] }, drawOnions),
  herbs: definePart({ size: [80, 78], scale: 0.75, grip: [0, -14] }, drawHerbs),
  hyssop: definePart({ size: [74, 89], scale: 0.9, grip: [0, -14] }, drawHyssop),
  almonds: definePart({ size: [90, 53], scale: 0.6, grip: [0, -10] }, drawAlmonds),
};
