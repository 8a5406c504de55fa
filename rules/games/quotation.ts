import type { QuotationGame, QuotationRound } from '../../types/games';
import { getCurrentRound, updateCurrentRound } from './rounds';

export function scoreQuotationRound({ chosenIndex, answerIndex }: QuotationRound): number {
  return chosenIndex === answerIndex ? 1 : 0;
}

/** Only a round's first choice counts. */
export function chooseSpeaker(game: QuotationGame, chosenIndex: number): QuotationGame {
  return getCurrentRound(game).chosenIndex === null ? updateCurrentRound(game, { chosenIndex }) : game;
}
