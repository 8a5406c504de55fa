import { shadeColor, tintColor } from '../color';
import { drawSparkle } from '../nature/skyShapes';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  markLuminous,
} from '../svg';
import { CLOTH_COLORS, drawCampTent, drawFrieze } from './buildings';
import type { Box } from './buildings';
import { drawDryGround, drawMountainRange, drawOnBothSides, drawPlantedRidge, SAND_COLOR } from './dressing';
import { FLOOR_Y, INDOOR } from './setting';
import type { SettingContext, SettingTable } from './setting';
import { applyHaze, createRidge } from './terrain';

const GOLD_COLOR = '#e3b24c';
/** Blue, purple and scarlet (Exodus 26:1). */
const YARN_COLORS = ['#2f4a9c', '#643a8c', '#b8323a'];

const drawCurtain = ([x, y, width, height]: Box, foldCount: number, colors: readonly string[]): string =>
  drawRepeated(foldCount, (index) =>
    drawRect(x + (index * width) / foldCount, y, width / foldCount + 1, height, colors[index % colors.length]),
  );

function drawCourt(context: SettingContext): string {
  const fence =
    drawCurtain([0, 630, 1200, 140], 48, ['#faf5e8', '#ece4d2']) +
    drawRepeated(
      13,
      (index) => drawRect(index * 100 - 5, 620, 10, 154, '#a8703c') + drawCircle(index * 100, 620, 10, '#d5d9e0'),
    );
  const tent =
    drawStroke('M390 430L230 800M810 430L970 800', '#8a6244', 4) +
    drawPath('M330 800L376 392H824L870 800Z', '#6e5040') +
    drawPath('M358 800L390 414H810L842 800Z', '#a8483a') +
    drawPath('M384 800L402 434H798L816 800Z', '#f2e8d0') +
    drawCurtain([410, 456, 380, 344], 12, YARN_COLORS) +
    drawRect(400, 446, 400, 18, GOLD_COLOR, 4) +
    drawRepeated(
      5,
      (index) =>
        drawRect(402 + index * 94, 456, 20, 344, GOLD_COLOR) + drawRect(396 + index * 94, 782, 32, 22, '#a8703c', 4),
    );
  return (
    drawMountainRange(context, 520, '#b0705a') +
    drawPlantedRidge(context, createRidge(context, 590, 14, applyHaze(context, SAND_COLOR, 0.35)), 10, 0.22, (index) =>
      drawCampTent(context, CLOTH_COLORS[index % CLOTH_COLORS.length]),
    ) +
    drawDryGround(context, '#e4bc7c') +
    fence +
    tent
  );
}

function drawWovenCherub(): string {
  const wing = drawPath('M8-10Q30-90 104-104Q100-74 80-62Q92-58 88-50Q74-32 56-30Q60-12 8 14Z', GOLD_COLOR);
  return (
    wing +
    applyTransform({ isFlipped: true }, wing) +
    drawPath('M-14-20H14L30 96H-30Z', tintColor(GOLD_COLOR, 0.25)) +
    drawCircle(0, -42, 18, tintColor(GOLD_COLOR, 0.25))
  );
}

function drawGoldenRoom(backWall: string): string {
  const drawSideWall = (): string =>
    drawRepeated(4, (index) => {
      const x = index * 55;
      return drawPath(
        `M${x} ${x}l56 56V${FLOOR_Y + 165 - x}l-56 56Z`,
        createGradient([
          shadeColor(GOLD_COLOR, 0.3),
          tintColor(GOLD_COLOR, index % 2 ? 0.3 : 0.08),
          shadeColor(GOLD_COLOR, 0.25),
        ]),
      );
    }) +
    drawStroke('M0 330L216 410M0 700L216 620', '#a87a2c', 12) +
    drawStroke('M0 1016L216 800', '#c5cad3', 18);
  return (
    drawRepeated(6, (index) => drawRect(0, index * 37, 1200, 38, shadeColor(YARN_COLORS[index % 3], 0.25))) +
    backWall +
    drawRect(0, FLOOR_Y, 1200, 400, createGradient(['#9a7044', '#d6ac6c'])) +
    drawOnBothSides(drawSideWall) +
    markLuminous(drawGlow(600, 700, 520, '#ffd98a', 0.3))
  );
}

const drawVeil = (): string =>
  drawCurtain([220, 220, 760, 580], 15, [YARN_COLORS[1], shadeColor(YARN_COLORS[1], 0.16)]) +
  drawFrieze(222, 44, YARN_COLORS[0], [GOLD_COLOR]) +
  drawFrieze(740, 44, YARN_COLORS[2], [GOLD_COLOR]) +
  [370, 600, 830].map((x) => applyTransform({ x, y: 410, scale: 0.9 }, drawWovenCherub())).join('');

export const SANCTUARY_SETTINGS: SettingTable = {
  'tabernacle-court': { baselines: { far: 815, back: 880 }, drawBackground: drawCourt },
  'holy-place': { ...INDOOR, drawBackground: () => drawGoldenRoom(drawVeil()) },
  'most-holy-place': {
    ...INDOOR,
    drawBackground: ({ getRandom }) =>
      drawGoldenRoom(
        drawCurtain([220, 220, 760, 580], 8, ['#8a5e2a', '#7a5026']) +
          drawRepeated(14, () =>
            drawSparkle(250 + getRandom() * 700, 250 + getRandom() * 450, 8 + getRandom() * 12, '#ffe9a0'),
          ),
      ),
  },
};
