import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeScores } from '../../rules/games/catalog';
import { chooseSpeaker } from '../../rules/games/quotation';
import { createSeededRandom } from '../../rules/random';
import { advanceRound } from '../../rules/games/rounds';
import { chooseCard } from '../../rules/games/story';
import { deductTime, listMissedWords, matchTiles, skipWord, submitWord, takeHint } from '../../rules/games/word';
import { scrambleWord } from '../../rules/games/wordDealer';
import { dealFromRuth } from './fixtures';

describe('word game', () => {
  const game = dealFromRuth('word', ['adult']);
  const [firstWord, secondWord] = game.rounds[0].puzzles.map(({ answers }) => answers[0]);

  it('accepts a listed anagram', () => {
    const anagram = [...firstWord].reverse().join('');
    const gameWithAnagram = dealFromRuth('word', ['adult'], [anagram.toLowerCase()]);
    expect(submitWord(gameWithAnagram, anagram).rounds[0].outcomes).toEqual([{ word: anagram, points: 3 }]);
  });

  it('rejects an unlisted order', () => {
    expect(submitWord(game, game.rounds[0].puzzles[0].scramble)).toBe(game);
  });

  it.each([[['EVE']], [['ANNA']], [['ARAM', 'MARA', 'RAMA']]])('never scrambles %j into an answer', (answers) => {
    fc.assert(
      fc.property(fc.string(), (seed) => !answers.includes(scrambleWord(answers, createSeededRandom(seed)))),
      { seed: 8 },
    );
  });

  it.each([
    [0, 3],
    [1, 2],
    [2, 1],
    [20, 1],
  ])('after %i hints, scores %i', (hintCount, points) => {
    const hinted = Array.from({ length: hintCount }).reduce(takeHint, game);
    expect(computeScores(submitWord(hinted, firstWord))).toEqual([points]);
  });

  it.each([
    [59_999, 3],
    [60_000, 0],
  ])('after %i ms, scores %i', (elapsedMs, points) => {
    expect(computeScores(submitWord(deductTime(game, elapsedMs), firstWord))).toEqual([points]);
  });

  it('lists the skipped word and the unfinished one as missed', () => {
    expect(listMissedWords(deductTime(skipWord(game), 60_000).rounds[0])).toEqual([firstWord, secondWord]);
  });

  it.each(['anna', ' An na\n', 'ÁNNA', 'ａｎｎａ', 'anxnaa'])('matches the typed text %j to tiles', (text) => {
    expect(matchTiles('NANA', text)).toEqual([1, 0, 2, 3]);
  });

  it('gives the weaker reader the shorter words', () => {
    const { rounds } = dealFromRuth('word', ['adult', 'beginner']);
    const [adultLengths, beginnerLengths] = rounds.map(({ puzzles }) => puzzles.map(({ scramble }) => scramble.length));
    expect(Math.max(...beginnerLengths)).toBeLessThanOrEqual(Math.min(...adultLengths));
  });
});

describe('Who said it?', () => {
  const game = dealFromRuth('whoSaid', ['nonReader', 'beginner', 'confident']);

  it('offers fewer choices to weaker readers', () => {
    expect(game.rounds.slice(0, 3).map(({ choices }) => choices.length)).toEqual([2, 3, 4]);
  });

  it('scores for the player whose round it is', () => {
    expect(computeScores(chooseSpeaker(advanceRound(game), game.rounds[1].answerIndex))).toEqual([0, 1, 0]);
  });

  it('counts only the first choice', () => {
    const { answerIndex } = game.rounds[0];
    expect(computeScores(chooseSpeaker(chooseSpeaker(game, 1 - answerIndex), answerIndex))).toEqual([0, 0, 0]);
  });
});

describe('Story order', () => {
  const game = dealFromRuth('storyOrder', ['nonReader']);

  it.each([
    [[0, 1], 0],
    [[0, 1, 2], 3],
    [[0, 0, 1, 1, 2, 2], 3],
    [[2, 2, 2, 0, 1, 2], 2],
    [[2, 1, 0, 2, 1, 2], 1],
  ])('scores the taps %j with %i stars', (storyIndexes, starCount) => {
    expect(computeScores(storyIndexes.reduce(chooseCard, game))).toEqual([starCount]);
  });
});
