import { shadeColor, tintColor } from '../color';
import type { PartTable } from '../part';
import { drawCutout } from '../people/cutout';
import { applyTransform, drawCircle, drawEllipse, drawStroke } from '../svg';
import { drawEye, drawTube, INK_COLOR, IVORY_COLOR } from './features';
import { createSimplePart } from './simplePart';

function drawWingedInsect(color: string, stripeColor: string): string {
  return (
    drawCutout('M4-58C-10-116 48-122 14-58ZM0-56C-76-86-24-132 6-58Z', '#e2f2fa') +
    drawStroke('M-20-20l-8 16M0-16v14M18-20l8 16M42-66q0-18 10-24M52-62q6-14 16-16', INK_COLOR, 3) +
    drawEllipse(-12, -40, 46, 28, color) +
    drawStroke('M-36-59q-7 19 0 38M-12-63q-7 23 0 46M10-60q-6 20 0 40', stripeColor, 10) +
    drawCircle(42, -46, 24, color) +
    drawEye(46, -51, 10) +
    drawStroke('M42-33q8 4 15-2', INK_COLOR, 2.4)
  );
}

export const INSECTS: PartTable = {
  bee: createSimplePart({ width: 130, height: 110, scale: 0.36, color: '#f4c23a', anchor: 'air' }, (color) =>
    drawWingedInsect(color, INK_COLOR),
  ),
  fly: createSimplePart({ width: 130, height: 110, scale: 0.34, color: '#474c62', anchor: 'air' }, (color) =>
    drawWingedInsect(color, '#3a6a6c'),
  ),
  butterfly: createSimplePart({ width: 150, height: 124, scale: 0.42, color: '#f08c3a', anchor: 'air' }, (color) => {
    const wing =
      drawCutout('M2-54C70-66 70 4 30-2Q8-10 2-54', tintColor(color, 0.35)) +
      drawCutout('M2-60C20-136 96-124 68-70Q48-46 2-60', color) +
      drawCircle(48, -88, 12, IVORY_COLOR) +
      drawCircle(48, -88, 6, '#3463b0') +
      drawCircle(34, -28, 8, IVORY_COLOR) +
      drawStroke('M2-90Q4-112 16-118', INK_COLOR, 2.6);
    return (
      wing +
      applyTransform({ isFlipped: true }, wing) +
      drawStroke('M0-80V-28', '#573a2c', 11) +
      drawCircle(0, -86, 10, '#573a2c')
    );
  }),
  locust: createSimplePart(
    { width: 180, height: 116, scale: 0.44, color: '#a9ab42' },
    (color) =>
      drawStroke(
        'M24-32L18-14L26-2M44-32L54-16L52-2h8M62-76Q62-104 42-112M70-74Q78-100 88-104',
        shadeColor(color, 0.4),
        3.6,
      ) +
      drawCutout('M-80-34Q-20-70 48-64V-28Q-30-10-80-34', color) +
      drawCutout('M34-62Q-30-86-88-56Q-30-36 34-62', '#dcc987') +
      drawTube('M-44-88L-62-4h-12', color, 5) +
      drawCutout('M8-34Q-4-76-46-92Q-36-40 8-34', shadeColor(color, 0.12)) +
      drawCutout('M40-60C44-90 84-82 82-48Q80-24 60-28T40-60', color) +
      drawEye(64, -60, 10) +
      drawStroke('M62-40q8 4 14-2', INK_COLOR, 2.2),
  ),
  scorpion: createSimplePart(
    { width: 200, height: 136, scale: 0.5, color: '#b9692f' },
    (color) =>
      drawStroke('M-34-26l-22 6l-6 18M-16-22l-14 8l-2 12M4-22l-6 20M20-24l8 22', shadeColor(color, 0.3), 5) +
      drawTube('M-40-36C-104-44-96-126-42-118', color, 17) +
      drawCutout('M-46-130Q-14-134-12-100Q-24-112-44-106Z', shadeColor(color, 0.4)) +
      drawTube('M36-44L58-66M36-26L66-22', color, 8) +
      drawCutout('M54-64Q46-98 76-98L68-80L88-84Q84-56 54-64M64-22Q70-52 96-40L80-28L98-18Q78-2 64-22', color) +
      drawCutout('M-50-36a48 21 0 1 1 0 .1', color) +
      drawStroke('M-28-52v32M-10-55v38M-78-52l12-10M-90-84h16M-72-116l8 12', shadeColor(color, 0.3), 2.4) +
      drawEye(16, -44, 7) +
      drawEye(32, -44, 6),
  ),
};
