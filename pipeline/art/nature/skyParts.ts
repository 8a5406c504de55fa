import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawGlow, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawCloud, drawCrescent, drawLightning, drawSparkle } from './skyShapes';

const RAINBOW_COLORS = ['#d9534f', '#ee8f3e', '#f5cd5c', '#6fb177', '#4f9bc4', '#6a62b0'];
const SKY_PART = { anchor: 'air', layer: 'sky', isLuminous: true } as const;

function drawRayedSun(color: string): string {
  const rays = drawRepeated(16, (index) =>
    applyTransform({ rotation: index * 22.5 }, drawPath(`M-18-92L0 ${index % 2 ? -130 : -150}L18-92Z`, '#f6a93b')),
  );
  return (
    drawGlow(0, 0, 300, '#ffe9a6', 0.7) + rays + drawCircle(0, 0, 98, color) + drawCircle(0, 0, 76, '#fff3c0', 0.6)
  );
}

function drawWeatherCloud(kind: string, color: string | undefined): string {
  if (kind === 'fair') return drawCloud(color ?? '#fffaf0');
  const drops = drawRepeated(18, (index) => `M${index * 15 - 125} ${14 + (index % 3) * 48}l-8 30`);
  return (kind === 'raining' ? drawStroke(drops, '#8fc4e6', 5) : '') + drawCloud(color ?? '#737c98');
}

export const SKY_PARTS: PartTable = {
  sun: {
    ...SKY_PART,
    width: 300,
    height: 300,
    draw: ({ color = '#ffd45e' }) => applyTransform({ y: -150 }, drawRayedSun(color)),
  },
  moon: {
    ...SKY_PART,
    width: 210,
    height: 210,
    options: { phase: ['crescent', 'full'] },
    draw: ({ options }) =>
      options.phase === 'crescent'
        ? drawCrescent(20, -105, 105)
        : drawGlow(0, -105, 280, '#cdd6ff', 0.5) +
          drawCircle(0, -105, 105, '#fff3cf') +
          drawCircle(-34, -136, 22, '#eadcb4') +
          drawCircle(36, -84, 28, '#eadcb4') +
          drawCircle(-28, -58, 12, '#eadcb4'),
  },
  star: {
    ...SKY_PART,
    width: 120,
    height: 120,
    draw: ({ color = '#ffe28a' }) => drawGlow(0, -60, 90, color, 0.5) + drawSparkle(0, -60, 60, color),
  },
  stars: {
    ...SKY_PART,
    width: 900,
    height: 440,
    draw: ({ getRandom, color = '#ffe9a6' }) =>
      drawRepeated(54, (index) =>
        drawSparkle(
          ((index % 9) + getRandom()) * 96 - 432,
          -20 - (Math.floor(index / 9) + getRandom()) * 68,
          7 + getRandom() ** 3 * 28,
          color,
        ),
      ),
  },
  rainbow: {
    ...SKY_PART,
    width: 1120,
    height: 560,
    draw: () =>
      RAINBOW_COLORS.map((color, index) => {
        const radius = 544 - index * 31;
        return drawStroke(`M${-radius} 130V0A${radius} ${radius} 0 0 1 ${radius} 0V130`, color, 32);
      }).join(''),
  },
  cloud: {
    anchor: 'air',
    width: 330,
    height: 105,
    options: { kind: ['fair', 'dark', 'raining'] },
    draw: ({ options, color }) => drawWeatherCloud(options.kind, color),
  },
  lightning: {
    anchor: 'air',
    isLuminous: true,
    isTranslucent: true,
    width: 110,
    height: 340,
    draw: () => applyTransform({ scale: 0.65 }, drawLightning()),
  },
};
