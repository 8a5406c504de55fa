import { getPartSize } from './layoutPicture';
import type { Placement } from './layoutPicture';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getBounds({ line, x, y, scale, copies }: Placement): Bounds {
  const { width, height } = getPartSize(line);
  return {
    left: x + Math.min(...copies.map((copy) => copy.x - (width * scale * copy.scale) / 2)),
    right: x + Math.max(...copies.map((copy) => copy.x + (width * scale * copy.scale) / 2)),
    top: y + Math.min(...copies.map((copy) => copy.y - height * scale * copy.scale)),
    bottom: y + Math.max(...copies.map((copy) => copy.y)),
  };
}

/** Returns the fraction of the area of `bounds` that lies inside `cover`. */
export function getCoveredRatio(bounds: Bounds, cover: Bounds): number {
  const width = Math.max(0, Math.min(bounds.right, cover.right) - Math.max(bounds.left, cover.left));
  const height = Math.max(0, Math.min(bounds.bottom, cover.bottom) - Math.max(bounds.top, cover.top));
  return (width * height) / ((bounds.right - bounds.left) * (bounds.bottom - bounds.top));
}
