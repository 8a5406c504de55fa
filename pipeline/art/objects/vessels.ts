import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawDroplet,
  drawGem,
  drawHighlight,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  BRONZE,
  CLAY,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LINEN,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  PURPLE,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  TEAL,
  WATER,
  WHITE,
  WINE,
  YELLOW,
} from '../materials/palette';
import {
  createOvalPath,
  drawBlock,
  drawMetal,
  drawMetalBlock,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawRect, drawRepeated, drawStroke } from '../svg';

export const drawJar = (color = CLAY): string =>
  drawMirrored(drawRod('M13-86C34-92 38-74 28-64', color, 5)) +
  drawSolid(
    'M-13 0C-28-14-40-46-31-63Q-25-74-12-78V-92H12V-78Q25-74 31-63C40-46 28-14 13 0Z',
    color,
    drawStroke('M-40-57Q0-47 40-57', shadeColor(color, 0.45), 12) +
      drawZigzag(-36, -51, 72, LINEN) +
      drawStroke('M-40-44Q0-34 40-44M-30-18Q0-10 30-18', LINEN, 1.5),
  ) +
  drawBlock(-17, -98, 34, 8, color) +
  drawHighlight('M-24-64Q-20-70-13-72');

export const drawPitcher = (color = TEAL): string =>
  drawRod('M-12-80C-44-86-42-48-24-40', color, 6) +
  drawSolid(
    'M-16 0C-38-18-34-48-13-62Q-10-76-17-90Q4-85 26-94Q12-78 13-62C34-48 38-18 16 0Z',
    color,
    drawStroke('M-34-46Q0-36 34-46M-34-18Q0-8 34-18M-14-66H14', LINEN, 2.4) +
      drawRepeated(3, (index) => drawRosette(index * 19 - 19, -27, 7, LINEN)),
  ) +
  drawHighlight('M-21-48Q-17-55-11-57');

export const drawJug = (color = SANDSTONE): string =>
  drawMirrored(drawRod('M7-76Q26-80 22-60', color, 4)) +
  drawBlock(-7, -86, 14, 24, color) +
  drawBlock(-10, -90, 20, 6, CLAY) +
  drawOval(0, -35, 34, 35, color) +
  drawStroke(createOvalPath(0, -35, 24, 24), SCARLET, 3) +
  drawStroke(createOvalPath(0, -35, 18, 18), INK, 1) +
  drawRosette(0, -35, 13, SCARLET);

export const drawBowl = (color = CLAY): string =>
  drawBlock(-17, -6, 34, 6, shadeColor(color)) +
  drawSolid('M-48-38C-46-12-26-4 0-4S46-12 48-38Z', color, drawZigzag(-48, -18, 96, LINEN)) +
  drawEllipse(0, -38, 48, 9, tintColor(color, 0.35)) +
  drawEllipse(0, -38, 43, 6.5, shadeColor(color, 0.45));

export const drawCup = (color = GOLD): string =>
  drawMetal('M-22 0Q-20-7-5-11V-38H5V-11Q20-7 22 0Z', color) +
  drawSphere(0, -26, 7, color) +
  drawMetal(
    'M-30-84C-31-52-18-37 0-37S31-52 30-84Z',
    color,
    drawStroke('M-32-74Q0-67 32-74M-30-56Q0-48 30-56', shadeColor(color, 0.3), 1.3) +
      drawRepeated(5, (index) => drawStroke(`M${index * 10 - 20}-50L${index * 4 - 8}-37`, shadeColor(color, 0.25), 1)),
  ) +
  drawEllipse(0, -84, 30, 6, tintColor(color, 0.6)) +
  drawEllipse(0, -84, 26, 4, WINE) +
  drawGem(0, -61, 6, SCARLET) +
  drawMirrored(drawGem(17, -63, 4, TEAL));

export const drawPot = (color = BRONZE): string =>
  drawMirrored(drawRod('M24-12L30-2', shadeColor(color), 7) + drawRod('M36-50C56-56 56-32 40-34', color, 4)) +
  drawSolid(
    'M-32-58C-56-30-36-6 0-6S56-30 32-58Z',
    color,
    drawDots(-36, -42, 72, 10, 1.8, tintColor(color, 0.6)) +
      drawStroke('M-46-36Q0-28 46-36', shadeColor(color, 0.3), 1.5),
  ) +
  drawOval(0, -59, 37, 7, tintColor(color)) +
  drawEllipse(0, -59, 31, 4.4, INK) +
  drawHighlight('M-33-30Q-30-20-22-16');

export const drawPan = (): string =>
  drawRod('M-30-14L-62-22', DARK_WOOD, 6) +
  drawMetal('M-34-16Q-30 0-16 0H42Q56 0 60-16Z', IRON) +
  drawEllipse(13, -16, 47, 8, shadeColor(IRON, 0.4)) +
  drawOval(-4, -18, 17, 6, CRUST) +
  drawOval(30, -18, 17, 6, CRUST);

export const drawPlatter = (color = SILVER): string =>
  drawMetal('M-54-12Q-36 0-20 0H20Q36 0 54-12Z', color) +
  drawOval(0, -13, 56, 9, tintColor(color)) +
  drawEllipse(0, -13, 40, 5.4, shadeColor(color, 0.18)) +
  drawMirrored(drawCircle(48, -13, 1.8, BLUE));

const drawOil = (): string =>
  drawRod('M-6-70C-32-76-34-50-22-42', OLIVE, 4) +
  drawSolid(
    'M-12 0C-40-12-34-46-7-54V-74L-12-82H17L7-73V-54C34-46 40-12 12 0Z',
    OLIVE,
    drawRect(-40, -40, 80, 24, LINEN) +
      drawLeaf(0, -25, 20, -70) +
      drawLeaf(0, -25, 20, 70) +
      drawSphere(0, -27, 5, PURPLE),
  ) +
  drawDroplet(22, -66, 4.6, GOLD) +
  drawHighlight('M-19-44L-11-49');

export const drawOilHorn = (): string =>
  drawSolid(
    'M-48-40C-30-14 8-22 18-64L46-54C34 8-38 18-48-40Z',
    LINEN,
    drawStroke('M10-46L40-34M-16-28L-20 2', GOLD, 6),
  ) +
  applyTransform({ x: 32, y: -59, rotation: 20 }, drawOval(0, 0, 17, 6, GOLD) + drawEllipse(0, 0, 13, 3.6, ORANGE)) +
  drawSphere(-48, -41, 4, GOLD);

export const drawPerfume = (color = PURPLE): string =>
  drawDroplet(0, -74, 7, GOLD) +
  drawSolid(
    'M-10 0C-38-22-26-46-7-52V-64H7V-52C26-46 38-22 10 0Z',
    color,
    drawZigzag(-30, -34, 60, YELLOW, 5) + drawZigzag(-30, -26, 60, WATER, 5) + drawZigzag(-30, -18, 60, WHITE, 5),
  ) +
  drawMetalBlock(-12, -68, 24, 5, GOLD) +
  drawMetalBlock(-14, -4, 28, 4, GOLD);

export const drawLadle = (color = GOLD): string =>
  drawRod('M12-16L-46-32', color, 5) +
  drawMetal('M6-20C8 6 48 6 50-20Z', color) +
  drawEllipse(28, -20, 22, 5, shadeColor(color, 0.35)) +
  drawSphere(-46, -32, 4.5, color);

const drawMortar = (): string =>
  drawRod('M0-40L26-78', PALE_WOOD, 11) +
  drawSolid('M-34-48H34Q34-20 16-12L22 0H-22L-16-12Q-34-20-34-48Z', STONE, drawZigzag(-32, -30, 64, LINEN)) +
  drawBlock(-37, -52, 74, 7, STONE);

const drawBrokenJar = (): string =>
  drawSolid(
    'M-36 0C-50-12-56-30-52-48L-40-38L-32-52L-22-34L-10-44L-4-30L6-36Q4-12-10 0Z',
    CLAY,
    drawZigzag(-56, -20, 64, LINEN) + drawStroke('M-22-34l-3 12l5 8', INK, 1),
  ) +
  drawPanel('M8 0L18-20L32-12L30 0Z', CLAY) +
  drawPanel('M36 0L42-14L56-2Z', CLAY);

export const VESSEL_PARTS: PartTable = {
  jar: definePart({ size: [72, 98], scale: 1.15, grip: [0, -40] }, ({ color }) => drawJar(color)),
  pitcher: definePart({ size: [80, 93], scale: 0.85, grip: [-32, -55] }, ({ color }) => drawPitcher(color)),
  jug: definePart({ size: [68, 90], scale: 0.8, grip: [0, -40] }, ({ color }) => drawJug(color)),
  bowl: definePart({ size: [96, 47], scale: 0.75, grip: [0, -6], seat: [0, -34] }, ({ color }) => drawBowl(color)),
  cup: definePart({ size: [60, 90], scale: 0.62, grip: [0, -24] }, ({ color }) => drawCup(color)),
  'silver-cup': definePart({ size: [60, 90], scale: 0.62, grip: [0, -24] }, () => drawCup(SILVER)),
  pot: definePart({ size: [106, 66], scale: 1.1, seat: [0, -58] }, ({ color }) => drawPot(color)),
  pan: definePart({ size: [130, 25], scale: 0.9, grip: [-56, -20] }, drawPan),
  platter: definePart({ size: [112, 22], scale: 1, grip: [0, -3], seat: [0, -11] }, ({ color }) => drawPlatter(color)),
  oil: definePart({ size: [62, 82], scale: 0.7, grip: [0, -30] }, drawOil),
  'oil-horn': definePart({ size: [104, 67], scale: 0.8, grip: [0, -18] }, drawOilHorn),
  perfume: definePart({ size: [54, 89], scale: 0.6, grip: [0, -24] }, ({ color }) => drawPerfume(color)),
  ladle: definePart({ size: [100, 36], scale: 0.75, grip: [-34, -28] }, ({ color }) => drawLadle(color)),
  mortar: definePart({ size: [74, 83], scale: 0.8, grip: [0, -20] }, drawMortar),
  'broken-jar': definePart({ size: [112, 51], scale: 1.1 }, drawBrokenJar),
};
