import type { Part } from '../part';
import { applyTransform } from '../svg';

interface SimpleAnimal extends Pick<Part, 'width' | 'height' | 'anchor'> {
  /** Converts `width`, `height` and the drawing to part units. */
  scale: number;
  color: string;
}

/** Creates the part for an animal that has one posture. */
export function createSimplePart(
  { width, height, anchor, scale, color }: SimpleAnimal,
  drawAnimal: (color: string) => string,
): Part {
  return {
    width: width * scale,
    height: height * scale,
    anchor,
    draw: (context) => applyTransform({ scale }, drawAnimal(context.color ?? color)),
  };
}
