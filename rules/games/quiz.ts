import type { QuizClue, QuizColumn, QuizGame, QuizMark } from '../../types/games';
import { sumBy } from '../collections';

export interface ClueStatus {
  /** Answered, passed, or missed by every team. */
  isResolved: boolean;
  winningTeamIndex: number | null;
  /** The teams that answered wrongly, in order. */
  wrongTeamIndexes: number[];
}

export interface OpenClue extends ClueStatus {
  column: QuizColumn;
  clue: QuizClue;
}

export function listClues({ columns }: QuizGame): QuizClue[] {
  return columns.flatMap(({ clues }) => clues);
}

export function getClueStatus({ marks, teams }: QuizGame, clueKey: string): ClueStatus {
  const clueMarks = marks.filter((mark) => mark.clueKey === clueKey);
  const wrongTeamIndexes = clueMarks.filter(({ verdict }) => verdict === 'wrong').map(({ teamIndex }) => teamIndex);
  return {
    isResolved: clueMarks.some(({ verdict }) => verdict !== 'wrong') || wrongTeamIndexes.length >= teams.length,
    winningTeamIndex: clueMarks.find(({ verdict }) => verdict === 'right')?.teamIndex ?? null,
    wrongTeamIndexes,
  };
}

export function findOpenClue(game: QuizGame): OpenClue | null {
  for (const column of game.columns) {
    const clue = column.clues.find(({ key }) => key === game.openClueKey);
    if (clue) return { column, clue, ...getClueStatus(game, clue.key) };
  }
  return null;
}

export function countRemainingClues(game: QuizGame): number {
  return listClues(game).filter(({ key }) => !getClueStatus(game, key).isResolved).length;
}

/** The team that picks or answers now. Teams pick in rotation, and a missed clue passes to the next team. */
export function getActiveTeamIndex(game: QuizGame): number {
  const resolvedCount = listClues(game).length - countRemainingClues(game);
  const openClue = findOpenClue(game);
  const missCount = openClue && !openClue.isResolved ? openClue.wrongTeamIndexes.length : 0;
  return (resolvedCount + missCount) % game.teams.length;
}

export function computeQuizScores(game: QuizGame): number[] {
  return game.teams.map((_, teamIndex) =>
    sumBy(listClues(game), ({ key, value }) => (getClueStatus(game, key).winningTeamIndex === teamIndex ? value : 0)),
  );
}

export function selectClue(game: QuizGame, clueKey: string): QuizGame {
  if (game.openClueKey !== null || getClueStatus(game, clueKey).isResolved) return game;
  return { ...game, openClueKey: clueKey, areChoicesShown: false };
}

export function showChoices(game: QuizGame): QuizGame {
  return { ...game, areChoicesShown: true };
}

/** Marks the active team's answer to the open clue. */
export function markAnswer(game: QuizGame, verdict: QuizMark['verdict']): QuizGame {
  const openClue = findOpenClue(game);
  if (!openClue || openClue.isResolved) return game;
  const mark = { clueKey: openClue.clue.key, teamIndex: getActiveTeamIndex(game), verdict };
  return { ...game, marks: [...game.marks, mark] };
}

export function closeClue(game: QuizGame): QuizGame {
  return findOpenClue(game)?.isResolved ? { ...game, openClueKey: null } : game;
}

/** Returns an unmarked open clue to the board. Otherwise removes the last mark and reopens its clue. */
export function undoLastStep(game: QuizGame): QuizGame {
  const lastMark = game.marks.at(-1);
  if (game.openClueKey !== null && game.openClueKey !== lastMark?.clueKey) return { ...game, openClueKey: null };
  return lastMark ? { ...game, marks: game.marks.slice(0, -1), openClueKey: lastMark.clueKey } : game;
}

export function getChoiceLetter(choiceIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + choiceIndex);
}
