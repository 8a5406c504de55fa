// `area` is always the part of the viewport that no control covers, in points. Gestures call the worklets on the UI thread.
import type { Bounds, Camera, Position } from '../../types/map';
import { clampValue } from '../numbers';
import { getCenter } from './geometry';
import { getDeepestLevel, MAP_HEIGHT, MAP_WIDTH } from './tiles';

export interface CameraTarget {
  /** In map units. */
  bounds: Bounds;
  minScale: number;
  maxScale: number;
}

// Points between framed bounds and the edge of the area: room for labels, drawings and the floating buttons.
const FRAME_PADDING_X = 48;
const FRAME_PADDING_Y = 100;

function getMinScale(area: Bounds): number {
  'worklet';
  return Math.min((area.right - area.left) / MAP_WIDTH, (area.bottom - area.top) / MAP_HEIGHT);
}

export function toMapUnits(viewportPosition: Position, { x, y, scale }: Camera): Position {
  'worklet';
  return { x: (viewportPosition.x - x) / scale, y: (viewportPosition.y - y) / scale };
}

/** The map zooms only as far as the tiles at the center of `area` stay sharp. */
function getMaxScale(camera: Camera, area: Bounds): number {
  'worklet';
  return getDeepestLevel(toMapUnits(getCenter(area), camera)).maxScale;
}

function constrainOffset(offset: number, mapLength: number, areaStart: number, areaEnd: number): number {
  'worklet';
  if (mapLength < areaEnd - areaStart) return (areaStart + areaEnd - mapLength) / 2;
  return clampValue(offset, areaEnd - mapLength, areaStart);
}

/** Moves the map by `change` points, but no further than keeps `area` covered. */
export function panCamera({ x, y, scale }: Camera, change: Position, area: Bounds): Camera {
  'worklet';
  return {
    x: constrainOffset(x + change.x, MAP_WIDTH * scale, area.left, area.right),
    y: constrainOffset(y + change.y, MAP_HEIGHT * scale, area.top, area.bottom),
    scale,
  };
}

/** Returns the camera that shows the map position `anchor` at the viewport position `focus`. */
function aimCamera(anchor: Position, focus: Position, scale: number, area: Bounds): Camera {
  'worklet';
  return panCamera({ x: -anchor.x * scale, y: -anchor.y * scale, scale }, focus, area);
}

/** Scales by `factor` about the viewport position `focus`. */
export function zoomCamera(camera: Camera, factor: number, focus: Position, area: Bounds): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, getMinScale(area), Math.max(camera.scale, getMaxScale(camera, area)));
  return aimCamera(toMapUnits(focus, camera), focus, scale, area);
}

/** Zooms out if a pan has left the part of the map that has tiles for the camera's scale. */
export function limitCameraScale(camera: Camera, area: Bounds): Camera {
  'worklet';
  const center = getCenter(area);
  return aimCamera(toMapUnits(center, camera), center, Math.min(camera.scale, getMaxScale(camera, area)), area);
}

export function frameTarget({ bounds, minScale, maxScale }: CameraTarget, area: Bounds): Camera {
  const center = getCenter(bounds);
  const paddingY = Math.min(FRAME_PADDING_Y, (area.bottom - area.top) / 5);
  const fittingScale = Math.min(
    (area.right - area.left - 2 * FRAME_PADDING_X) / Math.max(1, bounds.right - bounds.left),
    (area.bottom - area.top - 2 * paddingY) / Math.max(1, bounds.bottom - bounds.top),
  );
  const scale = clampValue(
    clampValue(fittingScale, minScale, maxScale),
    getMinScale(area),
    getDeepestLevel(center).maxScale,
  );
  return aimCamera(center, getCenter(area), scale, area);
}

/** Converts `viewportBounds` to map units. */
export function toMapBounds(viewportBounds: Bounds, camera: Camera): Bounds {
  'worklet';
  const { x: left, y: top } = toMapUnits({ x: viewportBounds.left, y: viewportBounds.top }, camera);
  const { x: right, y: bottom } = toMapUnits({ x: viewportBounds.right, y: viewportBounds.bottom }, camera);
  return { left, top, right, bottom };
}
