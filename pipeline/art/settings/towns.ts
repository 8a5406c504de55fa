import { shadeColor } from '../color';
import { drawBush, drawFern } from '../nature/plants';
import { drawPalm } from '../nature/trees';
import { applyTransform, drawCircle, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import {
  CLOTH_COLORS,
  drawBattlement,
  drawFrieze,
  drawHouse,
  drawMasonry,
  drawOpening,
  drawPavement,
  drawTown,
  formatArch,
  STONE_COLOR,
} from './buildings';
import { drawGreenHills } from './countryside';
import {
  applyDistance,
  drawBough,
  drawDryGround,
  drawMountainRange,
  drawOnBothSides,
  drawPalmGrove,
  drawRockyCorners,
  mirrorRandomly,
} from './dressing';
import type { SettingContext, SettingTable } from './setting';

const TOWN_BASELINES = { far: 822, back: 880 };

const drawSkyline = (context: SettingContext, y: number, scale: number): string =>
  applyDistance(context, 0.3, applyTransform({ x: 540 + context.getRandom() * 120, y, scale }, drawTown(context, 8)));

function drawGateway(context: SettingContext, color: string, trimColor: string): string {
  return (
    drawBattlement(context, [420, 380, 360, 425], color) +
    drawPath(formatArch(600, 805, 290, 370), trimColor) +
    drawOpening(context, formatArch(600, 805, 236, 342)) +
    drawOnBothSides(
      () =>
        drawPath('M482 805V580Q486 520 540 490V785Z', '#7a4e30') +
        drawStroke('M486 620L536 612M486 740L536 728', '#4a3430', 8) +
        drawBattlement(context, [250, 290, 190, 520], color) +
        drawOpening(context, formatArch(345, 440, 34, 76)),
    )
  );
}

function drawStreet(context: SettingContext): string {
  const { getRandom } = context;
  const cloths = drawRepeated(6, (index) =>
    drawRect(
      310 + index * 100,
      322 + Math.sin((index + 0.9) * 0.46) * 44,
      66,
      56 + (index % 2) * 26,
      CLOTH_COLORS[index % 4],
      4,
    ),
  );
  const pot =
    applyTransform({ y: -60, scale: 0.55 }, drawFern('#4a8a4c')) +
    drawPath('M-40-70H40Q44-10 22 0H-22Q-44-10-40-70Z', '#b5653c');
  return (
    drawSkyline(context, 730, 0.42) +
    drawPavement(720, '#d6bc92') +
    applyDistance(
      context,
      0.16,
      drawOnBothSides(() => applyTransform({ x: 370, y: 790, scale: 0.75 }, drawHouse(context))),
    ) +
    (context.isSkyOccupied ? '' : drawStroke('M200 480V300Q600 430 1000 300V480', '#6e4a34', 4) + cloths) +
    drawOnBothSides(
      () =>
        applyTransform({ x: 90, y: 850, scale: 1.45 }, drawHouse(context)) +
        applyTransform({ x: 170 + getRandom() * 90, y: 868 }, pot),
    )
  );
}

function drawAssyrianCity(context: SettingContext): string {
  const ziggurat =
    drawRepeated(5, (level) =>
      drawRect(-250 + level * 46, -76 * (level + 1), 500 - level * 92, 77, shadeColor('#d29a6c', (level % 2) * 0.12)),
    ) + drawPath('M-34 0L-14-380H14L34 0Z', '#f0d4a4');
  const rosettes = drawOnBothSides(() =>
    drawRepeated(
      3,
      (index) => drawCircle(345, 520 + index * 92, 26, '#f4e6c4') + drawCircle(345, 520 + index * 92, 13, '#e3a939'),
    ),
  );
  return (
    drawSkyline(context, 640, 0.36) +
    mirrorRandomly(context, applyDistance(context, 0.3, applyTransform({ x: 1030, y: 540 }, ziggurat))) +
    drawPavement(790, '#d2b088') +
    drawBattlement(context, [0, 520, 1200, 280], '#c9966a') +
    drawFrieze(580, 44, '#27458c', ['#e3b959']) +
    drawGateway(context, '#3560a4', '#e3b959') +
    rosettes +
    drawOnBothSides(() => applyTransform({ x: 90, y: 840, scale: 0.66 }, drawPalm()))
  );
}

export const TOWN_SETTINGS: SettingTable = {
  'city-gate': {
    baselines: TOWN_BASELINES,
    drawBackground: (context) =>
      drawSkyline(context, 660, 0.56) +
      drawDryGround(context, '#d6b680') +
      drawBattlement(context, [0, 490, 1200, 310], shadeColor(STONE_COLOR, 0.18)) +
      drawGateway(context, STONE_COLOR, '#eed8ac') +
      drawOnBothSides(() =>
        applyTransform(
          { x: 80 + context.getRandom() * 90, y: 826, scale: 0.75 },
          drawBush('#6f9058', context.getRandom),
        ),
      ),
    drawForeground: drawRockyCorners,
  },
  'city-walls': {
    baselines: { far: 795 },
    drawBackground: (context) =>
      drawMountainRange(context, 380, '#96688a') +
      drawSkyline(context, 610, 0.42) +
      drawDryGround(context) +
      applyDistance(
        context,
        0.1,
        drawBattlement(context, [130, 540, 940, 225], '#b27c54') +
          drawRepeated(
            4,
            (index) =>
              drawBattlement(context, [100 + index * 290, 440, 130, 335], STONE_COLOR) +
              drawOpening(context, formatArch(165 + index * 290, 550, 28, 58)),
          ) +
          drawPath(formatArch(600, 765, 104, 160), '#6e4630'),
      ) +
      drawPalmGrove(context, 840),
    drawForeground: drawRockyCorners,
  },
  street: { baselines: TOWN_BASELINES, drawBackground: drawStreet },
  rooftop: {
    baselines: { far: 850, back: 890 },
    drawBackground: (context) =>
      drawGreenHills(context, '#a3a35e') +
      drawSkyline(context, 920, 0.56) +
      drawMasonry(context, [0, 740, 1200, 100], '#dfb98a') +
      drawRect(0, 728, 1200, 22, '#f2e3c4') +
      drawPavement(836, '#cfa878') +
      drawBough(context, '#5a9a48', '#6a3c86'),
  },
  'assyrian-city': { baselines: TOWN_BASELINES, drawBackground: drawAssyrianCity },
};
