import { expect, expectNoSeriousAxeViolations, getButton, launchApp, test, VIEWPORTS } from './support/app';

const EXODUS_ZIP = '**/packs/EXO-*.zip';

test('acceptance 8: Get while offline says so and leaves the book not installed', async ({ page, context }) => {
  await launchApp(page, { sample: 'new', path: '/library' });
  await context.setOffline(true);
  await getButton(page, 'Get Exodus').click();
  await expect(page.getByTestId('book-EXO')).toContainText('Offline – try later');
  await expect(getButton(page, 'Get Exodus')).toBeEnabled();
});

test('Retry installs a book whose first download was corrupt', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/library?bookId=EXO&chapter=1' });
  await page.route(EXODUS_ZIP, (route) => route.fulfill({ body: 'not a zip' }), { times: 1 });
  await getButton(page, 'Get Exodus').click();
  await expect(page.getByText('This book could not be installed')).toBeVisible();
  // The delay outlasts the double-tap guard, which Get and Retry share.
  await getButton(page, 'Retry Exodus').click({ delay: 400 });
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();
});

test('Cancel stops a download without an error', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/library' });
  await page.route(EXODUS_ZIP, () => {});
  await getButton(page, 'Get Exodus').click();
  await getButton(page, 'Cancel Exodus').click({ delay: 400 });
  await expect(getButton(page, 'Get Exodus')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a link to a chapter scrolls it into view', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/library?bookId=GEN&chapter=37' });
  await expect(getButton(page, /^Chapter 37,/)).toBeInViewport({ ratio: 0.9 });
});

test('a chapter leads to Role Assignment', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await launchApp(page, { sample: 'paused', path: '/library' });
  await getButton(page, /^Ruth, 1 of 4 chapters read/).click();
  await expect(page.getByText(/^Stopped at line 15 of/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, /^Chapter 3,/).click();
  await expect(page).toHaveURL('/cast/RUT/3');
});
