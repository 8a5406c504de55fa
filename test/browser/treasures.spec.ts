import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { readBuiltPack, readPackIndex } from '../support/builtPacks';
import { expect, expectNoSeriousAxeViolations, getButton, launchApp, test, VIEWPORTS } from './support/app';
import { removeMember } from './support/settings';

const treasureCount = readPackIndex().flatMap(({ bookId }) => readBuiltPack(bookId).treasures).length;
// The `paused` sample finished Ruth 1 yesterday, and found these two in this order.
const [bread, barley, ...hiddenRuthTreasures] = readBuiltPack('RUT').treasures;
const BREAD_PATH = `/treasures?treasureId=${bread.id}`;

const getShowcase = (page) => page.getByTestId('treasure-showcase');
const getShowcaseTitle = (page) => getShowcase(page).getByRole('heading');

test('a new family sees an invitation, and a total that covers uninstalled books', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/treasures' });
  await expect(page.getByRole('status').getByText(`0 / ${treasureCount}`)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Choose a chapter').click();
  await expect(page).toHaveURL('/library');
});

test('a found treasure shows its note, finder and date', async ({ page }) => {
  await launchApp(page, { sample: 'paused', path: '/treasures' });
  await getButton(page, bread.name).click();
  await expect(getShowcase(page)).toContainText(bread.note);
  await expect(getShowcase(page)).toContainText(/Found by (Mom|Dad|Mira|Sam)/);
  await expect(getShowcase(page)).toContainText(format(subDays(new Date(), 1), 'MMMM d, yyyy'));
  await expectNoSeriousAxeViolations(page);
});

test('a linked treasure’s verse opens its chapter in the Library', async ({ page }) => {
  await launchApp(page, { sample: 'paused', path: BREAD_PATH });
  await page.getByRole('link', { name: 'Ruth 1:6' }).click();
  await expect(page).toHaveURL('/library?bookId=RUT&chapter=1');
  await expect(getShowcase(page)).toBeHidden();
});

test('the carousel moves by swipe and by button', async ({ page }) => {
  await launchApp(page, { sample: 'paused', path: BREAD_PATH });
  await page.getByTestId('treasure-carousel').hover({ position: { x: 40, y: 250 } });
  await page.mouse.down();
  await page.mouse.move(340, 250, { steps: 8 });
  // A drag that comes to rest has no velocity on release.
  await page.mouse.move(340, 250, { steps: 20 });
  await page.mouse.up();
  await expect(getShowcaseTitle(page)).toHaveText(barley.name);
  await getButton(page, 'Next treasure').click();
  await expect(getShowcaseTitle(page)).toHaveText(bread.name);
  await expect(getShowcase(page).getByTestId(`treasure-picture-${bread.id}`)).toBeInViewport({ ratio: 1 });
});

test('the book filter lists one book, whose hidden treasures reveal only the book', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await launchApp(page, { sample: 'paused', path: '/treasures' });
  await page.getByRole('radio', { name: /^Ruth, 2 of/ }).click();
  const hiddenTiles = getButton(page, /^Hidden treasure/);
  await expect(hiddenTiles).toHaveText(hiddenRuthTreasures.map(() => 'Ruth'));
  await hiddenTiles.first().click();
  await expect(getShowcase(page)).toContainText('hidden somewhere in Ruth');
  await expect(page.getByText(hiddenRuthTreasures[0].name)).toHaveCount(0);
});

test('a treasure named on a crowd’s line is found together', async ({ page }) => {
  const readings = [{ bookId: 'GEN', chapter: 11, daysAgo: 0 }];
  await launchApp(page, { sample: 'new', readings, path: '/treasures?treasureId=babel-bricks' });
  await expect(getShowcase(page)).toContainText('Found together');
});

test('a removed finder is credited as former', async ({ page }) => {
  await launchApp(page, { sample: 'paused', path: BREAD_PATH });
  const credit = await page.getByText(/^Found by /).textContent();
  const finderName = credit.replace('Found by ', '');
  await launchApp(page, { path: '/settings' });
  await removeMember(page, finderName);
  await expect(getButton(page, `Bring back ${finderName}`)).toBeVisible();
  await launchApp(page, { path: BREAD_PATH });
  await expect(getShowcase(page)).toContainText(`${credit} (former)`);
});

test('a found treasure keeps its picture after its book is deleted', async ({ page }) => {
  await launchApp(page, { sample: 'paused', path: '/settings' });
  await getButton(page, 'Books').click();
  await getButton(page, 'Delete Ruth').click();
  await getButton(page, 'Delete book').click();
  await expect(getButton(page, 'Get Ruth')).toBeVisible();

  await launchApp(page, { path: BREAD_PATH });
  await expect(getShowcaseTitle(page)).toHaveText(bread.name);
  const picture = getShowcase(page).getByTestId(`treasure-picture-${bread.id}`).locator('img');
  await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
