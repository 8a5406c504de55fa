import { drawMirrored } from '../../materials/ornaments';
import { drawFirePillar } from '../../nature/fire';
import { drawBillows, drawRays, type Billow } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyOpacity,
  applyTransform,
  createGradient,
  drawCircle,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';
import { drawProcession } from './procession';

const FOAM_COLOR = '#f2fffa';
const WALL_LAYERS = [
  { x: -50, y: 690, scale: 0.3, colors: ['#bff0dc', '#6cc8c8'] },
  { x: -105, y: 770, scale: 0.48, colors: ['#7fdcd4', '#2fa0b8'] },
  { x: -200, y: 930, scale: 0.74, colors: ['#44bccc', '#1a74a4'] },
  { x: -350, y: 1210, scale: 1.12, colors: ['#2496c0', '#123c78'] },
];

/** A wave 1000 high that curls to the right, with its origin at the foot of its face. */
function drawWave(colors: readonly string[], getRandom: () => number): string {
  const foam = Array.from({ length: 24 }, (_, index): Billow => {
    const x = 50 - index * 26;
    return [x, -985 + Math.max(0, x + 130) ** 2 / 290 + getRandom() * 18, 18 + getRandom() * 22];
  });
  return (
    drawPath(
      'M0 0C-30-250-110-520-80-740C-66-840 0-890 56-860C30-980-100-1000-200-980H-1900V0Z',
      createGradient(colors),
    ) +
    drawRepeated(4, (index) =>
      applyTransform(
        { x: -index * 62 },
        drawStroke('M-30-60C-60-280-136-520-110-740C-100-830-60-890-10-910', FOAM_COLOR, 7, 0.3 - index * 0.06),
      ),
    ) +
    drawBillows(foam, FOAM_COLOR, '#a8e0e4') +
    drawRepeated(16, () =>
      drawCircle(getRandom() * 110 - 10, -780 - getRandom() * 260, 3 + getRandom() * 7, FOAM_COLOR),
    )
  );
}

const drawSeaCrossing = ({ getRandom }: PartContext): string =>
  drawRect(0, 0, 1200, 700, createGradient(['#171a52', '#5a3a88', '#ffb060'])) +
  drawRepeated(50, () => drawCircle(getRandom() * 1200, getRandom() * 300, 1 + getRandom() * 2, '#fff6d6')) +
  applyTransform({ x: 600, y: 480 }, drawRays(20, 700, 360, '#ffe29a', 0.8)) +
  drawRect(0, 670, 1200, 530, createGradient(['#ffdc94', '#c88c50'])) +
  applyTransform({ x: 600, y: 675, scale: 0.72 }, drawFirePillar(getRandom)) +
  applyTransform(
    { x: 600 },
    WALL_LAYERS.map(({ colors, ...transform }) =>
      drawMirrored(applyTransform(transform, drawWave(colors, getRandom))),
    ).join(''),
  ) +
  applyOpacity(0.85, drawKitPart('whale', { x: 1110, y: 620, scale: 0.46, isFlipped: true, rotation: 16 })) +
  drawRepeated(6, (index) =>
    drawKitPart(
      'fish',
      { x: 60 + ((index * 53) % 130), y: 330 + index * 78, scale: 0.7 + (index % 3) * 0.25, rotation: index * 7 - 20 },
      index % 2 ? '#ffb43c' : '#f2706a',
    ),
  ) +
  drawRepeated(3, (index) =>
    drawKitPart('fish', { x: 1060 + (index % 2) * 70, y: 800 + index * 100, scale: 1.1, isFlipped: true }, '#ffc84a'),
  ) +
  drawProcession(30, { farPoint: [600, 690], nearPoint: [660, 1010], nearScale: 0.56, sway: 30 });

const drawClosingSea = ({ getRandom }: PartContext): string =>
  drawRect(0, 700, 1200, 500, createGradient(['#4cb4c8', '#15508c'])) +
  applyTransform({ x: 560, y: 900, scale: 0.6 }, drawWave(['#7fdcd4', '#3690b2'], getRandom)) +
  applyTransform({ x: 340, y: 1120, scale: 0.92 }, drawWave(['#2fa8c8', '#1c5c94'], getRandom)) +
  drawKitPart('wheel', { x: 470, y: 980, scale: 2, rotation: -14 }, '#e8b53e') +
  drawKitPart('chariot', { x: 190, y: 1070, scale: 0.9, rotation: 24 }) +
  drawBillows(
    Array.from({ length: 20 }, (_, index): Billow => [
      index * 36,
      1100 - index * 9 + getRandom() * 30,
      30 + getRandom() * 24,
    ]),
    FOAM_COLOR,
    '#a8e0e4',
  ) +
  drawStroke('M380 1200Q620 900 1200 830', FOAM_COLOR, 36) +
  drawPath('M380 1200Q620 900 1200 830V1200Z', createGradient(['#f6d494', '#dca468']));

const drawWarChariot = ({ options }: PartContext): string =>
  applyOpacity(
    0.8,
    drawBillows(
      [
        [-400, -50, 46],
        [-350, -70, 56],
        [-290, -40, 42],
        [-450, -34, 30],
      ],
      '#f2dcb0',
      '#d0a870',
    ),
  ) +
  drawKitPart(`${options.driver === 'royal' ? 'pharaoh' : 'egyptian-guard'} pointing angry`, { x: -240, y: -100 }) +
  drawKitPart('chariot', { x: -130 }) +
  drawKitPart('horse walking', { x: 150, y: -22, rotation: -10 }, options.driver === 'royal' ? '#f6eee0' : undefined) +
  drawStroke('M-170-250Q40-230 270-340', '#c8323a', 5);

export const RED_SEA_PARTS: PartTable = {
  'sea-crossing': defineCanvasPart('backdrop', drawSeaCrossing),
  'closing-sea': defineCanvasPart('backdrop', drawClosingSea),
  'egyptian-chariot': { width: 740, height: 510, options: { driver: ['royal', 'guard'] }, draw: drawWarChariot },
};
