import type { Size } from '../../types/size';
import { findMinBy } from '../collections';

// Outside this range, a crop loses too much of a scene.
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 1.5;

/** The largest card size at which `cardCount` cards fit in `area`. */
export function fitCardSize(area: Size, cardCount: number, gap: number): Size {
  const sizes = Array.from({ length: cardCount }, (_, index) => {
    const columnCount = Math.ceil(cardCount / (index + 1));
    const cellWidth = Math.floor((area.width + gap) / columnCount - gap);
    const cellHeight = Math.floor((area.height + gap) / Math.ceil(cardCount / columnCount) - gap);
    return {
      width: Math.min(cellWidth, cellHeight * MAX_ASPECT_RATIO),
      height: Math.min(cellHeight, cellWidth / MIN_ASPECT_RATIO),
    };
  });
  return findMinBy(sizes, ({ width, height }) => [-width * height]);
}
