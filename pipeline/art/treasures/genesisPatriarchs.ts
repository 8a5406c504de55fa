import {
  drawDots,
  drawDroplet,
  drawHighlight,
  drawLeaf,
  drawMirrored,
  drawScattered,
  drawSteam,
  drawZigzag,
} from '../materials/ornaments';
import {
  BRONZE,
  CLAY,
  DARK_WOOD,
  GOLD,
  INK,
  LINEN,
  SANDSTONE,
  SCARLET,
  SILVER,
  STRAW,
  TEAL,
  WATER,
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
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import { drawLionFace } from '../objects/banner';
import { drawColorfulCoat } from '../objects/clothing';
import { drawWaterskin } from '../objects/containers';
import { drawBread, drawCakes, drawHoneycomb, drawStew } from '../objects/food';
import { drawGrainHeap, drawSheaf } from '../objects/harvest';
import { drawAlmonds, drawGrapes } from '../objects/produce';
import { drawStone } from '../objects/tools';
import { drawCup, drawPerfume, drawPitcher } from '../objects/vessels';
import { drawTent } from '../structures/dwellings';
import { drawWell } from '../structures/stonework';
import { applyTransform, drawCircle, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawCloud, drawEye, drawFoliage, drawHoofedLegs, drawStar, drawWaves, drawWool } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawAbramsTent = (): string =>
  drawRod('M34-2V-66', WOOD, 9) +
  drawFoliage(30, -78, 22, 14) +
  drawOval(0, 0, 64, 6, SANDSTONE) +
  applyTransform({ x: -4, scale: 0.6 }, drawTent('lit'));

const drawBreadAndWine = (): string =>
  applyTransform({ x: 18, scale: 1.1 }, drawCup()) +
  applyTransform({ x: -20, y: 4, scale: 0.8 }, drawBread()) +
  applyTransform({ x: 44, y: 6, scale: 0.4 }, drawGrapes());

const drawAbrahamsStars = (): string =>
  drawStar(0, 0, 34, 8) +
  drawStar(-38, -32, 19) +
  drawStar(38, -36, 15) +
  drawStar(40, 28, 20) +
  drawStar(-34, 36, 14) +
  drawStar(2, -48, 9) +
  drawStar(-50, 4, 8) +
  drawStar(4, 50, 9) +
  drawStar(52, -6, 6);

const drawSarahsCakes = (): string => drawBlock(-18, -2, 36, 10, TEAL) + drawCakes() + drawSteam(0, -60, 30);

const drawHagarsWell = (): string =>
  drawWell('open') +
  applyTransform({ x: -42, y: 4, scale: 0.42 }, drawWaterskin()) +
  drawLeaf(44, 0, 22, 20) +
  drawLeaf(44, 0, 18, 60);

const drawRamInTheThicket = (): string =>
  applyTransform(
    { x: 34 },
    drawRod('M8 0Q22-40 6-88M14-30L30-48M14-60L28-78M10-76L-10-90', WOOD, 3.4) +
      drawLeaf(30, -48, 16, 30) +
      drawLeaf(28, -78, 16, 30) +
      drawLeaf(6, -86, 16, 0) +
      drawLeaf(-10, -90, 16, -60) +
      drawLeaf(14, -20, 18, 70),
  ) +
  drawHoofedLegs(32, SANDSTONE) +
  drawWool(-4, -42, 28, 15, 26) +
  drawWool(18, -54, 7, 8, 5) +
  drawSolid('M16-72Q32-80 38-68L47-56Q46-46 34-49Q16-52 16-72Z', LINEN) +
  drawCord('M28-73C16-92-4-74 6-61C14-54 23-62 16-68', GOLD, 7.5) +
  drawEye(33, -65) +
  drawCircle(45, -56, 1.6, INK);

const drawRebekahsPitcher = (): string =>
  applyTransform({ x: -14, rotation: 26 }, drawPitcher(CLAY)) +
  drawSolid('M49-73C70-66 70-30 68-6H56C60-34 60-58 45-68Z', WATER) +
  drawHighlight('M60-56Q64-40 63-20', 1.6) +
  applyTransform({ x: 58, scale: 0.7 }, drawWaves(30)) +
  drawDroplet(78, -22, 3, WATER);

const drawLentilStew = (): string => drawStew() + applyTransform({ x: -34, y: 6, scale: 0.5 }, drawBread());

const drawJacobsStairway = (): string =>
  drawStar(28, -104, 30, 12) +
  drawRepeated(9, (index) =>
    applyTransform(
      { x: 26 - index * 6, y: index * 10 - 92 },
      drawMetalBlock(-14 - index * 2, 0, 28 + index * 4, 10, GOLD) +
        drawRect(-14 - index * 2, 0, 28 + index * 4, 3, WHITE),
    ),
  ) +
  drawCloud(2, -86, 0.46) +
  drawCloud(52, -80, 0.5) +
  applyTransform({ x: 22, scale: 0.34 }, drawStone());

const drawJosephsSheaf = (): string =>
  drawMirrored(applyTransform({ x: -58, scale: 0.56 }, drawSheaf('bowing', STRAW))) +
  applyTransform({ scale: 1.15 }, drawSheaf());

const drawPharaohsSignetRing = (): string =>
  drawRod(createOvalPath(0, -30, 30, 30), GOLD, 11) +
  drawMirrored(drawLeaf(32, -42, 22, -24, TEAL)) +
  drawMetal(createOvalPath(0, -62, 30, 22), GOLD) +
  drawOval(0, -62, 24, 16.5, TEAL) +
  drawStroke('M-14-62H14M-12-71L12-53M12-71L-12-53', YELLOW, 1.6) +
  drawOval(0, -60, 8, 9, GOLD) +
  drawSphere(0, -71, 4, GOLD) +
  drawStroke('M0-64V-52M-7-64H7', DARK_WOOD, 0.8);

const drawJacobsPresent = (): string =>
  applyTransform({ x: -4, y: -6 }, drawPerfume(TEAL)) +
  applyTransform({ x: 30, y: -20, scale: 0.62 }, drawHoneycomb()) +
  applyTransform({ x: -32, y: -6, scale: 0.5 }, drawAlmonds()) +
  drawMetal('M-58-9H58Q44 6 0 6T-58-9Z', BRONZE, drawDots(-40, -3, 80, 11, 1.4, YELLOW));

const drawJosephsSilverCup = (): string =>
  applyTransform({ y: -40, scale: 0.5 }, drawGrainHeap()) +
  applyTransform({ x: -3, y: -32, scale: 0.9, rotation: 12 }, drawCup(SILVER)) +
  drawSolid('M-30 0C-46-6-40-30-30-42H30C40-30 46-6 30 0Z', SANDSTONE, drawZigzag(-40, -12, 80, SCARLET, 5)) +
  applyTransform({ y: -39, scale: 0.3 }, drawGrainHeap()) +
  drawRod('M-31-41Q0-33 31-41', SANDSTONE, 9) +
  drawScattered(42, -2, 10, 3, 8, drawOval(0, 0, 2.6, 1.6, WHEAT));

const drawJudahsScepter = (): string =>
  applyTransform(
    { rotation: 38 },
    drawRod('M0 0V-84', GOLD, 7) +
      drawRepeated(4, (index) => drawMetalBlock(-5.5, -18 - index * 17, 11, 5, SCARLET)) +
      drawSphere(0, 0, 6.5, GOLD) +
      applyTransform({ y: -98, rotation: -38 }, drawLionFace()),
  );

export const GENESIS_PATRIARCHS_TREASURES: TreasureTable = {
  'abrams-tent': { center: [0, -48], size: 131, draw: drawAbramsTent },
  'bread-and-wine': { center: [1, -46], size: 116, draw: drawBreadAndWine },
  'abrahams-stars': { center: [1, 0], size: 117, draw: drawAbrahamsStars },
  'sarahs-cakes': { center: [0, -40], size: 113, draw: drawSarahsCakes },
  'hagars-well': { center: [-1, -53], size: 122, draw: drawHagarsWell },
  'ram-in-the-thicket': { center: [18, -50], size: 110, draw: drawRamInTheThicket },
  'rebekahs-pitcher': { center: [25, -40], size: 114, draw: drawRebekahsPitcher },
  'lentil-stew': { center: [-4, -41], size: 106, draw: drawLentilStew },
  'jacobs-stairway': { center: [11, -67], size: 135, draw: drawJacobsStairway },
  'josephs-coat': { center: [0, -49], size: 109, draw: drawColorfulCoat },
  'josephs-sheaf': { center: [0, -59], size: 140, draw: drawJosephsSheaf },
  'pharaohs-signet-ring': { center: [0, -39], size: 90, draw: drawPharaohsSignetRing },
  'jacobs-present': { center: [0, -44], size: 117, draw: drawJacobsPresent },
  'josephs-silver-cup': { center: [8, -56], size: 117, draw: drawJosephsSilverCup },
  'judahs-scepter': { center: [38, -46], size: 107, draw: drawJudahsScepter },
};
