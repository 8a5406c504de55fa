// Shapes that several Genesis showpieces share.
import { mixColors, shadeColor, tintColor, tintWater } from '../../color';
import { drawRadial } from '../../materials/ornaments';
import { drawFlower, drawTuft, FLOWER_COLORS } from '../../nature/plants';
import { drawRays, drawSparkle } from '../../nature/skyShapes';
import { drawLeaf } from '../../nature/trees';
import { CANVAS_SIZE, type Part } from '../../part';
import { drawPaperLayer } from '../../settings/terrain';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../../svg';

export type Position = readonly [x: number, y: number, scale?: number, rotation?: number];

export const BLOSSOM_COLORS = ['#f0527a', '#ffc53d', '#b06fe0', '#ff8a3d', '#fff4dc'];
export const RAINBOW_COLORS = ['#ea4a4a', '#f78f35', '#ffd84d', '#62c05f', '#3fa9e6', '#5566cc', '#9a62d0'];

export const createBackdrop = (draw: Part['draw'], options?: Part['options']): Part => ({
  width: CANVAS_SIZE,
  height: CANVAS_SIZE,
  layer: 'backdrop',
  isLuminous: true,
  options,
  draw,
});

export const createOverlay = (draw: Part['draw']): Part => ({ ...createBackdrop(draw), layer: 'overlay' });

export const drawAtPositions = (positions: readonly Position[], drawItem: (index: number) => string): string =>
  positions
    .map(([x, y, scale, rotation], index) => applyTransform({ x, y, scale, rotation }, drawItem(index)))
    .join('');

/** Draws `body` and its reflection about the vertical center line of the canvas. */
export const drawOnBothSides = (body: string): string =>
  body + applyTransform({ x: CANVAS_SIZE, isFlipped: true }, body);

export const drawGradientSky = (colors: readonly string[], height = CANVAS_SIZE): string =>
  drawRect(0, 0, CANVAS_SIZE, height, createGradient(colors));

export const drawHalo = (x: number, y: number, radius: number, color = '#fff3b8'): string =>
  applyTransform({ x, y }, drawRays(26, radius * 2.4, 360, color, 0.7)) +
  drawRepeated(5, (index) => drawCircle(x, y, radius * (1 - index * 0.16), color, 0.22)) +
  drawGlow(x, y, radius * 0.8, '#fffdf0', 0.9);

export const drawSparkleField = (
  count: number,
  [x, y, width, height]: readonly number[],
  getRandom: () => number,
): string =>
  drawRepeated(count, (index) =>
    drawSparkle(
      x + getRandom() * width,
      y + getRandom() * height,
      7 + getRandom() * 17,
      index % 3 ? '#fffbe6' : '#ffd96a',
    ),
  );

/** A row of curling waves whose troughs lie on `y`, filled to the bottom of the canvas. */
export function drawWaveRow(y: number, wavelength: number, color: string, foamColor = tintWater(color, 0.75)): string {
  const scale = wavelength / 200;
  const waveCount = Math.ceil(CANVAS_SIZE / wavelength) + 1;
  const crests = 'c56 0 60-84 126-84c40 0 58 32 42 50c-4-22-38-22-38 2c0 24 36 32 70 32'.repeat(waveCount);
  const ripples = drawRepeated(
    waveCount,
    (index) => `M${index * 200 + 40} 14q42-14 60-62M${index * 200 + 82} 22q20-10 28-34`,
  );
  return applyTransform(
    { x: -((y * 7) % wavelength), y, scale },
    drawPath(`M0 0${crests}V${(CANVAS_SIZE - y) / scale + 10}H0Z`, createGradient([color, shadeColor(color, 0.3)])) +
      drawStroke(ripples, foamColor, 3.5, 0.35) +
      drawStroke(`M0 0${crests}`, foamColor, 7),
  );
}

/** Rows of waves from `topY` down, larger and darker toward the viewer. */
export const drawWaveRows = (
  topY: number,
  rowCount: number,
  [farColor, nearColor]: readonly string[],
  foamColor?: string,
): string =>
  drawRepeated(rowCount, (index) => {
    const ratio = index / (rowCount - 1);
    const y = Math.round(topY + (1190 - topY) * ratio ** 1.25);
    return drawWaveRow(y, 110 + ratio * 190, mixColors(farColor, nearColor, ratio), foamColor);
  });

/** A flower head of radius 64, centered on the origin. */
export const drawBlossom = (color: string): string =>
  drawRadial(
    7,
    drawPath('M0 0C-40-30-22-66 0-64C22-66 40-30 0 0Z', color) +
      drawPath('M0 0C-16-18-10-40 0-42C10-40 16-18 0 0Z', tintColor(color, 0.45)),
  ) +
  drawCircle(0, 0, 16, '#b8642a') +
  drawRadial(6, drawCircle(0, -9, 3, '#ffe08a'));

export const drawTallFlower = (color: string): string =>
  drawStroke('M0 0Q-16-90 0-180', '#2f7d4a', 9) +
  drawAtPositions(
    [
      [-6, -40, 0.8, -140],
      [-6, -70, 0.75, -35],
    ],
    () => drawLeaf('#4fae5a'),
  ) +
  applyTransform({ y: -180, scale: 0.85 }, drawBlossom(color));

/** A broad leaf 420 long that points up from the origin. */
export const drawBroadLeaf = (color: string): string =>
  drawPath('M0 0C-120-90-104-290 0-420C104-290 120-90 0 0Z', color) +
  drawPath('M0-420C104-290 120-90 0 0Z', shadeColor(color, 0.14)) +
  drawStroke(
    `M0 0V-380${drawRepeated(5, (index) => `M${index * 7 - 62} ${-120 - index * 52}L0 ${-60 - index * 58}L${62 - index * 7} ${-120 - index * 52}`)}`,
    tintColor(color, 0.3),
    4,
  );

/** Three layers of flowering grass from `topY` to the bottom of the canvas. */
export function drawMeadow(topY: number, getRandom: () => number, colors = ['#9fd36a', '#74c05a', '#4fa852']): string {
  const depth = CANVAS_SIZE - topY;
  const layers = colors.map((color, index) => {
    const y = topY + index * depth * 0.26;
    return drawPaperLayer(`M-20 ${y}Q300 ${y + (index % 2 ? 50 : -50)} 620 ${y}T1220 ${y}`, color);
  });
  const plants = drawRepeated(70, (index) => {
    const transform = {
      x: getRandom() * CANVAS_SIZE,
      y: topY + 50 + (index / 70) * (depth - 50),
      scale: 0.35 + index / 100,
    };
    return applyTransform(
      transform,
      index % 3 ? drawFlower(FLOWER_COLORS[index % 4]) : drawTuft(shadeColor(colors[2])),
    );
  });
  return layers.join('') + plants;
}

export const drawRain = (count: number, height: number, getRandom: () => number): string =>
  drawStroke(
    drawRepeated(count, () => `M${Math.round(getRandom() * 1260)} ${Math.round(getRandom() * height)}l-18 56`),
    '#dcecff',
    4,
    0.5,
  );
