import { mixColors, shadeColor } from '../color';
import type { Hour, Weather } from '../composer/vocabulary';
import { drawCloud, drawCrescent, drawLightning, drawSparkle, drawSun } from '../nature/skyShapes';
import { CANVAS_SIZE } from '../part';
import { applyTransform, createGradient, drawCircle, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { HORIZON_Y, isDark } from './setting';
import type { SettingContext } from './setting';

const SUNS: Partial<Record<Hour, { y: number; radius: number; color: string }>> = {
  dawn: { y: 370, radius: 78, color: '#fff0c0' },
  morning: { y: 200, radius: 62, color: '#fff6cf' },
  noon: { y: 110, radius: 62, color: '#fffbe2' },
  afternoon: { y: 250, radius: 70, color: '#fff0b4' },
  sunset: { y: 370, radius: 96, color: '#ffe09a' },
};
const OVERCAST_WEATHERS: readonly Weather[] = ['cloudy', 'rain', 'storm', 'hail', 'darkness'];

export function drawStarField(count: number, height: number, getRandom: () => number): string {
  return drawRepeated(count, (index) => {
    const x = getRandom() * CANVAS_SIZE;
    const galaxyY = height * 0.8 - x * 0.4 + (getRandom() + getRandom() - 1) * 170;
    const y = index < 90 ? getRandom() * height : galaxyY;
    return index % 11 === 0
      ? drawSparkle(x, y, 9 + getRandom() * 14, '#ffe9a6')
      : drawCircle(x, y, 1.5 + getRandom() * 2, index % 2 ? '#fff3cf' : '#aab4e6');
  });
}

/** A full-width scalloped band between `y` and `edgeY`, which bulges away from `edgeY`. */
export function drawCloudBank(y: number, edgeY: number, fill: string, getRandom: () => number): string {
  const sweepFlag = edgeY > y ? 1 : 0;
  const phase = getRandom() * 6;
  let outline = `M-80 ${edgeY}V${y}`;
  for (let x = -80; x < CANVAS_SIZE;) {
    const step = 90 + Math.round(getRandom() * 130);
    x += step;
    outline += `A${step * 0.6} ${step * 0.52} 0 0 ${sweepFlag} ${x} ${Math.round(y + Math.sin(phase + x / 210) * 55)}`;
  }
  return drawPath(`${outline}V${edgeY}Z`, fill);
}

function drawOvercast({ weather, lighting, frameSide, getRandom }: SettingContext): string {
  const hasLightning = weather === 'storm' || weather === 'hail';
  const lightning = hasLightning
    ? applyTransform({ x: frameSide === 'left' ? 960 : 240, y: 620 }, drawLightning())
    : '';
  const shadeStep = weather === 'cloudy' ? 0.05 : 0.17;
  const drawBank = (index: number): string =>
    drawCloudBank(280 - index * 110, -200, shadeColor(lighting.cloudColor, index * shadeStep), getRandom);
  return drawBank(0) + lightning + drawBank(1) + drawBank(2);
}

function drawBirds(x: number, color: string, getRandom: () => number): string {
  return drawRepeated(Math.floor(getRandom() * 6), (index) =>
    applyTransform(
      { x: x + index * 44, y: 230 + getRandom() * 90, scale: 0.6 + getRandom() * 0.4 },
      drawStroke('M-20-4Q-9-14 0 0Q9-14 20-4', color, 4),
    ),
  );
}

function drawFairSky(context: SettingContext): string {
  const { hour, weather, lighting, isSkyOccupied, getRandom } = context;
  const side = context.frameSide === 'left' ? 1 : -1;
  const sunX = 600 + side * (200 + getRandom() * 200);
  const sun = SUNS[hour];
  if (weather === 'drought' && sun) return isSkyOccupied ? '' : drawSun(sunX, 210, 110, '#fff6d0');
  const starCount = weather === 'starry' ? 260 : hour === 'night' ? 70 : 24;
  const stars = isDark(context) ? drawStarField(starCount, HORIZON_Y - 100, getRandom) : '';
  if (weather === 'starry') return stars;
  const bankFill = createGradient([mixColors(lighting.skyColors[2], lighting.cloudColor, 0.65), lighting.skyColors[3]]);
  const bank = drawCloudBank(450, HORIZON_Y + 20, bankFill, getRandom);
  if (isSkyOccupied) return stars + bank;
  const drawCloudAt = (x: number, y: number, scale: number): string =>
    applyTransform({ x, y: y + getRandom() * 60, scale, isFlipped: getRandom() < 0.5 }, drawCloud(lighting.cloudColor));
  if (!sun) return stars + bank + drawCrescent(sunX, 170, 56);
  return (
    bank +
    drawSun(sunX, sun.y, sun.radius, sun.color) +
    drawCloudAt(600 - side * (240 + getRandom() * 220), 150, 1 + getRandom() * 0.4) +
    drawCloudAt(sunX + side * 130, 270, 0.7) +
    drawBirds(500 - side * 80, shadeColor(lighting.skyColors[0], 0.4), getRandom)
  );
}

export function drawSky(context: SettingContext): string {
  const { skyColors } = context.lighting;
  return (
    drawRect(0, HORIZON_Y - 40, CANVAS_SIZE, CANVAS_SIZE, skyColors[3]) +
    drawRect(0, 0, CANVAS_SIZE, HORIZON_Y, createGradient(skyColors)) +
    (OVERCAST_WEATHERS.includes(context.weather) ? drawOvercast(context) : drawFairSky(context))
  );
}
