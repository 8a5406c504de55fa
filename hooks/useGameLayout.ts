import { useLayout, type Layout } from './useLayout';

interface GameLayout extends Layout {
  isTablet: boolean;
  /** Two panes in landscape. */
  isWide: boolean;
  /** Enlarges game pieces on a tablet, which the whole family looks at. */
  pieceScale: number;
}

export function useGameLayout(): GameLayout {
  const layout = useLayout();
  const isTablet = layout.isTwoPane && !layout.isShort;
  return {
    ...layout,
    isTablet,
    isWide: layout.isTwoPane && layout.width > layout.height,
    pieceScale: isTablet ? 1.5 : 1,
  };
}
