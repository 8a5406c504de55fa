import { shadeColor, tintColor } from '../color';
import type { PartTable } from '../part';
import { drawCutout } from '../people/cutout';
import { drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { BLUSH_COLOR, drawEye, drawTube, INK_COLOR, IVORY_COLOR } from './features';
import { createSimplePart } from './simplePart';

const SCALE_COLOR = '#f0d060';

export const REPTILES: PartTable = {
  snake: createSimplePart(
    { width: 220, height: 190, scale: 0.9, color: '#559a48' },
    (color) =>
      drawCutout('M-56-30Q-92-26-108-58Q-112-4-56-2Z', color) +
      drawTube('M-56-17H50', color, 31) +
      drawTube('M-42-44H34', color, 29) +
      drawTube('M-18-66C56-56 52-92 18-110S-6-166 40-162', color, 26) +
      drawStroke(
        'M-52-20h5M-20-16h5M14-16h5M46-18h5M-36-44h5M-4-40h5M28-42h5M4-66h4M36-84v3M12-114h3M0-144v3',
        SCALE_COLOR,
        10,
      ) +
      drawStroke('M84-152h16l9-7m-9 7l9 7', '#d8403a', 3) +
      drawCutout('M22-166C28-194 70-188 86-164C94-140 30-130 22-166', color) +
      drawStroke('M50-152Q68-146 84-154', INK_COLOR, 2.2) +
      drawEye(48, -170, 8) +
      drawEye(70, -173, 6.5) +
      drawStroke('M39-181L56-176M77-182L65-179', shadeColor(color, 0.5), 3.5),
  ),
  frog: createSimplePart(
    { width: 160, height: 122, scale: 0.5, color: '#68b04a' },
    (color) =>
      drawTube('M-30-22L-62-48L-54-8H-72M34-22L64-48L56-8H74', shadeColor(color, 0.1), 16) +
      drawCutout('M-36-8C-56-40-60-98 2-98S58-40 38-8Z', color) +
      drawEllipse(3, -30, 26, 22, tintColor(color, 0.7)) +
      drawTube('M-24-34L-20-6h-9M28-34L24-6h9', color, 11) +
      drawCircle(-22, -100, 20, color) +
      drawCircle(28, -100, 20, color) +
      drawEye(-21, -101, 12) +
      drawEye(28, -101, 12) +
      drawStroke('M-24-72Q4-48 32-72', INK_COLOR, 3.4) +
      drawCircle(-35, -68, 7, BLUSH_COLOR, 0.8) +
      drawCircle(40, -68, 6, BLUSH_COLOR, 0.8),
  ),
  lizard: createSimplePart(
    { width: 240, height: 84, scale: 0.5, color: '#4fa88a' },
    (color) =>
      drawTube('M-14-26L0-16L-4-4h12M52-26L66-16L62-4h12', shadeColor(color), 8) +
      drawCutout(
        'M-116-62Q-96-26-44-42Q10-62 54-52C64-86 112-76 118-52Q112-34 70-28Q20-8-44-20Q-112-10-116-62',
        color,
      ) +
      drawTube('M-30-28L-44-16L-36-4h12M38-28L26-16L34-4h12', color, 9) +
      drawStroke('M-30-38h1M-8-43h1M14-46h1M36-45h1', SCALE_COLOR, 8) +
      drawEye(86, -60, 8) +
      drawStroke('M88-44Q102-42 113-49', INK_COLOR, 2),
  ),
  crocodile: createSimplePart(
    { width: 420, height: 116, scale: 1.1, color: '#5c8f4a' },
    (color) =>
      drawRepeated(9, (index) =>
        drawPath(`M${index * 26 - 168} ${Math.max(-74, -40 - index * 8)}l12-22l16 20v12Z`, shadeColor(color, 0.25)),
      ) +
      drawTube('M-40-30l10 22h16M70-30l10 22h16', shadeColor(color), 16) +
      drawCutout(
        'M-210-34Q-150-36-100-62Q-20-90 66-76C70-122 116-118 122-80L180-72Q204-88 208-58Q212-26 170-24L80-18Q-100 0-210-34',
        color,
      ) +
      drawPath('M-130-22Q0-42 90-36L200-38Q192-24 170-24L80-18Q-40-6-130-22', tintColor(color, 0.55)) +
      drawTube('M-62-38l-8 29h20M44-38l-8 29h20', color, 18) +
      drawRepeated(5, (index) => drawPath(`M${index * 17 + 116}-46l6 12l6-12Z`, IVORY_COLOR)) +
      drawStroke('M90-56Q100-44 130-46H204M194-68h1', INK_COLOR, 3) +
      drawEye(96, -88, 12),
  ),
};
