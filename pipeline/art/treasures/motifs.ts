import { shadeColor, tintColor } from '../color';
import { drawLeaf, drawRadial, drawScattered } from '../materials/ornaments';
import {
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  LEAF,
  OLIVE,
  ORANGE,
  SANDSTONE,
  SCARLET,
  WATER,
  WHITE,
} from '../materials/palette';
import { drawOval, drawPanel, drawRod, drawSolid } from '../materials/surfaces';
import { applyTransform, drawCircle, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';

export const drawEye = (x: number, y: number, radius = 2.2): string =>
  drawCircle(x, y, radius, INK) + drawCircle(x - radius * 0.3, y - radius * 0.35, radius * 0.35, WHITE);

export const drawCloud = (x: number, y: number, scale: number, color = WHITE): string =>
  applyTransform(
    { x, y, scale },
    drawSolid('M-28 10C-46 10-46-12-29-12C-30-28-10-32-3-22C6-38 30-28 27-12C46-14 46 10 28 10Z', color) +
      drawStroke('M-29-12q8 0 10 7M27-12q-8 0-10 7', shadeColor(color, 0.16), 1.2),
  );

export const drawStar = (x: number, y: number, radius: number, pointCount = 5, color = GOLD): string =>
  applyTransform(
    { x, y, scale: radius / 30 },
    drawRadial(
      pointCount,
      drawPath(`M0 0L${-38 / pointCount}-11L0-30Z`, tintColor(color, 0.5)) +
        drawPath(`M0 0L${38 / pointCount}-11L0-30Z`, color),
    ),
  );

export const drawWaves = (halfWidth: number): string =>
  drawPanel(
    `M${-halfWidth}-6${'q5 0 10-7q5 7 10 7'.repeat(halfWidth / 10)}Q${halfWidth - 8} 12 0 12T${-halfWidth}-6Z`,
    WATER,
    drawStroke(`M${-halfWidth - 10} 5${'q5 0 10-6q5 6 10 6'.repeat(halfWidth / 10 + 1)}`, WHITE, 1.6, 0.8),
  );

export const drawFoliage = (x: number, y: number, radiusX: number, radiusY: number, color = LEAF): string =>
  drawScattered(x, y, radiusX, radiusY, 18, drawOval(0, 0, 13, 12, shadeColor(color, 0.15))) +
  drawScattered(
    x,
    y + 4,
    radiusX,
    radiusY,
    23,
    drawLeaf(0, 0, 12, -35, tintColor(color, 0.15)) + drawLeaf(0, 0, 11, 40, color),
  );

export const drawWing = (color: string, tipColor: string): string =>
  drawRepeated(7, (index) => drawLeaf(index * 2, -index * 1.5, 44 + index * 3, 104 - index * 12, tipColor)) +
  drawRepeated(6, (index) => drawLeaf(index, -index, 28 + index * 2.4, 102 - index * 13, color));

const drawHoofedLeg = (x: number, length: number, color: string): string =>
  drawSolid(
    `M${x - 6} ${-length}H${x + 6}L${x + 3} ${-length * 0.45}V0H${x - 3}L${x - 3.6} ${-length * 0.45}Z`,
    color,
    drawRect(x - 5, -4, 10, 5, DARK_WOOD),
  );

export const drawHoofedLegs = (length: number, color: string): string =>
  drawHoofedLeg(-13, length, shadeColor(color, 0.2)) +
  drawHoofedLeg(21, length, shadeColor(color, 0.2)) +
  drawHoofedLeg(-23, length, color) +
  drawHoofedLeg(12, length, color);

export const drawWool = (x: number, y: number, radiusX: number, radiusY: number, count: number): string =>
  drawScattered(
    x,
    y,
    radiusX,
    radiusY,
    count,
    drawOval(0, 0, 8, 7.5, WHITE) + drawStroke('M-3 1a3 3 0 1 1 4 2', SANDSTONE, 0.8),
  );

export const drawPerchedDove = (color: string): string =>
  drawRepeated(3, (index) => drawLeaf(-12, -18, 34, -104 - index * 11, shadeColor(color, 0.1))) +
  drawStroke('M2-10V0M9-10V0', SCARLET, 1.6) +
  drawPanel('M24-52L33-48L24-46Z', ORANGE) +
  drawSolid('M-22-20Q-4-28 5-42C4-62 28-60 26-44C36-14 6-2-22-20Z', color) +
  drawSolid(
    'M12-34C18-16-8-10-26-22Q-6-38 12-34Z',
    CRUST,
    drawScattered(0, -24, 12, 6, 9, drawStroke('M-2-2q-3 3 1 4', DARK_WOOD, 1)),
  ) +
  drawStroke('M7-43l6 3M6-40l6 3', INK, 1.2) +
  drawEye(19, -50, 1.8);

export const drawReed = (x: number, height: number, rotation: number): string =>
  applyTransform(
    { x, rotation },
    drawRod(`M0 0V${-height}`, LEAF, 2.4) +
      drawRepeated(7, (index) => drawLeaf(0, -height, 19, index * 15 - 45, index % 2 ? OLIVE : LEAF)),
  );
