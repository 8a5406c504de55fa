import {
  drawDroplet,
  drawFringe,
  drawGem,
  drawHighlight,
  drawLeaf,
  drawScattered,
  drawSparkle,
  drawStacked,
  drawSteam,
  drawTassel,
  drawZigzag,
} from '../materials/ornaments';
import {
  BRONZE,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LINEN,
  MUD_BRICK,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  PINK,
  SANDSTONE,
  SCARLET,
  STONE,
  STRAW,
  TEAL,
  WATER,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { drawCord, drawOval, drawPanel, drawRod, drawSolid } from '../materials/surfaces';
import { drawLionFace } from '../objects/banner';
import { drawShawl } from '../objects/clothing';
import { drawGrapes, drawMelon, drawVineLeaf } from '../objects/produce';
import { drawBuddingRod } from '../objects/signs';
import { drawCart } from '../objects/vehicles';
import { drawLadle } from '../objects/vessels';
import { drawTrumpet } from '../objects/writingAndMusic';
import { drawBattlement, drawCityTower } from '../structures/cities';
import { drawArchway, drawCottage, drawDome } from '../structures/dwellings';
import { drawStoneCourses } from '../structures/stonework';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawEye, drawHoofedLegs, drawStar, drawWaves } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawTribalBanner = (): string =>
  drawRod('M-40 10V-100', PALE_WOOD, 5) +
  drawDroplet(-40, -104, 5.4, GOLD) +
  drawPanel(
    'M-37-94C-6-108 18-80 58-94L42-64L58-36C18-22-6-50-37-36Z',
    SCARLET,
    drawStroke('M-37-90C-6-104 18-76 58-90M-37-40C-6-54 18-26 58-40', GOLD, 3),
  ) +
  applyTransform({ y: -66, scale: 0.86 }, drawLionFace()) +
  drawTassel(-47, -94, 28, GOLD);

const drawGoldenLadle = (): string =>
  drawLadle() +
  drawStacked(28, -21, 8, 5, 4, drawOval(0, 0, 5, 4, LINEN)) +
  drawGem(28, -9, 4, SCARLET) +
  drawSteam(28, -42, 38);

const drawSilverTrumpets = (): string =>
  applyTransform({ x: -10, y: -22, rotation: -16 }, drawTrumpet()) +
  applyTransform({ x: 8, y: 6, rotation: -8 }, drawTrumpet());

const drawMelonsOfEgypt = (): string =>
  drawMelon() +
  drawStroke('M-16-60C-18-78 2-78-2-68C-6-62-10-78 8-80', OLIVE, 2) +
  applyTransform({ x: -18, y: -58, scale: 0.6, rotation: -40 }, drawVineLeaf());

const drawQuail = (): string =>
  drawStroke('M-4-14V0l-7 2m7-2l8 2M12-14V0l8 2', ORANGE, 2.4) +
  drawRepeated(3, (index) => drawLeaf(-28, -36, 24, -70 - index * 16, WOOD)) +
  drawPanel('M38-72L49-66L38-63Z', IRON) +
  drawSolid(
    'M-36-36Q-22-62 10-60C8-88 44-86 40-62C56-10-18 4-36-36Z',
    CRUST,
    drawScattered(22, -32, 16, 18, 18, drawEllipse(0, 0, 1.4, 2.4, WHITE)) +
      drawEllipse(34, -60, 8, 7, LINEN) +
      drawStroke('M38-76Q20-80 16-62', WHITE, 2.4),
  ) +
  drawSolid(
    'M14-48C20-22-12-18-34-36Q-10-60 14-48Z',
    WOOD,
    drawRepeated(4, (index) => drawStroke(`M10 ${index * 6 - 48}Q-8 ${index * 7 - 48}-28-37`, LINEN, 1.2)),
  ) +
  drawEye(30, -70, 2.6);

const drawGrapesOfEshcol = (): string =>
  drawGrapes() +
  drawRod('M-54-84L54-92', PALE_WOOD, 6) +
  applyTransform({ x: 10, y: -84, scale: 0.8, rotation: 112 }, drawVineLeaf()) +
  drawCord('M0-93V-83M5-93V-83', STRAW, 3);

const drawBlueFringe = (): string => applyTransform({ rotation: -8 }, drawShawl());

const drawAaronsRod = (): string => applyTransform({ rotation: 32 }, drawBuddingRod());

const drawWaterFromTheRock = (): string =>
  applyTransform(
    { x: -6, y: -2 },
    drawSolid(
      'M-46 0L-48-40L-28-80L2-92L30-72L42-30L40 0Z',
      MUD_BRICK,
      drawPath('M-48-40L-28-80L2-92L-12-62L-32-46Z', WHITE, 0.25) + drawStroke('M2-82l-5 12l7 10', INK, 2),
    ),
  ) +
  drawSolid('M-6-62C26-72 44-36 44-4H2C6-26 4-46-6-62Z', WATER) +
  drawHighlight('M4-56Q18-36 16-12M16-54Q32-38 33-14', 2) +
  applyTransform({ x: 14, y: 2 }, drawWaves(50)) +
  drawDroplet(54, -34, 4, WATER) +
  drawDroplet(46, -56, 3, WATER);

const drawSerpentOnPole = (): string =>
  drawRod('M0 0V-100M-34-78H34', PALE_WOOD, 7) +
  drawRod('M4-12C-22-18-22-30 0-35S26-52 0-58S-30-76-2-84S10-104 14-104', BRONZE, 9.5) +
  drawRod('M0-28V-42', PALE_WOOD, 7) +
  drawSolid('M8-109Q26-118 36-104Q24-94 10-99Z', BRONZE) +
  drawEye(24, -107, 1.8) +
  applyTransform({ y: 6, scale: 0.6 }, drawStoneCourses([3])) +
  drawSparkle(-20, -68, 7);

const drawBalaamsDonkey = (): string =>
  drawRod('M-30-54Q-42-48-40-32', STONE, 2.6) +
  drawTassel(-40, -34, 13, DARK_WOOD) +
  drawHoofedLegs(40, STONE) +
  drawOval(-3, -47, 31, 17, STONE) +
  drawCord('M10-62L24-84', DARK_WOOD, 7) +
  drawLeaf(26, -82, 28, -16, STONE) +
  drawLeaf(32, -82, 28, 14, STONE) +
  drawLeaf(32, -85, 18, 14, PINK) +
  drawSolid('M8-58L22-82Q34-90 42-78L54-64Q56-52 44-54L32-60L26-40Z', STONE, drawCircle(51, -58, 10, WHITE)) +
  drawEye(37, -74, 2.4) +
  drawCircle(51, -62, 1, INK) +
  drawStroke('M46-71L39-58Q24-50 8-58', SCARLET, 1.6) +
  drawPanel(
    'M-20-64Q-6-61 8-64V-38H-20Z',
    SCARLET,
    drawRect(-20, -50, 28, 8, TEAL) + drawZigzag(-20, -44, 28, GOLD, 3.5),
  ) +
  drawFringe(-19, -38, 27, GOLD);

const drawStarOfJacob = (): string =>
  [GOLD, WHITE, ORANGE]
    .map((color, index) =>
      applyTransform({ rotation: index * 13 - 13 }, drawPanel('M-10 0Q-44 24-62 66Q-30 34 4 12Z', color)),
    )
    .join('') +
  applyTransform({ rotation: 22.5 }, drawStar(0, 0, 30, 8, ORANGE)) +
  drawStar(0, 0, 44, 8) +
  drawGem(0, 0, 8, WHITE);

const drawCityOfRefuge = (): string =>
  drawPanel('M-9-2H9Q8 12 30 24H-14Q-2 10-9-2Z', LINEN) +
  drawDome(0, -70, 15, TEAL) +
  drawCottage(0, -20, 48, WHITE) +
  drawBattlement(-34, 68, 42, SANDSTONE) +
  drawCityTower(-38, 62, SANDSTONE) +
  drawCityTower(38, 62, SANDSTONE) +
  drawArchway(0, 0, 26, 32, WOOD) +
  drawArchway(0, 0, 20, 29, YELLOW);

export const NUMBERS_TREASURES: TreasureTable = {
  'tribal-banner': { center: [2, -52], size: 129, draw: drawTribalBanner },
  'covered-wagon': { center: [6, -51], size: 140, draw: () => drawCart('covered') },
  'golden-ladle': { center: [0, -40], size: 101, draw: drawGoldenLadle },
  'silver-trumpets': { center: [-3, -44], size: 137, draw: drawSilverTrumpets },
  'melons-of-egypt': { center: [2, -40], size: 105, draw: drawMelonsOfEgypt },
  quail: { center: [-1, -38], size: 102, draw: drawQuail },
  'grapes-of-eshcol': { center: [0, -51], size: 114, draw: drawGrapesOfEshcol },
  'blue-fringe': { center: [-7, -38], size: 108, draw: drawBlueFringe },
  'aarons-rod': { center: [38, -55], size: 112, draw: drawAaronsRod },
  'water-from-the-rock': { center: [5, -39], size: 119, draw: drawWaterFromTheRock },
  'bronze-serpent': { center: [0, -53], size: 120, draw: drawSerpentOnPole },
  'balaams-donkey': { center: [6, -54], size: 111, draw: drawBalaamsDonkey },
  'star-of-jacob': { center: [-16, 18], size: 123, draw: drawStarOfJacob },
  'city-of-refuge': { center: [0, -30], size: 110, draw: drawCityOfRefuge },
};
