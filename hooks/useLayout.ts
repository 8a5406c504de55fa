import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import { useTextScale } from '../providers/textScaleStore';

export interface Layout {
  width: number;
  height: number;
  /** A tablet, or a phone in landscape. */
  isTwoPane: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  isTablet: boolean;
  /** Two panes in landscape. */
  isWide: boolean;
  /** The app's text size combined with the system's. */
  textScale: number;
  /** Text is large enough that side-by-side content should stack. */
  isLargeText: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(2, useTextScale() * fontScale);
  const isTwoPane = width >= sizes.twoPaneMinWidth;
  const isShort = height < 500;
  return {
    width,
    height,
    isTwoPane,
    isShort,
    isTablet: isTwoPane && !isShort,
    isWide: isTwoPane && width > height,
    textScale,
    isLargeText: textScale >= 1.35,
    gutter: isTwoPane ? spacing.xl : spacing.lg,
  };
}
