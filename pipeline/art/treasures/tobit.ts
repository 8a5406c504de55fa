import { shadeColor, tintColor } from '../color';
import {
  drawBell,
  drawDroplet,
  drawGem,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawScattered,
  drawSparkle,
  drawStacked,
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
  LEAF,
  LEATHER,
  LINEN,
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
  WINE,
  WOOD,
} from '../materials/palette';
import { drawOval, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import { drawCoin } from '../objects/clothing';
import { drawSack } from '../objects/containers';
import { drawChest } from '../objects/furniture';
import { drawBowl } from '../objects/vessels';
import { drawLetter, drawPenAndInk } from '../objects/writingAndMusic';
import { drawBattlement } from '../structures/cities';
import { drawArchway, drawCottage, drawDome } from '../structures/dwellings';
import {
  applyClip,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../svg';
import { drawEye, drawHoofedLegs, drawStar, drawWaves } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawTenTalents = (): string =>
  drawPanel('M-44-40L-38-82H38L44-40Z', WINE, drawStroke('M-44-40L-38-82H38L44-40', GOLD, 6)) +
  drawStacked(0, -44, 19, 10, 4, applyTransform({ scale: 0.8 }, drawCoin(SILVER))) +
  applyClip('M-50-43H50V4H-50Z', drawChest('closed')) +
  applyTransform({ x: 46, y: -7, scale: 0.7 }, drawCoin(SILVER));

const drawAnnasKid = (): string =>
  drawLeaf(-26, -48, 16, -30, WHITE) +
  drawHoofedLegs(36, WHITE) +
  drawOval(-2, -42, 28, 15, WHITE, drawCircle(-14, -50, 12, LEATHER) + drawCircle(6, -34, 6, LEATHER)) +
  drawRod('M16-48L22-62', WHITE, 15) +
  drawRod('M12-55Q20-48 29-53', SCARLET, 3) +
  drawBell(22, -51, 10) +
  applyTransform(
    { x: 24, y: -72 },
    drawMirrored(
      drawRod('M5-11Q6-19 10-21', SANDSTONE, 3.6) +
        applyTransform(
          { x: 10, y: -6, rotation: 28 },
          drawOval(10, 0, 12, 5, LEATHER) + drawEllipse(11, 0, 8, 2.2, PINK),
        ),
    ) +
      drawSolid('M-12-8Q0-19 12-8C14 6 7 17 0 17S-14 6-12-8Z', WHITE, drawCircle(9, -3, 8, CRUST)) +
      drawEye(-6, -1) +
      drawEye(6, -1) +
      drawPath('M-3 8H3L0 12Z', PINK),
  );

const drawGiftOfAlms = (): string =>
  drawBowl(WOOD) +
  drawStacked(0, -39, 15, 5, 4, drawOval(0, 0, 9, 4.6, GOLD)) +
  applyTransform({ x: -12, y: -72, scale: 0.8 }, drawCoin(GOLD)) +
  applyTransform({ x: 14, y: -94, scale: 0.8, rotation: 20 }, drawCoin(SILVER)) +
  drawSparkle(26, -66, 7);

const drawTobitsNote = (): string =>
  applyTransform(
    { rotation: -8 },
    drawPanel(
      'M-32-90H32V-14L24-8L16-14L8-6L0-13L-8-6L-16-14L-24-8L-32-14Z',
      LINEN,
      drawWriting(-23, -74, 8, 5, DARK_WOOD),
    ) +
      drawRod('M-33-90H33', SANDSTONE, 11) +
      drawRod('M16-22L8 4M16-22L26 2', SCARLET, 4) +
      drawSphere(16, -22, 9, SCARLET) +
      drawSparkle(16, -22, 6, GOLD),
  );

const drawTobiasDog = (): string =>
  drawRod('M-28-12Q-50-18-44-44', CRUST, 6) +
  drawSolid('M-32 0C-40-28-12-40 0-62H24Q30-36 22 0Z', CRUST, drawEllipse(22, -38, 10, 18, WHITE)) +
  drawStroke('M-18-26Q2-24-4-6M10-28V-4', shadeColor(CRUST, 0.3), 1.4) +
  drawRepeated(3, (index) => drawOval(index * 16 - 10, -3, 9, 4.6, WHITE)) +
  drawRod('M0-56Q12-48 25-55', TEAL, 5) +
  drawSphere(14, -47, 4, GOLD) +
  applyTransform(
    { x: 14, y: -74, rotation: 8 },
    drawOval(0, 0, 19, 19, CRUST, drawPath('M-2-20H2L7 8H-7Z', WHITE)) +
      drawMirrored(drawSolid('M10-17C30-22 34 8 24 10Q16 4 10-17Z', WOOD)) +
      drawOval(0, 17, 4, 6, PINK) +
      drawOval(0, 8, 11, 8, WHITE) +
      drawEllipse(0, 4, 4.4, 3.2, INK) +
      drawStroke('M-6 11q6 3 6-4q0 7 6 4', INK, 1) +
      drawEye(-8, -4, 2.5) +
      drawEye(8, -4, 2.5),
  );

const drawTigrisFish = (): string =>
  applyTransform(
    { y: -50, rotation: -32 },
    drawPanel('M-34 0L-60-22Q-52 0-60 22ZM-16-18Q-4-42 20-22ZM-12 18L-14 34L8 22Z', ORANGE) +
      drawSolid(
        'M-42 0C-14-32 36-32 54-4L46 1L53 6C34 32-14 30-42 0Z',
        '#48b8b0',
        drawEllipse(6, 22, 44, 12, LINEN, 0.8) +
          drawScattered(-4, -2, 26, 17, 26, drawStroke('M2-3q-6 3 0 6', WHITE, 1, 0.7)) +
          drawStroke('M28-20Q18 0 28 20', TEAL, 1.8),
      ) +
      drawLeaf(20, 6, 22, -112, ORANGE) +
      drawCircle(36, -7, 5.4, WHITE) +
      drawEye(37, -7, 3.4),
  ) +
  applyTransform({ y: 6 }, drawWaves(50)) +
  drawDroplet(38, -26, 4, WATER) +
  drawDroplet(-44, -56, 3.4, WATER);

const drawMarriageContract = (): string =>
  applyTransform({ y: -26, scale: 1.1, rotation: -28 }, drawLetter()) +
  applyTransform({ x: 34, y: 4, scale: 0.74 }, drawPenAndInk()) +
  drawLeaf(-22, -8, 20, -80) +
  drawLeaf(-10, -6, 20, 90) +
  drawRosette(-16, -8, 12, WHITE, 6);

const drawRaphaelsCamel = (): string =>
  drawRod('M-32-60Q-42-52-39-38', PALE_WOOD, 2.6) +
  drawHoofedLegs(50, PALE_WOOD) +
  drawSolid(
    'M-33-54C-34-72-22-72-16-84Q-6-98 6-80Q14-66 24-66Q32-68 31-92Q34-104 46-100L60-94Q63-85 54-85L44-86C46-56 34-48 20-44Q-30-32-33-54Z',
    PALE_WOOD,
  ) +
  drawLeaf(35, -98, 9, -40, WOOD) +
  drawPanel(
    'M-22-76Q-6-104 10-75L8-54H-22Z',
    PURPLE,
    drawRect(-24, -68, 36, 8, GOLD) + drawZigzag(-24, -62, 36, SCARLET),
  ) +
  drawRepeated(4, (index) => drawTassel(index * 9 - 20, -55, 10, SCARLET)) +
  drawEye(45, -94, 1.9) +
  drawStroke('M53-96L51-85Q36-66 10-72', SCARLET, 1.2);

const drawSealedBags = (): string =>
  drawRepeated(2, (index) =>
    applyTransform(
      { x: index * 44 - 22, y: index * 4, scale: 1 - index * 0.2, rotation: index * 14 - 6 },
      drawSack('tied', index ? TEAL : PURPLE) +
        drawRod('M0-70V-40', GOLD, 2.4) +
        drawSphere(0, -34, 19, SCARLET) +
        drawStar(0, -34, 13, 8),
    ),
  );

const drawJewelsOfJerusalem = (): string =>
  drawStar(0, -62, 56, 16, tintColor(GOLD, 0.3)) +
  drawDome(0, -78, 15, WATER) +
  drawCottage(0, -10, 66, WHITE) +
  drawMirrored(drawDome(28, -58, 11, LEAF) + drawCottage(28, -10, 46, LINEN)) +
  drawBattlement(-42, 84, 36, GOLD) +
  drawMirrored(
    drawBattlement(38, 20, 52, GOLD) +
      drawGem(47, -32, 6.5, LEAF) +
      drawGem(47, -13, 6.5, BLUE) +
      drawGem(25, -15, 7, SCARLET),
  ) +
  drawArchway(0, 0, 24, 28, BLUE) +
  drawArchway(0, 0, 18, 25, WHITE);

export const TOBIT_TREASURES: TreasureTable = {
  'ten-talents': { center: [4, -41], size: 105, draw: drawTenTalents },
  'annas-kid': { center: [10, -47], size: 96, draw: drawAnnasKid },
  'gift-of-alms': { center: [0, -52], size: 107, draw: drawGiftOfAlms },
  'tobits-note': { center: [-10, -47], size: 105, draw: drawTobitsNote },
  'tobias-dog': { center: [-2, -45], size: 96, draw: drawTobiasDog },
  'tigris-fish': { center: [-6, -33], size: 113, draw: drawTigrisFish },
  'marriage-contract': { center: [-3, -38], size: 116, draw: drawMarriageContract },
  'raphaels-camel': { center: [10, -52], size: 106, draw: drawRaphaelsCamel },
  'sealed-bags': { center: [-3, -40], size: 118, draw: drawSealedBags },
  'jewels-of-jerusalem': { center: [0, -58], size: 119, draw: drawJewelsOfJerusalem },
};
