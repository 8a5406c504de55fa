import type { Page } from '@playwright/test';
import type { GameType } from '../../types/records';
import { expect, getButton, launchApp } from '../browser/support/app';
import {
  buildGameLaunch,
  chooseRightSpeaker,
  endGameEarly,
  listStoryCardNames,
  openGameTv,
  orderStoryCards,
  pressButtons,
  typeRemainingWords,
} from '../browser/support/games';
import { defineShots, type Shot } from './defineShots';

/** The name of a button to press, or an action, which may return the TV's page. */
type Step = string | RegExp | ((page: Page) => Promise<Page | void>);

const CLUE = / for 300$/;

function buildShot(name: string, gameType: GameType, steps: Step[], overrides?: Partial<Shot>): Shot {
  async function preparePage(page: Page) {
    let capturedPage = page;
    for (const step of steps) {
      capturedPage = (await (typeof step === 'function' ? step(page) : pressButtons(page, step))) ?? capturedPage;
    }
    return capturedPage;
  }
  return { ...buildGameLaunch(gameType, 'GEN', [3, 4, 8, 12, 27, 37]), name, preparePage, ...overrides };
}

async function placeOneCardAndMissOne(page: Page) {
  const [firstName, , thirdName] = await listStoryCardNames(page);
  await pressButtons(page, firstName, thirdName);
}

function deleteGenesisAndOpen(path: string): Step {
  return async (page) => {
    await launchApp(page, { path: '/settings' });
    await pressButtons(page, 'Books', 'Delete Genesis', 'Delete book');
    await expect(getButton(page, 'Get Genesis')).toBeVisible();
    await launchApp(page, { path });
  };
}

const LAW_ONLY: Partial<Shot> = { books: ['LEV'], readings: buildGameLaunch('whoSaid', 'LEV').readings };
const LARGE_TEXT: Partial<Shot> = { sample: 'longNames', textScale: 2 };
const SMALL_TEXT: Partial<Shot> = { textScale: 0.8 };
const TV: Partial<Shot> = { sizes: ['tv'] };

defineShots('games', [
  { name: 'hub-locked', sample: 'new', path: '/games' },
  { name: 'locked', sample: 'new', path: '/play/storyOrder' },
  buildShot('hub', 'jeopardy', [
    'Start',
    CLUE,
    'Right',
    endGameEarly,
    'Done',
    'Word game, Play',
    'Start',
    'Go!',
    'Back',
  ]),
  buildShot('hub-law-only', 'whoSaid', ['Back'], LAW_ONLY),
  buildShot('law-only', 'whoSaid', [], LAW_ONLY),
  buildShot('hub-deleted-book', 'jeopardy', [deleteGenesisAndOpen('/games')]),
  buildShot('quiz-answer-deleted-book', 'jeopardy', [
    'Start',
    CLUE,
    'Back',
    deleteGenesisAndOpen('/play/jeopardy'),
    'Right',
  ]),
  buildShot('hub-large-text', 'jeopardy', ['Back'], LARGE_TEXT),
  buildShot('hub-small-text', 'jeopardy', ['Back'], SMALL_TEXT),
  buildShot('teams', 'jeopardy', []),
  buildShot('teams-large-text', 'jeopardy', [], LARGE_TEXT),
  buildShot('players', 'whoSaid', []),
  buildShot('players-large-text', 'whoSaid', [], LARGE_TEXT),
  buildShot('players-small-text', 'whoSaid', [], SMALL_TEXT),
  buildShot('players-class', 'word', [], { sample: 'class' }),
  buildShot('quiz-board', 'jeopardy', ['Start', CLUE, 'Right', 'Next question']),
  buildShot('quiz-board-large-text', 'jeopardy', ['Start'], LARGE_TEXT),
  buildShot('quiz-board-small-text', 'jeopardy', ['Start'], SMALL_TEXT),
  buildShot('quiz-question', 'jeopardy', ['Start', CLUE, 'Show choices']),
  buildShot('quiz-question-large-text', 'jeopardy', ['Start', CLUE], LARGE_TEXT),
  buildShot('quiz-answer', 'jeopardy', ['Start', CLUE, 'Right']),
  buildShot('quiz-victory', 'jeopardy', ['Start', CLUE, 'Right', endGameEarly]),
  buildShot('quiz-no-winner', 'jeopardy', ['Start', endGameEarly]),
  buildShot('audience-board', 'jeopardy', ['Start', openGameTv, CLUE, 'Right', 'Next question'], TV),
  buildShot('audience-question', 'jeopardy', ['Start', openGameTv, CLUE, 'Show choices'], TV),
  buildShot('audience-answer', 'jeopardy', ['Start', openGameTv, CLUE, 'Right'], TV),
  buildShot('audience-victory', 'jeopardy', ['Start', openGameTv, CLUE, 'Right', endGameEarly], TV),
  buildShot('audience-word', 'word', ['Start', openGameTv, 'Go!', 'Hint'], TV),
  buildShot('audience-word-summary', 'word', ['Start', openGameTv, 'Go!', typeRemainingWords], TV),
  buildShot('audience-quotation', 'whoSaid', ['Start', openGameTv], { ...TV, sample: 'longNames' }),
  buildShot('audience-story', 'storyOrder', ['Start', openGameTv, placeOneCardAndMissOne], TV),
  buildShot('audience-story-complete', 'storyOrder', ['Start', openGameTv, orderStoryCards], TV),
  buildShot('word-ready', 'word', ['Start'], { sample: 'withToddler' }),
  buildShot('word-puzzle', 'word', ['Start', 'Go!', 'Skip', 'Hint']),
  buildShot('word-puzzle-large-text', 'word', ['Start', 'Go!'], LARGE_TEXT),
  buildShot('word-puzzle-small-text', 'word', ['Start', 'Go!'], SMALL_TEXT),
  buildShot('word-summary', 'word', ['Start', 'Go!', 'Skip', typeRemainingWords]),
  buildShot('word-victory', 'word', ['Start', 'Go!', typeRemainingWords, 'See results']),
  buildShot('quotation', 'whoSaid', ['Start']),
  buildShot('quotation-large-text', 'whoSaid', ['Start'], LARGE_TEXT),
  buildShot('quotation-small-text', 'whoSaid', ['Start'], SMALL_TEXT),
  buildShot('quotation-reveal', 'whoSaid', ['Start', chooseRightSpeaker]),
  buildShot('quotation-victory', 'whoSaid', ['Start', chooseRightSpeaker, endGameEarly]),
  buildShot('story', 'storyOrder', ['Start', placeOneCardAndMissOne]),
  buildShot('story-large-text', 'storyOrder', ['Start'], LARGE_TEXT),
  buildShot('story-small-text', 'storyOrder', ['Start'], SMALL_TEXT),
  buildShot('story-complete', 'storyOrder', ['Start', orderStoryCards]),
  buildShot('story-victory', 'storyOrder', ['Start', orderStoryCards, endGameEarly]),
  buildShot('story-victory-large-text', 'storyOrder', ['Start', orderStoryCards, endGameEarly], LARGE_TEXT),
]);
