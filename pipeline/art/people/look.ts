export const DYES = {
  white: '#fbf6ea',
  cream: '#f0e2c0',
  sand: '#d9bd8a',
  camel: '#bd8f55',
  brown: '#86583a',
  umber: '#573a2c',
  gray: '#96928f',
  charcoal: '#474556',
  gold: '#edbb45',
  saffron: '#e59a2b',
  orange: '#dd7230',
  rust: '#b4522d',
  red: '#cc3d35',
  crimson: '#a1253a',
  wine: '#732a48',
  coral: '#e8796a',
  rose: '#e3a0a4',
  plum: '#92417c',
  purple: '#62409a',
  lilac: '#ab92cc',
  indigo: '#2f3a78',
  blue: '#3463b0',
  sky: '#7fb3d9',
  teal: '#22838a',
  mint: '#8cc7ae',
  green: '#43904f',
  forest: '#27604a',
  olive: '#838a3c',
  bronze: '#b98440',
} as const;

export const MANY_COLORS = [DYES.red, DYES.orange, DYES.gold, DYES.green, DYES.sky, DYES.blue, DYES.plum];

export const AGES = ['baby', 'child', 'youth', 'adult', 'old'] as const;

export type Dye = keyof typeof DYES;
export type Age = (typeof AGES)[number];
export type HairStyle = 'short' | 'curly' | 'long' | 'wavy' | 'braids' | 'balding' | 'shaved' | 'wig';
export type Beard = 'short' | 'full' | 'long' | 'square' | 'ceremonial';
export type Headwear =
  | 'headband'
  | 'scarf'
  | 'veil'
  | 'kerchief'
  | 'turban'
  | 'cap'
  | 'crown'
  | 'diadem'
  | 'nemes'
  | 'tallCrown'
  | 'helmet'
  | 'feathers'
  | 'miter'
  | 'fez'
  | 'wreath';
export type Pattern = 'striped' | 'banded' | 'dotted' | 'pleated' | 'manyColors' | 'leafy' | 'furry' | 'patched';
export type Accessory = 'necklace' | 'collar' | 'armor' | 'breastplate' | 'satchel' | 'sash';

/** Everything that identifies a person. Colors are `#rrggbb`. */
export interface Look {
  isFemale: boolean;
  age: Age;
  skinColor: string;
  hairColor: string;
  robeColor: string;
  /** The color of the mantle, of a woman's veil, and of the robe's pattern. */
  accentColor: string;
  /** The color of the belt and trims, and of a man's headwear. */
  trimColor: string;
  hairStyle: HairStyle;
  beard?: Beard;
  headwear?: Headwear;
  pattern?: Pattern;
  accessory?: Accessory;
  hasMantle?: boolean;
  hasShortHem?: boolean;
  hasShortSleeves?: boolean;
  hasWings?: boolean;
  hasHalo?: boolean;
  isBarefoot?: boolean;
  /** Height relative to an ordinary person. */
  stature?: number;
  /** Width of the torso and limbs relative to an ordinary adult. */
  build?: number;
  /** Overrides by `outfit` keyword. The first entry is the default. */
  outfits?: Readonly<Record<string, Partial<Look>>>;
}

const TRAITS = {
  baby: { age: 'baby' },
  child: { age: 'child' },
  youth: { age: 'youth' },
  adult: { age: 'adult' },
  old: { age: 'old' },
  lightSkin: { skinColor: '#e2ae7f' },
  brownSkin: { skinColor: '#bb7e50' },
  darkSkin: { skinColor: '#9a623e' },
  blackHair: { hairColor: '#2a2029' },
  chestnutHair: { hairColor: '#744327' },
  redHair: { hairColor: '#ab4523' },
  curly: { hairStyle: 'curly' },
  longHair: { hairStyle: 'long' },
  wavy: { hairStyle: 'wavy' },
  braids: { hairStyle: 'braids' },
  balding: { hairStyle: 'balding' },
  shaved: { hairStyle: 'shaved' },
  beardless: { beard: undefined },
  shortBeard: { beard: 'short' },
  longBeard: { beard: 'long' },
  squareBeard: { beard: 'square' },
  ceremonialBeard: { beard: 'ceremonial' },
  bareheaded: { headwear: undefined },
  headband: { headwear: 'headband' },
  scarf: { headwear: 'scarf' },
  kerchief: { headwear: 'kerchief' },
  turban: { headwear: 'turban' },
  cap: { headwear: 'cap' },
  crown: { headwear: 'crown' },
  diadem: { headwear: 'diadem' },
  nemes: { headwear: 'nemes' },
  tallCrown: { headwear: 'tallCrown' },
  helmet: { headwear: 'helmet' },
  feathers: { headwear: 'feathers' },
  miter: { headwear: 'miter' },
  fez: { headwear: 'fez' },
  wreath: { headwear: 'wreath' },
  striped: { pattern: 'striped' },
  banded: { pattern: 'banded' },
  dotted: { pattern: 'dotted' },
  pleated: { pattern: 'pleated' },
  manyColors: { pattern: 'manyColors' },
  patched: { pattern: 'patched' },
  leafy: { pattern: 'leafy', hasShortSleeves: true, isBarefoot: true },
  furry: { pattern: 'furry', hasShortSleeves: true },
  necklace: { accessory: 'necklace' },
  breastplate: { accessory: 'breastplate' },
  satchel: { accessory: 'satchel' },
  sash: { accessory: 'sash' },
  armor: { accessory: 'armor', hasShortHem: true, hasShortSleeves: true },
  mantle: { hasMantle: true },
  tunic: { hasShortHem: true, hasShortSleeves: true },
  barefoot: { isBarefoot: true },
  winged: { hasWings: true, hasHalo: true },
  giant: { stature: 1.55, build: 1.3 },
  burly: { build: 1.35 },
  egyptian: {
    hairStyle: 'wig',
    hairColor: '#2a2029',
    beard: undefined,
    headwear: undefined,
    accessory: 'collar',
    pattern: 'pleated',
    hasShortSleeves: true,
  },
} as const satisfies Record<string, Partial<Look>>;

export type Trait = keyof typeof TRAITS;
export type LookTable = Readonly<Record<string, Look>>;

/** Later traits override earlier ones. */
type LookArguments = [robe: Dye, accent: Dye, trim: Dye, ...traits: Trait[]];
type Clothing = Partial<Look> & Pick<Look, 'robeColor' | 'accentColor' | 'trimColor'>;

function createClothing(...[robe, accent, trim, ...traits]: LookArguments): Clothing {
  const colors = { robeColor: DYES[robe], accentColor: DYES[accent], trimColor: DYES[trim] };
  return Object.assign(colors, ...traits.map((trait) => TRAITS[trait]));
}

const DEFAULT_FEATURES = { age: 'adult', skinColor: '#d29a68', hairColor: '#4a2e24' } as const;

export function createMan(...lookArguments: LookArguments): Look {
  return {
    ...DEFAULT_FEATURES,
    isFemale: false,
    hairStyle: 'short',
    beard: 'full',
    ...createClothing(...lookArguments),
  };
}

export function createWoman(...lookArguments: LookArguments): Look {
  return {
    ...DEFAULT_FEATURES,
    isFemale: true,
    hairStyle: 'long',
    headwear: 'veil',
    ...createClothing(...lookArguments),
  };
}

/** Returns overrides that replace all of a look's clothing and keep its face and hair. */
export function createOutfit(...lookArguments: LookArguments): Partial<Look> {
  return {
    headwear: undefined,
    pattern: undefined,
    accessory: undefined,
    hasMantle: false,
    hasShortHem: false,
    hasShortSleeves: false,
    ...createClothing(...lookArguments),
  };
}
