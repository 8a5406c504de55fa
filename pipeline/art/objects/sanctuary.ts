import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawBlaze,
  drawDots,
  drawFlame,
  drawGem,
  drawHighlight,
  drawMirrored,
  drawRosette,
  drawStacked,
  drawSteam,
  drawStripes,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  BRONZE,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  LINEN,
  ORANGE,
  PURPLE,
  SCARLET,
  SILVER,
  WATER,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import {
  createOvalPath,
  drawBlock,
  drawCord,
  drawMetal,
  drawMetalBlock,
  drawOval,
  drawPanel,
  drawRod,
  drawSphere,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawBowl } from './vessels';

const drawCherub = (): string =>
  drawMetal('M31-20C42-40 26-54 3-54Q6-49 13-47L9-46Q13-41 20-41L17-39Q26-36 31-20Z', shadeColor(GOLD, 0.1)) +
  drawMetal(
    'M17 0Q15-7 24-9L21-19Q27-25 33-19Q38-11 37-5L43-3V0Z',
    GOLD,
    drawStroke('M29-16Q32-8 26-2', shadeColor(GOLD, 0.3), 0.8),
  ) +
  drawMetal(
    'M31-16C41-34 24-45 1-42Q4-38 10-38L8-36Q12-33 18-34L17-32Q26-32 31-16Z',
    tintColor(GOLD, 0.15),
    drawStroke('M32-24Q28-39 10-40', shadeColor(GOLD, 0.3), 0.7),
  ) +
  drawSphere(20, -24, 5.2, GOLD) +
  drawStroke('M17-23q1 1 2.4 0', DARK_WOOD, 0.6) +
  drawRod('M26-17L20-12L14-16', GOLD, 3);

const drawCarryingPole = (y: number, halfLength: number, ringX: number, color = GOLD): string =>
  drawRod(`M${-halfLength} ${y}H${halfLength}`, color, 3.6) +
  drawMirrored(
    drawRod(createOvalPath(ringX, y, 2.6, 5), tintColor(color, 0.3), 2) + drawSphere(halfLength, y, 2.8, color),
  );

export const drawCrownMolding = (y: number, halfWidth: number): string =>
  drawPanel(`M${-halfWidth} ${y}${'l3-5l3 5'.repeat(halfWidth / 3)}Z`, GOLD) +
  drawMetalBlock(-halfWidth, y, halfWidth * 2, 4, GOLD);

export const drawArkOfCovenant = (): string =>
  drawMirrored(drawSphere(36, -4, 4.4, GOLD)) +
  drawMetalBlock(
    -42,
    -50,
    84,
    45,
    GOLD,
    drawStroke('M-37-42H37V-23H-37Z', shadeColor(GOLD, 0.3), 1) +
      drawRepeated(4, (index) => drawRosette(index * 18 - 27, -32.5, 7, tintColor(GOLD, 0.55))),
  ) +
  applyTransform({ y: -55 }, drawMirrored(drawCherub())) +
  drawCrownMolding(-52, 45) +
  drawMetalBlock(-44, -9, 88, 4, GOLD) +
  drawCarryingPole(-16, 72, 34);

export const drawLampstand = (): string =>
  drawMetal('M-22 0Q-20-7-8-9L-3-18H3L8-9Q20-7 22 0Z', GOLD) +
  drawRepeated(3, (index) =>
    drawRod(
      `M${-15 - index * 15}-84C${-15 - index * 15} ${-60 + index * 19} ${15 + index * 15} ${-60 + index * 19} ${15 + index * 15}-84`,
      GOLD,
      4,
    ),
  ) +
  drawRod('M0-14V-84', GOLD, 5) +
  drawRepeated(4, (index) => drawSphere(0, -23 - index * 14.3, 4.2, GOLD)) +
  drawRepeated(7, (index) =>
    applyTransform(
      { x: index * 15 - 45, y: -84 },
      drawSphere(0, 3, 3.2, GOLD) + drawMetal('M-6.5-7H6.5Q5 0 0 0T-6.5-7Z', GOLD) + drawFlame(0, -7, 16),
    ),
  );

export const drawShowbreadTable = (): string =>
  drawMirrored(
    drawMetal('M32-46H40L38-6L42 0H31L34-6Z', GOLD) +
      drawRepeated(
        6,
        (index) =>
          drawOval(21, -58 - index * 5.6, 16, 4, CRUST) + drawEllipse(19, -59.5 - index * 5.6, 11, 1.4, LINEN, 0.6),
      ) +
      applyTransform({ x: 21, y: -89, scale: 0.16 }, drawBowl(GOLD)),
  ) +
  drawMetalBlock(-42, -47, 84, 9, GOLD, drawDots(-36, -42, 72, 10, 1.4, shadeColor(GOLD, 0.3))) +
  drawCrownMolding(-50, 45) +
  drawCarryingPole(-30, 64, 36);

const drawAltarHorns = (x: number, y: number, color: string): string =>
  drawMirrored(drawMetal(`M${x - 9} ${y}q5-4 10-14q3 8-1 14Z`, color));

const drawIncenseAltar = (): string =>
  drawSteam(0, -76, 38) +
  applyTransform({ y: -66, scale: 0.3 }, drawBowl(GOLD) + drawEllipse(0, -40, 38, 9, ORANGE)) +
  drawAltarHorns(23, -66, GOLD) +
  drawMetalBlock(
    -20,
    -64,
    40,
    60,
    GOLD,
    drawStroke('M-14-40H14V-12H-14Z', shadeColor(GOLD, 0.3), 1) + drawRosette(0, -26, 10, tintColor(GOLD, 0.55)),
  ) +
  drawCrownMolding(-65, 24) +
  drawMetalBlock(-24, -6, 48, 6, GOLD) +
  drawCarryingPole(-50, 44, 17);

export const drawBronzeAltar = (fire: string): string =>
  (fire === 'burning' ? drawBlaze(0, -52, 52) : '') +
  drawRod('M-26-53L24-56M-22-57L26-52', DARK_WOOD, 4.4) +
  drawAltarHorns(46, -50, BRONZE) +
  drawMetalBlock(
    -44,
    -48,
    88,
    48,
    BRONZE,
    drawRect(-44, -24, 88, 22, shadeColor(BRONZE, 0.4)) +
      drawRepeated(14, (index) => drawMirrored(drawStroke(`M${index * 8 - 66}-24l22 22`, tintColor(BRONZE, 0.3), 1.1))),
  ) +
  drawMetalBlock(-47, -52, 94, 6, BRONZE) +
  drawMetalBlock(-47, -4, 94, 4, BRONZE) +
  drawDots(-38, -39, 76, 11, 1.3, YELLOW) +
  drawCarryingPole(-26, 66, 38, BRONZE);

export const drawBasin = (color = BRONZE): string =>
  drawMetal('M-28 0Q-26-8-9-12Q-4-24-9-36H9Q4-24 9-12Q26-8 28 0Z', color) +
  drawOval(0, -23, 10, 4, color) +
  drawMetal(
    'M-48-64C-44-24 44-24 48-64Z',
    color,
    drawRepeated(9, (index) => drawStroke(`M${index * 10 - 40}-52L${index * 5 - 20}-33`, shadeColor(color, 0.25), 1)),
  ) +
  drawOval(0, -64, 50, 10, tintColor(color, 0.3)) +
  drawEllipse(0, -64, 44, 7, WATER) +
  drawHighlight('M-28-65q8-3 16 0M4-62q10-3 22-1', 1.4);

const drawWovenCherub = (): string =>
  drawMirrored(drawPath('M2 2Q8-16 22-22Q23-14 19-11L21-10Q19-4 14-3L16-1Q10 6 2 6Z', LINEN)) +
  drawPath('M-3-5L-8 22Q0 25 8 22L3-5Z', GOLD) +
  drawStroke(createOvalPath(0, -11, 6.5, 6.5), YELLOW, 1) +
  drawSphere(0, -10, 4.4, GOLD);

const drawVeil = (): string =>
  drawBlock(
    -54,
    -100,
    108,
    97,
    PURPLE,
    drawStripes(-54, -100, 6, 98, 18, [BLUE, BLUE, PURPLE, SCARLET, PURPLE, BLUE]) +
      drawStroke('M-54-88H54M-54-14H54', GOLD, 1.4) +
      drawZigzag(-54, -7, 108, LINEN, 3) +
      drawZigzag(-54, -91, 108, LINEN, 3) +
      drawRepeated(
        3,
        (index) =>
          applyTransform({ x: index * 36 - 36, y: -58, scale: 0.72 }, drawWovenCherub()) +
          drawRosette(index * 36 - 36, -28, 5, LINEN),
      ),
  ) +
  drawRod('M-58-101H58', GOLD, 2.6) +
  drawRepeated(
    4,
    (index) =>
      drawMetalBlock(index * 36 - 56, -102, 4, 98, GOLD) +
      drawMetalBlock(index * 36 - 58, -106, 8, 5, GOLD) +
      drawMetalBlock(index * 36 - 58, -5, 8, 5, SILVER),
  );

const drawCurtains = (color = WHITE): string =>
  drawRepeated(3, (index) =>
    applyTransform(
      { x: index * 42 - 42 },
      drawPanel(
        'M-21-76Q0-68 21-76V-6Q0-2-21-6Z',
        color,
        drawStroke('M-11-70V-6M0-68V-4M11-70V-6', shadeColor(color, 0.12), 1.6) +
          drawStroke('M-21-16Q0-12 21-16', BLUE, 2) +
          drawStroke('M-21-12Q0-8 21-12', SCARLET, 1.2),
      ),
    ),
  ) +
  drawRod('M-63-78H63', SILVER, 1.6) +
  drawRepeated(
    4,
    (index) =>
      drawRod(`M${index * 42 - 63}-4V-80`, WOOD, 3.6) +
      drawSphere(index * 42 - 63, -82, 3.4, SILVER) +
      drawMetalBlock(index * 42 - 67, -5, 8, 5, BRONZE),
  );

const drawBoards = (): string =>
  drawRepeated(
    5,
    (index) =>
      drawMetalBlock(index * 18 - 45, -96, 17.4, 90, GOLD) +
      drawMetalBlock(index * 18 - 44, -7, 7, 7, SILVER) +
      drawMetalBlock(index * 18 - 36, -7, 7, 7, SILVER),
  ) + drawRepeated(3, (index) => drawCarryingPole(-24 - index * 28, 50, 18));

export const drawCenser = (color = GOLD): string =>
  drawCord('M-22-30L0-94L22-30', color, 1.8) +
  drawRod(createOvalPath(0, -98, 5, 5), color, 2.4) +
  drawSteam(26, -48, 36) +
  drawMetal('M-12 0L-5-9H5L12 0Z', color) +
  drawMetal('M-24-30C-22 0 22 0 24-30Z', color) +
  drawMetal(
    'M-21-33Q-18-50 0-58Q18-50 21-33Z',
    color,
    drawDots(-12, -40, 24, 5, 1.7, INK) + drawDots(-5, -47, 10, 3, 1.3, INK),
  ) +
  drawRect(-20, -34, 40, 4, ORANGE) +
  drawMetalBlock(-25, -31, 50, 4, color) +
  drawSphere(0, -60, 3, color) +
  drawGem(0, -18, 5, SCARLET);

export const drawIncense = (): string =>
  drawBowl(GOLD) + drawStacked(0, -39, 11, 6, 5, drawOval(0, 0, 6.5, 5, LINEN)) + drawSteam(0, -68, 40);

export const SANCTUARY_PARTS: PartTable = {
  'ark-of-covenant': definePart({ size: [150, 109], scale: 2.2, grip: [0, -16] }, drawArkOfCovenant),
  lampstand: definePart({ size: [104, 106], scale: 2.5, isLuminous: true }, drawLampstand),
  'showbread-table': definePart({ size: [134, 97], scale: 2.1, seat: [0, -52] }, drawShowbreadTable),
  'incense-altar': definePart({ size: [94, 112], scale: 2, seat: [0, -70] }, drawIncenseAltar),
  'bronze-altar': definePart(
    {
      size: [138, 103],
      scale: 3,
      seat: [0, -52],
      options: { fire: ['burning', 'unlit'] },
      variantSizes: { unlit: [138, 63] },
    },
    ({ options }) => drawBronzeAltar(options.fire),
  ),
  basin: definePart({ size: [100, 74], scale: 2.2, seat: [0, -62] }, ({ color }) => drawBasin(color)),
  veil: definePart({ size: [118, 106], scale: 4.6 }, drawVeil),
  curtains: definePart({ size: [134, 85], scale: 3.8 }, ({ color }) => drawCurtains(color)),
  boards: definePart({ size: [106, 96], scale: 3.8 }, drawBoards),
  censer: definePart({ size: [86, 104], scale: 1.05, grip: [0, -98] }, ({ color }) => drawCenser(color)),
  incense: definePart({ size: [96, 106], scale: 0.8, grip: [0, -6] }, drawIncense),
};
