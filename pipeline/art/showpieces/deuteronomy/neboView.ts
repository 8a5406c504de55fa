// The view west from Mount Nebo, in canvas coordinates. The cliff top at the lower left is at y = 960.
import { tintColor } from '../../color';
import { drawMountain } from '../../nature/landforms';
import { drawCloud, drawRays, drawSun } from '../../nature/skyShapes';
import { drawCypress, drawPalm, drawTree } from '../../nature/trees';
import { CANVAS_SIZE, type Part, type PartContext } from '../../part';
import { STRUCTURE_PARTS } from '../../structures';
import {
  applyTransform,
  createGradient,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../../svg';
import { createBackdrop } from './landscapes';

const HORIZON_Y = 400;
const SUN_X = 800;
const RIDGE_COLORS = ['#9db9a0', '#8dba80', '#a9c66c', '#6fae5e', '#8fc25c', '#5ba355'];
const FIELD_COLORS = ['#f0cf68', '#3f8c4e', '#dcb04e', '#b7d46a'];

function drawSkyAndSea({ getRandom }: PartContext): string {
  const sky =
    drawRect(0, 0, CANVAS_SIZE, HORIZON_Y, createGradient(['#5a7fc4', '#f0b0a0', '#ffe2a0'])) +
    drawSun(SUN_X, HORIZON_Y - 70, 66, '#fff8d8') +
    applyTransform({ x: 230, y: 170, scale: 1.1 }, drawCloud('#ffe4cf')) +
    applyTransform({ x: 1080, y: 210, scale: 0.8 }, drawCloud('#ffecd0'));
  const sea =
    drawRect(0, HORIZON_Y, CANVAS_SIZE, 140, createGradient(['#7cc4d6', '#2f8cb8'])) +
    drawRepeated(6, (index) => drawEllipse(SUN_X, HORIZON_Y + 7 + index * 12, 50 + getRandom() * 80, 3, '#fff3c0'));
  return sky + sea + applyTransform({ x: 1160, y: 500 }, drawMountain(460, 190, '#a9a2c8', getRandom));
}

function drawRidge(index: number, { getRandom }: PartContext): string {
  const y = 490 + index * 42 + index ** 2 * 11;
  const rise = (index % 2 ? 1 : -1) * (36 + index * 7);
  const color = RIDGE_COLORS[index];
  const trees = drawRepeated(13, (treeIndex) =>
    applyTransform(
      { x: treeIndex * 92 + getRandom() * 70, y: y + 30 + getRandom() * 22, scale: 0.035 + index * 0.016 },
      treeIndex % 3 ? drawCypress() : drawTree('oak', getRandom),
    ),
  );
  return (
    drawPath(
      `M0 ${y}Q200 ${y + rise} 400 ${y}T800 ${y}T1200 ${y}V1200H0Z`,
      createGradient([tintColor(color, 0.12), color, color]),
    ) + trees
  );
}

const drawFields = (): string =>
  drawRepeated(8, (index) =>
    applyTransform(
      { x: 620 + (index % 4) * 150 - Math.floor(index / 4) * 46, y: 1060 + Math.floor(index / 4) * 68 },
      drawPath('M0 0H140L100 60H-40Z', FIELD_COLORS[(index + Math.floor(index / 4)) % FIELD_COLORS.length]) +
        drawStroke('M-4 15H122M-14 30H112M-24 45H102', '#6b6a2c', 3, 0.3),
    ),
  );

const drawJordan = (): string =>
  drawPath(
    'M1200 640C1040 660 1010 700 1090 750C1180 820 1010 880 800 890C600 900 470 940 300 1010V1130C520 1010 640 985 830 965C1100 935 1250 830 1130 738C1060 690 1110 672 1200 656Z',
    createGradient(['#b5e6ea', '#3a9cc8']),
  ) + drawStroke('M640 944l70-12M800 926l90-8M980 896l60-20M1112 824l14-24', '#ffffff', 5, 0.7);

function drawTowns(context: PartContext): string {
  const city = STRUCTURE_PARTS.city.draw(context);
  const palms = [640, 690, 745, 905, 960, 1005].map((x, index) =>
    applyTransform(
      { x, y: 836 + (index % 3) * 12, scale: 0.19 + (index % 2) * 0.04, isFlipped: index < 3 },
      drawPalm(),
    ),
  );
  return (
    applyTransform({ x: 560, y: 590, scale: 0.07 }, city) +
    applyTransform({ x: 980, y: 560, scale: 0.055 }, city) +
    applyTransform({ x: 825, y: 830, scale: 0.2 }, city) +
    palms.join('')
  );
}

const drawCliff = (): string =>
  drawPath('M0 900L200 915L440 935L520 975L470 1050L500 1110L440 1200H0Z', createGradient(['#b07a56', '#6e4844'])) +
  drawPath('M0 900L200 915L440 935L520 975L330 1005L0 990Z', '#dcab74') +
  drawPath('M330 1005L520 975L470 1050L500 1110L440 1200H280L350 1100Z', '#4a2f3c', 0.35) +
  drawStroke('M90 1000l30 80l-24 70M220 1010l-14 60l30 50', '#4a2f3c', 5, 0.35);

function drawNeboView(context: PartContext): string {
  const sunlight =
    applyTransform({ x: SUN_X, y: HORIZON_Y - 70 }, drawRays(24, 900, 360, '#fff3c0', 0.55)) +
    drawGlow(SUN_X, HORIZON_Y - 50, 330, '#fff3c0', 0.6);
  return (
    drawSkyAndSea(context) +
    drawRepeated(RIDGE_COLORS.length, (index) => drawRidge(index, context)) +
    drawFields() +
    drawJordan() +
    drawTowns(context) +
    sunlight +
    drawCliff()
  );
}

export const NEBO_VIEW: Part = createBackdrop(drawNeboView);
