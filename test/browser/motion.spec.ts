// The other specs run under reduced motion.
import type { Locator, Page } from '@playwright/test';
import { expect, getButton, launchApp, test } from './support/app';
import { advanceToLastLine, getCurrentLine } from './support/stage';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const MAX_TAB_STOP_COUNT = 60;

async function activateByKeyboard(page: Page, control: Locator) {
  const element = await control.elementHandle();
  const hasFocus = () => element.evaluate((node) => node === document.activeElement);
  for (let count = 0; count < MAX_TAB_STOP_COUNT && !(await hasFocus()); count++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('a new family reads Ruth 1 by keyboard alone', async ({ page }) => {
  test.slow();
  await launchApp(page);
  await page.getByLabel('Family name').focus();
  await page.keyboard.type('Haddad\n');
  await expect(page.getByLabel('Member name')).toBeFocused();
  await page.keyboard.type('Mom\n');
  await expect(getButton(page, 'Edit Mom')).toBeVisible();
  await expect(page.getByLabel('Member name')).toBeFocused();
  await activateByKeyboard(page, getButton(page, 'Create family'));
  await activateByKeyboard(page, page.getByRole('tab', { name: 'Library' }));
  for (const name of [/^Ruth,/, /^Chapter 1,/, 'Auto-assign', 'Start']) {
    await activateByKeyboard(page, getButton(page, name));
  }
  await expect(getCurrentLine(page)).toContainText('In the days when the judges judged');
  await advanceToLastLine(page);
  await activateByKeyboard(page, getButton(page, 'Next'));
  await expect(page.getByText('Ruth 1 is finished')).toBeVisible();
  await activateByKeyboard(page, getButton(page, 'Home'));
  await expect(page.getByTestId('streak')).toHaveText('1');
});

/** Runs in the page. The returned array gains, on every frame, each pair of legible labels that overlap. */
function recordLabelOverlaps() {
  const overlaps = [];
  function checkFrame() {
    const labels = [...document.querySelectorAll('[data-testid="map-label"]')]
      .filter((label) => Number(getComputedStyle(label.parentElement).opacity) > 0.9)
      .map((label) => ({ name: label.textContent, box: label.getBoundingClientRect() }));
    for (const [index, { name, box }] of labels.entries()) {
      for (const { name: otherName, box: other } of labels.slice(0, index)) {
        const width = Math.min(box.right, other.right) - Math.max(box.left, other.left);
        const height = Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top);
        if (width > 1 && height > 1) overlaps.push([name, otherName]);
      }
    }
    requestAnimationFrame(checkFrame);
  }
  checkFrame();
  return overlaps;
}

test('map labels do not overlap during a fast zoom-out', async ({ page }) => {
  await launchApp(page, { sample: 'genesisMap', path: '/map?placeId=bethel' });
  await expect(page.getByTestId('map-label').first()).toBeVisible();
  const overlaps = await page.evaluateHandle(recordLabelOverlaps);
  await getButton(page, 'Zoom out').click({ clickCount: 4 });
  const distantLabel = page.getByTestId('map-label').getByText('Egypt', { exact: true });
  await expect(distantLabel.locator('..')).toHaveCSS('opacity', '1');
  expect(await overlaps.jsonValue()).toEqual([]);
});
