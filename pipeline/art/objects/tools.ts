import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawGem,
  drawHighlight,
  drawLeaf,
  drawMirrored,
  drawStacked,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  BRONZE,
  CLAY,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LEATHER,
  LINEN,
  PALE_WOOD,
  PURPLE,
  SCARLET,
  SILVER,
  STONE,
  STRAW,
  WHEAT,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import {
  createOvalPath,
  drawBlock,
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
import { applyTransform, drawCircle, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';

const drawScepter = (): string =>
  drawRod('M0-3V-84', GOLD, 5) +
  drawRepeated(4, (index) => drawMetalBlock(-4, -20 - index * 18, 8, 4, BLUE)) +
  drawMirrored(drawLeaf(0, -80, 22, 38, GOLD)) +
  drawSphere(0, -98, 9, GOLD) +
  drawGem(0, -98, 6, SCARLET) +
  drawSphere(0, -4, 4.4, GOLD);

const drawHammer = (): string =>
  drawRod('M0-4V-84', PALE_WOOD, 8) +
  drawMetal('M-26-82H20L30-76V-62L20-56H-26Q-30-69-26-82Z', IRON) +
  drawCord('M-7-82L7-56M7-82L-7-56', LEATHER, 3);

const drawAxe = (): string =>
  drawRod('M0-3Q-3-50 0-96', WOOD, 6) +
  drawMetal(
    'M-7-90H6Q20-90 30-100Q42-78 30-58Q20-72 6-73H-7Z',
    IRON,
    drawStroke('M30-100Q42-78 30-58', WHITE, 5, 0.7),
  ) +
  drawCord('M-4-91L4-72M4-91L-4-72', STRAW, 2);

const drawAnvil = (): string =>
  drawSolid('M-30 0L-26-34H26L30 0Z', WOOD, drawStroke('M-16-30V-4M0-26V0M15-32V-8', DARK_WOOD, 1.4)) +
  drawMetal('M-38-72H54Q40-56 14-54Q10-42 24-34H-24Q-10-44-16-54L-38-58Z', IRON) +
  drawHighlight('M-34-70H40', 1.6);

const drawTongs = (color = IRON): string =>
  drawMirrored(drawRod('M12-2Q8-40 0-56C-16-70-12-82-3-92', color, 4)) + drawSphere(0, -56, 4, color);

const drawChisel = (): string =>
  drawMetal('M-4-44L-7 0H7L4-44Z', SILVER) + drawRod('M0-46V-76', WOOD, 13) + drawMetalBlock(-7, -46, 14, 5, BRONZE);

const drawKnife = (): string =>
  drawMetal('M-6-30V-92Q16-68 9-30Z', SILVER) +
  drawRod('M0-5V-28', DARK_WOOD, 10) +
  drawMetalBlock(-9, -33, 20, 5, BRONZE) +
  drawCircle(0, -14, 1.6, GOLD);

const drawLoom = (): string =>
  drawMirrored(drawRod('M38 0V-104', WOOD, 5)) +
  drawRepeated(16, (index) => drawStroke(`M${index * 4 - 30}-96V-16`, LINEN, 0.7)) +
  drawBlock(
    -32,
    -94,
    64,
    44,
    SCARLET,
    drawRect(-32, -84, 64, 9, BLUE) +
      drawRect(-32, -66, 64, 9, PURPLE) +
      drawZigzag(-32, -77.5, 64, WHITE) +
      drawZigzag(-32, -59.5, 64, GOLD) +
      drawDots(-28, -70.5, 56, 9, 1.4, YELLOW),
  ) +
  drawRod('M-46-96H46M-42-38H42', PALE_WOOD, 4.4) +
  drawRepeated(8, (index) => drawOval(index * 8 - 28, -14, 3.2, 5, CLAY)) +
  drawSolid('M-6-46Q12-54 30-46Q12-40-6-46Z', DARK_WOOD);

export const drawSpindle = (color = SCARLET): string =>
  drawRod('M0-2V-94', PALE_WOOD, 3.4) +
  drawOval(
    0,
    -48,
    15,
    25,
    color,
    drawRepeated(8, (index) => drawStroke(`M-16 ${index * 6 - 66}l32-9`, tintColor(color, 0.4), 1)),
  ) +
  drawOval(0, -19, 22, 5.5, WOOD) +
  drawStroke('M4-70Q4-98 18-92T24-66', color, 1.4);

const drawYarnBall = (color: string): string =>
  drawOval(
    0,
    0,
    20,
    20,
    color,
    drawStroke(
      'M-20-6Q0-18 18-12M-20 2Q0-12 20-5M-18 10Q0-4 20 2M-4 3Q0 14-2 20M4 1Q9 12 6 20M12 1Q16 8 13 16',
      tintColor(color, 0.4),
      1.2,
    ),
  );

export const drawYarn = (): string =>
  applyTransform({ y: -52, rotation: 40 }, drawYarnBall(PURPLE)) +
  applyTransform({ x: -20, y: -20 }, drawYarnBall(BLUE)) +
  applyTransform({ x: 20, y: -20, rotation: -30 }, drawYarnBall(SCARLET)) +
  drawStroke('M30-4Q50 2 46-12', SCARLET, 1.6);

export const drawScales = (): string =>
  drawMetal('M-22 0Q-18-8-3-11V-90H3V-11Q18-8 22 0Z', BRONZE) +
  drawMirrored(drawStroke('M40-78L24-36M40-78L56-36', GOLD, 1.2) + drawRod('M0-82Q22-90 42-79', BRONZE, 4)) +
  drawStacked(-40, -40, 9, 7, 2, drawSphere(0, 0, 5, SILVER)) +
  drawOval(40, -41, 9, 8, STONE) +
  drawMirrored(drawMetal('M21-36H59C54-20 26-20 21-36Z', GOLD)) +
  drawSphere(0, -90, 6, GOLD);

const drawWeights = (): string =>
  drawRepeated(3, (index) =>
    applyTransform(
      { x: [-26, 14, 42][index], scale: 1 - index * 0.27 },
      drawRod(createOvalPath(0, -46, 7, 7), BRONZE, 3.4) +
        drawSolid('M-24 0C-30-54 30-54 24 0Z', STONE) +
        drawRepeated(3 - index, (row) => drawStroke(`M-7 ${-12 - row * 7}H7`, INK, 2)),
    ),
  );

export const drawBricks = (): string =>
  drawStacked(
    0,
    -15,
    33,
    16,
    3,
    drawBlock(
      -16,
      0,
      32,
      15,
      CLAY,
      drawRect(-16, 0, 32, 3, tintColor(CLAY, 0.3)) + drawStroke('M-10 7l5 2M4 10l6-3M0 6h2', WHEAT, 0.8),
    ),
  );

const drawBrickMold = (): string =>
  drawRod('M-56-14H56', WOOD, 5) +
  drawPanel('M-36-32H36L44-12V0H-44V-12Z', PALE_WOOD) +
  drawMirrored(drawPanel('M3-28H32L37-15H3Z', DARK_WOOD)) +
  drawStroke('M-44-11H44', WOOD, 1);

const drawRope = (color = STRAW): string =>
  drawRepeated(4, (index) => drawCord(createOvalPath(0, -14 - index * 7, 34 - index * 2, 10), color, 7)) +
  drawCord('M26-36Q48-32 44-4', color, 7);

const drawTentPeg = (): string =>
  drawSolid('M-8-70H8L7-22L0 0L-7-22Z', PALE_WOOD) +
  drawBlock(-12, -77, 24, 9, WOOD) +
  drawCord('M-8-58H8M-8-53H8Q22-54 24-36', LINEN, 3.6);

export const drawStone = (color = STONE): string =>
  drawSolid(
    'M-38-6L-42-24L-24-46L10-50L36-34L42-10L28 0H-26Z',
    color,
    drawPath('M-42-24L-24-46L10-50L18-34L-14-26Z', WHITE, 0.25) + drawStroke('M18-34L26-14', shadeColor(color, 0.3), 1),
  );

const drawWhip = (): string =>
  drawRod('M-20-3V-44', DARK_WOOD, 6) + drawCord('M-20-44C-20-96 34-84 18-52S22-20 28-24', LEATHER, 2.6);

const drawChains = (): string =>
  drawRepeated(5, (index) =>
    drawRod(createOvalPath(index * 12 - 24, -26 + Math.abs(index - 2) * 3, 8, index % 2 ? 2 : 5), IRON, 3),
  ) + drawMirrored(drawRod(createOvalPath(44, -16, 14, 14), IRON, 6) + drawMetalBlock(27, -24, 8, 11, BRONZE));

const drawKey = (): string =>
  drawRod(createOvalPath(0, -16, 13, 13), BRONZE, 6) + drawRod('M0-30V-90M0-86H18M0-74H14', BRONZE, 6);

export const TOOL_PARTS: PartTable = {
  scepter: definePart({ size: [28, 107], scale: 1.5, grip: [0, -30] }, drawScepter),
  hammer: definePart({ size: [60, 88], scale: 1, grip: [0, -18] }, drawHammer),
  axe: definePart({ size: [72, 100], scale: 1.5, grip: [0, -22] }, drawAxe),
  anvil: definePart({ size: [108, 72], scale: 1.4, seat: [0, -72] }, drawAnvil),
  tongs: definePart({ size: [28, 94], scale: 1, grip: [0, -16] }, ({ color }) => drawTongs(color)),
  chisel: definePart({ size: [14, 82], scale: 0.75, grip: [0, -52] }, drawChisel),
  knife: definePart({ size: [22, 91], scale: 0.8, grip: [0, -14] }, drawKnife),
  loom: definePart({ size: [96, 107], scale: 3 }, drawLoom),
  spindle: definePart({ size: [56, 96], scale: 0.9, grip: [0, -80] }, ({ color }) => drawSpindle(color)),
  yarn: definePart({ size: [94, 72], scale: 0.85, grip: [0, -16] }, drawYarn),
  scales: definePart({ size: [118, 96], scale: 1.4, grip: [0, -94] }, drawScales),
  weights: definePart({ size: [106, 55], scale: 0.8, grip: [0, -10] }, drawWeights),
  bricks: definePart({ size: [98, 47], scale: 1.3, grip: [0, -16] }, drawBricks),
  'brick-mold': definePart({ size: [118, 32], scale: 1.1, grip: [0, -12] }, drawBrickMold),
  rope: definePart({ size: [96, 49], scale: 0.9, grip: [0, -40] }, ({ color }) => drawRope(color)),
  'tent-peg': definePart({ size: [52, 77], scale: 0.8, grip: [0, -44] }, drawTentPeg),
  stone: definePart({ size: [84, 50], scale: 0.7, grip: [0, -20] }, ({ color }) => drawStone(color)),
  whip: definePart({ size: [58, 81], scale: 1.2, grip: [-20, -14] }, drawWhip),
  chains: definePart({ size: [122, 33], scale: 1, grip: [0, -26] }, drawChains),
  key: definePart({ size: [42, 93], scale: 0.7, grip: [0, -18] }, drawKey),
};
