interface StarOptions {
  pointCount?: number;
  /** The inner radius as a fraction of the outer one. */
  innerRatio?: number;
}

/** SVG path data for a star with a point at the top. */
export function drawStar(
  x: number,
  y: number,
  radius: number,
  { pointCount = 5, innerRatio = 0.48 }: StarOptions = {},
): string {
  const vertices = Array.from({ length: pointCount * 2 }, (_, index) => {
    const angle = (index * Math.PI) / pointCount;
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    return `${(x + distance * Math.sin(angle)).toFixed(1)} ${(y - distance * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${vertices.join('L')}Z`;
}

/** Point `index` of the R2 low-discrepancy sequence, which covers the unit square evenly. */
export function getScatterPoint(index: number): [number, number] {
  return [(0.5 + index * 0.754_878) % 1, (0.5 + index * 0.569_84) % 1];
}

/** SVG path data for `count` four-pointed sparkles scattered over a rectangle at the origin. */
export function drawSparkles(width: number, height: number, count: number, maxRadius: number): string {
  return Array.from({ length: count }, (_, index) => {
    const [x] = getScatterPoint(index);
    // A quadratic index breaks up the sequence's diagonal rows.
    const [, y] = getScatterPoint(index ** 2);
    return drawStar(x * width, y * height, maxRadius * (0.4 + (index % 4) * 0.2), { pointCount: 4, innerRatio: 0.32 });
  }).join('');
}
