import type { Bounds, Position } from '../../types/map';

export function containsPosition(bounds: Bounds, { x, y }: Position): boolean {
  'worklet';
  return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  'worklet';
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

export const expandBounds = ({ left, top, right, bottom }: Bounds, margin: number): Bounds => ({
  left: left - margin,
  top: top - margin,
  right: right + margin,
  bottom: bottom + margin,
});

export const scaleBounds = ({ left, top, right, bottom }: Bounds, scale: number): Bounds => ({
  left: left * scale,
  top: top * scale,
  right: right * scale,
  bottom: bottom * scale,
});

export const getEnclosingBounds = (positions: readonly Position[]): Bounds => ({
  left: Math.min(...positions.map(({ x }) => x)),
  top: Math.min(...positions.map(({ y }) => y)),
  right: Math.max(...positions.map(({ x }) => x)),
  bottom: Math.max(...positions.map(({ y }) => y)),
});

export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  'worklet';
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function getCenter({ left, top, right, bottom }: Bounds): Position {
  'worklet';
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export const getDistance = (from: Position, to: Position): number => Math.hypot(to.x - from.x, to.y - from.y);

const getMidpoint = (from: Position, to: Position): Position => ({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });

const interpolatePosition = (from: Position, to: Position, fraction: number): Position => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

const formatPosition = ({ x, y }: Position): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Returns SVG path data for a smooth line that uses `points` as control points. */
export function traceOpenCurve(points: readonly Position[]): string {
  const segments = points
    .slice(1, -1)
    .map((point, index) => `Q${formatPosition(point)} ${formatPosition(getMidpoint(point, points[index + 2]))}`);
  return `M${formatPosition(points[0])}${segments.join('')}L${formatPosition(points[points.length - 1])}`;
}

const CURVE_STEP_COUNT = 16;

/** Approximates the line of `traceOpenCurve` with a polyline. */
export function flattenOpenCurve(points: readonly Position[]): Position[] {
  const polyline = [points[0]];
  for (let index = 1; index < points.length - 1; index++) {
    const start = polyline[polyline.length - 1];
    const control = points[index];
    const end = getMidpoint(control, points[index + 1]);
    for (let step = 1; step <= CURVE_STEP_COUNT; step++) {
      const fraction = step / CURVE_STEP_COUNT;
      const from = interpolatePosition(start, control, fraction);
      polyline.push(interpolatePosition(from, interpolatePosition(control, end, fraction), fraction));
    }
  }
  return [...polyline, points[points.length - 1]];
}

/** The positions that lie `spacing` apart along `polyline`, from its start. */
export function spaceAlongPolyline(polyline: readonly Position[], spacing: number): Position[] {
  const positions: Position[] = [];
  let offset = 0;
  for (let index = 1; index < polyline.length; index++) {
    const [from, to] = [polyline[index - 1], polyline[index]];
    const length = getDistance(from, to);
    for (; offset < length; offset += spacing) positions.push(interpolatePosition(from, to, offset / length));
    offset -= length;
  }
  return positions;
}

export function traceClosedCurve(ring: readonly Position[]): string {
  const midpoints = ring.map((point, index) => getMidpoint(point, ring[(index + 1) % ring.length]));
  const segments = ring.map((point, index) => `Q${formatPosition(point)} ${formatPosition(midpoints[index])}`);
  return `M${formatPosition(midpoints[ring.length - 1])}${segments.join('')}Z`;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  'worklet';
  return (
    inner.left >= outer.left && inner.right <= outer.right && inner.top >= outer.top && inner.bottom <= outer.bottom
  );
}
