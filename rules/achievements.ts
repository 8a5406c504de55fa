import type {
  AchievementKind,
  AchievementProgress,
  AchievementRef,
  AchievementStatus,
  BookTargets,
  EarnedAchievement,
} from '../types/achievements';
import type { Achievement, ChapterRef, LocalDate, Member, StreakState } from '../types/records';
import { getVisibleStreak } from './streak';

export interface AchievementInput {
  streak: StreakState;
  today: LocalDate;
  books: readonly BookTargets[];
  readChapters: readonly ChapterRef[];
  foundItemIds: ReadonlySet<string>;
  members: readonly Pick<Member, 'id' | 'lineCount'>[];
  /** The members who read a Narrator line in the session being completed. */
  narratorIds: readonly string[];
  unlocked: readonly Achievement[];
}

export function getAchievementId({ kind, book }: AchievementRef): string {
  return book ? `${kind}:${book.bookId}` : kind;
}

function buildProgress(
  kind: AchievementKind,
  count: number,
  targetCount: number,
  { book = null, memberId = null }: Partial<Pick<AchievementProgress, 'book' | 'memberId'>> = {},
): AchievementProgress {
  return { kind, book, memberId, count: Math.min(count, targetCount), targetCount };
}

function listProgress(input: AchievementInput): AchievementProgress[] {
  const { streak, today, books, readChapters, foundItemIds, members, narratorIds } = input;
  const countFound = (itemIds: readonly string[]): number => itemIds.filter((id) => foundItemIds.has(id)).length;
  // A streak made of scenes can reach its target and lapse between two completed chapters.
  const countStreak = (targetCount: number): number =>
    streak.streakLongest >= targetCount ? targetCount : getVisibleStreak(streak, today);
  const treasureIds = [...new Set(books.flatMap((book) => book.treasureIds))];

  return [
    buildProgress('firstChapter', readChapters.length, 1),
    buildProgress('streak7', countStreak(7), 7),
    buildProgress('streak30', countStreak(30), 30),
    buildProgress('allTreasures', countFound(treasureIds), treasureIds.length),
    ...books.flatMap(({ bookId, title, chapterCount, placeIds }) => {
      const book = { bookId, title };
      const readCount = readChapters.filter((read) => read.bookId === bookId && read.chapter <= chapterCount).length;
      return [
        buildProgress('bookFinished', readCount, chapterCount, { book }),
        buildProgress('bookPlaces', countFound(placeIds), placeIds.length, { book }),
      ];
    }),
    ...members.flatMap(({ id: memberId, lineCount }) => [
      buildProgress('firstLine', lineCount, 1, { memberId }),
      buildProgress('firstNarrator', Number(narratorIds.includes(memberId)), 1, { memberId }),
      buildProgress('lines100', lineCount, 100, { memberId }),
      buildProgress('lines1000', lineCount, 1000, { memberId }),
    ]),
  ];
}

/** An imported family can hold achievements of a book that this device has not listed yet. */
function listUnknownBooks({ books, unlocked }: AchievementInput): BookTargets[] {
  const bookIds = new Set(unlocked.flatMap(({ id }) => id.split(':').slice(1)));
  return [...bookIds]
    .filter((bookId) => !books.some((book) => book.bookId === bookId))
    .map((bookId) => ({ bookId, title: bookId, chapterCount: 0, placeIds: [], treasureIds: [] }));
}

/** An unlocked achievement is always listed. A locked one with nothing to count is left out. */
export function listAchievementStatuses(input: AchievementInput): AchievementStatus[] {
  const unlockTimes = new Map(input.unlocked.map(({ id, memberId, unlockedAt }) => [`${id} ${memberId}`, unlockedAt]));
  return listProgress({ ...input, books: [...input.books, ...listUnknownBooks(input)] })
    .map((progress) => ({
      ...progress,
      unlockedAt: unlockTimes.get(`${getAchievementId(progress)} ${progress.memberId}`) ?? null,
    }))
    .filter(({ unlockedAt, targetCount }) => unlockedAt !== null || targetCount > 0);
}

/** True when the target is reached and the next completed chapter unlocks the achievement. */
export function isAchievementDue({ unlockedAt, count, targetCount }: AchievementStatus): boolean {
  return unlockedAt === null && count === targetCount;
}

/** The family's locked achievement that is furthest along. */
export function findNearestAchievement(statuses: readonly AchievementStatus[]): AchievementStatus | undefined {
  return statuses
    .filter(({ memberId, unlockedAt }) => memberId === null && unlockedAt === null)
    .sort((first, second) => second.count / second.targetCount - first.count / first.targetCount)[0];
}

/** One entry per achievement, with all the members who earned it. */
export function groupEarnedAchievements(achievements: readonly AchievementProgress[]): EarnedAchievement[] {
  const groups = new Map<string, EarnedAchievement>();
  for (const { kind, book, memberId } of achievements) {
    const id = getAchievementId({ kind, book });
    const group = groups.get(id) ?? { kind, book, memberIds: [] };
    if (memberId !== null) group.memberIds.push(memberId);
    groups.set(id, group);
  }
  return [...groups.values()];
}
