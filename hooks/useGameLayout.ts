import { useLayout, type Layout } from './useLayout';

interface GameLayout extends Layout {
  /** Enlarges game pieces on a tablet, which the whole family looks at. */
  pieceScale: number;
}

export function useGameLayout(): GameLayout {
  const layout = useLayout();
  return { ...layout, pieceScale: layout.isTablet ? 1.5 : 1 };
}
