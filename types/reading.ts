import type { EarnedAchievement } from './achievements';
import type { Cast, ReadingPlan } from './casting';
import type { ChapterSummary, ChapterText, UnlockableItem } from './library';
import type { Scene } from './pack';
import type { ChapterRef, Participant, Session, SessionSetup, Unlock } from './records';

export interface CastSetup extends SessionSetup {
  cast: Cast;
}

export interface StartReadingInput extends ChapterRef, CastSetup {
  familyId: string;
}

export interface OpenSessionOptions {
  /** The host's answer to "abandon the open reading?". Without it, the call rejects with `openSessionExists`. */
  abandonOpenSession?: boolean;
}

export interface ResumeOptions extends OpenSessionOptions {
  /** When given, a session of any other family rejects with `notFound`. */
  familyId?: string;
}

/** An unlock with the name to announce. */
export type Find = Unlock & UnlockableItem;

export interface ReaderResult {
  participant: Participant;
  lineCount: number;
  /** Zero for a guest. */
  points: number;
}

export interface StreakChange {
  before: number;
  after: number;
}

export interface CurtainSummary {
  readers: ReaderResult[];
  finds: Find[];
  streak: StreakChange;
  achievements: EarnedAchievement[];
}

/** Everything that the stage needs. */
export interface Reading {
  session: Session;
  text: ChapterText;
  setup: SessionSetup;
  plan: ReadingPlan;
  /** The number of pack upgrades that the session has passed through; each one renumbers the lines. */
  scriptRevision: number;
  /** Every member of the family and every guest of the session, present or not. */
  participants: Participant[];
  /** Set once the session is completed. */
  summary: CurtainSummary | null;
}

export interface LineResult {
  session: Session;
  /** What this move unlocked, for the toast. */
  finds: Find[];
  /** Set once the session is completed. */
  summary: CurtainSummary | null;
}

/** Home's hero. */
export interface NextReading {
  /** The open session, or null when `summary` is the next unread chapter. */
  session: Session | null;
  /** The members who take part in `session`. */
  memberIds: string[];
  bookId: string;
  bookTitle: string;
  chapter: number;
  /** Null when the book is not installed. */
  summary: ChapterSummary | null;
  /** The session's current scene, or the chapter's first. */
  scene: Scene | null;
}
