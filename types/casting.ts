import type { PassageNote, Role, ScriptLine } from './pack';

export type ReadingLevel = 'nonReader' | 'beginner' | 'confident' | 'adult';

/** A member or guest who is present. */
export interface Reader {
  id: string;
  level: ReadingLevel;
  isGuest?: boolean;
}

/** One chapter of a pack. `lines[i].index` equals `i`. */
export interface ChapterScript {
  lines: ScriptLine[];
  roles: Role[];
  notes: PassageNote[];
}

/** A role with the size of its part in one reading. */
export interface RolePart {
  role: Role;
  lineCount: number;
  wordCount: number;
}

/** The ids of the readers who take turns in a role, or all readers at once. */
export type RoleAssignment = string[] | 'everyone';

/** Assignments by role id. A missing key or an empty array is an unassigned role. */
export type Cast = Record<string, RoleAssignment>;

/** Who reads the sensitive passages (the verse ranges in `ChapterScript.notes`). */
export type PassagePolicy = { mode: 'adult' } | { mode: 'reader'; readerId: string } | { mode: 'skip' };

export interface CastingOptions {
  /** When false, Auto-assign gives each role one reader. */
  shareLongParts: boolean;
  /** When false, lines with `cue` are unspoken stage directions. */
  speakCues: boolean;
  /** The index of the first line of the scene that the reading starts at. */
  startLineIndex: number;
  passagePolicy: PassagePolicy;
}

/** The options that a family keeps from one reading to the next. */
export type CastingPreferences = Pick<CastingOptions, 'shareLongParts' | 'speakCues'>;

/** UTC ISO timestamps. A missing field means never. */
export interface ReaderHistory {
  lastReadAt?: string;
  lastNarratorAt?: string;
  lastGodAt?: string;
  /** The lead is the character with the most words in a chapter. */
  lastLeadAt?: string;
}

/** By reader id. */
export type CastingHistory = Record<string, ReaderHistory>;

export interface CastingInput {
  script: ChapterScript;
  /** Only those present, guests included. At least one. */
  readers: Reader[];
  options: CastingOptions;
  history: CastingHistory;
}

export type PlannedLine =
  /**
   * Read by `readerIds`: one reader, or several on a joint line. `echoReaderIds` repeat the words in `echo`.
   * A line with `isSensitive` stays off the TV.
   */
  | { kind: 'spoken'; readerIds: string[]; echo?: string; echoReaderIds?: string[]; isSensitive?: true }
  /** Read by all of `ReadingPlan.readerIds` at once. */
  | { kind: 'everyone' }
  /** The first line of a skipped passage: `readerIds` read `summary`, which is not scripture, instead of its text. */
  | { kind: 'summary'; readerIds: string[]; summary: string }
  /** Not performed: the rest of a skipped passage, an unspoken cue, or a line before `startLineIndex`. */
  | { kind: 'skipped' | 'cue' | 'beforeStart' };

/** Who reads each line of a chapter. JSON-serializable. */
export interface ReadingPlan {
  /** Everyone present. */
  readerIds: string[];
  /** By reader id, the level that the plan was built for. */
  readerLevels: Record<string, ReadingLevel>;
  /** By role id, the first reader of its assignment. Only that reader counts as having held the role. */
  principalReaderIds: Record<string, string>;
  /** One entry per script line, at the same index. */
  lines: PlannedLine[];
}

export interface ReaderShare {
  readerId: string;
  lineCount: number;
  wordCount: number;
  /** 0-1: `wordCount` over the sum for all readers. */
  fraction: number;
}

/** Words read alone or on joint lines, as multiples of an even share. */
export interface Fairness {
  minShareRatio: number;
  maxShareRatio: number;
  /** 0-1: the largest reader's fraction of the words. */
  largestFraction: number;
  silentReaderCount: number;
  /** The lines measured: crowd lines, sensitive passages and summaries are excluded. */
  lineCount: number;
}
