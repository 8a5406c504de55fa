import { shadeColor, tintColor } from '../color';
import {
  applyClip,
  applyTransform,
  createGradient,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  markLuminous,
} from '../svg';
import { CLOTH_COLORS, drawColumn, drawFrieze, drawMasonry, drawPavement, formatArch } from './buildings';
import { drawGreenHills } from './countryside';
import { drawOnBothSides, mirrorRandomly } from './dressing';
import { drawDunes } from './drylands';
import { FLOOR_Y, INDOOR, isDark } from './setting';
import type { SettingContext, SettingTable } from './setting';
import { scatterItems } from './terrain';

const TIMBER_COLOR = '#6e4a34';

const pickClothColor = ({ getRandom }: SettingContext): string => CLOTH_COLORS[Math.floor(getRandom() * 4)];

/** Cuts the clockwise outlines `openings` out of `wall`, so that the sky shows through. */
const cutOpenings = (openings: string, wall: string): string => applyClip(`M0 0V1200H1200V0Z${openings}`, wall);

function drawHangingLamp(context: SettingContext, x: number, y: number): string {
  const flame =
    drawGlow(0, -20, isDark(context) ? 380 : 110, '#ffc866', 0.55) + drawPath('M0 0Q-24-20 0-58Q24-20 0 0Z', '#ffe9a0');
  return applyTransform(
    { x, y },
    drawStroke(`M0 ${-y}V-120L-42 0M0-120L42 0`, '#4a3430', 4) +
      markLuminous(flame) +
      drawPath('M-50 0H50Q40 40 0 42Q-40 40-50 0Z', '#c48a3c'),
  );
}

function drawRug(color: string): string {
  const motifs = drawRepeated(5, (index) => `M${230 + index * 150} 1030l70-44l70 44l-70 52Z`);
  return (
    drawPath('M220 890H980L1130 1170H70Z', shadeColor(color, 0.12)) +
    drawStroke('M240 910H960L1090 1150H110Z', '#e3c48a', 7) +
    drawPath(motifs, tintColor(color, 0.14))
  );
}

function drawTentInterior(context: SettingContext): string {
  const clothColor = pickClothColor(context);
  const panels =
    drawRepeated(12, (index) => drawRect(index * 100, 0, 101, FLOOR_Y, index % 2 ? '#c9a070' : '#bd9062')) +
    drawFrieze(640, 56, clothColor, ['#ecd6ac']);
  const doorway = 'M640 800Q760 620 790 380Q820 620 940 800Z';
  const swags = drawRepeated(5, (index) =>
    drawPath(
      `M-40 0V${430 - index * 74}Q330 ${440 - index * 84} 600 ${240 - index * 50}Q870 ${440 - index * 84} 1240 ${430 - index * 74}V0Z`,
      index % 2 ? '#e6cc9c' : shadeColor(clothColor, index * 0.06),
    ),
  );
  return (
    drawDunes(context) +
    drawRect(0, 738, 1200, 70, '#e8c07c') +
    mirrorRandomly(context, cutOpenings(doorway, panels + drawStroke(doorway, '#8a6244', 44))) +
    swags +
    drawRect(0, FLOOR_Y, 1200, 400, createGradient(['#96704c', '#c49c68'])) +
    drawRug(pickClothColor(context)) +
    drawOnBothSides(
      () =>
        drawStroke('M130 860V0', TIMBER_COLOR, 24) +
        drawRect(20, 800, 220, 76, pickClothColor(context), 36) +
        drawRect(44, 748, 160, 62, '#dcb462', 30),
    ) +
    drawHangingLamp(context, context.getRandom() < 0.5 ? 300 : 900, 360)
  );
}

function drawHouseInterior(context: SettingContext): string {
  const windowOutline = formatArch(860, 600, 220, 310);
  const wall =
    drawMasonry(context, [0, 0, 1200, FLOOR_Y], '#e2c496', 110) +
    drawRect(0, 700, 1200, 100, '#b9835a') +
    drawStroke(windowOutline, '#b08a60', 40);
  const pots = drawRepeated(3, (index) =>
    applyTransform(
      { x: 220 + index * 86, y: 470, scale: 0.8 + context.getRandom() * 0.4 },
      drawPath('M-18 0Q-50-44-16-72L-22-88H22L16-72Q50-44 18 0Z', ['#b5653c', '#3f7480', '#d9a85c'][index]) +
        drawStroke('M-28-44H28', '#f2e3c4', 5),
    ),
  );
  const niche =
    drawPath(formatArch(306, 470, 290, 210), '#a67e58') + pots + drawRect(146, 468, 320, 18, TIMBER_COLOR, 4);
  const rafters =
    drawRect(0, 0, 1200, 150, '#8a6244') +
    drawStroke(
      drawRepeated(8, (index) => `M${40 + index * 160} 160L${index * 220 - 170} 0`),
      '#5e4030',
      36,
    ) +
    drawRect(0, 146, 1200, 36, TIMBER_COLOR);
  return (
    drawGreenHills(context) +
    mirrorRandomly(context, cutOpenings(windowOutline, wall) + drawRect(720, 598, 280, 22, TIMBER_COLOR, 4) + niche) +
    rafters +
    drawPavement(FLOOR_Y, '#bf9a6c') +
    drawRug(pickClothColor(context)) +
    drawHangingLamp(context, 600, 330)
  );
}

function drawHall(context: SettingContext): string {
  const clothColor = pickClothColor(context);
  const arches = [270, 600, 930].map((x) => formatArch(x, 660, 200, 380)).join('');
  const valance = drawRepeated(
    6,
    (index) =>
      drawPath(`M${index * 200} 150q100 130 200 0Z`, clothColor) +
      drawStroke(`M${index * 200} 150q100 130 200 0`, '#e3b959', 7),
  );
  return (
    drawGreenHills(context) +
    cutOpenings(
      arches,
      drawMasonry(context, [0, 0, 1200, FLOOR_Y], '#b99c80', 100) + drawStroke(arches, '#dcc6a4', 36),
    ) +
    valance +
    drawFrieze(100, 52, '#27458c', ['#e3b959']) +
    drawPavement(FLOOR_Y, '#cdb592') +
    drawRug(clothColor) +
    drawOnBothSides(
      () =>
        applyTransform({ x: 435, y: 815, scale: 0.66 }, drawColumn(1000, '#e6d6b8', ['#b4763c', '#e3b959'])) +
        applyTransform({ x: 90, y: 880, scale: 1.1 }, drawColumn(720, '#e6d6b8', ['#b4763c', '#e3b959'])),
    )
  );
}

function drawPrison(context: SettingContext): string {
  const windowOutline = formatArch(400, 440, 190, 200);
  const chain = drawRepeated(7, (index) => drawStroke(`M170 ${440 + index * 30}a10 17 0 1 0 .1 0`, '#38343f', 5));
  const door =
    drawPath(formatArch(930, FLOOR_Y, 300, 500), '#57525e') +
    drawPath(formatArch(930, FLOOR_Y, 250, 474), '#282432') +
    drawStroke('M850 800V362M903 800V334M957 800V334M1010 800V362M808 480H1052M808 690H1052', '#77727c', 11);
  const wall = cutOpenings(
    windowOutline,
    drawMasonry(context, [0, 0, 1200, FLOOR_Y], '#7c7680', 130) + drawStroke(windowOutline, '#57525e', 36),
  );
  return (
    drawPavement(FLOOR_Y, '#857a74') +
    scatterItems(context, 20, [840, 1180], () => drawStroke('M-30 0L24-10M-10 8L34 10M-16-12L12 12', '#cfae5c', 4)) +
    mirrorRandomly(
      context,
      wall +
        drawStroke('M352 440V256M400 440V240M448 440V256', '#38343f', 11) +
        door +
        chain +
        drawPath('M305 440L495 330L900 1080H400Z', '#fff0c0', 0.16) +
        drawEllipse(650, 1080, 250, 40, '#fff0c0', 0.2),
    )
  );
}

export const INTERIOR_SETTINGS: SettingTable = {
  'tent-interior': { ...INDOOR, drawBackground: drawTentInterior },
  'house-interior': { ...INDOOR, drawBackground: drawHouseInterior },
  hall: { ...INDOOR, drawBackground: drawHall },
  prison: { ...INDOOR, drawBackground: drawPrison },
};
