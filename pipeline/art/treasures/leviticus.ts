import { tintColor } from '../color';
import {
  drawDroplet,
  drawGem,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawSparkle,
  drawStacked,
  drawTassel,
} from '../materials/ornaments';
import {
  BLUE,
  GOLD,
  INK,
  LEAF,
  LINEN,
  OLIVE,
  PALE_WOOD,
  PINK,
  SCARLET,
  TEAL,
  WATER,
  WHEAT,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { drawCord, drawOval, drawPanel, drawRod, drawSolid } from '../materials/surfaces';
import { drawSalt } from '../objects/food';
import { drawBranch, drawPalmBranch } from '../objects/harvest';
import { drawFruit } from '../objects/produce';
import { drawBronzeAltar, drawCenser, drawIncense, drawShowbreadTable } from '../objects/sanctuary';
import { drawScales } from '../objects/tools';
import { drawOilHorn } from '../objects/vessels';
import { drawTurban } from '../objects/vestments';
import { drawShofar } from '../objects/writingAndMusic';
import { drawBooth } from '../structures/dwellings';
import { applyTransform, drawCircle, drawRepeated, drawStroke } from '../svg';
import { drawCloud, drawEye, drawPerchedDove } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawFrankincense = (): string =>
  applyTransform({ x: 26, y: -30, scale: 0.6, rotation: 44 }, drawBranch(OLIVE)) +
  drawIncense() +
  drawStacked(-38, -3, 10, 7, 2, drawOval(0, 0, 6, 5, LINEN));

const drawSaltOfTheCovenant = (): string =>
  drawSalt() +
  drawRod('M18-50L48-76', PALE_WOOD, 5) +
  drawGem(-36, -3, 6, WHITE) +
  drawGem(34, -3, 5, WHITE) +
  drawSparkle(-26, -68, 8);

const drawHolyCrown = (): string =>
  drawMirrored(drawPanel('M32-16Q54-8 46 18L40 12L34 18Q42 0 26-6Z', BLUE)) + drawTurban() + drawSparkle(22, -22, 7);

const drawAnointingOil = (): string =>
  applyTransform({ rotation: 48 }, drawOilHorn()) + drawDroplet(72, 8, 7, GOLD) + drawDroplet(70, 32, 9, GOLD);

const drawGrasshopper = (): string =>
  drawLeaf(-56, 4, 116, 90, TEAL) +
  drawRod('M14-24L10-10L16 0M26-26L34-12L32 0', OLIVE, 3) +
  drawSolid(
    'M-48-22Q-10-46 26-40L28-20Q-10-8-48-22Z',
    '#9ccb52',
    drawRepeated(6, (index) => drawStroke(`M${index * 8 - 34}-30v18`, LEAF, 1)),
  ) +
  drawLeaf(18, -36, 68, -86) +
  drawStroke('M36-52Q36-78 14-86M40-52Q48-76 62-78', WHEAT, 1.4) +
  applyTransform({ x: 36, y: -38, rotation: -18 }, drawOval(0, 0, 12, 17, '#9ccb52')) +
  drawRod('M-28-62L-40-2h-8', OLIVE, 3.4) +
  drawSolid('M6-24C8-40-16-60-30-65C-28-48-10-16 6-24Z', '#b5d862') +
  drawCircle(38, -43, 5.4, WHITE) +
  drawEye(39, -43, 3.6) +
  drawStroke('M38-29q4 2 7-1', INK, 1);

const drawTwoTurtledoves = (): string =>
  drawRod('M-56 2Q0-4 56 2', WOOD, 4) +
  applyTransform({ x: -32 }, drawPerchedDove(LINEN)) +
  applyTransform({ x: 32, isFlipped: true }, drawPerchedDove(tintColor(PINK, 0.4))) +
  drawMirrored(drawLeaf(6, 0, 22, 140)) +
  drawRosette(0, 0, 8, WHITE, 5);

const drawFestivalBranches = (): string =>
  applyTransform({ x: -2, y: -4, scale: 0.8, rotation: -26 }, drawBranch()) +
  applyTransform({ x: 2, y: -4, scale: 0.8, rotation: 26 }, drawBranch(OLIVE)) +
  applyTransform({ y: 6, scale: 1.1 }, drawPalmBranch()) +
  drawCord('M-6-12H6M-6-7H6M-5-2H5', GOLD, 4.4) +
  applyTransform({ x: 30, y: 6, scale: 0.44, rotation: 10 }, drawFruit(YELLOW));

const drawJubileeTrumpet = (): string =>
  drawShofar() +
  drawCord('M-30-12Q-6 26 24-14', SCARLET, 2.6) +
  drawTassel(-4, 6, 20, SCARLET) +
  drawStroke('M46-84l3-12M58-77l9-9M64-66l12-3', GOLD, 3);

const drawRainInSeason = (): string =>
  drawRepeated(5, (index) => drawDroplet(index * 19 - 38, -38 + (index % 2) * 12, 4.6, WATER)) +
  drawCloud(0, -66, 1.25) +
  drawSolid('M-26 14Q0-4 26 14Z', WOOD) +
  drawRod('M0 6V-10', LEAF, 2.6) +
  drawMirrored(drawLeaf(0, -6, 20, 52));

export const LEVITICUS_TREASURES: TreasureTable = {
  frankincense: { center: [11, -52], size: 120, draw: drawFrankincense },
  'salt-of-the-covenant': { center: [1, -38], size: 99, draw: drawSaltOfTheCovenant },
  'altar-fire': { center: [0, -51], size: 139, draw: () => drawBronzeAltar('burning') },
  'holy-crown': { center: [0, -24], size: 97, draw: drawHolyCrown },
  'anointing-oil': { center: [33, -13], size: 110, draw: drawAnointingOil },
  grasshopper: { center: [3, -28], size: 121, draw: drawGrasshopper },
  'two-turtledoves': { center: [0, -20], size: 154, draw: drawTwoTurtledoves },
  'aarons-censer': { center: [9, -52], size: 106, draw: () => drawCenser() },
  'just-balances': { center: [0, -47], size: 119, draw: drawScales },
  'festival-branches': { center: [2, -51], size: 118, draw: drawFestivalBranches },
  'festival-shelter': { center: [0, -64], size: 155, draw: drawBooth },
  'twelve-loaves': { center: [0, -48], size: 135, draw: drawShowbreadTable },
  'jubilee-trumpet': { center: [9, -35], size: 137, draw: drawJubileeTrumpet },
  'rain-in-season': { center: [0, -44], size: 119, draw: drawRainInSeason },
};
