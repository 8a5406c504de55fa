import { createMan, createWoman, type Dye, type Look, type Trait } from './look';

/** Returns one of its arguments, chosen by a seeded generator. */
export type Picker = <Item>(...items: Item[]) => Item;
export type LookFactory = (pickItem: Picker) => Look;

export const createPicker =
  (getRandom: () => number): Picker =>
  (...items) =>
    items[Math.floor(getRandom() * items.length)];

type Palette = [robe: Dye, accent: Dye, trim: Dye];

const BRIGHT_PALETTES: Palette[] = [
  ['teal', 'sand', 'cream'],
  ['rust', 'cream', 'sand'],
  ['olive', 'saffron', 'cream'],
  ['blue', 'camel', 'white'],
  ['saffron', 'brown', 'cream'],
  ['plum', 'sand', 'gold'],
  ['cream', 'rust', 'camel'],
  ['green', 'cream', 'saffron'],
  ['sky', 'wine', 'white'],
  ['coral', 'indigo', 'cream'],
  ['sand', 'teal', 'rust'],
  ['lilac', 'forest', 'cream'],
  ['orange', 'sky', 'white'],
  ['mint', 'plum', 'sand'],
];
const DRAB_PALETTES: Palette[] = [
  ['camel', 'brown', 'cream'],
  ['sand', 'olive', 'brown'],
  ['gray', 'camel', 'sand'],
  ['brown', 'sand', 'cream'],
  ['olive', 'umber', 'sand'],
];

const pickComplexion = (pickItem: Picker): Trait[] => [
  ...pickItem<Trait[]>([], [], ['lightSkin'], ['brownSkin'], ['brownSkin'], ['darkSkin']),
  ...pickItem<Trait[]>([], ['blackHair'], ['blackHair'], ['chestnutHair']),
];

function createVariedMan(pickItem: Picker, palettes: Palette[], ...traits: Trait[]): Look {
  const hair = pickItem<Trait[]>([], ['curly'], ['shortBeard'], ['curly', 'shortBeard']);
  return createMan(...pickItem(...palettes), ...pickComplexion(pickItem), ...hair, ...traits);
}

function createVariedWoman(pickItem: Picker, palettes: Palette[], ...traits: Trait[]): Look {
  return createWoman(...pickItem(...palettes), ...pickComplexion(pickItem), ...traits);
}

const EGYPTIAN_PALETTES: Palette[] = [
  ['white', 'teal', 'teal'],
  ['white', 'blue', 'saffron'],
  ['cream', 'rust', 'rust'],
  ['white', 'green', 'gold'],
];
const ROYAL_PALETTES: Palette[] = [
  ['purple', 'red', 'gold'],
  ['crimson', 'indigo', 'gold'],
  ['blue', 'wine', 'gold'],
  ['forest', 'plum', 'gold'],
];
const ANGEL_PALETTES: Palette[] = [
  ['white', 'sky', 'gold'],
  ['white', 'coral', 'gold'],
  ['white', 'mint', 'gold'],
];

/** A factory must not vary the age, sex or stature, which determine the part's size. */
export const UNNAMED_LOOKS = {
  man: (pickItem) =>
    createVariedMan(
      pickItem,
      BRIGHT_PALETTES,
      pickItem('scarf', 'headband', 'cap', 'turban', 'bareheaded'),
      pickItem('striped', 'mantle', 'banded', 'sash'),
    ),
  woman: (pickItem) =>
    createVariedWoman(
      pickItem,
      BRIGHT_PALETTES,
      ...pickItem<Trait[]>(['dotted'], ['banded'], ['necklace'], ['kerchief'], ['kerchief', 'braids']),
    ),
  boy: (pickItem) =>
    createVariedMan(pickItem, BRIGHT_PALETTES, 'child', 'tunic', pickItem('striped', 'cap', 'headband', 'bareheaded')),
  girl: (pickItem) =>
    createVariedWoman(
      pickItem,
      BRIGHT_PALETTES,
      'child',
      pickItem('braids', 'longHair'),
      pickItem('kerchief', 'headband', 'bareheaded'),
    ),
  baby: (pickItem) => createVariedMan(pickItem, BRIGHT_PALETTES, 'baby'),
  elder: (pickItem) =>
    createVariedMan(
      pickItem,
      BRIGHT_PALETTES,
      'old',
      'longBeard',
      'mantle',
      pickItem('scarf', 'turban', 'balding', 'cap'),
    ),
  shepherd: (pickItem) =>
    createVariedMan(pickItem, DRAB_PALETTES, 'tunic', 'scarf', 'satchel', pickItem('striped', 'furry')),
  servant: (pickItem) =>
    createVariedMan(
      pickItem,
      DRAB_PALETTES,
      'tunic',
      pickItem('beardless', 'shortBeard'),
      pickItem('headband', 'bareheaded'),
    ),
  maid: (pickItem) => createVariedWoman(pickItem, DRAB_PALETTES, 'kerchief'),
  'poor-man': (pickItem) => createVariedMan(pickItem, DRAB_PALETTES, 'tunic', 'patched', 'barefoot'),
  'poor-woman': (pickItem) => createVariedWoman(pickItem, DRAB_PALETTES, 'patched', 'barefoot'),
  widow: (pickItem) =>
    createVariedWoman(pickItem, [
      ['gray', 'charcoal', 'sand'],
      ['charcoal', 'indigo', 'gray'],
    ]),
  bride: (pickItem) => createVariedWoman(pickItem, [['white', 'rose', 'gold']], 'wreath', 'necklace', 'dotted'),
  stranger: (pickItem) => createVariedMan(pickItem, BRIGHT_PALETTES, 'turban', 'banded', 'satchel'),
  merchant: (pickItem) => createVariedMan(pickItem, ROYAL_PALETTES, 'turban', 'mantle', 'dotted', 'satchel'),
  priest: (pickItem) => createVariedMan(pickItem, [['white', 'blue', 'white']], 'turban', 'sash', 'barefoot'),
  'high-priest': (pickItem) => createVariedMan(pickItem, [['blue', 'purple', 'gold']], 'miter', 'breastplate'),
  levite: (pickItem) => createVariedMan(pickItem, [['cream', 'blue', 'sky']], 'cap'),
  judge: (pickItem) =>
    createVariedMan(
      pickItem,
      [
        ['cream', 'indigo', 'white'],
        ['sand', 'wine', 'white'],
      ],
      'old',
      'longBeard',
      'turban',
      'mantle',
    ),
  king: (pickItem) => createVariedMan(pickItem, ROYAL_PALETTES, 'crown', 'mantle', 'dotted'),
  queen: (pickItem) => createVariedWoman(pickItem, ROYAL_PALETTES, 'diadem', 'mantle', 'necklace'),
  soldier: (pickItem) =>
    createVariedMan(
      pickItem,
      [
        ['blue', 'sand', 'sand'],
        ['teal', 'sand', 'cream'],
      ],
      'armor',
      'helmet',
    ),
  giant: (pickItem) => createVariedMan(pickItem, DRAB_PALETTES, 'giant', 'armor', 'wavy'),
  'egyptian-man': (pickItem) =>
    createVariedMan(pickItem, EGYPTIAN_PALETTES, 'egyptian', ...pickItem<Trait[]>([], ['tunic'], ['shaved'])),
  'egyptian-woman': (pickItem) => createVariedWoman(pickItem, EGYPTIAN_PALETTES, 'egyptian', 'headband'),
  'egyptian-guard': (pickItem) => createVariedMan(pickItem, [['white', 'red', 'red']], 'egyptian', 'armor', 'headband'),
  'egyptian-magician': (pickItem) => createVariedMan(pickItem, ROYAL_PALETTES, 'egyptian', 'shaved', 'mantle'),
  'egyptian-princess': (pickItem) => createVariedWoman(pickItem, EGYPTIAN_PALETTES, 'egyptian', 'diadem', 'mantle'),
  philistine: (pickItem) =>
    createVariedMan(
      pickItem,
      [
        ['crimson', 'red', 'sand'],
        ['wine', 'red', 'gold'],
      ],
      'armor',
      'feathers',
      'beardless',
    ),
  assyrian: (pickItem) => createVariedMan(pickItem, ROYAL_PALETTES, 'blackHair', 'squareBeard', 'helmet', 'banded'),
  angel: (pickItem) => createVariedMan(pickItem, ANGEL_PALETTES, 'beardless', 'wavy', 'sash', 'winged'),
  cherub: (pickItem) =>
    createVariedMan(pickItem, [['gold', 'orange', 'white']], 'beardless', 'curly', 'sash', 'winged', 'barefoot'),
} satisfies Record<string, LookFactory>;
