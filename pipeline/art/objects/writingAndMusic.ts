import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawBell,
  drawDots,
  drawHighlight,
  drawMirrored,
  drawRadial,
  drawRosette,
  drawSparkle,
  drawTassel,
  drawWriting,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  BRONZE,
  DARK_WOOD,
  GOLD,
  INK,
  LINEN,
  MUD_BRICK,
  PALE_WOOD,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  STRAW,
  TEAL,
  WHITE,
  WOOD,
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
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import {
  applyClip,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../svg';
import { drawStone } from './tools';

export const drawScroll = (): string =>
  drawPanel(
    'M-40-70Q0-65 40-70V-14Q0-9-40-14Z',
    LINEN,
    drawWriting(-28, -59, 4, 5, DARK_WOOD) + drawWriting(6, -59, 4, 5, DARK_WOOD),
  ) +
  drawMirrored(
    drawRod('M42-4V-80', WOOD, 4.4) +
      drawSphere(42, -81, 4, GOLD) +
      drawSphere(42, -4, 4, GOLD) +
      drawSolid('M34-71H50V-13H34Z', LINEN) +
      drawMetalBlock(31, -74, 22, 4, GOLD) +
      drawMetalBlock(31, -14, 22, 4, GOLD),
  );

export const drawLetter = (): string =>
  drawBlock(-46, -32, 90, 24, LINEN, drawRect(-46, -15, 92, 7, SANDSTONE)) +
  drawOval(44, -20, 6, 12, SANDSTONE) +
  drawStroke('M44-27c-5 4-2 16 2 10q1-5-2-5', WOOD, 1) +
  drawRod('M0-32V-9M0-18L-9-1M0-18L9-1', SCARLET, 3.4) +
  drawSphere(0, -20, 8, SCARLET) +
  drawSparkle(0, -20, 5, GOLD);

const drawTablet = (): string =>
  drawSolid(
    'M-23 0V-62C-23-92 23-92 23-62V0Z',
    tintColor(STONE, 0.25),
    drawStroke('M-19-4V-62C-19-86 19-86 19-62V-4Z', shadeColor(STONE, 0.12), 0.9) +
      applyTransform({ y: -66, scale: 1.25 }, drawWriting(-11, 0, 4, 5, shadeColor(STONE, 0.6))),
  );

export const drawTablets = (): string =>
  applyTransform({ x: -23, rotation: -2 }, drawTablet()) + applyTransform({ x: 23, rotation: 2 }, drawTablet());

const drawBrokenTablets = (): string =>
  drawMirrored(
    applyTransform({ x: 25, rotation: 4 }, applyClip('M-26 2V-44L-10-34L0-50L10-36L26-44V2Z', drawTablet())) +
      applyTransform(
        { x: 50, y: 26, scale: 0.9, rotation: 24 },
        applyClip('M-26-92V-38L-10-34L0-46L10-38L26-44V-92Z', drawTablet()),
      ),
  ) + applyTransform({ y: 2, scale: 0.2 }, drawStone());

const drawClayTablet = (): string =>
  drawSolid('M-28-4Q-33-38-28-72Q0-78 28-72Q33-38 28-4Q0 3-28-4Z', MUD_BRICK, drawWriting(-20, -64, 7, 6, DARK_WOOD));

export const drawPenAndInk = (): string =>
  drawRod('M2-28L26-90', STRAW, 4) +
  drawSolid('M-18 0C-30-12-24-28-12-32V-38H12V-32C24-28 30-12 18 0Z', TEAL, drawZigzag(-24, -14, 48, GOLD)) +
  drawEllipse(0, -38, 13, 3.4, INK);

const drawSeal = (): string =>
  drawCord('M0-66C-34-104 34-104 0-66', SCARLET, 2.6) +
  drawSolid('M-24-12Q-8-24-9-46C-22-74 22-74 9-46Q8-24 24-12Z', BLUE) +
  drawMetalBlock(-27, -13, 54, 13, GOLD, drawWriting(-20, -9, 7, 1, DARK_WOOD));

export const drawShofar = (): string =>
  drawSolid(
    'M-56-22C-34-20-22-14-4-22C14-30 12-54 26-76L56-60C40-48 40-16 12-4C-14 6-36-10-57-15Z',
    SANDSTONE,
    drawPath('M-60-30H-24L-30 4H-60Z', DARK_WOOD, 0.55) +
      drawStroke('M-14-22L-14 2M-2-26L4 0M6-32L22-8M12-42L34-22M16-54L42-38', WOOD, 1.8, 0.6) +
      drawHighlight('M-6-16Q14-22 22-52'),
  ) +
  applyTransform(
    { x: 41, y: -68, rotation: 28 },
    drawOval(0, 0, 18, 7, LINEN) + drawEllipse(0, 0, 14, 4.6, DARK_WOOD),
  ) +
  drawMetalBlock(-59, -24, 5, 11, GOLD);

export const drawTrumpet = (color = SILVER): string =>
  applyTransform(
    { y: -30, rotation: 68 },
    drawMetal('M-2.4 62V-20Q-3-46-15-60H15Q3-46 2.4-20V62Z', tintColor(color)) +
      drawOval(0, -60, 16, 5, tintColor(color, 0.6)) +
      drawEllipse(0, -60, 12, 3, shadeColor(color, 0.45)) +
      drawRepeated(3, (index) => drawOval(0, 62 - index * 38, 4.6, 2.6, GOLD)) +
      applyTransform({ x: 3, y: -14, rotation: -68 }, drawTassel(0, 0, 18, SCARLET)),
  );

export const drawTambourine = (): string =>
  drawStroke('M24-20Q44-20 40-2', TEAL, 3) +
  drawStroke('M22-18Q28-6 22 0', GOLD, 3) +
  drawOval(0, -44, 35, 35, SCARLET) +
  drawOval(0, -44, 27, 27, LINEN) +
  drawRosette(0, -44, 15, TEAL) +
  applyTransform({ y: -44 }, drawRadial(7, drawOval(0, -33, 7, 5, GOLD) + drawCircle(0, -33, 1.2, DARK_WOOD)));

export const drawHarp = (): string =>
  drawMirrored(drawRod('M18-20C48-42 14-66 30-90Q36-98 41-90', WOOD, 7)) +
  drawRod('M-32-80H32', GOLD, 5) +
  drawSolid('M-28-30H28C32 10-32 10-28-30Z', PALE_WOOD, drawZigzag(-24, -7, 48, SCARLET, 3)) +
  drawRepeated(
    7,
    (index) =>
      drawStroke(`M${index * 6 - 18}-80L${index * 4 - 12}-20`, WHITE, 0.9) +
      drawCircle(index * 6 - 18, -83, 1.6, LINEN),
  ) +
  drawBlock(-16, -21, 32, 4, DARK_WOOD);

const drawFlute = (): string =>
  applyTransform(
    { y: -24, rotation: 24 },
    drawRod('M-50 0H46', STRAW, 8) +
      drawMetal('M42-4L54-8V8L42 4Z', BRONZE) +
      drawDots(-14, -0.5, 44, 6, 1.7, INK) +
      drawStroke('M-34-3V3M-29-3V3', SCARLET, 2),
  );

const drawCymbals = (): string =>
  drawMirrored(
    applyTransform(
      { x: 20, y: -36, rotation: -16 },
      drawRod('M10-7C26-10 26 10 10 7', SCARLET, 3) +
        drawOval(6, 0, 10, 12, GOLD) +
        drawMetal(createOvalPath(0, 0, 9, 35), GOLD),
    ),
  );

const drawHandBell = (): string => drawRod(createOvalPath(0, -68, 7, 7), GOLD, 3.4) + drawBell(0, -64, 64);

export const WRITING_AND_MUSIC_PARTS: PartTable = {
  scroll: definePart({ size: [106, 85], scale: 1, grip: [0, -24] }, drawScroll),
  letter: definePart({ size: [100, 34], scale: 0.75, grip: [0, -14] }, drawLetter),
  tablets: definePart({ size: [98, 84], scale: 1.35, grip: [0, -22] }, drawTablets),
  'broken-tablets': definePart({ size: [188, 50], scale: 1.35 }, drawBrokenTablets),
  'clay-tablet': definePart({ size: [62, 75], scale: 0.85, grip: [0, -16] }, drawClayTablet),
  'pen-and-ink': definePart({ size: [56, 92], scale: 0.7, grip: [0, -14] }, drawPenAndInk),
  seal: definePart({ size: [54, 96], scale: 0.55, grip: [0, -40] }, drawSeal),
  shofar: definePart({ size: [118, 78], scale: 1.05, grip: [-14, -12] }, drawShofar),
  trumpet: definePart({ size: [126, 67], scale: 1.5, grip: [-34, -16] }, ({ color }) => drawTrumpet(color)),
  tambourine: definePart({ size: [84, 82], scale: 0.8, grip: [-26, -20] }, drawTambourine),
  harp: definePart({ size: [88, 97], scale: 1.3, grip: [0, -26] }, drawHarp),
  flute: definePart({ size: [104, 48], scale: 1, grip: [0, -24] }, drawFlute),
  cymbals: definePart({ size: [86, 70], scale: 0.75, grip: [0, -34] }, drawCymbals),
  bell: definePart({ size: [60, 77], scale: 0.55, grip: [0, -70] }, drawHandBell),
};
