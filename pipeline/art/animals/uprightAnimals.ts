import { shadeColor, tintColor } from '../color';
import type { PartTable } from '../part';
import { drawCutout } from '../people/cutout';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawStroke } from '../svg';
import { drawEye, drawTube, INK_COLOR, IVORY_COLOR } from './features';
import { drawEars, drawMouth, drawSheepFace } from './heads';
import { createSimplePart } from './simplePart';

export const UPRIGHT_ANIMALS: PartTable = {
  rabbit: createSimplePart(
    { width: 170, height: 204, scale: 0.5, color: '#cdae8c' },
    (color) =>
      drawCircle(-68, -26, 17, IVORY_COLOR) +
      drawCutout('M-50-2C-84-60-30-104 20-84Q60-60 44-2Z', color) +
      drawEllipse(28, -42, 17, 28, tintColor(color, 0.7)) +
      drawTube('M-40-8H2M34-8H52', color, 15) +
      drawStroke('M-34-56Q4-56-4-18', shadeColor(color), 2.4) +
      applyTransform(
        { x: 30, y: -104 },
        drawEars(color, 76, 30, 10) +
          drawSheepFace(color, 'smiling') +
          drawStroke('M2 22l-24 2M2 27l-20 10M40 20l18-2M40 25l16 7', IVORY_COLOR, 1.6),
      ),
  ),
  monkey: createSimplePart({ width: 190, height: 190, scale: 0.8, color: '#8d5a38' }, (color) => {
    const skinColor = '#f0cb9e';
    const drawEar = (x: number): string => drawCircle(x, -144, 16, color) + drawCircle(x, -144, 10, skinColor);
    return (
      drawTube('M-24-16C-90-6-100-84-68-88C-48-88-48-62-66-64', color, 10) +
      drawTube('M28-92Q70-92 76-132', color, 15) +
      drawCircle(77, -140, 11, skinColor) +
      drawEllipse(6, -56, 38, 54, color) +
      drawEllipse(12, -52, 23, 36, skinColor) +
      drawTube('M-14-16L-30-40L-26-10M30-16L52-42L50-10M-20-92Q-40-62-4-54', color, 16) +
      drawCircle(2, -54, 10, skinColor) +
      drawStroke('M-30-6h16M48-6h18', skinColor, 12) +
      drawEar(-34) +
      drawEar(48) +
      drawCircle(6, -146, 42, color) +
      drawCircle(-4, -152, 18, skinColor) +
      drawCircle(24, -152, 17, skinColor) +
      drawEllipse(12, -128, 29, 20, skinColor) +
      drawEye(-2, -152, 7) +
      drawEye(24, -152, 6.6) +
      drawStroke('M9-137h.1M16-137h.1', INK_COLOR, 3.4) +
      drawMouth(13, -124, 'smiling')
    );
  }),
  owl: createSimplePart(
    { width: 120, height: 156, scale: 0.65, color: '#96683f' },
    (color) =>
      drawCutout(
        'M-44-154L-20-138Q0-144 20-138L44-154Q52-120 50-96C66-30 34-6 0-6S-66-30-50-96Q-52-120-44-154',
        color,
      ) +
      drawEllipse(2, -46, 32, 36, tintColor(color, 0.65)) +
      drawCutout('M-48-88Q-72-44-42-16Q-22-52-48-88M48-88Q72-44 42-16Q26-52 48-88', shadeColor(color)) +
      drawStroke('M-16-58q6 8 12 0M8-58q6 8 12 0M-4-40q6 8 12 0', color, 3) +
      drawCircle(-19, -106, 24, tintColor(color, 0.6)) +
      drawCircle(21, -106, 24, tintColor(color, 0.6)) +
      drawEye(-18, -106, 14) +
      drawEye(20, -106, 14) +
      drawPath('M-7-96H9L1-78Z', '#eba338') +
      drawStroke('M-22-4h12M12-4h12', '#eba338', 8),
  ),
  stork: createSimplePart(
    { width: 220, height: 280, scale: 0.9, color: IVORY_COLOR },
    (color) =>
      drawStroke('M-14-110V-3H6M2-110L28-70L-8-56', '#dd5f3e', 6) +
      drawTube('M20-146C66-170 14-216 36-250', color, 20) +
      drawCutout('M-92-116Q-50-180 10-172C62-160 44-100-10-102Q-50-100-92-116', color) +
      drawPath('M-98-112Q-66-146-40-150Q-30-126 10-128Q-24-98-98-112', '#3a3848') +
      drawCutout('M54-264L114-240L52-246Z', '#e5683f') +
      drawCutout('M18-256a21 20 0 1 1 0 .1', color) +
      drawEye(44, -259, 5.5),
  ),
};
