// The pictures on Home's Library and Map tiles. A phone shows only the middle band of the 1024 × 1024 canvas.
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../art/svg';
import { CANVAS_SIZE, drawMirrored, drawPalm, drawSparkle } from './drawTentScene';

const GOLD = '#E3B959';
const ACCENT = '#A8233B';

function drawOpenBook(): string {
  const drawTextLine = (index: number): string =>
    drawStroke(`M36 ${-84 + index * 38} Q130 ${-128 + index * 38} 252 ${-100 + index * 38}`, '#B9A47C', 9);
  const half =
    drawPath('M0 -80 L326 -112 V156 Q150 136 34 176 H0Z', '#22336B') +
    drawPath('M0 -100 Q130 -160 306 -122 V138 Q130 108 0 162Z', GOLD) +
    drawPath(
      'M0 -116 Q120 -180 288 -144 V116 Q120 88 0 152Z',
      createGradient(['#EAD9B4', '#FFFCF4', '#FFFCF4'], 'horizontal'),
    ) +
    drawRepeated(5, drawTextLine);
  const initial =
    drawRect(-266, -124, 96, 84, GOLD, 6) + drawRect(-258, -116, 80, 68, '#22336B', 3) + drawSparkle(-218, -82, 27);
  return drawMirrored(half) + initial + drawPath('M-4 -112 H14 L40 196 L22 182 L8 200Z', ACCENT);
}

export function drawLibraryTile(): string {
  const rays = drawRepeated(18, (index) =>
    applyTransform({ rotation: index * 20 }, drawPath('M0 0 L-66 -800 H66Z', '#FFE9A8', 0.12)),
  );
  const sparkles =
    drawMirrored(drawSparkle(410, -90, 34) + drawSparkle(440, 70, 20) + drawSparkle(230, -300, 26)) +
    drawSparkle(0, -330, 56);
  return (
    drawRect(0, 0, CANVAS_SIZE, CANVAS_SIZE, createGradient(['#8A1C3C', '#C8501E'])) +
    applyTransform(
      { x: 512, y: 508 },
      rays + drawGlow(0, -30, 560, '#FFD772', 0.9) + sparkles + applyTransform({ scale: 0.9 }, drawOpenBook()),
    )
  );
}

function drawPeak(x: number, y: number, scale: number, litColor: string, shadedColor: string): string {
  return applyTransform(
    { x, y, scale },
    drawPath('M-100 0 L0 -130 L100 0Z', litColor) + drawPath('M0 -130 L100 0 H28Z', shadedColor),
  );
}

export function drawMapTile(): string {
  const coast = 'M-20 -20 H560 Q520 140 490 270 T400 450 Q330 520 220 490 T-20 520Z';
  const drawWave = (x: number, y: number): string =>
    drawStroke(`M${x} ${y} q18 -18 36 0 q18 -18 36 0 q18 -18 36 0`, '#E4F5F0', 7);
  const drawMountain = (x: number, y: number, scale: number): string => drawPeak(x, y, scale, '#C99A68', '#97694A');
  const drawPyramid = (x: number, y: number, scale: number): string => drawPeak(x, y, scale, '#E9B650', '#B9822E');
  const pin =
    drawEllipse(0, 0, 40, 12, '#1E2A4A', 0.25) +
    drawPath('M0 0 Q-66 -84 -66 -132 A66 66 0 0 1 66 -132 Q66 -84 0 0Z', ACCENT) +
    drawCircle(0, -132, 25, '#FFFCF4');
  return [
    drawRect(0, 0, CANVAS_SIZE, CANVAS_SIZE, '#F1DDA8'),
    drawStroke(coast, '#BFCB85', 190),
    drawStroke('M110 520 Q60 680 130 800 T110 1040', '#BFCB85', 100),
    drawStroke('M110 500 Q60 680 130 800 T110 1040', '#5FA9B3', 16),
    drawStroke(coast, '#A5D5CD', 40),
    drawPath(coast, '#5FA9B3'),
    drawWave(70, 410) + drawWave(240, 370) + drawWave(130, 230) + drawWave(320, 130),
    drawMountain(800, 250, 0.8) +
      drawMountain(900, 470, 1) +
      drawMountain(790, 490, 0.75) +
      drawMountain(560, 900, 1) +
      drawMountain(670, 920, 0.7),
    drawPyramid(250, 668, 0.85) + drawPyramid(340, 680, 0.5),
    drawPalm(860, 690, 0.38, '#4C7A3A') + drawPalm(950, 680, 0.28, '#4C7A3A'),
    `<path d="M410 668 Q520 690 530 620 T600 575" fill="none" stroke="${ACCENT}" stroke-width="13" stroke-linecap="round" stroke-dasharray="1 28"/>`,
    applyTransform({ x: 620, y: 570 }, pin),
  ].join('');
}
