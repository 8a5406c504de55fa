import { shadeColor } from '../color';
import { definePart } from '../materials/definePart';
import { drawDroplet, drawLeaf, drawMirrored, drawRadial, drawSparkle, drawTassel } from '../materials/ornaments';
import {
  BLUE,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LEAF,
  LEATHER,
  LINEN,
  PURPLE,
  SCARLET,
  SILVER,
  TEAL,
  WHITE,
  WINE,
  WOOD,
} from '../materials/palette';
import { drawOval, drawPanel, drawRod, drawSolid } from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawSheaf } from './harvest';
import { drawOlives } from './produce';
import { drawBoat } from './vehicles';
import { drawBreastplate } from './vestments';

interface TribalEmblem {
  color: string;
  draw: () => string;
}

export const drawLionFace = (): string =>
  drawRadial(10, drawOval(0, -14, 7, 8, LEATHER)) +
  drawMirrored(drawCircle(9, -10, 4, GOLD)) +
  drawOval(0, 0, 12, 13, GOLD) +
  drawEllipse(0, 9, 3, 3, WHITE) +
  drawMirrored(drawCircle(5, -3, 1.4, INK) + drawStroke('M3-6l5-1', LEATHER, 0.9) + drawOval(3, 6, 4, 3.2, WHITE)) +
  drawPath('M-3 2H3L0 6Z', INK);

const drawWolfFace = (): string =>
  drawPanel('M-15-20L-5-10H5L15-20L16-2L20 4L8 10L0 20L-8 10L-20 4L-16-2Z', SILVER) +
  drawMirrored(drawPath('M4 0L11-4L9 1Z', INK) + drawPath('M9-10L13-15V-7Z', IRON)) +
  drawCircle(0, 16, 2.6, INK);

const drawHoofedFace = (color: string): string =>
  drawSolid('M-9-8Q0-14 9-8L6 16Q0 21-6 16Z', color) +
  drawMirrored(drawCircle(4.6, 0, 1.4, INK)) +
  drawEllipse(0, 15, 6, 4.4, shadeColor(color, 0.35));

const TRIBAL_EMBLEMS: Readonly<Record<string, TribalEmblem>> = {
  star: {
    color: SCARLET,
    draw: () => applyTransform({ rotation: 45 }, drawSparkle(0, 0, 16, GOLD)) + drawSparkle(0, 0, 22),
  },
  lion: { color: BLUE, draw: drawLionFace },
  waves: {
    color: SCARLET,
    draw: () => drawRepeated(3, (index) => drawStroke(`M-18 ${index * 11 - 10}q4.5-8 9 0t9 0t9 0t9 0`, WHITE, 3.4)),
  },
  tower: {
    color: LEAF,
    draw: () =>
      drawPanel('M-13 20V-8L-17-12V-21H-10V-16H-4V-21H4V-16H10V-21H17V-12L13-8V20Z', LINEN) +
      drawPath('M-5 20V8a5 5 0 0 1 10 0V20Z', INK),
  },
  gems: { color: WINE, draw: () => applyTransform({ y: 23, scale: 0.5 }, drawBreastplate()) },
  donkey: { color: '#2f45a4', draw: () => drawMirrored(drawLeaf(4, -7, 19, 18, SILVER)) + drawHoofedFace(SILVER) },
  ship: { color: TEAL, draw: () => applyTransform({ y: 18, scale: 0.36 }, drawBoat('sail')) },
  serpent: {
    color: IRON,
    draw: () =>
      drawRod('M-14 18C20 22 18 6 0 3S-14-16 6-15', GOLD, 5) +
      drawOval(9, -15, 7, 4.6, GOLD) +
      drawCircle(10, -16, 1, INK),
  },
  tents: { color: DARK_WOOD, draw: () => drawPanel('M0-19L22 16H-22Z', LINEN) + drawPath('M0-4L7 16H-7Z', SCARLET) },
  olive: { color: LINEN, draw: () => applyTransform({ y: 18, scale: 0.48 }, drawOlives()) },
  deer: {
    color: '#a32e6e',
    draw: () =>
      drawMirrored(drawStroke('M4-10Q14-16 14-24M9-14L6-22M12-17L20-19', LINEN, 2) + drawLeaf(6, -6, 14, 76, CRUST)) +
      drawHoofedFace(CRUST),
  },
  ox: {
    color: '#866400',
    draw: () =>
      drawMirrored(drawRod('M7-8Q22-8 18-21', WHITE, 4) + drawLeaf(7, -4, 13, 98, LINEN)) + drawHoofedFace(LINEN),
  },
  grain: { color: '#1e7040', draw: () => applyTransform({ y: 22, scale: 0.42 }, drawSheaf()) },
  wolf: { color: PURPLE, draw: drawWolfFace },
};

const drawBanner = (emblem: string, color = TRIBAL_EMBLEMS[emblem].color): string =>
  drawRod('M0-1V-160', WOOD, 3.4) +
  drawDroplet(0, -163, 4, GOLD) +
  drawPanel('M-29-152H29V-94L0-80L-29-94Z', color, drawStroke('M-29-152H29V-94L0-80L-29-94Z', GOLD, 5)) +
  applyTransform({ y: -120 }, TRIBAL_EMBLEMS[emblem].draw()) +
  drawRod('M-32-153H32', GOLD, 3) +
  drawMirrored(drawTassel(32, -152, 18, GOLD));

export const BANNER_PARTS: PartTable = {
  banner: definePart(
    { size: [74, 171], scale: 3, grip: [0, -12], options: { emblem: Object.keys(TRIBAL_EMBLEMS) } },
    ({ color, options }) => drawBanner(options.emblem, color),
  ),
};
