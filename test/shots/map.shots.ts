import type { Page } from '@playwright/test';
import { getButton, test } from '../browser/support/app';
import { defineShots, withEveryTextSize, withLargeText, type Shot } from './defineShots';

const selectFilter = (page: Page, title: string) => page.getByRole('radio', { name: title }).click();

async function showClosestZoom(page: Page) {
  await getButton(page, 'Zoom in').click({ clickCount: 2 });
  await getButton(page, 'Close').click();
}

const STATES = [
  ['empty', 'new'],
  ['part', 'genesisMap'],
  ['full', 'fullMap'],
] as const;

const ZOOM_SHOTS = STATES.flatMap(([state, sample]): Shot[] => [
  { name: `${state}-far`, sample, path: '/map', preparePage: (page) => selectFilter(page, 'All places') },
  { name: `${state}-opening`, sample, path: '/map' },
  { name: `${state}-close`, sample, path: '/map?placeId=bethel', preparePage: showClosestZoom },
]);

// One launch per size: after a resize, the tiles of the newly exposed area can arrive later than the capture.
for (const size of ['phone', 'tabletLandscape'] as const) {
  test.describe(size, () =>
    defineShots(
      'map',
      ZOOM_SHOTS.map((shot) => ({ ...shot, sizes: [size] })),
    ),
  );
}

defineShots('map', [
  { name: 'card', sample: 'genesisMap', path: '/map?placeId=bethel' },
  { name: 'card-small-text', sample: 'genesisMap', path: '/map?placeId=bethel', textScale: 0.8 },
  { name: 'card-large-text', sample: 'genesisMap', path: '/map?placeId=beer-lahai-roi', textScale: 2 },
  { name: 'locked', sample: 'new', path: '/map?placeId=nineveh' },
  ...withEveryTextSize({
    name: 'list',
    sample: 'tannous',
    path: '/map',
    preparePage: (page) => getButton(page, 'List').click(),
  }),
  ...withLargeText({
    name: 'journeys',
    sample: 'genesisMap',
    path: '/map',
    preparePage: (page) => getButton(page, 'Journeys').click(),
  }),
  {
    name: 'journey',
    sample: 'genesisMap',
    path: '/map',
    preparePage: async (page) => {
      await getButton(page, 'Journeys').click();
      await getButton(page, 'Abraham’s journey').click();
    },
  },
]);
