import { expect, it } from 'vitest';
import { containsPosition, expandBounds, flattenOpenCurve, spaceAlongPolyline } from '../../rules/map/geometry';
import { DOT_SIZE, DOT_SPACING, layoutDotPatches, PATCH_SIZE } from '../../rules/map/journeyDots';

const toPositions = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const layoutLeg = (points, scale) => layoutDotPatches([{ id: 'ruth', foundLegs: [points] }], scale);
const CORNER = toPositions([0, 0], [400, 0], [400, 400]);

it('keeps the spacing around the corner of a polyline', () => {
  expect(spaceAlongPolyline(CORNER, 300)).toEqual(toPositions([0, 0], [300, 0], [400, 200]));
});

it('skips a segment of no length', () => {
  expect(spaceAlongPolyline(toPositions([0, 0], [0, 0], [4, 0]), 2)).toEqual(toPositions([0, 0], [2, 0]));
});

it('flattens a curve through the midpoint of its quadratic segment', () => {
  expect(flattenOpenCurve(CORNER)).toContainEqual({ x: 300, y: 50 });
});

it.each([0.5, 8])('spaces the dots equally on screen at scale %d', (scale) => {
  const [first, second] = layoutLeg(toPositions([0, 0], [100, 0]), scale).flatMap(({ dots }) => dots);
  expect(second.x - first.x).toBeCloseTo(DOT_SPACING);
});

it('clips no dot at the edge of its patch', () => {
  const containments = layoutLeg(CORNER, 3.7).flatMap(({ bounds, dots }) =>
    dots.map((dot) => containsPosition(expandBounds(bounds, -DOT_SIZE / 2), dot)),
  );
  expect(new Set(containments)).toEqual(new Set([true]));
});

it('keeps every patch small at the closest zoom', () => {
  const widths = layoutLeg(CORNER, 8).map(({ bounds }) => bounds.right - bounds.left);
  expect(Math.max(...widths)).toBeLessThanOrEqual(PATCH_SIZE + 2 * DOT_SIZE);
});
