import {
  AFTER_DOUBLE_TAP_INTERVAL,
  expect,
  expectNoSeriousAxeViolations,
  getButton,
  launchApp,
  test,
  VIEWPORTS,
} from './support/app';
import { removeMember } from './support/settings';
import { fillSetupForm } from './support/setupForm';

const newFamily = { path: '/settings', sample: 'new' } as const;
const familyWithHistory = { path: '/settings', sample: 'paused' } as const;

test('acceptance 11: a deleted member with past results is shown as former', async ({ page }) => {
  await launchApp(page, familyWithHistory);
  await removeMember(page, 'Mira');
  await expect(getButton(page, 'Edit Mira')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await page.getByRole('link', { name: 'Leaderboard' }).click();
  await expect(getButton(page, /^Mira \(former\), rank/)).toBeVisible();
});

test('a former member can be brought back', async ({ page }) => {
  await launchApp(page, familyWithHistory);
  await removeMember(page, 'Mira');
  await getButton(page, 'Bring back Mira').click();
  await expect(getButton(page, 'Edit Mira')).toBeVisible();
});

test('a new name, a new member and the text size outlast a relaunch', async ({ page }) => {
  await launchApp(page, newFamily);
  await getButton(page, 'Rename family').click();
  await page.getByLabel('Family name').fill('Haddad');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add member').click();
  await page.getByLabel('Member name').fill('Teta');
  await getButton(page, 'Save').click();
  await getButton(page, 'Text size').click();
  await getButton(page, 'Larger text').click();
  await expect(page.getByText('Can everyone read this line?')).toHaveCSS('font-size', '19.8px');

  await page.reload();

  await expect(getButton(page, 'Export')).toContainText('Haddad');
  await expect(getButton(page, 'Edit Teta')).toBeVisible();
  await expect(getButton(page, 'Text size')).toContainText('110%');
});

test('a second group has its own streak, and can be left and deleted', async ({ page }) => {
  await launchApp(page, familyWithHistory);
  await getButton(page, 'Add a group').click();
  await fillSetupForm(page, 'Class', ['Cyril']);
  await getButton(page, 'Create family').click();
  await expect(page.getByTestId('streak')).toHaveText('0');

  await getButton(page, 'Settings').click();
  await getButton(page, 'Switch to Tannous').click();
  await expect(page.getByTestId('streak')).toHaveText('1');

  await getButton(page, 'Settings').click(AFTER_DOUBLE_TAP_INTERVAL);
  await getButton(page, 'Delete Class').click();
  await getButton(page, 'Delete group').click();
  await expect(page.getByText('Class', { exact: true })).toHaveCount(0);
});

test('leaving a half-typed group asks first', async ({ page }) => {
  await launchApp(page, newFamily);
  await getButton(page, 'Add a group').click();
  await page.getByLabel('Family name').fill('Class');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Export')).toBeVisible();
});

test('a Sunday group keeps its streak all week', async ({ page }) => {
  await page.clock.install({ time: '2026-03-05T12:00' });
  await launchApp(page, { sample: 'new', readings: [{ bookId: 'RUT', chapter: 1, daysAgo: 4 }] });
  await expect(page.getByTestId('streak')).toHaveText('0');
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'On meeting days' }).click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('streak')).toHaveText('1');
  await expect(page.getByText('Next meeting: Sunday')).toBeVisible();
});

test('a book can be deleted and installed again', async ({ page }) => {
  await launchApp(page, newFamily);
  await getButton(page, 'Books').click();
  await getButton(page, 'Delete Ruth').click();
  await getButton(page, 'Delete book').click();
  await getButton(page, 'Get Ruth').click();
  await expect(getButton(page, 'Delete Ruth')).toBeVisible();
});

test('Settings and its overlays pass axe', async ({ page }) => {
  await launchApp(page, newFamily);
  await page.getByRole('radio', { name: 'On meeting days' }).click();
  await expectNoSeriousAxeViolations(page);
  for (const name of ['Text size', 'Books', 'About', 'Erase all data']) {
    await getButton(page, name).click();
    await getButton(page, /^(Close|Cancel)$/).hover();
    await expectNoSeriousAxeViolations(page);
    await page.keyboard.press('Escape');
  }
});

test('on a phone in landscape, the Erase dialog shows its buttons without scrolling', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await launchApp(page, newFamily);
  await getButton(page, 'Erase all data').click();
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
});
