// SVG primitives. Every drawing function returns a markup string.
import { createHash } from 'node:crypto';
import { parseColor } from './color';

export type Point = readonly [x: number, y: number];

export interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees, clockwise. */
  rotation?: number;
  isFlipped?: boolean;
}

export const roundCoordinate = (value: number): number => Math.round(value * 10) / 10;

// Shapes use `fill-opacity` or `stroke-opacity`: plain `opacity` makes the renderer allocate a layer.
const formatOpacity = (attribute: string, opacity: number): string =>
  opacity < 1 ? ` ${attribute}="${opacity.toFixed(2)}"` : '';

export const drawPath = (data: string, fill: string, opacity = 1): string =>
  `<path d="${data}" fill="${fill}"${formatOpacity('fill-opacity', opacity)}/>`;

export const drawStroke = (data: string, color: string, width: number, opacity = 1): string =>
  `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"${formatOpacity('stroke-opacity', opacity)}/>`;

export const drawEllipse = (
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  opacity = 1,
): string =>
  `<ellipse cx="${roundCoordinate(x)}" cy="${roundCoordinate(y)}" rx="${roundCoordinate(radiusX)}" ry="${roundCoordinate(radiusY)}" fill="${fill}"${formatOpacity('fill-opacity', opacity)}/>`;

export const drawCircle = (x: number, y: number, radius: number, fill: string, opacity = 1): string =>
  drawEllipse(x, y, radius, radius, fill, opacity);

export const drawRect = (x: number, y: number, width: number, height: number, fill: string, cornerRadius = 0): string =>
  `<rect x="${roundCoordinate(x)}" y="${roundCoordinate(y)}" width="${roundCoordinate(width)}" height="${roundCoordinate(height)}" rx="${cornerRadius}" fill="${fill}"/>`;

export const drawRepeated = (count: number, drawItem: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => drawItem(index)).join('');

export const applyOpacity = (opacity: number, body: string): string =>
  `<g${formatOpacity('opacity', opacity)}>${body}</g>`;

export function applyTransform({ x = 0, y = 0, scale = 1, rotation = 0, isFlipped }: Transform, body: string): string {
  const scaleX = isFlipped ? -scale : scale;
  return `<g transform="translate(${roundCoordinate(x)} ${roundCoordinate(y)}) rotate(${roundCoordinate(rotation)}) scale(${scaleX.toFixed(3)} ${scale.toFixed(3)})">${body}</g>`;
}

// Keyed by a hash of the markup, so a document does not depend on what was drawn before it.
const definitionsById = new Map<string, string>();

/** Registers a gradient, clip path or pattern and returns its `url(#id)` reference. */
export function registerDefinition(createMarkup: (id: string) => string): string {
  const id = `d${createHash('sha1').update(createMarkup('')).digest('hex').slice(0, 12)}`;
  definitionsById.set(id, createMarkup(id));
  return `url(#${id})`;
}

export function createGradient(colors: readonly string[], direction: 'vertical' | 'horizontal' = 'vertical'): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${(index / (colors.length - 1)).toFixed(2)}" stop-color="${color}"/>`,
  );
  const vector = direction === 'vertical' ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  return registerDefinition((id) => `<linearGradient id="${id}" ${vector}>${stops.join('')}</linearGradient>`);
}

export function drawGlow(x: number, y: number, radius: number, color: string, strength = 0.8): string {
  const fill = registerDefinition(
    (id) =>
      `<radialGradient id="${id}"><stop offset="0" stop-color="${color}" stop-opacity="${strength}"/><stop offset=".45" stop-color="${color}" stop-opacity="${(strength * 0.35).toFixed(2)}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`,
  );
  return drawCircle(x, y, radius, fill);
}

export const applyClip = (clipPathData: string, body: string): string =>
  `<g clip-path="${registerDefinition((id) => `<clipPath id="${id}"><path d="${clipPathData}"/></clipPath>`)}">${body}</g>`;

/** Wraps `body` in an SVG document with the definitions that it references. */
export function createSvgDocument(width: number, height: number, body: string): string {
  const ids = new Set(Array.from(body.matchAll(/url\(#(\w+)\)/g), (match) => match[1]));
  const definitions = [...ids].map((id) => definitionsById.get(id)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><defs>${definitions}</defs>${body}</svg>`;
}

/** Replaces every `#rrggbb` color in `markup` and in the definitions that it references. */
export function mapColors(markup: string, mapColor: (color: string) => string): string {
  const replacements = new Map<string, string>();
  const mapDefinition = (id: string): string => {
    const definition = mapColors(definitionsById.get(id) ?? '', mapColor);
    return registerDefinition((newId) => definition.replace(id, newId));
  };
  return markup.replace(/url\(#(\w+)\)|#[0-9a-f]{6}\b/gi, (match, id?: string) => {
    const replacement = replacements.get(match) ?? (id ? mapDefinition(id) : mapColor(match));
    replacements.set(match, replacement);
    return replacement;
  });
}

/** Exempts a flame or a lit window from the hour's light, by using the `rgb()` notation that `mapColors` skips. */
export const markLuminous = (markup: string): string => mapColors(markup, (color) => `rgb(${parseColor(color)})`);
