// The picture on Home's Library tile. A phone shows only the middle band of the 1024 × 1024 canvas.
import { applyTransform, createGradient, drawGlow, drawPath, drawRect, drawRepeated, drawStroke } from '../art/svg';
import { CANVAS_SIZE, drawMirrored, drawSparkle } from './drawTentScene';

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
