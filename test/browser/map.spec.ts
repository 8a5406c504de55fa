import type { Locator, Page } from '@playwright/test';
import { readBuiltPack } from '../support/builtPacks';
import { expect, expectNoSeriousAxeViolations, getButton, launchApp, openTab, test, VIEWPORTS } from './support/app';

test.use({ viewport: VIEWPORTS.tabletLandscape, hasTouch: true });

const getCanvas = (page: Page) => page.getByRole('group', { name: 'Map of the ancient world' });
const getPin = (page: Page, name: string) =>
  getCanvas(page).getByRole('button', { name: new RegExp(`^${name}( and \\d+ more)?$`) });
const selectFilter = (page: Page, title: string) => page.getByRole('radio', { name: title }).click();

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Shows Leviticus, whose three pins stay mounted, and returns a function that measures the zoom relative to now. */
async function openSparseMap(page: Page) {
  await launchApp(page, { sample: 'fullMap', path: '/map' });
  await selectFilter(page, 'Leviticus');
  await expect(getCanvas(page).getByRole('button')).toHaveCount(3);
  const getSpan = async () =>
    (await getCenter(getPin(page, 'Mount Sinai'))).y - (await getCenter(getPin(page, 'Canaan'))).y;
  // The camera moves a frame after each press. It first frames the pins, which then span most of the window.
  await expect.poll(getSpan).toBeGreaterThan(page.viewportSize().height / 2);
  const framedSpan = await getSpan();
  await getButton(page, 'Zoom out').click();
  await expect.poll(getSpan).toBeLessThan(framedSpan);
  const initialSpan = await getSpan();
  return async () => (await getSpan()) / initialSpan;
}

test('the buttons, the wheel, the keyboard, a double tap and a pinch each zoom', async ({ page }) => {
  const getZoom = await openSparseMap(page);
  const session = await page.context().newCDPSession(page);
  const dispatchTouchEvent = (type, spread?) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread ? [-1, 1].map((side, id) => ({ id, x: 590 + side * spread, y: 560 })) : [],
    });
  const zoomActions = {
    button: () => getButton(page, 'Zoom in').click(),
    wheel: () => page.mouse.move(590, 560).then(() => page.mouse.wheel(0, -300)),
    keyboard: () => getCanvas(page).press('+'),
    doubleTap: () => page.mouse.dblclick(590, 560),
    pinch: async () => {
      await dispatchTouchEvent('touchStart', 100);
      for (let spread = 110; spread <= 220; spread += 10) await dispatchTouchEvent('touchMove', spread);
      await dispatchTouchEvent('touchEnd');
    },
  };
  for (const [name, zoomIn] of Object.entries(zoomActions)) {
    await test.step(name, async () => {
      await zoomIn();
      await expect.poll(getZoom).toBeGreaterThan(1.5);
      expect((await getPin(page, 'Canaan').boundingBox()).width).toBeCloseTo(48);
      await selectFilter(page, 'Leviticus');
      await getButton(page, 'Zoom out').click();
      await expect.poll(getZoom).toBeCloseTo(1);
    });
  }
});

test('dragging a pin pans the map and does not open its card', async ({ page }) => {
  await launchApp(page, { sample: 'fullMap', path: '/map?placeId=jericho' });
  await getButton(page, 'Close').click();
  const start = await getCenter(getPin(page, 'Jericho'));
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 240, start.y, { steps: 12 });
  await page.mouse.up();

  await expect.poll(async () => (await getCenter(getPin(page, 'Jericho'))).x - start.x).toBeGreaterThan(190);
  await expect(page.getByRole('region')).toHaveCount(0);
});

test('an arrow key pans the map', async ({ page }) => {
  await launchApp(page, { sample: 'fullMap', path: '/map?placeId=jericho' });
  const start = await getCenter(getPin(page, 'Jericho'));
  await getCanvas(page).press('ArrowUp');
  await expect.poll(async () => (await getCenter(getPin(page, 'Jericho'))).y - start.y).toBeCloseTo(120, 0);
});

test('a place that was read shows its name, and its card leads to the Library', async ({ page }) => {
  await launchApp(page, { sample: 'paused' });
  await openTab(page, 'Map');
  await selectFilter(page, 'Ruth, 2 of 2 found');
  await expect(page.getByTestId('map-label')).toHaveText(['Moab', 'Bethlehem']);
  await getPin(page, 'Bethlehem').click();
  await expect(page.getByRole('region', { name: 'Bethlehem' })).toContainText(/found by \w+/);
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('link', { name: 'First named in Genesis 35' }).click();
  await expect(page.getByRole('button', { name: /^Chapter 35/ })).toBeInViewport();
});

test('a locked pin hides its name and leads to Get for its book', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/map' });
  await selectFilter(page, 'Leviticus, 0 of 3 found');
  await expect(getCanvas(page).getByRole('button')).toHaveText(['?', '?', '?']);
  await getPin(page, 'Undiscovered place').first().click();
  await expect(page.getByText('Read Leviticus to find this place.')).toBeVisible();

  await page.getByRole('link', { name: 'Open Leviticus' }).click();
  await expect(getButton(page, 'Get Leviticus').last()).toBeVisible();
});

test('a cluster opens when it is pressed', async ({ page }) => {
  await launchApp(page, { sample: 'fullMap', path: '/map' });
  await selectFilter(page, 'Ruth');
  await getButton(page, 'Zoom out').click({ clickCount: 3 });
  await getButton(page, 'Moab and 1 more').click();
  await expect(getButton(page, 'Bethlehem')).toBeVisible();
});

test('on a full map, no label is cut short or overlaps another', async ({ page }) => {
  await launchApp(page, { sample: 'fullMap', path: '/map?placeId=bethel', textScale: 2 });
  await expect.poll(() => page.getByTestId('map-label').count()).toBeGreaterThan(30);
  const faultyNames = await page.getByTestId('map-label').evaluateAll((labels) => {
    const hasOverlap = (first, second) =>
      first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom;
    const overlapsAnother = (label) =>
      labels.some(
        (other) => other !== label && hasOverlap(label.getBoundingClientRect(), other.getBoundingClientRect()),
      );
    return labels
      .filter((label) => label.scrollWidth > label.clientWidth || overlapsAnother(label))
      .map((label) => label.textContent);
  });
  expect(faultyNames).toEqual([]);
});

test('the list opens a place by keyboard, and Escape retraces the path', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await launchApp(page, { sample: 'paused', path: '/map' });
  await getButton(page, 'List').press('Enter');
  await expect(page.getByRole('region', { name: 'Places' })).toBeFocused();
  await expectNoSeriousAxeViolations(page);
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('heading', { name: 'Bethlehem' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('region', { name: 'Places' })).toBeFocused();
  await expect(getButton(page, 'Zoom in')).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'List')).toBeFocused();
});

test('with motion on, choosing a journey flies to it and traces it to the end', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await launchApp(page, { sample: 'paused', path: '/map?placeId=ur' });
  await getButton(page, 'Close').click();
  await getButton(page, 'Journeys').click();
  await getButton(page, 'Ruth’s journey').click();

  await expect(getButton(page, 'Bethlehem')).toBeInViewport();
  await expect(getCanvas(page).locator('path').last()).toHaveCSS('stroke-dashoffset', '0px');
});

test('only a journey with found stops is drawn', async ({ page }) => {
  await launchApp(page, { sample: 'paused', path: '/map' });
  await expect(page.locator('svg', { has: page.getByTestId('journey-ruth') }).first()).toBeVisible();
  await expect(page.getByTestId('journey-abraham')).toHaveCount(0);
});

test('a pinch opens a cluster once the fingers lift', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/map' });
  const cluster = getButton(page, /^\d+ undiscovered places/i).first();
  const clusterName = await cluster.getAttribute('aria-label');
  const { x, y } = await cluster.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x, y: y + offset })),
    });

  await sendTouches('touchStart', [-40, 40]);
  for (let spread = 50; spread <= 160; spread += 10) await sendTouches('touchMove', [-spread, spread]);
  await sendTouches('touchEnd', []);

  await expect(getButton(page, clusterName)).toHaveCount(0);
});

test('a pin stands at its position on the art', async ({ page }) => {
  await openSparseMap(page);
  const place = readBuiltPack('LEV').places.find(({ name }) => name === 'Mount Sinai');
  // The overview has two tiles a side.
  const firstTile = await getCanvas(page).locator('img').first().boundingBox();
  const pin = await getCenter(getPin(page, place.name));
  expect((pin.x - firstTile.x) / (2 * firstTile.width)).toBeCloseTo(place.x);
  expect((pin.y - firstTile.y) / (2 * firstTile.height)).toBeCloseTo(place.y);
});
