import { createSeededRandom } from '../../random';
import { ANIMAL_PARTS } from '../animals';
import { NATURE_PARTS } from '../nature';
import { OBJECT_PARTS } from '../objects';
import { CANVAS_SIZE, type Part, type PartTable } from '../part';
import { PEOPLE_PARTS } from '../people';
import { STRUCTURE_PARTS } from '../structures';
import { applyTransform, type Transform } from '../svg';

const KIT_PARTS: PartTable = { ...ANIMAL_PARTS, ...NATURE_PARTS, ...OBJECT_PARTS, ...PEOPLE_PARTS, ...STRUCTURE_PARTS };

/** Draws a shared part. `description` is its name followed by option keywords, such as `moses praising tired`. */
export function drawKitPart(description: string, transform: Transform, color?: string, supportName?: string): string {
  const [name, ...keywords] = description.split(' ');
  const part = KIT_PARTS[name];
  const options = Object.fromEntries(
    Object.entries(part.options ?? {}).map(([option, values]) => [
      option,
      values.find((value) => keywords.includes(value)) ?? values[0],
    ]),
  );
  const getRandom = createSeededRandom(`${description}/${transform.x}/${transform.y}`);
  return applyTransform(
    transform,
    part.draw({ options, color, getRandom, support: supportName ? KIT_PARTS[supportName] : undefined }),
  );
}

/** Defines a part that draws in canvas coordinates, in colors that the hour does not tint. */
export const defineCanvasPart = (layer: 'backdrop' | 'overlay', draw: Part['draw']): Part => ({
  width: CANVAS_SIZE,
  height: CANVAS_SIZE,
  layer,
  isLuminous: true,
  draw,
});
