import { mixColors, shadeColor, tintColor } from '../color';
import { CANVAS_SIZE } from '../part';
import { applyTransform, createGradient, drawPath, drawRepeated } from '../svg';
import type { SettingContext } from './setting';

export interface Ridge {
  markup: string;
  getY: (x: number) => number;
}

export const applyHaze = ({ lighting }: SettingContext, color: string, ratio: number): string =>
  mixColors(color, lighting.hazeColor, ratio);

/** A sheet of paper whose upper edge is the open path `edge`, with a lit rim and a shadow on the sheet behind. */
export function drawPaperLayer(edge: string, color: string, bottomY = CANVAS_SIZE): string {
  const drawEdge = (offsetY: number, stroke: string, width: number, opacity: number): string =>
    `<path d="${edge}" transform="translate(0 ${offsetY})" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linejoin="round"/>`;
  return (
    drawEdge(-2, '#241a3a', 14, 0.07) +
    drawPath(`${edge}V${bottomY}H-100Z`, createGradient([tintColor(color, 0.08), shadeColor(color, 0.12)])) +
    drawEdge(2, tintColor(color, 0.3), 4, 1)
  );
}

/** A rolling layer of land about `y`, tall enough to reach a following layer up to 260 pixels lower. */
export function createRidge({ getRandom }: SettingContext, y: number, amplitude: number, color: string): Ridge {
  const phase = getRandom() * Math.PI * 2;
  const wavelength = 140 + getRandom() * 90;
  const getY = (x: number): number =>
    y + amplitude * (0.75 * Math.sin(phase + x / wavelength) + 0.25 * Math.sin(phase * 3 + (x * 1.9) / wavelength));
  const edge = drawRepeated(
    63,
    (index) => `${index ? 'L' : 'M'}${index * 20 - 20} ${getY(index * 20 - 20).toFixed(1)}`,
  );
  return { getY, markup: drawPaperLayer(edge, color, y + amplitude + 300) };
}

/** The three level layers on which the rows stand. */
export const drawGround = (context: SettingContext, color: string): string =>
  createRidge(context, 722, 14, applyHaze(context, tintColor(color, 0.2), 0.14)).markup +
  createRidge(context, 815, 20, tintColor(color, 0.1)).markup +
  createRidge(context, 935, 22, color).markup +
  createRidge(context, 1150, 16, shadeColor(color, 0.2)).markup;

/** Spreads `count` items across the canvas between `topY` and `bottomY`, larger toward the viewer. */
export function scatterItems(
  { getRandom }: SettingContext,
  count: number,
  [topY, bottomY]: readonly [number, number],
  drawItem: (index: number) => string,
): string {
  return drawRepeated(count, (index) => {
    const y = topY + getRandom() * (bottomY - topY);
    const x = ((index + getRandom()) / count) * CANVAS_SIZE;
    return applyTransform(
      { x, y, scale: ((y - 600) / 500) * (0.8 + getRandom() * 0.4), isFlipped: getRandom() < 0.5 },
      drawItem(index),
    );
  });
}
