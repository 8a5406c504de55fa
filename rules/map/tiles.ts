// The map's geometry, shared by the pipeline that renders the tiles and the screen that shows them.
import type { Bounds, Camera, Position, Tile, TileLevel } from '../../types/map';
import type { Size } from '../../types/size';
import { containsBounds, containsPosition, hasOverlap, intersectBounds } from './geometry';

export const MAP_WIDTH = 2400;
export const MAP_HEIGHT = 1800;
export const MAP_BOUNDS: Bounds = { left: 0, top: 0, right: MAP_WIDTH, bottom: MAP_HEIGHT };

export const TILE_PIXEL_WIDTH = 800;
export const TILE_PIXEL_HEIGHT = 600;

const LEVANT_BOUNDS: Bounds = { left: 400, top: 600, right: 1066, bottom: 1650 };
const CANAAN_BOUNDS: Bounds = { left: 640, top: 680, right: 960, bottom: 1280 };

export const TILE_LEVELS: readonly TileLevel[] = [
  { gridSize: 2, minScale: 0, maxScale: 0.4, bounds: MAP_BOUNDS },
  { gridSize: 4, minScale: 0.4, maxScale: 0.8, bounds: MAP_BOUNDS },
  { gridSize: 8, minScale: 0.8, maxScale: 1.7, bounds: MAP_BOUNDS },
  { gridSize: 18, minScale: 2, maxScale: 3.7, bounds: LEVANT_BOUNDS },
  { gridSize: 45, minScale: 4.8, maxScale: 8, bounds: CANAAN_BOUNDS },
];

/** Converts the 0-1 position that a pack stores to map units. */
export const toMapPosition = ({ x, y }: Position): Position => ({ x: x * MAP_WIDTH, y: y * MAP_HEIGHT });

export const getPixelsPerUnit = (level: TileLevel): number => (level.gridSize * TILE_PIXEL_WIDTH) / MAP_WIDTH;

/** Lists the tiles of `level` that overlap `area`. */
export function listTiles({ gridSize, bounds }: TileLevel, area: Bounds = bounds): Tile[] {
  'worklet';
  if (!hasOverlap(bounds, area)) return [];
  const { left, top, right, bottom } = intersectBounds(bounds, area);
  const getX = (column: number): number => (column * MAP_WIDTH) / gridSize;
  const getY = (row: number): number => (row * MAP_HEIGHT) / gridSize;

  const tiles: Tile[] = [];
  for (let row = Math.floor((top * gridSize) / MAP_HEIGHT); getY(row) < bottom; row++) {
    for (let column = Math.floor((left * gridSize) / MAP_WIDTH); getX(column) < right; column++) {
      const tileBounds = { left: getX(column), top: getY(row), right: getX(column + 1), bottom: getY(row + 1) };
      tiles.push({ id: `map-${gridSize}-${column}-${row}`, column, row, bounds: tileBounds });
    }
  }
  return tiles;
}

/** The level for `scale`, over its parent and the overview, which show while it decodes and where it has no tiles. */
export function selectTileLevels(scale: number): TileLevel[] {
  const levelIndex = TILE_LEVELS.slice(1).filter((level) => scale >= level.minScale).length;
  return TILE_LEVELS.filter((_, index) => [0, levelIndex - 1, levelIndex].includes(index));
}

/** True when the loaded tiles of one finer level fill the map's whole part of `area`. */
export function isLevelCovered(level: TileLevel, area: Bounds, loadedTileIds: readonly string[]): boolean {
  'worklet';
  const visibleArea = intersectBounds(MAP_BOUNDS, area);
  return TILE_LEVELS.some(
    (finerLevel) =>
      finerLevel.gridSize > level.gridSize &&
      containsBounds(finerLevel.bounds, visibleArea) &&
      listTiles(finerLevel, visibleArea).every(({ id }) => loadedTileIds.includes(id)),
  );
}

export function getDeepestLevel(position: Position): TileLevel {
  'worklet';
  return TILE_LEVELS.filter((level) => containsPosition(level.bounds, position)).pop() ?? TILE_LEVELS[0];
}

/** The camera that shows `center` at `scale`, shifted where `viewport` would otherwise reach past the map's edge. */
export function frameMapDetail(center: Position, scale: number, viewport: Size): Camera {
  const computeOffset = (coordinate: number, viewportLength: number, mapLength: number): number =>
    Math.min(0, Math.max(viewportLength - mapLength * scale, viewportLength / 2 - coordinate * scale));
  return {
    x: computeOffset(center.x, viewport.width, MAP_WIDTH),
    y: computeOffset(center.y, viewport.height, MAP_HEIGHT),
    scale,
  };
}
