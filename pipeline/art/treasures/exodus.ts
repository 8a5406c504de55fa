import { tintColor } from '../color';
import {
  drawBell,
  drawBlaze,
  drawDots,
  drawDroplet,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawScattered,
  drawSparkle,
  drawStacked,
  drawTassel,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  LEAF,
  LINEN,
  PALE_WOOD,
  PINK,
  SANDSTONE,
  SCARLET,
  TEAL,
  WATER,
  WHITE,
  YELLOW,
} from '../materials/palette';
import {
  drawCord,
  drawMetal,
  drawMetalBlock,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import { drawMirror, drawSandals } from '../objects/clothing';
import { drawReedBasket } from '../objects/containers';
import { drawFlatbread } from '../objects/food';
import { drawHyssop, drawPomegranate } from '../objects/produce';
import { drawArkOfCovenant, drawBasin, drawLampstand } from '../objects/sanctuary';
import { drawSpindle, drawYarn } from '../objects/tools';
import { drawBreastplate } from '../objects/vestments';
import { drawTablets, drawTambourine } from '../objects/writingAndMusic';
import { drawTabernacle } from '../structures/monuments';
import { drawStoneCourses } from '../structures/stonework';
import { applyTransform, drawCircle, drawEllipse, drawRepeated, drawStroke } from '../svg';
import { drawCloud, drawEye, drawReed, drawStar, drawWaves } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawPapyrusBasket = (): string =>
  drawReed(40, 70, 6) +
  drawReed(48, 50, 18) +
  drawReed(24, 82, -2) +
  drawReedBasket('baby') +
  applyTransform({ y: 4 }, drawWaves(60));

const drawBurningBush = (): string =>
  drawBlaze(0, -8, 108) +
  drawMirrored(drawRod('M0 0Q2-22 28-36M0-4Q0-36 14-54M6-16Q24-14 36-22', DARK_WOOD, 3.4)) +
  drawScattered(0, -36, 34, 21, 20, drawLeaf(0, 0, 13, -35) + drawLeaf(0, 0, 13, 40)) +
  applyTransform({ y: 6, scale: 0.7 }, drawStoneCourses([4]));

const drawMosesRod = (): string =>
  applyTransform(
    { rotation: 36 },
    drawRod('M0 0Q-4-40 1-70C2-88-10-90-8-104C-4-126 28-122 25-102Q24-94 17-93', PALE_WOOD, 8) +
      drawCord('M0-56V-72', SCARLET, 9.5) +
      drawEllipse(-2, -30, 1.6, 4, DARK_WOOD) +
      drawTassel(7, -64, 20, LINEN),
  );

const drawNileFrog = (): string =>
  drawSolid('M0 8C-70 8-70-16 0-16C50-16 62-8 52 0L24-3L38 5Q20 8 0 8Z', TEAL) +
  drawMirrored(
    applyTransform({ x: 30, y: -22, rotation: 28 }, drawOval(0, 0, 12, 21, LEAF)) +
      drawRod('M28-5l16-3M28-5l15 3', LEAF, 4),
  ) +
  drawOval(0, -30, 27, 26, '#72b84e') +
  drawEllipse(0, -23, 17, 17, tintColor(YELLOW, 0.4)) +
  drawMirrored(drawRod('M20-32L15-5l-6 4m6-4l1 6m-1-6l7 4', '#72b84e', 5) + drawOval(17, -70, 11, 11, '#72b84e')) +
  drawOval(0, -54, 31, 18, '#72b84e') +
  drawMirrored(drawCircle(17, -71, 7.4, YELLOW) + drawCircle(22, -52, 3.4, PINK, 0.7)) +
  drawEye(-17, -71, 4.4) +
  drawEye(17, -71, 4.4) +
  drawStroke('M-17-53Q0-40 17-53', INK, 1.6);

const drawPassoverHyssop = (): string => applyTransform({ rotation: 22 }, drawHyssop());

const drawUnleavenedBread = (): string =>
  applyTransform(
    { x: 10, y: -48 },
    drawOval(0, 0, 38, 37, CRUST) +
      drawOval(-1, -1, 34, 33, tintColor(CRUST, 0.6)) +
      drawScattered(0, 0, 29, 28, 19, drawEllipse(0, 0, 3, 2, CRUST)) +
      drawScattered(0, 0, 31, 30, 56, drawCircle(0, 0, 0.8, DARK_WOOD)),
  ) + applyTransform({ x: -10, y: 6, scale: 0.9 }, drawFlatbread());

const drawPillarOfFire = (): string =>
  drawRepeated(4, (index) => drawBlaze(0, index * 22 - 74, 52 + index * 3)) +
  drawStroke('M0-14C-12-36 12-50 0-70S2-92 0-98', YELLOW, 11) +
  drawStroke('M0-14C-12-36 12-50 0-70', WHITE, 4) +
  drawCloud(-20, -2, 0.62) +
  drawCloud(22, 0, 0.62) +
  drawSparkle(-38, -80, 7, YELLOW) +
  drawSparkle(38, -56, 6, YELLOW);

const drawMiriamsTambourine = (): string =>
  [TEAL, GOLD, PINK]
    .map((color, index) =>
      applyTransform(
        { x: -20, y: -20, rotation: index * 24 },
        drawPanel('M0 0C-14 12 8 22-8 38L0 36L3 42C18 22-4 14 6 0Z', color),
      ),
    )
    .join('') + drawTambourine();

const drawPotOfManna = (): string =>
  drawStacked(0, -70, 9, 6, 5, drawSphere(0, 0, 5.2, WHITE)) +
  drawMirrored(drawRod('M24-58C52-66 48-32 32-30', GOLD, 5)) +
  drawMetal(
    'M-18 0L-12-9C-46-20-40-52-20-60V-66H20V-60C40-52 46-20 12-9L18 0Z',
    GOLD,
    drawStroke('M-40-44Q0-36 40-44', BLUE, 8) + drawDots(-24, -41, 48, 7, 1.8, WHITE),
  ) +
  drawMetalBlock(-26, -69, 52, 6, GOLD) +
  drawRosette(0, -23, 9, WHITE) +
  drawStacked(34, -4, 8, 6, 2, drawSphere(0, 0, 4.4, WHITE));

const drawGoldenBell = (): string =>
  drawMirrored(drawCord('M40-70V-50', GOLD, 2.4)) +
  applyTransform({ x: -40, y: -56, scale: 0.5, rotation: 180 }, drawPomegranate()) +
  applyTransform({ x: 40, y: -56, scale: 0.5, rotation: 180 }, drawPomegranate()) +
  drawCord('M0-70V-56', GOLD, 3) +
  drawBell(0, -58, 62) +
  drawPanel(
    'M-54-90Q0-82 54-90V-72Q0-64-54-72Z',
    BLUE,
    drawZigzag(-56, -76, 112, YELLOW, 5) + drawStroke('M-54-72Q0-64 54-72M-54-90Q0-82 54-90', GOLD, 4),
  );

const drawBronzeBasin = (): string =>
  drawBasin() + drawDroplet(0, -78, 6, WATER) + drawMirrored(drawDroplet(18, -76, 3.6, WATER));

const drawSpunYarn = (): string => applyTransform({ x: 22, y: -14, rotation: 20 }, drawSpindle(WHITE)) + drawYarn();

const drawBronzeMirror = (): string =>
  applyTransform({ rotation: -24 }, drawMirror() + drawTassel(7, -34, 22, TEAL)) + drawSparkle(-4, -86, 10);

const drawGloriousTabernacle = (): string =>
  drawStar(0, -56, 54, 16) +
  drawCloud(-32, -48, 0.66) +
  drawCloud(32, -48, 0.66) +
  drawCloud(0, -50, 0.8) +
  drawOval(0, 0, 64, 5, SANDSTONE) +
  applyTransform({ scale: 0.6 }, drawTabernacle());

export const EXODUS_TREASURES: TreasureTable = {
  'papyrus-basket': { center: [10, -42], size: 141, draw: drawPapyrusBasket },
  'burning-bush': { center: [1, -54], size: 123, draw: drawBurningBush },
  'moses-sandals': { center: [0, -36], size: 87, draw: drawSandals },
  'moses-rod': { center: [42, -47], size: 103, draw: drawMosesRod },
  'nile-frog': { center: [2, -36], size: 109, draw: drawNileFrog },
  'passover-hyssop': { center: [27, -42], size: 92, draw: drawPassoverHyssop },
  'unleavened-bread': { center: [-1, -39], size: 100, draw: drawUnleavenedBread },
  'pillar-of-fire': { center: [1, -59], size: 133, draw: drawPillarOfFire },
  'miriams-tambourine': { center: [-6, -29], size: 105, draw: drawMiriamsTambourine },
  'pot-of-manna': { center: [0, -49], size: 101, draw: drawPotOfManna },
  'ark-of-the-covenant': { center: [0, -54], size: 151, draw: drawArkOfCovenant },
  'golden-lampstand': { center: [0, -53], size: 108, draw: drawLampstand },
  'aarons-breastplate': { center: [0, -50], size: 104, draw: drawBreastplate },
  'golden-bell': { center: [0, -42], size: 115, draw: drawGoldenBell },
  'bronze-basin': { center: [0, -45], size: 101, draw: drawBronzeBasin },
  'stone-tablets': { center: [0, -41], size: 97, draw: drawTablets },
  'spun-yarn': { center: [18, -51], size: 116, draw: drawSpunYarn },
  'bronze-mirror': { center: [-24, -46], size: 99, draw: drawBronzeMirror },
  tabernacle: { center: [0, -52], size: 129, draw: drawGloriousTabernacle },
};
