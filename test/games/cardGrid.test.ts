import { expect, test } from 'vitest';
import { fitCardGrid } from '../../rules/games/cardGrid';

test('four cards wrap after the second, although the area has the width for three', () => {
  expect(fitCardGrid({ width: 1132, height: 492 }, 4, 12)).toEqual({
    cardSize: { width: 360, height: 240 },
    rowWidth: 732,
  });
});

test('three cards share one row in a short area', () => {
  expect(fitCardGrid({ width: 624, height: 260 }, 3, 12)).toEqual({
    cardSize: { width: 200, height: 200 },
    rowWidth: 624,
  });
});
