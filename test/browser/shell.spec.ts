import { expect, getButton, launchApp, test } from './support/app';

test('a second tab explains itself, and opens the family once the first has closed', async ({ page, context }) => {
  await launchApp(page, { sample: 'new' });
  const secondPage = await context.newPage();
  await launchApp(secondPage);
  await expect(secondPage.getByText(/open in another tab/)).toBeVisible();
  await page.close();
  await getButton(secondPage, 'Try again').click();
  await expect(secondPage.getByRole('heading', { name: 'Tannous' })).toBeVisible();
});

test('an unknown link leads Home', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/missing' });
  await getButton(page, 'Home').click();
  await expect(page.getByTestId('streak')).toBeVisible();
});

test('a link opened before setup leads to setup', async ({ page }) => {
  await launchApp(page, { path: '/library' });
  await expect(page.getByLabel('Family name')).toBeVisible();
});
