import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import { drawLeaf, drawMirrored, drawScattered } from '../materials/ornaments';
import {
  BRONZE,
  DARK_WOOD,
  INK,
  IRON,
  LEATHER,
  LINEN,
  PALE_WOOD,
  SANDSTONE,
  SILVER,
  STONE,
  STRAW,
  WHEAT,
  WHITE,
  WOOD,
} from '../materials/palette';
import {
  createOvalPath,
  drawCord,
  drawMetal,
  drawMetalBlock,
  drawOval,
  drawRod,
  drawSolid,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawStroke } from '../svg';
import { drawStone } from './tools';

const drawStaff = (): string =>
  drawRod('M0 0L1-60Q-2-100 1-142', WOOD, 4.4) +
  drawOval(1, -145, 4.6, 6.5, WOOD) +
  drawStroke('M-2-124l5-2M-2-120l5-2M-2-116l5-2', LINEN, 1.2) +
  drawEllipse(1, -56, 1, 2.4, DARK_WOOD);

const drawCrook = (): string =>
  drawRod('M0 0V-128C0-138-7-141-6-151C-4-168 22-168 22-150Q22-143 17-139', WOOD, 4.4) +
  drawStroke('M-2-112l4-2M-2-108l4-2M-2-104l4-2', LINEN, 1.2);

const drawGoad = (): string =>
  drawRod('M0-8V-130', WOOD, 4) +
  drawMetal('M-3-128L0-154L3-128Z', IRON) +
  drawMetal('M-3-16L-7 0H7L3-16Z', IRON) +
  drawCord('M0-120V-128', LEATHER, 5.5);

export const drawSickle = (): string =>
  drawMetal('M-11-30C-50-62-14-112 36-82C0-92-26-66-4-34Z', SILVER) +
  drawRod('M-8-4V-30', WOOD, 9) +
  drawMetalBlock(-14, -36, 12, 6, BRONZE);

const drawPlow = (): string =>
  drawRod('M-30-14Q10-50 66-54', WOOD, 5.5) +
  drawRod('M-24-8L-48-62L-60-70', WOOD, 5.5) +
  drawRod('M-38-7H0', DARK_WOOD, 8) +
  drawMetal('M-6-15Q12-12 24 0H-6Z', IRON) +
  drawCord('M-32-21L-22-12M-26-24L-18-16', STRAW, 2.4) +
  drawRod('M58-64V-44', DARK_WOOD, 4);

const drawYoke = (): string =>
  drawMirrored(drawRod('M20-54V-20C20 3 50 3 50-20V-54', PALE_WOOD, 4)) +
  drawSolid('M-66-42Q-36-58-14-46Q0-42 14-46Q36-58 66-42V-33Q36-46 16-35Q0-29-16-35Q-36-46-66-33Z', WOOD) +
  drawRod(createOvalPath(0, -24, 6, 7), IRON, 2.4) +
  drawCord('M-2-45V-31M2-45V-31', STRAW, 2.6);

const drawHoe = (): string =>
  drawRod('M0-2V-108', WOOD, 4) + drawMetal('M-4-110Q18-112 28-88L16-82Q12-100-4-102Z', IRON);

const drawShovel = (color = BRONZE): string =>
  drawRod('M0-30V-96', WOOD, 4.4) +
  drawRod(createOvalPath(0, -102, 6, 6), color, 3) +
  drawMetal('M-4-40L-15-32L-17 0H17L15-32L4-40Z', color, drawStroke('M-11-4V-28H11V-4', shadeColor(color, 0.3), 1));

export const drawWinnowingFork = (): string =>
  drawRod('M0-2V-136', PALE_WOOD, 3.4) +
  drawMirrored(drawRod('M0-100Q16-104 16-134M0-100Q8-108 8-136', PALE_WOOD, 2.6)) +
  drawCord('M0-94V-102', LEATHER, 5);

const drawShears = (): string =>
  drawRod('M-8-44L-13-16C-14 3 14 3 13-16L8-44', IRON, 4) + drawMirrored(drawMetal('M2-42L14-92Q24-62 13-42Z', SILVER));

export const drawMillstone = (): string =>
  drawSolid('M-50-18V-6C-40 4 40 4 50-6V-18Z', shadeColor(STONE, 0.12)) +
  drawOval(0, -18, 50, 9, STONE) +
  drawSolid(
    'M-40-40V-22C-30-12 30-12 40-22V-40Z',
    STONE,
    drawScattered(0, -24, 36, 8, 18, drawCircle(0, 0, 0.9, INK, 0.3)),
  ) +
  drawOval(0, -40, 40, 10, tintColor(STONE, 0.3)) +
  drawEllipse(0, -41, 9, 3.4, INK) +
  drawEllipse(0, -40, 6, 2, WHEAT) +
  drawRod('M27-42V-66', WOOD, 6) +
  drawSolid('M-58 0Q-44-20-30 0Z', WHITE);

export const drawBoundaryStone = (): string =>
  drawSolid(
    'M-36 0L-34-26L-20-52L6-58L28-44L37-16L34 0Z',
    SANDSTONE,
    drawPath('M-34-26L-20-52L6-58L10-48L-16-42Z', WHITE, 0.3) +
      drawStroke('M0-40V-8M-8-24H-24l6-6m-6 6l6 6M8-24H24l-6-6m6 6l-6 6', LEATHER, 2.6),
  ) + drawMirrored(applyTransform({ x: 46, scale: 0.24 }, drawStone()) + drawLeaf(33, 0, 16, 14));

export const FARM_TOOL_PARTS: PartTable = {
  staff: definePart({ size: [12, 151], scale: 2.6, grip: [0, -92] }, drawStaff),
  crook: definePart({ size: [48, 166], scale: 2.6, grip: [0, -92] }, drawCrook),
  goad: definePart({ size: [14, 152], scale: 2.5, grip: [0, -80] }, drawGoad),
  sickle: definePart({ size: [68, 91], scale: 1, grip: [-8, -14] }, drawSickle),
  plow: definePart({ size: [138, 73], scale: 2.3, grip: [-56, -68] }, drawPlow),
  yoke: definePart({ size: [132, 56], scale: 1.7, grip: [0, -42] }, drawYoke),
  hoe: definePart({ size: [56, 110], scale: 2.3, grip: [0, -56] }, drawHoe),
  shovel: definePart({ size: [34, 110], scale: 2, grip: [0, -66], hasHeadAtBase: true }, ({ color }) =>
    drawShovel(color),
  ),
  'winnowing-fork': definePart({ size: [34, 138], scale: 2.5, grip: [0, -60] }, drawWinnowingFork),
  shears: definePart({ size: [38, 91], scale: 0.85, grip: [0, -20] }, drawShears),
  millstone: definePart({ size: [116, 69], scale: 1.3, grip: [0, -20] }, drawMillstone),
  'boundary-stone': definePart({ size: [112, 58], scale: 1.5 }, drawBoundaryStone),
};
