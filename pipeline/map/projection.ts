// One projection for art and pins: a radial lens that shows Canaan at four times the scale of the map's edges.
import { MAP_HEIGHT, MAP_WIDTH } from '../../rules/map/tiles';
import type { Position } from '../../types/map';

export type Location = readonly [latitude: number, longitude: number];

const LENS_LOCATION: Location = [31.85, 35.25];
const LENS_POSITION: Position = { x: 800, y: 1030 };
const LENS_RADIUS_DEGREES = 1.5;
const LENS_GAIN = 3;
const UNITS_PER_DEGREE = 68;
const LONGITUDE_RATIO = Math.cos((LENS_LOCATION[0] * Math.PI) / 180);

/** Returns the position in map units. */
export function projectLocation([latitude, longitude]: Location): Position {
  const east = (longitude - LENS_LOCATION[1]) * LONGITUDE_RATIO;
  const south = LENS_LOCATION[0] - latitude;
  const degrees = Math.hypot(east, south);
  const radius =
    (degrees + LENS_GAIN * LENS_RADIUS_DEGREES * Math.atan(degrees / LENS_RADIUS_DEGREES)) * UNITS_PER_DEGREE;
  const angle = Math.atan2(south, east);
  return { x: LENS_POSITION.x + radius * Math.cos(angle), y: LENS_POSITION.y + radius * Math.sin(angle) };
}

/** Returns the 0-1 position that a pack stores. */
export function projectToPackPosition(location: Location): Position {
  const { x, y } = projectLocation(location);
  return { x: Number((x / MAP_WIDTH).toFixed(5)), y: Number((y / MAP_HEIGHT).toFixed(5)) };
}

/** Projects a space-separated list of `latitude,longitude` pairs. */
export const projectPath = (locations: string): Position[] =>
  locations
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number))
    .map(([latitude, longitude]) => projectLocation([latitude, longitude]));
