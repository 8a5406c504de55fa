import { expect, getButton } from '../browser/support/app';
import { defineShots } from './defineShots';

/** Each screen, with a table that its first query selects from. */
const SCREENS = [
  { feature: 'home', path: '/', table: 'sessions' },
  { feature: 'library', path: '/library?bookId=RUT', table: 'sessions' },
  { feature: 'casting', path: '/cast/RUT/2', table: 'chapters' },
  { feature: 'stage', path: '/perform', table: 'sessions' },
  { feature: 'map', path: '/map', table: 'unlocks' },
  { feature: 'treasures', path: '/treasures', table: 'unlocks' },
  { feature: 'games-hub', path: '/games', table: 'games_in_progress' },
  { feature: 'games-setup', path: '/play/word', table: 'games_in_progress' },
  { feature: 'leaderboard', path: '/leaderboard', table: 'point_entries' },
];

for (const { feature, path, table } of SCREENS) {
  const shot = { sample: 'new', path, sizes: ['smallPhone', 'tabletPortrait', 'tabletLandscape'] };
  defineShots(feature, [
    { ...shot, name: 'loading', readFault: { table, outcome: 'pending' } },
    {
      ...shot,
      name: 'error',
      readFault: { table, outcome: 'rejected' },
      preparePage: (page) => expect(getButton(page, 'Try again')).toBeVisible(),
    },
  ]);
}
