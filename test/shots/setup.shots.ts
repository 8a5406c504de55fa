import { getButton } from '../browser/support/app';
import { fillSetupForm } from '../browser/support/setupForm';
import { defineShots } from './defineShots';

defineShots('setup', [
  { name: 'empty' },
  { name: 'filled', preparePage: (page) => fillSetupForm(page, 'Tannous', ['Mom', 'Dad', 'Mira', 'Sam']) },
  { name: 'errors-large-text', textScale: 2, preparePage: (page) => getButton(page, 'Create family').click() },
  {
    name: 'member-editor',
    preparePage: async (page) => {
      await fillSetupForm(page, 'Tannous', ['Mira']);
      await getButton(page, 'Edit Mira').click();
    },
  },
  {
    name: 'discard-dialog',
    sizes: ['phone', 'tabletLandscape'],
    preparePage: async (page) => {
      await fillSetupForm(page, 'Tannous', ['Mira']);
      await getButton(page, 'Edit Mira').click();
      await page.getByRole('dialog').getByRole('radio', { name: 'Lamb' }).click();
      await getButton(page, 'Close').click();
    },
  },
]);
