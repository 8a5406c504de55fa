import { findLineNote } from '../../rules/casting';
import { computeScriptPaneWidth } from '../../rules/stage/tvLayout';
import { computeTvMetrics } from '../../rules/stage/tvMetrics';
import { readBuiltPack, readChapterLines, readPackIndex } from '../support/builtPacks';
import { expect, getButton, launchApp, test } from './support/app';
import { buildStageLaunch, closeCurtain, CURRENT_LINE_SELECTOR, getCurrentLine, openTvWindow } from './support/stage';

const DISPLAY_SIZES = [
  { width: 1280, height: 720 },
  { width: 1920, height: 1080 },
  { width: 1440, height: 1080 },
  { width: 3840, height: 2160 },
];

/** Each ranks the lines of one kind by the number of characters that they put on the TV. */
const LENGTH_METRICS = {
  prose: (line) => line.text.length,
  poetry: (line) => (line.text.includes('\n') ? line.text.length : 0),
  names: (line) => line.pronunciations.length,
};

/** Omits each chapter's first and last line: the tests advance to a line, then resume on it. */
function listAudienceLines({ bookId }) {
  const { lines, notes, words } = readBuiltPack(bookId);
  const pronunciationsByWord = new Map(words.map(({ word, say }) => [word, say ? `${word} ${say} ` : '']));
  return lines
    .filter((line, index) => line.index > 0 && lines[index + 1]?.index > 0 && !findLineNote(notes, line))
    .map((line) => ({
      ...line,
      bookId,
      pronunciations: (line.words ?? []).map((word) => pronunciationsByWord.get(word)).join(''),
    }));
}

function findLongestLine(lines, measureLength) {
  return lines.reduce((longest, line) => (measureLength(line) > measureLength(longest) ? line : longest));
}

/** Runs in the display's window. Font sizes are converted to pixels at 1080p. */
function listLayoutViolations(currentLineSelector) {
  const violations = [];
  const getFontSize = (element) => (parseFloat(getComputedStyle(element).fontSize) * 1080) / innerHeight + 0.01;
  const walker = document.createTreeWalker(document.querySelector('main'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data: text, parentElement } = walker.currentNode;
    const isInHiddenLine = parentElement.closest('[aria-hidden="true"]:has([data-testid="up-next"])') !== null;
    if (isInHiddenLine || !/[\p{L}\d]/u.test(text)) continue;
    const { left, right, top, bottom } = parentElement.getBoundingClientRect();
    const margins = [left / innerWidth, 1 - right / innerWidth, top / innerHeight, 1 - bottom / innerHeight];
    if (Math.min(...margins) < 0.0499) violations.push(`outside the margin: ${text}`);
    if (getFontSize(parentElement) < 24) violations.push(`under 24 px: ${text}`);
  }
  const currentLine = document.querySelector(currentLineSelector);
  if (currentLine && getFontSize(currentLine) < 48) violations.push('line under 48 px');
  for (const element of document.querySelectorAll('[data-testid="tv-script"] div')) {
    const isOverflowing =
      element.scrollHeight > element.clientHeight + 1 || element.scrollWidth > element.clientWidth + 1;
    if (isOverflowing && getComputedStyle(element).overflow !== 'visible')
      violations.push(`clipped: ${element.textContent}`);
  }
  return violations;
}

const linesByBook = readPackIndex().map(listAudienceLines);
const fullestLines = linesByBook.map((lines) =>
  findLongestLine(lines, (line) => 3 * line.text.length + line.pronunciations.length),
);
const longestLines = Object.values(LENGTH_METRICS).map((measureLength) =>
  findLongestLine(linesByBook.flat(), measureLength),
);

async function expectLineToFit(page, line) {
  const tvPage = await openTvWindow(page);
  await expect(getCurrentLine(tvPage)).toHaveText(line.text);
  for (const size of DISPLAY_SIZES) {
    await tvPage.setViewportSize(size);
    const expectedWidth = `${computeScriptPaneWidth(computeTvMetrics(size))}px`;
    await expect(tvPage.getByTestId('tv-script')).toHaveCSS('width', expectedWidth);
    expect(await tvPage.evaluate(listLayoutViolations, CURRENT_LINE_SELECTOR), `${size.width}×${size.height}`).toEqual(
      [],
    );
  }
}

for (const line of new Set([...longestLines, ...fullestLines])) {
  test(`${line.verseRef}, line ${line.index}, fits every display at 100% and 200% text`, async ({ page }) => {
    await launchApp(page, { ...buildStageLaunch(line.bookId, line.chapter, line.index - 1), sample: 'longNames' });
    await getButton(page, 'Next').click();
    await expectLineToFit(page, line);
    await launchApp(page, { path: '/perform', textScale: 2 });
    await expectLineToFit(page, line);
  });
}

test('the Curtain with three badges and the longest names fits a 4:3 display', async ({ page }) => {
  await launchApp(page, { ...buildStageLaunch('RUT', 1, readChapterLines('RUT', 1).length - 2), sample: 'longNames' });
  const tvPage = await openTvWindow(page);
  await tvPage.setViewportSize({ width: 1440, height: 1080 });
  await getButton(page, 'Next').click();
  await closeCurtain(page);
  await expect(tvPage.getByText('First chapter')).toBeVisible();
  expect(await tvPage.evaluate(listLayoutViolations, CURRENT_LINE_SELECTOR)).toEqual([]);
});
