// Exported by rules/casting (all pure):
//   getChapterScript(pack: Pick<Pack, 'lines' | 'roles' | 'notes'>, chapter): ChapterScript
//   listRoleParts(script, options): RolePart[]                 the roles to cast, Narrator first
//   autoAssignCast(input: CastingInput): Cast
//   listUnassignedRoleIds(input, cast): string[]               Start is enabled when empty
//   needsPassageDecision(input): boolean                       Start must ask who reads the passages, or skip
//   buildReadingPlan(input, cast): ReadingPlan
//   recastFromLine(input, cast, plan, lineIndex): { cast; plan }   input.readers = who is present now
//   getLineReaderIds(plan, lineIndex): string[]                who earns the point: includes Everyone and echoes
//   listCoveredLineIndexes(plan, lineIndex): number[]          lines whose unlockIds count with this line
//   findFirstLineIndex(plan), findLastLineIndex(plan): number
//   findNextLineIndex(plan, lineIndex), findPreviousLineIndex(plan, lineIndex): number | null
//   resolveLineIndex(plan, lineIndex): number                  the performed line to show for any index
//   computeReaderShares(script, plan): ReaderShare[]
//   updateCastingHistory(history, script, plan, readAt: string): CastingHistory
//   DEFAULT_CASTING_OPTIONS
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
