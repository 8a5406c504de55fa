import { expect, expectNoSeriousAxeViolations, getButton, launchApp, test } from './support/app';

test('a second tab explains itself, and opens the family once the first has closed', async ({ page, context }) => {
  await launchApp(page, { sample: 'new' });
  const secondPage = await context.newPage();
  await launchApp(secondPage);
  await expect(secondPage.getByText(/open in another tab/)).toBeVisible();
  await expectNoSeriousAxeViolations(secondPage);
  await page.close();
  await getButton(secondPage, 'Try again').click();
  await expect(secondPage.getByRole('heading', { name: 'Tannous' })).toBeVisible();
});

test('an unknown link leads Home', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/missing' });
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Home').click();
  await expect(page.getByTestId('streak')).toBeVisible();
});

test('a link to a missing item opens a fallback screen', async ({ page }) => {
  for (const [path, expectedButtonName] of [
    ['/library?bookId=MISSING&chapter=9', /^Genesis,/],
    ['/cast/MISSING/1', 'Open the Library'],
    ['/perform?sessionId=missing', 'Library'],
    ['/play/missing', /^Bible Jeopardy/],
    ['/map?placeId=missing', 'List'],
    ['/treasures?treasureId=missing&bookId=MISSING', 'Choose a chapter'],
  ] as const) {
    await launchApp(page, { sample: 'new', path });
    await expect(getButton(page, expectedButtonName)).toBeVisible();
  }
});

test('a link opened before setup leads to setup', async ({ page }) => {
  await launchApp(page, { path: '/library' });
  await expect(page.getByLabel('Family name')).toBeVisible();
});
