import { shadeColor, tintColor } from '../color';
import {
  drawBlaze,
  drawDroplet,
  drawLeaf,
  drawMirrored,
  drawRadial,
  drawScattered,
  drawSteam,
} from '../materials/ornaments';
import {
  CLAY,
  CRUST,
  GOLD,
  INK,
  LEAF,
  LEATHER,
  LINEN,
  ORANGE,
  PALE_WOOD,
  SANDSTONE,
  SCARLET,
  WATER,
  WHEAT,
  WHITE,
  YELLOW,
} from '../materials/palette';
import { drawOval, drawRod, drawSolid } from '../materials/surfaces';
import { drawHoneycomb } from '../objects/food';
import { drawCushion } from '../objects/furniture';
import { drawBee, drawFleece, drawSheaf } from '../objects/harvest';
import { drawFigs } from '../objects/produce';
import { drawBowl, drawPitcher, drawPot } from '../objects/vessels';
import { drawDatePalm, drawTent } from '../structures/dwellings';
import { drawWinepress } from '../structures/farmBuildings';
import { applyClip, applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawEye } from './motifs';
import type { TreasureTable } from './treasureTable';

const drawDeborahsPalm = (): string =>
  drawOval(0, 0, 38, 5, SANDSTONE) +
  drawDatePalm() +
  applyTransform({ x: 20, y: -1, scale: 0.28 }, drawCushion(SCARLET));

const drawGideonsWinepress = (): string =>
  applyTransform({ y: -24, scale: 0.7 }, drawSheaf()) +
  applyClip('M-80-150H90V10H-80ZM-30-100V-34H30V-100Z', drawWinepress('empty'));

const drawPotOfBroth = (): string =>
  drawRod('M10-58L38-88', PALE_WOOD, 5) +
  drawPot() +
  drawEllipse(0, -59, 31, 4.4, WHEAT) +
  drawScattered(0, -59, 24, 2.4, 8, drawEllipse(0, 0, 2, 1, LEAF)) +
  drawSteam(-6, -66, 36);

const drawGideonsFleece = (): string =>
  applyTransform({ y: -34, rotation: -8 }, drawFleece('wet')) +
  drawDroplet(0, -24, 4.4, WATER) +
  applyTransform({ y: 10, scale: 0.6 }, drawBowl() + drawEllipse(0, -38, 43, 6.5, WATER));

const drawTumblingBarleyLoaf = (): string =>
  applyTransform({ x: 34, scale: 0.36, rotation: 24 }, drawTent('dark', SCARLET)) +
  applyTransform(
    { x: -18, y: -34, rotation: -20 },
    drawOval(0, 0, 33, 33, CRUST) +
      drawRadial(6, drawEllipse(0, -17, 3, 11, LINEN)) +
      drawRadial(18, drawEllipse(0, -29, 0.7, 1.4, WHITE)),
  ) +
  drawStroke('M-58-56q8-16 24-20M-64-40q0-6 2-10M-54-72q4-6 10-9', LINEN, 2.4);

const drawTorchInAPitcher = (): string =>
  drawBlaze(2, -78, 54) + drawPitcher(CLAY) + drawPath('M2-64L-6-48L4-40L-4-20L12-42L2-50Z', YELLOW);

const drawRiddleHoney = (): string =>
  applyTransform({ scale: 1.5 }, drawHoneycomb()) +
  drawDroplet(0, 50, 6, GOLD) +
  applyTransform({ x: 34, y: -46, scale: 1.2, rotation: -20 }, drawBee());

const drawRiddleLion = (): string =>
  drawRod('M-30-10C-56-10-40-40-52-48', GOLD, 4) +
  drawLeaf(-50, -46, 18, -30, LEATHER) +
  drawSolid('M-34 0C-44-30-16-44-4-60H26L28 0Z', GOLD) +
  drawStroke('M-20-28Q0-26-6-6M11-30V-4', shadeColor(GOLD, 0.3), 1.4) +
  drawRepeated(3, (index) => drawOval(index * 17 - 12, -3, 10, 5, tintColor(GOLD, 0.3))) +
  applyTransform(
    { x: 12, y: -66 },
    drawRadial(14, drawLeaf(0, -12, 27, 8, LEATHER)) +
      drawRadial(14, drawLeaf(3, -10, 23, 18, ORANGE)) +
      drawMirrored(drawOval(15, -16, 6, 6, GOLD) + drawCircle(15, -16, 3, LEATHER)) +
      drawOval(0, 0, 19, 20, GOLD) +
      drawEllipse(0, 14, 5, 4, WHITE) +
      drawMirrored(drawOval(5, 9, 6.5, 5, WHITE)) +
      drawPath('M-4.5 3H4.5L0 9Z', INK) +
      drawEye(-8, -4, 2.4) +
      drawEye(8, -4, 2.4),
  );

export const JUDGES_TREASURES: TreasureTable = {
  'deborahs-palm': { center: [0, -50], size: 113, draw: drawDeborahsPalm },
  'gideons-winepress': { center: [12, -71], size: 144, draw: drawGideonsWinepress },
  'pot-of-broth': { center: [0, -50], size: 107, draw: drawPotOfBroth },
  'gideons-fleece': { center: [-2, -41], size: 105, draw: drawGideonsFleece },
  'tumbling-barley-loaf': { center: [2, -34], size: 134, draw: drawTumblingBarleyLoaf },
  'torch-in-a-pitcher': { center: [-4, -65], size: 133, draw: drawTorchInAPitcher },
  'sweet-figs': { center: [0, -38], size: 96, draw: drawFigs },
  'riddle-honey': { center: [0, -5], size: 123, draw: drawRiddleHoney },
  'riddle-lion': { center: [-4, -51], size: 110, draw: drawRiddleLion },
};
