import { SAMPLE_FAMILIES } from '../../dev/sampleFamilies/samples';
import { readChapterLines } from '../support/builtPacks';
import {
  AFTER_DOUBLE_TAP_INTERVAL,
  expect,
  expectNoSeriousAxeViolations,
  getButton,
  launchApp,
  test,
  VIEWPORTS,
} from './support/app';
import { assignRole, autoAssignRoles, getRoleRow, getTopDialog, startReading } from './support/casting';
import { getCurrentLine } from './support/stage';

test('acceptance 2: Start is disabled until every role has a member', async ({ page }) => {
  await launchApp(page, { sample: 'siblings', path: '/cast/GEN/3' });
  const unassignedRoles = getButton(page, /, no reader yet$/);
  await expect(unassignedRoles).toHaveCount(5);
  for (const readerName of ['Mira', 'Sam', 'Mira', 'Sam']) {
    await unassignedRoles.last().click();
    await getButton(page, readerName).click();
  }
  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(page.getByText('Narrator still needs a reader')).toBeVisible();

  await autoAssignRoles(page);
  await expect(unassignedRoles).toHaveCount(0);
  await expect(getButton(page, 'Start')).toBeEnabled();
  await expectNoSeriousAxeViolations(page);
});

test('a 24-character name, Auto-assign and Start show in full at 200% text', async ({ page }) => {
  const widestName = 'Wwwwwwwwwwwwwwwwwwwwwwww';
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await launchApp(page, { sample: 'longNames', path: '/cast/RUT/2', textScale: 2 });
  await assignRole(page, 'Narrator', widestName);
  const labels = [
    getRoleRow(page, 'Narrator').getByText(widestName),
    page.getByText('Auto-assign', { exact: true }),
    page.getByText('Start', { exact: true }),
  ];
  for (const label of labels) {
    await label.scrollIntoViewIfNeeded();
    await expect(label).toBeInViewport({ ratio: 1 });
    expect(await label.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  }
});

test('the picker has a named button for each of 12 members, and a Close button', async ({ page }) => {
  await launchApp(page, { sample: 'smallClass', path: '/cast/RUT/2' });
  await getRoleRow(page, 'Boaz').click();
  for (const { name } of SAMPLE_FAMILIES.smallClass.members) await expect(getButton(page, name)).toHaveCount(1);
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Close').click();
  await expect(getTopDialog(page)).toBeHidden();
});

test('a role takes several readers, or Everyone', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/cast/RUT/2' });
  await getRoleRow(page, 'Narrator').click();
  await page.getByRole('switch', { name: 'Choose several' }).click();
  await page.getByRole('checkbox', { name: 'Mira' }).click();
  await page.getByRole('checkbox', { name: 'Dad' }).click();
  await getButton(page, 'Done').click();
  await assignRole(page, 'Boaz', 'Everyone');
  await expect(getRoleRow(page, 'Narrator')).toHaveAccessibleName('Narrator, Mira and Dad');
  await expect(getRoleRow(page, 'Boaz')).toHaveAccessibleName('Boaz, Everyone');
});

test('a reader’s share is a number as well as a color', async ({ page }) => {
  await launchApp(page, { sample: 'alone', path: '/cast/GEN/1' });
  await autoAssignRoles(page);
  await expect(page.getByRole('img', { name: 'Mom, 100% of the words' })).toContainText('100%');
});

test('a guest’s typed name survives a rotation', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tabletPortrait);
  await launchApp(page, { sample: 'new', path: '/cast/RUT/2' });
  await getButton(page, 'Who’s here?').click();
  await getButton(page, 'Add a guest').click();
  await page.getByRole('textbox', { name: 'Guest name' }).fill('Teta');
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await getButton(page, 'Add guest').click();
  await expect(getButton(page, 'Remove Teta')).toBeVisible();
});

test('a reading starts at the chosen scene', async ({ page }) => {
  const lines = readChapterLines('RUT', 2);
  const expectedLine = lines.find((line) => line.illustrationId !== lines[0].illustrationId);
  await launchApp(page, { sample: 'new', path: '/cast/RUT/2' });
  await getButton(page, 'Scenes').click();
  await getButton(page, 'Close').hover();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('radio', { name: /^Scene 2,/ }).click();
  await autoAssignRoles(page);
  await startReading(page);
  await expect(getCurrentLine(page)).toHaveText(expectedLine.text);
});

test('unspoken cues apply to Home’s reading after a relaunch', async ({ page }) => {
  const lines = readChapterLines('GEN', 1);
  const cueIndex = lines.findIndex((line) => line.cue);
  await launchApp(page, { sample: 'new', path: '/cast/RUT/2' });
  await page.getByRole('switch', { name: /unspoken/ }).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Start reading')).toBeVisible();
  await page.reload();
  await getButton(page, 'Start reading').click();
  await getButton(page, 'Next').click({ clickCount: cueIndex });
  await expect(getCurrentLine(page)).toHaveText(lines[cueIndex + 1].text);
});

test('Start asks before abandoning the open reading', async ({ page }) => {
  await launchApp(page, { sample: 'paused', path: '/cast/RUT/4' });
  await autoAssignRoles(page);
  await getButton(page, 'Start').click();
  await expect(getTopDialog(page)).toContainText('Abandon Ruth 2?');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Start').click(AFTER_DOUBLE_TAP_INTERVAL);
  await getButton(page, 'Abandon reading').click();
  await expect(getCurrentLine(page)).toHaveText(readChapterLines('RUT', 4)[0].text);
});

test('Start offers to continue an open reading of the same chapter', async ({ page }) => {
  await launchApp(page, { sample: 'paused', path: '/cast/RUT/2' });
  await autoAssignRoles(page);
  await getButton(page, 'Start').click();
  await expect(getTopDialog(page)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Continue where we stopped').click();
  await expect(getCurrentLine(page)).toHaveText(readChapterLines('RUT', 2)[14].text);
});

test('a chapter of an uninstalled book leads to Get', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/cast/EXO/3' });
  await getButton(page, 'Open the Library').click();
  await expect(getButton(page, 'Get Exodus')).toBeVisible();
});

test('a chapter that does not exist leads to its book', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/cast/RUT/99' });
  await getButton(page, 'Open the Library').click();
  await expect(getButton(page, /^Chapter 4,/)).toBeVisible();
});
