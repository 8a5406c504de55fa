import { shadeColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawGrainEar,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawScattered,
  drawStacked,
  drawTassel,
  drawWeave,
  drawZigzag,
} from '../materials/ornaments';
import {
  BRONZE,
  DARK_WOOD,
  INK,
  IRON,
  LEATHER,
  LINEN,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  PINK,
  PURPLE,
  SANDSTONE,
  SCARLET,
  STRAW,
  WATER,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { drawCord, drawOval, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawBread } from './food';
import { drawGrainHeap } from './harvest';
import { drawPomegranate } from './produce';

export const drawWaterskin = (): string =>
  drawCord('M-30-48C-30-98 20-96 25-60', DARK_WOOD, 3) +
  drawSolid(
    'M-34-50Q-8-46 16-62L26-76L38-68L32-54C46-20 24 0-6 0C-30 0-46-14-40-38L-47-50L-39-56Z',
    LEATHER,
    drawCord('M-36-36C-36-4 30 4 28-48', STRAW, 1.6) + drawRosette(-4, -29, 10, LINEN),
  ) +
  drawRod('M19-64L33-56', STRAW, 4) +
  drawRod('M33-74L36-79', PALE_WOOD, 8);

export const drawBucket = (): string =>
  drawCord('M-28-52C-26-96 26-96 28-52', STRAW, 3.4) +
  drawSolid(
    'M-31-54L-24-3Q0 3 24-3L31-54Z',
    WOOD,
    drawStroke('M-16-54L-12 0M0-54V0M16-54L12 0', DARK_WOOD, 1) +
      drawStroke('M-32-42Q0-35 32-42M-30-14Q0-7 30-14', IRON, 5),
  ) +
  drawEllipse(0, -54, 31, 7, PALE_WOOD) +
  drawEllipse(0, -54, 27, 4.6, WATER);

const BASKET_CONTENTS: Readonly<Record<string, () => string>> = {
  empty: () => drawEllipse(0, -42, 42, 7, shadeColor(STRAW, 0.55)),
  bread: () =>
    applyTransform({ y: -48, scale: 0.5 }, drawBread()) +
    applyTransform({ x: -20, y: -36, scale: 0.5, rotation: -14 }, drawBread()) +
    applyTransform({ x: 20, y: -36, scale: 0.5, rotation: 14 }, drawBread()),
  fruit: () =>
    drawLeaf(-26, -44, 28, -45) +
    drawLeaf(26, -44, 28, 50) +
    drawStacked(4, -52, 9, 8, 4, drawSphere(0, 0, 5.6, PURPLE)) +
    applyTransform({ x: -22, y: -36, scale: 0.42, rotation: -12 }, drawPomegranate()) +
    drawSphere(26, -48, 12, ORANGE) +
    drawSphere(5, -45, 10, OLIVE),
  grain: () => applyTransform({ y: -38, scale: 0.62 }, drawGrainHeap()),
};

export const drawBasket = (contents: string): string =>
  BASKET_CONTENTS[contents]() +
  drawSolid(
    'M-44-40Q-42-10-28 0H28Q42-10 44-40Q0-34-44-40Z',
    STRAW,
    drawWeave(-46, -36, 92, 38, STRAW) + drawZigzag(-44, -17, 88, SCARLET, 5),
  ) +
  drawCord('M-44-41Q0-32 44-41', STRAW, 6) +
  drawMirrored(drawCord('M43-40C58-46 56-24 42-27', STRAW, 3.4));

export const drawReedBasket = (contents: string): string =>
  drawEllipse(0, -33, 50, 8, shadeColor(STRAW, 0.55)) +
  drawSolid('M-54-32C-60-62-36-76-12-72L-22-32Z', STRAW, drawWeave(-60, -74, 52, 44, STRAW)) +
  drawCord('M-12-72L-24-32', STRAW, 4) +
  (contents === 'baby' ? drawSwaddledBaby() : '') +
  drawSolid(
    'M-55-34Q0-24 55-34C52-8 34 0 0 0S-52-8-55-34Z',
    STRAW,
    drawWeave(-56, -30, 112, 24, STRAW) + drawStroke('M-50-6Q0 4 50-6', DARK_WOOD, 12),
  ) +
  drawCord('M-55-34Q0-24 55-34', STRAW, 5);

const drawSwaddledBaby = (): string =>
  drawOval(16, -36, 30, 13, WHITE, drawStroke('M10-50L20-24M24-50L34-24', SCARLET, 3)) +
  drawOval(-12, -44, 15, 15, WHITE) +
  drawOval(-11, -44, 11.5, 11.5, '#d09a68') +
  drawStroke('M-17-46q2 2 4 0M-9-46q2 2 4 0M-13-39q2 2 5 0M-13-55q4 1 2 4', INK, 1) +
  drawDots(-18, -41, 14, 2, 2, PINK);

export const drawSack = (state: string, color = SANDSTONE): string =>
  drawSolid(
    `M-30 0C-46-8-38-52${state === 'open' ? '-27-64H27' : '-14-70L-22-86Q-8-80 0-86Q8-80 22-86L14-70'}C38-52 46-8 30 0Z`,
    color,
    drawStroke('M-12-62Q-18-54-18-46M12-62Q16-58 18-50', shadeColor(color, 0.25), 1.4) +
      drawStroke('M-42-12Q0-4 42-12', SCARLET, 3) +
      drawGrainEar(0, -14, 38, 0, WOOD),
  ) +
  (state === 'open'
    ? applyTransform({ y: -63, scale: 0.46 }, drawGrainHeap()) + drawRod('M-28-65Q0-58 28-65', color, 9)
    : drawCord('M-15-70H15l8 12m-8-12l14 4', DARK_WOOD, 3));

export const drawBundle = (color = SCARLET): string =>
  drawLeaf(0, -52, 24, -50, color) +
  drawLeaf(0, -52, 24, 50, color) +
  drawSolid(
    'M0-56C-50-44-52 0-20 0H20C52 0 50-44 0-56Z',
    color,
    drawScattered(0, -24, 38, 22, 16, drawCircle(0, 0, 2, LINEN)) +
      drawStroke('M0-54Q-18-36-20-20M0-54Q16-40 20-26', shadeColor(color, 0.3), 1.4),
  ) +
  drawOval(0, -54, 8, 6, color);

const drawBag = (color = LEATHER): string =>
  drawCord('M-24-50C-26-108 26-108 24-50', STRAW, 3.4) +
  applyTransform({ x: 8, y: -48, scale: 0.42, rotation: -30 }, drawBread()) +
  drawSolid(
    'M-27-54Q0-46 27-54C44-20 34-4 0-4S-44-20-27-54Z',
    color,
    drawRect(-40, -36, 80, 14, LINEN) + drawZigzag(-40, -26, 80, SCARLET, 5),
  ) +
  drawRepeated(3, (index) => drawTassel(index * 20 - 20, -11, 12, STRAW));

export const drawMeasure = (): string =>
  applyTransform({ y: -44, scale: 0.52 }, drawGrainHeap()) +
  drawSolid(
    'M-36-46H36L30 0H-30Z',
    PALE_WOOD,
    drawStroke('M-20-46L-17 0M0-46V0M20-46L17 0', WOOD, 1) +
      drawStroke('M-36-42H36M-36-6H36', BRONZE, 6) +
      drawDots(-28, -42, 56, 7, 1.2, YELLOW),
  ) +
  drawMirrored(drawRod('M35-38C46-38 46-24 34-24', WOOD, 3.4));

export const CONTAINER_PARTS: PartTable = {
  waterskin: definePart({ size: [94, 88], scale: 0.95, grip: [0, -84] }, drawWaterskin),
  bucket: definePart({ size: [62, 87], scale: 0.85, grip: [0, -84] }, drawBucket),
  basket: definePart(
    {
      size: [110, 49],
      scale: 1,
      grip: [0, -20],
      seat: [0, -40],
      options: { contents: Object.keys(BASKET_CONTENTS) },
      variantSizes: { bread: [110, 70], fruit: [110, 82], grain: [110, 70] },
    },
    ({ options }) => drawBasket(options.contents),
  ),
  'reed-basket': definePart(
    { size: [116, 74], scale: 1.3, grip: [0, -16], seat: [0, -28], options: { contents: ['baby', 'empty'] } },
    ({ options }) => drawReedBasket(options.contents),
  ),
  sack: definePart(
    { size: [78, 86], scale: 1.35, grip: [0, -56], options: { state: ['tied', 'open'] } },
    ({ color, options }) => drawSack(options.state, color),
  ),
  bundle: definePart({ size: [84, 68], scale: 1, grip: [0, -58] }, ({ color }) => drawBundle(color)),
  bag: definePart({ size: [72, 95], scale: 0.85, grip: [0, -92] }, ({ color }) => drawBag(color)),
  measure: definePart({ size: [90, 71], scale: 0.95, grip: [0, -24] }, drawMeasure),
};
