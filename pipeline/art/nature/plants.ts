// Low plants at the scale of parts, with the origin at the center of the base.
import { shadeColor, tintColor } from '../color';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawFoliage, drawLeaf } from './trees';

export const FLOWER_COLORS = ['#dc4a3d', '#fff4dc', '#f2c24e', '#b476c4'];

export const drawTuft = (color: string): string =>
  drawPath('M-6 0Q-10-18-24-28Q-6-22-2-8Q-2-30 4-42Q8-24 5-8Q12-22 26-26Q12-14 8 0Z', color);

export function drawFlower(color: string): string {
  const petals = drawRepeated(5, (index) => applyTransform({ rotation: index * 72 }, drawEllipse(0, -9, 7, 9, color)));
  return (
    drawStroke('M0 0Q-4-24 2-48', '#3f7a45', 4) +
    drawPath('M0-6Q6-28 22-28Q18-10 0-6Z', '#3f7a45') +
    applyTransform({ x: 2, y: -52 }, petals + drawCircle(0, 0, 5, '#8a5a24'))
  );
}

export const drawBush = (color: string, getRandom: () => number): string =>
  drawFoliage([0, -92, 84, 66], shadeColor(color, 0.18), getRandom) +
  drawFoliage([-62, -48, 70, 48], shadeColor(color, 0.06), getRandom) +
  drawFoliage([58, -46, 74, 46], color, getRandom);

export const drawFern = (color: string): string =>
  [-165, -15, -138, -42, -112, -68, -90]
    .map((rotation, index) =>
      applyTransform({ rotation, scale: 1 + index * 0.08 }, drawLeaf(shadeColor(color, 0.24 - index * 0.04))),
    )
    .join('');

export function drawThorns(color: string): string {
  const spines = 'M-8-40l-26-8l24-10ZM-4-70l26-16l-22-4ZM4-106l-20-22l28 6ZM24-134l28 2l-18-16ZM46-158l-2-28l18 18Z';
  const cane = drawStroke('M0 0Q-24-120 78-176', color, 8) + drawPath(spines, color);
  return [-14, 16, 44]
    .map(
      (rotation) =>
        applyTransform({ rotation }, cane) + applyTransform({ rotation: -rotation, scale: 0.9, isFlipped: true }, cane),
    )
    .join('');
}

export function drawReeds(color: string, getRandom: () => number): string {
  return drawRepeated(13, (index) => {
    const height = Math.round(170 + getRandom() * 130);
    const lean = Math.round((index - 6) * 6 + (getRandom() - 0.5) * 50);
    const blade = drawPath(
      `M-6 0Q-4 ${-height * 0.6} ${lean} ${-height}Q10 ${-height * 0.6} 7 0Z`,
      shadeColor(color, getRandom() * 0.35),
    );
    const head = index % 3 ? '' : drawStroke(`M${lean * 0.7} ${-height * 0.86}L${lean} ${-height}`, '#7a4c2c', 13);
    return applyTransform({ x: (index - 6) * 12 }, blade + head);
  });
}

export function drawPapyrus(color: string): string {
  const stem =
    drawStroke('M0 0V-230', shadeColor(color, 0.2), 6) +
    drawPath('M0-216Q-10-250-44-272Q0-306 44-272Q10-250 0-216Z', color) +
    drawStroke('M-42-273Q0-304 42-273', tintColor(color, 0.45), 6);
  return drawRepeated(5, (index) =>
    applyTransform({ x: (index - 2) * 12, rotation: (index - 2) * 11, scale: index % 2 ? 0.76 : 1 }, stem),
  );
}

export function drawGrainStalk(color: string): string {
  const kernels = drawRepeated(4, (index) => `M6 ${-96 - index * 14}q-16-6-13-22q13 4 13 22q16-6 14-22q-14 4-14 22Z`);
  return drawStroke('M0 0Q6-60 6-176', shadeColor(color, 0.1), 3) + drawPath(kernels, color);
}

export function drawGrapeCluster(color = '#6a3c86'): string {
  return drawRepeated(3, (level) =>
    drawRepeated(3 - level, (index) =>
      drawCircle((index - (2 - level) / 2) * 17, level * 16, 11, tintColor(color, ((index + level) % 2) * 0.16)),
    ),
  );
}

export function drawVine(getRandom: () => number, leafColor = '#5a9a48'): string {
  return (
    drawStroke('M-130 0V-270M130 0V-270M-156-240H156', '#a07c50', 10) +
    drawStroke('M0-4Q-30-70 4-120T-6-230M4-140Q50-200 100-230M0-170Q-50-210-100-232', '#66432e', 16) +
    [-105, 105, 0]
      .map((x, index) =>
        drawFoliage([x, -258 - index * 6, 72, 48], shadeColor(leafColor, 0.2 - index * 0.1), getRandom),
      )
      .join('') +
    [-112, -48, 52, 116]
      .map((x) => applyTransform({ x, y: -216 + getRandom() * 18, scale: 1.1 }, drawGrapeCluster()))
      .join('')
  );
}

export const drawLotus = (): string =>
  drawEllipse(0, 0, 56, 12, '#3f8a5c') +
  [-60, 60, -30, 30, 0]
    .map((rotation, index) =>
      applyTransform({ rotation }, drawPath('M0 0Q-16-22 0-46Q16-22 0 0Z', index < 2 ? '#e89ab0' : '#fde3e6')),
    )
    .join('');
