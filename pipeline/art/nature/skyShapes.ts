import { mixColors } from '../color';
import { applyTransform, drawCircle, drawGlow, drawPath, drawRepeated, drawStroke, registerDefinition } from '../svg';

/** A cloud 330 wide and 105 high, with its origin at the center of its base. */
export const drawCloud = (color: string): string =>
  drawPath(
    'M-150 0C-172-2-170-38-138-38C-138-72-86-84-66-54C-56-112 34-116 46-56C70-78 116-66 116-36C160-44 176 0 146 0Z',
    color,
  ) +
  drawPath(
    'M-110 0C-112-26-74-36-56-20C-44-54 14-56 26-22C48-40 84-30 88-14C120-24 150-18 158-9Q155 0 146 0Z',
    mixColors(color, '#6a64a0', 0.12),
  );

export const drawSparkle = (x: number, y: number, radius: number, color: string): string =>
  applyTransform({ x, y, scale: radius }, drawPath('M0-1Q.16-.16 1 0Q.16.16 0 1Q-.16.16-1 0Q-.16-.16 0-1Z', color));

export const drawSun = (x: number, y: number, radius: number, color: string): string =>
  drawCircle(x, y, radius * 2.5, color, 0.1) +
  drawCircle(x, y, radius * 1.85, color, 0.16) +
  drawCircle(x, y, radius * 1.35, color, 0.3) +
  drawCircle(x, y, radius, color);

export const drawCrescent = (x: number, y: number, radius: number): string =>
  drawGlow(x, y, radius * 2.8, '#cdd6ff', 0.35) +
  applyTransform(
    { x, y, scale: radius / 100, rotation: -20 },
    drawPath('M30-95A100 100 0 1 0 30 95A108 108 0 0 1 30-95Z', '#fff3cf'),
  );

/** A bolt 520 high, with its origin at its lower tip. */
export function drawLightning(): string {
  const outline =
    'M40-520L-36-330L14-322L-44-170L-8-166L-40 0L24-186L-12-192L54-342L2-352L78-520ZM-24-336L-96-280L-110-200L-84-272L-10-326Z';
  return drawStroke(outline, '#ffe9a0', 22, 0.16) + drawPath(outline, '#fff6c8');
}

const RAY_HALF_WIDTHS = [0.42, 0.22, 0.36, 0.44, 0.26];

/** Rays that fade with distance from the origin, spread over `arc` degrees about the downward direction. */
export function drawRays(count: number, length: number, arc: number, color: string, opacity: number): string {
  const fill = registerDefinition(
    (id) =>
      `<radialGradient id="${id}" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="${length}"><stop offset=".1" stop-color="${color}" stop-opacity="${opacity / 2}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`,
  );
  const formatTip = (step: number): string => {
    const angle = ((step / count - 0.5) * arc * Math.PI) / 180;
    return `${Math.round(Math.sin(angle) * length)} ${Math.round(Math.cos(angle) * length)}`;
  };
  const drawWedges = (widthRatio: number): string =>
    drawPath(
      drawRepeated(count, (index) => {
        const halfWidth = RAY_HALF_WIDTHS[index % RAY_HALF_WIDTHS.length] * widthRatio;
        return `M0 0L${formatTip(index + 0.5 - halfWidth)}L${formatTip(index + 0.5 + halfWidth)}Z`;
      }),
      fill,
    );
  return drawWedges(1) + drawWedges(0.5);
}

export type Billow = readonly [x: number, y: number, radius: number];

/** Merges `billows` into one mass of cloud, with a rim of `rimColor` below and to the right. */
export function drawBillows(billows: readonly Billow[], color: string, rimColor: string): string {
  const rims = billows.map(([x, y, radius]) =>
    drawCircle(x + radius * 0.06, y + radius * 0.12, radius * 1.04, rimColor),
  );
  return rims.join('') + billows.map(([x, y, radius]) => drawCircle(x, y, radius, color)).join('');
}

export const drawCurl = ([x, y, radius]: Billow, color: string): string =>
  applyTransform(
    { x, y, scale: radius / 60, isFlipped: x < 0 },
    drawStroke('M-44 20C0 44 44 22 34-10C26-34-10-28-8-6C-6 6 8 6 12-2', color, 6),
  );
