// Coasts come from Natural Earth, through world-atlas. Rivers and lakes are `latitude,longitude` lists.
import { readFileSync } from 'node:fs';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import { expandBounds, getEnclosingBounds } from '../../rules/map/geometry';
import { MAP_BOUNDS } from '../../rules/map/tiles';
import { clampValue } from '../../rules/numbers';
import type { Bounds, Position } from '../../types/map';
import { createSeededRandom } from '../random';
import { createContainmentTest, cropPath, roughenPath, simplifyPath } from './paths';
import { projectLocation, projectPath } from './projection';

export interface River {
  width: number;
  points: Position[];
  /** Includes the banks. */
  bounds: Bounds;
}

export interface Waters {
  coastRings: Position[][];
  lakeRings: Position[][];
  rivers: River[];
  isOnLand: (position: Position) => boolean;
}

const RIVER_COURSES: Record<string, [width: number, locations: string]> = {
  nile: [11, '23,32.9 25.7,32.6 26.2,32.7 26.1,32.1 26.8,31.5 27.6,30.8 28.4,30.78 29.3,31.22 30.1,31.23'],
  nileWest: [7, '30.1,31.23 30.5,30.85 31.05,30.72 31.48,30.37'],
  nileMiddle: [7, '30.1,31.23 30.8,31.22 31.2,31.55 31.54,31.85'],
  nileEast: [5, '30.1,31.23 30.55,31.5 30.85,31.85 30.95,32.25 31.1,32.55'],
  euphrates: [
    8,
    `39.6,41.5 39.6,39.6 38.9,38.7 38.1,39.1 37.2,37.9 36.1,38.1 35.9,39.2 35.1,40.4 34.42,41 34.4,42.2 33.4,43.4
     32.6,44.3 31.4,45.1 31.05,46.2 31,47.44 30.4,48.15 29.9,48.65`,
  ],
  tigris: [7, '38.4,39.6 37.8,40.6 37.4,42 36.36,43.05 35,43.45 34,44 33.2,44.55 32.5,45.8 32,47 31,47.44'],
  habor: [4, '37.1,40 36.4,40.8 35.1,40.4'],
  zab: [4, '37.6,44.1 36.7,44 36,43.25'],
  karun: [4, '32.4,49.8 31.9,48.8 31,48.5 30.4,48.15'],
  orontes: [4, '34.2,36.4 35.1,36.72 35.5,36.35 36.25,36.35 36.03,35.94'],
  upperJordan: [2.4, '33.33,35.7 33.18,35.62 32.87,35.61'],
  jordan: [3.2, '32.73,35.58 32.55,35.56 32.3,35.565 32.1,35.54 32,35.53 31.87,35.545 31.74,35.55'],
  yarmuk: [1.6, '32.72,36.1 32.74,35.85 32.68,35.68 32.64,35.57'],
  jabbok: [1.8, '31.98,35.98 32.12,36.05 32.19,35.82 32.175,35.66 32.11,35.54'],
  arnon: [1.8, '31.3,36.05 31.44,35.84 31.45,35.72 31.47,35.54'],
  zered: [1.6, '30.82,36 30.95,35.72 31.01,35.53 31.1,35.46'],
  kishon: [1.6, '32.5,35.34 32.62,35.22 32.7,35.12 32.77,35.08 32.83,35.02'],
  kanah: [1.3, '32.15,35.2 32.14,34.98 32.12,34.88 32.1,34.76'],
  sorek: [1.1, '31.78,35.12 31.76,35.02 31.8,34.88 31.94,34.69'],
  besor: [1.1, '31.2,34.9 31.2,34.55 31.37,34.47 31.48,34.36'],
  brookOfEgypt: [1.8, '30.1,33.8 30.6,34 30.95,33.88 31.17,33.8'],
};

const LAKE_SHORES: Record<string, string> = {
  saltSea: `31.775,35.52 31.77,35.59 31.68,35.585 31.55,35.56 31.42,35.565 31.3,35.53 31.33,35.48 31.25,35.44 31.2,35.53
    31.1,35.51 31.05,35.43 31.12,35.38 31.25,35.39 31.35,35.39 31.47,35.395 31.6,35.41 31.71,35.455`,
  chinnereth: '32.9,35.6 32.89,35.655 32.8,35.655 32.7,35.61 32.71,35.565 32.79,35.545 32.85,35.5',
  huleh: '33.11,35.6 33.09,35.64 33.04,35.62 33.07,35.585',
  van: '38.95,43.6 38.6,43.3 38.3,43.1 38.45,42.2 38.8,42.6',
  urmia: '38.3,45.3 37.8,45.7 37.1,45.8 37.2,45.3 37.9,45',
  fayum: '29.55,30.85 29.42,30.75 29.4,30.35 29.52,30.45',
  bitterLakes: '30.38,32.36 30.36,32.48 30.27,32.46 30.29,32.36',
};

export const BANK_WIDTH_RATIO = 6.5;

const COAST_LATITUDES = [18, 48] as const;
const COAST_LONGITUDES = [20, 62] as const;
const COAST_MARGIN = 60;
const COAST_POINT_SPACING = 5;
const MIN_RING_POINT_COUNT = 9;

function readCoastRings(): Position[][] {
  const atlas = JSON.parse(readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8'));
  const land = feature(atlas, atlas.objects.land) as unknown as FeatureCollection<MultiPolygon>;
  const isInRange = ([longitude, latitude]: number[]): boolean =>
    clampValue(latitude, ...COAST_LATITUDES) === latitude && clampValue(longitude, ...COAST_LONGITUDES) === longitude;
  const projectClamped = ([longitude, latitude]: number[]): Position =>
    projectLocation([clampValue(latitude, ...COAST_LATITUDES), clampValue(longitude, ...COAST_LONGITUDES)]);
  return land.features
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .filter((ring) => ring.some(isInRange))
    .map((ring) => cropPath(ring.map(projectClamped), expandBounds(MAP_BOUNDS, COAST_MARGIN)))
    .map((ring) => simplifyPath(ring, COAST_POINT_SPACING))
    .filter((ring) => ring.length >= MIN_RING_POINT_COUNT);
}

export function loadWaters(): Waters {
  const coastRings = readCoastRings();
  const lakeRings = Object.values(LAKE_SHORES).map(projectPath);
  const rivers = Object.entries(RIVER_COURSES).map(([name, [width, locations]]) => {
    const getRandom = createSeededRandom(name);
    const points = roughenPath(roughenPath(projectPath(locations), 8 + width * 3, getRandom), 2 + width * 2, getRandom);
    return { width, points, bounds: expandBounds(getEnclosingBounds(points), width * BANK_WIDTH_RATIO) };
  });
  return { coastRings, lakeRings, rivers, isOnLand: createContainmentTest([...coastRings, ...lakeRings]) };
}
