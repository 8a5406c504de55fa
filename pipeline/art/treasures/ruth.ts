import { shadeColor, tintColor } from '../color';
import {
  drawGrainEar,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawScattered,
  drawSteam,
  drawTassel,
} from '../materials/ornaments';
import {
  BLUE,
  CLAY,
  CRUST,
  GOLD,
  LEATHER,
  LINEN,
  OLIVE,
  PALE_WOOD,
  SANDSTONE,
  SCARLET,
  TEAL,
  WATER,
  WHEAT,
  WHITE,
} from '../materials/palette';
import { createOvalPath, drawOval, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import { drawBasket, drawMeasure } from '../objects/containers';
import { drawWinnowingFork } from '../objects/farmTools';
import { drawFlatbread } from '../objects/food';
import { drawBench } from '../objects/furniture';
import { drawGrainHeap } from '../objects/harvest';
import { drawScarletCord } from '../objects/signs';
import { drawBowl, drawJar, drawJug } from '../objects/vessels';
import { drawGate } from '../structures/cities';
import { drawStoneCourses } from '../structures/stonework';
import { applyTransform, drawEllipse, drawRepeated, drawStroke } from '../svg';
import type { TreasureTable } from './treasureTable';

const drawBreadOfBethlehem = (): string =>
  drawBasket('bread') +
  drawPanel('M-22-37Q0-33 22-37L0-8Z', WHITE, drawStroke('M-17-36L0-15L17-36', BLUE, 2)) +
  drawSteam(0, -70, 24);

const drawBarleyHarvest = (): string =>
  drawRepeated(5, (index) =>
    applyTransform(
      { y: -22, rotation: index * 17 - 34 },
      applyTransform({ y: 22, scale: 1.35 }, drawGrainEar(0, 0, index % 2 ? 66 : 74, 0)),
    ),
  ) + applyTransform({ y: 6, scale: 0.36 }, drawScarletCord());

const drawReapersWaterJars = (): string =>
  applyTransform({ x: -16 }, drawJar()) +
  applyTransform({ x: 28, y: 2, scale: 0.62 }, drawJug()) +
  applyTransform({ x: -42, y: 4, scale: 0.34 }, drawBowl(TEAL) + drawEllipse(0, -38, 43, 7, WATER));

const drawMorselInVinegar = (): string =>
  applyTransform({ x: -24, y: 2, scale: 0.8 }, drawFlatbread()) +
  applyTransform({ x: 18, y: 6, scale: 0.8 }, drawBowl(OLIVE) + drawEllipse(0, -38, 43, 6.5, LEATHER)) +
  drawSolid(
    'M10-24L2-66Q28-80 50-54L26-24Z',
    tintColor(CRUST, 0.55),
    drawStroke('M2-66Q28-80 50-54', CRUST, 10) +
      drawScattered(22, -50, 13, 11, 9, drawEllipse(0, 0, 1.8, 1.2, CRUST)) +
      drawEllipse(18, -24, 18, 7, LEATHER, 0.6),
  );

const drawEphahOfBarley = (): string =>
  drawGrainEar(8, -44, 50, 30) +
  drawGrainEar(4, -44, 54, 12) +
  drawMeasure() +
  drawScattered(-38, -2, 12, 3, 9, drawOval(0, 0, 2.8, 1.7, WHEAT));

const drawThreshingFloor = (): string =>
  drawOval(0, -2, 58, 10, SANDSTONE) +
  applyTransform({ x: 14, y: -8, scale: 0.7, rotation: 16 }, drawWinnowingFork()) +
  applyTransform({ x: -4, y: -2, scale: 0.76 }, drawGrainHeap()) +
  drawScattered(-16, -74, 26, 16, 13, drawOval(0, 0, 3, 1.6, WHEAT)) +
  applyTransform({ y: 10, scale: 0.5 }, drawStoneCourses([9]));

const drawRuthsMantle = (): string =>
  applyTransform({ y: -44, scale: 0.62 }, drawGrainHeap()) +
  drawMirrored(drawLeaf(42, -52, 28, 24, TEAL) + drawLeaf(42, -52, 24, 100, TEAL)) +
  drawSolid(
    'M-44-54Q0-30 44-54C54 14-54 14-44-54Z',
    TEAL,
    drawStroke('M-44-48Q0-24 44-48', GOLD, 3) +
      drawStroke('M-40-36Q0 6 40-36', shadeColor(TEAL, 0.25), 1.2) +
      drawRepeated(3, (index) => drawRosette(index * 22 - 22, -22 + (index % 2) * 6, 6, LINEN)),
  ) +
  drawMirrored(drawSphere(43, -52, 5.4, TEAL)) +
  drawRepeated(5, (index) => drawTassel(index * 14 - 28, -4 - (index - 2) ** 2 * 1.8, 12, GOLD));

const drawBethlehemGate = (): string =>
  drawGate('open') +
  drawMirrored(applyTransform({ x: 46, y: 2, scale: 0.26 }, drawBench())) +
  drawRod('M0-84V-116', PALE_WOOD, 2) +
  drawPanel('M1-116L26-108L1-100Z', SCARLET);

const drawKinsmansSandal = (): string =>
  applyTransform(
    { rotation: -18 },
    drawRod('M-38-12V-52', LEATHER, 7) +
      drawSolid('M-48-10C-50-22-20-20 0-20C30-28 58-20 56-8C52 6 10 2-6-1C-26 2-46 2-48-10Z', LEATHER) +
      drawSolid('M-46-13C-46-22-20-21 0-21C30-28 56-22 54-12C50 0 10-3-6-6C-26-3-44-3-46-13Z', SANDSTONE) +
      drawRod('M22-4C20-40 40-38 40-22M-14-6L-22-46M-18-46L28-30', CLAY, 6) +
      drawRod(createOvalPath(-26, -52, 17, 6), CLAY, 5.4) +
      drawSphere(-19, -46, 5, GOLD) +
      drawTassel(-42, -50, 20, TEAL),
  );

export const RUTH_TREASURES: TreasureTable = {
  'bread-of-bethlehem': { center: [0, -46], size: 111, draw: drawBreadOfBethlehem },
  'barley-harvest': { center: [0, -50], size: 114, draw: drawBarleyHarvest },
  'reapers-water-jars': { center: [-4, -47], size: 108, draw: drawReapersWaterJars },
  'morsel-in-vinegar': { center: [-2, -32], size: 118, draw: drawMorselInVinegar },
  'ephah-of-barley': { center: [-2, -50], size: 106, draw: drawEphahOfBarley },
  'threshing-floor': { center: [0, -46], size: 117, draw: drawThreshingFloor },
  'ruths-mantle': { center: [0, -34], size: 132, draw: drawRuthsMantle },
  'bethlehem-gate': { center: [0, -57], size: 130, draw: drawBethlehemGate },
  'kinsmans-sandal': { center: [-4, -20], size: 112, draw: drawKinsmansSandal },
};
