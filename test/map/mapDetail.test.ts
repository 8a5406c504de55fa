import { expect, it } from 'vitest';
import { frameMapDetail, MAP_HEIGHT } from '../../rules/map/tiles';

const VIEWPORT = { width: 200, height: 100 };

it('centers the position in the viewport', () => {
  expect(frameMapDetail({ x: 500, y: 400 }, 2, VIEWPORT)).toEqual({ x: -900, y: -750, scale: 2 });
});

it('shows nothing past the edges of the map', () => {
  expect(frameMapDetail({ x: 0, y: MAP_HEIGHT }, 2, VIEWPORT)).toEqual({ x: 0, y: 100 - 2 * MAP_HEIGHT, scale: 2 });
});
