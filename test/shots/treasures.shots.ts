import { getButton } from '../browser/support/app';
import { defineShots } from './defineShots';

const DETAIL_PATH = '/treasures?treasureId=tree-of-life';

defineShots('treasures', [
  { name: 'empty', sample: 'new', path: '/treasures' },
  { name: 'grid', sample: 'tannous', path: '/treasures' },
  { name: 'found', sample: 'tannous', path: DETAIL_PATH },
  {
    name: 'hidden',
    sample: 'paused',
    path: '/treasures?bookId=EXO',
    preparePage: (page) => getButton(page, 'Hidden treasure in Exodus').nth(1).click(),
  },
  { name: 'grid-large-text', sample: 'longNames', path: '/treasures', textScale: 2 },
  { name: 'found-large-text', sample: 'tannous', path: DETAIL_PATH, textScale: 2 },
]);
