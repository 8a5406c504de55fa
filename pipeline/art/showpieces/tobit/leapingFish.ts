import { drawDroplet } from '../../materials/ornaments';
import { INK, ORANGE, WHITE, WINE } from '../../materials/palette';
import type { Part } from '../../part';
import {
  applyClip,
  applyTransform,
  createGradient,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRepeated,
  drawStroke,
} from '../../svg';

const BODY_PATH = 'M-190 0C-120-70-20-135 110-120Q200-105 240-52L160-6L232 44Q180 104 80 108C-30 112-130 50-190 0Z';
const FIN_COLOR = '#e2612f';

function drawFins(): string {
  const fill = createGradient([ORANGE, FIN_COLOR]);
  return (
    drawPath('M-170 0Q-230-30-275-105Q-285-30-250 0Q-285 30-275 105Q-230 30-170 0Z', fill) +
    drawPath('M-90-70Q-85-150-40-140Q-20-185 20-160Q55-195 110-115Z', fill) +
    drawPath('M-50 80Q-70 150-20 150Q20 140 40 100Z', fill) +
    drawStroke('M-195-8L-258-66M-200 0H-240M-195 8L-258 66M-40-100L-46-130M10-115L8-152M60-120L56-160', WINE, 4, 0.4)
  );
}

function drawBody(): string {
  const scales = drawRepeated(56, (index) => {
    const column = index % 8;
    const y = -120 + Math.floor(index / 8) * 32 + (column % 2) * 16;
    return drawStroke(`M${-140 + column * 28} ${y}q-20 16 0 32`, '#d9f6ea', 3.5, 0.55);
  });
  const teeth = drawRepeated(3, (index) => drawPath(`M${182 + index * 18} ${-20 - index * 10}l12 16l4-25Z`, WHITE));
  return (
    drawPath('M238-50Q214-4 230 42L150-6Z', WINE) +
    teeth +
    drawPath(BODY_PATH, createGradient(['#17667c', '#35a7a4', '#f3ecc0'])) +
    applyClip(BODY_PATH, scales) +
    drawStroke('M104-84Q62-10 104 74', '#14566a', 6, 0.6) +
    drawPath('M66 14Q0 0-24 52Q30 76 66 14Z', ORANGE) +
    drawCircle(152, -58, 25, WHITE) +
    drawCircle(159, -56, 14, INK) +
    drawCircle(163, -62, 5, WHITE)
  );
}

function drawSplash(): string {
  const droplets = drawRepeated(9, (index) => {
    const angle = Math.PI * (0.08 + index * 0.105);
    return drawDroplet(-90 + Math.cos(angle) * 205, -40 - Math.sin(angle) * (150 + (index % 2) * 50), 10, '#e6fbff');
  });
  return (
    drawEllipse(-90, 0, 200, 26, '#e6fbff', 0.45) +
    drawPath(
      'M-240 0Q-250-50-285-80Q-220-76-196-36Q-200-90-180-124Q-150-84-136-42Q-110-90-84-100Q-76-60-60-40Q-30-100 6-112Q0-66 8-36Q44-76 96-72Q62-44 56 0Q-90 30-240 0Z',
      createGradient([WHITE, '#8fd6e6']),
    ) +
    droplets
  );
}

export const LEAPING_FISH: Part = {
  width: 540,
  height: 500,
  anchor: 'water',
  draw: () => applyTransform({ x: 30, y: -270, rotation: -42, scale: 1.05 }, drawFins() + drawBody()) + drawSplash(),
};
