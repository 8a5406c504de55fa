import { shouldSkipBook } from '../support/builtPacks';
import {
  AFTER_DOUBLE_TAP_INTERVAL,
  expect,
  expectNoSeriousAxeViolations,
  getButton,
  launchApp,
  openTab,
  test,
  VIEWPORTS,
} from './support/app';
import { fillSetupForm } from './support/setupForm';
import { failNextStatement } from './support/sqlFaults';

test.beforeEach(({ page }) => launchApp(page));

test('acceptance 1: setup leads to Home with streak 0 and a Library of 9 books', async ({ page }) => {
  await fillSetupForm(page, 'Tannous', ['Mira', 'Sam']);
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Create family').click();
  await expect(page.getByTestId('streak')).toHaveText('0');

  test.skip(shouldSkipBook('TOB'));
  await openTab(page, 'Library');
  await expect(page.getByTestId(/^book-/)).toHaveCount(9);
});

test('an empty form shows an error beside each field', async ({ page }) => {
  await page.getByLabel('Family name').fill('   ');
  await getButton(page, 'Create family').click();
  await expect(page.getByRole('alert')).toContainText(['Enter a family name.', 'Add at least one member.']);
  await expect(page.getByLabel('Family name')).toBeFocused();
});

test('names over the length limit are refused and stay in their fields', async ({ page }) => {
  await page.getByLabel('Family name').fill('F'.repeat(41));
  await page.getByLabel('Member name').fill('M'.repeat(25));
  await getButton(page, 'Create family').click();
  await expect(page.getByRole('alert')).toContainText(['Use 40 characters or fewer.', 'Use 24 characters or fewer.']);
  await expect(page.getByLabel('Member name')).toHaveValue('M'.repeat(25));
});

test('a member name that differs only in case and spacing is refused', async ({ page }) => {
  await fillSetupForm(page, 'Tannous', ['Mira', ' mira ']);
  await expect(page.getByRole('alert')).toContainText('Someone already has that name');
  await expect(getButton(page, /^Edit/)).toHaveCount(1);
});

test('a member who was typed but not added joins the family', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await fillSetupForm(page, 'Tannous', ['Mira']);
  await page.getByLabel('Member name').fill('مريم');
  await getButton(page, 'Create family').click();
  await expect(page.getByRole('heading', { name: 'Today’s cast' })).toBeVisible();
  await expect(page.getByText('مريم')).toBeVisible();
});

test('a double tap on Add member adds one member and shows no error', async ({ page }) => {
  await page.getByLabel('Member name').fill('Mira');
  await getButton(page, 'Add member').dblclick();
  await expect(getButton(page, /^Edit/)).toHaveCount(1);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a failed write is reported, and the same form can be submitted again', async ({ page }) => {
  await fillSetupForm(page, 'Tannous', ['Mira']);
  await failNextStatement(page, 'Tannous');
  await getButton(page, 'Create family').click();
  await expect(page.getByRole('alert')).toContainText('That couldn’t be saved');
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Create family').click(AFTER_DOUBLE_TAP_INTERVAL);
  await expect(page.getByRole('heading', { name: 'Tannous' })).toBeVisible();
});

test.describe('member editor', () => {
  test.beforeEach(async ({ page }) => {
    await fillSetupForm(page, 'Tannous', ['Mira']);
    await getButton(page, 'Edit Mira').click();
    await expect(getButton(page, 'Close')).toBeInViewport();
  });

  test('saves a changed name', async ({ page }) => {
    await expectNoSeriousAxeViolations(page);
    await page.getByRole('dialog').getByLabel('Member name').fill('Miriam');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Edit Miriam')).toBeVisible();
  });

  test('keeps an edit when the layout changes', async ({ page }) => {
    await page.getByRole('dialog').getByLabel('Member name').fill('Miriam');
    await page.setViewportSize(VIEWPORTS.tabletPortrait);
    await expect(page.getByRole('heading', { name: 'Tentlight' })).toHaveCSS('font-size', '52px');
    await expect(page.getByRole('dialog').getByLabel('Member name')).toHaveValue('Miriam');
  });

  test('stays on screen when the window becomes shorter than it', async ({ page }) => {
    await page.setViewportSize(VIEWPORTS.tabletPortrait);
    await expect.poll(async () => (await getButton(page, 'Close').boundingBox()).y).toBeGreaterThan(400);
    await page.setViewportSize(VIEWPORTS.phoneLandscape);
    await expect(getButton(page, 'Close')).toBeInViewport();
  });

  test('asks before Escape discards an edit', async ({ page }) => {
    await page.getByRole('dialog').getByLabel('Member name').fill('Miriam');
    await page.keyboard.press('Escape');
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getButton(page, 'Edit Mira')).toBeVisible();
  });
});
