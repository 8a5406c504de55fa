import { expect, it } from 'vitest';
import { createLineSlots, preloadPosition, showPosition } from '../../rules/stage/lineSlots';

const slots = preloadPosition(createLineSlots(4), 5);

it('preloads a position into the hidden slot', () => {
  expect(slots).toEqual({ positions: { 0: 4, 1: 5 }, shownIndex: 0 });
});

it('shows a preloaded position by a swap alone', () => {
  expect(showPosition(slots, 5)).toEqual({ positions: { 0: 4, 1: 5 }, shownIndex: 1 });
});

it.each([3, 6])('shows position %i, which is not preloaded, without a swap', (position) => {
  expect(showPosition(slots, position)).toEqual({ positions: { 0: position, 1: 5 }, shownIndex: 0 });
});
