import type { Page } from '@playwright/test';
import { expectAnnouncements } from './support/accessibility';
import { expect, expectNoSeriousAxeViolations, getButton, launchApp, openTab, test, VIEWPORTS } from './support/app';
import {
  buildGameLaunch,
  chooseRightSpeaker,
  endGameEarly,
  findCurrentWord,
  findOpenQuestion,
  listStoryCardNames,
  openGameTv,
  orderStoryCards,
  playToEnd,
  pressButtons,
  typeRemainingWords,
} from './support/games';
import { failNextStatement } from './support/sqlFaults';

/** The all-time points of Mom, Dad, Mira and Sam. */
async function readLeaderboardPoints(page: Page) {
  await launchApp(page, { sample: 'tannous', path: '/leaderboard' });
  await page.getByLabel('All time').click();
  const standings = ['Mom', 'Dad', 'Mira', 'Sam'].map((name) =>
    page.getByLabel(`${name}, rank`).first().getAttribute('aria-label'),
  );
  return (await Promise.all(standings)).map((label) => Number(label.match(/(\d+) points/)[1]));
}

test('under three chapters, the hub explains and leads to the Library', async ({ page }) => {
  await launchApp(page, { sample: 'new', path: '/games' });
  await expect(page.getByText('Read more chapters to unlock questions')).toBeVisible();
  await pressButtons(page, 'Story order, Locked');
  await expect(page.getByRole('heading', { name: 'Story order' })).toBeVisible();
  await pressButtons(page, 'Go to the Library');
  await expect(page.getByRole('tab', { name: 'Library' })).toHaveAttribute('aria-selected', 'true');
});

test('a dealt game that cannot be saved returns to its teams', async ({ page }) => {
  await launchApp(page, buildGameLaunch('jeopardy'));
  const sitOutRadio = page.getByRole('radio', { name: 'Dad sits out' });
  await sitOutRadio.click();
  await failNextStatement(page, 'COMMIT');
  await pressButtons(page, 'Start');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(sitOutRadio).toBeChecked();
});

test('acceptance check 10 and field case "Wrong mark": a 300 answer wins the game and 25 points', async ({ page }) => {
  const pointsBefore = await readLeaderboardPoints(page);
  await launchApp(page, { path: '/games' });
  await pressButtons(page, 'Bible Jeopardy, Play');
  for (const name of ['Mom joins the Lions', 'Sam joins the Lions', 'Mira joins the Doves', 'Dad sits out']) {
    await page.getByRole('radio', { name }).click();
  }
  await expectNoSeriousAxeViolations(page);
  await pressButtons(page, 'Start');
  await expect(getButton(page, / for \d00$/)).toHaveCount(25);
  await expectNoSeriousAxeViolations(page);

  const scores = page.getByTestId('team-score');
  await pressButtons(page, / for 300$/, 'Right');
  await expect(scores).toHaveText(['300', '0']);
  await pressButtons(page, 'Undo');
  await expect(scores).toHaveText(['0', '0']);
  await expectNoSeriousAxeViolations(page);
  await pressButtons(page, 'Right');
  await expect(scores).toHaveText(['300', '0']);
  await expectNoSeriousAxeViolations(page);

  await endGameEarly(page);
  await expect(page.getByText('+25 points for Mom and Sam')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await pressButtons(page, 'Done');
  await expect(
    page.getByTestId('game-result').getByRole('group', { name: 'Lions: Mom and Sam: 300 points' }),
  ).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await openTab(page, 'Home');
  await expect(page.getByRole('link', { name: 'Games' })).toContainText('4 ready');
  const pointsAfter = await readLeaderboardPoints(page);
  expect(pointsAfter.map((points, index) => points - pointsBefore[index])).toEqual([25, 0, 0, 25]);
});

test('the quiz resumes at its open question after a relaunch, and plays to its end', async ({ page }) => {
  await launchApp(page, buildGameLaunch('jeopardy'));
  await pressButtons(page, 'Start', / for 500$/, 'Wrong');
  const { prompt } = await findOpenQuestion(page);
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Bible Jeopardy, Resume')).toBeVisible();

  await page.reload();
  await pressButtons(page, 'Bible Jeopardy, Resume');
  await expect(page.getByTestId('quiz-prompt')).toHaveText(prompt);
  await expect(page.getByTestId('quiz-category')).toHaveText(/ · Ruth$/);
  await pressButtons(page, 'Right', 'Next question');
  await playToEnd(page, () => pressButtons(page, / for \d00$/, 'Nobody knows'));
  await expect(page.getByRole('heading', { name: 'The Doves win!' })).toBeVisible();
});

test('the quiz announces the turn, the question, the answer and the result', async ({ page }) => {
  await launchApp(page, buildGameLaunch('jeopardy'));
  await pressButtons(page, 'Start', / for 300$/);
  const { prompt, answer } = await findOpenQuestion(page);
  await expectAnnouncements(page, ['Lions, pick a question', 'Lions, what’s your answer?', prompt]);
  await pressButtons(page, 'Right');
  await expectAnnouncements(page, ['300 for the Lions!', answer]);
  await endGameEarly(page);
  await expectAnnouncements(page, [expect.stringContaining('+25 points'), 'The Lions win!']);
});

test('a double tap on Wrong marks one team', async ({ page }) => {
  await launchApp(page, buildGameLaunch('jeopardy'));
  await pressButtons(page, 'Start', / for 100$/);
  await getButton(page, 'Wrong').dblclick();
  await expect(page.getByText('Not quite! Doves, your try')).toBeVisible();
});

test('a player who is removed during a game is "(former)" in its result', async ({ page }) => {
  await launchApp(page, buildGameLaunch('whoSaid'));
  await expect(getButton(page, 'Start')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await pressButtons(page, 'Start');
  await expect(page.getByTestId('quotation')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Who said it?, Resume')).toBeVisible();
  await launchApp(page, { path: '/settings' });
  await pressButtons(page, 'Edit Sam', 'Remove member', 'Remove');
  await expect(getButton(page, 'Edit Sam')).toHaveCount(0);

  await launchApp(page, { path: '/play/whoSaid' });
  await endGameEarly(page);
  await pressButtons(page, 'Done');
  await expect(page.getByTestId('game-result')).toContainText('Sam (former)');
});

test('the TV shows the board, question and scores, and the answer only once it is resolved', async ({ page }) => {
  await launchApp(page, buildGameLaunch('jeopardy'));
  await pressButtons(page, 'Start');
  const tvPage = await openGameTv(page);
  await expect(tvPage.getByTestId('tv-board').getByText(/^\d00$/)).toHaveCount(15);

  await pressButtons(page, / for 300$/, 'Wrong');
  const { prompt, answer, verseRef } = await findOpenQuestion(page);
  await expect(page.getByTestId('host-answer')).toHaveText(answer);
  await expect(tvPage.getByText('Not quite! Doves, your try')).toBeVisible();
  await expect(tvPage.getByTestId('quiz-prompt')).toHaveText(prompt);
  await expect(tvPage.getByText(answer, { exact: true })).toHaveCount(0);

  await pressButtons(page, 'Right');
  await expect(tvPage.getByTestId('revealed-answer')).toHaveText(answer);
  await expect(tvPage.getByText(verseRef.replace('RUT', 'Ruth'))).toBeVisible();
  await expect(tvPage.getByTestId('team-score')).toHaveText(['0', '300']);
  await endGameEarly(page);
  await expect(tvPage.getByText('The Doves win!')).toBeVisible();
});

test('the word game takes tiles, keys, a hint and a skip, and plays to its end', async ({ page }) => {
  await launchApp(page, buildGameLaunch('word'));
  await pressButtons(page, 'Start', 'Go!');
  const score = page.getByTestId('team-score');
  await pressButtons(page, ...[...(await findCurrentWord(page)).toUpperCase()].map((letter) => `Letter ${letter}`));
  await expect(score).toHaveText('3');

  await pressButtons(page, 'Hint');
  await page.keyboard.type((await findCurrentWord(page)).slice(1));
  await expect(score).toHaveText('5');
  await expectNoSeriousAxeViolations(page);

  const skippedWord = (await findCurrentWord(page)).toUpperCase();
  await pressButtons(page, 'Skip');
  await expect(page.getByText(`That was ${skippedWord}`)).toBeVisible();
  await playToEnd(page, typeRemainingWords);
  await pressButtons(page, 'Done');
  await expect(page.getByTestId('game-result')).toContainText('Mom, Dad, Mira and Sam');
});

test('the TV shows the letters that a player has placed', async ({ page }) => {
  await launchApp(page, buildGameLaunch('word'));
  await pressButtons(page, 'Start');
  const tvPage = await openGameTv(page);
  await pressButtons(page, 'Go!');
  const [firstLetter] = await findCurrentWord(page);
  await pressButtons(page, `Letter ${firstLetter}`);
  await expect(tvPage.getByTestId('answer-slots')).toHaveText(firstLetter);
});

test('the word game’s timer stops in the background, and otherwise runs out', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, buildGameLaunch('word'));
  await pressButtons(page, 'Start', 'Go!');
  const setVisibility = (value: DocumentVisibilityState) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  await page.evaluate(setVisibility, 'hidden');
  await expect(getButton(page, 'Resume')).toBeVisible();
  const secondsLeft = await page.getByRole('timer').textContent();
  await page.clock.runFor(5_000);
  await page.evaluate(setVisibility, 'visible');
  await expect(page.getByRole('timer')).toHaveText(secondsLeft);

  await pressButtons(page, 'Resume');
  await page.clock.runFor(61_000);
  await expect(page.getByRole('heading', { name: 'Time’s up!' })).toBeVisible();
});

test('Who said it? reveals each scene and verse, and plays to its end', async ({ page }) => {
  await launchApp(page, buildGameLaunch('whoSaid'));
  await pressButtons(page, 'Start');
  await expect(page.getByText('Your turn, Sam')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await playToEnd(page, async () => {
    await chooseRightSpeaker(page);
    await expect(page.getByTestId('verse-reference')).toHaveText(/^Ruth \d:\d+/);
    await expect(page.getByRole('img', { name: /\w/ })).toBeVisible();
  });
  await expect(page.getByRole('heading', { name: 'Everybody wins!' })).toBeVisible();
});

test('the TV shows the quotation and the choices of Who said it?', async ({ page }) => {
  await launchApp(page, buildGameLaunch('whoSaid'));
  await pressButtons(page, 'Start');
  const tvPage = await openGameTv(page);
  for (const text of await page.getByTestId(/^(quotation|speaker-choice)$/).allTextContents()) {
    await expect(tvPage.getByText(text, { exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('on a phone in landscape, the hub shows all four games without scrolling', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await launchApp(page, { ...buildGameLaunch('jeopardy'), path: '/games' });
  await expect(getButton(page, 'Story order, Play')).toBeInViewport({ ratio: 1 });
});

test('Story order plays to its end by tapping, a wrong picture included', async ({ page }) => {
  await launchApp(page, buildGameLaunch('storyOrder'));
  await pressButtons(page, 'Clear');
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await pressButtons(page, 'Start');
  await pressButtons(page, (await listStoryCardNames(page))[1]);
  await expect(page.getByText('Not that one yet. Try another!')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await playToEnd(page, orderStoryCards);
  await expect(page.getByRole('heading', { name: 'Well done, Sam!' })).toBeVisible();
});
