import { expect, getButton } from '../browser/support/app';
import { exportFamily, importFile, removeMember } from '../browser/support/settings';
import { fillSetupForm } from '../browser/support/setupForm';
import { defineShots, withLargeText, type Shot } from './defineShots';

const tannous = { path: '/settings', sample: 'paused' } as const;
const largeText = { path: '/settings', sample: 'longNames', textScale: 2 } as const;

const pressButtons =
  (...names) =>
  async (page) => {
    for (const name of names) await getButton(page, name).click();
  };

async function openReplaceDialog(page) {
  await importFile(page, await exportFamily(page));
  await expect(getButton(page, 'Replace')).toBeVisible();
}

const importEditedExport = (editText) => async (page) => {
  await importFile(page, editText(await exportFamily(page)));
  await expect(page.getByText('Nothing on this device was changed.')).toBeVisible();
  await getButton(page, 'Erase all data').scrollIntoViewIfNeeded();
};

const IMPORT_REFUSALS = {
  incomplete: (text) => text.slice(0, text.length / 2),
  'newer-format': (text) => JSON.stringify({ ...JSON.parse(text), format: 2 }),
  damaged: (text) => JSON.stringify({ ...JSON.parse(text), members: [] }),
};

defineShots('settings', [
  { name: 'family', ...tannous },
  { name: 'class-small-text', path: '/settings', sample: 'class', textScale: 0.8 },
  { name: 'large-text', ...largeText },
  {
    name: 'meeting-days',
    ...tannous,
    async preparePage(page) {
      await removeMember(page, 'Dad');
      await page.getByRole('radio', { name: 'On meeting days' }).click();
      await page.getByRole('checkbox', { name: 'Wednesday' }).click();
    },
  },
  { name: 'remove-member', ...tannous, preparePage: pressButtons('Edit Sam', 'Remove member') },
  { name: 'text-size', ...tannous, preparePage: pressButtons('Text size', 'Larger text', 'Larger text') },
  { name: 'text-size-largest', ...largeText, preparePage: pressButtons('Text size') },
  ...withLargeText({ name: 'books', ...tannous, preparePage: pressButtons('Books') }),
  { name: 'about', ...tannous, preparePage: pressButtons('About') },
  { name: 'new-group', ...tannous, preparePage: pressButtons('Add a group') },
  {
    name: 'groups',
    ...tannous,
    async preparePage(page) {
      await getButton(page, 'Add a group').click();
      await fillSetupForm(page, 'St. Mark Sunday School', ['Cyril']);
      await pressButtons('Create family', 'Settings')(page);
      await exportFamily(page);
      await importFile(page, '{}');
      await getButton(page, 'Erase all data').scrollIntoViewIfNeeded();
    },
  },
  { name: 'replace', ...tannous, preparePage: openReplaceDialog },
  { name: 'erase', ...tannous, preparePage: pressButtons('Erase all data') },
  { name: 'erase-large-text', ...largeText, preparePage: pressButtons('Erase all data') },
  ...Object.entries(IMPORT_REFUSALS).map(([reason, editText]): Shot => ({
    name: `import-${reason}`,
    ...tannous,
    sizes: ['smallPhone'],
    preparePage: importEditedExport(editText),
  })),
  { name: 'first-launch-import', preparePage: (page) => importFile(page, '') },
]);
