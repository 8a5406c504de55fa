import { expect, getButton, launchApp, test } from './support/app';

function countLoadedPictures(page) {
  return page
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
}

test('a downloaded book and its pictures survive a reload without another download', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/library?bookId=TOB&chapter=1' });
  await getButton(page, 'Get Tobit').click();
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();

  const packRequestUrls = [];
  page.on('request', (request) => /\.zip|index\.json/.test(request.url()) && packRequestUrls.push(request.url()));
  await launchApp(page, { path: '/library?bookId=TOB&chapter=1' });
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();
  await expect.poll(() => countLoadedPictures(page)).toBeGreaterThan(1);
  expect(packRequestUrls).toEqual([]);
});
