// A robe is a parametric surface, so that one description of its stripes and trims fits every pose.
import type { Point } from '../svg';
import { addPoints, formatPolyline, interpolatePoints, rotatePoint } from './geometry';
import type { Stance } from './stances';

/** Maps `column` (0 at the back edge, 1 at the front edge) and `row` (see `ROW`) to a point. */
export type Surface = (column: number, row: number) => Point;
export type Range = readonly [start: number, end: number];

export const ROW = { neck: 0, shoulder: 1, waist: 2, hip: 3, knee: 4, hem: 5 } as const;

const SAMPLES_PER_ROW = 5;
const SAMPLES_PER_WIDTH = 8;
const SAG_DEPTH = 6;

/** Evaluates a Catmull-Rom spline through `points` at a fractional index. */
function evaluateSpline(points: readonly Point[], position: number): Point {
  const lastIndex = points.length - 1;
  const index = Math.min(Math.floor(position), lastIndex - 1);
  const ratio = position - index;
  const evaluateAxis = (axis: 0 | 1): number => {
    const [start, end] = [points[index][axis], points[index + 1][axis]];
    const startSlope = index > 0 ? (end - points[index - 1][axis]) / 2 : end - start;
    const endSlope = index + 1 < lastIndex ? (points[index + 2][axis] - start) / 2 : end - start;
    const quadratic = 3 * (end - start) - 2 * startSlope - endSlope;
    const cubic = 2 * (start - end) + startSlope + endSlope;
    return start + startSlope * ratio + quadratic * ratio ** 2 + cubic * ratio ** 3;
  };
  return [evaluateAxis(0), evaluateAxis(1)];
}

/** Converts an offset from the waist on an upright torso to part coordinates. */
export const getTorsoPoint = (stance: Stance, lean: number, offset: Point): Point =>
  addPoints(stance.waist, rotatePoint(offset, lean));

export function createSurface(stance: Stance, lean: number, waistRadius: number, build = 1): Surface {
  const getTorsoEdge = (side: number): Point[] => [
    getTorsoPoint(stance, lean, [side * 14, -100]),
    getTorsoPoint(stance, lean, [side * 38 * build, -74]),
    getTorsoPoint(stance, lean * 0.8, [side * waistRadius * build, 0]),
  ];
  const widenEdge = (edge: readonly Point[], opposite: readonly Point[]): Point[] =>
    edge.map((point, index) => interpolatePoints(point, opposite[index], (1 - build) * 0.4));
  const backEdge = [...getTorsoEdge(-1), ...widenEdge(stance.backEdge, stance.frontEdge)];
  const frontEdge = [...getTorsoEdge(1), ...widenEdge(stance.frontEdge, stance.backEdge)];
  return (column, row) => {
    const point = interpolatePoints(evaluateSpline(backEdge, row), evaluateSpline(frontEdge, row), column);
    return addPoints(point, [0, Math.sin(column * Math.PI) * SAG_DEPTH]);
  };
}

function sampleRange([start, end]: Range, density: number): number[] {
  const stepCount = Math.ceil(Math.abs(end - start) * density);
  return Array.from({ length: stepCount + 1 }, (_, index) => start + ((end - start) * index) / stepCount);
}

/** Returns the path data of a line down the surface. */
export const traceColumn = (surface: Surface, column: number, rows: Range): string =>
  formatPolyline(sampleRange(rows, SAMPLES_PER_ROW).map((row) => surface(column, row)));

/** Returns the closed path data of a region of the surface. */
export function tracePatch(surface: Surface, [left, right]: Range, [top, bottom]: Range): string {
  const outline = [
    ...sampleRange([top, bottom], SAMPLES_PER_ROW).map((row) => surface(left, row)),
    ...sampleRange([left, right], SAMPLES_PER_WIDTH).map((column) => surface(column, bottom)),
    ...sampleRange([bottom, top], SAMPLES_PER_ROW).map((row) => surface(right, row)),
    ...sampleRange([right, left], SAMPLES_PER_WIDTH).map((column) => surface(column, top)),
  ];
  return `${formatPolyline(outline)}Z`;
}
