// What a family stores. Timestamps are UTC ISO strings; a `LocalDate` is the device's calendar date.
import type { Cast, CastingOptions, CastingPreferences, ReadingLevel } from './casting';

/** `yyyy-MM-dd`. */
export type LocalDate = string;

export interface StreakState {
  /** The count on `lastReadDate`. Screens show `getVisibleStreak` (rules/streak.ts), which applies a lapse. */
  streakCurrent: number;
  streakLongest: number;
  lastReadDate: LocalDate | null;
  /** The weekdays on which the family meets; 0 is Sunday. All seven by default. */
  meetingDays: number[];
  /** The last date on which `meetingDays` changed during a streak. No day before it counts as missed. */
  scheduleChangeDate: LocalDate | null;
}

export interface Family extends StreakState, CastingPreferences {
  id: string;
  name: string;
  createdAt: string;
  /** The IANA zone that the family last read in. */
  timezone: string;
  /** When true, a finished scene counts for the day as a finished chapter does. */
  sceneCountsForDay: boolean;
}

export interface MemberInput {
  name: string;
  /** A key of the theme's member colors. */
  color: string;
  /** A key of the avatar emblems. */
  avatar: string;
  level: ReadingLevel;
}

export interface Member extends MemberInput {
  id: string;
  familyId: string;
  /** The sum of the member's point entries. */
  points: number;
  /** The number of the member's line reads. */
  lineCount: number;
  createdAt: string;
  archived: boolean;
}

/** Takes part in one session and earns no points. */
export interface Guest extends MemberInput {
  id: string;
}

/** A member or a guest, as a reading shows them. */
export interface Participant extends MemberInput {
  id: string;
  isGuest: boolean;
  archived: boolean;
}

/** There is no state for Role Assignment: a session is created when Start is pressed. */
export type SessionState = 'performing' | 'paused' | 'completed' | 'abandoned';

export interface Session {
  id: string;
  familyId: string;
  bookId: string;
  chapter: number;
  assignments: Cast;
  /** A zero-based index into the chapter's lines. */
  currentLine: number;
  state: SessionState;
  startedAt: string;
  completedAt: string | null;
  tvMode: boolean;
}

/** Who is present at a session, and the host's choices for it. */
export interface SessionSetup {
  memberIds: string[];
  guests: Guest[];
  options: CastingOptions;
}

export type ItemType = 'place' | 'treasure';

export interface Unlock {
  familyId: string;
  itemId: string;
  itemType: ItemType;
  unlockedAt: string;
  sessionId: string;
  /** Null, with a null `guestName`, means "found together". */
  memberId: string | null;
  guestName: string | null;
}

export interface ChapterRef {
  bookId: string;
  chapter: number;
}

export interface ChapterProgress extends ChapterRef {
  familyId: string;
  completedCount: number;
  lastCompletedAt: string;
}

export type GameType = 'jeopardy' | 'word' | 'whoSaid' | 'storyOrder';

export interface GameResult {
  id: string;
  familyId: string;
  gameType: GameType;
  startedAt: string;
  /** By member id. */
  scores: Record<string, number>;
  /** Member ids: several after a tie or a team's win, none when nobody scored. */
  winnerIds: string[];
}

export interface Achievement {
  familyId: string;
  /** The rule's id, with the book id for a rule that concerns one book. */
  id: string;
  /** Null for an achievement of the whole family. */
  memberId: string | null;
  unlockedAt: string;
  sessionId: string | null;
}

export interface Settings {
  /** 0.8 to 2. */
  textScale: number;
  hapticsEnabled: boolean;
  activeFamilyId: string | null;
}
