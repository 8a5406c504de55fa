// Decides, for one zoom step, which places get a pin, which gather into a neighbor's, and where each label goes.
import type { Bounds, Position } from '../../types/map';
import { sumBy } from '../collections';
import { getDistance } from './geometry';
import type { MapPlace } from './places';
import { getDeepestLevel } from './tiles';

export type LabelSide = 'below' | 'right' | 'left' | 'above';

export interface Marker {
  place: MapPlace;
  /** The number of other places gathered into this marker. */
  clusteredCount: number;
  /** `box` is relative to the pin's center, in points. */
  label?: { side: LabelSide; box: Bounds };
  hasDrawing: boolean;
}

export interface MarkerOptions {
  stepIndex: number;
  labelScale: number;
  /** Laid out first, so that it is never gathered into another marker. */
  featuredPlaceId?: string;
}

/** Includes every tile level's `minScale` and `maxScale`, so that a step never spans two levels. */
export const ZOOM_STEPS = [0.04, 0.07, 0.1, 0.14, 0.2, 0.28, 0.4, 0.56, 0.8, 1.15, 1.7, 2, 2.7, 3.7, 4.8, 6.2, 8];

export const PIN_SIZE = 26;
export const DRAWING_SIZE = 84;
export const LABEL_FONT_SIZE = 13;
export const LABEL_LINE_HEIGHT = 18;
export const LABEL_PADDING = 6;

/** A cluster's pin widens to hold its count. */
export const getPinWidth = (clusteredCount: number): number =>
  clusteredCount === 0 ? PIN_SIZE : PIN_SIZE + 8 * `+${clusteredCount}`.length;

const PIN_RADIUS = PIN_SIZE / 2;
const PIN_BOX: Bounds = { left: -PIN_RADIUS, top: -PIN_RADIUS, right: PIN_RADIUS, bottom: PIN_RADIUS };
const CLUSTER_BOX: Bounds = { ...PIN_BOX, left: -getPinWidth(999) / 2, right: getPinWidth(999) / 2 };
const DRAWING_BOX: Bounds = {
  left: -DRAWING_SIZE / 2,
  top: -DRAWING_SIZE,
  right: DRAWING_SIZE / 2,
  bottom: -PIN_RADIUS,
};
const CLUSTER_DISTANCE = 64;

export function getZoomStepIndex(scale: number): number {
  'worklet';
  return ZOOM_STEPS.slice(1).filter((step) => step <= scale).length;
}

/** An upper estimate for the label font, in ems. */
function estimateGlyphWidth(glyph: string): number {
  if ('MWm'.includes(glyph)) return 1.05;
  if (/[A-Zw]/.test(glyph)) return 0.85;
  return 'fijlt '.includes(glyph) ? 0.42 : 0.62;
}

function listLabelOptions(name: string, pinBox: Bounds, labelScale: number): NonNullable<Marker['label']>[] {
  const ems = sumBy([...name], estimateGlyphWidth);
  const width = ems * LABEL_FONT_SIZE * labelScale + 2 * LABEL_PADDING;
  const height = Math.ceil(LABEL_LINE_HEIGHT * labelScale);
  const createBox = (left: number, top: number): Bounds => ({ left, top, right: left + width, bottom: top + height });
  return [
    { side: 'below', box: createBox(-width / 2, pinBox.bottom + 1) },
    { side: 'right', box: createBox(pinBox.right + 1, -height / 2) },
    { side: 'left', box: createBox(pinBox.left - 1 - width, -height / 2) },
    { side: 'above', box: createBox(-width / 2, pinBox.top - 1 - height) },
  ];
}

interface AnchoredBox {
  position: Position;
  box: Bounds;
}

/** True when the boxes can overlap at any scale from `minScale` to `maxScale`. */
function canCollide(first: AnchoredBox, second: AnchoredBox, minScale: number, maxScale: number): boolean {
  const deltaX = second.position.x - first.position.x;
  const deltaY = second.position.y - first.position.y;
  return (
    second.box.left + Math.min(deltaX * minScale, deltaX * maxScale) < first.box.right &&
    second.box.right + Math.max(deltaX * minScale, deltaX * maxScale) > first.box.left &&
    second.box.top + Math.min(deltaY * minScale, deltaY * maxScale) < first.box.bottom &&
    second.box.bottom + Math.max(deltaY * minScale, deltaY * maxScale) > first.box.top
  );
}

function sortByPriority(places: readonly MapPlace[], featuredPlaceId?: string): MapPlace[] {
  const getSortKey = ({ id, unlock, rank = 3, artId }: MapPlace): number =>
    id === featuredPlaceId ? 0 : (unlock ? 0 : 100) + rank * 10 + (artId ? 0 : 1);
  return [...places].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** No two labels or pins of the result overlap at any scale from this zoom step to the next. */
export function layoutMarkers(
  places: readonly MapPlace[],
  { stepIndex, labelScale, featuredPlaceId }: MarkerOptions,
): Marker[] {
  const scale = ZOOM_STEPS[stepIndex];
  const nextScale = ZOOM_STEPS[stepIndex + 1] ?? scale;
  // Where the map zooms no further, a cluster could never open, so each place keeps its own pin.
  const canCluster = (place: MapPlace): boolean => scale < getDeepestLevel(place.position).maxScale;
  const occupiedBoxes: AnchoredBox[] = places
    .filter((place) => !canCluster(place))
    .map(({ position }) => ({ position, box: PIN_BOX }));
  const illustratedBoxes: AnchoredBox[] = [];
  const markers: Marker[] = [];

  for (const place of sortByPriority(places, featuredPlaceId)) {
    const { position, unlock, artId, name } = place;
    const isFree = (box: Bounds, obstacles = occupiedBoxes): boolean => {
      const candidate = { position, box };
      return !obstacles.some((obstacle) => canCollide(obstacle, candidate, scale, nextScale));
    };
    const pinBox = canCluster(place) ? CLUSTER_BOX : PIN_BOX;
    const label = unlock && listLabelOptions(name, pinBox, labelScale).find(({ box }) => isFree(box));

    if (canCluster(place)) {
      const nearest = findNearestMarker(markers, position);
      const isCrowded = nearest && getDistance(nearest.place.position, position) * scale < CLUSTER_DISTANCE;
      if (nearest && (isCrowded || !isFree(pinBox) || (unlock && !label))) {
        nearest.clusteredCount++;
        continue;
      }
      occupiedBoxes.push({ position, box: pinBox });
    }

    // At the closest zoom a drawing may lie beneath plain pins and labels, or a crowded place would never show it.
    const ownBoxes = [DRAWING_BOX, pinBox, label?.box ?? pinBox];
    const hasRoom = canCluster(place) ? isFree(DRAWING_BOX) : ownBoxes.every((box) => isFree(box, illustratedBoxes));
    const hasDrawing = Boolean(unlock && artId) && label?.side !== 'above' && hasRoom;
    if (label) occupiedBoxes.push({ position, box: label.box });
    if (hasDrawing) illustratedBoxes.push(...ownBoxes.map((box) => ({ position, box })));
    if (hasDrawing && canCluster(place)) occupiedBoxes.push({ position, box: DRAWING_BOX });
    markers.push({ place, clusteredCount: 0, label, hasDrawing });
  }
  return markers;
}

function findNearestMarker(markers: readonly Marker[], { x, y }: Position): Marker | undefined {
  const squaredDistances = markers.map(({ place: { position } }) => (position.x - x) ** 2 + (position.y - y) ** 2);
  return markers[squaredDistances.indexOf(Math.min(...squaredDistances))];
}
