import { CANVAS_SIZE } from '../part';
import type { Part, PartContext, PartTable } from '../part';
import { applyTransform, createGradient, drawCircle, drawEllipse, drawGlow, drawPath, drawRepeated } from '../svg';
import { drawCloudPillar, drawFire, drawFirePillar, drawSmoke } from './fire';
import { drawBillows, drawCloud, drawCurl, drawRays, drawSparkle, drawSun } from './skyShapes';
import type { Billow } from './skyShapes';

const LIGHT_COLOR = '#ffe9a0';
const LIGHT_CORE_COLOR = '#fffbe8';
const LIGHT_PART = { isLuminous: true, isTranslucent: true } as const;

const drawSparkles = (width: number, height: number, getRandom: () => number): string =>
  drawRepeated(10, (index) =>
    drawSparkle(
      ((index + getRandom()) / 10 - 0.5) * width,
      (getRandom() - 0.5) * height,
      8 + getRandom() * 13,
      LIGHT_CORE_COLOR,
    ),
  );

function drawPartedClouds(): string {
  const half =
    applyTransform({ x: 330, y: 10, scale: 1.3 }, drawCloud('#f6cf8e')) +
    applyTransform({ x: 260, y: 84, scale: 1.05 }, drawCloud('#fff3d6'));
  return half + applyTransform({ isFlipped: true, y: 14 }, half);
}

/** Each form is drawn about its source of light, at the origin. */
const LIGHT_FORMS: Record<string, (color: string) => string> = {
  rays: (color) =>
    applyTransform({ y: -260 }, drawRays(8, 1300, 92, color, 0.95)) +
    drawGlow(0, -150, 460, color, 1) +
    drawGlow(0, -170, 300, LIGHT_CORE_COLOR, 1),
  opening: (color) =>
    drawRays(7, 1100, 100, color, 0.85) +
    drawGlow(0, 0, 400, color, 1) +
    drawGlow(0, 0, 210, LIGHT_CORE_COLOR, 1) +
    drawPartedClouds(),
  burst: (color) =>
    drawRays(20, 900, 360, color, 0.8) +
    drawGlow(0, 0, 340, color, 1) +
    applyTransform({ rotation: 45 }, drawSparkle(0, 0, 105, '#fff3c4')) +
    drawSparkle(0, 0, 150, LIGHT_CORE_COLOR),
  rings: (color) =>
    drawRays(28, 620, 360, color, 0.6) +
    drawSun(0, 0, 118, color) +
    drawCircle(0, 0, 88, '#fff3c4') +
    drawSparkle(0, 0, 140, '#ffffff'),
};

function drawGloryCloud({ getRandom, color = '#fff8e6' }: PartContext): string {
  const createTier = (count: number, y: number, radius: number): Billow[] =>
    Array.from({ length: count }, (_, index) => {
      const offset = index - (count - 1) / 2;
      const billowRadius = radius * (1 - (Math.abs(offset) / count) * 1.1) * (0.9 + getRandom() * 0.25);
      return [offset * radius * 1.05, y - billowRadius, billowRadius];
    });
  const frontTier = createTier(7, -6, 58);
  return (
    applyTransform({ y: -110 }, drawRays(20, 520, 360, LIGHT_COLOR, 0.8) + drawGlow(0, 0, 380, LIGHT_COLOR, 0.9)) +
    drawBillows(createTier(5, -92, 72), '#fbd888', '#eeb560') +
    drawBillows(createTier(7, -46, 70), '#ffeab8', '#f3c674') +
    drawBillows(frontTier, color, '#f3d08c') +
    [1, 3, 5].map((index) => drawCurl(frontTier[index], '#f3d08c')).join('') +
    applyTransform({ y: -130 }, drawSparkles(560, 300, getRandom))
  );
}

const BUBBLE_FILLS: Record<string, string[]> = {
  day: ['#bfe2ee', '#fdf3d4', '#f3dca4'],
  night: ['#232c68', '#4a4c98', '#7a6cb0'],
  golden: ['#ffe08e', '#fff6d8', '#f8d488'],
};

function drawBubble({ options }: PartContext): string {
  const drawRim = (radius: number, color: string): string =>
    drawRepeated(18, (index) =>
      drawCircle(Math.cos((index * Math.PI) / 9) * 290, -255 + Math.sin((index * Math.PI) / 9) * 192, radius, color),
    );
  const drawTrail = (padding: number, color: string): string =>
    drawCircle(-236, -14, 27 + padding, color) + drawCircle(-278, 40, 16 + padding, color);
  return (
    drawRim(63, '#e3b959') +
    drawTrail(5, '#e3b959') +
    drawRim(57, '#fffcf4') +
    drawTrail(0, '#fffcf4') +
    drawEllipse(0, -255, 316, 218, createGradient(BUBBLE_FILLS[options.sky]))
  );
}

const DREAM: Part = {
  anchor: 'air',
  isLuminous: true,
  hasCanvasScale: true,
  width: 706,
  height: 510,
  interior: { width: 470, height: 330, baseY: -95 },
  options: { sky: Object.keys(BUBBLE_FILLS) },
  draw: drawBubble,
};

export const EFFECT_PARTS: PartTable = {
  light: {
    ...LIGHT_PART,
    anchor: 'air',
    hasCanvasScale: true,
    width: 300,
    height: 300,
    defaultYPercent: 14,
    options: { form: Object.keys(LIGHT_FORMS) },
    draw: ({ options, getRandom, color = LIGHT_COLOR }) =>
      applyTransform({ y: -150 }, LIGHT_FORMS[options.form](color)) + drawSparkles(560, 380, getRandom),
  },
  'light-beam': {
    ...LIGHT_PART,
    width: 340,
    height: 500,
    draw: ({ getRandom, color = LIGHT_COLOR }) =>
      [190, 140, 84]
        .map((radius) =>
          drawPath(
            `M${-radius} 0L${-radius * 0.45}-760V-3000H${radius * 0.45}V-760L${radius} 0A${radius} ${radius * 0.16} 0 0 1 ${-radius} 0Z`,
            color,
            0.3,
          ),
        )
        .join('') + applyTransform({ y: -340 }, drawSparkles(260, 520, getRandom)),
  },
  glow: {
    ...LIGHT_PART,
    width: 400,
    height: 400,
    draw: ({ color = LIGHT_COLOR }) =>
      applyTransform({ y: -220 }, drawRays(18, 420, 360, color, 0.8) + drawGlow(0, 0, 320, color, 0.95)),
  },
  sparkles: {
    ...LIGHT_PART,
    anchor: 'air',
    width: 280,
    height: 220,
    draw: ({ getRandom }) => applyTransform({ y: -110 }, drawSparkles(280, 220, getRandom)),
  },
  'glory-cloud': { ...LIGHT_PART, anchor: 'air', width: 490, height: 240, draw: drawGloryCloud },
  'pillar-of-cloud': {
    ...LIGHT_PART,
    width: 540,
    height: 1400,
    draw: ({ getRandom, color = '#fdf6ea' }) => applyTransform({ scale: 2 }, drawCloudPillar(color, getRandom)),
  },
  'pillar-of-fire': {
    ...LIGHT_PART,
    width: 440,
    height: 1400,
    draw: ({ getRandom }) => applyTransform({ scale: 2 }, drawFirePillar(getRandom)),
  },
  fire: {
    ...LIGHT_PART,
    width: 170,
    height: 165,
    draw: ({ getRandom }) => applyTransform({ scale: 0.7 }, drawFire(getRandom)),
  },
  smoke: {
    isTranslucent: true,
    width: 170,
    height: 380,
    draw: ({ getRandom, color = '#b4aebc' }) => drawSmoke(color, getRandom),
  },
  gloom: {
    ...LIGHT_PART,
    layer: 'overlay',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    draw: ({ color = '#14122c' }) =>
      drawRepeated(4, (index) =>
        drawPath(
          `M0 0H1200V1200H0ZM600 ${270 - index * 80}a${450 + index * 80} ${450 + index * 80} 0 1 0 1 0Z`,
          color,
          0.24,
        ),
      ),
  },
  dream: DREAM,
};
