import { mixColors, tintColor } from '../color';
import { applyOpacity, applyTransform, drawCircle, drawGlow, drawPath, drawRepeated } from '../svg';
import { drawBillows, drawCloud, drawCurl } from './skyShapes';
import type { Billow } from './skyShapes';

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

/** A winding column of billows whose radius grows from `baseRadius` to `topRadius`. */
function createPlume(height: number, baseRadius: number, topRadius: number, getRandom: () => number): Billow[] {
  const billows: Billow[] = [];
  for (let y = baseRadius; y < height - topRadius;) {
    const radius = baseRadius + ((topRadius - baseRadius) * y) / height;
    const side = billows.length % 2 ? 1 : -1;
    billows.push([
      (Math.sin(y / 70) * 0.35 + side * (0.4 + getRandom() * 0.4)) * radius,
      -y,
      radius * (0.75 + getRandom() * 0.4),
    ]);
    y += radius * 0.45;
  }
  return billows;
}

function drawPlume(billows: Billow[], color: string, rimColor: string): string {
  const curls = billows.filter((_, index) => index % 5 === 3).map((billow) => drawCurl(billow, rimColor));
  return drawBillows(billows, color, rimColor) + curls.join('');
}

export function drawCloudPillar(color: string, getRandom: () => number): string {
  const drawWisp = (x: number, y: number, scale: number): string =>
    applyTransform({ x, y, scale, isFlipped: x < 0 }, drawCloud(color));
  return (
    drawGlow(0, -360, 420, '#ffe9a0', 0.7) +
    drawWisp(-90, -610, 0.85) +
    drawWisp(100, -590, 0.8) +
    drawPlume(createPlume(720, 46, 66, getRandom), color, mixColors(color, '#e0a850', 0.45)) +
    drawWisp(0, 6, 0.8) +
    drawWisp(-78, -400, 0.42) +
    drawWisp(76, -230, 0.38)
  );
}

export const drawSmoke = (color: string, getRandom: () => number): string =>
  applyOpacity(0.85, drawPlume(createPlume(400, 12, 56, getRandom), tintColor(color, 0.3), color));
