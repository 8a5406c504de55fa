import { shadeColor } from '../color';
import { drawCircle, drawEllipse, drawStroke } from '../svg';

export const INK_COLOR = '#2b1a1c';
export const IVORY_COLOR = '#fffaf0';
export const BLUSH_COLOR = '#eb9c98';

export const drawEye = (x: number, y: number, radius: number): string =>
  drawEllipse(x, y, radius, radius * 1.1, IVORY_COLOR) +
  drawEllipse(x + radius * 0.18, y, radius * 0.72, radius * 0.86, INK_COLOR) +
  drawCircle(x + radius * 0.4, y - radius * 0.35, radius * 0.26, IVORY_COLOR);

/** Draws a thick line with a darker edge: a leg, horn, trunk or snake. */
export const drawTube = (data: string, color: string, width: number): string =>
  drawStroke(data, shadeColor(color, 0.22), width + 2.6) + drawStroke(data, color, width);
