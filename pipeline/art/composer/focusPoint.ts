import { clampValue } from '../../../rules/numbers';
import { CANVAS_SIZE } from '../part';
import type { Point } from '../svg';
import { getBounds } from './bounds';
import { isFullCanvas, type Placement } from './layoutPicture';

/** How far, in pixels, the focus may move from the subject towards the other faces. */
const MAX_FOCUS_SHIFT = 130;

function getAimPoint(placement: Placement): Point {
  const { left, top, right, bottom } = getBounds(placement);
  const isUpright = bottom - top > right - left;
  return [(left + right) / 2, top + (bottom - top) * (isUpright ? 0.2 : 0.42)];
}

const isNearPerson = ({ line }: Placement): boolean =>
  'pose' in line.options && line.row !== 'back' && line.row !== 'far';

/** Aims at `subject`, shifted towards the middle of the nearby faces so that a wide crop keeps their heads too. */
export function getFocusPoint(subject: Placement | undefined, placements: Placement[]): [number, number] {
  if (!subject || isFullCanvas(subject.line.part)) return [0.5, 0.5];
  const points = [subject, ...placements.filter(isNearPerson)].map(getAimPoint);

  const getCoordinate = (axis: 0 | 1): number => {
    const values = points.map((point) => point[axis]);
    const middle = (Math.min(...values) + Math.max(...values)) / 2;
    const pixels = clampValue(middle, values[0] - MAX_FOCUS_SHIFT, values[0] + MAX_FOCUS_SHIFT);
    return Number(clampValue(pixels / CANVAS_SIZE, 0, 1).toFixed(2));
  };
  return [getCoordinate(0), getCoordinate(1)];
}
