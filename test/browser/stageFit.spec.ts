import { readChapterLines } from '../support/builtPacks';
import { expect, getButton, launchApp, test, VIEWPORTS } from './support/app';
import { buildStageLaunch, getCurrentCard, getCurrentLine, getUpNext } from './support/stage';

async function advanceToVerse(page, bookId, chapter, verse) {
  const line = readChapterLines(bookId, chapter).find(({ verseRef }) => verseRef === `${bookId} ${chapter}:${verse}`);
  await launchApp(page, buildStageLaunch(bookId, chapter, line.index - 1));
  await getButton(page, 'Next').click();
  await expect(getCurrentLine(page)).toHaveText(line.text);
}

function measureOverflow(page) {
  return page.getByTestId('script-page').evaluate((node) => node.scrollHeight - node.clientHeight);
}

test.describe('on a small phone, a long last line with pronunciations', () => {
  test.use({ viewport: VIEWPORTS.smallPhone });
  test.beforeEach(async ({ page }) => {
    await advanceToVerse(page, 'RUT', 1, 22);
    await expect(page.getByTestId('curtain')).toBeVisible();
  });

  test('does not scroll', async ({ page }) => {
    await expect.poll(() => measureOverflow(page)).toBe(0);
  });

  test('is not covered by its toast', async ({ page }) => {
    await expect(async () => {
      const toast = await page.getByTestId('unlock-toast').boundingBox();
      const card = await getCurrentCard(page).boundingBox();
      expect(toast.y + toast.height).toBeLessThanOrEqual(card.y);
    }).toPass();
  });
});

test('Next returns a scrolled page to the start of the new line', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  // Lines 7 and 8 of this chapter both overflow at this text size.
  await launchApp(page, { ...buildStageLaunch('GEN', 17, 6), textScale: 2 });
  await getButton(page, 'Next').click();
  const getScrollOffset = () => page.getByTestId('script-page').evaluate((node) => node.scrollTop);
  await getCurrentLine(page).hover();
  await page.mouse.wheel(0, 1000);
  await expect.poll(getScrollOffset).toBeGreaterThan(0);
  await getButton(page, 'Next').click();
  await expect.poll(getScrollOffset).toBe(0);
  expect(await measureOverflow(page)).toBeGreaterThan(0);
});

test('Up next shows a long name whole on a small phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await launchApp(page, { ...buildStageLaunch('RUT', 1), sample: 'longNames' });
  const speaker = getUpNext(page).getByText('Grandmother Konstantinia');
  const measureClippedSize = (node) =>
    Math.max(node.scrollWidth - node.clientWidth, node.scrollHeight - node.clientHeight);
  expect(await speaker.evaluate(measureClippedSize)).toBeLessThanOrEqual(1);
});

test('a short line on the TV reaches the lower half of the stage', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await advanceToVerse(page, 'GEN', 1, 3);
  await getButton(page, 'TV mode').click();
  const script = await page.getByTestId('tv-script').boundingBox();
  const line = await getCurrentLine(page).boundingBox();
  expect(line.y + line.height).toBeGreaterThan(script.y + 0.6 * script.height);
});
