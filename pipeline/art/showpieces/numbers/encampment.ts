import { multiplyColors } from '../../color';
import { BLUE, GOLD, LINEN, PURPLE, SCARLET, TEAL, WHITE, YELLOW } from '../../materials/palette';
import { drawCloudPillar, drawFirePillar } from '../../nature/fire';
import { drawCrescent, drawRays, drawSparkle, drawSun } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyClip,
  applyTransform,
  createGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  mapColors,
} from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';
import { drawDistantTent, drawTentRows } from './tents';

interface Division {
  x: number;
  y: number;
  color: string;
  emblems: readonly string[];
}

// Seen from the south, so that the tabernacle's door faces Judah on the right.
const NORTH_DIVISION: Division = { x: 600, y: 230, color: TEAL, emblems: ['olive', 'serpent', 'deer'] };
const WEST_DIVISION: Division = { x: 195, y: 590, color: PURPLE, emblems: ['grain', 'ox', 'wolf'] };
const EAST_DIVISION: Division = { x: 1005, y: 590, color: BLUE, emblems: ['donkey', 'lion', 'ship'] };
const SOUTH_DIVISION: Division = { x: 600, y: 990, color: SCARLET, emblems: ['tower', 'waves', 'tents'] };

function drawDivision({ x, y, color, emblems }: Division): string {
  const banners = emblems.map((emblem, index) =>
    drawKitPart(`banner ${emblem}`, { x: (index - 1) * 100, y: 10, scale: 0.4 }),
  );
  const tents = [4, 3, 4, 3].map((tentCount, rowIndex) =>
    drawRepeated(tentCount, (index) =>
      drawDistantTent(
        { x: (index - (tentCount - 1) / 2) * 88, y: rowIndex * 50, scale: 0.84 },
        rowIndex % 2 ? LINEN : color,
        rowIndex % 2 ? color : YELLOW,
      ),
    ),
  );
  return applyTransform({ x, y }, drawEllipse(0, 60, 205, 130, color, 0.2) + banners.join('') + tents.join(''));
}

const drawFlock = (animal: string, x: number, y: number): string =>
  drawKitPart('palm', { x, y: y - 30, scale: 0.24 }) +
  drawRepeated(4, (index) =>
    drawKitPart(animal, { x: x + index * 62 - 96, y: y + (index % 2) * 44, scale: 0.27, isFlipped: x > 600 }),
  );

const drawTribalCamp = (): string =>
  drawRect(0, 0, 1200, 1200, createGradient(['#dca060', '#c98a52'])) +
  applyTransform({ x: 600, y: 580 }, drawRays(24, 850, 360, '#fff0b0', 0.9)) +
  drawStroke('M600 400V960M360 690H840', '#f2d49a', 50) +
  drawFlock('sheep', 180, 250) +
  drawFlock('goat', 1020, 250) +
  drawFlock('goat grazing', 180, 1040) +
  drawFlock('sheep grazing', 1020, 1040) +
  [NORTH_DIVISION, WEST_DIVISION, EAST_DIVISION, SOUTH_DIVISION].map(drawDivision).join('') +
  drawPath('M430 590H770L795 750H405Z', '#f6dca0') +
  drawStroke('M430 590H770L795 750H405Z', WHITE, 20) +
  drawStroke('M778 640L788 704', SCARLET, 20) +
  drawKitPart('tabernacle', { x: 592, y: 715, scale: 0.31 }) +
  drawKitPart('glory-cloud', { x: 600, y: 550, scale: 0.6 });

function drawLeviteRing(): string {
  const drawArc = (degrees: readonly number[]): string =>
    degrees
      .flatMap((angle) => [angle, 180 - angle])
      .map((angle) => {
        const radians = (angle * Math.PI) / 180;
        const depth = Math.sin(radians);
        return drawDistantTent(
          { x: Math.cos(radians) * 500, y: depth * 150 - 150, scale: 1.45 + depth * 0.35 },
          WHITE,
          BLUE,
        );
      })
      .join('');
  return drawArc([-76, -52, -30, -8]) + drawKitPart('tabernacle', { y: -130, scale: 0.56 }) + drawArc([18, 48, 77]);
}

const drawBlessingLight = ({ getRandom }: PartContext): string =>
  drawRect(0, 0, 1200, 820, createGradient(['#5a3c96', '#d8708a', '#ffc070'])) +
  drawRepeated(5, (index) => drawCircle(600, 330, 620 - index * 105, '#ffe6a0', 0.14 + index * 0.07)) +
  drawPath('M0 700L130 590L300 720L460 670L760 700L930 620L1060 690L1200 570V820H0Z', '#b8708a') +
  drawRect(0, 770, 1200, 430, createGradient(['#f2c078', '#b8744c'])) +
  drawTentRows(2, 785, 850, YELLOW) +
  applyTransform({ x: 600, y: -80 }, drawRays(13, 1400, 120, '#fff4c8', 1)) +
  drawGlow(600, 60, 460, '#fffbe8', 1) +
  drawRepeated(30, () => drawSparkle(80 + getRandom() * 1040, 60 + getRandom() * 640, 8 + getRandom() * 18, WHITE)) +
  drawPath('M370 1010L430 880Q600 850 770 880L830 1010Q600 1050 370 1010Z', '#a8684a') +
  drawEllipse(600, 882, 172, 26, '#dca070');

const drawCampGround = (): string =>
  drawPath('M0 640L150 520L330 690L480 610L640 700L860 580L1020 670L1200 540V800H0Z', '#b08aa0') +
  drawRect(0, 750, 1200, 450, createGradient(['#ecc488', '#cf9658'])) +
  drawTentRows(3, 770, 860, YELLOW);

function drawCloudAndFire({ getRandom }: PartContext): string {
  const day =
    drawRect(0, 0, 600, 800, createGradient(['#3f9ad8', '#d4eeea'])) +
    drawSun(80, 330, 40, '#fff4c0') +
    drawCampGround() +
    applyTransform({ x: 310, y: 730, scale: 0.88 }, drawCloudPillar(WHITE, getRandom)) +
    drawKitPart('tabernacle', { x: 305, y: 910, scale: 0.45 });
  const night =
    drawRect(600, 0, 600, 800, createGradient(['#141444', '#4a3a86'])) +
    drawRepeated(36, () => drawSparkle(620 + getRandom() * 570, getRandom() * 560, 4 + getRandom() * 9, WHITE)) +
    drawCrescent(1120, 130, 46) +
    mapColors(drawCampGround(), (color) => multiplyColors(color, '#6a64b4')) +
    applyTransform({ x: 895, y: 730, scale: 0.86 }, drawFirePillar(getRandom)) +
    drawGlow(895, 860, 340, '#ffb84d', 0.7) +
    drawKitPart('tabernacle', { x: 895, y: 910, scale: 0.45 });
  return day + applyClip('M600 0H1200V1200H600Z', night) + drawStroke('M600 0V1200', GOLD, 8);
}

const drawGreatSunrise = (): string =>
  applyTransform({ y: -230 }, drawRays(22, 1000, 360, '#ffe9a0', 1) + drawSun(0, 0, 230, '#ffe27a'));

export const ENCAMPMENT_PARTS: PartTable = {
  'tribal-camp': defineCanvasPart('backdrop', drawTribalCamp),
  'levite-ring': { width: 1150, height: 410, isOpenwork: true, draw: drawLeviteRing },
  'blessing-light': defineCanvasPart('backdrop', drawBlessingLight),
  'cloud-and-fire': defineCanvasPart('backdrop', drawCloudAndFire),
  'great-sunrise': {
    width: 460,
    height: 460,
    layer: 'sky',
    isLuminous: true,
    isTranslucent: true,
    draw: drawGreatSunrise,
  },
};
