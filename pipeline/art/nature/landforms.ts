import { shadeColor, tintColor } from '../color';
import { createGradient, drawCircle, drawEllipse, drawPath, drawStroke } from '../svg';
import type { Point } from '../svg';

/** A boulder 220 wide and 130 high. */
export const drawRock = (color: string): string =>
  drawPath('M-110 0L-96-70L-48-124L40-130L92-80L110 0Z', color) +
  drawPath('M40-130L92-80L110 0H16L38-76Z', shadeColor(color, 0.22)) +
  drawPath('M-96-70L-48-124L40-130L38-76L-34-88Z', tintColor(color, 0.2));

/** A faceted peak with its origin at the center of its base. */
export function drawMountain(width: number, height: number, color: string, getRandom: () => number): string {
  const formatPoints = (points: Point[], jitter = 0.05): string =>
    points
      .map(
        ([x, y]) =>
          `L${Math.round(((x + (getRandom() - 0.5) * jitter) * width) / 2)} ${Math.round(-(y + (getRandom() - 0.5) * jitter) * height)}`,
      )
      .join('');
  const summitLeft = formatPoints([[-0.06, 0.98]], 0);
  const summitRight = formatPoints([[0.03, 1]], 0);
  const leftSlope = formatPoints([
    [-0.74, 0.3],
    [-0.62, 0.36],
    [-0.46, 0.62],
    [-0.34, 0.6],
    [-0.2, 0.82],
  ]);
  const rightSlope = `${formatPoints([
    [0.2, 0.78],
    [0.3, 0.76],
    [0.44, 0.5],
    [0.58, 0.46],
    [0.76, 0.2],
  ])}L${width / 2} 0`;
  const crest = formatPoints([
    [0.02, 0.3],
    [0.14, 0.5],
    [-0.02, 0.72],
  ]);
  const spur = formatPoints([
    [-0.44, 0.56],
    [-0.3, 0.34],
    [-0.32, 0.2],
    [-0.2, 0.04],
    [-0.46, 0.2],
    [-0.4, 0.36],
  ]);
  const shadowFill = createGradient([shadeColor(color, 0.22), shadeColor(color, 0.08)]);
  return (
    drawPath(
      `M${-width / 2} 0${leftSlope}${summitLeft}${summitRight}${rightSlope}Z`,
      createGradient([tintColor(color, 0.2), color]),
    ) +
    drawPath(`M${width * 0.1} 0${crest}${summitRight}${rightSlope}Z`, shadowFill) +
    drawPath(`M${spur.slice(1)}Z`, shadeColor(color, 0.09))
  );
}

export const drawPool = (radius: number, color: string): string =>
  drawEllipse(0, -radius * 0.12, radius * 1.06, radius * 0.21, '#e6d3a0') +
  drawEllipse(0, -radius * 0.12, radius, radius * 0.18, createGradient([tintColor(color, 0.35), color])) +
  drawStroke(
    `M${-radius * 0.6} ${-radius * 0.14}h${radius * 0.3}M${radius * 0.1} ${-radius * 0.05}h${radius * 0.4}`,
    tintColor(color, 0.7),
    5,
  );

export function drawFountain(color: string): string {
  const jets = 'M0-30Q-10-250-96-60M0-30Q14-270 100-56M0-30V-190';
  const droplets = [
    [-70, -170],
    [-30, -206],
    [36, -212],
    [84, -168],
  ].map(([x, y]) => drawCircle(x, y, 8, tintColor(color, 0.6)));
  return drawStroke(jets, tintColor(color, 0.3), 24) + drawStroke(jets, '#eefaf8', 7) + droplets.join('');
}
