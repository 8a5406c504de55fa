import { type Point, roundCoordinate } from '../svg';

export const addPoints = (first: Point, second: Point): Point => [first[0] + second[0], first[1] + second[1]];

export const interpolatePoints = (from: Point, to: Point, ratio: number): Point => [
  from[0] + (to[0] - from[0]) * ratio,
  from[1] + (to[1] - from[1]) * ratio,
];

/** Rotates a point clockwise about the origin. */
export function rotatePoint([x, y]: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x * Math.cos(radians) - y * Math.sin(radians), x * Math.sin(radians) + y * Math.cos(radians)];
}

/** Returns the direction from `from` to `to`, in degrees clockwise from the positive x axis. */
export const getAngle = (from: Point, to: Point): number =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;

export const getDistance = (from: Point, to: Point): number => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const formatPolyline = (points: readonly Point[]): string =>
  `M${points.map(([x, y]) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join(' ')}`;
