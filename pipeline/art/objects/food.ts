import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDroplet,
  drawGrainEar,
  drawHighlight,
  drawLeaf,
  drawMirrored,
  drawScattered,
  drawSparkle,
  drawStacked,
  drawSteam,
} from '../materials/ornaments';
import {
  BLUE,
  CLAY,
  CRUST,
  DARK_WOOD,
  GOLD,
  LEATHER,
  LINEN,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  SANDSTONE,
  SCARLET,
  SILVER,
  STRAW,
  TEAL,
  WATER,
  WHEAT,
  WHITE,
  WINE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { drawBlock, drawOval, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawBasket } from './containers';
import { drawBowl, drawPitcher, drawPlatter } from './vessels';

export const drawBread = (): string =>
  drawSolid(
    'M-46-12C-48-54 48-54 46-12Q44 0 0 0T-46-12Z',
    CRUST,
    drawRepeated(3, (index) =>
      applyTransform(
        { x: index * 21 - 21, y: -28, rotation: 24 },
        drawEllipse(0, 0, 4.6, 13, shadeColor(CRUST, 0.2)) + drawEllipse(-0.6, 0, 3.2, 12, LINEN),
      ),
    ) + drawScattered(0, -14, 38, 8, 18, drawEllipse(0, 0, 1.2, 0.6, WHITE)),
  );

export const drawFlatbread = (): string =>
  drawRepeated(4, (index) =>
    applyTransform(
      { x: (index % 2) * 5 - 2, y: -11 - index * 7 },
      drawOval(0, 0, 44, 11, CRUST) +
        drawEllipse(-1, -2, 41, 8.4, tintColor(CRUST, 0.55)) +
        drawScattered(0, -2, 34, 6, 14, drawEllipse(0, 0, 2.2, 0.9, WOOD, 0.7)),
    ),
  );

export const drawCakes = (): string =>
  drawPlatter(CLAY) +
  drawStacked(
    0,
    -21,
    29,
    14,
    3,
    drawOval(0, 0, 16, 10, CRUST) + drawScattered(0, -2, 10, 4, 5, drawCircle(0, 0, 1.4, WINE)),
  );

const drawDough = (): string =>
  drawSolid('M-38-24C-40-60 40-60 38-24Z', LINEN, drawStroke('M-14-42q8-5 16-2M8-34q8-3 14 1', SANDSTONE, 1.6)) +
  drawPanel('M-54-28H54L42 0H-42Z', WOOD, drawStroke('M-50-18H30M-20-9H46', DARK_WOOD, 1)) +
  drawBlock(-57, -31, 114, 6, PALE_WOOD);

export const drawStew = (): string =>
  drawBowl(TEAL) +
  drawRod('M14-40L42-66', PALE_WOOD, 5) +
  drawSolid(
    'M-42-38Q0-56 42-38Q0-26-42-38Z',
    '#c8452a',
    drawScattered(0, -40, 36, 6, 28, drawEllipse(0, 0, 2.2, 1.2, ORANGE)),
  ) +
  drawLeaf(-4, -42, 10, -60) +
  drawLeaf(-4, -42, 10, 40) +
  drawSteam(-4, -52, 36);

const drawMeat = (): string =>
  drawPlatter(CLAY) +
  drawRod('M14-32L42-48', WHITE, 7) +
  drawSphere(43, -53, 5, WHITE) +
  drawSphere(47, -46, 5, WHITE) +
  drawSolid(
    'M24-42C0-66-44-58-42-30C-40-6 10-10 28-30Z',
    LEATHER,
    drawStroke('M-24-48l8 20M-10-50l8 20M4-46l5 14', DARK_WOOD, 2),
  ) +
  drawLeaf(-30, -14, 20, -70) +
  drawLeaf(20, -14, 20, 75);

export const drawHoneycomb = (): string =>
  drawRepeated(3, (row) =>
    drawRepeated(row === 1 ? 4 : 3, (index) =>
      applyTransform(
        { x: index * 16 - (row === 1 ? 24 : 16), y: row * 14 - 14 },
        drawPath('M0-10L9-5V5L0 10L-9 5V-5Z', YELLOW) +
          drawSolid('M0-7L6-3.5V3.5L0 7L-6 3.5V-3.5Z', '#eea01e') +
          drawHighlight('M-3-2L0-4', 1.2),
      ),
    ),
  );

const drawHoney = (): string =>
  drawRod('M-6-54L14-84', PALE_WOOD, 5) +
  drawSolid(
    'M-30 0C-52-18-46-46-32-56H8C22-46 28-18 6 0Z',
    CLAY,
    drawPath('M-46-58H22V-44Q14-34 8-44Q4-22-4-42Q-12-36-16-42Q-24-14-30-42L-46-40Z', GOLD),
  ) +
  drawBlock(-36, -61, 48, 7, GOLD) +
  applyTransform({ x: 24, y: -18, scale: 0.72 }, drawHoneycomb());

const drawMilk = (): string =>
  applyTransform(
    { x: -14, scale: 0.9 },
    drawPitcher(BLUE) + drawSolid('M-16-89Q2-98 26-94Q30-80 25-70Q20-76 20-84Q0-80-16-89Z', WHITE),
  ) +
  applyTransform({ x: 28, scale: 0.5 }, drawBowl() + drawEllipse(0, -39, 43, 7, WHITE)) +
  drawDroplet(20, -46, 4.5, WHITE);

const drawCheese = (): string =>
  drawPanel('M-42-28H42V0H-42Z', WHEAT, drawScattered(0, -14, 34, 9, 6, drawEllipse(0, 0, 4, 3, CRUST))) +
  drawPanel('M-42-28L14-50Q38-44 42-28Z', tintColor(WHEAT, 0.5));

const drawManna = (container: string): string =>
  container === 'scattered'
    ? drawScattered(0, -12, 56, 10, 46, drawSphere(0, 0, 3.2, WHITE))
    : drawBasket('empty') +
      drawStacked(0, -43, 9, 5, 9, drawSphere(0, 0, 5, WHITE)) +
      drawSparkle(-30, -72, 7) +
      drawSparkle(28, -78, 5);

export const drawSalt = (): string =>
  drawBowl(BLUE) +
  drawSolid(
    'M-40-37Q-16-50-4-70Q0-74 4-70Q16-50 40-37Q0-27-40-37Z',
    WHITE,
    drawScattered(0, -46, 24, 16, 18, drawRect(0, 0, 2, 2, SILVER)),
  );

const drawFlour = (): string =>
  drawGrainEar(14, -36, 50, 30) + drawBowl(WOOD) + drawSolid('M-41-37C-24-70 24-70 41-37Q0-27-41-37Z', WHITE);

const drawSpices = (): string =>
  [SCARLET, GOLD, OLIVE]
    .map((color, index) =>
      applyTransform(
        { x: index * 36 - 36, scale: 0.42 },
        drawBowl(index === 1 ? BLUE : CLAY) + drawSolid('M-41-37L-4-92Q0-96 4-92L41-37Q0-27-41-37Z', color),
      ),
    )
    .join('');

export const drawNest = (): string =>
  drawEllipse(0, -28, 42, 10, DARK_WOOD) +
  drawRepeated(3, (index) =>
    drawOval(
      index * 20 - 20,
      -36 - (index % 2) * 4,
      11,
      15,
      tintColor(WATER, 0.45),
      drawScattered(index * 20 - 20, -40, 8, 10, 7, drawCircle(0, 0, 0.8, WOOD)),
    ),
  ) +
  drawSolid('M-46-30Q0-18 46-30C42 8-42 8-46-30Z', WOOD) +
  drawRepeated(4, (row) =>
    drawMirrored(
      drawRod(
        `M${-48 + row * 6} ${-31 + row * 6}Q0 ${-12 + row * 4} ${50 - row * 6} ${-24 + row * 5}`,
        row % 2 ? PALE_WOOD : STRAW,
        2,
      ),
    ),
  );

export const FOOD_PARTS: PartTable = {
  bread: definePart({ size: [92, 43], scale: 0.75, grip: [0, -12] }, drawBread),
  flatbread: definePart({ size: [94, 43], scale: 0.8, grip: [0, -8] }, drawFlatbread),
  cakes: definePart({ size: [112, 59], scale: 0.8, grip: [0, -4] }, drawCakes),
  dough: definePart({ size: [114, 51], scale: 0.9, grip: [0, -12] }, drawDough),
  stew: definePart({ size: [96, 86], scale: 0.8, grip: [0, -6] }, drawStew),
  meat: definePart({ size: [112, 58], scale: 0.85, grip: [0, -4] }, drawMeat),
  honey: definePart({ size: [96, 87], scale: 0.75, grip: [0, -20] }, drawHoney),
  milk: definePart({ size: [104, 86], scale: 0.75, grip: [0, -30] }, drawMilk),
  cheese: definePart({ size: [84, 50], scale: 0.7, grip: [0, -10] }, drawCheese),
  manna: definePart(
    {
      size: [110, 88],
      scale: 0.9,
      grip: [0, -16],
      options: { container: ['gathered', 'scattered'] },
      variantSizes: { scattered: [118, 25] },
    },
    ({ options }) => drawManna(options.container),
  ),
  salt: definePart({ size: [96, 72], scale: 0.65, grip: [0, -6] }, drawSalt),
  flour: definePart({ size: [96, 80], scale: 0.8, grip: [0, -6] }, drawFlour),
  spices: definePart({ size: [112, 39], scale: 1, grip: [0, -8] }, drawSpices),
  nest: definePart({ size: [102, 55], scale: 0.85, grip: [0, -8], seat: [0, -26] }, drawNest),
};
