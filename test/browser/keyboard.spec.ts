import { expect, getButton, launchApp, test } from './support/app';
import { buildStageLaunch } from './support/stage';

test('Enter follows a link, and the focus enters its screen and returns to the link', async ({ page }) => {
  await launchApp(page, { sample: 'new' });
  const link = page.getByRole('link', { name: 'Leaderboard' });
  await link.press('Enter');
  await expect(getButton(page, 'Back')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(link).toBeFocused();
});

test('Space activates a radio, a checkbox, a switch and a tab', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/settings' });
  for (const [role, name] of [
    ['radio', 'On meeting days'],
    ['checkbox', 'Wed'],
    ['switch', 'One scene counts'],
  ] as const) {
    const control = page.getByRole(role, { name });
    await expect(control).not.toBeChecked();
    await control.press('Space');
    await expect(control).toBeChecked();
  }
  await getButton(page, 'Back').press('Space');
  await page.getByRole('tab', { name: 'Library' }).press('Space');
  await expect(page.getByRole('tab', { name: 'Library', selected: true })).toBeFocused();
});

test('a confirmation opens at its title, and the focus stays in the list whose row it removes', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/settings' });
  await getButton(page, 'Edit Mom').press('Enter');
  await getButton(page, 'Remove member').press('Enter');
  await expect(page.locator(':focus')).toHaveText('Remove Mom?');
  await getButton(page, 'Remove').press('Enter');
  await expect(getButton(page, 'Edit Mom')).toHaveCount(0);
  await expect(page.locator(':focus')).toContainText('Dad');
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Edit Dad')).toBeFocused();
});

test('the focus stays beside a control that becomes disabled', async ({ page }) => {
  await launchApp(page, buildStageLaunch('RUT', 1, 1));
  await getButton(page, 'Back').press('Enter');
  await expect(getButton(page, 'Back')).toBeDisabled();
  await expect(page.locator(':focus')).toContainText('Next');
});
