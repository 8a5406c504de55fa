import { shadeColor } from '../color';
import { drawPath, drawStroke } from '../svg';

/** Draws a shape with a darker edge, which separates it from a layer of the same color beneath. */
export const drawCutout = (data: string, color: string): string =>
  drawStroke(data, shadeColor(color, 0.22), 2.6) + drawPath(data, color);
