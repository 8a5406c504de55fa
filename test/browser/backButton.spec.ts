import { pressBackButton } from './support/accessibility';
import { expect, expectNoSeriousAxeViolations, getButton, launchApp, openTab, test } from './support/app';
import { addGuest, autoAssignRoles, getTopDialog, startReading } from './support/casting';
import { buildStageLaunch } from './support/stage';

async function pressBackAndKeepEditing(page) {
  await pressBackButton(page);
  await getButton(page, 'Keep editing').click();
}

test('back closes the reading menu, pauses the reading, and leaves the app from Home', async ({ page }) => {
  await launchApp(page, buildStageLaunch('RUT', 1, 3));
  await getButton(page, 'Reading menu').click();
  await expect(getTopDialog(page)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await pressBackButton(page);
  await expect(getTopDialog(page)).toBeHidden();
  await pressBackButton(page);
  await expect(getButton(page, 'Continue')).toBeVisible();
  expect(await pressBackButton(page)).toBe(false);
});

test('back closes the panel of the shown tab only, and then goes Home', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/map?placeId=ur' });
  await expect(getButton(page, 'Close')).toBeVisible();
  await openTab(page, 'Library');
  await getButton(page, /^Ruth,/).click();
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();
  await pressBackButton(page);
  await expect(getButton(page, /^Genesis,/)).toBeVisible();
  await pressBackButton(page);
  await expect(page.getByTestId('streak')).toBeVisible();
});

test('back asks before it discards the names typed at first launch', async ({ page }) => {
  await launchApp(page);
  await page.getByLabel('Family name').fill('Haddad');
  await pressBackAndKeepEditing(page);
  await expect(page.getByLabel('Family name')).toHaveValue('Haddad');
  await pressBackButton(page);
  await getButton(page, 'Discard').click();
  await expect(page.getByLabel('Family name')).toBeEmpty();
  expect(await pressBackButton(page)).toBe(false);
});

test('back asks before it discards a new family name', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/settings' });
  await getButton(page, 'Rename family').click();
  await page.getByLabel('Family name').fill('Haddad');
  await expectNoSeriousAxeViolations(page);
  await pressBackAndKeepEditing(page);
  await expect(page.getByLabel('Family name')).toHaveValue('Haddad');
});

test('back asks before it discards a guest, and Start does not ask', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/cast/RUT/2' });
  await getButton(page, 'Who’s here?').click();
  await addGuest(page, 'Teta', 'Grown-up');
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Done').click();
  await pressBackAndKeepEditing(page);
  await autoAssignRoles(page);
  await startReading(page);
});
