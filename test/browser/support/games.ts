// Plays the games through the interface. The right answers come from the built packs of the bundled books.
import type { Page } from '@playwright/test';
import type { GameType } from '../../../types/records';
import { readBuiltPack } from '../../support/builtPacks';
import { expect, getButton, type LaunchOptions } from './app';

const packs = ['GEN', 'RUT'].map(readBuiltPack);

/** Opens the setup of `gameType` for a family of four that has finished `chapters`. */
export function buildGameLaunch(gameType: GameType, bookId = 'RUT', chapters = [1, 2, 3]) {
  const readings = chapters.map((chapter) => ({ bookId, chapter, daysAgo: 0 }));
  return { path: `/play/${gameType}`, sample: 'new', readings } satisfies LaunchOptions;
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).first().click();
}

export async function endGameEarly(page: Page) {
  await pressButtons(page, 'End game', 'End and save scores');
  await expect(page.getByTestId('victory')).toBeVisible();
}

export async function findOpenQuestion(page: Page) {
  const prompt = await page.getByTestId('quiz-prompt').textContent();
  return packs.flatMap(({ questions }) => questions).find((question) => question.prompt === prompt);
}

export async function findCurrentWord(page: Page) {
  const clue = await page.getByTestId('word-clue').textContent();
  return packs.flatMap(({ puzzleWords }) => puzzleWords).find(({ hint }) => hint === clue).word;
}

export async function typeRemainingWords(page: Page) {
  while (await page.getByTestId('word-clue').isVisible()) await page.keyboard.type(await findCurrentWord(page));
}

export async function chooseRightSpeaker(page: Page) {
  const quotedText = await page.getByTestId('quotation').textContent();
  const { roleId, label } = packs
    .flatMap(({ quotations }) => quotations)
    .find(({ text }) => quotedText === `“${text}”`);
  await pressButtons(page, label ?? packs.flatMap(({ roles }) => roles).find(({ id }) => id === roleId).name);
}

/** The accessible names of the unplaced pictures, in story order. */
export async function listStoryCardNames(page: Page) {
  await expect(page.getByTestId('story-card').first()).toHaveAccessibleName(/^(?!Picture \d)/);
  const names = await page.getByTestId('story-card').evaluateAll((cards) => cards.map((card) => card.ariaLabel));
  return packs
    .flatMap(({ scenes }) => scenes.map(({ title, alt }) => `${title}. ${alt}`))
    .filter((name) => names.includes(name));
}

export async function orderStoryCards(page: Page) {
  await pressButtons(page, ...(await listStoryCardNames(page)));
}

/** Repeats `playRound` until the game's result is on screen. */
export async function playToEnd(page: Page, playRound: (page: Page) => Promise<void>) {
  const continueButton = getButton(page, /^(Next|Next player|Next question|See results)$/);
  let isLastRound = false;
  while (!isLastRound) {
    await playRound(page);
    isLastRound = (await continueButton.getAttribute('aria-label')) === 'See results';
    await continueButton.click();
  }
  await expect(page.getByTestId('victory')).toBeVisible();
}

export async function openGameTv(page: Page) {
  const popup = page.waitForEvent('popup');
  await pressButtons(page, 'Show it on a TV', 'Open the TV window');
  return popup;
}
