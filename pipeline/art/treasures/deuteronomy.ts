import { tintColor } from '../color';
import {
  drawGrainEar,
  drawLeaf,
  drawMirrored,
  drawScattered,
  drawTassel,
  drawWriting,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LEAF,
  LEATHER,
  LINEN,
  PALE_WOOD,
  PINK,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  STRAW,
  WATER,
  WHEAT,
  WHITE,
  WOOD,
} from '../materials/palette';
import { drawBlock, drawCord, drawOval, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import { drawBasket } from '../objects/containers';
import { drawBoundaryStone, drawMillstone, drawSickle } from '../objects/farmTools';
import { drawNest } from '../objects/food';
import { drawFlowers, drawWheat } from '../objects/harvest';
import { drawOlives, drawPomegranate } from '../objects/produce';
import { drawJar } from '../objects/vessels';
import { drawScroll } from '../objects/writingAndMusic';
import { drawDoor } from '../structures/dwellings';
import { applyTransform, drawCircle, drawEllipse, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawEye, drawHoofedLegs, drawPerchedDove } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawOgsIronBed = (): string =>
  drawRod('M-54 0V-66M54 0V-48M-54-18H54M-54-58Q-36-80-22-56V-30M-44-66V-30M-33-66V-30', tintColor(IRON, 0.25), 4.6) +
  drawBlock(-51, -35, 102, 14, LINEN) +
  drawOval(-34, -40, 16, 8, WHITE) +
  drawPanel('M-18-39H51V-12Q18-6-18-12Z', SCARLET, drawZigzag(-18, -17, 72, GOLD) + drawRect(-18, -40, 9, 32, PINK)) +
  drawSphere(-54, -70, 6, SILVER) +
  drawSphere(54, -52, 6, SILVER);

const drawDoorPosts = (): string =>
  drawDoor(50, 92) +
  drawMirrored(drawBlock(24, -92, 13, 92, LINEN)) +
  drawBlock(-48, -106, 96, 15, LINEN) +
  drawWriting(-38, -100.5, 13, 1, BLUE) +
  drawWriting(-32, -84, 1, 9, BLUE) +
  drawWriting(29, -84, 1, 9, BLUE) +
  drawBlock(-44, -3, 88, 7, STONE) +
  applyTransform({ x: 48, y: -12, scale: 0.4 }, drawFlowers()) +
  applyTransform({ x: 48, y: 3, scale: 0.24 }, drawJar());

const drawPromisedPomegranate = (): string =>
  drawLeaf(-14, -58, 36, -56) +
  applyTransform({ x: -10 }, drawPomegranate()) +
  drawOval(28, -18, 25, 24, SCARLET) +
  drawCircle(28, -18, 20.5, LINEN) +
  drawScattered(28, -18, 17, 17, 24, drawSphere(0, 0, 3.1, SCARLET));

const drawGazelle = (): string =>
  drawLeaf(-27, -58, 14, -50, DARK_WOOD) +
  drawHoofedLegs(48, CRUST) +
  drawOval(-2, -53, 28, 14, CRUST, drawEllipse(0, -40, 26, 8, WHITE) + drawStroke('M-20-49Q0-45 18-50', DARK_WOOD, 3)) +
  drawCord('M28-92Q18-108 24-120M32-92Q28-108 34-119', SANDSTONE, 3) +
  drawLeaf(26, -88, 18, -62, CRUST) +
  drawSolid(
    'M10-60Q22-72 22-88Q30-98 38-90L50-80Q50-74 42-76L33-78Q32-58 22-46Z',
    CRUST,
    drawStroke('M33-76Q32-60 24-50', WHITE, 5),
  ) +
  drawEye(35, -86) +
  drawCircle(49, -79, 1.8, INK);

const drawHarvestSickle = (): string =>
  applyTransform({ x: 12, scale: 0.9, rotation: 20 }, drawWheat()) +
  applyTransform({ scale: 1.05, rotation: -14 }, drawSickle());

const drawNeighborsLandmark = (): string =>
  drawOval(0, 0, 60, 7, LEAF) +
  drawBoundaryStone() +
  applyTransform({ x: -38, scale: 0.5, rotation: -8 }, drawFlowers());

const drawBirdsNest = (): string =>
  drawRod('M-58 2Q0 2 56-12', WOOD, 5) +
  drawLeaf(48, -10, 24, 30) +
  drawLeaf(46, -9, 22, 120) +
  drawLeaf(-50, 2, 22, -40) +
  applyTransform({ x: 22, y: -30, scale: 0.9, isFlipped: true }, drawPerchedDove(WATER)) +
  applyTransform({ x: -6, scale: 0.9 }, drawNest());

const drawFamilyMillstone = (): string =>
  applyTransform({ x: -22, y: -30, scale: 0.6, rotation: -18 }, drawWheat()) + drawMillstone();

const drawFirstFruitsBasket = (): string =>
  drawCord('M-40-40C-44-116 44-116 40-40', STRAW, 5) + drawGrainEar(-10, -36, 54, -24) + drawBasket('fruit');

const drawBookOfTheLaw = (): string => drawScroll() + drawTassel(0, -12, 22, SCARLET);

const drawEagle = (): string =>
  drawMirrored(
    drawRepeated(7, (index) =>
      applyTransform(
        { x: 14 + index * 5, y: -14 - index * 3.6, rotation: -6 - index * 17 },
        drawSolid('M-5 0V28Q0 42 5 28V0Z', index % 2 ? WOOD : LEATHER),
      ),
    ) +
      drawSolid(
        'M6-16Q24-44 52-42Q52-28 42-24Q40-14 30-12Q24-2 8 4Z',
        PALE_WOOD,
        drawScattered(28, -22, 14, 10, 9, drawStroke('M-2 0q2 4 5 0', WOOD, 0.9)),
      ),
  ) +
  drawRepeated(5, (index) => drawLeaf(0, 14, 34, 152 + index * 14, PALE_WOOD)) +
  drawMirrored(drawRod('M7 18l4 12l-4 4m4-4l4 4', GOLD, 2.6)) +
  drawOval(0, 0, 15, 25, LEATHER, drawScattered(0, 4, 10, 16, 12, drawStroke('M-2 0l2 3l2-3', WHEAT, 0.9))) +
  drawSolid('M-12-16C-14-48 12-48 13-32L12-16L6-20L0-13L-6-20Z', SANDSTONE) +
  drawSolid('M9-37Q24-37 21-24Q16-30 9-28Z', GOLD) +
  drawEye(4, -34, 2);

export const DEUTERONOMY_TREASURES: TreasureTable = {
  'ogs-iron-bed': { center: [0, -37], size: 121, draw: drawOgsIronBed },
  'door-posts': { center: [8, -50], size: 112, draw: drawDoorPosts },
  'promised-pomegranate': { center: [5, -36], size: 98, draw: drawPromisedPomegranate },
  gazelle: { center: [7, -60], size: 123, draw: drawGazelle },
  'harvest-sickle': { center: [8, -46], size: 104, draw: drawHarvestSickle },
  'neighbors-landmark': { center: [0, -25], size: 122, draw: drawNeighborsLandmark },
  'birds-nest': { center: [0, -38], size: 130, draw: drawBirdsNest },
  millstone: { center: [-4, -42], size: 109, draw: drawFamilyMillstone },
  'olive-bough': { center: [5, -37], size: 97, draw: drawOlives },
  'first-fruits-basket': { center: [0, -49], size: 111, draw: drawFirstFruitsBasket },
  'book-of-the-law': { center: [0, -37], size: 107, draw: drawBookOfTheLaw },
  eagle: { center: [0, -1], size: 157, draw: drawEagle },
};
