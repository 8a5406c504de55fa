import { findLineNote } from '../../rules/casting';
import { readBuiltPack, readChapterLines } from '../support/builtPacks';
import { expect, getButton, launchApp, test, VIEWPORTS } from './support/app';
import { advanceToLastLine, buildStageLaunch, closeCurtain, getCurrentLine, openTvWindow } from './support/stage';

const genesis = readBuiltPack('GEN');
const lines = readChapterLines('GEN', 1);
const secondSceneIndex = lines.findIndex((line) => line.illustrationId !== lines[0].illustrationId);

function getScenePicture(page, line) {
  const { alt } = genesis.scenes.find(({ id }) => id === line.illustrationId);
  return page.getByTestId('scene-picture').getByRole('img', { name: alt });
}

async function expectScriptLeftOfPicture(page) {
  const scriptBox = await page.getByTestId('tv-script').boundingBox();
  const pictureBox = await page.getByTestId('scene-picture').boundingBox();
  expect(scriptBox.x + scriptBox.width).toBeLessThanOrEqual(pictureBox.x);
}

test.use({ viewport: VIEWPORTS.tabletLandscape });

test('acceptance 9: the split layout changes its picture at a scene boundary, forward and back', async ({ page }) => {
  await launchApp(page, buildStageLaunch('GEN', 1, secondSceneIndex - 1));
  await getButton(page, 'TV mode').click();
  await expectScriptLeftOfPicture(page);
  await expect(getScenePicture(page, lines[0])).toBeVisible();
  await getButton(page, 'Next').click();
  await expect(getScenePicture(page, lines[secondSceneIndex])).toBeVisible();
  await expect(getScenePicture(page, lines[0])).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getScenePicture(page, lines[0])).toBeVisible();
});

test('the split layout works in portrait when the landscape lock is refused', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await launchApp(page, buildStageLaunch('GEN', 1));
  await getButton(page, 'TV mode').click();
  await expectScriptLeftOfPicture(page);
  for (const name of ['Next', 'Back', 'TV mode']) await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
});

test('a resumed reading remembers the toggle', async ({ page }) => {
  await launchApp(page, buildStageLaunch('GEN', 1));
  await getButton(page, 'TV mode').click();
  await getButton(page, 'Save and exit').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('tv-script')).toBeVisible();
});

test('resizing and toggling neither move the line nor add points', async ({ page }) => {
  await launchApp(page, buildStageLaunch('GEN', 1, lines.length - 3));
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await getButton(page, 'TV mode').click();
    await expect(getCurrentLine(page)).toHaveText(lines.at(-3).text);
  }
  await advanceToLastLine(page);
  const resultTexts = await page.getByTestId('reader-result').allTextContents();
  const totalPoints = resultTexts.reduce((sum, text) => sum + Number(/\+(\d+)/.exec(text)[1]), 0);
  expect(totalPoints).toBe(lines.length + 4 * 10);
});

test('a display that connects mid-reading follows the device, and disconnecting keeps the line', async ({ page }) => {
  await launchApp(page, buildStageLaunch('GEN', 1, secondSceneIndex - 1));
  const tvPage = await openTvWindow(page);
  await expect(page.getByText('Showing on the TV')).toBeVisible();
  await expect(getCurrentLine(tvPage)).toHaveText(lines[secondSceneIndex - 1].text);

  await getButton(page, 'Next').click();
  await expect(getCurrentLine(page)).toHaveText(lines[secondSceneIndex].text);
  await expect(getCurrentLine(tvPage)).toHaveText(lines[secondSceneIndex].text);
  await expect(getScenePicture(tvPage, lines[secondSceneIndex])).toBeVisible();

  await tvPage.close({ runBeforeUnload: true });
  await expect(getButton(page, 'TV mode')).toHaveAttribute('aria-pressed', 'false');
  await expect(getCurrentLine(page)).toHaveText(lines[secondSceneIndex].text);
});

test('the display runs from the title card to the Curtain and the idle card, with no controls', async ({ page }) => {
  await launchApp(page, buildStageLaunch('GEN', 1));
  const tvPage = await openTvWindow(page);
  await expect(tvPage.getByTestId('title-card')).toContainText(/Mom as .*Dad as .*Mira as .*Sam as /);
  await expect(tvPage.getByRole('button')).toHaveCount(0);
  await advanceToLastLine(page);
  await closeCurtain(page);
  await expect(tvPage.getByTestId('curtain')).toContainText('Well read!');
  await expect(tvPage.getByRole('button')).toHaveCount(0);
  await getButton(page, 'Home').click();
  await expect(tvPage.getByRole('heading', { name: 'Tannous' })).toBeVisible();
});

test('a render error on the display shows the idle card while the reading goes on', async ({ page }) => {
  await launchApp(page, buildStageLaunch('GEN', 1));
  const tvPage = await openTvWindow(page);
  await tvPage.evaluate(() => {
    const { setAttribute } = Element.prototype;
    Element.prototype.setAttribute = function (name, value) {
      if (this.closest('[data-testid="tv-script"]')) throw new Error('Injected render error');
      setAttribute.call(this, name, value);
    };
  });
  await getButton(page, 'Next').click();
  await expect(tvPage.getByRole('heading', { name: 'Tannous' })).toBeVisible();
  await expect(getCurrentLine(page)).toHaveText(lines[1].text);
});

test.describe('the last line of a passage for grown-ups', () => {
  const chapterLines = readChapterLines('GEN', 19);
  const isSensitive = (line) => findLineNote(genesis.notes, line) !== undefined;
  const line = chapterLines.find((candidate, index) => isSensitive(candidate) && !isSensitive(chapterLines[index + 1]));
  const lastWords = line.text.split(' ').slice(-4).join(' ');

  test.beforeEach(({ page }) => launchApp(page, buildStageLaunch('GEN', 19, line.index)));

  test('stays off the display as the current and as the previous line', async ({ page }) => {
    const tvPage = await openTvWindow(page);
    await expect(getCurrentLine(page)).toHaveText(line.text);
    await expect(tvPage.locator('body')).not.toContainText(lastWords);
    await getButton(page, 'Next').click();
    await expect(getCurrentLine(tvPage)).toHaveText(chapterLines[line.index + 1].text);
    await expect(tvPage.locator('body')).not.toContainText(lastWords);
  });

  test('shows in the split layout only between its reveal and the next line', async ({ page }) => {
    await getButton(page, 'TV mode').click();
    await expect(page.getByText('A grown-up reads this part.')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(lastWords);
    await getButton(page, 'Show the words').click();
    await expect(getCurrentLine(page)).toHaveText(line.text);
    await getButton(page, 'Next').click();
    await expect(page.locator('body')).not.toContainText(lastWords);
  });
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  /** Runs in the display's window. At the start of each fade, records whether the two pictures have loaded. */
  function recordFades() {
    window.fades = [];
    document.querySelector('[data-testid="scene-picture"]').addEventListener('transitionrun', ({ target }) => {
      const layers = [target.previousElementSibling, target];
      window.fades.push(layers.map((layer) => layer.querySelector('img').naturalWidth > 0));
    });
  }

  test('the display cross-fades between loaded pictures, forward and back', async ({ page }) => {
    await launchApp(page, buildStageLaunch('GEN', 1, secondSceneIndex - 1));
    const tvPage = await openTvWindow(page);
    await tvPage.evaluate(recordFades);
    const getFades = () => tvPage.evaluate(() => window.fades);
    await getButton(page, 'Next').click();
    await expect.poll(getFades).toHaveLength(1);
    await getButton(page, 'Back').click();
    await expect.poll(getFades).toEqual([
      [true, true],
      [true, true],
    ]);
  });
});
