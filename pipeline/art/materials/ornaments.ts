import { shadeColor, tintColor } from '../color';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  markLuminous,
} from '../svg';
import { GOLD, LEAF, ORANGE, WHEAT, WHITE, YELLOW } from './palette';
import { drawSolid, drawSphere } from './surfaces';

const GOLDEN_ANGLE = 2.39996;
const GLYPH_PATHS = ['h3v4', 'h3v4h-3', 'l3 4m0-4l-3 4', 'v4h3v-4', 'm0 4v-4h3v4', 'h3m-1 0v4', 'v2h3l-2 2'];

export const drawMirrored = (body: string): string => applyTransform({ isFlipped: true }, body) + body;

/** Repeats `body` `count` times around the origin. */
export const drawRadial = (count: number, body: string): string =>
  drawRepeated(count, (index) => applyTransform({ rotation: (index * 360) / count }, body));

/** Spreads `count` copies of `body` evenly over an ellipse. */
export const drawScattered = (
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  count: number,
  body: string,
): string =>
  drawRepeated(count, (index) => {
    const distance = Math.sqrt((count - index - 0.5) / count);
    const angle = index * GOLDEN_ANGLE;
    return applyTransform(
      { x: x + Math.cos(angle) * distance * radiusX, y: y + Math.sin(angle) * distance * radiusY },
      body,
    );
  });

/** Stacks copies of `body` in a triangle whose bottom row has `baseCount` items centered on (`x`, `y`). */
export const drawStacked = (
  x: number,
  y: number,
  stepX: number,
  stepY: number,
  baseCount: number,
  body: string,
): string =>
  drawRepeated(baseCount, (row) =>
    drawRepeated(row + 1, (column) =>
      applyTransform({ x: x + (column - row / 2) * stepX, y: y - (baseCount - 1 - row) * stepY }, body),
    ),
  );

export const drawZigzag = (x: number, y: number, width: number, color: string, step = 4): string =>
  drawStroke(
    `M${x} ${y}${`l${step} ${-step}l${step} ${step}`.repeat(Math.round(width / step / 2))}`,
    color,
    step * 0.36,
  );

export const drawDots = (x: number, y: number, width: number, count: number, radius: number, color: string): string =>
  drawRepeated(count, (index) => drawCircle(x + (index * width) / (count - 1), y, radius, color));

export const drawFringe = (x: number, y: number, width: number, color: string): string =>
  drawStroke(`M${x} ${y}${'v5m3-5'.repeat(Math.floor(width / 3) + 1)}`, color, 1.4);

export const drawHighlight = (data: string, width = 2.6): string => drawStroke(data, '#ffffff', width, 0.5);

export const drawMasonry = (
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  rowHeight = 8,
): string =>
  drawRepeated(Math.ceil(height / rowHeight), (row) => {
    const blockWidth = rowHeight * 2;
    const columnCount = Math.ceil(width / blockWidth) + 1;
    const left = x - (row % 2) * rowHeight;
    const top = y + row * rowHeight;
    const drawAccent = (column: number, fill: string): string =>
      drawPath(
        `M${left + (column % columnCount) * blockWidth} ${top}h${blockWidth}v${rowHeight}h${-blockWidth}Z`,
        fill,
        0.35,
      );
    const joints = `M${left} ${top}${`v${rowHeight}m0 ${-rowHeight}h${blockWidth}`.repeat(columnCount)}`;
    return (
      drawAccent(row * row + 1, tintColor(color, 0.6)) +
      drawAccent(row * 7 + 3, shadeColor(color, 0.3)) +
      drawStroke(joints, shadeColor(color, 0.5), rowHeight * 0.08, 0.4)
    );
  });

export const drawWeave = (x: number, y: number, width: number, height: number, color: string): string =>
  drawRepeated(Math.ceil(height / 5), (row) => {
    const strands = `M${x + (row % 2) * 5} ${y + row * 5}${'q3 2 6 0m4 0'.repeat(Math.ceil(width / 10))}`;
    return drawStroke(strands, shadeColor(color, 0.35), 3.6, 0.6) + drawStroke(strands, tintColor(color, 0.3), 2);
  });

export const drawWriting = (x: number, y: number, columnCount: number, rowCount: number, color: string): string =>
  drawStroke(
    drawRepeated(rowCount, (row) =>
      drawRepeated(
        columnCount,
        (column) =>
          `M${x + column * 6} ${y + row * 9}${GLYPH_PATHS[(row * 3 + column * (row + 2) + column * column) % GLYPH_PATHS.length]}`,
      ),
    ),
    color,
    1.1,
  );

export const drawStripes = (
  x: number,
  y: number,
  stripeWidth: number,
  height: number,
  count: number,
  colors: readonly string[],
): string =>
  drawRepeated(count, (index) => {
    const color = colors[index % colors.length];
    const left = x + index * stripeWidth;
    return (
      drawRect(left, y, stripeWidth + 0.2, height, color) +
      drawRect(left + stripeWidth * 0.7, y, stripeWidth * 0.3, height, shadeColor(color, 0.14))
    );
  });

export const drawLeaf = (x: number, y: number, length: number, rotation: number, color = LEAF): string =>
  applyTransform(
    { x, y, rotation, scale: length / 30 },
    drawPath('M0 0C-10-8-8-21 0-30C8-21 10-8 0 0Z', tintColor(color, 0.1)) +
      drawPath('M0 0V-30C8-21 10-8 0 0Z', shadeColor(color, 0.18)) +
      drawStroke('M0 0V-24M0-8l-4-4M0-14l-3-4M0-11l4-4', tintColor(color, 0.45), 0.6),
  );

export const drawGrainEar = (x: number, y: number, length: number, rotation: number, color = WHEAT): string => {
  const kernel = 'M0 0Q6-1 5-8Q0-6 0 0Z';
  const kernelPair =
    drawStroke('M4-6l3-10M-4-6l-3-10', tintColor(color, 0.3), 0.5) +
    drawPath(kernel, shadeColor(color, 0.14)) +
    applyTransform({ isFlipped: true }, drawPath(kernel, tintColor(color, 0.25)));
  return applyTransform(
    { x, y, rotation },
    drawStroke(`M0 0V${10 - length}`, shadeColor(color, 0.18), 1.5) +
      drawEllipse(0, 16 - length, 4.2, 13, shadeColor(color, 0.4)) +
      drawEllipse(0, 4 - length, 2.2, 4.5, color) +
      drawRepeated(5, (index) => applyTransform({ y: 11 - length + index * 4.6 }, kernelPair)),
  );
};

export const drawRosette = (x: number, y: number, radius: number, color: string, petalCount = 8): string =>
  applyTransform(
    { x, y, scale: radius / 12 },
    drawRadial(
      petalCount,
      drawEllipse(0.3, -6.6, 21 / petalCount + 0.3, 5.4, shadeColor(color, 0.2)) +
        drawEllipse(0, -6.8, 21 / petalCount, 5, color),
    ) +
      drawCircle(0, 0, 3.2, ORANGE) +
      drawCircle(-0.4, -0.4, 2.3, YELLOW),
  );

export const drawGem = (x: number, y: number, radius: number, color: string): string =>
  applyTransform(
    { x, y, scale: radius / 10 },
    drawPath('M-4-10H4L10-4V4L4 10H-4L-10 4V-4Z', shadeColor(color, 0.25)) +
      drawPath('M-4-10H4L10-4L-4 10L-10 4V-4Z', tintColor(color, 0.3)) +
      drawPath('M-2.5-6H2.5L6-2.5V2.5L2.5 6H-2.5L-6 2.5V-2.5Z', color) +
      drawPath('M-4-10L-2.5-6L-6-2.5L-10-4Z', '#ffffff', 0.75),
  );

export const drawSparkle = (x: number, y: number, radius: number, color = WHITE): string =>
  applyTransform(
    { x, y, scale: radius / 10 },
    drawPath('M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z', color),
  );

export const drawDroplet = (x: number, y: number, radius: number, color: string): string =>
  applyTransform(
    { x, y, scale: radius / 10 },
    drawSolid('M0-22C4-12 10-7 10 0A10 10 0 0 1-10 0C-10-7-4-12 0-22Z', color) + drawHighlight('M-5 2Q-6-2-3-7'),
  );

export const drawFlame = (x: number, y: number, height: number): string =>
  markLuminous(
    applyTransform(
      { x, y, scale: height / 40 },
      drawPath('M0 0C-17-2-13-18-5-27Q0-33 1-40C8-29 20-4 0 0Z', ORANGE) +
        drawPath('M0-1C-11-3-7-15 0-26C6-16 11-3 0-1Z', YELLOW) +
        drawPath('M0-1C-5-3-3-8 0-14C3-8 5-3 0-1Z', WHITE),
    ),
  );

export function drawBlaze(x: number, y: number, height: number): string {
  const outline =
    'M-16 0C-30-6-27-20-25-29Q-21-22-17-21C-19-31-14-37-12-43Q-10-35-6-34C-7-46 0-52 3-60C5-49 12-45 11-33Q16-36 18-43C23-34 20-26 19-20Q24-22 26-28C30-14 27-5 16 0Z';
  return ['#dc452b', ORANGE, YELLOW, WHITE]
    .map((color, index) =>
      applyTransform({ x, y, scale: (height / 60) * (1 - index * 0.25) }, markLuminous(drawPath(outline, color))),
    )
    .join('');
}

export const drawSteam = (x: number, y: number, height: number): string =>
  applyTransform(
    { x, y, scale: height / 40 },
    drawPath(
      'M0 0C-14-14 8-22-1-40C16-22-4-14 0 0ZM-12-2C-24-12-9-18-15-30C-3-18-16-12-12-2ZM13-2C4-12 19-18 14-30C26-18 11-12 13-2Z',
      WHITE,
      0.8,
    ),
  );

export const drawBell = (x: number, y: number, height: number): string =>
  applyTransform(
    { x, y, scale: height / 24 },
    drawSphere(0, 21, 3, GOLD) +
      drawSolid('M-11 20Q-7 15-7 8C-7-2 7-2 7 8Q7 15 11 20Z', GOLD) +
      drawHighlight('M-4 14V7', 1.6),
  );

export const drawTassel = (x: number, y: number, height: number, color: string): string =>
  applyTransform(
    { x, y, scale: height / 24 },
    drawSolid('M-2 4L-7 23Q0 26 7 23L2 4Z', color) +
      drawStroke('M-1 9L-3 23M1 9L3 23', shadeColor(color, 0.3), 0.7) +
      drawSphere(0, 3, 3.6, color),
  );
