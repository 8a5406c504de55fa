import { expect, expectNoSeriousAxeViolations, getButton, launchApp, test } from './support/app';
import { advanceToLastLine, buildStageLaunch, closeCurtain } from './support/stage';

test('the Leaderboard shows the streaks and the achievements, and passes axe', async ({ page }) => {
  await launchApp(page, { path: '/leaderboard', sample: 'tannous' });
  await page.getByRole('radio', { name: 'All time' }).click();
  for (const name of [
    'Family streak: 3',
    'Longest streak: 7',
    'All of Ruth, unlocked',
    'All of Genesis, locked. Read every chapter. 6 / 50',
  ]) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await expectNoSeriousAxeViolations(page);
  await getButton(page, /^Mom, rank/).click();
  await getButton(page, 'Close').hover();
  await expectNoSeriousAxeViolations(page);
});

test('the week, the streak and the month turn over at midnight while on screen', async ({ page }) => {
  await page.clock.install({ time: '2026-02-28T23:30' });
  await launchApp(page, { path: '/leaderboard', sample: 'paused' });
  await expect(getButton(page, /^Mira, rank/)).toBeVisible();

  await page.clock.setSystemTime('2026-03-01T00:01');

  await expect(getButton(page, 'Mira, no points yet')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Family streak: 0' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'March 2026' })).toBeVisible();
});

test('the Curtain celebrates new achievements', async ({ page }) => {
  await launchApp(page, buildStageLaunch('RUT', 1, 30));
  await advanceToLastLine(page);
  await closeCurtain(page);
  await expect(page.getByTestId('curtain')).toContainText('First chapter');
});

test('the Leaderboard shows the points of a chapter that was read while it was hidden', async ({ page }) => {
  await launchApp(page, { ...buildStageLaunch('RUT', 1, 30), path: '/leaderboard' });
  const total = page.getByRole('heading', { name: /points together/ });
  await expect(total).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue').click();
  await advanceToLastLine(page);
  const resultTexts = await page.getByTestId('reader-result').allTextContents();
  const expectedTotal = resultTexts.reduce((sum, text) => sum + Number(/\+(\d+)/.exec(text)[1]), 0);
  await getButton(page, 'Home').click();
  await page.getByRole('link', { name: 'Leaderboard' }).click();
  expect(parseInt(await total.textContent())).toBe(expectedTotal);
});

test('an empty Leaderboard leads Home to read', async ({ page }) => {
  await launchApp(page, { sample: 'new' });
  await page.getByRole('link', { name: 'Leaderboard' }).click();
  await getButton(page, 'Read a chapter').click();
  await expect(getButton(page, 'Start reading')).toBeVisible();
});
