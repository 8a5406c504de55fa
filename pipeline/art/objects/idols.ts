import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import { drawLeaf, drawMirrored, drawRosette, drawSparkle, drawTassel, drawZigzag } from '../materials/ornaments';
import {
  BRONZE,
  CLAY,
  DARK_WOOD,
  GOLD,
  LINEN,
  PALE_WOOD,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  WOOD,
} from '../materials/palette';
import { drawBlock, drawMetal, drawOval, drawRod, drawSolid } from '../materials/surfaces';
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

export const IDOL_PARTS: PartTable = {
  idol: definePart({ size: [48, 106], scale: 2.2, grip: [0, -40] }, ({ color }) => drawIdol(color)),
  'household-idols': definePart({ size: [94, 87], scale: 1, grip: [0, -24] }, drawHouseholdIdols),
  'fallen-idol': definePart({ size: [118, 39], scale: 2 }, drawFallenIdol),
  'asherah-pole': definePart({ size: [50, 109], scale: 3.2 }, drawAsherahPole),
  'golden-calf': definePart({ size: [104, 101], scale: 2.6 }, drawGoldenCalf),
};
