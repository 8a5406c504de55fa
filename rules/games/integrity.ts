import type { Game, QuizGame, StoryRound, WordRound } from '../../types/games';
import { listClues } from './quiz';
import { MAX_QUIZ_TEAMS } from './quizDealer';
import { areTeamsValid } from './teams';
import { matchTiles } from './word';

function isQuizConsistent(game: QuizGame): boolean {
  const clues = listClues(game);
  const clueKeys = new Set(clues.map(({ key }) => key));
  return (
    game.teams.length <= MAX_QUIZ_TEAMS &&
    clueKeys.size === clues.length &&
    (game.openClueKey === null || clueKeys.has(game.openClueKey)) &&
    game.marks.every(({ clueKey, teamIndex }) => clueKeys.has(clueKey) && teamIndex < game.teams.length)
  );
}

function isWordRoundConsistent({ puzzles, outcomes }: WordRound): boolean {
  return (
    outcomes.length <= puzzles.length &&
    puzzles.every(({ scramble, answers }) => matchTiles(scramble, answers[0]).length === scramble.length)
  );
}

function isStoryRoundConsistent({ cards, placedCount }: StoryRound): boolean {
  return placedCount <= cards.length && cards.every((_, index) => cards.some(({ storyIndex }) => storyIndex === index));
}

/** Checks the references that the schema cannot express. `memberIds` are the family's, archived ones included. */
export function isGameConsistent(game: Game, memberIds: readonly string[]): boolean {
  if (!areTeamsValid(game.teams, memberIds)) return false;
  if (game.gameType === 'jeopardy') return isQuizConsistent(game);
  if (game.roundIndex >= game.rounds.length) return false;
  switch (game.gameType) {
    case 'word':
      return game.rounds.every(isWordRoundConsistent);
    case 'whoSaid':
      return game.rounds.every((round) => Math.max(round.answerIndex, round.chosenIndex ?? 0) < round.choices.length);
    case 'storyOrder':
      return game.rounds.every(isStoryRoundConsistent);
  }
}
