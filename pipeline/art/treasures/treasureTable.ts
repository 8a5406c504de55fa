import type { Point } from '../svg';

/** `center` and `size` give the smallest square that contains the drawing, in the drawing's own units. */
interface TreasureDrawing {
  center: Point;
  size: number;
  draw: () => string;
}

/** Drawings by the `id` in a book's `treasures.yaml`. */
export type TreasureTable = Readonly<Record<string, TreasureDrawing>>;
