// Seeded properties of the real services on the built packs.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listClues } from '../../rules/games/quiz';
import { hasVerseOverlap, parseVerseRef } from '../../rules/verseRef';
import type { QuizGame, QuotationGame, StoryGame, WordGame } from '../../types/games';
import type { ChapterRef } from '../../types/records';
import { readBuiltPack, readPackIndex } from '../support/builtPacks';
import { yieldToTestRunner } from '../support/yieldToTestRunner';
import { createGameFixture, listChapters, setFinishedChapters } from './fixtures';

const packs = Object.fromEntries(readPackIndex().map(({ bookId }) => [bookId, readBuiltPack(bookId)]));
const allChapters = Object.values(packs).flatMap(({ bookId, chapterCount }) => listChapters(bookId, 1, chapterCount));
const listedWords = Object.values(packs).flatMap((pack) => pack.puzzleWords.map(({ word }) => word.toUpperCase()));

const chapterSets = fc.oneof(
  fc.subarray(allChapters, { minLength: 3, maxLength: 7 }),
  fc.subarray(allChapters, { minLength: 3 }),
  fc
    .tuple(fc.nat(allChapters.length - 3), fc.integer({ min: 3, max: 12 }))
    .map(([index, count]) => allChapters.slice(index, index + count)),
);

function expectDistinct(values: string[]) {
  expect(values).toEqual([...new Set(values)]);
}

function isAllowedVerse(verseRef: string, finished: ChapterRef[]) {
  const range = parseVerseRef(verseRef);
  return (
    finished.some(({ bookId, chapter }) => bookId === range.bookId && chapter === range.chapter) &&
    !packs[range.bookId].notes.some((note) => hasVerseOverlap(range, parseVerseRef(note.verseRef)))
  );
}

function expectAllowedVerses(items: { verseRef: string }[], finished: ChapterRef[]) {
  expect(items).not.toEqual([]);
  expect(items.filter(({ verseRef }) => !isAllowedVerse(verseRef, finished))).toEqual([]);
}

function checkQuiz(game: QuizGame, finished: ChapterRef[]) {
  const columnValues = game.columns.map(({ clues }) => clues.map(({ value }) => value));
  expect(columnValues).toEqual(Array(finished.length >= 5 ? 5 : 3).fill([100, 200, 300, 400, 500]));
  expectDistinct(game.columns.map(({ title, bookId }) => `${title} ${bookId}`));
  expectDistinct(listClues(game).map(({ prompt }) => prompt));
  expectAllowedVerses(listClues(game), finished);
}

function checkWordGame(game: WordGame, finished: ChapterRef[]) {
  const puzzles = game.rounds.flatMap((round) => round.puzzles);
  const allowedWords = Object.values(packs)
    .flatMap(({ puzzleWords }) => puzzleWords.filter(({ verseRef }) => isAllowedVerse(verseRef, finished)))
    .map(({ word }) => word.toUpperCase());
  expectDistinct(puzzles.map(({ answers }) => answers[0]));
  expect(new Set(game.rounds.map((round) => round.puzzles.length)).size).toBe(1);
  for (const { answers, scramble } of puzzles) {
    expect(allowedWords).toContain(answers[0]);
    expect(listedWords).not.toContain(scramble);
  }
}

function checkQuotationGame({ rounds, teams }: QuotationGame, finished: ChapterRef[]) {
  const speakers = rounds.map(({ choices, answerIndex }) => choices[answerIndex]);
  expect(rounds.length % teams.length).toBe(0);
  expect(speakers.filter((name) => ['God', 'Moses'].includes(name)).length).toBeLessThanOrEqual(rounds.length / 2);
  expectDistinct(rounds.map(({ text }) => text));
  expectAllowedVerses(rounds, finished);
  for (const { choices } of rounds) expectDistinct([...choices, 'Narrator']);
}

function checkStoryGame({ rounds, teams }: StoryGame, finished: ChapterRef[]) {
  expect(rounds.length % teams.length).toBe(0);
  expectDistinct(rounds.flatMap(({ cards }) => cards.map(({ scene }) => scene.id)));
  for (const { bookId, cards } of rounds) {
    const dealtIds = cards.map(({ scene }) => scene.id);
    const lines = packs[bookId].lines.filter(({ illustrationId }) => dealtIds.includes(illustrationId));
    const readingOrder = [...new Set(lines.map(({ illustrationId }) => illustrationId))];
    expect(cards.map(({ storyIndex }) => readingOrder[storyIndex])).toEqual(dealtIds);
    expect(dealtIds).not.toEqual(readingOrder);
    expectAllowedVerses(lines, finished);
  }
}

const CHECKS = { jeopardy: checkQuiz, word: checkWordGame, whoSaid: checkQuotationGame, storyOrder: checkStoryGame };

it('deals complete, valid games with no repeat and nothing unread or sensitive, from any three or more chapters', async () => {
  const { services, games, familyId, memberIds, startGame } = await createGameFixture(allChapters);
  await fc.assert(
    fc.asyncProperty(chapterSets, fc.integer({ min: 1, max: 4 }), fc.uuid(), async (finished, playerCount, gameId) => {
      services.adapters.crypto = { ...services.adapters.crypto, createId: () => gameId };
      await setFinishedChapters(services, familyId, finished);
      const { teamLimits } = await games.getAvailability(familyId);
      expect(teamLimits.jeopardy).toBe(4);
      for (const [gameType, checkGame] of Object.entries(CHECKS).filter(([type]) => teamLimits[type] > 0)) {
        const teams = memberIds.slice(0, Math.min(playerCount, teamLimits[gameType])).map((id) => [id]);
        const game = await startGame(gameType, teams);
        checkGame(game, finished);
        expect(await games.listGamesInProgress(familyId)).toContainEqual(game);
      }
      await yieldToTestRunner();
    }),
    { seed: 8, numRuns: 150 },
  );
});
