// The paper layers of the land, bottom first. Each has a color and the glyphs that are scattered over it.
import type { Position } from '../../types/map';
import { createSeededRandom } from '../random';
import { createContainmentTest, roughenPath } from './paths';
import type { SceneryName } from './glyphs/scenery';
import { projectPath } from './projection';

export interface Biome {
  color: string;
  /** A name that is repeated is chosen more often. */
  scenery: readonly SceneryName[];
  /** 0-1: the share of candidate positions that get a glyph. */
  density: number;
}

export interface Zone extends Biome {
  ring: Position[];
  contains: (position: Position) => boolean;
}

export const DESERT: Biome = {
  color: '#f3dfae',
  scenery: ['ripple', 'ripple', 'dune', 'shrub', 'rocks'],
  density: 0.05,
};
export const RIVERBANK: Biome = { color: '#a6c778', scenery: ['palm', 'palm', 'reeds', 'field'], density: 0.5 };
const DUNES: Biome = { color: '#efcf8e', scenery: ['dune', 'dune', 'ripple'], density: 0.12 };
const RED_DESERT: Biome = { color: '#ebc394', scenery: ['mesa', 'rocks', 'acacia', 'shrub', 'ripple'], density: 0.14 };
const RED_RANGE: Biome = { color: '#dfa67e', scenery: ['redPeak', 'redPeak', 'redPeak', 'mesa'], density: 0.7 };
const STEPPE: Biome = { color: '#dfdb9f', scenery: ['grass', 'grass', 'shrub', 'dryHill'], density: 0.1 };
const PLATEAU: Biome = { color: '#dcc79c', scenery: ['dryHill', 'dryHill', 'grass', 'rocks'], density: 0.1 };
const FARMLAND: Biome = {
  color: '#bdd389',
  scenery: ['field', 'grass', 'oak', 'olive', 'flowers', 'wheat'],
  density: 0.2,
};
const DELTA: Biome = { ...RIVERBANK, density: 0.35 };
const HILLS: Biome = {
  color: '#a0c47a',
  scenery: ['hill', 'hill', 'olive', 'vineyard', 'oak', 'cypress', 'flowers'],
  density: 0.3,
};
const FOREST: Biome = { color: '#86b572', scenery: ['oak', 'oak', 'oak', 'cypress', 'hill'], density: 0.75 };
const CEDARS: Biome = { color: '#7aab72', scenery: ['cedar', 'cedar', 'cypress'], density: 0.9 };
const RANGE: Biome = { color: '#c3b498', scenery: ['peak', 'peak', 'snowPeak'], density: 0.6 };
const SNOW_RANGE: Biome = { color: '#adb295', scenery: ['snowPeak', 'snowPeak', 'peak'], density: 0.6 };
const MARSH: Biome = { color: '#8fc095', scenery: ['reeds', 'reeds', 'palm'], density: 0.6 };

const OUTLINES: Record<string, [biome: Biome, locations: string]> = {
  westernDesert: [DUNES, '30,26 29.9,29.2 28.8,29.9 27.3,30 25.5,31 23,30 24,25'],
  nafud: [DUNES, '29.8,38.3 30.3,40.5 29.8,43.5 28.6,46 26.4,47.8 24.5,46 26.2,43.5 27.3,40.5 28.3,38.2'],
  shur: [DUNES, '30.95,32.7 30.95,33.6 30.6,33.7 30.3,33.2 30.3,32.7'],
  easternDesert: [RED_DESERT, '29.7,31.8 29.4,32.7 27.5,34 24,36 24,33.6 26.6,33 27.6,31.7'],
  sinaiAndMidian: [
    RED_DESERT,
    '30.05,33 30.5,34.2 30.9,34.9 31.6,35.28 31.8,35.45 31,35.9 30,36.5 28.5,37.2 26,39.5 23,40 24,36 27.5,34 29,32.8',
  ],
  sinaiRange: [RED_RANGE, '29.2,33.4 29.1,34.1 29.2,34.7 28.3,34.5 27.8,34.2 28.5,33.5'],
  seirRange: [
    RED_RANGE,
    '30.9,35.5 30.85,35.75 30.1,35.7 29.3,35.6 28,36.4 26,37.8 25.8,37 27.9,35.5 29.3,35.1 30.2,35.3',
  ],
  redSeaHills: [RED_RANGE, '28.9,32.2 28.2,32.9 26.6,33.9 25,34.6 25,33.9 26.8,33.1 28,32.3'],
  northernPlateau: [PLATEAU, '44,24 45,60 26,60 27,52 30.5,49.3 33,46.3 35.5,44.2 37,42.5 37,36 35,26'],
  fertileCrescent: [
    STEPPE,
    `31.2,33.9 31,34.7 31.2,35.2 31.7,35.33 31.85,35.5 31.4,35.58 31,35.6 31.05,35.95 31.9,36.25 32.5,36.9 33.6,36.9
     35,37.8 35.2,39.8 34,42 32.2,43.6 30.6,45.6 30,48.5 30.6,50 32.6,48.6 34.2,45.8 36.4,44.6 37.9,42 38,37 36,34`,
  ],
  levant: [
    FARMLAND,
    `31.35,34.1 31.3,34.75 31.38,35.15 31.75,35.28 31.92,35.42 31.85,35.68 31.2,35.66 31.25,35.85 32,36 32.7,36.3
     33.4,36.2 34.6,36.9 36,37.5 36.4,39.5 36.2,42 35.5,43.8 36.5,44 37.5,41.5 37.7,37 37,34.5 34.9,35.2 33,34.4`,
  ],
  babylonia: [FARMLAND, '33.7,43.6 33.6,44.9 32.6,46.4 31.2,47 30.8,46 31.6,44.6'],
  marshes: [MARSH, '31.8,46.7 31.7,47.8 30.6,48.4 30.5,47.3 30.9,46.6'],
  nileDelta: [DELTA, '29.8,31.1 30.5,30.4 31,29.7 31.9,30.4 31.8,32.2 31,32.4 30.5,32.1 30.3,31.6'],
  centralHills: [
    HILLS,
    '31.38,34.95 31.42,35.14 31.78,35.26 32.1,35.39 32.45,35.4 32.5,35.15 32.78,35 32.5,34.98 32.1,35.01 31.75,34.93',
  ],
  galilee: [HILLS, '32.68,35.2 32.66,35.45 32.95,35.5 33.35,35.55 33.35,35.28 32.95,35.17'],
  gilead: [FOREST, '31.95,35.7 32,35.88 32.35,35.95 32.62,35.9 32.6,35.68 32.3,35.66'],
  bashan: [FOREST, '32.85,35.72 32.88,35.95 33.2,35.98 33.25,35.72'],
  lebanon: [CEDARS, '33.36,35.35 33.4,35.65 34.3,36.4 35.4,36.3 36.7,36.6 36.7,36.1 35.4,35.9 34.3,35.6'],
  hermon: [SNOW_RANGE, '33.28,35.78 33.32,35.98 33.8,36.4 34.1,36.55 33.9,36.15 33.5,35.78'],
  cyprus: [HILLS, '34.4,32 34.5,34 35.8,34.8 35.5,32.2'],
  anatolia: [HILLS, '35,25 36,30 36,34.5 37.2,35.8 37.4,33 38.4,31 39.6,31.5 40,36 40.2,41 43,43 44,24'],
  pontus: [FOREST, '40.2,29 40.3,34 40.2,38 40.6,41.5 43,42.5 43,29'],
  taurus: [RANGE, '36.7,29.4 37.5,30 37.7,31.8 37.2,33.4 38,35 38.6,37.4 37.9,37.6 37.3,35.2 36.5,33.4 37,31.3'],
  armenia: [SNOW_RANGE, '38.4,40 39.2,40 40.4,42.4 39.9,44.8 39,46.8 38.5,45 37.3,44.6 37.6,42.6'],
  araxes: [FOREST, '40,44.3 40.9,43.7 42,45 41.6,47.6 40.6,46.9 39.9,45.8'],
  zagros: [RANGE, '37,44.7 36.3,46.4 34.6,47.8 33.4,50 31,52.4 28.4,55 27.6,53.4 29.8,51 31.8,49.9 33,47.8 34.6,45.9'],
  media: [STEPPE, '36.4,47.3 36.2,49.6 35.7,52 34.9,51.6 34.2,49.6 34.8,48'],
  caspianShore: [FOREST, '39,48.2 37.3,48.6 36.4,50.8 36.3,53.5 37,55.5 37.8,54 38,50'],
  elburz: [SNOW_RANGE, '37,49 36.4,49.9 35.9,51.6 35.9,53.6 36.4,54.4 36.3,52 36.6,50.4'],
  kavir: [DUNES, '34.9,52.2 35.2,55 34,58 31.5,57 32.6,53.6 33.8,51.8'],
};

const EDGE_POINT_SPACING = 20;

export const ZONES: readonly Zone[] = Object.entries(OUTLINES).map(([name, [biome, locations]]) => {
  const corners = projectPath(locations);
  const ring = roughenPath([...corners, corners[0]], EDGE_POINT_SPACING, createSeededRandom(name)).slice(1);
  return { ...biome, ring, contains: createContainmentTest([ring]) };
});
