import type { ChapterIndexEntry, QuizClue } from '../../types/games';
import type { ChapterGameContent } from '../../types/library';
import { findMinBy, sumBy } from '../collections';
import { shuffleItems } from '../random';
import {
  createItemKey,
  getStoryTitle,
  groupByStory,
  rankItems,
  rankStories,
  type DealContext,
  type Dealer,
} from './dealing';

const CLUE_VALUES = [100, 200, 300, 400, 500];
const FULL_COLUMN_COUNT = 5;
const SMALL_COLUMN_COUNT = 3;

export const MAX_QUIZ_TEAMS = 4;

interface Category {
  title: string;
  chapters: ChapterGameContent[];
}

function canFillColumn({ questionValues }: ChapterIndexEntry): boolean {
  return CLUE_VALUES.every((value) => questionValues.includes(value));
}

/** Gives the least asked chapter of the largest category a column of its own. */
function splitLargestCategory(categories: readonly Category[], { askedTimes, random }: DealContext): Category[] {
  const largest = findMinBy(categories, ({ chapters }) => [-chapters.length]);
  const detached = findMinBy(shuffleItems(largest.chapters, random), (chapter) => [
    sumBy(chapter.questions, ({ id }) => askedTimes.get(createItemKey(chapter, id)) ?? 0),
  ]);
  const remaining = largest.chapters.filter((chapter) => chapter !== detached);
  const parts = [
    { title: remaining.length === 1 ? remaining[0].title : largest.title, chapters: remaining },
    { title: detached.title, chapters: [detached] },
  ];
  return categories.flatMap((category) => (category === largest ? parts : category));
}

function dealClues(chapters: readonly ChapterGameContent[], context: DealContext): QuizClue[] {
  const questions = chapters.flatMap((chapter) =>
    chapter.questions.map((question) => ({ ...question, key: createItemKey(chapter, question.id) })),
  );
  return CLUE_VALUES.map((value) => {
    const candidates = questions.filter((question) => question.value === value);
    const [{ key, prompt, answer, choices, verseRef }] = rankItems(candidates, context);
    return { key, value, prompt, answer, verseRef, choices: shuffleItems(choices ?? [], context.random) };
  });
}

export const quizDealer: Dealer = {
  computeTeamLimit: (entries) => (entries.filter(canFillColumn).length >= SMALL_COLUMN_COUNT ? MAX_QUIZ_TEAMS : 0),

  chooseChapters: (entries, context) =>
    rankStories(entries.filter(canFillColumn), context, (entry) => entry.questionValues.length, CLUE_VALUES.length)
      .slice(0, FULL_COLUMN_COUNT)
      .flat(),

  dealGame(chapters, context) {
    const columnCount = chapters.length >= FULL_COLUMN_COUNT ? FULL_COLUMN_COUNT : SMALL_COLUMN_COUNT;
    let categories = groupByStory(chapters).map((story) => ({ title: getStoryTitle(story), chapters: story }));
    while (categories.length < columnCount) categories = splitLargestCategory(categories, context);

    let columns = categories.map((category) => ({
      title: category.title,
      bookId: category.chapters[0].bookId,
      clues: dealClues(category.chapters, context),
    }));
    // Four chapters of four stories leave one category too many for the small board.
    if (columns.length > columnCount) {
      const mostAsked = findMinBy(shuffleItems(columns, context.random), ({ clues }) => [
        -sumBy(clues, ({ key }) => context.askedTimes.get(key) ?? 0),
      ]);
      columns = columns.filter((column) => column !== mostAsked);
    }
    return { ...context.header, gameType: 'jeopardy', columns, marks: [], openClueKey: null, areChoicesShown: false };
  },
};
