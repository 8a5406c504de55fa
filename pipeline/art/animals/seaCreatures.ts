import { shadeColor, tintColor } from '../color';
import type { PartTable } from '../part';
import { drawCutout } from '../people/cutout';
import { applyClip, applyTransform, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { BLUSH_COLOR, drawEye, INK_COLOR } from './features';
import { createSimplePart } from './simplePart';

const FIN_COLOR = '#ee8a3c';
const FISH_BODY = 'M-62 0C-20-56 66-56 94 0C66 52-20 52-62 0Z';
const WHALE_BODY = 'M-150-128C-130-70-80-96-30-134C50-192 190-170 190-70C190-10 120 0 40 0C-80 0-166-40-172-126Z';

/** The origin is the body's center. */
function drawFish(color: string, isMouthOpen: boolean): string {
  return (
    drawCutout('M-52 0Q-72-36-98-36Q-86 0-98 36Q-72 36-52 0M-16-30Q-4-68 44-38ZM0 32Q0 58 34 36Z', FIN_COLOR) +
    drawStroke('M-66-4L-88-22M-68 0H-86M-66 4L-88 22', shadeColor(FIN_COLOR), 1.6) +
    drawCutout(FISH_BODY, color) +
    applyClip(FISH_BODY, drawEllipse(24, 40, 84, 28, tintColor(color, 0.6))) +
    drawRepeated(4, (index) =>
      drawStroke(`M${index * 17 - 22} ${-20 - (index % 2) * 6}${'q-10 7 0 14'.repeat(3)}`, tintColor(color, 0.45), 2),
    ) +
    drawStroke('M48-28Q34 0 48 26', shadeColor(color), 2.2) +
    drawCutout('M36 6Q10 0 6 22Q28 26 36 6', FIN_COLOR) +
    drawEye(64, -12, 9) +
    (isMouthOpen
      ? drawEllipse(85, 5, 11, 15, tintColor(color, 0.5)) + drawEllipse(86, 5, 7.5, 11.5, '#6e2429')
      : drawStroke('M70 9Q80 13 88 5', INK_COLOR, 2.2))
  );
}

export const SEA_CREATURES: PartTable = {
  fish: createSimplePart({ width: 196, height: 100, scale: 0.55, color: '#3fa3b0', anchor: 'water' }, (color) =>
    applyTransform({ y: -48 }, drawFish(color, false)),
  ),
  'great-fish': createSimplePart({ width: 184, height: 156, scale: 1.8, color: '#3a8fa0', anchor: 'water' }, (color) =>
    applyTransform({ x: 8, y: -84, rotation: -35 }, drawFish(color, true)),
  ),
  whale: createSimplePart(
    { width: 420, height: 240, scale: 1.7, color: '#4673ac', anchor: 'water' },
    (color) =>
      drawStroke('M90-166Q88-236 54-220M92-166Q98-240 130-218M91-170V-232', '#c8ecf8', 9) +
      drawCutout('M-162-116Q-214-126-212-172Q-176-172-162-146Q-146-176-112-172Q-112-128-162-116', color) +
      drawCutout(WHALE_BODY, color) +
      applyClip(
        WHALE_BODY,
        drawPath('M-110-10Q0-50 90-54Q150-44 196-70V4H-110Z', tintColor(color, 0.7)) +
          drawStroke('M20-28Q110-26 180-44M30-13Q110-10 170-26', tintColor(color, 0.4), 2),
      ) +
      drawCutout('M40-58Q20-4-24-8Q-20-44 4-64Z', shadeColor(color, 0.14)) +
      drawStroke('M92-64Q140-42 186-66', INK_COLOR, 3) +
      drawEllipse(84, -76, 12, 7, BLUSH_COLOR, 0.6) +
      drawEye(102, -96, 10),
  ),
};
