import { shadeColor } from '../color';
import { drawPapyrus } from '../nature/plants';
import { drawPalm } from '../nature/trees';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawColumn, drawFrieze, drawMasonry, drawOpening, drawPavement, drawPyramid } from './buildings';
import {
  applyDistance,
  drawDryGround,
  drawLeafyCorners,
  drawOnBothSides,
  drawPlantedRidge,
  mirrorToFrameSide,
  SAND_COLOR,
} from './dressing';
import { FLOOR_Y, INDOOR } from './setting';
import type { SettingContext, SettingTable } from './setting';
import { applyHaze, createRidge } from './terrain';

const PAINT_COLORS = ['#2b8a8c', '#e3b959', '#b8452f', '#27458c'];
const SANDSTONE_COLOR = '#ecd09a';
const BRICK_COLOR = '#b5734a';

export function drawPyramids(context: SettingContext): string {
  const pyramids = [
    [470, 0.62, 0.42],
    [1040, 0.55, 0.42],
    [800, 1.05, 0.12],
  ].map(([x, scale, hazeRatio]) =>
    applyTransform(
      { x: x + context.getRandom() * 60, y: 690, scale },
      drawPyramid(applyHaze(context, '#d9964e', hazeRatio)),
    ),
  );
  return (
    mirrorToFrameSide(context, pyramids.join('')) +
    drawPlantedRidge(context, createRidge(context, 672, 8, applyHaze(context, SAND_COLOR, 0.25)), 7, 0.17, () =>
      drawPalm(),
    )
  );
}

function drawWingedDisc(): string {
  const wing = drawRepeated(3, (index) =>
    drawPath(
      `M0-22H${230 - index * 56}Q${190 - index * 50} ${36 - index * 12} 0 ${34 - index * 10}Z`,
      PAINT_COLORS[[3, 0, 1][index]],
    ),
  );
  return (
    wing +
    applyTransform({ isFlipped: true }, wing) +
    drawCircle(0, 0, 40, PAINT_COLORS[1]) +
    drawCircle(0, 0, 30, PAINT_COLORS[2])
  );
}

function drawTemple(context: SettingContext): string {
  const tower =
    drawPath('M60 0L80-380H290L330 0Z', SANDSTONE_COLOR) +
    drawPath('M260-380H290L330 0H284Z', shadeColor(SANDSTONE_COLOR, 0.14)) +
    drawPath('M80-376L66-410H304L290-376Z', PAINT_COLORS[0]) +
    drawStroke('M84-340H286M72-70H312', PAINT_COLORS[2], 10) +
    applyTransform({ x: 180, y: -90, scale: 0.62 }, drawPapyrus('#4f9c94'));
  return (
    drawRect(-90, -280, 180, 280, shadeColor(SANDSTONE_COLOR, 0.08)) +
    drawOpening(context, 'M-42 0V-200H42V0Z') +
    tower +
    applyTransform({ isFlipped: true }, tower) +
    applyTransform({ y: -244, scale: 0.34 }, drawWingedDisc()) +
    drawPath('M384 0L394-430L414-470L434-430L444 0Z', '#d9a07a') +
    drawPath('M414 0V-470L434-430L444 0Z', '#bd8466')
  );
}

function drawBrickfield(context: SettingContext): string {
  const drawStack = (): string =>
    drawRepeated(5, (level) =>
      drawRepeated(5 - level, (index) =>
        drawRect(
          level * 27 + index * 54,
          -26 * (level + 1),
          50,
          23,
          shadeColor(BRICK_COLOR, context.getRandom() * 0.2),
          3,
        ),
      ),
    );
  const wall = drawRepeated(4, (level) =>
    drawMasonry(context, [0, 680 - level * 104, 470 - level * 104, 105], '#c98f5e', 52),
  );
  const scaffold = drawStroke(
    'M120 790V330M300 790V450M60 500H350M60 640H440M120 640L300 500M470 790L390 570M510 790L430 570M410 620h38M428 672h38M448 726h38',
    '#6e4a34',
    9,
  );
  const dryingBricks = drawRepeated(3, (row) =>
    drawRepeated(7, (index) => drawRect(620 + index * 58 - row * 24, 760 + row * 22, 44, 13, BRICK_COLOR, 3)),
  );
  return (
    drawPyramids(context) +
    drawDryGround(context, '#d2a068') +
    mirrorToFrameSide(
      context,
      applyDistance(context, 0.12, wall + scaffold + dryingBricks) +
        drawEllipse(180, 930, 190, 34, '#7a5238') +
        applyTransform({ x: 930, y: 920 }, drawStack()),
    )
  );
}

function drawPalace(context: SettingContext): string {
  return (
    drawPyramids(context) +
    drawOnBothSides(
      () =>
        drawRect(0, 0, 330, FLOOR_Y, '#e2bc80') +
        applyTransform({ x: 215, y: 690, scale: 0.7 }, drawPapyrus('#4f9c94')),
    ) +
    drawRect(0, 0, 1200, 300, '#d9ac6c') +
    drawFrieze(100, 56, PAINT_COLORS[3], [PAINT_COLORS[1], '#f4e6c4']) +
    drawFrieze(280, 36, PAINT_COLORS[2], [PAINT_COLORS[1]]) +
    applyTransform({ x: 600, y: 214 }, drawWingedDisc()) +
    drawRect(0, 700, 1200, 110, '#cf9f66') +
    drawFrieze(696, 40, PAINT_COLORS[0], [PAINT_COLORS[1]]) +
    drawPavement(FLOOR_Y, '#d9b98c') +
    drawPath('M440 800H760L960 1200H240Z', '#2f6f80') +
    drawStroke('M456 804L276 1200M744 804L924 1200', PAINT_COLORS[1], 8) +
    drawOnBothSides(
      () =>
        applyTransform({ x: 335, y: 815, scale: 0.66 }, drawColumn(755, SANDSTONE_COLOR, PAINT_COLORS)) +
        applyTransform({ x: 90, y: 880, scale: 1.1 }, drawColumn(660, SANDSTONE_COLOR, PAINT_COLORS)),
    )
  );
}

export const EGYPT_SETTINGS: SettingTable = {
  egypt: {
    drawBackground: (context) =>
      drawPyramids(context) +
      drawDryGround(context, '#dfae6c') +
      mirrorToFrameSide(
        context,
        applyTransform({ x: 60, y: 740, scale: 0.85 }, drawPalm()) +
          applyTransform({ x: 290, y: 755, scale: 0.74 }, drawTemple(context)),
      ),
    drawForeground: drawLeafyCorners,
  },
  brickfield: { drawBackground: drawBrickfield },
  palace: { ...INDOOR, drawBackground: drawPalace },
};
