import { SAMPLE_FAMILIES } from '../../dev/sampleFamilies/samples';
import { getButton } from '../browser/support/app';
import { fillSetupForm } from '../browser/support/setupForm';
import { defineShots, withEveryTextSize, withLargeText } from './defineShots';

function fillLongestNames(page) {
  const { name, members } = SAMPLE_FAMILIES.longNames;
  return fillSetupForm(
    page,
    name,
    members.map((member) => member.name),
  );
}

defineShots('setup', [
  ...withEveryTextSize({ name: 'empty' }),
  { name: 'filled', preparePage: (page) => fillSetupForm(page, 'Tannous', ['Mom', 'Dad', 'Mira', 'Sam']) },
  ...withLargeText({ name: 'long-names', preparePage: fillLongestNames }),
  { name: 'errors-large-text', textScale: 2, preparePage: (page) => getButton(page, 'Create family').click() },
  ...withLargeText({
    name: 'member-editor',
    preparePage: async (page) => {
      await fillSetupForm(page, 'Tannous', ['Mira']);
      await getButton(page, 'Edit Mira').click();
    },
  }),
  {
    name: 'discard-dialog',
    preparePage: async (page) => {
      await fillSetupForm(page, 'Tannous', ['Mira']);
      await getButton(page, 'Edit Mira').click();
      await page.getByRole('dialog').getByRole('radio', { name: 'Lamb' }).click();
      await getButton(page, 'Close').click();
    },
  },
]);
