import path from 'node:path';
import { Type } from '@sinclair/typebox';
import type { Place } from '../../types/pack';
import { applyTransform, createSvgDocument, drawEllipse, registerDefinition } from '../art/svg';
import { readYamlFile } from '../content/readYamlFile';
import type { ArtSource } from '../pack/rasterize';
import { CONTENT_DIRECTORY } from '../paths';
import { createPartGlyph } from './glyphs/kitParts';

const DRAWING_PIXEL_SIZE = 320;
const PERCENT = DRAWING_PIXEL_SIZE / 100;
const BASELINE_PERCENT = 92;
const ITEM_SIZE_RATIO = 0.94;

const itemsByPlaceId = readYamlFile(
  path.join(CONTENT_DIRECTORY, 'place-drawings.yaml'),
  Type.Record(Type.String(), Type.Array(Type.String({ pattern: '^\\S+ \\d+ \\d+( \\d+( left)?)?$' }))),
);

export const getPlaceArtId = (placeId: string): string | undefined =>
  placeId in itemsByPlaceId ? `place-${placeId}` : undefined;

function drawItem(item: string): string {
  const [variantText, x, size, lift = '0', facing] = item.split(' ');
  const { markup } = createPartGlyph(variantText, Number(size) * PERCENT * ITEM_SIZE_RATIO);
  return applyTransform(
    { x: Number(x) * PERCENT, y: (BASELINE_PERCENT - Number(lift)) * PERCENT, isFlipped: facing === 'left' },
    markup,
  );
}

/** Adds a cream margin around the opaque shapes and clips glows to it, to separate the drawing from the terrain. */
function applyOutline(body: string): string {
  const filter = registerDefinition(
    (id) =>
      `<filter id="${id}"><feComponentTransfer><feFuncA type="discrete" tableValues="0 0 0 1"/></feComponentTransfer>` +
      '<feGaussianBlur stdDeviation="3"/><feColorMatrix values="0 0 0 0 1 0 0 0 0 0.97 0 0 0 0 0.9 0 0 0 14 -0.6"/>' +
      '<feComposite in="SourceGraphic" operator="atop"/></filter>',
  );
  return `<g filter="${filter}">${body}</g>`;
}

export function composePlaceDrawings(places: readonly Place[]): ArtSource[] {
  const ground = drawEllipse(50 * PERCENT, (BASELINE_PERCENT - 3) * PERCENT, 47 * PERCENT, 8.5 * PERCENT, '#e2c98f');
  return places.flatMap(({ id, artId }): ArtSource[] => {
    if (!artId) return [];
    const body = applyOutline(ground + itemsByPlaceId[id].map(drawItem).join(''));
    return [{ id: artId, kind: 'mapDrawing', svg: createSvgDocument(DRAWING_PIXEL_SIZE, DRAWING_PIXEL_SIZE, body) }];
  });
}
