import { tintColor } from '../color';
import { applyTransform, drawCircle, drawGlow, drawPath, drawRepeated } from '../svg';
import { drawBillow } from './skyShapes';

const FLAME_OUTLINE =
  'M0 0C-62-6-76-70-42-122C-38-96-28-90-22-92C-36-150-6-186 10-232C14-186 52-160 44-106C54-110 58-120 60-134C88-70 62-4 0 0Z';
const FLAME_LAYERS = [
  ['#d8432b', 1],
  ['#f58a2c', 0.78],
  ['#ffd15c', 0.54],
  ['#fff6d6', 0.28],
] as const;

const drawFlames = (color: string): string =>
  applyTransform({ x: -40, scale: 0.7, rotation: -22, isFlipped: true }, drawPath(FLAME_OUTLINE, color)) +
  applyTransform({ x: 40, scale: 0.7, rotation: 22 }, drawPath(FLAME_OUTLINE, color)) +
  drawPath(FLAME_OUTLINE, color);

const drawSparks = (width: number, height: number, getRandom: () => number): string =>
  drawRepeated(9, () =>
    drawCircle((getRandom() - 0.5) * width, -height * (0.5 + getRandom() * 0.6), 2 + getRandom() * 3, '#ffd15c'),
  );

/** A fire 240 wide and 232 high. */
export const drawFire = (getRandom: () => number): string =>
  drawGlow(0, -90, 280, '#ffb84d', 0.55) +
  FLAME_LAYERS.map(([color, scale]) => applyTransform({ scale }, drawFlames(color))).join('') +
  drawSparks(220, 250, getRandom);

export function drawFirePillar(getRandom: () => number): string {
  const layers = FLAME_LAYERS.map(([color, scale]) => {
    const step = 84 * scale;
    return drawRepeated(Math.round((690 - scale * 130) / step), (index) =>
      applyTransform(
        { x: Math.sin((index * step) / 90) * 9, y: -index * step, scale: scale * 0.86, isFlipped: index % 2 === 1 },
        drawFlames(color),
      ),
    );
  });
  return drawGlow(0, -320, 480, '#ffb84d', 0.6) + layers.join('') + drawSparks(320, 640, getRandom);
}

export function drawCloudPillar(color: string, getRandom: () => number): string {
  const billows = drawRepeated(13, (index) => {
    const radius = 40 + index * 1.6 + Math.max(0, index - 9) * 9;
    const y = -36 - index * 48;
    const x = Math.sin(index * 0.8) * 10;
    return [-0.75, 0.75, 0]
      .map((side) => drawBillow(x + side * radius, y + getRandom() * 24, radius * (0.85 + getRandom() * 0.25), color))
      .join('');
  });
  return drawGlow(0, -360, 420, '#fff0b8', 0.6) + billows;
}

export const drawSmoke = (color: string): string =>
  drawRepeated(11, (index) =>
    drawBillow(
      Math.sin(index * 0.9) * (8 + index * 3),
      -14 - index * 18 - index * index * 1.2,
      14 + index * 4.6,
      tintColor(color, index * 0.04),
    ),
  );
