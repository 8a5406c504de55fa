import type { Part } from '../part';
import { applyTransform, type Point } from '../svg';

type Size = readonly [width: number, height: number];

/** Lengths and points are in the drawing's own units; `scale` converts them to part units. */
interface PartSpecification extends Pick<
  Part,
  'anchor' | 'isLuminous' | 'grip' | 'hasHeadAtBase' | 'seat' | 'seating' | 'options'
> {
  size: Size;
  scale: number;
  /** Replaces `size` when the option value that is its key is chosen. */
  variantSizes?: Readonly<Record<string, Size>>;
}

export function definePart(specification: PartSpecification, draw: Part['draw']): Part {
  const { size, scale, grip, seat, variantSizes = {}, ...traits } = specification;
  const scalePoint = ([x, y]: Point): Point => [Math.round(x * scale), Math.round(y * scale)];
  const getSize: Part['getSize'] = (options) => {
    const variant = Object.values(options).find((value) => value in variantSizes);
    const [width, height] = scalePoint(variant ? variantSizes[variant] : size);
    return { width, height };
  };
  return {
    ...traits,
    ...getSize({}),
    getSize,
    grip: grip && scalePoint(grip),
    seat: seat && scalePoint(seat),
    draw: (context) => applyTransform({ scale }, draw(context)),
  };
}
