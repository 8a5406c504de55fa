import { SAMPLE_FAMILIES } from '../../dev/sampleFamilies/samples';
import { findLineNote, getChapterScript } from '../../rules/casting';
import { readBuiltPack } from '../support/builtPacks';
import { expect, expectNoSeriousAxeViolations, getButton, launchApp, test } from './support/app';
import { addGuest, autoAssignRoles, getRoleRow, getTopDialog, openRecastSheet, startReading } from './support/casting';
import { advanceToLastLine, buildStageLaunch, closeCurtain, getCurrentCard, getCurrentLine } from './support/stage';

const genesis19 = getChapterScript(readBuiltPack('GEN'), 19);
const firstSensitiveLine = genesis19.lines.find((line) => findLineNote(genesis19.notes, line));

const getReaderResults = (page) => page.getByTestId('reader-result');

async function finishReading(page) {
  await advanceToLastLine(page);
  await closeCurtain(page);
}

async function relaunchAtFirstPassage(page, expectedText) {
  await getButton(page, 'Next').click({ clickCount: firstSensitiveLine.index });
  await expect(getCurrentLine(page)).toHaveText(expectedText);
  await getButton(page, 'Save and exit').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await launchApp(page);
  await getButton(page, 'Continue').click();
  await expect(getCurrentLine(page)).toHaveText(expectedText);
}

test('two adults, a beginner and a toddler all take part in Leviticus 19', async ({ page }) => {
  await launchApp(page, { sample: 'withToddler', books: ['LEV'], path: '/cast/LEV/19' });
  await getButton(page, 'Who’s here?').click();
  await page.getByRole('checkbox', { name: 'Mira' }).click();
  await getButton(page, 'Done').click();
  await autoAssignRoles(page);
  await expect(page.getByText(/^Lulu repeats a few words/)).toBeVisible();
  await startReading(page);
  await finishReading(page);
  await expect(getReaderResults(page)).toHaveText([/^Mom[1-9]/, /^Dad[1-9]/, /^Sam[1-9]/, /^Lulu[1-9]/]);
});

test('one person alone reads every line', async ({ page }) => {
  const lineCount = getChapterScript(readBuiltPack('RUT'), 2).lines.length;
  await launchApp(page, { sample: 'alone', path: '/cast/RUT/2' });
  await autoAssignRoles(page);
  await startReading(page);
  await finishReading(page);
  await expect(getReaderResults(page)).toHaveText([`Mom${lineCount} lines · +${lineCount + 10}`]);
});

test('one tap gives each of a class of 30 a line', async ({ page }) => {
  await launchApp(page, { sample: 'class', path: '/cast/GEN/1' });
  await autoAssignRoles(page);
  await expect(page.getByText(/^30 readers · 1 to \d+ lines each$/)).toBeVisible();
  await startReading(page);
  await finishReading(page);
  await expect(getReaderResults(page)).toContainText(SAMPLE_FAMILIES.class.members.map(({ name }) => name));
});

test('a recast mid-reading keeps earned points and brings in a guest', async ({ page }) => {
  await launchApp(page, { ...buildStageLaunch('RUT', 2, 14), sample: 'alone' });
  const currentText = await getCurrentLine(page).textContent();
  await openRecastSheet(page);
  await page.getByRole('checkbox', { name: 'Mom' }).click();
  await expect(getButton(page, 'Keep reading')).toBeDisabled();
  await addGuest(page, 'Teta', 'Grown-up');
  await expect(getRoleRow(page, 'Boaz')).toHaveAccessibleName('Boaz, Teta');
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Keep reading').click();

  await expect(getCurrentCard(page)).toContainText('Teta');
  await expect(getCurrentLine(page)).toHaveText(currentText);
  await finishReading(page);
  await expect(getReaderResults(page)).toHaveText(['Mom15 lines · +25', /^Teta\d+ lines · guest$/]);
});

test('a grown-up reads the passages of Genesis 19, across a relaunch', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/cast/GEN/19' });
  await expect(page.getByText(/Mom and Dad will read those lines/)).toBeVisible();
  await autoAssignRoles(page);
  await startReading(page);
  await relaunchAtFirstPassage(page, firstSensitiveLine.text);
  await expect(getCurrentCard(page)).toContainText(/(Mom|Dad).*For a grown-up/);
  await finishReading(page);
  await expect(page.getByText('Genesis 19 is finished')).toBeVisible();
});

test('children alone skip the passages of Genesis 19, across a relaunch', async ({ page }) => {
  await launchApp(page, { sample: 'siblings', path: '/cast/GEN/19' });
  await autoAssignRoles(page);
  await getButton(page, 'Start').click();
  await expect(getTopDialog(page).getByRole('button', { name: 'Mira' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton(page, 'Skip these passages').click();
  await relaunchAtFirstPassage(page, findLineNote(genesis19.notes, firstSensitiveLine).summary);
  await expect(getCurrentCard(page)).toContainText('Summary · not scripture');
  await finishReading(page);
  await expect(page.getByText('Genesis 19 is finished')).toBeVisible();
});

test('a grown-up can choose to skip the passages', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/cast/GEN/19' });
  await page.getByRole('switch', { name: 'Skip these passages' }).click();
  await autoAssignRoles(page);
  await startReading(page);
  await getButton(page, 'Next').click({ clickCount: firstSensitiveLine.index });
  await expect(getCurrentCard(page)).toContainText('Summary · not scripture');
});

test('a reader who is remembered as a grown-up gets the passages of later chapters', async ({ page }) => {
  await launchApp(page, { sample: 'siblings', path: '/cast/GEN/19' });
  await autoAssignRoles(page);
  await getButton(page, 'Start').click();
  await page.getByRole('switch', { name: 'Remember as a grown-up', checked: false }).click();
  await getTopDialog(page).getByRole('button', { name: 'Mira' }).click();
  await expect(getCurrentLine(page)).toBeVisible();
  await launchApp(page, { path: '/cast/GEN/38' });
  await expect(page.getByText('Mira will read those lines')).toBeVisible();
});
