import { readBuiltPack, readChapterLines } from '../support/builtPacks';
import { expect, expectNoSeriousAxeViolations, getButton, launchApp, openTab, test, VIEWPORTS } from './support/app';
import { autoAssignRoles, startReading } from './support/casting';
import { advanceToLastLine, buildStageLaunch, closeCurtain, getCurrentCard, getCurrentLine } from './support/stage';

const genesisLines = readChapterLines('GEN', 1);
const ruthLines = readChapterLines('RUT', 1);

async function swipeHorizontally(page, startX, endX) {
  await page.mouse.move(startX, 150);
  await page.mouse.down();
  await page.mouse.move(endX, 150, { steps: 8 });
  await page.mouse.up();
}

test('each input moves exactly one line', async ({ page }) => {
  await launchApp(page, { sample: 'new' });
  const steps = [
    ['Start', () => getButton(page, 'Start reading').click(), 0],
    ['Next', () => getButton(page, 'Next').click(), 1],
    ['Space on the focused Next', () => page.keyboard.press('Space'), 2],
    ['tap', () => getCurrentLine(page).click(), 3],
    ['Space', () => page.keyboard.press('Space'), 4],
    ['ArrowRight', () => page.keyboard.press('ArrowRight'), 5],
    ['swipe left', () => swipeHorizontally(page, 320, 80), 6],
    ['swipe right', () => swipeHorizontally(page, 80, 320), 5],
    ['ArrowLeft', () => page.keyboard.press('ArrowLeft'), 4],
    ['Back', () => getButton(page, 'Back').click(), 3],
  ];
  for (const [name, performInput, expectedIndex] of steps) {
    await performInput();
    await expect(getCurrentLine(page), name).toHaveText(genesisLines[expectedIndex].text);
  }
});

test('rapid presses of Next each advance', async ({ page }) => {
  await launchApp(page, buildStageLaunch('GEN', 1));
  await getButton(page, 'Next').click({ clickCount: 5 });
  await expect(getCurrentLine(page)).toHaveText(genesisLines[5].text);
});

test('past and coming lines stay in script order after moves in both directions', async ({ page }) => {
  await launchApp(page, buildStageLaunch('GEN', 1));
  await getButton(page, 'Next').click({ clickCount: 7 });
  await getButton(page, 'Back').click();
  await expect(getCurrentLine(page)).toHaveText(genesisLines[6].text);
  const expectedTexts = genesisLines.slice(4, 12).map(({ text }) => text);
  await expect(page.getByTestId('script-page').getByText(/\w/)).toContainText(expectedTexts);
});

test('the current line holds a steady position', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await launchApp(page, buildStageLaunch('GEN', 1));
  const offsets = new Set();
  for (let lineIndex = 1; lineIndex <= 8; lineIndex++) {
    await getButton(page, 'Next').click();
    offsets.add((await getCurrentCard(page).boundingBox()).y);
  }
  expect(offsets.size).toBe(1);
});

test('acceptance 3: the last line completes the chapter, with 10 points and 1 per line for each reader', async ({
  page,
}) => {
  await launchApp(page, buildStageLaunch('GEN', 1));
  await advanceToLastLine(page);
  await expect(getCurrentLine(page)).toHaveText(genesisLines.at(-1).text);

  const resultTexts = await page.getByTestId('reader-result').allTextContents();
  const results = resultTexts.map((text) => /(\d+) lines? · \+(\d+)/.exec(text).slice(1).map(Number));
  expect(results.map(([lineCount, points]) => points - lineCount)).toEqual([10, 10, 10, 10]);
  expect(results.reduce((sum, [lineCount]) => sum + lineCount, 0)).toBe(genesisLines.length);

  await getButton(page, 'Home').click();
  await expect(page.getByText(/^1 of \d+ chapters$/)).toBeVisible();
});

test('acceptance 4: a chapter on the day after the last one extends the streak', async ({ page }) => {
  await launchApp(page, { sample: 'tannous' });
  await getButton(page, 'Start reading').click();
  await advanceToLastLine(page);
  await closeCurtain(page);
  await expect(page.getByTestId('curtain')).toContainText('Streak 3 → 4 days');
  await getButton(page, 'Home').click();
  await expect(page.getByTestId('streak')).toHaveText('4');
});

test('acceptance 5: a chapter after missed days restarts the streak and keeps the longest', async ({ page }) => {
  const readings = [5, 4, 3].map((daysAgo, index) => ({ bookId: 'GEN', chapter: index + 4, daysAgo }));
  await launchApp(page, { sample: 'new', readings });
  await expect(page.getByTestId('streak')).toHaveText('0');
  await getButton(page, 'Start reading').click();
  await advanceToLastLine(page);
  await getButton(page, 'Home').click();
  await expect(page.getByTestId('streak')).toHaveText('1');
  await launchApp(page, { path: '/leaderboard' });
  await expect(page.getByRole('img', { name: 'Longest streak: 3' })).toBeVisible();
});

test('acceptance 7: Continue reopens the same line with the same readers after a relaunch', async ({ page }) => {
  await launchApp(page, buildStageLaunch('RUT', 1, 13));
  await getButton(page, 'Next').click();
  const expectedCard = await getCurrentCard(page).textContent();
  await getButton(page, 'Save and exit').click();
  await expect(getButton(page, 'Continue')).toBeVisible();

  await launchApp(page);
  await getButton(page, 'Continue').click();
  await expect(getCurrentLine(page)).toHaveText(ruthLines[14].text);
  await expect(getCurrentCard(page)).toHaveText(expectedCard);
});

test('reloading the Performance screen resumes at the same line', async ({ page }) => {
  await launchApp(page, { ...buildStageLaunch('GEN', 1, genesisLines.length - 3), path: '/' });
  await getButton(page, 'Continue').click();
  await advanceToLastLine(page);
  await page.reload();
  await expect(getCurrentLine(page)).toHaveText(genesisLines.at(-1).text);
});

test('a reload straight after a burst of presses loses none of them', async ({ page }) => {
  await launchApp(page, buildStageLaunch('RUT', 1, 1));
  await getButton(page, 'Next').evaluate((button: HTMLElement) => {
    for (let pressCount = 0; pressCount < 20; pressCount++) button.click();
  });
  await page.reload();
  await expect(getCurrentLine(page)).toHaveText(ruthLines[21].text);
});

test('one toast gathers the finds of a line, clear of the line', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  const lineIndex = ruthLines.findIndex((line) => line.unlockIds.length > 0);
  await launchApp(page, buildStageLaunch('RUT', 1, lineIndex - 1));
  await getButton(page, 'Next').click();

  const toast = page.getByTestId('unlock-toast');
  await expect(toast).toContainText(/New place unlocked: Bethlehem.*Also .*Moab/);
  const toastBox = await toast.boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan((await getCurrentCard(page).boundingBox()).y);
});

test('a find on the first line has its toast', async ({ page }) => {
  const { chapter } = readBuiltPack('GEN').lines.find(({ index, unlockIds }) => index === 0 && unlockIds.length > 0);
  await launchApp(page, { sample: 'new', path: `/cast/GEN/${chapter}` });
  await autoAssignRoles(page);
  await startReading(page);
  await expect(page.getByTestId('unlock-toast')).toBeVisible();
});

test('acceptance 6: a line unlocks a place with a toast and a named pin, and only once', async ({ page }) => {
  const lineIndex = ruthLines.findIndex((line) => line.unlockIds.includes('bethlehem'));
  const toast = page.getByTestId('unlock-toast');
  const showRuthPlaces = (foundCount) => page.getByRole('radio', { name: `Ruth, ${foundCount} of 2 found` }).click();

  await test.step('the place is locked', async () => {
    await launchApp(page, { ...buildStageLaunch('RUT', 1, lineIndex - 1), path: '/map' });
    await showRuthPlaces(0);
    await expect(getButton(page, 'Undiscovered place')).toHaveCount(2);
  });
  await test.step('reading the line shows a toast', async () => {
    await openTab(page, 'Home');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Next').click();
    await expect(toast).toContainText('New place unlocked: Bethlehem');
    await advanceToLastLine(page);
    await getButton(page, 'Home').click();
  });
  await test.step('the pin shows the name', async () => {
    await openTab(page, 'Map');
    await showRuthPlaces(2);
    await expect(page.getByTestId('map-label')).toHaveText(['Moab', 'Bethlehem']);
  });
  await test.step('rereading adds no unlock', async () => {
    await launchApp(page, { path: '/cast/RUT/1' });
    await autoAssignRoles(page);
    await startReading(page);
    await advanceToLastLine(page);
    expect(await page.getByText(/unlocked|new find/).count()).toBe(0);
    await getButton(page, 'Home').click();
    await expect(page.getByText('2 places found')).toBeVisible();
  });
});

test('a find on the Curtain leads to its place on the map', async ({ page }) => {
  await launchApp(page, buildStageLaunch('RUT', 1, ruthLines.length - 2));
  await advanceToLastLine(page);
  await closeCurtain(page);
  await getButton(page, /^Bethlehem/).click();
  await expect(page).toHaveURL(/\/map\?placeId=bethlehem/);
});

test.describe('at the end of a scene', () => {
  const nextSceneLine = ruthLines.find((line) => line.illustrationId !== ruthLines[0].illustrationId);
  const launch = buildStageLaunch('RUT', 1, nextSceneLine.index - 1);

  test('stopping warns about the streak, and resumes at the next scene', async ({ page }) => {
    await launchApp(page, { ...launch, readings: [{ bookId: 'GEN', chapter: 1, daysAgo: 1 }, ...launch.readings] });
    await getButton(page, 'Stop here').click();
    await expect(page.getByText(/to keep your 1-day streak/)).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Stop for now').click();
    await getButton(page, 'Continue').click();
    await expect(getCurrentLine(page)).toHaveText(nextSceneLine.text);
    await expect(page.getByText('Where the story stood')).toBeVisible();
  });
});

test('a chip opens the meaning of a word without advancing', async ({ page }) => {
  const { lines, words } = readBuiltPack('RUT');
  const entry = words.find(({ meaning }) => meaning);
  const line = lines.find((candidate) => candidate.words?.includes(entry.word));
  await launchApp(page, buildStageLaunch('RUT', line.chapter, line.index));
  await getButton(page, `What does “${entry.word}” mean?`).click();
  await expect(page.getByText(entry.meaning)).toBeVisible();
  await expect(getCurrentLine(page)).toHaveText(line.text);
});

test('the screen is held awake during an untouched reading, and released at Home', async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount++;
      return Object.assign(new EventTarget(), { release: async () => window.wakeLockCount-- });
    };
  });
  const getWakeLockCount = () => page.evaluate(() => window.wakeLockCount);
  await launchApp(page, buildStageLaunch('GEN', 1));
  await expect(getCurrentLine(page)).toBeVisible();
  await page.clock.fastForward('05:00');
  expect(await getWakeLockCount()).toBe(1);
  await getButton(page, 'Save and exit').click();
  await expect.poll(getWakeLockCount).toBe(0);
});

test('the stage, the TV help and the Curtain pass axe', async ({ page }) => {
  await launchApp(page, buildStageLaunch('RUT', 1, ruthLines.length - 2));
  await advanceToLastLine(page);
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'TV mode').click();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Reading menu').click();
  await getButton(page, 'Show it on a TV').click();
  await getButton(page, 'Open the TV window').hover();
  await expectNoSeriousAxeViolations(page);
  await page.keyboard.press('Escape');
  await closeCurtain(page);
  await expectNoSeriousAxeViolations(page);
});

test.describe('the next line, rendered ahead', () => {
  async function openLineBeforeSceneBreak(page) {
    const sceneStartIndex = genesisLines.findIndex((line) => line.illustrationId !== genesisLines[0].illustrationId);
    await launchApp(page, buildStageLaunch('GEN', 1, sceneStartIndex - 2));
    await expect(page.getByText('End of the scene')).toBeAttached();
    return genesisLines[sceneStartIndex - 1];
  }

  test('is hidden from a screen reader', async ({ page }) => {
    const nextLine = await openLineBeforeSceneBreak(page);
    expect(await page.getByTestId('script-page').ariaSnapshot()).not.toContain(nextLine.text);
  });

  test('comes into view only after Next', async ({ page }) => {
    await openLineBeforeSceneBreak(page);
    await expect(page.getByText('End of the scene')).not.toBeInViewport();
    await getButton(page, 'Next').click();
    await expect(page.getByText('End of the scene')).toBeInViewport();
  });

  test('adds its controls to the tab order only after Next', async ({ page }) => {
    await openLineBeforeSceneBreak(page);
    const stopButton = page.getByTestId('script-page').getByRole('button', { name: /^Stop/, includeHidden: true });
    await expect(stopButton).toHaveAttribute('tabindex', '-1');
    await getButton(page, 'Next').click();
    await expect(stopButton).toHaveAttribute('tabindex', '0');
  });
});
