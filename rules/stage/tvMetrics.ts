import { sizes } from '../../constants/theme';
import type { Size } from '../../types/size';

/** Televisions may crop the outer 5% of each edge. */
const SAFE_MARGIN_FRACTION = 0.05;
/** The narrowest stage that shows text at full size: 4:3 at 1080 pixels high. */
const REFERENCE_SIZE: Size = { width: 1440, height: 1080 };

export interface TvMetrics extends Size {
  /** The factor from a length designed for 1080p to this stage. */
  scale: number;
  frameThickness: number;
  /** The padding, inside the frame, that keeps text within the safe margin. */
  paddingHorizontal: number;
  paddingVertical: number;
}

export function computeTvMetrics({ width, height }: Size): TvMetrics {
  const scale = Math.min(width / REFERENCE_SIZE.width, height / REFERENCE_SIZE.height);
  const frameThickness = Math.round(42 * scale);
  const computePadding = (length: number): number =>
    Math.ceil(Math.max(28 * scale, length * SAFE_MARGIN_FRACTION - frameThickness));
  return {
    width,
    height,
    scale,
    frameThickness,
    paddingHorizontal: computePadding(width),
    paddingVertical: computePadding(height),
  };
}

/** Converts `fontSize`, designed for 1080p, to a stage of `scale`. */
export function scaleFontSize(fontSize: number, scale: number): number {
  return Math.max(sizes.minFontSize, fontSize * scale);
}
