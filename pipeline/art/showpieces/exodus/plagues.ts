import { drawDroplet, drawMasonry } from '../../materials/ornaments';
import { STRAW, WOOD } from '../../materials/palette';
import { drawRod, drawSolid, drawSphere } from '../../materials/surfaces';
import { drawBillows, drawLightning, type Billow } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyClip,
  applyOpacity,
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Point,
} from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';
import { drawProcession } from './procession';

/** Insects stream from the left horizon, growing as they near the upper right. */
const drawInsectStream = (insect: string, { getRandom }: PartContext): string =>
  drawRepeated(620, () => {
    const progress = getRandom();
    const y = 560 - progress * 360 + (getRandom() - 0.5) * (120 + progress * 620);
    return drawCircle(progress * 1200, y, 2 + progress * 4, '#3a2c22', 0.7);
  }) +
  drawRepeated(38, (index) => {
    const progress = index / 37;
    const lane = ((index * 0.618) % 1) - 0.5;
    return drawKitPart(
      insect,
      {
        x: 40 + progress * 1080,
        y: 540 - progress * 200 + lane * (260 + progress * 340),
        scale: (0.4 + progress * 1.7) * (insect === 'fly' ? 1.5 : 1),
        rotation: getRandom() * 50 - 35,
      },
      insect === 'locust' ? '#5c6a1e' : undefined,
    );
  });

const drawLiceCloud = ({ getRandom }: PartContext): string =>
  applyOpacity(
    0.55,
    drawBillows(
      [
        [500, 1090, 60],
        [590, 1060, 70],
        [700, 1090, 56],
      ],
      '#e0c08c',
      '#b08a58',
    ),
  ) +
  drawRepeated(260, () => {
    const progress = Math.sqrt(getRandom());
    const x = 480 + progress * 700 * getRandom() ** 0.7;
    const louse = drawStroke('M-8-5L8 5M-8 5L8-5M0-8V8', '#3a2418', 1.6) + drawCircle(0, 0, 4.5, '#3a2418');
    return applyTransform({ x, y: 1110 - progress * 900 * getRandom() ** 0.5, scale: 0.7 + getRandom() * 0.8 }, louse);
  });

const SORE_POSITIONS: Point[] = [
  [-20, -312],
  [34, -308],
  [8, -348],
  [-14, -294],
  [26, -292],
];

const drawSoreMagician = ({ options }: PartContext): string =>
  drawKitPart(`${options.person} shrugging crying`, {}) +
  SORE_POSITIONS.map(([x, y]) => drawCircle(x, y, 7, '#d8404a') + drawCircle(x - 1, y - 1, 3, '#f8b0a8')).join('');

function drawAshPlume({ getRandom }: PartContext): string {
  const billows = Array.from({ length: 26 }, (_, index): Billow => {
    const radius = 14 + index * 3.6;
    return [500 + index * 26, 590 - Math.sqrt(index) * 78 + (getRandom() - 0.5) * radius * 1.6, radius];
  });
  return (
    applyOpacity(0.9, drawBillows(billows, '#77707c', '#4c4658')) +
    drawRepeated(150, () =>
      drawCircle(620 + getRandom() * 580, 240 + getRandom() * 380, 2 + getRandom() * 4, '#4c4658', 0.7),
    )
  );
}

const drawHailstorm = ({ getRandom }: PartContext): string =>
  applyTransform({ x: 720, y: 800, scale: 1.5 }, drawLightning()) +
  applyTransform({ x: 1060, y: 640, scale: 1.15, isFlipped: true }, drawLightning()) +
  drawRepeated(34, () => {
    const radius = 12 + getRandom() * 20;
    const hailstone =
      drawPath(`M${-radius} 0L0 ${-radius * 6}L${radius} 0Z`, '#dcecff', 0.3) + drawSphere(0, 0, radius, '#e4f2ff');
    return applyTransform({ x: getRandom() * 1200, y: 60 + getRandom() * 860, rotation: 20 }, hailstone);
  }) +
  drawRepeated(46, (index) => drawSphere(getRandom() * 1200, 940 + index * 5.5, 10 + index * 0.4, '#e4f2ff'));

const drawHouseFront = (wallColor: string): string =>
  drawRect(-300, -720, 600, 720, wallColor) +
  applyClip('M-300-720H300V0H-300Z', applyTransform({ scale: 6 }, drawMasonry(-50, -120, 100, 120, wallColor))) +
  drawRect(-324, -750, 648, 44, '#3c2e44', 8) +
  drawGlow(0, -260, 560, '#ffb84d', 0.6) +
  drawRect(-230, -610, 460, 610, '#c8a074') +
  drawRect(-256, -630, 512, 80, '#dcb688', 6) +
  drawRect(-170, -550, 340, 550, createGradient(['#ffb84d', '#fff0b8'])) +
  drawPath('M-170 0H170L300 200H-300Z', '#ffd880', 0.45);

const drawPassoverDoor = (): string =>
  drawRect(0, 1040, 1200, 160, '#4a3c58') +
  applyTransform(
    { x: 760, y: 1060, scale: 1.15 },
    drawHouseFront('#7a6070') +
      drawStroke('M-190-590Q-90-604 0-588T190-592M-200-480Q-206-380-198-270M200-480Q194-380 202-270', '#c01e30', 34) +
      drawKitPart('woman cradling', { x: 60, isFlipped: true, scale: 1.15 }) +
      drawKitPart('girl looking-up', { x: -80, isFlipped: true, scale: 1.15 }),
  );

const drawLightInGoshen = (): string =>
  drawPath('M0 0H1200V1200H0Z', '#07061a', 0.5) +
  applyTransform(
    { x: 890, y: 1020, scale: 0.92 },
    drawHouseFront('#5a4658') +
      drawKitPart('man standing happy', { x: -76, scale: 1.1 }) +
      drawKitPart('woman standing happy', { x: 84, isFlipped: true, scale: 1.1 }) +
      drawKitPart('girl waving', { y: 20, scale: 1.1 }),
  );

const drawRedRiver = ({ getRandom }: PartContext): string =>
  drawPath('M0 800Q600 770 1200 800V1200H0Z', createGradient(['#d8484a', '#8a1830'])) +
  drawRepeated(26, () =>
    drawStroke(`M${getRandom() * 1150} ${830 + getRandom() * 360}q40 12 80 0`, '#f49a8c', 5, 0.6),
  ) +
  drawPath('M0 900Q420 940 590 1200H0Z', '#dcc078') +
  drawRepeated(3, (index) =>
    drawStroke(
      `M${610 - index * 60} ${1010 + index * 22}q${90 + index * 60} ${50 + index * 20} ${180 + index * 120} 0`,
      '#ffc4b4',
      8,
      0.8,
    ),
  ) +
  drawRepeated(7, (index) =>
    applyTransform({ x: 700, y: 1030, rotation: (index - 3) * 24 + 180 }, drawDroplet(0, 100, 15, '#f06a62')),
  );

const drawBroom = (): string =>
  drawRod('M0 0V-210', WOOD, 10) +
  drawSolid(
    'M-10-200L-42-290Q0-304 42-290L10-200Z',
    STRAW,
    drawStroke('M-4-200L-22-300M0-200V-300M4-200L22-300', WOOD, 2),
  );

export const PLAGUE_PARTS: PartTable = {
  'red-river': defineCanvasPart('backdrop', drawRedRiver),
  'lice-cloud': defineCanvasPart('overlay', drawLiceCloud),
  'fly-plague': defineCanvasPart('backdrop', (context) => drawInsectStream('fly', context)),
  'ash-plume': defineCanvasPart('backdrop', drawAshPlume),
  'sore-magician': { width: 220, height: 400, options: { person: ['jannes', 'jambres'] }, draw: drawSoreMagician },
  'egypt-hailstorm': defineCanvasPart('backdrop', drawHailstorm),
  'locust-plague': defineCanvasPart('backdrop', (context) => drawInsectStream('locust', context)),
  'light-in-goshen': defineCanvasPart('overlay', drawLightInGoshen),
  'passover-door': defineCanvasPart('backdrop', drawPassoverDoor),
  'straw-broom': { width: 84, height: 300, draw: drawBroom },
  'exodus-procession': {
    ...defineCanvasPart('backdrop', () =>
      drawProcession(46, { farPoint: [250, 700], nearPoint: [400, 1080], nearScale: 0.72, sway: 270 }),
    ),
    isLuminous: false,
  },
};
