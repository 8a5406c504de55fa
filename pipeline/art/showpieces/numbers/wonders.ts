import { drawDroplet, drawLeaf, drawRosette } from '../../materials/ornaments';
import { BRONZE, CRUST, GOLD, INK, PINK, PURPLE, SCARLET, TEAL, WATER, WHITE, WOOD } from '../../materials/palette';
import { drawCord, drawOval, drawRod, drawSolid } from '../../materials/surfaces';
import { type Billow, drawBillows, drawCurl, drawRays, drawSparkle } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';
import { drawTentRows } from './tents';

const QUAIL_COUNT = 46;
const GOLDEN_RATIO_FRACTION = 0.618;
const POLISHED_BRONZE = '#e0903a';

const drawRadiance = (y: number, radius: number): string =>
  applyTransform({ y }, drawRays(20, radius * 1.9, 360, '#fff0b0', 0.9)) + drawGlow(0, y, radius, '#fff0b8', 0.85);

const drawQuailWind = ({ getRandom }: PartContext): string =>
  drawRect(0, 0, 1200, 760, createGradient(['#3f9ad8', '#a8dcec', '#fff4d0'])) +
  drawRect(0, 700, 1200, 100, '#3fa4d0') +
  drawPath('M0 790Q600 770 1200 690V1200H0Z', createGradient(['#f8e4b4', '#ecc888'])) +
  drawTentRows(2, 820, 880) +
  drawRepeated(4, (index) =>
    drawStroke(
      `M0 ${520 - index * 40}Q400 ${480 - index * 130} ${900 + index * 40} ${600 - index * 150}c130 20 130-90 60-80`,
      WHITE,
      9,
      0.5,
    ),
  ) +
  drawRepeated(QUAIL_COUNT, (index) => {
    const progress = (index / (QUAIL_COUNT - 1)) ** 1.5;
    const lateralOffset = ((index * GOLDEN_RATIO_FRACTION) % 1) - 0.5;
    return drawKitPart('quail flying', {
      x: 30 + progress * 1070,
      y: 480 - Math.sin(progress * Math.PI) * 70 + lateralOffset * (200 + progress * 520),
      scale: 0.35 + progress * 1.45,
      rotation: getRandom() * 40 - 10,
    });
  });

const drawKorahChasm = (): string =>
  drawPath(
    'M610 690L520 760L380 790L430 860L300 930L420 1000L340 1090L470 1200H800L880 1090L790 1010L910 930L790 860L830 790L660 755Z',
    '#8a5238',
  ) +
  drawPath(
    'M605 730L530 820L430 850L470 910L370 970L470 1040L410 1120L500 1200H760L810 1120L730 1040L840 970L740 910L770 850L650 815Z',
    createGradient(['#4a2830', '#1e1428']),
  ) +
  drawStroke(
    'M380 790L270 770L200 800L110 780M830 790L930 760L1010 790L1120 770M300 930L200 910L120 950M910 930L1010 900L1100 940',
    '#6b4029',
    9,
  ) +
  drawKitPart('tent', { x: 385, y: 800, scale: 0.36, rotation: 20 }, SCARLET) +
  drawKitPart('tent', { x: 825, y: 800, scale: 0.36, rotation: -22 }, TEAL) +
  drawKitPart('tent', { x: 590, y: 980, scale: 0.4, rotation: 16 }, PURPLE) +
  drawKitPart('jar', { x: 690, y: 1110, scale: 0.8, rotation: 50 }) +
  drawRepeated(4, (index) =>
    drawKitPart('rock', { x: 490 + index * 50, y: 1070 + (index % 2) * 70, scale: 0.2, rotation: index * 70 }),
  );

const drawKorahDesert = (): string =>
  drawRect(0, 0, 1200, 460, createGradient(['#4a2c6c', '#c85868', '#ffb070'])) +
  drawPath('M0 300L140 190L330 370L470 290L620 390L850 230L1010 340L1200 200V460H0Z', '#7c4a68') +
  drawRect(0, 420, 1200, 780, createGradient(['#e8b070', '#c8844c'])) +
  drawTentRows(2, 425, 475) +
  applyTransform({ x: -270, y: -535, scale: 1.45 }, drawKorahChasm());

const drawAlmondBlossom = (x: number, y: number, radius: number): string =>
  drawRosette(x, y, radius, WHITE, 5) + drawRosette(x, y, radius * 0.6, '#ee7f9c', 5);

const drawAlmondTwig = (): string =>
  drawRod('M0 0Q50-10 112-70', WOOD, 7) +
  drawLeaf(30, -10, 50, 0) +
  drawLeaf(84, -44, 50, 100) +
  drawOval(58, 2, 12, 20, CRUST, drawStroke('M54-14V18M62-14V18', WOOD, 1.5)) +
  drawOval(88, -84, 7, 10, PINK) +
  drawAlmondBlossom(60, -40, 22) +
  drawAlmondBlossom(120, -76, 28);

const drawAlmondRod = (): string =>
  drawRadiance(-330, 280) +
  drawRod('M0-8Q-10-240 2-460', WOOD, 18) +
  drawRepeated(7, (index) =>
    applyTransform(
      { x: -3, y: -190 - index * 40, scale: 1.15 - index * 0.07, isFlipped: index % 2 === 1 },
      drawAlmondTwig(),
    ),
  ) +
  drawAlmondBlossom(0, -480, 38);

function drawMeribahRock({ getRandom }: PartContext): string {
  const foam = Array.from({ length: 8 }, (_, index): Billow => [
    40 + index * 38,
    -24 - (index % 2) * 14,
    24 + (index % 3) * 5,
  ]);
  return (
    drawSolid(
      'M-290 0L-280-250L-200-440L-60-540L90-500L190-350L240 0Z',
      '#b07c5c',
      drawPath('M-280-250L-200-440L-60-540L-110-360Z', WHITE, 0.2) +
        drawStroke('M-60-540L-30-450L-70-400L-20-340M-280-150l110-20l50 50', '#6b4029', 7),
    ) +
    drawEllipse(110, 0, 290, 48, '#3fa4d0') +
    drawEllipse(-20, -340, 46, 70, '#4a2830') +
    drawPath('M-30-395C170-480 300-260 320-20H40C50-170 30-260-40-290Z', createGradient(['#a8e8f4', '#3fa4d0'])) +
    drawStroke(
      'M-10-370C150-410 250-230 270-50M0-340C120-340 180-200 196-50M0-310C80-280 110-170 112-50',
      WHITE,
      8,
      0.75,
    ) +
    drawBillows(foam, WHITE, '#bfe9ee') +
    drawRepeated(12, (index) =>
      drawDroplet(130 + index * 19 + getRandom() * 40, -470 + index * index * 2.6 + getRandom() * 40, 9, WATER),
    ) +
    drawSparkle(-215, -350, 36, '#fff0a0') +
    drawSparkle(-170, -290, 28, '#fff0a0')
  );
}

const drawLiftedSerpent = (): string =>
  drawRadiance(-450, 300) +
  drawRod('M0-10V-590M-125-480H125', WOOD, 22) +
  drawRod('M-6-150Q30-180 0-204', POLISHED_BRONZE, 16) +
  drawCord('M0-204C-70-230-64-266 0-282S84-346 0-366S-100-440 0-456S80-530 10-540Q-40-560 6-596', POLISHED_BRONZE, 32) +
  drawRod('M0-256V-308M0-432V-480', WOOD, 22) +
  drawSolid('M-8-610Q44-642 88-600Q50-566 2-580Z', POLISHED_BRONZE, drawStroke('M46-592Q66-590 86-600', BRONZE, 3)) +
  drawCircle(44, -608, 8, GOLD) +
  drawCircle(45, -608, 4.5, INK) +
  drawSparkle(-70, -410, 26, WHITE) +
  drawSparkle(70, -322, 20, WHITE) +
  drawSparkle(92, -548, 18, WHITE) +
  drawKitPart('rock', { scale: 0.8 });

function drawIncenseWall(): string {
  const billows = Array.from({ length: 14 }, (_, index): Billow => [
    (index % 2 ? 3.4 : -3.4) * index,
    -16 - index * (14 + index * 1.2),
    12 + index * 4.4,
  ]);
  return (
    drawGlow(0, -240, 320, '#fff0b8') +
    drawBillows(billows, WHITE, '#ecd8b0') +
    billows
      .slice(-3)
      .map((billow) => drawCurl(billow, '#ecd8b0'))
      .join('')
  );
}

export const WONDER_PARTS: PartTable = {
  'quail-wind': defineCanvasPart('backdrop', drawQuailWind),
  'korah-chasm': defineCanvasPart('backdrop', drawKorahDesert),
  'almond-rod': { width: 340, height: 520, isLuminous: true, isOpenwork: true, draw: drawAlmondRod },
  'meribah-rock': { width: 700, height: 540, draw: drawMeribahRock },
  'lifted-serpent': { width: 270, height: 630, isLuminous: true, isOpenwork: true, draw: drawLiftedSerpent },
  'incense-wall': { width: 230, height: 470, isLuminous: true, isTranslucent: true, draw: drawIncenseWall },
};
