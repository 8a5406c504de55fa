import { shouldSkipBook } from '../support/builtPacks';
import { expect, getButton, launchApp, test } from './support/app';
import { autoAssignRoles, startReading } from './support/casting';
import { advanceToLastLine, closeCurtain } from './support/stage';

function countLoadedPictures(page) {
  return page
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
}

test('a downloaded book and its pictures survive a reload without another download', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/library?bookId=JDG&chapter=1' });
  await getButton(page, 'Get Judges').click();
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();

  const packRequestUrls = [];
  page.on('request', (request) => /\.zip|index\.json/.test(request.url()) && packRequestUrls.push(request.url()));
  await launchApp(page, { path: '/library?bookId=JDG&chapter=1' });
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();
  await expect.poll(() => countLoadedPictures(page)).toBeGreaterThan(1);
  expect(packRequestUrls).toEqual([]);
});

test('Tobit is downloaded and its first chapter is read to the Curtain', async ({ page }) => {
  test.skip(shouldSkipBook('TOB'));
  await launchApp(page, { sample: 'new', path: '/library?bookId=TOB&chapter=1' });
  await getButton(page, 'Get Tobit').click();
  await getButton(page, /^Chapter 1,/).click();
  await autoAssignRoles(page);
  await startReading(page);
  await advanceToLastLine(page);
  await closeCurtain(page);
  await expect(page.getByText('Tobit 1 is finished')).toBeVisible();
});
