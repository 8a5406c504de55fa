import { describe, expect, it } from 'vitest';
import {
  computeQuizScores,
  countRemainingClues,
  findOpenClue,
  getActiveTeamIndex,
  markAnswer,
  selectClue,
  undoLastStep,
} from '../../rules/games/quiz';
import { dealFromRuth, playClue } from './fixtures';

const game = dealFromRuth('jeopardy');
const clueKey = game.columns[0].clues[2].key;

describe('marking', () => {
  it('lets the next team try after a wrong answer, which costs nothing', () => {
    expect(computeQuizScores(playClue(game, 0, 300, 'wrong', 'right'))).toEqual([0, 300]);
  });

  it('resolves a clue that every team has missed', () => {
    const played = playClue(game, 0, 300, 'wrong', 'wrong');
    expect([countRemainingClues(played), computeQuizScores(played)]).toEqual([14, [0, 0]]);
  });

  it('ignores a second mark of a resolved clue', () => {
    expect(playClue(game, 0, 300, 'right', 'right').marks).toHaveLength(1);
  });

  it('does not reopen a resolved clue', () => {
    expect(findOpenClue(selectClue(playClue(game, 0, 300, 'right'), clueKey))).toBeNull();
  });

  it.each([[['right']], [['wrong', 'right']], [['pass']]] as const)(
    'passes the pick to the next team after %j',
    (verdicts) => {
      expect(getActiveTeamIndex(playClue(game, 0, 300, ...verdicts))).toBe(1);
    },
  );
});

describe('undo', () => {
  it('field case "Wrong mark": 300, then 0 with the question open, then 300', () => {
    const marked = playClue(game, 0, 300, 'right');
    expect(computeQuizScores(marked)).toEqual([300, 0]);
    const undone = undoLastStep(marked);
    expect(computeQuizScores(undone)).toEqual([0, 0]);
    expect(findOpenClue(undone)).toMatchObject({ clue: { key: clueKey }, isResolved: false });
    expect(computeQuizScores(markAnswer(undone, 'right'))).toEqual([300, 0]);
  });

  it('returns the turn to a team that was marked wrong', () => {
    expect(getActiveTeamIndex(undoLastStep(playClue(game, 0, 300, 'wrong')))).toBe(0);
  });

  it('returns an unmarked clue to the board and keeps earlier marks', () => {
    const played = playClue(game, 1, 100, 'right');
    expect(undoLastStep(selectClue(played, clueKey))).toEqual(played);
  });
});
