import type { Size } from '../../types/size';
import { findMinBy } from '../collections';

// Outside this range, a crop loses too much of a scene.
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 1.5;

interface CardGrid {
  cardSize: Size;
  /** The width of a full row. Wrapping at this width keeps the rows balanced. */
  rowWidth: number;
}

/** The grid with the largest cards at which `cardCount` cards fit in `area`. */
export function fitCardGrid(area: Size, cardCount: number, gap: number): CardGrid {
  const grids = Array.from({ length: cardCount }, (_, index) => {
    const columnCount = Math.ceil(cardCount / (index + 1));
    const cellWidth = Math.floor((area.width + gap) / columnCount - gap);
    const cellHeight = Math.floor((area.height + gap) / Math.ceil(cardCount / columnCount) - gap);
    const width = Math.floor(Math.min(cellWidth, cellHeight * MAX_ASPECT_RATIO));
    const height = Math.min(cellHeight, cellWidth / MIN_ASPECT_RATIO);
    return { cardSize: { width, height }, rowWidth: columnCount * (width + gap) - gap };
  });
  return findMinBy(grids, ({ cardSize }) => [-cardSize.width * cardSize.height]);
}
