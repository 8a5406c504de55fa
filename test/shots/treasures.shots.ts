import { getButton } from '../browser/support/app';
import { defineShots, withEveryTextSize } from './defineShots';

const DETAIL_PATH = '/treasures?treasureId=tree-of-life';

defineShots('treasures', [
  { name: 'empty', sample: 'new', path: '/treasures' },
  ...withEveryTextSize({ name: 'grid', sample: 'tannous', path: '/treasures' }),
  ...withEveryTextSize({ name: 'found', sample: 'tannous', path: DETAIL_PATH }),
  {
    name: 'hidden',
    sample: 'paused',
    path: '/treasures?bookId=EXO',
    preparePage: (page) => getButton(page, 'Hidden treasure in Exodus').nth(1).click(),
  },
]);
