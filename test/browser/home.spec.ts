import { readChapterLines } from '../support/builtPacks';
import { expect, expectNoSeriousAxeViolations, getButton, launchApp, test, VIEWPORTS } from './support/app';
import { stallDatabase } from './support/sqlFaults';
import { advanceToLastLine } from './support/stage';

test('one tap starts the next unread chapter', async ({ page }) => {
  await launchApp(page, { sample: 'new' });
  await expect(page.getByText(/^Genesis 1 · about \d+ min$/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Start reading').click();
  await expect(page).toHaveURL(/\/perform\?sessionId=/);
});

test('a chapter with passages for grown-ups opens Role Assignment instead of starting', async ({ page }) => {
  await launchApp(page, { sample: 'new', readings: [{ bookId: 'GEN', chapter: 18, daysAgo: 0 }] });
  await expect(page.getByText('A note for grown-ups')).toBeVisible();
  await expect(getButton(page, 'Start reading')).toHaveCount(0);
  await getButton(page, 'Choose parts').click();
  await expect(page).toHaveURL('/cast/GEN/19');
  await expect(page.getByRole('switch', { name: 'Skip these passages' })).toBeVisible();
});

test('Continue reopens a paused reading', async ({ page }) => {
  await launchApp(page, { sample: 'paused' });
  await expect(page.getByText(/^Ruth 2 · \d+ min left$/)).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(page).toHaveURL(/\/perform\?sessionId=/);
});

test('the streak lapses at midnight while Home is open', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2026, 5, 10, 23, 59));
  await launchApp(page, { sample: 'paused' });
  await expect(page.getByTestId('streak')).toHaveText('1');
  await page.clock.setFixedTime(new Date(2026, 5, 11, 0, 1));
  await expect(page.getByTestId('streak')).toHaveText('0');
  await expect(page.getByText('Thursday morning')).toBeVisible();
});

test('the cast of a paused reading includes a child who holds no role', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await launchApp(page, {
    sample: 'withToddler',
    readings: [{ bookId: 'GEN', chapter: 1, daysAgo: 0, pauseAtLine: 3 }],
  });
  await expect(getButton(page, 'Continue')).toBeVisible();
  await expect(page.getByText('Lulu', { exact: true })).toBeVisible();
});

test('a tile and its tab have different accessible names', async ({ page }) => {
  await launchApp(page, { sample: 'new' });
  await expect(page.getByRole('link', { name: 'Library, 0 of 250 chapters' })).toBeVisible();
  await expect(page.getByLabel('Library', { exact: true })).toHaveRole('tab');
});

test('Continue is never shown for a reading that has just been finished', async ({ page }) => {
  const pauseAtLine = readChapterLines('RUT', 1).length - 2;
  await launchApp(page, { sample: 'new', readings: [{ bookId: 'RUT', chapter: 1, daysAgo: 0, pauseAtLine }] });
  await getButton(page, 'Continue').click();
  await advanceToLastLine(page);
  await stallDatabase(page);
  await getButton(page, 'Home').click();
  await expect(page.getByRole('heading', { name: 'Tannous' })).toBeVisible();
  await expect(getButton(page, 'Continue')).toHaveCount(0);
});

test('the tiles report a failed read', async ({ page }) => {
  await launchApp(page, { sample: 'new', readFault: { table: 'unlocks', outcome: 'rejected' } });
  await expect(page.getByRole('alert')).toContainText('This didn’t load');
  await expect(getButton(page, 'Try again')).toBeVisible();
});
