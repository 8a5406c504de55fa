import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawDroplet,
  drawFringe,
  drawGem,
  drawHighlight,
  drawMirrored,
  drawSparkle,
  drawStacked,
  drawTassel,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  BRONZE,
  DARK_WOOD,
  GOLD,
  INK,
  LEAF,
  LEATHER,
  LINEN,
  SANDSTONE,
  SCARLET,
  SILVER,
  TEAL,
  WHITE,
  WINE,
  YELLOW,
} from '../materials/palette';
import {
  createOvalPath,
  drawCord,
  drawMetal,
  drawMetalBlock,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import { MANY_COLORS } from '../people/look';
import { applyTransform, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawPlatter } from './vessels';

export const TUNIC_PATH = 'M-10-98Q0-88 10-98L26-94L54-66L42-52L25-68L33-2Q0 3-33-2L-25-68L-42-52L-54-66L-26-94Z';

const drawTunic = (color = LINEN): string =>
  drawEllipse(0, -95, 11, 5, shadeColor(color, 0.45)) +
  drawPanel(
    TUNIC_PATH,
    color,
    drawStroke('M-12-50L-17-2M10-50L15-2M0-48V-12', shadeColor(color, 0.18), 1.2) +
      drawStroke('M-34-9Q0-4 34-9M-51-70L-38-55M51-70L38-55M-12-97Q0-82 12-97', GOLD, 3.4),
  ) +
  drawRod('M-25-56H25M6-56l4 22', LEATHER, 4);

export const drawColorfulCoat = (): string =>
  drawEllipse(0, -95, 11, 5, WINE) +
  drawPanel(
    TUNIC_PATH,
    SCARLET,
    [...MANY_COLORS, ...MANY_COLORS]
      .map((color, index) => drawStroke(`M${index * 8 - 52}-100V4`, color, 8.4))
      .join('') +
      drawZigzag(-36, -15, 72, YELLOW, 3) +
      drawPath('M16-98L20 2H60V-98Z', INK, 0.14) +
      drawStroke('M-34-2Q0 3 34-2M-54-66L-42-52M54-66L42-52', GOLD, 6),
  ) +
  drawRod('M-10-97L0-78L10-97M0-78V-1', GOLD, 3.6);

const drawCloak = (color = SCARLET): string =>
  drawSolid(
    'M-12-96Q-28-92-30-74L-42-6Q-20 2 0-4Q20 2 42-6L30-74Q28-92 12-96Z',
    color,
    drawPath('M0-84L-13 0H13Z', shadeColor(color, 0.5)) +
      drawStroke('M0-84L-13 0M0-84L13 0', GOLD, 2.4) +
      drawMirrored(drawStroke('M20-72L28-18', shadeColor(color, 0.25), 1.4) + drawZigzag(16, -9, 24, GOLD, 3)),
  ) +
  drawOval(0, -94, 15, 6, shadeColor(color, 0.2)) +
  drawSphere(0, -84, 4.4, GOLD);

const drawCloth = (color = BLUE): string =>
  [SCARLET, LINEN, color]
    .map((layerColor, index) =>
      applyTransform(
        { y: -index * 14, scale: 1 - index * 0.07 },
        drawSolid(
          'M-40-15H40C50-15 50 0 40 0H-40C-50 0-50-15-40-15Z',
          layerColor,
          drawStroke('M-36-7H48', shadeColor(layerColor, 0.35), 1) + drawStroke('M-24-16V0M-18-16V0', GOLD, 2.4),
        ),
      ),
    )
    .join('');

export const drawShawl = (color = WHITE): string =>
  drawPanel(
    'M-42-76Q0-68 42-76L40-22Q0-15-40-22Z',
    color,
    drawMirrored(drawStroke('M32-76V-16M20-76V-16', BLUE, 1.6) + drawStroke('M26-76V-16', BLUE, 5)) +
      drawStroke('M-42-73Q0-65 42-73', GOLD, 4) +
      drawStroke('M-36-62Q0-44 36-62M-34-46Q0-28 34-46', shadeColor(color, 0.3), 1, 0.4),
  ) +
  drawMirrored(drawTassel(40, -23, 23, BLUE) + drawTassel(46, -77, 23, BLUE)) +
  drawFringe(-30, -19, 60, color);

const drawSandal = (): string =>
  drawSolid('M0 0C-16 0-13-18-13-30C-24-62-14-84 2-84C22-84 20-54 13-32C12-18 16 0 0 0Z', LEATHER) +
  applyTransform(
    { y: -5, scale: 0.86 },
    drawSolid('M0 0C-14 0-11-18-11-30C-22-62-14-86 2-86C20-86 18-54 11-32C10-18 14 0 0 0Z', SANDSTONE),
  ) +
  drawRod('M-16-44L0-68L17-46M0-68V-28M-14-24Q0-34 14-24', DARK_WOOD, 4.4) +
  drawSphere(0, -29, 3.4, GOLD);

export const drawSandals = (): string =>
  drawMirrored(applyTransform({ x: 17, scale: 0.9, rotation: 10 }, drawSandal()));

const drawSash = (color = SCARLET): string =>
  drawEllipse(0, -68, 36, 6, shadeColor(color, 0.45)) +
  drawMirrored(drawPanel('M0-54L8-8L22-12L6-56Z', color, drawStroke('M4-18L24-23M4-24L22-29', GOLD, 2))) +
  drawPanel('M-36-68Q0-58 36-68V-54Q0-44-36-54Z', color, drawStroke('M-36-61Q0-51 36-61', GOLD, 3)) +
  drawOval(0, -55, 7, 9, color);

const drawCrown = (): string =>
  drawEllipse(0, -26, 36, 8, shadeColor(GOLD, 0.45)) +
  drawMetal(
    'M-36-3L-46-52L-23-30L0-62L23-30L46-52L36-3Q0 4-36-3Z',
    GOLD,
    drawStroke('M-40-17Q0-10 40-17', shadeColor(GOLD, 0.3), 1.4) + drawDots(-30, -7, 60, 9, 1.6, WHITE),
  ) +
  drawGem(0, -29, 8, SCARLET) +
  drawMirrored(drawGem(28, -24, 5, TEAL) + drawSphere(46, -54, 4.5, WHITE)) +
  drawSphere(0, -64, 5, WHITE);

const drawRing = (color = SCARLET): string =>
  drawRod(createOvalPath(0, -30, 26, 26), GOLD, 9) +
  drawMetal('M-20-52L-16-68H16L20-52Q0-58-20-52Z', GOLD) +
  drawSphere(0, -68, 18, GOLD) +
  drawGem(0, -68, 13, color);

const drawNecklace = (): string =>
  drawCord(createOvalPath(0, -54, 30, 28), GOLD, 3) +
  drawRepeated(9, (index) =>
    applyTransform(
      { y: -54, rotation: index * 19 - 76 },
      drawDroplet(0, 40, 5.4, index % 2 ? TEAL : GOLD) + drawSphere(0, 28, 4, index % 2 ? GOLD : SCARLET),
    ),
  ) +
  drawSphere(0, -10, 10, GOLD) +
  drawGem(0, -10, 7, BLUE);

const drawBracelets = (): string =>
  drawRepeated(2, (index) =>
    applyTransform(
      { x: index * 34 - 17, y: -28 - index * 6, rotation: index * 40 - 20 },
      drawRod(createOvalPath(0, 0, 27, 21), GOLD, 9) +
        drawGem(0, 21, 6, index ? TEAL : SCARLET) +
        drawMirrored(drawSphere(16, 17, 3, WHITE)),
    ),
  );

const drawEarrings = (): string =>
  drawRepeated(2, (index) =>
    applyTransform(
      { x: index * 44 - 22, y: -index * 12 },
      drawRod('M0-52V-62C0-76-14-74-12-64', GOLD, 2.6) +
        drawRod(createOvalPath(0, -34, 14, 14), GOLD, 5) +
        drawSphere(0, -51, 5, SCARLET) +
        drawDroplet(0, -7, 7, TEAL) +
        drawMirrored(drawSphere(14, -21, 3.4, WHITE)),
    ),
  );

const drawJewels = (): string =>
  drawPlatter(GOLD) +
  drawStacked(0, -18, 13, 6, 6, drawOval(0, 0, 8, 5, GOLD)) +
  drawGem(-22, -26, 10, SCARLET) +
  drawGem(22, -26, 10, BLUE) +
  drawGem(0, -44, 11, LEAF) +
  drawRepeated(9, (index) => drawSphere(index * 7 - 28, -6 - (index - 4) ** 2 * 0.7, 3.6, WHITE)) +
  drawSparkle(20, -50, 7);

export const drawMirror = (): string =>
  drawMetal('M-6 0L-3-34L-16-44H16L3-34L6 0Z', BRONZE) +
  drawOval(0, -68, 29, 28, BRONZE) +
  drawMetal(createOvalPath(0, -68, 24, 23), tintColor(GOLD, 0.4)) +
  drawHighlight('M-12-66L4-82M-8-58L12-78') +
  drawGem(0, -38, 4.6, TEAL);

export const drawCoin = (color: string): string =>
  drawOval(0, 0, 14, 14, color) +
  drawStroke(createOvalPath(0, 0, 10.5, 10.5), shadeColor(color, 0.3), 0.9) +
  drawSparkle(0, 0, 8, shadeColor(color, 0.28)) +
  drawHighlight('M-11-5Q-9-10-4-12', 1.4);

const drawCoins = (color = SILVER): string =>
  [4, 8, 5]
    .map((count, index) =>
      drawRepeated(count, (row) =>
        applyTransform(
          { x: index * 27 - 27 + (row % 2), y: -row * 6 },
          drawMetalBlock(-14, -7, 28, 6, color) + drawEllipse(0, -7, 14, 3, tintColor(color, 0.5)),
        ),
      ),
    )
    .join('') +
  applyTransform({ x: -12, y: -13, scale: 0.95 }, drawCoin(color)) +
  applyTransform({ x: 36, y: -11, scale: 0.8 }, drawCoin(color));

const drawMoneyBag = (color = WINE): string =>
  applyTransform(
    { x: -10 },
    drawSolid(
      'M-20 0C-46-8-34-44-11-56L-20-74Q-8-68 0-74Q8-68 20-74L11-56C34-44 46-8 20 0Z',
      color,
      drawZigzag(-40, -22, 80, GOLD),
    ) + drawCord('M-12-56H12l10 14', GOLD, 3.4),
  ) + applyTransform({ x: 20, scale: 0.62 }, drawCoins());

const drawGoldBars = (color = GOLD): string =>
  drawStacked(0, 0, 36, 15, 3, drawMetal('M-18 0L-13-15H13L18 0Z', color) + drawHighlight('M-11-13H11', 1.4)) +
  drawSparkle(20, -42, 8);

export const CLOTHING_PARTS: PartTable = {
  tunic: definePart({ size: [108, 100], scale: 1.9, grip: [0, -84] }, ({ color }) => drawTunic(color)),
  'colorful-coat': definePart({ size: [108, 100], scale: 2.1, grip: [0, -84] }, drawColorfulCoat),
  cloak: definePart({ size: [84, 100], scale: 1.9, grip: [0, -88] }, ({ color }) => drawCloak(color)),
  cloth: definePart({ size: [96, 41], scale: 1, grip: [0, -8] }, ({ color }) => drawCloth(color)),
  shawl: definePart({ size: [106, 77], scale: 1.5, grip: [0, -72] }, ({ color }) => drawShawl(color)),
  sandal: definePart({ size: [38, 84], scale: 0.75, grip: [0, -14] }, drawSandal),
  sandals: definePart({ size: [86, 74], scale: 0.7, grip: [0, -30] }, drawSandals),
  sash: definePart({ size: [72, 74], scale: 1, grip: [0, -56] }, ({ color }) => drawSash(color)),
  crown: definePart({ size: [102, 69], scale: 0.7, grip: [0, -6] }, drawCrown),
  ring: definePart({ size: [62, 86], scale: 0.45, grip: [0, -8] }, ({ color }) => drawRing(color)),
  necklace: definePart({ size: [90, 84], scale: 0.8, grip: [0, -80] }, drawNecklace),
  bracelets: definePart({ size: [96, 60], scale: 0.6, grip: [0, -24] }, drawBracelets),
  earrings: definePart({ size: [80, 85], scale: 0.55, grip: [0, -60] }, drawEarrings),
  jewels: definePart({ size: [112, 55], scale: 0.9, grip: [0, -6] }, drawJewels),
  mirror: definePart({ size: [58, 96], scale: 0.9, grip: [0, -16] }, drawMirror),
  coins: definePart({ size: [96, 52], scale: 0.7, grip: [0, -6] }, ({ color }) => drawCoins(color)),
  'money-bag': definePart({ size: [100, 74], scale: 0.75, grip: [0, -58] }, ({ color }) => drawMoneyBag(color)),
  'gold-bars': definePart({ size: [108, 48], scale: 0.9, grip: [0, -8] }, ({ color }) => drawGoldBars(color)),
};
