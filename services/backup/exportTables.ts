// How each family table maps onto a field of the export. Export and import both build their SQL from this.
import type { FamilyExport } from '../../types/backup';

export const EXPORT_HEADER = { app: 'tentlight', format: 1 } as const satisfies Partial<FamilyExport>;

export type ExportField = Exclude<keyof FamilyExport, keyof typeof EXPORT_HEADER | 'exportedAt'>;

/** The column through which a row belongs to a family. A `familyId` is never in the file: import supplies it. */
export type OwnerColumn = 'id' | 'familyId' | 'memberId' | 'sessionId' | 'gameResultId';

export interface ExportTable {
  field: ExportField;
  table: string;
  ownerColumn: OwnerColumn;
  columns: string[];
  /** `rowid` keeps the order of creation, which screens rely on. */
  orderBy: string;
  /** Rows are arrays in the order of `columns`, instead of objects. */
  isTuple?: boolean;
}

export const BOOLEAN_COLUMNS = ['sceneCountsForDay', 'shareLongParts', 'speakCues', 'archived', 'tvMode', 'isWinner'];
export const JSON_COLUMNS = [
  'families.meetingDays',
  'members.castingHistory',
  'sessions.assignments',
  'session_plans.tally',
  'session_plans.summary',
  'session_plans.setup',
  'session_plans.script',
  'session_plans.plan',
  'games_in_progress.state',
];

/** A table follows those that it references. Triggers rebuild `members.points` and `members.lineCount`. */
export const EXPORT_TABLES: readonly ExportTable[] = [
  {
    field: 'family',
    table: 'families',
    ownerColumn: 'id',
    columns: [
      'id',
      'name',
      'createdAt',
      'timezone',
      'streakCurrent',
      'streakLongest',
      'lastReadDate',
      'meetingDays',
      'scheduleChangeDate',
      'sceneCountsForDay',
      'shareLongParts',
      'speakCues',
    ],
    orderBy: 'rowid',
  },
  {
    field: 'members',
    table: 'members',
    ownerColumn: 'familyId',
    columns: ['id', 'name', 'color', 'avatar', 'level', 'createdAt', 'archived', 'castingHistory'],
    orderBy: 'rowid',
  },
  {
    field: 'sessions',
    table: 'sessions',
    ownerColumn: 'familyId',
    columns: ['id', 'bookId', 'chapter', 'currentLine', 'state', 'startedAt', 'completedAt', 'tvMode', 'assignments'],
    orderBy: 'rowid',
  },
  {
    field: 'sessionPlans',
    table: 'session_plans',
    ownerColumn: 'sessionId',
    columns: ['sessionId', 'tally', 'summary', 'setup', 'script', 'plan'],
    orderBy: 'rowid',
  },
  {
    field: 'lineReads',
    table: 'line_reads',
    ownerColumn: 'sessionId',
    columns: ['sessionId', 'scriptRevision', 'lineIndex', 'memberId'],
    orderBy: 'sessionId, scriptRevision, lineIndex, memberId',
    isTuple: true,
  },
  {
    field: 'pointEntries',
    table: 'point_entries',
    ownerColumn: 'memberId',
    columns: ['memberId', 'date', 'points'],
    orderBy: 'memberId, date',
    isTuple: true,
  },
  { field: 'daysRead', table: 'days_read', ownerColumn: 'familyId', columns: ['date'], orderBy: 'date' },
  {
    field: 'chapterProgress',
    table: 'chapter_progress',
    ownerColumn: 'familyId',
    columns: ['bookId', 'chapter', 'completedCount', 'lastCompletedAt'],
    orderBy: 'bookId, chapter',
  },
  {
    field: 'unlocks',
    table: 'unlocks',
    ownerColumn: 'familyId',
    columns: ['itemId', 'itemType', 'unlockedAt', 'sessionId', 'memberId', 'guestName'],
    orderBy: 'rowid',
  },
  {
    field: 'achievements',
    table: 'achievements',
    ownerColumn: 'familyId',
    columns: ['id', 'memberId', 'unlockedAt', 'sessionId'],
    orderBy: 'rowid',
  },
  {
    field: 'gameResults',
    table: 'game_results',
    ownerColumn: 'familyId',
    columns: ['id', 'gameType', 'startedAt'],
    orderBy: 'rowid',
  },
  {
    field: 'gameScores',
    table: 'game_scores',
    ownerColumn: 'gameResultId',
    columns: ['gameResultId', 'memberId', 'teamIndex', 'score', 'isWinner'],
    orderBy: 'gameResultId, memberId',
  },
  {
    field: 'gamesInProgress',
    table: 'games_in_progress',
    ownerColumn: 'familyId',
    columns: ['gameType', 'state'],
    orderBy: 'rowid',
  },
  {
    field: 'askedQuestions',
    table: 'asked_questions',
    ownerColumn: 'familyId',
    columns: ['gameType', 'questionId', 'lastAskedAt'],
    orderBy: 'gameType, questionId',
  },
];

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}
