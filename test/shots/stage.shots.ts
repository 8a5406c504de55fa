import { expect, getButton } from '../browser/support/app';
import { advanceToLastLine, buildStageLaunch, closeCurtain, openTvWindow } from '../browser/support/stage';
import { readChapterLines } from '../support/builtPacks';
import { defineShots } from './defineShots';

const ruthLines = readChapterLines('RUT', 1);
const sceneEndIndex = ruthLines.findIndex((line) => line.illustrationId !== ruthLines[0].illustrationId) - 1;
const findVerseIndex = (bookId, chapter, verse) =>
  readChapterLines(bookId, chapter).findIndex((line) => line.verseRef.startsWith(`${bookId} ${chapter}:${verse}`));

const opening = buildStageLaunch('RUT', 1);
const dialogue = buildStageLaunch('RUT', 2, findVerseIndex('RUT', 2, 4), { speakCues: false });
const nameList = {
  ...buildStageLaunch('GEN', 10, findVerseIndex('GEN', 10, 15) - 1),
  sample: 'longNames',
  textScale: 2,
};
const toddler = { ...buildStageLaunch('GEN', 1), sample: 'withToddler' };
const sensitive = buildStageLaunch('GEN', 19, findVerseIndex('GEN', 19, 32));
const lastLine = buildStageLaunch('RUT', 1, ruthLines.length - 2);

const clickButtons =
  (...names) =>
  async (page) => {
    for (const name of names) await getButton(page, name).click();
  };
const advanceUntilText = (text) => async (page) => {
  await expect(page.getByTestId('current-card')).toBeVisible();
  while (!(await page.getByTestId('current-card').getByText(text).isVisible())) await getButton(page, 'Next').click();
};
const captureTvAfter = (prepare) => async (page) => {
  const tvPage = await openTvWindow(page);
  await prepare(page);
  return tvPage;
};

async function finishChapter(page) {
  await getButton(page, 'Next').click();
  await closeCurtain(page);
}

defineShots('stage', [
  { name: 'opening', ...opening },
  { name: 'resumed', path: '/perform', sample: 'paused' },
  { name: 'dialogue', ...dialogue, prepare: clickButtons('Next') },
  { name: 'large-text', ...nameList, prepare: clickButtons('Next') },
  { name: 'echo', ...toddler, prepare: advanceUntilText('say it after') },
  { name: 'grown-up', ...sensitive, prepare: clickButtons('Next') },
  {
    name: 'summary',
    ...buildStageLaunch('GEN', 19, 0, { passagePolicy: { mode: 'skip' } }),
    prepare: advanceUntilText('not scripture'),
  },
  { name: 'scene-end', ...buildStageLaunch('RUT', 1, sceneEndIndex - 1), prepare: clickButtons('Next') },
  { name: 'stop', ...buildStageLaunch('RUT', 1, sceneEndIndex), prepare: clickButtons('Stop here') },
  { name: 'menu', ...dialogue, prepare: clickButtons('Reading menu') },
  { name: 'no-reading', path: '/perform', sample: 'new' },
]);

defineShots('curtain', [
  { name: 'compact', ...lastLine, prepare: advanceToLastLine },
  { name: 'closed', ...lastLine, prepare: finishChapter },
  { name: 'large-text', ...lastLine, sample: 'longNames', textScale: 2, prepare: finishChapter },
  { name: 'class', ...lastLine, sample: 'class', prepare: finishChapter },
]);

const sizes = ['tv', 'tabletLandscape'];
defineShots('tv', [
  { name: 'split-opening', ...opening, prepare: clickButtons('TV mode') },
  { name: 'split', ...dialogue, prepare: clickButtons('TV mode', 'Next') },
  { name: 'split-grown-up', ...sensitive, prepare: clickButtons('TV mode', 'Next') },
  {
    name: 'split-last-line',
    ...lastLine,
    prepare: (page) => advanceToLastLine(page).then(() => clickButtons('TV mode')(page)),
  },
  { name: 'help', ...opening, prepare: clickButtons('Reading menu', 'Show it on a TV') },
  { name: 'prompt-book', ...dialogue, prepare: (page) => openTvWindow(page).then(() => clickButtons('Next')(page)) },
  { name: 'title', ...opening, sizes, prepare: openTvWindow },
  { name: 'line', ...dialogue, sizes, prepare: captureTvAfter(clickButtons('Next')) },
  { name: 'name-list', ...nameList, sizes, prepare: captureTvAfter(clickButtons('Next')) },
  { name: 'echo', ...toddler, sizes, prepare: captureTvAfter(advanceUntilText('say it after')) },
  { name: 'curtain', ...lastLine, sizes, prepare: captureTvAfter(finishChapter) },
  { name: 'idle', ...opening, sizes, prepare: captureTvAfter(clickButtons('Save and exit')) },
]);
