import type { ChapterIndexEntry, Game } from '../../types/games';
import type { GameType } from '../../types/records';
import type { Dealer } from './dealing';
import { computeQuizScores } from './quiz';
import { quizDealer } from './quizDealer';
import { scoreQuotationRound } from './quotation';
import { quotationDealer } from './quotationDealer';
import { sumRoundScores } from './rounds';
import { scoreStoryRound } from './story';
import { storyDealer } from './storyDealer';
import { hasRoundStarted, scoreWordRound } from './word';
import { wordDealer } from './wordDealer';

export const DEALERS: Record<GameType, Dealer> = {
  jeopardy: quizDealer,
  word: wordDealer,
  whoSaid: quotationDealer,
  storyOrder: storyDealer,
};

export const GAME_TYPES = Object.keys(DEALERS) as GameType[];

export function computeTeamLimits(entries: readonly ChapterIndexEntry[]): Record<GameType, number> {
  const limits = GAME_TYPES.map((gameType) => [gameType, DEALERS[gameType].computeTeamLimit(entries)]);
  return Object.fromEntries(limits);
}

/** By team index. */
export function computeScores(game: Game): number[] {
  switch (game.gameType) {
    case 'jeopardy':
      return computeQuizScores(game);
    case 'word':
      return sumRoundScores(game, scoreWordRound);
    case 'whoSaid':
      return sumRoundScores(game, scoreQuotationRound);
    case 'storyOrder':
      return sumRoundScores(game, scoreStoryRound);
  }
}

/** Tied teams all win, and nobody wins at zero. */
export function isWinningScore(score: number, scores: readonly number[]): boolean {
  return score > 0 && score === Math.max(...scores);
}

/** The keys of the items that were played. Those dealt but never reached stay unasked. */
export function listAskedKeys(game: Game): string[] {
  switch (game.gameType) {
    case 'jeopardy':
      return game.marks.map(({ clueKey }) => clueKey);
    case 'word':
      return game.rounds
        .filter(hasRoundStarted)
        .flatMap(({ puzzles, outcomes }) => puzzles.slice(0, outcomes.length + 1).map(({ key }) => key));
    case 'whoSaid':
      return game.rounds.slice(0, game.roundIndex + 1).map(({ key }) => key);
    case 'storyOrder':
      return game.rounds.slice(0, game.roundIndex + 1).flatMap(({ cards }) => cards.map(({ key }) => key));
  }
}
