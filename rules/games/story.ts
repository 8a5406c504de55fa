import type { StoryCard, StoryGame, StoryRound } from '../../types/games';
import { sortBy } from '../collections';
import { getCurrentRound, updateCurrentRound } from './rounds';

export const MAX_STARS = 3;

export function sortCards({ cards }: StoryRound): StoryCard[] {
  return sortBy(cards, ({ storyIndex }) => [storyIndex]);
}

export function isStoryComplete({ cards, placedCount }: StoryRound): boolean {
  return placedCount === cards.length;
}

/** Stars: a finished story earns at least one, and loses one for the first and the third mistake. */
export function scoreStoryRound(round: StoryRound): number {
  return isStoryComplete(round) ? Math.max(1, MAX_STARS - Math.ceil(round.mistakeCount / 2)) : 0;
}

/** Places the card if it comes next. Trying the same wrong card again for one slot is not another mistake. */
export function chooseCard(game: StoryGame, storyIndex: number): StoryGame {
  const { placedCount, mistakeCount, rejectedIndexes } = getCurrentRound(game);
  if (storyIndex === placedCount)
    return updateCurrentRound(game, { placedCount: placedCount + 1, rejectedIndexes: [] });
  if (storyIndex < placedCount || rejectedIndexes.includes(storyIndex)) return game;
  return updateCurrentRound(game, {
    mistakeCount: mistakeCount + 1,
    rejectedIndexes: [...rejectedIndexes, storyIndex],
  });
}
