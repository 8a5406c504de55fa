import { expect, test } from 'vitest';
import { isLevelCovered, listTiles, TILE_LEVELS } from '../../rules/map/tiles';

const [overview, region, , , canaan] = TILE_LEVELS;
const area = { left: 500, top: 400, right: 1300, bottom: 1000 };
const listTileIds = (level, bounds) => listTiles(level, bounds).map(({ id }) => id);

test('the loaded tiles of a finer level cover a coarser one', () => {
  expect(isLevelCovered(overview, area, listTileIds(region, area))).toBe(true);
});

test('one tile that is still loading leaves the coarser level visible', () => {
  expect(isLevelCovered(overview, area, listTileIds(region, area).slice(1))).toBe(false);
});

test('a level does not cover itself', () => {
  expect(isLevelCovered(region, area, listTileIds(region, area))).toBe(false);
});

test('a level that ends inside the area does not cover it', () => {
  expect(isLevelCovered(overview, area, listTileIds(canaan, area))).toBe(false);
});

test('the part of the area beyond the edge of the map needs no tiles', () => {
  const edgeArea = { left: -200, top: -100, right: 400, bottom: 300 };
  expect(isLevelCovered(overview, edgeArea, listTileIds(region, edgeArea))).toBe(true);
});
