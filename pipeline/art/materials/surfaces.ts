// Cut-paper shapes lit from the upper left, proportioned for drawings about 100 units high.
import { mixColors, shadeColor, tintColor } from '../color';
import { applyClip, applyTransform, drawEllipse, drawPath, drawStroke, registerDefinition } from '../svg';

type GradientStop = readonly [offset: number, color: string];

const METAL_SHADOW_COLOR = '#4a2230';

const formatStops = (stops: readonly GradientStop[]): string =>
  stops.map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`).join('');

function drawLayer(data: string, color: string, fill: string, details: string): string {
  const paperEdge = applyTransform({ x: 0.4, y: 0.9 }, drawPath(data, shadeColor(color, 0.42)));
  return paperEdge + drawPath(data, fill) + (details && applyClip(data, details));
}

/** A rounded body with a crescent of shade. `details` is clipped to the path `data`. */
export function drawSolid(data: string, color: string, details = ''): string {
  const stops = formatStops([
    [0, tintColor(color, 0.3)],
    [0.45, color],
    [0.66, color],
    [0.67, shadeColor(color, 0.12)],
    [1, shadeColor(color, 0.24)],
  ]);
  const fill = registerDefinition(
    (id) => `<radialGradient id="${id}" cx=".26" cy=".3" r=".82">${stops}</radialGradient>`,
  );
  return drawLayer(data, color, fill, details);
}

/** A flat face, such as a wall, a plank or a cloth. `details` is clipped to the path `data`. */
export function drawPanel(data: string, color: string, details = ''): string {
  const stops = formatStops([
    [0, tintColor(color, 0.18)],
    [0.5, color],
    [1, shadeColor(color, 0.13)],
  ]);
  const fill = registerDefinition((id) => `<linearGradient id="${id}" x2=".8" y2="1">${stops}</linearGradient>`);
  return drawLayer(data, color, fill, details);
}

/** A polished body with bands of reflection. `details` is clipped to the path `data`. */
export function drawMetal(data: string, color: string, details = ''): string {
  const stops = formatStops([
    [0, color],
    [0.2, tintColor(color, 0.3)],
    [0.21, tintColor(color, 0.6)],
    [0.34, tintColor(color, 0.5)],
    [0.35, tintColor(color, 0.18)],
    [0.7, color],
    [0.71, mixColors(color, METAL_SHADOW_COLOR, 0.1)],
    [1, mixColors(color, METAL_SHADOW_COLOR, 0.2)],
  ]);
  const fill = registerDefinition((id) => `<linearGradient id="${id}" x2="1" y2=".12">${stops}</linearGradient>`);
  return drawLayer(data, color, fill, details);
}

export const createOvalPath = (x: number, y: number, radiusX: number, radiusY: number): string =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0Z`;

function createBoxPath(x: number, y: number, width: number, height: number): string {
  const radius = Math.min(1.6, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}Z`
  );
}

export const drawOval = (x: number, y: number, radiusX: number, radiusY: number, color: string, details = ''): string =>
  drawSolid(createOvalPath(x, y, radiusX, radiusY), color, details);

export const drawSphere = (x: number, y: number, radius: number, color: string): string =>
  drawOval(x, y, radius, radius, color) +
  drawEllipse(x - radius * 0.36, y - radius * 0.4, radius * 0.22, radius * 0.17, '#ffffff', 0.6);

export const drawBlock = (x: number, y: number, width: number, height: number, color: string, details = ''): string =>
  drawPanel(createBoxPath(x, y, width, height), color, details);

export const drawMetalBlock = (
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  details = '',
): string => drawMetal(createBoxPath(x, y, width, height), color, details);

/** A round pole, cord or handle along the path `data`. */
export const drawRod = (data: string, color: string, width: number): string =>
  drawStroke(data, shadeColor(color, 0.3), width) +
  applyTransform({ x: -width * 0.12, y: -width * 0.12 }, drawStroke(data, color, width * 0.7)) +
  applyTransform({ x: -width * 0.2, y: -width * 0.2 }, drawStroke(data, tintColor(color, 0.4), width * 0.2));

/** A rod with the twist marks of a rope. */
export const drawCord = (data: string, color: string, width: number): string =>
  drawRod(data, color, width) +
  `<path d="${data}" fill="none" stroke="${shadeColor(color, 0.3)}" stroke-width="${width}" stroke-dasharray="${width * 0.2} ${width * 0.7}"/>`;
