// Positions glyphs on the map. Close zooms get their own, smaller sprites in Canaan, so detail appears on zooming in.
import { containsPosition, expandBounds, getDistance, hasOverlap } from '../../rules/map/geometry';
import { MAP_HEIGHT, MAP_WIDTH } from '../../rules/map/tiles';
import type { Bounds, Position } from '../../types/map';
import { createSeededRandom } from '../random';
import { SCENERY, type Glyph } from './glyphs/scenery';
import { BANK_WIDTH_RATIO, type Waters } from './waters';
import { DESERT, RIVERBANK, ZONES, type Biome } from './zones';

export interface Sprite extends Position {
  glyph: Glyph;
  scale: number;
  isFlipped?: boolean;
}

const OPEN_SEA: Pick<Biome, 'scenery' | 'density'> = { scenery: ['wave'], density: 0.07 };
const CANDIDATE_SPACING = 16;
const MAX_GLYPH_HEIGHT = 64;
/** Two glyphs may overlap, as trees in a forest do, outside this share of their size. */
const FOOTPRINT_RATIO = 0.62;
const DETAIL_ELLIPSE = { x: 820, y: 980, radiusX: 270, radiusY: 380 };

export const isInDetailArea = ({ x, y }: Position): boolean =>
  Math.hypot((x - DETAIL_ELLIPSE.x) / DETAIL_ELLIPSE.radiusX, (y - DETAIL_ELLIPSE.y) / DETAIL_ELLIPSE.radiusY) < 1;

export function getSpriteBounds({ x, y, glyph, scale }: Sprite, sizeRatio = 1): Bounds {
  const halfWidth = (glyph.width * scale * sizeRatio) / 2;
  const halfHeight = (glyph.height * scale * sizeRatio) / 2;
  const centerY = y - (glyph.height * scale) / 2;
  return { left: x - halfWidth, right: x + halfWidth, top: centerY - halfHeight, bottom: centerY + halfHeight };
}

function findBiome(position: Position, { isOnLand, rivers }: Waters): Pick<Biome, 'scenery' | 'density'> {
  if (!isOnLand(position)) return OPEN_SEA;
  const isOnBank = rivers.some(
    ({ bounds, points, width }) =>
      containsPosition(bounds, position) &&
      points.some((point) => getDistance(point, position) < (width * BANK_WIDTH_RATIO) / 2),
  );
  return isOnBank ? RIVERBANK : (ZONES.findLast((zone) => zone.contains(position)) ?? DESERT);
}

function crossesShore(sprite: Sprite, { isOnLand, rivers }: Waters): boolean {
  const bounds = getSpriteBounds(sprite);
  const corners = [bounds.left, bounds.right].flatMap((x) => [bounds.top, bounds.bottom + 2].map((y) => ({ x, y })));
  if (corners.some((corner) => isOnLand(corner) !== isOnLand(sprite))) return true;
  const base = { ...getSpriteBounds(sprite, FOOTPRINT_RATIO), bottom: bounds.bottom };
  return rivers.some(
    (river) =>
      hasOverlap(base, river.bounds) &&
      river.points.some((point) => containsPosition(expandBounds(base, river.width), point)),
  );
}

export interface ScatterOptions {
  waters: Waters;
  /** Sprites that the scenery must leave uncovered. */
  obstacles: readonly Sprite[];
  scale: number;
  isInArea: (position: Position) => boolean;
}

export function scatterScenery({ waters, obstacles, scale, isInArea }: ScatterOptions): Sprite[] {
  const getRandom = createSeededRandom(`scenery/${scale}`);
  const spacing = CANDIDATE_SPACING * scale;
  const occupiedBounds = obstacles.map((obstacle) => getSpriteBounds(obstacle, 1.15));
  const sprites: Sprite[] = [];
  for (let top = 0; top < MAP_HEIGHT; top += spacing) {
    const rowBounds = { left: 0, right: MAP_WIDTH, top: top - MAX_GLYPH_HEIGHT * scale, bottom: top + spacing };
    const rowOccupiedBounds = occupiedBounds.filter((bounds) => hasOverlap(bounds, rowBounds));
    for (let left = 0; left < MAP_WIDTH; left += spacing) {
      if (!isInArea({ x: left, y: top })) continue;
      // Every cell consumes the same count of values, so an edit to one zone changes only that zone's tiles.
      const [jitterX, jitterY, presence, choice, size] = Array.from({ length: 5 }, getRandom);
      const position = { x: left + jitterX * spacing, y: top + jitterY * spacing };
      const { scenery, density } = findBiome(position, waters);
      if (presence > density) continue;

      const glyph = SCENERY[scenery[Math.floor(choice * scenery.length)]];
      const sprite = { ...position, glyph, scale: scale * (0.8 + size * 0.45) };
      const footprint = getSpriteBounds(sprite, FOOTPRINT_RATIO);
      if (rowOccupiedBounds.some((bounds) => hasOverlap(bounds, footprint)) || crossesShore(sprite, waters)) continue;
      const isFlat = glyph.height < glyph.width / 2;
      const reservedBounds = isFlat ? getSpriteBounds(sprite, 1.3) : footprint;
      occupiedBounds.push(reservedBounds);
      rowOccupiedBounds.push(reservedBounds);
      sprites.push(sprite);
    }
  }
  return sprites;
}
