import fs from 'node:fs';
import path from 'node:path';
import { expect, getButton, launchApp, openTab, test } from './support/app';
import { endGameEarly, pressButtons } from './support/games';
import { eraseAllData, exportFamily, importFile } from './support/settings';
import { advanceToLastLine, closeCurtain } from './support/stage';

/** A plain request for one of the app's own files, which a device has in its bundle. */
function isBundledFileRequest(request, baseURL) {
  const { protocol, origin, pathname, search } = new URL(request.url());
  if (protocol === 'blob:') return true;
  const isBundledFile = origin === baseURL && fs.existsSync(path.join('dev/dist', decodeURIComponent(pathname)));
  return isBundledFile && request.method() === 'GET' && (search === '' || request.isNavigationRequest());
}

test('a full tour requests nothing but the index and the pack that the host asks for', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  context.on('request', (request) => isBundledFileRequest(request, baseURL) || requests.push(request));
  page.on('websocket', (socket) => requests.push(socket));
  await launchApp(page, {
    sample: 'new',
    readings: [1, 2]
      .map((chapter) => ({ bookId: 'RUT', chapter, daysAgo: 1 }))
      .concat({ bookId: 'GEN', chapter: 1, daysAgo: 0, pauseAtLine: 35 }),
  });

  await test.step('read a chapter', async () => {
    await pressButtons(page, 'Continue');
    await advanceToLastLine(page);
    await closeCurtain(page);
    await pressButtons(page, 'Home');
  });
  await test.step('cast the next chapter', () => pressButtons(page, /^(Change|Choose) parts$/, 'Auto-assign', 'Back'));
  await test.step('open every tab and play a game', async () => {
    for (const name of ['Library', 'Map', 'Treasures', 'Games']) await openTab(page, name);
    await pressButtons(page, 'Bible Jeopardy, Play', 'Start', / for 300$/, 'Right');
    await endGameEarly(page);
    await pressButtons(page, 'Done');
  });
  await test.step('open the Leaderboard and Settings', async () => {
    await openTab(page, 'Home');
    await page.getByRole('link', { name: 'Leaderboard' }).click();
    await pressButtons(page, 'Back', 'Settings', 'Books', 'Close', 'About', 'Close');
  });
  await test.step('export, erase and import', async () => {
    const text = await exportFamily(page);
    await eraseAllData(page, 'Tannous');
    await importFile(page, text);
    await openTab(page, 'Library');
  });
  expect(requests.map((request) => request.url())).toEqual([]);

  await pressButtons(page, 'Get Judges', /^Judges/);
  await expect(getButton(page, /^Chapter 1,/)).toBeVisible();

  expect(requests.map((request) => `${request.method()} ${request.url()}`)).toEqual([
    expect.stringMatching(/^GET http:\/\/localhost:\d+\/packs\/index\.json$/),
    expect.stringMatching(/^GET http:\/\/localhost:\d+\/packs\/JDG-\d+\.zip$/),
  ]);
  for (const request of requests) {
    const headerNames = Object.keys(await request.allHeaders());
    expect(headerNames.filter((name) => /^(cookie|authorization|x-)/.test(name))).toEqual([]);
  }
});
