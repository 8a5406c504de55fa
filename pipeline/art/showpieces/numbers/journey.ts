import { DARK_WOOD, LEAF, STRAW, WOOD } from '../../materials/palette';
import { drawCord, drawRod, drawSolid, drawSphere } from '../../materials/surfaces';
import { drawRays } from '../../nature/skyShapes';
import { drawVineLeaf } from '../../objects/produce';
import type { PartTable } from '../../part';
import { applyTransform, createGradient, drawPath, drawRect, drawRepeated, drawStroke, type Point } from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';
import { drawProcession } from '../exodus/procession';
import { drawDistantTent, TENT_COLORS } from './tents';

const GRAPE_COLORS = ['#7c3fa8', '#5f3496', '#9a4cb0'];
const GRAPE_ROW_COUNTS = [1, 2, 3, 4, 5, 6, 5];
// prettier-ignore
const CAMPSITE_POSITIONS: readonly Point[] = [
  [200, 300], [480, 300], [760, 300], [1010, 380], [760, 470], [470, 470], [170, 570], [450, 680], [760, 680], [1040, 820],
];

const drawDottedTrail = (data: string, width: number): string =>
  `<path d="${data}" fill="none" stroke="${DARK_WOOD}" stroke-width="${width}" stroke-linecap="round" stroke-dasharray="${width} ${width * 2.2}"/>`;

function drawEshcolGrapes(): string {
  const berries = GRAPE_ROW_COUNTS.map((berryCount, rowIndex) =>
    drawRepeated(berryCount, (index) =>
      drawSphere(
        (index - (berryCount - 1) / 2) * 46,
        -40 - rowIndex * 34 + (index % 2) * 6,
        28,
        GRAPE_COLORS[(index + rowIndex) % GRAPE_COLORS.length],
      ),
    ),
  );
  const leaves = [-62, 0, 62].map((rotation) =>
    applyTransform({ x: rotation * 0.4, y: -276, scale: 1.9, rotation }, drawVineLeaf()),
  );
  return (
    drawRod('M-352-280Q0-246 352-280', WOOD, 24) +
    drawKitPart('joshua waving joyful', { x: -255 }) +
    drawKitPart('caleb waving joyful', { x: 235 }) +
    berries.join('') +
    drawStroke('M30-300C90-400 150-370 120-345C96-330 90-380 140-400', LEAF, 6) +
    leaves.join('') +
    drawCord('M-8-284V-250M8-284V-250', STRAW, 10)
  );
}

const drawEshcolValley = (): string =>
  drawRect(0, 0, 1200, 900, createGradient(['#58b0dc', '#d8f0dc', '#ffe9a8'])) +
  applyTransform({ x: 600, y: 700 }, drawRays(22, 900, 360, '#fffbe0', 0.9)) +
  ['#b4d080', '#8cbc62', '#62a450']
    .map((color, index) =>
      drawPath(`M0 ${700 + index * 130}Q600 ${960 + index * 30} 1200 ${700 + index * 130}V1200H0Z`, color),
    )
    .join('') +
  drawRod('M0 260Q600-120 1200 260', WOOD, 16) +
  drawRepeated(13, (index) => {
    const x = index * 100;
    const y = 70 + (index - 6) ** 2 * 5.3;
    const cluster = index % 2 ? drawKitPart('grapes', { x, y: y + 130, scale: 1.9 }) : '';
    return cluster + applyTransform({ x, y, scale: 2.6, rotation: index % 2 ? 10 : 170 }, drawVineLeaf());
  });

const drawEgyptianFoods = (): string =>
  drawKitPart('fish', { x: -75, y: -85, scale: 0.9 }) +
  drawKitPart('onions', { x: 70, y: -80, scale: 1.3 }) +
  drawKitPart('melon', { x: -65, scale: 1.3 }) +
  drawKitPart('cucumbers', { x: 75, y: -10, scale: 1.5 });

const drawBannerMarch = (): string =>
  drawKitPart('banner serpent', { x: 330, y: 740, scale: 0.26 }) +
  drawKitPart('banner ox', { x: 250, y: 830, scale: 0.5 }) +
  drawKitPart('banner waves', { x: 500, y: 950, scale: 0.9 }) +
  drawProcession(22, { farPoint: [180, 720], nearPoint: [720, 1090], nearScale: 0.9, sway: 60 });

const drawCampsiteTrail = (): string =>
  drawRect(0, 0, 1200, 260, createGradient(['#62b0dc', '#f6ecc8'])) +
  ['#f0d09a', '#e8c084', '#e2b272', '#d9a262', '#cf9458']
    .map((color, index) => drawPath(`M0 ${190 + index * 185}q300 ${index % 2 ? 90 : -110} 600 0t600 0V1200H0Z`, color))
    .join('') +
  drawDottedTrail(
    'M0 320H860C1120 320 1120 490 860 490H320C40 490 40 705 320 705H860C1220 705 1220 1090 800 1100',
    11,
  ) +
  drawKitPart('palm', { x: 1110, y: 290, scale: 0.26 }) +
  drawKitPart('palm', { x: 90, y: 900, scale: 0.36 }) +
  CAMPSITE_POSITIONS.map(([x, y], index) =>
    drawDistantTent({ x, y, scale: 0.9 + y / 800 }, TENT_COLORS[index % TENT_COLORS.length]),
  ).join('');

const drawWanderingTrail = (): string =>
  drawDottedTrail(
    'M560 1120C900 1160 1180 1080 1120 970C1060 880 760 900 800 990C850 1080 1200 940 1120 820C1060 740 820 770 880 830C950 880 1140 760 1180 720',
    12,
  );

const drawSteepPeak = (): string =>
  drawSolid(
    'M-560 0L-300-240L-190-300L-20-640L70-760H230L300-560L400-430L560 0Z',
    '#96604e',
    drawStroke('M-300 0L330-170L-110-320L250-460L40-590L150-760', '#ecd0a0', 26),
  );

export const JOURNEY_PARTS: PartTable = {
  'eshcol-grapes': { width: 690, height: 410, draw: drawEshcolGrapes },
  'eshcol-valley': defineCanvasPart('backdrop', drawEshcolValley),
  'egyptian-foods': { width: 280, height: 165, draw: drawEgyptianFoods },
  'banner-march': defineCanvasPart('backdrop', drawBannerMarch),
  'campsite-trail': defineCanvasPart('backdrop', drawCampsiteTrail),
  'wandering-trail': defineCanvasPart('backdrop', drawWanderingTrail),
  'steep-peak': { width: 1120, height: 760, seat: [150, -756], draw: drawSteepPeak },
};
