import type { ReadingLevel } from '../../types/casting';
import type { ChapterIndexEntry, StoryCard, StoryRound } from '../../types/games';
import type { ChapterGameContent } from '../../types/library';
import { findMinBy, sortBy, sumBy } from '../collections';
import { shuffleItems } from '../random';
import {
  computeRoundCount,
  createItemKey,
  getStoryTitle,
  groupByStory,
  MAX_TURN_TAKERS,
  rankStories,
  type DealContext,
  type Dealer,
} from './dealing';

const TARGET_ROUND_COUNT = 4;
const MIN_CARD_COUNT = 3;
const MAX_CARD_COUNT = 5;
const CARD_COUNTS: Record<ReadingLevel, number> = {
  nonReader: MIN_CARD_COUNT,
  beginner: 4,
  confident: MAX_CARD_COUNT,
  adult: MAX_CARD_COUNT,
};

type StoryEvent = Omit<StoryCard, 'storyIndex'>;

/** Consecutive events of one story. */
interface Segment extends Pick<StoryRound, 'storyTitle' | 'bookId'> {
  events: StoryEvent[];
}

function countEvents({ eventSceneIds }: ChapterIndexEntry): number {
  return eventSceneIds.length;
}

/** Splits a story into segments of at least `segmentLength` events, or into one segment if it has fewer. */
function splitStory(story: readonly ChapterGameContent[], segmentLength: number): Segment[] {
  const events = story.flatMap((chapter) =>
    chapter.scenes.filter(({ event }) => event).map((scene) => ({ key: createItemKey(chapter, scene.id), scene })),
  );
  if (events.length < MIN_CARD_COUNT) return [];
  const segmentCount = Math.max(1, Math.floor(events.length / segmentLength));
  const getBoundary = (index: number): number => Math.floor((index * events.length) / segmentCount);
  return Array.from({ length: segmentCount }, (_, index) => ({
    storyTitle: getStoryTitle(story),
    bookId: story[0].bookId,
    events: events.slice(getBoundary(index), getBoundary(index + 1)),
  }));
}

function findLastAskedTime(events: readonly StoryEvent[], { askedTimes }: DealContext): number {
  return Math.max(...events.map(({ key }) => askedTimes.get(key) ?? 0));
}

function createRound({ events, ...story }: Segment, level: ReadingLevel, context: DealContext): StoryRound {
  const cardCount = Math.min(CARD_COUNTS[level], events.length);
  const windows = Array.from({ length: events.length - cardCount + 1 }, (_, index) =>
    events.slice(index, index + cardCount),
  );
  const chosenEvents = findMinBy(shuffleItems(windows, context.random), (candidate) => [
    findLastAskedTime(candidate, context),
  ]);
  const cards = shuffleItems(
    chosenEvents.map((event, storyIndex) => ({ ...event, storyIndex })),
    context.random,
  );
  if (cards.every(({ storyIndex }, index) => storyIndex === index)) cards.reverse();
  return { ...story, cards, placedCount: 0, mistakeCount: 0, rejectedIndexes: [] };
}

export const storyDealer: Dealer = {
  computeTeamLimit(entries) {
    const segmentCount = sumBy(groupByStory(entries), (story) =>
      Math.floor(sumBy(story, countEvents) / MIN_CARD_COUNT),
    );
    return Math.min(MAX_TURN_TAKERS, segmentCount);
  },

  chooseChapters: (entries, context) =>
    rankStories(entries, context, countEvents, MIN_CARD_COUNT).slice(0, MAX_TURN_TAKERS).flat(),

  dealGame(chapters, context) {
    const { header, teamLevels, random } = context;
    const stories = groupByStory(chapters);
    const longSegments = stories.flatMap((story) => splitStory(story, MAX_CARD_COUNT));
    const shortSegments = stories.flatMap((story) => splitStory(story, MIN_CARD_COUNT));
    const roundCount = computeRoundCount(TARGET_ROUND_COUNT, shortSegments.length, teamLevels.length);
    const segments = longSegments.length >= roundCount ? longSegments : shortSegments;
    const rounds = sortBy(shuffleItems(segments, random), ({ events }) => [findLastAskedTime(events, context)])
      .slice(0, roundCount)
      .map((segment, index) => createRound(segment, teamLevels[index % teamLevels.length], context));
    return { ...header, gameType: 'storyOrder', rounds, roundIndex: 0 };
  },
};
