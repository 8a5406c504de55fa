import { shadeColor, tintWater } from '../color';
import { drawRock } from '../nature/landforms';
import { drawLotus, drawPapyrus, drawReeds, drawTuft } from '../nature/plants';
import { drawRays } from '../nature/skyShapes';
import { applyTransform, createGradient, drawCircle, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawGreenHills } from './countryside';
import {
  drawBough,
  drawDryGround,
  drawMountainRange,
  drawOnBothSides,
  drawPalmGrove,
  drawPebbles,
  drawRockyCorners,
  GRASS_COLOR,
  SAND_COLOR,
} from './dressing';
import { drawPyramids } from './egypt';
import type { Setting, SettingContext, SettingTable } from './setting';
import { applyHaze, createRidge, scatterItems } from './terrain';

const FOAM_COLOR = '#f0faf5';
const OPEN_WATER: Pick<Setting, 'waterRows' | 'baselines'> = {
  waterRows: ['front', 'middle', 'back', 'far', 'water'],
  baselines: { water: 950 },
};
const RIVER_BANKS: Pick<Setting, 'waterRows' | 'baselines'> = {
  waterRows: ['water'],
  baselines: { front: 1125, middle: 1050, back: 745, far: 722, water: 915 },
};

function drawWave({ getRandom }: SettingContext, y: number, length: number, steepness: number, color: string): string {
  const crests = drawRepeated(
    Math.ceil(1300 / length) + 1,
    () => `c${length * 0.1} ${length * steepness} ${length * 0.7} ${length * steepness} ${length} 0`,
  );
  const edge = `M${Math.round(-100 - getRandom() * length)} ${y}${crests}`;
  const fill = createGradient([tintWater(color, 0.14), shadeColor(color, 0.16), shadeColor(color, 0.3)]);
  return drawPath(`${edge}V${y + 260}H-100Z`, fill) + drawStroke(edge, tintWater(color, 0.6), 2 + length / 50);
}

export function drawSea(
  context: SettingContext,
  topY: number,
  isRough = context.weather === 'storm' || context.weather === 'wind',
): string {
  const { waterColor } = context;
  const waves = drawRepeated(6, (index) => {
    const color = shadeColor(tintWater(waterColor, Math.max(0, 0.3 - index * 0.1)), Math.max(0, index - 2) * 0.09);
    return drawWave(
      context,
      topY + 20 + (1120 - topY) * (index / 5.4) ** 1.3,
      (isRough ? 130 : 70) + index * 30,
      isRough ? 0.36 : 0.17,
      color,
    );
  });
  return drawRect(0, topY, 1200, 200, tintWater(waterColor, 0.42)) + waves;
}

function drawRiver(context: SettingContext, bankColor: string): string {
  const { waterColor } = context;
  return (
    createRidge(context, 700, 8, applyHaze(context, bankColor, 0.15)).markup +
    createRidge(context, 768, 8, tintWater(waterColor, 0.34)).markup +
    drawWave(context, 820, 110, 0.12, tintWater(waterColor, 0.16)) +
    drawWave(context, 900, 150, 0.12, waterColor) +
    scatterItems(context, 9, [790, 970], () => drawStroke('M-50 0H30M54 0H70', tintWater(waterColor, 0.65), 7)) +
    createRidge(context, 996, 14, '#e6cf98').markup +
    createRidge(context, 1024, 12, bankColor).markup +
    scatterItems(context, 12, [1060, 1190], () => drawTuft(shadeColor(GRASS_COLOR, 0.2)))
  );
}

const drawSmallFish = (color: string): string =>
  drawPath('M34 0Q6-24-22-4L-40-16L-35 0L-40 16L-22 4Q6 24 34 0Z', color) + drawCircle(20, -3, 3, '#1e2a4a');

/** A wall of water on the left of the canvas that recedes toward the horizon. */
function drawWaterWall({ waterColor, getRandom }: SettingContext): string {
  return drawRepeated(5, (index) => {
    const color = shadeColor(tintWater(waterColor, Math.max(0, 0.4 - index * 0.16)), Math.max(0, index - 2) * 0.16);
    const foam = [
      [-250, -985, 30],
      [-200, -1004, 36],
      [-146, -1016, 40],
      [-88, -1018, 42],
      [-30, -1004, 42],
      [20, -976, 38],
      [54, -936, 30],
      [62, -896, 21],
      [48, -868, 13],
      [104, -960, 9],
      [96, -880, 7],
    ];
    const wall =
      drawPath(
        'M-700 0V-900Q-300-960-140-1010C20-1030 90-930 50-870C0-920-70-860-70-700C-70-420-40-160 40 0Q-200 50-700 60Z',
        createGradient([tintWater(color, 0.16), shadeColor(color, 0.14)]),
      ) +
      drawStroke('M-70-930C-170-860-140-420-70-120M-190-900C-230-760-210-560-190-420', tintWater(color, 0.3), 7) +
      foam.map(([x, y, radius]) => drawCircle(x, y, radius, FOAM_COLOR)).join('') +
      drawStroke('M40 0Q-200 50-700 60', FOAM_COLOR, 12) +
      applyTransform(
        { x: -125, y: -300 - getRandom() * 420, scale: 1.1, rotation: getRandom() * 40 - 20 },
        drawSmallFish(index % 2 ? '#f2c24e' : '#f08a5d'),
      );
    return applyTransform(
      { x: 520 - index * 62 - index * index * 7, y: 715 + index * 34 + index * index * 12, scale: 0.3 + index * 0.15 },
      wall,
    );
  });
}

function drawUnderwater(context: SettingContext): string {
  const { waterColor, getRandom } = context;
  const drawKelp = (color: string): string =>
    drawPath('M-10 0C-60-100 30-160-16-270C-50-360 20-420 6-520C60-420-6-360 30-270C70-160-14-100 16 0Z', color);
  const drawCoral = (color: string): string =>
    drawStroke('M0 0V-130M0-40Q-56-50-56-116M0-60Q52-66 54-140M-54-84L-90-104M48-96L86-110M0-100L-20-160', color, 20);
  return (
    drawRect(0, 0, 1200, 1200, createGradient([tintWater(waterColor, 0.35), waterColor, shadeColor(waterColor, 0.5)])) +
    applyTransform({ x: 500, y: -200 }, drawRays(6, 1200, 70, '#e6fbf4', 0.4)) +
    createRidge(context, 930, 50, shadeColor(waterColor, 0.4)).markup +
    createRidge(context, 1060, 24, '#c4b484').markup +
    drawRepeated(14, () =>
      applyTransform(
        { x: getRandom() * 1200, y: 200 + getRandom() * 600, scale: 0.6 },
        drawSmallFish(tintWater(waterColor, 0.3)),
      ),
    ) +
    drawRepeated(20, () => drawCircle(getRandom() * 1200, getRandom() * 900, 4 + getRandom() * 10, FOAM_COLOR, 0.3)) +
    drawOnBothSides(
      () =>
        drawRepeated(3, (index) =>
          applyTransform(
            { x: 50 + index * 60, y: 1130, scale: 0.7 + getRandom() * 0.7 },
            drawKelp(shadeColor('#3fa078', index * 0.14)),
          ),
        ) +
        applyTransform(
          { x: 240 + getRandom() * 80, y: 1170, scale: 1.2 },
          drawCoral(getRandom() < 0.5 ? '#ee7f6c' : '#e9a84e'),
        ) +
        applyTransform({ x: 120, y: 1190 }, drawRock('#6a6a94')),
    )
  );
}

export const WATER_SETTINGS: SettingTable = {
  river: {
    ...RIVER_BANKS,
    drawBackground: (context) =>
      drawGreenHills(context) + drawRiver(context, GRASS_COLOR) + drawBough(context, '#5a9450'),
    drawForeground: ({ getRandom }) =>
      drawOnBothSides(() =>
        applyTransform({ x: 40, y: 1220, scale: 0.9 + getRandom() * 0.4 }, drawReeds('#4a8a4c', getRandom)),
      ),
  },
  nile: {
    ...RIVER_BANKS,
    drawBackground: (context) =>
      drawPyramids(context) +
      drawRiver(context, '#c9b468') +
      drawPalmGrove(context, 745) +
      scatterItems(context, 4, [860, 960], drawLotus),
    drawForeground: ({ getRandom }) =>
      drawOnBothSides(() => applyTransform({ x: 40, y: 1230, scale: 1 + getRandom() * 0.3 }, drawPapyrus('#4a9458'))),
  },
  seashore: {
    waterRows: ['water', 'far'],
    baselines: { middle: 1020, back: 965, water: 830, far: 690 },
    drawBackground: (context) =>
      applyTransform({ y: -120 }, drawMountainRange(context, 280, '#96688a')) +
      drawSea(context, 610) +
      createRidge(context, 905, 18, FOAM_COLOR).markup +
      createRidge(context, 930, 12, '#e8c888').markup +
      drawPebbles(context, SAND_COLOR, 980),
    drawForeground: drawRockyCorners,
  },
  sea: { ...OPEN_WATER, drawBackground: (context) => drawSea(context, 600) },
  flood: {
    ...OPEN_WATER,
    drawBackground: (context) => drawMountainRange(context, 230, '#4f5a78') + drawSea(context, 570, true),
  },
  underwater: { isIndoor: true, isUnderwater: true, drawBackground: drawUnderwater },
  'parted-sea': {
    drawBackground: (context) =>
      drawMountainRange(context, 220, '#b87a78') +
      drawDryGround(context) +
      drawOnBothSides(() => drawWaterWall(context)),
  },
  'dry-jordan': {
    drawBackground: (context) =>
      drawGreenHills(context) +
      drawDryGround(context, '#c9a878') +
      scatterItems(context, 14, [780, 1180], () => applyTransform({ scale: 0.28 }, drawRock('#a9a29a'))) +
      applyTransform({ x: -90 }, drawWaterWall(context)) +
      applyTransform({ x: 1120, y: 860, scale: 0.7 }, drawReeds('#5c9a54', context.getRandom)),
  },
};
