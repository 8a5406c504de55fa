import { shadeColor, tintColor } from '../color';
import { drawMountain, drawPool, drawRock } from '../nature/landforms';
import { drawBush, drawReeds, drawThorns } from '../nature/plants';
import { drawCypress, drawPalm, drawTree } from '../nature/trees';
import { applyTransform, drawPath, drawRepeated, drawStroke } from '../svg';
import { CLOTH_COLORS, drawCampTent, drawTown } from './buildings';
import {
  applyDistance,
  drawDryGround,
  drawLeafyCorners,
  drawMountainRange,
  drawOnBothSides,
  drawPalmGrove,
  drawPebbles,
  drawPlantedRidge,
  drawRockyCorners,
  mirrorRandomly,
  SAND_COLOR,
} from './dressing';
import type { SettingContext, SettingTable } from './setting';
import { applyHaze, createRidge, drawPaperLayer, scatterItems } from './terrain';

const CRAG_COLOR = '#b0705a';

export function drawDunes(context: SettingContext): string {
  const dunes = [
    [620, 0.8, 0.34],
    [1060, 1, 0.2],
    [170, 1.1, 0.08],
  ].map(([x, scale, hazeRatio]) => {
    const color = applyHaze(context, '#e8b068', hazeRatio);
    const dune =
      drawPath('M-520 0C-280-30-160-170 0-200C140-170 280-30 520 0Z', tintColor(color, 0.2)) +
      drawPath('M0-200C140-170 280-30 520 0H-40C140-60-40-120 0-200Z', shadeColor(color, 0.13));
    return applyTransform({ x: x + (context.getRandom() - 0.5) * 200, y: 742, scale }, dune);
  });
  return mirrorRandomly(context, dunes.join(''));
}

function drawCliff({ getRandom }: SettingContext, color: string): string {
  const cliff =
    drawPath('M-60 0V-520L60-540L130-500L150-380L214-350L232-200L290-150L350 0Z', color) +
    drawPath('M60-540L130-500L150-380L214-350L232-200L290-150L350 0H190L160-190L104-300Z', shadeColor(color, 0.18)) +
    drawStroke('M-40-430L70-440M-40-320L84-312M0-210L130-216M-40-110L150-100', tintColor(color, 0.18), 9);
  return applyTransform({ y: 760, scale: 0.65 + getRandom() * 0.5 }, cliff);
}

function drawCamp(context: SettingContext): string {
  const drawTent = (index: number): string => drawCampTent(context, CLOTH_COLORS[index % CLOTH_COLORS.length]);
  const drawNearTent = (): string => {
    const index = Math.floor(context.getRandom() * CLOTH_COLORS.length);
    const pennant =
      drawStroke('M0-190V-330', '#5e4030', 6) +
      drawPath('M0-330Q50-330 96-296Q46-300 0-278Z', CLOTH_COLORS[(index + 1) % 4]);
    return applyTransform({ x: 70 + context.getRandom() * 90, y: 825, scale: 0.95 }, pennant + drawTent(index));
  };
  return (
    drawMountainRange(context, 490, CRAG_COLOR) +
    drawPlantedRidge(context, createRidge(context, 640, 18, applyHaze(context, SAND_COLOR, 0.35)), 11, 0.22, drawTent) +
    drawDryGround(context) +
    applyDistance(
      context,
      0.22,
      drawRepeated(5, (index) =>
        applyTransform({ x: 110 + index * 235 + context.getRandom() * 50, y: 748, scale: 0.44 }, drawTent(index + 2)),
      ),
    ) +
    applyDistance(context, 0.1, drawOnBothSides(drawNearTent))
  );
}

function drawSummit(context: SettingContext): string {
  const river = drawPath(
    'M640 560Q520 600 660 640T560 730T700 860H800Q560 780 680 720T700 630T652 560Z',
    tintColor(context.waterColor, 0.5),
  );
  const ledge = 'M-20 800L130 780L300 822L520 812L760 836L980 820L1100 850L1220 930';
  return (
    applyTransform({ y: -190 }, drawMountainRange(context, 210, '#7a84b4')) +
    ['#7fa878', '#a9b86c', '#6fa35c']
      .map((color, index) =>
        drawPlantedRidge(
          context,
          createRidge(context, 540 + index * 85, 16, applyHaze(context, color, 0.55 - index * 0.14)),
          12,
          0.05 + index * 0.025,
          (item) => (item % 3 ? drawCypress() : drawPalm()),
        ),
      )
      .join('') +
    mirrorRandomly(
      context,
      river + applyDistance(context, 0.35, applyTransform({ x: 930, y: 690, scale: 0.12 }, drawTown(context, 5))),
    ) +
    mirrorRandomly(
      context,
      drawPaperLayer(ledge, '#b8967a') +
        drawPaperLayer('M-20 960L220 930L480 966L800 940L1040 990L1220 1080', '#a58068') +
        applyTransform({ x: 50, y: 880, scale: 1.5 }, drawRock('#9a7662')),
    ) +
    drawPebbles(context, '#a58068', 880)
  );
}

function drawCave(context: SettingContext): string {
  const mouth = 'L330 800L310 620L370 470L470 380L620 350L760 400L860 500L900 660L880 800';
  const walls = ['#8a6a5c', '#6c5250', '#4f3c44'].map((color, index) => {
    const scale = 1 + index * 0.36;
    const wall =
      drawPath(`M-100 830${mouth}L1300 830V-100H-100Z`, color) +
      drawPath('M440 396l30 64l24-90ZM560 356l22 56l24-62ZM720 380l26 76l26-56Z', color);
    return applyTransform({ x: 600 * (1 - scale), y: 800 * (1 - scale) + index * 50, scale }, wall);
  });
  return (
    drawMountainRange(context, 260, CRAG_COLOR) +
    createRidge(context, 720, 12, SAND_COLOR).markup +
    drawPaperLayer('M-20 790H1220', '#8f705c') +
    mirrorRandomly(context, walls.join('')) +
    drawPebbles(context, '#7a5e52', 960)
  );
}

export const DRYLAND_SETTINGS: SettingTable = {
  desert: {
    drawBackground: (context) =>
      drawMountainRange(context, 440, '#b87a78') + drawDunes(context) + drawDryGround(context),
    drawForeground: drawRockyCorners,
  },
  wilderness: {
    drawBackground: (context) =>
      drawMountainRange(context, 430, '#96688a') +
      drawOnBothSides(() => drawCliff(context, applyHaze(context, CRAG_COLOR, 0.14))) +
      drawDryGround(context, '#d29c68') +
      applyDistance(
        context,
        0.2,
        applyTransform(
          { x: 380 + context.getRandom() * 440, y: 750, scale: 0.34 },
          drawTree('acacia', context.getRandom),
        ),
      ) +
      scatterItems(context, 4, [780, 880], () => applyTransform({ scale: 0.6 }, drawThorns('#8a6444'))),
    drawForeground: drawRockyCorners,
  },
  oasis: {
    waterRows: ['water'],
    baselines: { water: 880, back: 775, far: 740, middle: 1000 },
    drawBackground: (context) =>
      drawMountainRange(context, 360, '#b87a78') +
      drawDunes(context) +
      drawDryGround(context) +
      drawPalmGrove(context, 820) +
      applyTransform({ x: 600, y: 925 }, drawPool(470, context.waterColor)) +
      drawOnBothSides(
        () =>
          applyTransform({ x: 80, y: 860, scale: 0.7 }, drawBush('#5a9450', context.getRandom)) +
          applyTransform({ x: 150, y: 910, scale: 0.5 }, drawReeds('#5c9a54', context.getRandom)),
      ),
    drawForeground: drawLeafyCorners,
  },
  camp: { drawBackground: drawCamp, drawForeground: drawRockyCorners },
  'mountain-foot': {
    drawBackground: (context) =>
      drawMountainRange(context, 400, '#96688a') +
      applyTransform({ x: 600, y: 750 }, drawMountain(1150, 490, '#a06c5c', context.getRandom)) +
      drawDryGround(context, '#d29c68'),
    drawForeground: drawRockyCorners,
  },
  summit: { baselines: { back: 885, far: 850 }, drawBackground: drawSummit, drawForeground: drawRockyCorners },
  cave: { isIndoor: true, baselines: { far: 800 }, drawBackground: drawCave },
};
