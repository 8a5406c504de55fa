import { getPartSize } from '../../art/composer/layoutPicture';
import { parseVariant } from '../../art/composer/parsePicture';
import { applyTransform } from '../../art/svg';
import { createSeededRandom } from '../../random';
import type { Glyph } from './scenery';

/** Draws a part of the scenes' kit, such as `camel+walking`, with its longer side `size` units long. */
export function createPartGlyph(variantText: string, size: number): Glyph {
  const variant = parseVariant(variantText);
  const { width, height } = getPartSize(variant);
  const scale = size / Math.max(width, height);
  const markup = variant.part.draw({
    options: variant.options,
    color: variant.color,
    getRandom: createSeededRandom(variantText),
  });
  return { width: width * scale, height: height * scale, markup: applyTransform({ scale }, markup) };
}
