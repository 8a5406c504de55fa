import { findLineNote } from '../../rules/casting';
import { readBuiltPack, readChapterLines } from '../support/builtPacks';
import { expectAnnouncements } from './support/accessibility';
import { expect, getButton, launchApp, test } from './support/app';
import { buildStageLaunch, openTvWindow } from './support/stage';

const lines = readChapterLines('RUT', 1);
const formatLine = ({ text }) => `Mom, Narrator. ${text}`;

test('a line and its reader are announced once on resume, on Back and on Next', async ({ page }) => {
  await launchApp(page, { ...buildStageLaunch('RUT', 1, 1), sample: 'alone', path: '/' });
  await getButton(page, 'Continue').click();
  await expectAnnouncements(page, [formatLine(lines[1])]);
  await getButton(page, 'Back').click();
  await expectAnnouncements(page, [formatLine(lines[0])]);
  await getButton(page, 'Next').click();
  await expectAnnouncements(page, [formatLine(lines[1])]);
});

test('each find is announced once after its line, although the TV shows the toast too', async ({ page }) => {
  await launchApp(page, { ...buildStageLaunch('RUT', 1), sample: 'alone' });
  const tvPage = await openTvWindow(page);
  await getButton(page, 'Next').click();
  await expect(tvPage.getByTestId('unlock-toast')).toBeVisible();
  await expectAnnouncements(page, [
    formatLine(lines[0]),
    formatLine(lines[1]),
    'New place unlocked: Bethlehem',
    'New place unlocked: Moab',
  ]);
});

test('the split layout announces a passage for grown-ups only once it is revealed', async ({ page }) => {
  const { notes } = readBuiltPack('GEN');
  const line = readChapterLines('GEN', 19).find((candidate) => findLineNote(notes, candidate));
  await launchApp(page, buildStageLaunch('GEN', 19, line.index));
  await expectAnnouncements(page, [expect.stringContaining(line.text)]);
  await getButton(page, 'TV mode').click();
  await expectAnnouncements(page, [expect.not.stringContaining(line.text)]);
  await getButton(page, 'Show the words').click();
  await expectAnnouncements(page, [expect.stringContaining(line.text)]);
});
