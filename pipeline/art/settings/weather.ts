import { mixColors, parseColor } from '../color';
import { CANVAS_SIZE } from '../part';
import { applyTransform, createGradient, drawCircle, drawRepeated, drawStroke, mapColors } from '../svg';
import type { SettingContext } from './setting';
import { drawCloudBank } from './sky';

/** Turns the greens of `markup` to straw. */
export const applyDrought = (markup: string): string =>
  mapColors(markup, (color) => {
    const [red, green, blue] = parseColor(color);
    return green > red && green > blue ? mixColors(color, '#d29a52', 0.7) : color;
  });

export function drawMist({ lighting, getRandom }: SettingContext): string {
  const channels = parseColor(lighting.cloudColor);
  const fill = createGradient([`rgba(${channels},0.6)`, `rgba(${channels},0)`]);
  return [560, 700, 850].map((y) => drawCloudBank(y, y + 200, fill, getRandom)).join('');
}

function drawRain(count: number, slant: number, getRandom: () => number): string {
  const getCoordinate = (): number => Math.round(getRandom() * CANVAS_SIZE);
  return drawStroke(
    drawRepeated(count, () => `M${getCoordinate()} ${getCoordinate()}l${-slant} 64`),
    '#dcebf7',
    3.5,
    0.42,
  );
}

function drawHail(getRandom: () => number): string {
  const hailstone = drawStroke('M0 0l22-60', '#dcebf7', 9, 0.35) + drawCircle(0, 0, 12, '#f2f8ff');
  return drawRepeated(54, () =>
    applyTransform(
      { x: getRandom() * CANVAS_SIZE, y: 120 + getRandom() * 1060, scale: 0.6 + getRandom() * 0.7 },
      hailstone,
    ),
  );
}

function drawWind(getRandom: () => number): string {
  const gust = drawStroke('M-220 10Q-90-24 40 0T210-30C226-84 140-96 142-48M-150 46Q-40 22 90 44', '#fffaf0', 7, 0.55);
  return drawRepeated(5, (index) =>
    applyTransform(
      { x: 200 + (index % 2) * 560 + getRandom() * 240, y: 130 + index * 95, scale: 0.7 + getRandom() * 0.5 },
      gust,
    ),
  );
}

export function drawWeatherOverlay({ weather, getRandom }: SettingContext): string {
  switch (weather) {
    case 'rain':
      return drawRain(90, 12, getRandom);
    case 'storm':
      return drawRain(100, 30, getRandom);
    case 'hail':
      return drawHail(getRandom);
    case 'wind':
      return drawWind(getRandom);
    default:
      return '';
  }
}
