// The API that hooks call. A refusal rejects with `ServiceError` (services/serviceError.ts).
import type { LeaderboardService } from './achievements';
import type { Adapters, HapticEffect } from './adapters';
import type { BackupService } from './backup';
import type { CastingHistory, CastingPreferences } from './casting';
import type { GameService } from './games';
import type {
  BookPack,
  ChapterGameContent,
  ChapterSummary,
  ChapterText,
  CollectionCatalog,
  InstallErrorCode,
  PictureSource,
  PictureVariant,
} from './library';
import type {
  CastSetup,
  LineResult,
  NextReading,
  OpenSessionOptions,
  Reading,
  ResumeOptions,
  StartReadingInput,
} from './reading';
import type {
  ChapterProgress,
  ChapterRef,
  Family,
  LocalDate,
  Member,
  MemberInput,
  Session,
  Settings,
  Unlock,
} from './records';

export type ChangeTopic =
  | 'settings'
  /** Families, members, the active family and the streak. */
  | 'family'
  /** The result of `library.listBooks`, download progress included. */
  | 'books'
  /** Installed chapters, pictures and the collection catalog. */
  | 'content'
  /** A session's state or cast. A move between lines emits nothing until the session pauses or completes. */
  | 'session'
  /** Chapter progress, days read and points. */
  | 'progress'
  | 'unlocks'
  | 'games';

export interface ChangeEvents {
  /** Calls `listener` once per change that touches any of `topics`. Returns the function that unsubscribes it. */
  subscribe(topics: readonly ChangeTopic[], listener: () => void): () => void;
  emit(...topics: ChangeTopic[]): void;
}

export interface SettingsService {
  /** Returns the same object until a setting changes. */
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type FamilyChanges = Partial<Pick<Family, 'name' | 'meetingDays' | 'sceneCountsForDay'> & CastingPreferences>;

export interface FamilyService {
  listFamilies(): Promise<Family[]>;
  /** Null only when the device has no family. */
  getActiveFamily(): Promise<Family | null>;
  /** Creates the family with its members, and makes it the active one. */
  createFamily(input: { name: string; members: MemberInput[] }): Promise<Family>;
  updateFamily(familyId: string, changes: FamilyChanges): Promise<void>;
  switchFamily(familyId: string): Promise<void>;
  deleteFamily(familyId: string): Promise<void>;
}

export interface MemberService {
  /** In order of creation. */
  listMembers(familyId: string, options?: { includeArchived?: boolean }): Promise<Member[]>;
  addMember(familyId: string, input: MemberInput): Promise<Member>;
  updateMember(memberId: string, changes: Partial<MemberInput>): Promise<void>;
  /** True when `removeMember` would archive the member. */
  hasHistory(memberId: string): Promise<boolean>;
  removeMember(memberId: string): Promise<'archived' | 'deleted'>;
  restoreMember(memberId: string): Promise<void>;
}

/** The install methods resolve to null on success or cancellation, and never reject. */
export interface LibraryService {
  /** In canon order. Returns the same array until `books` is emitted. */
  listBooks(): BookPack[];
  /** Deletes leftover files, then installs or upgrades the bundled books. Call it once, after the first paint. */
  installBundledBooks(): Promise<void>;
  /** Get, retry, update and reinstall. Books install one at a time, in the order requested. */
  installBook(bookId: string): Promise<InstallErrorCode | null>;
  /** "Get all": installs every book of the index that is not installed. Resolves to the first error. */
  installAllBooks(): Promise<InstallErrorCode | null>;
  cancelInstall(bookId: string): void;
  /** Fetches the index, which can add books and set `hasUpdate`. Call it only when the host asks. */
  checkForUpdates(): Promise<InstallErrorCode | null>;
  /** Keeps the family's records and the collection's pictures. */
  deleteBook(bookId: string): Promise<void>;
}

export interface ContentService {
  /** Empty when the book is not installed. */
  listChapters(bookId: string): Promise<ChapterSummary[]>;
  /** Rejects with `bookNotInstalled` or `notFound`. */
  loadChapter(bookId: string, chapter: number): Promise<ChapterText>;
  /** In canon order, without the chapters whose book is not installed. */
  loadGameContent(chapters: readonly ChapterRef[]): Promise<ChapterGameContent[]>;
  /** A scene of an installed book, or the cover of any book. */
  getPicture(bookId: string, artId: string, variant?: PictureVariant): PictureSource | null;
}

export interface CollectionService {
  /** Returns the same object until `content` is emitted. */
  loadCatalog(): Promise<CollectionCatalog>;
  /** In the order found. */
  listUnlocks(familyId: string): Promise<Unlock[]>;
  /** A treasure's `imageId` or a place's `artId`. Available after the book is deleted. */
  getPicture(artId: string, variant?: PictureVariant): PictureSource | null;
}

export interface ProgressService {
  listChapterProgress(familyId: string): Promise<ChapterProgress[]>;
  /** The days that counted for the streak, from `firstDate` to `lastDate` inclusive. */
  listDaysRead(familyId: string, firstDate: LocalDate, lastDate: LocalDate): Promise<LocalDate[]>;
  /** The open session, or else the next unread chapter. Changes with `session`, `progress` and `content`. */
  getNextReading(familyId: string): Promise<NextReading | null>;
}

export interface ReadingService {
  /** The performing or paused session. */
  getOpenSession(familyId: string): Promise<Session | null>;
  /** The open session and the abandoned ones that can be resumed: at most one per chapter. */
  listResumableSessions(familyId: string): Promise<Session[]>;
  getCastingHistory(familyId: string): Promise<CastingHistory>;
  /** `finds` are those of the first line. */
  startReading(input: StartReadingInput, options?: OpenSessionOptions): Promise<Reading & LineResult>;
  /** Sets a paused or abandoned session to performing. A completed one opens at its Curtain. */
  resumeReading(sessionId: string, options?: ResumeOptions): Promise<Reading & LineResult>;
  /**
   * Makes `lineIndex` current and counts every line up to it that has not counted yet. Idempotent. Rejects with
   * `scriptChanged` when `scriptRevision` is given and is not the session's.
   */
  moveToLine(sessionId: string, lineIndex: number, scriptRevision?: number): Promise<LineResult>;
  moveToNextLine(sessionId: string): Promise<LineResult>;
  moveToPreviousLine(sessionId: string): Promise<LineResult>;
  /** Does nothing unless the session is performing. */
  pauseReading(sessionId: string): Promise<void>;
  /** Pauses on a scene's last line, so that the reading resumes on the first line of the next scene. */
  stopAtSceneEnd(sessionId: string): Promise<void>;
  /**
   * Replans from the current line for those now present. Earned points stay. Pass the session's own `assignments`
   * to rebalance automatically, or a changed, complete cast to apply it as it is.
   */
  recastReading(sessionId: string, setup: CastSetup): Promise<Reading & LineResult>;
  setTvMode(sessionId: string, tvMode: boolean): Promise<void>;
}

export interface JournaledReadingService extends ReadingService {
  /** `moveToLine` for a line that is already on screen. If the app is killed first, the next launch applies it. */
  saveShownLine(sessionId: string, lineIndex: number, scriptRevision: number): Promise<LineResult>;
}

export interface Services {
  adapters: Adapters;
  events: ChangeEvents;
  settings: SettingsService;
  families: FamilyService;
  members: MemberService;
  library: LibraryService;
  content: ContentService;
  collection: CollectionService;
  progress: ProgressService;
  reading: JournaledReadingService;
  games: GameService;
  leaderboard: LeaderboardService;
  backup: BackupService;
  /** Does nothing when haptics are turned off. */
  playHaptic(effect: HapticEffect): void;
  /** Cancels installs, waits for queued writes and closes the database. */
  close(): Promise<void>;
}
