import { PixelRatio, Platform, type ViewStyle } from 'react-native';

/**
 * A device moves a view without repainting it. A browser does so only when told that the transform will change, and
 * resamples each nested scale in a pass of its own unless that view has this style too.
 */
export const COMPOSITED_LAYER_STYLE = Platform.select<ViewStyle>({ web: { willChange: 'transform' } });

const PIXEL_RATIO = PixelRatio.get();

/** A layer that moves by whole pixels is copied, not resampled. `PixelRatio` itself is unavailable in a worklet. */
export function snapToPixel(points: number): number {
  'worklet';
  return Math.round(points * PIXEL_RATIO) / PIXEL_RATIO;
}
