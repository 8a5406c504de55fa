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
  await getButton(page, 'Retry Exodus').click(AFTER_DOUBLE_TAP_INTERVAL);
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();
});

test('Cancel stops a download without an error', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/library' });
  await page.route(EXODUS_ZIP, () => {});
  await getButton(page, 'Get Exodus').click();
  await getButton(page, 'Cancel Exodus').click(AFTER_DOUBLE_TAP_INTERVAL);
  await expect(getButton(page, 'Get Exodus')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('checking for new books offers Update for a newer version', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/library' });
  await page.route('**/packs/index.json', async (route) => {
    const entries = await (await route.fetch()).json();
    entries.find(({ bookId }) => bookId === 'RUT').version += 1;
    await route.fulfill({ json: entries });
  });
  await getButton(page, 'Check for new books').click();
  await expect(getButton(page, /^Update /)).toHaveAccessibleName('Update Ruth');
});

test('resuming an abandoned reading asks before abandoning the open one', async ({ page }) => {
  await launchApp(page, { sample: 'abandoned', path: '/library?bookId=RUT' });
  await getButton(page, /^Resume/)
    .first()
    .click();
  await expect(page.getByRole('dialog', { name: 'Abandon Ruth 2?' })).toBeVisible();
  await getButton(page, 'Abandon reading').click();
  await expect(page).toHaveURL(/\/perform\?sessionId=/);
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

test('the chapter list fills without further input once its tab is shown', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await launchApp(page, { sample: 'new' });
  await openTab(page, 'Library');
  await expect(getButton(page, /^Chapter 50,/)).toBeAttached();
});

test('a tablet scrolls its book list to the selected book', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await launchApp(page, { sample: 'new', path: '/library?bookId=RUT' });
  await expect(page.getByTestId('book-RUT')).toBeInViewport({ ratio: 1 });
});

/** Runs in the page. Delays the query for read chapters until `releaseProgressQuery` is called. */
function delayProgressQuery() {
  const release = new Promise((resolve) => (window.releaseProgressQuery = resolve));
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = async function (message) {
    if (message.data?.source?.includes('FROM chapter_progress')) await release;
    postMessage.call(this, message);
  };
}

test('a book list that was scrolled stays there when the current book loads', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await launchApp(page, { sample: 'new' });
  await page.addInitScript(delayProgressQuery);
  await page.goto('/library');
  await getButton(page, /^Get all/).hover();
  await page.evaluate(() => window.releaseProgressQuery());
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();
  await expect(getButton(page, /^Get all/)).toBeInViewport();
});
