export const PLACE_FEATURES = [
  'town',
  'camp',
  'well',
  'landmark',
  'mountain',
  'valley',
  'river',
  'sea',
  'wilderness',
  'land',
] as const;

export type PlaceFeature = (typeof PLACE_FEATURES)[number];

export interface Position {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `x` and `y` are the viewport position of the map's top left corner, in points. `scale` is points per map unit. */
export interface Camera extends Position {
  scale: number;
}

export interface TileLevel {
  /** The number of columns, and of rows, that would cover the whole map. */
  gridSize: number;
  /** The camera scale from which this level is shown. */
  minScale: number;
  /** The greatest camera scale where no deeper level has tiles. */
  maxScale: number;
  /** The area that has tiles, in map units. */
  bounds: Bounds;
}

export interface Tile {
  id: string;
  column: number;
  row: number;
  bounds: Bounds;
}
