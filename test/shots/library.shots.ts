import { getButton } from '../browser/support/app';
import { defineShots, withEveryTextSize } from './defineShots';

defineShots('library', [
  ...withEveryTextSize({ name: 'books', sample: 'paused', path: '/library' }),
  ...withEveryTextSize({ name: 'chapters', sample: 'paused', path: '/library?bookId=RUT' }),
  { name: 'paused-chapter-large-text', sample: 'paused', path: '/library?bookId=RUT&chapter=2', textScale: 2 },
  {
    name: 'offline',
    sample: 'new',
    path: '/library?bookId=EXO',
    preparePage: async (page) => {
      await page.route('**/packs/*', (route) => route.abort());
      await getButton(page, 'Get Exodus').click();
      await page.getByText('Offline – try later').waitFor();
    },
  },
  {
    name: 'downloading',
    sample: 'new',
    path: '/library',
    preparePage: async (page) => {
      // The request stays pending.
      await page.route('**/packs/EXO-*.zip', () => {});
      await getButton(page, 'Get all').click();
      await getButton(page, 'Cancel Exodus').scrollIntoViewIfNeeded();
    },
  },
]);
