import { expect, getButton } from '../browser/support/app';
import {
  advanceToLastLine,
  buildStageLaunch,
  closeCurtain,
  getCurrentCard,
  openTvWindow,
} from '../browser/support/stage';
import { readChapterLines } from '../support/builtPacks';
import { defineShots, withEveryTextSize, withLargeText } from './defineShots';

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
  await expect(getCurrentCard(page)).toBeVisible();
  while (!(await getCurrentCard(page).getByText(text).isVisible())) await getButton(page, 'Next').click();
};
const captureTvAfter = (preparePage) => async (page) => {
  const tvPage = await openTvWindow(page);
  await preparePage(page);
  return tvPage;
};

async function finishChapter(page) {
  await getButton(page, 'Next').click();
  await closeCurtain(page);
}

defineShots('stage', [
  ...withEveryTextSize({ name: 'opening', ...opening }),
  { name: 'resumed', path: '/perform', sample: 'paused' },
  ...withEveryTextSize({ name: 'dialogue', ...dialogue, preparePage: clickButtons('Next') }),
  { name: 'name-list-large-text', ...nameList, preparePage: clickButtons('Next') },
  { name: 'echo', ...toddler, preparePage: advanceUntilText('say it after') },
  { name: 'grown-up', ...sensitive, preparePage: clickButtons('Next') },
  {
    name: 'summary',
    ...buildStageLaunch('GEN', 19, 0, { passagePolicy: { mode: 'skip' } }),
    preparePage: advanceUntilText('not scripture'),
  },
  { name: 'scene-end', ...buildStageLaunch('RUT', 1, sceneEndIndex - 1), preparePage: clickButtons('Next') },
  { name: 'stop', ...buildStageLaunch('RUT', 1, sceneEndIndex), preparePage: clickButtons('Stop here') },
  ...withLargeText({ name: 'menu', ...dialogue, preparePage: clickButtons('Reading menu') }),
  { name: 'no-reading', path: '/perform', sample: 'new' },
]);

defineShots('curtain', [
  ...withLargeText({ name: 'compact', ...lastLine, preparePage: advanceToLastLine }),
  ...withEveryTextSize({ name: 'closed', ...lastLine, preparePage: finishChapter }),
  { name: 'class', ...lastLine, sample: 'class', preparePage: finishChapter },
]);

const sizes = ['tv', 'tabletLandscape'];
defineShots('tv', [
  { name: 'split-opening', ...opening, preparePage: clickButtons('TV mode') },
  ...withEveryTextSize({ name: 'split', ...dialogue, preparePage: clickButtons('TV mode', 'Next') }),
  { name: 'split-grown-up', ...sensitive, preparePage: clickButtons('TV mode', 'Next') },
  {
    name: 'split-last-line',
    ...lastLine,
    preparePage: (page) => advanceToLastLine(page).then(() => clickButtons('TV mode')(page)),
  },
  { name: 'help', ...opening, preparePage: clickButtons('Reading menu', 'Show it on a TV') },
  {
    name: 'prompt-book',
    ...dialogue,
    preparePage: (page) => openTvWindow(page).then(() => clickButtons('Next')(page)),
  },
  ...withLargeText({ name: 'title', ...opening, sizes, preparePage: openTvWindow }),
  ...withEveryTextSize({ name: 'line', ...dialogue, sizes, preparePage: captureTvAfter(clickButtons('Next')) }),
  { name: 'name-list', ...nameList, sizes, preparePage: captureTvAfter(clickButtons('Next')) },
  { name: 'echo', ...toddler, sizes, preparePage: captureTvAfter(advanceUntilText('say it after')) },
  ...withLargeText({ name: 'curtain', ...lastLine, sizes, preparePage: captureTvAfter(finishChapter) }),
  { name: 'curtain-class', ...lastLine, sample: 'class', sizes, preparePage: captureTvAfter(finishChapter) },
  { name: 'idle', ...opening, sizes, preparePage: captureTvAfter(clickButtons('Save and exit')) },
]);
