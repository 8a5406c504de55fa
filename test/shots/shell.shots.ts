import { launchApp } from '../browser/support/app';
import { defineShots, withLargeText } from './defineShots';

defineShots('shell', [
  ...withLargeText({ name: 'not-found', path: '/missing' }),
  {
    name: 'second-tab',
    sizes: ['phone', 'tabletLandscape'],
    preparePage: async (page) => {
      const secondPage = await page.context().newPage();
      await launchApp(secondPage);
      return secondPage;
    },
  },
]);
