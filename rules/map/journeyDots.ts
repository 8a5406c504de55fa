import type { Bounds, Position } from '../../types/map';
import { groupBy } from '../collections';
import { expandBounds, flattenOpenCurve, getEnclosingBounds, spaceAlongPolyline } from './geometry';
import type { MapJourney } from './journeys';

export const DOT_SIZE = 4;
export const DOT_SPACING = 9;
export const PATCH_SIZE = 160;

interface JourneyDot extends Position {
  journey: MapJourney;
}

/** The dots in one cell of a grid. Coordinates are map units times the scale. */
export interface DotPatch {
  id: string;
  /** Encloses the dots, and no more of the cell. */
  bounds: Bounds;
  dots: JourneyDot[];
}

function listJourneyDots(journey: MapJourney, scale: number): JourneyDot[] {
  return journey.foundLegs
    .flatMap((points) => spaceAlongPolyline(flattenOpenCurve(points), DOT_SPACING / scale))
    .map(({ x, y }) => ({ x: x * scale, y: y * scale, journey }));
}

/** In whole points, because react-native-svg truncates a view's size. */
function computePatchBounds(dots: readonly Position[]): Bounds {
  const roundedDots = dots.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  return expandBounds(getEnclosingBounds(roundedDots), DOT_SIZE);
}

/** Splits the dotted lines of `journeys` into small patches, so that the empty map between them is never drawn. */
export function layoutDotPatches(journeys: readonly MapJourney[], scale: number): DotPatch[] {
  const dotsByCell = groupBy(
    journeys.flatMap((journey) => listJourneyDots(journey, scale)),
    ({ x, y }) => `${Math.floor(x / PATCH_SIZE)} ${Math.floor(y / PATCH_SIZE)}`,
  );
  return [...dotsByCell].map(([id, dots]) => ({ id, dots, bounds: computePatchBounds(dots) }));
}
