// The map's geometry, shared by the pipeline that renders the tiles and the screen that shows them.
import type { Bounds, Position, Tile, TileLevel } from '../../types/map';

export const MAP_WIDTH = 2400;
export const MAP_HEIGHT = 1800;
export const MAP_BOUNDS: Bounds = { left: 0, top: 0, right: MAP_WIDTH, bottom: MAP_HEIGHT };

export const TILE_PIXEL_WIDTH = 800;
export const TILE_PIXEL_HEIGHT = 600;

const LEVANT_BOUNDS: Bounds = { left: 400, top: 600, right: 1200, bottom: 1700 };
const CANAAN_BOUNDS: Bounds = { left: 640, top: 680, right: 1010, bottom: 1280 };

export const TILE_LEVELS: readonly TileLevel[] = [
  { gridSize: 2, maxScale: 0.4, bounds: MAP_BOUNDS },
  { gridSize: 4, maxScale: 0.8, bounds: MAP_BOUNDS },
  { gridSize: 8, maxScale: 1.7, bounds: MAP_BOUNDS },
  { gridSize: 18, maxScale: 3.7, bounds: LEVANT_BOUNDS },
  { gridSize: 45, maxScale: 8, bounds: CANAAN_BOUNDS },
];

/** Converts the 0-1 position that a pack stores to map units. */
export const toMapPosition = ({ x, y }: Position): Position => ({ x: x * MAP_WIDTH, y: y * MAP_HEIGHT });

export const getPixelsPerUnit = (level: TileLevel): number => (level.gridSize * TILE_PIXEL_WIDTH) / MAP_WIDTH;

export const containsPosition = (bounds: Bounds, { x, y }: Position): boolean =>
  x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;

export const hasOverlap = (first: Bounds, second: Bounds): boolean =>
  first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom;

export const expandBounds = ({ left, top, right, bottom }: Bounds, margin: number): Bounds => ({
  left: left - margin,
  top: top - margin,
  right: right + margin,
  bottom: bottom + margin,
});

export const getEnclosingBounds = (positions: readonly Position[]): Bounds => ({
  left: Math.min(...positions.map(({ x }) => x)),
  top: Math.min(...positions.map(({ y }) => y)),
  right: Math.max(...positions.map(({ x }) => x)),
  bottom: Math.max(...positions.map(({ y }) => y)),
});

const intersectBounds = (first: Bounds, second: Bounds): Bounds => ({
  left: Math.max(first.left, second.left),
  top: Math.max(first.top, second.top),
  right: Math.min(first.right, second.right),
  bottom: Math.min(first.bottom, second.bottom),
});

/** Lists the tiles of `level` that overlap `area`. */
export function listTiles({ gridSize, bounds }: TileLevel, area: Bounds = MAP_BOUNDS): Tile[] {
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

/**
 * Returns the levels to mount, bottom first: the overview, which shows while other tiles decode, the level for
 * `scale`, and any level between them that fills the part of `area` where deeper levels have no tiles.
 */
export function selectTileLevels(scale: number, area: Bounds): TileLevel[] {
  const { left, top, right, bottom } = intersectBounds(area, MAP_BOUNDS);
  const [overview, ...deeperLevels] = TILE_LEVELS;
  const levels: TileLevel[] = [];
  for (const level of deeperLevels.filter((_, index) => scale > TILE_LEVELS[index].maxScale).reverse()) {
    levels.unshift(level);
    const corners = [
      { x: left, y: top },
      { x: right, y: bottom },
    ];
    if (corners.every((corner) => containsPosition(level.bounds, corner))) break;
  }
  return [overview, ...levels];
}
