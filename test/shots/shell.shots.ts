import { launchApp } from '../browser/support/app';
import { defineShots } from './defineShots';

defineShots('shell', [
  { name: 'not-found', path: '/missing', sizes: ['phone', 'tabletLandscape'] },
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
