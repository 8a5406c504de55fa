import { hasOverlap } from '../../rules/map/geometry';
import {
  getPixelsPerUnit,
  listTiles,
  MAP_BOUNDS,
  MAP_HEIGHT,
  MAP_WIDTH,
  TILE_LEVELS,
  TILE_PIXEL_HEIGHT,
  TILE_PIXEL_WIDTH,
} from '../../rules/map/tiles';
import type { Bounds, Position } from '../../types/map';
import { applyTransform, createSvgDocument } from '../art/svg';
import type { ArtSource } from '../pack/rasterize';
import { drawFrame, FRAME_WIDTH } from './frame';
import { arrangeLandmarks } from './landmarks';
import { getSpriteBounds, isInDetailArea, scatterScenery, type Sprite } from './sprites';
import { drawTerrain } from './terrain';
import { loadWaters, type Waters } from './waters';

const OVERVIEW_SCENERY_SCALE = 0.62;
const DETAIL_SCENERY_SCALE = 0.24;
/** Shadows, foam and glows reach beyond a glyph's nominal size. */
const CULLING_SIZE_RATIO = 1.8;

const touchesFrame = ({ left, top, right, bottom }: Bounds): boolean =>
  Math.min(left, top, MAP_WIDTH - right, MAP_HEIGHT - bottom) < FRAME_WIDTH;

function arrangeSprites(waters: Waters): { overviewSprites: Sprite[]; detailSprites: Sprite[] } {
  const isOutside = (position: Position): boolean => !isInDetailArea(position);
  const { overviewLandmarks, detailLandmarks } = arrangeLandmarks();
  const outerSprites = [
    ...overviewLandmarks.filter(isOutside),
    ...scatterScenery({ waters, obstacles: overviewLandmarks, scale: 1, isInArea: isOutside }),
  ];
  const fillDetailArea = (innerLandmarks: Sprite[], scale: number): Sprite[] => {
    const obstacles = [...outerSprites, ...innerLandmarks];
    return [...obstacles, ...scatterScenery({ waters, obstacles, scale, isInArea: isInDetailArea })].sort(
      (first, second) => first.y - second.y,
    );
  };
  return {
    overviewSprites: fillDetailArea(overviewLandmarks.filter(isInDetailArea), OVERVIEW_SCENERY_SCALE),
    detailSprites: fillDetailArea(detailLandmarks, DETAIL_SCENERY_SCALE),
  };
}

const drawSprite = (sprite: Sprite): { bounds: Bounds; markup: string } => ({
  bounds: getSpriteBounds(sprite, CULLING_SIZE_RATIO),
  markup: applyTransform(sprite, sprite.glyph.markup),
});

/** Returns one SVG per tile, holding only the sprites that the tile shows. */
export function composeMapTiles(): ArtSource[] {
  const waters = loadWaters();
  const frame = drawFrame();
  const { overviewSprites, detailSprites } = arrangeSprites(waters);

  return TILE_LEVELS.flatMap((level) => {
    const drawnSprites = (level.bounds === MAP_BOUNDS ? overviewSprites : detailSprites).map(drawSprite);
    return listTiles(level).map(({ id, bounds }): ArtSource => {
      const sprites = drawnSprites.filter((sprite) => hasOverlap(sprite.bounds, bounds)).map((sprite) => sprite.markup);
      const layers = [drawTerrain(waters, bounds), ...sprites, touchesFrame(bounds) ? frame : ''];
      // applyTransform rounds its offset, which would misalign adjacent tiles.
      const transform = `scale(${getPixelsPerUnit(level)}) translate(${-bounds.left} ${-bounds.top})`;
      const body = `<g transform="${transform}">${layers.join('')}</g>`;
      return { id, kind: 'mapTile', svg: createSvgDocument(TILE_PIXEL_WIDTH, TILE_PIXEL_HEIGHT, body) };
    });
  });
}
