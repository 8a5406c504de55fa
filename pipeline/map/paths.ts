import { getDistance } from '../../rules/map/geometry';
import type { Bounds, Position } from '../../types/map';

/** Drops each point that is within `minDistance` of the last point kept. */
export function simplifyPath(points: readonly Position[], minDistance: number): Position[] {
  const keptPoints = points.slice(0, 1);
  for (const point of points) {
    if (getDistance(keptPoints[keptPoints.length - 1], point) >= minDistance) keptPoints.push(point);
  }
  return keptPoints;
}

/** Drops each point that lies beyond the same edge of `bounds` as both its neighbors, which changes nothing inside. */
export function cropPath(points: readonly Position[], { left, top, right, bottom }: Bounds): Position[] {
  const getOutcode = ({ x, y }: Position): number =>
    (x < left ? 1 : 0) | (x > right ? 2 : 0) | (y < top ? 4 : 0) | (y > bottom ? 8 : 0);
  const keptPoints = points.slice(0, 1);
  for (let index = 1; index < points.length - 1; index++) {
    const sharedOutcode =
      getOutcode(keptPoints[keptPoints.length - 1]) & getOutcode(points[index]) & getOutcode(points[index + 1]);
    if (sharedOutcode === 0) keptPoints.push(points[index]);
  }
  // A doubled control point is a sharp corner, so a curve along a long remaining edge cannot swing into `bounds`.
  return [...keptPoints, points[points.length - 1]].flatMap((point) =>
    getOutcode(point) === 0 ? [point] : [point, point],
  );
}

/** Inserts a point about every `spacing` units, displaced to alternate sides, so that a straight line undulates. */
export function roughenPath(points: readonly Position[], spacing: number, getRandom: () => number): Position[] {
  const roughPoints = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const stepCount = Math.max(1, Math.round(getDistance(start, end) / spacing));
    const stepX = (end.x - start.x) / stepCount;
    const stepY = (end.y - start.y) / stepCount;
    return Array.from({ length: stepCount }, (_, step) => {
      const offset = step === 0 ? 0 : getRandom() * (step % 2 === 0 ? 0.45 : -0.45);
      return { x: start.x + stepX * step - stepY * offset, y: start.y + stepY * step + stepX * offset };
    });
  });
  return [...roughPoints, points[points.length - 1]];
}

/** Returns an even-odd containment test for `rings`, accurate to one map unit vertically. */
export function createContainmentTest(rings: readonly (readonly Position[])[]): (position: Position) => boolean {
  const crossingsByRow = new Map<number, number[]>();
  for (const ring of rings) {
    for (const [index, start] of ring.entries()) {
      const end = ring[(index + 1) % ring.length];
      for (let row = Math.ceil(Math.min(start.y, end.y)); row < Math.max(start.y, end.y); row++) {
        const crossingX = start.x + ((row - start.y) / (end.y - start.y)) * (end.x - start.x);
        crossingsByRow.set(row, [...(crossingsByRow.get(row) ?? []), crossingX]);
      }
    }
  }
  return ({ x, y }) => (crossingsByRow.get(Math.round(y)) ?? []).filter((crossingX) => crossingX < x).length % 2 === 1;
}
