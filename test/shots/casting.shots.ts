import { getButton } from '../browser/support/app';
import { addGuest, assignRole, autoAssignRoles, getRoleRow, openRecastSheet } from '../browser/support/casting';
import { buildStageLaunch } from '../browser/support/stage';
import { defineShots, withEveryTextSize, withLargeText } from './defineShots';

const RUTH = { sample: 'withToddler', path: '/cast/RUT/2' } as const;

async function openNarratorPicker(page) {
  await autoAssignRoles(page);
  await getRoleRow(page, 'Narrator').click();
}

async function pressStart(page) {
  await autoAssignRoles(page);
  await getButton(page, 'Start').click();
}

defineShots('casting', [
  { name: 'partial', ...RUTH, preparePage: (page) => assignRole(page, 'Ruth', 'Mira') },
  ...withEveryTextSize({ name: 'assigned', ...RUTH, preparePage: autoAssignRoles }),
  ...withLargeText({ name: 'picker', ...RUTH, preparePage: openNarratorPicker }),
  { name: 'long-names', ...RUTH, sample: 'longNames', preparePage: autoAssignRoles },
  { name: 'class', ...RUTH, sample: 'class', preparePage: autoAssignRoles },
  { name: 'class-picker', ...RUTH, sample: 'class', preparePage: openNarratorPicker },
  {
    name: 'attendance',
    ...RUTH,
    preparePage: async (page) => {
      await getButton(page, 'Who’s here?').click();
      await page.getByRole('checkbox', { name: 'Dad' }).click();
      await addGuest(page, 'Teta', 'Grown-up');
    },
  },
  ...withLargeText({ name: 'scenes', ...RUTH, preparePage: (page) => getButton(page, 'Scenes').click() }),
  { name: 'passages', sample: 'new', path: '/cast/GEN/19', preparePage: autoAssignRoles },
  { name: 'passage-question', sample: 'siblings', path: '/cast/GEN/19', preparePage: pressStart },
  { name: 'restart', ...RUTH, sample: 'paused', preparePage: pressStart },
  { name: 'not-installed', sample: 'new', path: '/cast/EXO/3' },
  ...withLargeText({ name: 'recast', ...buildStageLaunch('RUT', 2, 20), preparePage: openRecastSheet }),
]);
