import type { Part } from '../part';
import { applyTransform, type Point } from '../svg';

/** Lengths and points are in the drawing's own units; `scale` converts them to part units. */
interface PartSpecification extends Pick<Part, 'anchor' | 'isLuminous' | 'grip' | 'seat' | 'options'> {
  size: readonly [width: number, height: number];
  scale: number;
}

export function definePart({ size, scale, grip, seat, ...traits }: PartSpecification, draw: Part['draw']): Part {
  const scalePoint = ([x, y]: Point): Point => [Math.round(x * scale), Math.round(y * scale)];
  const [width, height] = scalePoint(size);
  return {
    ...traits,
    width,
    height,
    grip: grip && scalePoint(grip),
    seat: seat && scalePoint(seat),
    draw: (context) => applyTransform({ scale }, draw(context)),
  };
}
