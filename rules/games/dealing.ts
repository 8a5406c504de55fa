import type { ReadingLevel } from '../../types/casting';
import type { ChapterIndexEntry, Game } from '../../types/games';
import type { ChapterGameContent } from '../../types/library';
import type { ChapterRef } from '../../types/records';
import { groupBy, sortBy, sumBy } from '../collections';
import { clampValue } from '../numbers';
import { shuffleItems, type Random } from '../random';
import { createChapterKey } from '../verseRef';

export interface DealContext {
  header: Pick<Game, 'id' | 'startedAt' | 'teams'>;
  /** The level of each team's weakest reader. */
  teamLevels: ReadingLevel[];
  /** When each item was last asked, in epoch milliseconds, by item key. */
  askedTimes: ReadonlyMap<string, number>;
  /** The puzzle words of every installed chapter, finished or not, and the words of every place name. */
  listedWords: readonly string[];
  random: Random;
}

/** Deals in two steps, so that only the chosen chapters are loaded. `entries` are the finished chapters. */
export interface Dealer {
  /** Zero when `entries` cannot supply a game. */
  computeTeamLimit(entries: readonly ChapterIndexEntry[]): number;
  chooseChapters(entries: readonly ChapterIndexEntry[], context: DealContext): ChapterRef[];
  /** `chapters` are in canon order. */
  dealGame(chapters: readonly ChapterGameContent[], context: DealContext): Game;
}

/** The most players who can take turns without waiting too long. */
export const MAX_TURN_TAKERS = 6;

type StoryChapter = ChapterRef & { story: string | null };

export function createItemKey(chapter: ChapterRef, itemId: string): string {
  return `${createChapterKey(chapter)}/${itemId}`;
}

/** A chapter with no story is a story of its own. */
export function groupByStory<Chapter extends StoryChapter>(chapters: readonly Chapter[]): Chapter[][] {
  return [...groupBy(chapters, ({ bookId, chapter, story }) => `${bookId} ${story ?? chapter}`).values()];
}

export function getStoryTitle([firstChapter]: readonly ChapterGameContent[]): string {
  return firstChapter.story ?? firstChapter.title;
}

/** Items that were never asked come first, then those asked longest ago. Ties are in random order. */
export function rankItems<Item extends { key: string }>(items: readonly Item[], context: DealContext): Item[] {
  return sortBy(shuffleItems(items, context.random), ({ key }) => [context.askedTimes.get(key) ?? 0]);
}

/**
 * The stories that hold items. Those with `neededCount` unasked items come first, then those played longest ago.
 * `countItems` returns the number of items in a chapter.
 */
export function rankStories(
  entries: readonly ChapterIndexEntry[],
  { askedTimes, random }: DealContext,
  countItems: (entry: ChapterIndexEntry) => number,
  neededCount: number,
): ChapterIndexEntry[][] {
  const askedByChapter = groupBy(askedTimes, ([itemKey]) => itemKey.split('/')[0]);
  const stories = groupByStory(entries).filter((story) => sumBy(story, countItems) >= neededCount);
  return sortBy(shuffleItems(stories, random), (story) => {
    const askedItems = story.flatMap((entry) => askedByChapter.get(createChapterKey(entry)) ?? []);
    const unaskedCount = sumBy(story, countItems) - askedItems.length;
    const repeatCount = clampValue(neededCount - unaskedCount, 0, neededCount);
    return [repeatCount, Math.max(0, ...askedItems.map(([, askedTime]) => askedTime))];
  });
}

/** The number of rounds, near `targetCount` and at most `availableCount`, that gives every team equal turns. */
export function computeRoundCount(targetCount: number, availableCount: number, teamCount: number): number {
  return teamCount * Math.min(Math.ceil(targetCount / teamCount), Math.floor(availableCount / teamCount));
}
