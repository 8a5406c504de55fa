import { shadeColor, tintColor } from '../color';
import {
  drawDots,
  drawFlame,
  drawGrainEar,
  drawHighlight,
  drawLeaf,
  drawMasonry,
  drawMirrored,
  drawRosette,
  drawScattered,
  drawSteam,
  drawWriting,
} from '../materials/ornaments';
import {
  CLAY,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LEAF,
  LINEN,
  MUD_BRICK,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  PINK,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  STRAW,
  TEAL,
  WATER,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import {
  drawBlock,
  drawCord,
  drawMetal,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import { drawSpear } from '../objects/arms';
import { drawWaterskin } from '../objects/containers';
import { drawGrainHeap } from '../objects/harvest';
import { drawScarletCord } from '../objects/signs';
import { drawStone } from '../objects/tools';
import { drawWheel } from '../objects/vehicles';
import { drawPan } from '../objects/vessels';
import { drawPenAndInk, drawShofar } from '../objects/writingAndMusic';
import { drawBattlement, drawCityTower } from '../structures/cities';
import { drawArchway } from '../structures/dwellings';
import { drawStandingStone, drawStoneCourses } from '../structures/stonework';
import { applyTransform, createGradient, drawCircle, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawFoliage, drawReed, drawWaves } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawStalksOfFlax = (): string =>
  applyTransform(
    { rotation: -24 },
    drawRepeated(9, (index) =>
      applyTransform(
        { y: -30, rotation: index * 7 - 28 },
        drawRod(`M0 30V${-50 - (index % 2) * 14}`, index % 2 ? OLIVE : STRAW, 2) +
          drawLeaf(0, -28, 14, 20, OLIVE) +
          drawRosette(0, -52 - (index % 2) * 15, 8.5, '#8fb8ff', 5),
      ),
    ) + drawCord('M-5-32H5M-5-27H5', LINEN, 4),
  );

const drawCordInWindow = (): string =>
  drawPanel('M-38-30V-76a38 38 0 0 1 76 0V-30Z', SANDSTONE, drawMasonry(-38, -116, 76, 88, SANDSTONE)) +
  drawArchway(0, -36, 46, 62, createGradient([ORANGE, YELLOW])) +
  drawRod('M0-96V-38M-22-68H22', WOOD, 3) +
  drawBlock(-44, -37, 88, 8, PALE_WOOD) +
  applyTransform({ y: 14, scale: 0.9 }, drawScarletCord());

const drawJordanStones = (): string =>
  applyTransform({ y: -4 }, drawStoneCourses([4, 4, 3, 1])) + applyTransform({ y: 4 }, drawWaves(60));

const drawParchedGrain = (): string =>
  drawPan() +
  applyTransform({ x: 13, y: -13, scale: 0.62 }, drawGrainHeap()) +
  drawGrainEar(20, -20, 52, 40, CRUST) +
  drawSteam(4, -46, 30) +
  drawRepeated(3, (index) => drawFlame(index * 20 - 7, 20, 22));

const drawRamsHorns = (): string =>
  drawBattlement(-50, 68, 34, MUD_BRICK) +
  drawCityTower(-30, 74, MUD_BRICK) +
  drawStroke('M-22-70l-5 8l5 7M-32-46l-6 10l8 7l-5 13', INK, 1.6) +
  applyTransform({ x: -6, y: -8, scale: 0.8, rotation: -6 }, drawShofar()) +
  applyTransform({ x: 12, y: 14, scale: 0.9, rotation: 10 }, drawShofar());

const drawPatchedWineskin = (): string =>
  drawWaterskin() +
  applyTransform(
    { x: -6, y: -30, rotation: 14 },
    drawBlock(-14, -13, 28, 26, SANDSTONE) +
      drawStroke('M-17-6h6M-17 4h6M11-6h6M11 4h6M-6-16v6M5-16v6M-6 10v6M5 10v6', INK, 1.2),
  ) +
  drawStroke('M20-44l4 18M18-38l7-2M19-31l7-2', LINEN, 1.2);

const drawAchsahsSprings = (): string =>
  applyTransform({ x: -20, y: -36, scale: 0.9 }, drawStone(MUD_BRICK)) +
  applyTransform({ x: -14, scale: 1.1 }, drawStone(SANDSTONE)) +
  drawReed(46, 36, 10) +
  applyTransform({ x: -22, y: -80 }, drawMirrored(drawRod('M0 2Q2-22 14-12', WATER, 4))) +
  drawSolid('M-30-80Q0-86 2-48Q32-52 34-4H6Q8-30-18-38Q-14-64-30-80Z', WATER) +
  drawHighlight('M-14-72Q-6-60-7-48M10-40Q22-30 21-12', 2) +
  drawScattered(-6, -43, 14, 3, 7, drawSphere(0, 0, 4, WHITE)) +
  applyTransform({ y: 2 }, drawWaves(60));

const drawIronChariot = (): string =>
  drawRod('M-10-28C24-26 26-52 56-52', PALE_WOOD, 4) +
  drawRod('M52-60L56-44', SILVER, 3.4) +
  applyTransform({ x: -30, y: -30, scale: 0.44, rotation: -16 }, drawSpear()) +
  drawMetal(
    'M-58-26V-48Q-30-48-22-74H8Q16-50 12-26Z',
    tintColor(IRON, 0.2),
    drawDots(-18, -68, 22, 4, 1.6, WHITE) + drawStroke('M-58-42Q-26-42-18-60H14', SCARLET, 4),
  ) +
  applyTransform({ x: -24 }, drawWheel(SILVER));

const drawBookOfSevenPortions = (): string =>
  drawPanel('M-44-84Q0-76 44-84V-6Q0 2-44-6Z', LINEN) +
  [CLAY, OLIVE, GOLD, PINK, LEAF, CRUST, TEAL].map((color, index) =>
    applyTransform(
      {
        x: index === 6 ? -2 : Math.cos(index * 1.047) * 22 - 2,
        y: index === 6 ? -42 : Math.sin(index * 1.047) * 24 - 42,
        rotation: index * 60,
      },
      drawPanel('M0-12L11-7L10 6L0 13L-11 6L-10-6Z', color) + drawCircle(0, 0, 1.8, INK),
    ),
  ) +
  drawStroke('M36-76q-6 14 0 26t-1 38', WATER, 3) +
  drawMirrored(drawSolid('M41-88H52V-2H41Z', SANDSTONE)) +
  applyTransform({ x: 52, y: 10, scale: 0.62 }, drawPenAndInk());

const drawAltarOfWitness = (): string =>
  drawMirrored(drawSolid('M32-60L46-82L48-60Z', SANDSTONE)) +
  drawRect(-40, -56, 80, 52, shadeColor(STONE, 0.5)) +
  drawStoneCourses([5, 4, 4, 4]) +
  drawBlock(-50, -64, 100, 11, SANDSTONE) +
  drawWriting(-34, -60.5, 12, 1, DARK_WOOD);

const drawStoneUnderTheOak = (): string =>
  drawSolid('M-36 0Q-22-20-26-60H-10Q-12-20 0 0Z', WOOD) +
  drawFoliage(-12, -78, 36, 17, OLIVE) +
  drawOval(0, 0, 54, 6, LEAF) +
  applyTransform({ x: 24, scale: 0.58 }, drawStandingStone('inscribed'));

export const JOSHUA_TREASURES: TreasureTable = {
  'stalks-of-flax': { center: [-27, -50], size: 107, draw: drawStalksOfFlax },
  'scarlet-cord': { center: [0, -49], size: 130, draw: drawCordInWindow },
  'jordan-stones': { center: [0, -22], size: 121, draw: drawJordanStones },
  'parched-grain': { center: [-1, -28], size: 128, draw: drawParchedGrain },
  'rams-horns': { center: [9, -30], size: 128, draw: drawRamsHorns },
  'patched-wineskin': { center: [-3, -43], size: 89, draw: drawPatchedWineskin },
  'achsahs-springs': { center: [4, -41], size: 129, draw: drawAchsahsSprings },
  'iron-chariot': { center: [0, -49], size: 116, draw: drawIronChariot },
  'book-of-seven-portions': { center: [9, -38], size: 122, draw: drawBookOfSevenPortions },
  'altar-of-witness': { center: [0, -40], size: 120, draw: drawAltarOfWitness },
  'stone-under-the-oak': { center: [-1, -49], size: 113, draw: drawStoneUnderTheOak },
};
