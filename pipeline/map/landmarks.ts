// The sprites that have fixed positions: monuments, animals, ships, the compass, and a site for each place.
import { hasOverlap } from '../../rules/map/geometry';
import { readPlaceEntries, type PlaceEntry } from '../places/placeEntries';
import { COMPASS } from './frame';
import { createPartGlyph } from './glyphs/kitParts';
import { drawGroundShadow, SCENERY, type Glyph } from './glyphs/scenery';
import { SEA_GLYPHS } from './glyphs/sea';
import { SETTLEMENTS } from './glyphs/settlements';
import { getPlaceArtId } from './placeDrawings';
import { projectLocation } from './projection';
import { getSpriteBounds, isInDetailArea, type Sprite } from './sprites';

/** A string names a part of the scenes' kit. `size` is the longer side, in map units. */
type Landmark = [subject: Glyph | string, x: number, y: number, size: number, facing?: 'left'];

const { redShip, purpleShip, whale, seaSerpent, dolphin } = SEA_GLYPHS;
const { walledTown, village, tent, oasis } = SETTLEMENTS;

const LANDMARKS: Landmark[] = [
  [COMPASS, 1560, 1680, 290],
  [seaSerpent, 210, 720, 210],
  [whale, 330, 960, 130],
  [redShip, 660, 680, 100, 'left'],
  [purpleShip, 530, 1040, 90],
  [purpleShip, 290, 520, 70],
  [dolphin, 120, 900, 50],
  [dolphin, 165, 880, 40],
  [dolphin, 790, 500, 46, 'left'],
  [redShip, 2085, 1440, 80],
  [dolphin, 2250, 1660, 56, 'left'],
  [whale, 2140, 400, 100, 'left'],
  [dolphin, 730, 1740, 44],
  ['pyramid', 120, 1335, 96],
  ['pyramid', 176, 1345, 62],
  ['sphinx', 120, 1385, 62],
  ['obelisk', 196, 1600, 58],
  ['palace', 190, 1700, 92],
  ['crocodile', 340, 1610, 62, 'left'],
  ['stork', 160, 1200, 28],
  ['camel+walking', 100, 1510, 44],
  ['ziggurat', 1740, 1130, 110],
  ['ziggurat', 1590, 840, 90],
  ['city', 1510, 560, 84],
  ['chariot', 1470, 470, 36],
  ['horse+walking+bare', 1498, 470, 34],
  ['lion+walking', 1400, 760, 68, 'left'],
  ['lion+lioness+lying', 1465, 790, 54, 'left'],
  ['lion+cub', 1425, 800, 28],
  ['merchant+walking', 1235, 1010, 46, 'left'],
  ['camel+walking+loaded', 1295, 1005, 66, 'left'],
  ['camel+walking+loaded', 1370, 997, 66, 'left'],
  ['camel+walking+loaded', 1445, 1003, 66, 'left'],
  ['camel+walking+bare', 1505, 1010, 40, 'left'],
  [oasis, 1290, 1270, 96],
  ['tent', 1385, 1280, 72],
  ['camel+lying', 1225, 1300, 48],
  ['deer+grazing', 1200, 640, 36],
  ['deer', 1240, 625, 40, 'left'],
  ['fox+walking', 1800, 1450, 44, 'left'],
  ['scorpion', 1310, 1500, 32],
  ['eagle', 1560, 1200, 54, 'left'],
  ['elephant+walking', 1070, 470, 62],
  ['shepherd', 1110, 415, 34],
  ['sheep', 1136, 424, 22],
  ['sheep+grazing', 1160, 436, 22],
  ['bear+walking', 560, 170, 54],
  [walledTown, 720, 140, 80],
  ['wolf', 1000, 130, 44, 'left'],
  ['horse+bare+walking', 2120, 745, 44],
  ['horse+bare+grazing', 2170, 765, 42, 'left'],
  ['ram', 2270, 1010, 42, 'left'],
  ['goat', 1880, 400, 36],
  ['goat', 590, 1400, 30],
  ['sheep', 1030, 1080, 24],
  ['sheep+grazing', 1054, 1094, 24, 'left'],
];

const DETAIL_LANDMARKS: Landmark[] = [
  [redShip, 720, 730, 44, 'left'],
  [purpleShip, 672, 900, 32],
  [whale, 620, 830, 44],
  [dolphin, 652, 985, 16],
  [dolphin, 640, 993, 12],
  ['boat', 874, 784, 8],
  ['lion+walking', 880, 992, 9, 'left'],
  ['fox+walking', 706, 1064, 8],
  ['deer', 806, 745, 10],
  ['bear+walking', 935, 725, 12, 'left'],
  ['bull', 975, 790, 13, 'left'],
  ['cow+grazing', 990, 800, 12],
  ['ox+walking', 742, 920, 11],
  ['donkey+walking+loaded', 728, 985, 10],
  ['stork', 868, 726, 7],
  ['goat', 812, 1112, 8],
  ['shepherd', 690, 1150, 10],
  ['sheep', 698, 1153, 6],
  ['sheep+grazing', 705, 1150, 6],
  ['lamb', 703, 1157, 4, 'left'],
  ['shepherd', 940, 1172, 10, 'left'],
  ['sheep+grazing', 931, 1175, 6],
  ['sheep', 925, 1171, 6, 'left'],
  ['camel+walking+loaded', 980, 1080, 14, 'left'],
  ['camel+walking+loaded', 996, 1077, 14, 'left'],
  ['scorpion', 796, 1256, 7],
  ['camel+lying', 620, 1230, 14],
];

const OVERVIEW_SITE_SCALE = 0.8;
const DETAIL_SITE_SCALE = 0.26;
const DESERT_MAX_LATITUDE = 31;
const SNOW_MIN_LATITUDE = 33;

function createSprite([subject, x, y, size, facing]: Landmark): Sprite {
  const position = { x, y, isFlipped: facing === 'left' };
  if (typeof subject !== 'string')
    return { ...position, glyph: subject, scale: size / Math.max(subject.width, subject.height) };
  // Drawn large and scaled down, because a transform keeps only three decimals of its scale.
  const part = createPartGlyph(subject, 100);
  return {
    ...position,
    glyph: { ...part, markup: drawGroundShadow(part.width * 0.45) + part.markup },
    scale: size / 100,
  };
}

function getSiteGlyph({ id, feature, rank, location: [latitude] }: PlaceEntry): Glyph | undefined {
  if (feature === 'mountain') {
    if (latitude < DESERT_MAX_LATITUDE) return SCENERY.redPeak;
    return latitude > SNOW_MIN_LATITUDE ? SCENERY.snowPeak : SCENERY.greenPeak;
  }
  if (getPlaceArtId(id)) return undefined;
  if (feature === 'town') return rank < 3 ? walledTown : village;
  if (feature === 'camp') return tent;
  return feature === 'well' ? oasis : undefined;
}

/** Adds a town, tent, spring or peak at each of `entries`, where there is room. */
function addSites(landmarks: Sprite[], entries: PlaceEntry[], scale: number): Sprite[] {
  const sprites = [...landmarks];
  for (const entry of entries.toSorted((first, second) => first.rank - second.rank)) {
    const glyph = getSiteGlyph(entry);
    if (!glyph) continue;
    const site = { ...projectLocation(entry.location), glyph, scale };
    if (!sprites.some((sprite) => hasOverlap(getSpriteBounds(sprite, 0.9), getSpriteBounds(site)))) sprites.push(site);
  }
  return sprites;
}

export function arrangeLandmarks(): { overviewLandmarks: Sprite[]; detailLandmarks: Sprite[] } {
  const entries = readPlaceEntries();
  const innerEntries = entries.filter((entry) => isInDetailArea(projectLocation(entry.location)));
  const outerEntries = entries.filter((entry) => !innerEntries.includes(entry));
  return {
    overviewLandmarks: addSites(LANDMARKS.map(createSprite), outerEntries, OVERVIEW_SITE_SCALE),
    detailLandmarks: addSites(DETAIL_LANDMARKS.map(createSprite), innerEntries, DETAIL_SITE_SCALE),
  };
}
