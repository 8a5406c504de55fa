import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import { drawLeaf, drawMirrored, drawRosette, drawSparkle, drawTassel, drawZigzag } from '../materials/ornaments';
import {
  BRONZE,
  CLAY,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  LINEN,
  PALE_WOOD,
  PINK,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  WHITE,
  WOOD,
} from '../materials/palette';
import { drawBlock, drawCord, drawMetal, drawOval, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyClip, applyTransform, drawCircle, drawRepeated, drawStroke } from '../svg';
import { drawStone } from './tools';

const drawIdol = (color = STONE): string =>
  drawBlock(-24, -10, 48, 10, shadeColor(color)) +
  drawSolid(
    'M-14-10L-12-44L-19-62Q0-70 19-62L12-44L14-10Z',
    color,
    drawZigzag(-16, -18, 32, shadeColor(color, 0.4)) +
      drawStroke('M-16-58L-8-46H8L16-58M-14-36H14M0-50V-42', shadeColor(color, 0.4), 1.4),
  ) +
  drawOval(0, -74, 12, 13, color) +
  drawMirrored(drawRod('M9-84Q21-86 19-98', color, 3.4)) +
  drawSolid('M-12-81L-5-106H5L12-81Z', color) +
  drawStroke('M-7-75h4M3-75h4M-3-67h6M0-74v4', shadeColor(color, 0.6), 1.3);

const drawHouseholdIdols = (): string =>
  applyTransform({ x: -32, scale: 0.62 }, drawIdol(CLAY)) +
  applyTransform({ x: 32, scale: 0.55 }, drawIdol(SILVER)) +
  applyTransform({ scale: 0.82 }, drawIdol(BRONZE));

const drawFallenIdol = (): string =>
  drawBlock(-58, -10, 36, 10, shadeColor(STONE)) +
  applyTransform({ x: -42, y: -16, scale: 0.95, rotation: 88 }, applyClip('M-30-12H30V-110H-30Z', drawIdol())) +
  applyTransform({ x: -14, scale: 0.16 }, drawStone());

const drawAsherahPole = (): string =>
  drawSolid(
    'M-8 0L-6-92H6L8 0Z',
    WOOD,
    drawRepeated(6, (index) => drawZigzag(-9, -10 - index * 13, 18, index % 2 ? LINEN : SCARLET, 3)),
  ) +
  drawMirrored(drawRod('M4-78Q20-80 18-94M4-62Q22-62 22-76', WOOD, 3) + drawTassel(21, -74, 14, SCARLET)) +
  drawRosette(0, -98, 11, PALE_WOOD);

const drawGoldenCalf = (): string =>
  drawBlock(-48, -12, 96, 12, SANDSTONE, drawZigzag(-48, -4, 96, SCARLET)) +
  drawBlock(-40, -20, 80, 8, SANDSTONE) +
  drawRod('M-20-46V-22M12-46V-22', shadeColor(GOLD, 0.18), 6) +
  drawRod('M-32-64Q-42-58-39-40', GOLD, 2.4) +
  drawMetal('M-34-56Q-34-70-18-69H10L22-80L34-66L25-48L24-20H17L14-43Q-4-39-20-45L-26-36V-20H-33Z', GOLD) +
  applyTransform(
    { x: 30, y: -78 },
    drawMirrored(drawRod('M6-9Q15-12 13-21', tintColor(GOLD, 0.5), 3.2) + drawLeaf(8, -5, 14, 92, GOLD)) +
      drawMetal('M-10-8Q0-15 10-8L8 10Q0 18-8 10Z', GOLD) +
      drawOval(0, 10, 8, 5.5, tintColor(GOLD, 0.3)) +
      drawMirrored(drawCircle(4.6, -1, 1.3, DARK_WOOD) + drawCircle(2.6, 10, 0.9, DARK_WOOD)),
  ) +
  drawSparkle(-18, -62, 6);

const drawBronzeSerpent = (): string =>
  drawRod('M0-1V-132M-22-112H22', WOOD, 4.4) +
  drawRod('M2-38C-16-46-14-54 0-58S18-72 0-78S-20-94 0-99S18-116 2-122Q-8-130 4-136', BRONZE, 6) +
  drawRod('M0-53V-63M0-94V-104', WOOD, 4.4) +
  drawSolid('M0-139Q12-145 20-136Q12-128 2-133Z', BRONZE) +
  drawCircle(11, -138, 1.2, INK) +
  drawStroke('M20-136h4l2-2m-2 2l2 2', SCARLET, 0.8) +
  drawSparkle(-12, -88, 4);

const drawBuddingRod = (): string =>
  drawRod('M0-2Q-2-60 1-116M0-66L-15-82M0-82L16-98', WOOD, 4) +
  drawRepeated(4, (index) => drawMirrored(drawLeaf(0, -56 - index * 17, 20, 60 - index * 6))) +
  drawOval(13, -62, 4, 6.5, CRUST) +
  drawOval(-14, -98, 4, 6.5, CRUST) +
  drawRosette(-17, -83, 9, WHITE, 5) +
  drawRosette(17, -99, 9, PINK, 5) +
  drawRosette(0, -120, 10, WHITE, 5) +
  drawRosette(7, -77, 6, PINK, 5);

const drawScarletCord = (): string =>
  drawCord('M0-80C-44-112-44-56 0-80C44-112 44-56 0-80C-20-56 4-44-14-20M0-80C18-60 4-44 18-26', SCARLET, 5) +
  drawSphere(0, -80, 6, SCARLET) +
  drawTassel(-15, -22, 22, SCARLET) +
  drawTassel(19, -28, 22, SCARLET);

export const IDOL_PARTS: PartTable = {
  idol: definePart({ size: [48, 106], scale: 2.2, grip: [0, -40] }, ({ color }) => drawIdol(color)),
  'household-idols': definePart({ size: [94, 87], scale: 1, grip: [0, -24] }, drawHouseholdIdols),
  'fallen-idol': definePart({ size: [118, 39], scale: 2 }, drawFallenIdol),
  'asherah-pole': definePart({ size: [50, 109], scale: 3.2 }, drawAsherahPole),
  'golden-calf': definePart({ size: [104, 101], scale: 2.6 }, drawGoldenCalf),
  'bronze-serpent': definePart({ size: [52, 141], scale: 3.4, grip: [0, -40] }, drawBronzeSerpent),
  'budding-rod': definePart({ size: [52, 130], scale: 2.2, grip: [0, -34] }, drawBuddingRod),
  'scarlet-cord': definePart({ size: [72, 93], scale: 1.3, grip: [0, -84] }, drawScarletCord),
};
