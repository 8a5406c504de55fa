import type { LocalDate, Member } from './records';

/** `Achievement.id` stores a kind, so kinds are never renamed. */
export const ACHIEVEMENT_KINDS = [
  'firstChapter',
  'streak7',
  'streak30',
  'allTreasures',
  'bookFinished',
  'bookPlaces',
  'firstLine',
  'firstNarrator',
  'lines100',
  'lines1000',
] as const;

export type AchievementKind = (typeof ACHIEVEMENT_KINDS)[number];

export interface AchievementRef {
  kind: AchievementKind;
  /** Null unless the kind concerns one book. */
  book: { bookId: string; title: string } | null;
}

export interface AchievementProgress extends AchievementRef {
  /** Null for an achievement of the whole family. */
  memberId: string | null;
  /** At most `targetCount`. */
  count: number;
  targetCount: number;
}

export interface AchievementStatus extends AchievementProgress {
  /** Null while locked. */
  unlockedAt: string | null;
}

/** An achievement that one session unlocked. */
export interface EarnedAchievement extends AchievementRef {
  /** Empty for an achievement of the whole family. */
  memberIds: string[];
}

/** What there is to read and find in one book. */
export interface BookTargets {
  bookId: string;
  title: string;
  chapterCount: number;
  placeIds: string[];
  treasureIds: string[];
}

export type LeaderboardPeriod = 'week' | 'allTime';

export interface MemberScore {
  member: Member;
  weekPoints: number;
  /** The number of days in the week on which the member earned points. */
  weekDayCount: number;
}

export interface Standing extends MemberScore {
  points: number;
  /** Tied members share a rank. Null for a member without points. */
  rank: number | null;
}

export interface LeaderboardService {
  /** Every member, archived or not, with their points in the week that holds `today`. */
  listMemberScores(familyId: string, today: LocalDate): Promise<MemberScore[]>;
  /** Those of the family, then of each book, then of each member. */
  listAchievements(familyId: string, today: LocalDate): Promise<AchievementStatus[]>;
}
