import { useLayout, type Layout } from './useLayout';

interface GameLayout extends Layout {
  /** Two panes in landscape. */
  isWide: boolean;
  /** Enlarges game pieces on a tablet, which the whole family looks at. */
  pieceScale: number;
}

export function useGameLayout(): GameLayout {
  const layout = useLayout();
  return {
    ...layout,
    isWide: layout.isTwoPane && layout.width > layout.height,
    pieceScale: layout.isTablet ? 1.5 : 1,
  };
}
