import { shadeColor, tintColor } from '../color';
import { drawRock } from '../nature/landforms';
import { drawBush, drawFern, drawGrainStalk, drawVine } from '../nature/plants';
import { drawCedar, drawCypress, drawPalm, drawTree } from '../nature/trees';
import { applyTransform, createGradient, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawMasonry, drawTown } from './buildings';
import {
  applyDistance,
  drawBough,
  drawDryGround,
  drawLeafyCorners,
  drawMeadow,
  drawMountainRange,
  drawOnBothSides,
  drawPalmGrove,
  drawPlantedRidge,
  drawRockyCorners,
  GRASS_COLOR,
  mirrorRandomly,
  mirrorToFrameSide,
} from './dressing';
import type { SettingContext, SettingTable } from './setting';
import { applyHaze, createRidge, drawGround, drawPaperLayer, scatterItems } from './terrain';

const GRAIN_COLOR = '#e2b24a';

export function drawGreenHills(context: SettingContext, color = '#6f9e5a'): string {
  const { getRandom } = context;
  return (
    drawMountainRange(context, 400, '#6f7fa8') +
    createRidge(context, 565, 52, applyHaze(context, color, 0.5)).markup +
    drawPlantedRidge(context, createRidge(context, 645, 36, applyHaze(context, color, 0.26)), 7, 0.2, (index) =>
      index % 3 ? drawTree('olive', getRandom) : drawCypress(),
    )
  );
}

const drawDistantTown = (context: SettingContext): string =>
  applyDistance(
    context,
    0.24,
    applyTransform({ x: context.frameSide === 'left' ? 960 : 240, y: 730, scale: 0.2 }, drawTown(context, 5)),
  );

const drawEdgeTree = (context: SettingContext, tree: string): string =>
  mirrorToFrameSide(
    context,
    applyDistance(context, 0.1, applyTransform({ x: 70, y: 830, scale: context.isSkyOccupied ? 0.6 : 1.05 }, tree)),
  );

const drawGrainRow = ({ getRandom }: SettingContext, y: number, count: number, scale: number): string =>
  drawRepeated(count, (index) =>
    applyTransform(
      {
        x: ((index + getRandom()) / count) * 1200,
        y: y + getRandom() * 20,
        scale: scale * (0.8 + getRandom() * 0.35),
        rotation: getRandom() * 18 - 6,
      },
      drawGrainStalk(index % 2 ? tintColor(GRAIN_COLOR, 0.45) : '#c48f2e'),
    ),
  );

const drawPlantRow = (
  context: SettingContext,
  y: number,
  count: number,
  scale: number,
  drawPlant: (index: number) => string,
): string =>
  applyDistance(
    context,
    (900 - y) / 700,
    drawRepeated(count, (index) =>
      applyTransform(
        { x: ((index + 0.35 + context.getRandom() * 0.3) / count) * 1300 - 50, y: y + context.getRandom() * 14, scale },
        drawPlant(index),
      ),
    ),
  );

function drawGarden(context: SettingContext): string {
  const { getRandom, waterColor } = context;
  const fruitColors = ['#f2b23e', '#f3a6b8', '#e8763a'];
  const stream = drawPath(
    'M640 716Q520 750 690 786T1220 850V925Q800 890 600 820T600 716Z',
    createGradient([tintColor(waterColor, 0.6), tintColor(waterColor, 0.15)]),
  );
  return (
    drawMountainRange(context, 470, '#3f8f8c') +
    drawPlantedRidge(context, createRidge(context, 620, 40, applyHaze(context, '#3f9460', 0.35)), 9, 0.3, (index) =>
      index % 2 ? drawPalm() : drawTree('fruit', getRandom, { leafColor: index % 4 ? '#e99ab0' : undefined }),
    ) +
    drawMeadow(context, '#5aa552', 30) +
    mirrorRandomly(context, stream) +
    drawOnBothSides(
      () =>
        applyTransform(
          { x: 50 + getRandom() * 50, y: 820, scale: 1.05 + getRandom() * 0.3 },
          drawTree('fruit', getRandom, { fruitColor: fruitColors[Math.floor(getRandom() * 3)] }),
        ) + applyTransform({ x: 130, y: 836, scale: 0.7 }, drawFern('#2f8a68')),
    )
  );
}

function drawForest(context: SettingContext): string {
  const { getRandom } = context;
  return (
    applyDistance(
      context,
      0.45,
      drawPlantRow(context, 700, 6, 0.85, () => drawCedar()),
    ) +
    createRidge(context, 670, 16, applyHaze(context, '#3f7a52', 0.45)).markup +
    drawMeadow(context, '#568c4c', 5) +
    drawPlantRow(context, 750, 4, 0.78, (index) => (index % 2 ? drawCedar() : drawTree('oak', getRandom))) +
    drawOnBothSides(
      () =>
        applyTransform(
          { x: 40, y: 900, scale: 1.3 + getRandom() * 0.2 },
          drawTree('oak', getRandom, { leafColor: '#3a7a48' }),
        ) + applyTransform({ x: 90, y: 915, scale: 0.8 }, drawBush('#4a8a4c', getRandom)),
    )
  );
}

function drawValley(context: SettingContext): string {
  const drawSlope = (topY: number, hazeRatio: number): string =>
    drawOnBothSides(() => {
      const y = Math.round(topY + context.getRandom() * 80);
      const trees = [40, 95, 150]
        .map((x) => applyTransform({ x, y: y + 30 + x * 0.42, scale: 0.24 }, drawCypress()))
        .join('');
      return applyDistance(
        context,
        hazeRatio,
        drawPaperLayer(`M-20 ${y}C220 ${y} 320 700 660 745`, '#5f9a56', 800) + trees,
      );
    });
  return drawMountainRange(context, 400, '#6f7fa8') + drawSlope(290, 0.45) + drawSlope(470, 0.2) + drawMeadow(context);
}

function drawRoad(context: SettingContext): string {
  const outline =
    'M760 716C520 750 420 780 400 830C370 900 60 930-60 1010V1200H1260V1060C1100 960 800 900 720 840C660 790 700 750 810 716Z';
  return (
    drawGreenHills(context, '#93a05a') +
    drawMeadow(context, '#9aab58', 6) +
    mirrorRandomly(
      context,
      drawPath(outline, createGradient(['#f0d8a4', '#d2a468'])) +
        drawStroke('M540 810C500 900 360 980 290 1200M620 820C640 900 820 1000 900 1200', '#cfa56c', 7),
    ) +
    scatterItems(context, 7, [1020, 1180], () => applyTransform({ scale: 0.14 }, drawRock('#b08c68'))) +
    drawEdgeTree(context, drawTree('oak', context.getRandom))
  );
}

function drawWellside(context: SettingContext): string {
  const well =
    drawStroke('M-104-90V-290M104-90V-290M-124-272H124', '#6e4a34', 15) +
    drawStroke('M0-272V-200', '#d8c090', 5) +
    drawPath('M-24-204H24L18-160H-18Z', '#96603a') +
    drawMasonry(context, [-130, -110, 260, 110], '#b9a48a', 52) +
    drawEllipse(0, -110, 138, 26, '#d9c8ac') +
    drawEllipse(0, -112, 104, 15, '#35485c');
  return (
    drawGreenHills(context, '#a3a35e') +
    drawDistantTown(context) +
    drawDryGround(context, '#d6b676') +
    drawPalmGrove(context, 820) +
    applyTransform({ x: 600, y: 950, scale: 1.2 }, well)
  );
}

function drawThreshingFloor(context: SettingContext): string {
  const heap =
    drawPath('M-170 0Q-90-40-40-140Q0-190 40-140Q90-40 170 0Z', GRAIN_COLOR) +
    drawPath('M20-160Q90-40 170 0H40Q60-70 20-160Z', shadeColor(GRAIN_COLOR, 0.12));
  const curb = drawRepeated(19, (index) => {
    const angle = (index / 18) * Math.PI;
    return applyTransform(
      { x: 600 + Math.cos(angle) * 690, y: 1020 - Math.sin(angle) * 205, scale: 0.36 },
      drawRock('#bfa584'),
    );
  });
  return (
    drawGreenHills(context, '#a3a35e') +
    drawDistantTown(context) +
    drawGround(context, '#c2a458') +
    drawEllipse(600, 1020, 700, 210, createGradient(['#f0d8a0', '#d8b070'])) +
    curb +
    drawOnBothSides(() => applyTransform({ x: 150, y: 900, scale: 0.9 + context.getRandom() * 0.5 }, heap)) +
    scatterItems(context, 24, [900, 1180], () => drawStroke('M-20 0L18-8M-6 8L26 10', '#c4963c', 3)) +
    drawBough(context, '#7c9a62')
  );
}

export const COUNTRYSIDE_SETTINGS: SettingTable = {
  garden: { drawBackground: drawGarden, drawForeground: drawLeafyCorners },
  pasture: {
    drawBackground: (context) =>
      drawGreenHills(context) + drawMeadow(context) + drawEdgeTree(context, drawTree('oak', context.getRandom)),
    drawForeground: drawLeafyCorners,
  },
  hills: {
    drawBackground: (context) =>
      createRidge(context, 410, 70, applyHaze(context, '#7f9488', 0.62)).markup +
      drawPlantedRidge(context, createRidge(context, 510, 70, applyHaze(context, '#8fa060', 0.38)), 8, 0.13, () =>
        drawCypress(),
      ) +
      drawPlantedRidge(context, createRidge(context, 630, 52, applyHaze(context, '#b0a85c', 0.16)), 5, 0.28, () =>
        drawTree('olive', context.getRandom),
      ) +
      drawMeadow(context, '#9ca856', 6) +
      scatterItems(context, 5, [760, 900], () => applyTransform({ scale: 0.6 }, drawRock('#bfb29a'))) +
      drawBough(context, '#6f9058', '#4a3a58'),
    drawForeground: drawRockyCorners,
  },
  valley: { drawBackground: drawValley, drawForeground: drawLeafyCorners },
  forest: { drawBackground: drawForest, drawForeground: drawLeafyCorners },
  road: { drawBackground: drawRoad, drawForeground: drawRockyCorners },
  well: { drawBackground: drawWellside, drawForeground: drawRockyCorners },
  field: {
    drawBackground: (context) =>
      drawGreenHills(context, '#8fa45a') +
      drawDistantTown(context) +
      drawGround(context, GRAIN_COLOR) +
      drawEdgeTree(context, drawTree('oak', context.getRandom)) +
      drawGrainRow(context, 835, 44, 0.45) +
      drawGrainRow(context, 950, 28, 0.7),
    drawForeground: (context) => drawGrainRow(context, 1260, 22, 1),
  },
  'plowed-field': {
    drawBackground: (context) =>
      drawGreenHills(context) +
      drawGround(context, '#9a6c48') +
      drawPath(
        drawRepeated(15, (index) => `M${index * 86} 745L${(index - 7) * 250 + 570} 1200h60Z`),
        '#5e3e30',
        0.35,
      ) +
      scatterItems(context, 16, [800, 1180], () => applyTransform({ scale: 0.2 }, drawFern(GRASS_COLOR))) +
      drawBough(context, '#5a9450'),
  },
  vineyard: {
    drawBackground: (context) =>
      drawGreenHills(context) +
      drawMeadow(context, '#a3a656', 0) +
      drawPlantRow(context, 735, 9, 0.38, () => drawVine(context.getRandom)) +
      drawPlantRow(context, 830, 5, 0.68, () => drawVine(context.getRandom)) +
      drawBough(context, '#5a9a48', '#6a3c86'),
    drawForeground: drawLeafyCorners,
  },
  orchard: {
    drawBackground: (context) =>
      drawGreenHills(context) +
      drawMeadow(context) +
      drawPlantRow(context, 800, 4, 0.7, (index) =>
        drawTree('fruit', context.getRandom, { fruitColor: index % 2 ? '#dc4a3d' : '#f2b23e' }),
      ) +
      drawBough(context, '#4f9a55', '#dc4a3d'),
    drawForeground: drawLeafyCorners,
  },
  'threshing-floor': { drawBackground: drawThreshingFloor },
};
