import type { WordGame, WordPuzzle, WordRound } from '../../types/games';
import { sumBy } from '../collections';
import { getCurrentRound, updateCurrentRound } from './rounds';

export const ROUND_DURATION_MS = 60_000;

const POINTS_PER_WORD = 3;

/** Null once the time or the puzzles have run out. */
export function findCurrentPuzzle({ puzzles, outcomes, remainingMs }: WordRound): WordPuzzle | null {
  return remainingMs > 0 ? (puzzles[outcomes.length] ?? null) : null;
}

export function hasRoundStarted({ outcomes, remainingMs }: WordRound): boolean {
  return outcomes.length > 0 || remainingMs < ROUND_DURATION_MS;
}

export function scoreWordRound({ outcomes }: WordRound): number {
  return sumBy(outcomes, ({ points }) => points);
}

/** Rounded, because timer ticks are a few milliseconds early or late. Zero only when the time has run out. */
export function getRemainingSeconds({ remainingMs }: WordRound): number {
  return remainingMs === 0 ? 0 : Math.max(1, Math.round(remainingMs / 1000));
}

export function listFoundWords({ outcomes }: WordRound): string[] {
  return outcomes.filter(({ points }) => points > 0).map(({ word }) => word);
}

/** For a finished round: the skipped words, and the one on screen when the time ran out. */
export function listMissedWords({ puzzles, outcomes }: WordRound): string[] {
  const shownPuzzles = puzzles.slice(0, outcomes.length + 1);
  return shownPuzzles.filter((_, index) => !outcomes[index]?.points).map(({ answers }) => answers[0]);
}

export function deductTime(game: WordGame, elapsedMs: number): WordGame {
  const round = getCurrentRound(game);
  if (!findCurrentPuzzle(round)) return game;
  return updateCurrentRound(game, { remainingMs: Math.max(0, round.remainingMs - Math.round(elapsedMs)) });
}

function finishPuzzle(game: WordGame, word: string, points: number): WordGame {
  return updateCurrentRound(game, { outcomes: [...getCurrentRound(game).outcomes, { word, points }], hintCount: 0 });
}

/** Returns `game` unchanged unless `word` is one of the puzzle's answers. */
export function submitWord(game: WordGame, word: string): WordGame {
  const round = getCurrentRound(game);
  if (!findCurrentPuzzle(round)?.answers.includes(word)) return game;
  return finishPuzzle(game, word, Math.max(1, POINTS_PER_WORD - round.hintCount));
}

export function skipWord(game: WordGame): WordGame {
  const puzzle = findCurrentPuzzle(getCurrentRound(game));
  return puzzle ? finishPuzzle(game, puzzle.answers[0], 0) : game;
}

/** A hint places the next letter, but never the last one. */
export function canTakeHint(round: WordRound): boolean {
  const puzzle = findCurrentPuzzle(round);
  return puzzle !== null && round.hintCount < puzzle.scramble.length - 1;
}

export function takeHint(game: WordGame): WordGame {
  const round = getCurrentRound(game);
  return canTakeHint(round) ? updateCurrentRound(game, { hintCount: round.hintCount + 1 }) : game;
}

/** The indexes of the tiles of `scramble` that spell `text`. Case, accents and letters with no free tile are ignored. */
export function matchTiles(scramble: string, text: string): number[] {
  const tileIndexes: number[] = [];
  for (const letter of text.normalize('NFKD').toUpperCase()) {
    const tileIndex = [...scramble].findIndex((tile, index) => tile === letter && !tileIndexes.includes(index));
    if (tileIndex !== -1) tileIndexes.push(tileIndex);
  }
  return tileIndexes;
}
