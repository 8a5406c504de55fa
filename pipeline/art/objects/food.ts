import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawDroplet,
  drawGrainEar,
  drawHighlight,
  drawLeaf,
  drawMirrored,
  drawRosette,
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
  INK,
  LEAF,
  LEATHER,
  LINEN,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  PINK,
  PURPLE,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  STRAW,
  TEAL,
  WATER,
  WHEAT,
  WHITE,
  WINE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import {
  createOvalPath,
  drawBlock,
  drawCord,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawBasket, drawBowl, drawPitcher, drawPlatter } from './vessels';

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

const drawFlatbread = (): string =>
  drawRepeated(4, (index) =>
    applyTransform(
      { x: (index % 2) * 5 - 2, y: -11 - index * 7 },
      drawOval(0, 0, 44, 11, CRUST) +
        drawEllipse(-1, -2, 41, 8.4, tintColor(CRUST, 0.55)) +
        drawScattered(0, -2, 34, 6, 14, drawEllipse(0, 0, 2.2, 0.9, WOOD, 0.7)),
    ),
  );

const drawCakes = (): string =>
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

const drawStew = (): string =>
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

const drawVineLeaf = (): string =>
  drawPanel(
    'M0 0L-14 4L-13-3L-25-10L-18-14L-22-28L-9-25L0-40L9-25L22-28L18-14L25-10L13-3L14 4Z',
    LEAF,
    drawStroke('M0 0V-32M0-2L-17-23M0-2L17-23M0-2L-18-9M0-2L18-9', tintColor(LEAF, 0.45), 1),
  );

const drawGrapes = (color = PURPLE): string =>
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

const drawFigs = (): string =>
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

const drawFruit = (color = ORANGE): string =>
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

const drawMelon = (): string =>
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
  drawRepeated(5, (index) => drawLeaf(-12, -34, 54, index * 13 - 26)) +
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

const drawHyssop = (): string =>
  drawRepeated(5, (index) =>
    applyTransform(
      { y: -14, rotation: index * 14 - 28 },
      drawStroke('M0 14V-66', LEAF, 1.6) +
        drawRepeated(3, (row) => drawMirrored(drawLeaf(0, -16 - row * 10, 13, 45))) +
        drawScattered(0, -60, 4, 14, 12, drawOval(0, 0, 2.6, 2.6, tintColor(PURPLE, 0.25))),
    ),
  ) + drawCord('M-4-15H4M-4-11H4l7 9', SCARLET, 3);

const drawHoneycomb = (): string =>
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

const drawSalt = (): string =>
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

const drawAlmonds = (): string =>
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

const drawNest = (): string =>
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
  grapes: definePart({ size: [72, 102], scale: 0.68, grip: [0, -84] }, ({ color }) => drawGrapes(color)),
  'grape-cluster': definePart({ size: [214, 118], scale: 1.9, grip: [0, -104] }, drawGrapeCluster),
  figs: definePart({ size: [96, 77], scale: 0.65, grip: [0, -14] }, drawFigs),
  pomegranate: definePart({ size: [68, 79], scale: 0.62, grip: [0, -22] }, drawPomegranate),
  fruit: definePart({ size: [66, 76], scale: 0.55, grip: [0, -20] }, ({ color }) => drawFruit(color)),
  dates: definePart({ size: [92, 73], scale: 0.65, grip: [0, -6] }, drawDates),
  olives: definePart({ size: [106, 73], scale: 0.7, grip: [-34, -8] }, drawOlives),
  melon: definePart({ size: [108, 60], scale: 0.8, grip: [0, -14] }, drawMelon),
  cucumbers: definePart({ size: [102, 50], scale: 0.7, grip: [0, -14] }, drawCucumbers),
  onions: definePart({ size: [80, 88], scale: 0.75, grip: [0, -44] }, drawOnions),
  herbs: definePart({ size: [80, 78], scale: 0.75, grip: [0, -14] }, drawHerbs),
  hyssop: definePart({ size: [74, 89], scale: 0.9, grip: [0, -14] }, drawHyssop),
  honey: definePart({ size: [96, 87], scale: 0.75, grip: [0, -20] }, drawHoney),
  milk: definePart({ size: [104, 86], scale: 0.75, grip: [0, -30] }, drawMilk),
  cheese: definePart({ size: [84, 50], scale: 0.7, grip: [0, -10] }, drawCheese),
  manna: definePart(
    { size: [110, 88], scale: 0.9, grip: [0, -16], options: { container: ['gathered', 'scattered'] } },
    ({ options }) => drawManna(options.container),
  ),
  salt: definePart({ size: [96, 72], scale: 0.65, grip: [0, -6] }, drawSalt),
  flour: definePart({ size: [96, 80], scale: 0.8, grip: [0, -6] }, drawFlour),
  spices: definePart({ size: [112, 39], scale: 1, grip: [0, -8] }, drawSpices),
  almonds: definePart({ size: [90, 53], scale: 0.6, grip: [0, -10] }, drawAlmonds),
  nest: definePart({ size: [102, 55], scale: 0.85, grip: [0, -8], seat: [0, -26] }, drawNest),
};
