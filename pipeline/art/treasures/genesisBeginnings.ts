import { tintColor } from '../color';
import {
  drawBlaze,
  drawDroplet,
  drawGem,
  drawHighlight,
  drawLeaf,
  drawMirrored,
  drawRadial,
  drawRosette,
  drawScattered,
  drawSparkle,
  drawTassel,
  drawWriting,
} from '../materials/ornaments';
import {
  BLUE,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  LEAF,
  LINEN,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  PINK,
  PURPLE,
  SANDSTONE,
  SCARLET,
  SILVER,
  TEAL,
  WATER,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { drawBlock, drawOval, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import { drawSword } from '../objects/arms';
import { drawBricks, drawStone } from '../objects/tools';
import { drawHarp } from '../objects/writingAndMusic';
import { drawFinishedArk } from '../structures/monuments';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawCloud, drawEye, drawFoliage, drawStar, drawWaves, drawWing, drawWool } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawGreaterLight = (): string =>
  applyTransform({ rotation: 15 }, drawRadial(12, drawPanel('M-7-28C-10-38 2-40 0-50C10-42 4-36 7-28Z', ORANGE))) +
  drawStar(0, 0, 60, 12) +
  drawOval(0, 0, 32, 32, ORANGE) +
  drawSphere(0, 0, 28, YELLOW) +
  drawRadial(20, drawCircle(0, -23, 1.1, ORANGE));

const drawLesserLight = (): string =>
  drawOval(
    0,
    0,
    44,
    44,
    LINEN,
    [
      [-18, -16, 9],
      [14, -24, 5],
      [22, 2, 8],
      [-4, 10, 5],
      [-28, 8, 4],
      [2, -8, 3],
    ]
      .map(
        ([x, y, radius]) =>
          drawCircle(x, y, radius, SANDSTONE) +
          drawCircle(x + radius * 0.16, y + radius * 0.16, radius * 0.78, tintColor(SANDSTONE, 0.35)),
      )
      .join(''),
  ) +
  drawCloud(-30, 36, 0.7, tintColor(WATER, 0.5)) +
  drawCloud(28, 42, 0.8) +
  drawSparkle(-52, -36, 8, YELLOW) +
  drawSparkle(50, -40, 6, YELLOW);

const drawGreatSeaCreature = (): string =>
  applyTransform(
    { x: 26, y: -62 },
    drawMirrored(drawRod('M0 0Q0-26 14-20', WATER, 4) + drawDroplet(19, -10, 3, WATER)) + drawRod('M0 0V-28', WATER, 4),
  ) +
  drawSolid(
    'M56-26C60-70 4-72-14-46C-26-32-40-36-40-54Q-24-58-22-76Q-38-76-44-64Q-52-76-66-72Q-62-56-50-53C-56 8 52 16 56-26Z',
    '#5b93d6',
    drawPath('M-30-8Q20-14 58-28V8H-30Z', WHITE) +
      drawStroke('M0-8Q30-10 54-21M10-3Q32-5 50-14', SILVER, 1) +
      drawScattered(8, -50, 12, 5, 6, drawCircle(0, 0, 1.4, WHITE, 0.6)),
  ) +
  drawLeaf(10, -26, 24, -125, BLUE) +
  drawEye(32, -35, 3) +
  applyTransform({ y: 2 }, drawWaves(60));

const drawTreeOfLife = (): string =>
  drawSolid(
    'M-26 0Q-6-8-7-34L-26-60L-20-64L0-46L20-64L26-60L7-34Q6-8 26 0L8-2L0 3L-8-2Z',
    PALE_WOOD,
    drawStroke('M-2-6Q3-22-1-38', WOOD, 1.2),
  ) +
  drawFoliage(0, -74, 40, 24) +
  drawScattered(0, -74, 42, 26, 12, drawSphere(0, 0, 5, GOLD)) +
  drawMirrored(drawRosette(30, -5, 7, WHITE, 5));

const drawOnyxOfHavilah = (): string =>
  applyTransform({ x: -34, scale: 0.6 }, drawStone(GOLD)) +
  applyTransform({ x: 34, scale: 0.5 }, drawStone(GOLD)) +
  drawPanel(
    'M-20-6L-36-40L-22-80L10-92L34-62L32-24L16-4Z',
    '#5a4468',
    drawRepeated(6, (index) =>
      drawStroke(`M-40 ${index * 13 - 68}q16-16 36-8t42-16`, [WHITE, CRUST, LINEN][index % 3], 4.6 - (index % 3) * 1.4),
    ) +
      drawPath('M10-92L12-60L14-26L16-4L40-20V-64Z', INK, 0.3) +
      drawPath('M-36-40L-22-80L10-92L12-60L-16-52Z', WHITE, 0.22) +
      drawHighlight('M-20-6L-16-52L-22-80M-16-52L12-60L34-62', 1),
  ) +
  applyTransform({ x: -8, y: 4, scale: 0.38 }, drawStone(GOLD)) +
  drawSparkle(36, -84, 10);

const drawFigLeaves = (): string =>
  drawRod('M-30 30Q-6 18 4-4', WOOD, 4.4) +
  applyTransform({ x: -22, y: 10, scale: 0.84, rotation: -52 }, drawFigLeaf(OLIVE)) +
  applyTransform({ x: 6, y: 18, scale: 0.8, rotation: 92 }, drawFigLeaf(OLIVE)) +
  applyTransform({ x: 6, y: -12, scale: 1.05, rotation: 14 }, drawFigLeaf(LEAF));

const drawFigLeaf = (color: string): string =>
  drawRod('M0 12V-4', OLIVE, 2.6) +
  drawSolid(
    'M0 0C-14 8-32-4-17-14C-38-24-32-48-10-32C-18-70 18-70 10-32C32-48 38-24 17-14C32-4 14 8 0 0Z',
    color,
    drawStroke('M0 0V-52M0-6L-23-32M0-6L23-32M0-3L-17-6M0-3L17-6', tintColor(color, 0.5), 1.2),
  );

const drawFlamingSword = (): string =>
  applyTransform({ rotation: 32 }, drawBlaze(0, -62, 60) + drawBlaze(0, -32, 54) + drawSword());

const drawAbelsLamb = (): string =>
  drawOval(0, -2, 52, 8, LEAF) +
  drawRod('M12-7H36M-26-6H-6', SANDSTONE, 7) +
  drawOval(-42, -28, 7, 6, WHITE) +
  drawWool(-6, -26, 30, 15, 26) +
  applyTransform(
    { x: 24, y: -52 },
    drawMirrored(
      applyTransform(
        { x: 10, y: -6, rotation: 20 },
        drawOval(10, 0, 12, 5.5, LINEN) + drawEllipse(11, 0, 8, 2.6, PINK),
      ),
    ) +
      drawSolid('M-14-10Q0-20 14-10C16 8 8 18 0 18S-16 8-14-10Z', LINEN) +
      drawWool(0, -16, 9, 2, 4) +
      drawEye(-6.5, 0) +
      drawEye(6.5, 0) +
      drawPath('M-3 8H3L0 12Z', PINK) +
      drawStroke('M-4 13q4 2 4-1q0 3 4 1', WOOD, 0.8),
  ) +
  drawRosette(-40, -6, 7, YELLOW, 6);

const drawJubalsHarp = (): string =>
  drawHarp() +
  drawMirrored(drawSphere(41, -90, 4.4, GOLD)) +
  drawTassel(-33, -78, 24, SCARLET) +
  drawGem(0, -26, 3.4, TEAL);

const drawArkOfNoah = (): string =>
  applyTransform({ scale: 0.56 }, drawFinishedArk(false)) +
  applyTransform({ y: 4 }, drawWaves(60)) +
  drawCloud(-34, -72, 0.5) +
  drawCloud(34, -80, 0.38);

const drawOliveLeaf = (): string =>
  applyTransform({ x: -2, y: -6, scale: 0.8, rotation: 34, isFlipped: true }, drawWing(WHITE, SILVER)) +
  drawRepeated(4, (index) => drawLeaf(-18, 10, 38, -96 - index * 13, WHITE)) +
  drawPanel('M38-17L49-12L38-9Z', ORANGE) +
  drawSolid('M-28 12Q0 0 16-10C18-30 42-26 40-10C38 20 2 30-28 12Z', WHITE) +
  applyTransform({ x: 4, y: 4, scale: 0.9, rotation: 4, isFlipped: true }, drawWing(WHITE, WHITE)) +
  drawEye(31, -15) +
  drawRod('M44-14Q52-4 52 8', OLIVE, 1.6) +
  drawLeaf(52, 4, 24, 172) +
  drawLeaf(50, -4, 20, 110, OLIVE) +
  drawLeaf(50, -2, 17, 214);

const drawRainbow = (): string =>
  [SCARLET, ORANGE, YELLOW, LEAF, WATER, BLUE, PURPLE]
    .map((color, index) =>
      drawStroke(
        `M${index * 4.6 - 52} 0a${52 - index * 4.6} ${62 - index * 4.6} 0 0 1 ${104 - index * 9.2} 0`,
        color,
        5,
      ),
    )
    .join('') +
  drawCloud(-38, 4, 0.62) +
  drawCloud(38, 4, 0.62);

const drawBabelBricks = (): string =>
  drawBricks() +
  applyTransform(
    { x: 34, y: -34, rotation: 38 },
    drawBlock(-16, -8, 32, 15, CRUST, drawWriting(-11, -3, 4, 1, DARK_WOOD)),
  ) +
  drawBlock(-19, -63, 32, 15, BLUE, drawRosette(-3, -55.5, 6, WHITE));

export const GENESIS_BEGINNINGS_TREASURES: TreasureTable = {
  'greater-light': { center: [0, 0], size: 120, draw: drawGreaterLight },
  'lesser-light': { center: [1, 3], size: 122, draw: drawLesserLight },
  'great-sea-creature': { center: [-3, -38], size: 127, draw: drawGreatSeaCreature },
  'tree-of-life': { center: [3, -52], size: 113, draw: drawTreeOfLife },
  'onyx-of-havilah': { center: [-2, -45], size: 115, draw: drawOnyxOfHavilah },
  'fig-leaves': { center: [-4, -15], size: 118, draw: drawFigLeaves },
  'flaming-sword': { center: [34, -50], size: 104, draw: drawFlamingSword },
  'abels-lamb': { center: [2, -35], size: 107, draw: drawAbelsLamb },
  'jubals-harp': { center: [0, -48], size: 99, draw: drawJubalsHarp },
  'ark-of-noah': { center: [0, -37], size: 128, draw: drawArkOfNoah },
  'olive-leaf': { center: [7, -15], size: 125, draw: drawOliveLeaf },
  rainbow: { center: [0, -27], size: 128, draw: drawRainbow },
  'babel-bricks': { center: [1, -31], size: 100, draw: drawBabelBricks },
};
