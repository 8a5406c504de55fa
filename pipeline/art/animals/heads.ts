// Three-quarter heads. The origin is the skull's center and its radius is about 38.
import { mixColors, shadeColor, tintColor } from '../color';
import { drawCutout } from '../people/cutout';
import { applyTransform, drawEllipse, drawPath, drawStroke } from '../svg';
import { BLUSH_COLOR, drawEye, INK_COLOR, IVORY_COLOR } from './features';

export type Expression = 'smiling' | 'openMouthed' | 'sad';

const MOUTH_COLOR = '#7a2a30';
const TEAR_COLOR = '#8fd4f0';

/** Draws a pair of ears, each `spread` degrees from upright. */
export function drawEars(color: string, length: number, width: number, spread: number): string {
  const ear =
    drawCutout(`M-6 6Q${-width} ${-length / 2} 0 ${-length}Q${width} ${-length / 2} 6 6Z`, color) +
    drawPath(
      `M0 0Q${-width / 2} ${-length / 2} 0 ${-length * 0.8}Q${width / 2} ${-length / 2} 0 0`,
      mixColors(color, BLUSH_COLOR, 0.65),
    );
  return (
    applyTransform({ x: 22, y: -24, rotation: spread }, ear) +
    applyTransform({ x: -22, y: -22, rotation: -spread }, ear)
  );
}

export function drawMouth(x: number, y: number, expression: Expression): string {
  const openMouth =
    drawPath('M-17-4Q0 0 17-4Q14 20 0 20T-17-4', MOUTH_COLOR) +
    drawEllipse(0, 14, 8, 5, BLUSH_COLOR) +
    drawPath('M-13-3Q0 0 13-3L12 4H-12Z', IVORY_COLOR);
  const closedMouth = drawStroke(expression === 'sad' ? 'M-14 5Q0-6 13 4' : 'M-14-3Q-2 7 12 1', INK_COLOR, 2.4);
  return applyTransform({ x, y }, expression === 'openMouthed' ? openMouth : closedMouth);
}

/** Drooping eyelids and a tear, positioned over the eyes of `drawHoofedFace`. */
const drawSadEyelids = (color: string): string =>
  drawPath('M-17-1L4-10V-16H-17ZM16-14L34-6L33-18H16Z', color) +
  drawStroke('M-17-1L3-10M17-14L34-6', INK_COLOR, 2.2) +
  drawPath('M-12 6Q-21 20-12 21Q-4 20-12 6Z', TEAR_COLOR);

export function drawHoofedFace(color: string, muzzleColor: string, expression: Expression): string {
  const nostrilColor = shadeColor(muzzleColor, 0.5);
  return (
    drawCutout('M-36-4C-38-44 32-50 38-10L50 22L6 48C-14 34-36 22-36-4Z', color) +
    drawCutout('M-4 32C-4 14 18 10 32 10C50 10 60 18 59 32C58 48 42 54 26 54S-4 48-4 32', muzzleColor) +
    drawEllipse(24, 24, 3, 4.2, nostrilColor) +
    drawEllipse(46, 22, 2.8, 4, nostrilColor) +
    drawMouth(28, 40, expression) +
    drawEye(-6, -4, 8) +
    drawEye(25, -8, 7) +
    (expression === 'sad' ? drawSadEyelids(color) : '')
  );
}

export function drawSheepFace(color: string, expression: Expression): string {
  return (
    drawCutout('M-35-4C-36-46 36-46 38-6C52 20 42 46 18 46C-6 46-35 24-35-4', color) +
    drawEllipse(-14, 16, 8, 6, BLUSH_COLOR, 0.6) +
    drawEye(-5, -2, 7.5) +
    drawEye(26, -4, 6.8) +
    drawPath('M14 17Q22 13 30 16Q27 25 22 25T14 17', '#a45d5c') +
    applyTransform({ x: 21, y: 31, scale: 0.7 }, drawMouth(0, 0, expression))
  );
}

export function drawCanineFace(color: string, expression: Expression): string {
  return (
    drawCutout('M-38-2C-40-46 36-48 38-6Q48 4 60 8C64 34 30 42 4 40Q-24 38-44 18Z', color) +
    drawPath('M-42 18Q-14 4 10 14Q30 4 60 9C63 34 30 42 4 40Q-24 38-42 18', tintColor(color, 0.8)) +
    drawEllipse(52, 10, 10, 7.5, INK_COLOR) +
    drawMouth(28, 26, expression) +
    drawEye(-4, -6, 7.5) +
    drawEye(25, -9, 6.8)
  );
}

export const drawForelock = (color: string): string =>
  drawPath('M-22-32Q-10-56 16-46Q28-38 24-24Q14-24 10-30Q4-18-6-20Q-4-30-22-32', color);
