// The single definition of the export file. The app imports only the type (types/backup.ts) and the validator
// that the pipeline compiles from it. Fields are named after the columns in services/database/migrations.ts.
import { Type, type TNull, type TSchema, type TUnion, type TUnsafe } from '@sinclair/typebox';
import { ACHIEVEMENT_KINDS } from './achievements';
import { ChapterSchema, PackSchema, RoleSchema } from './packSchema';

function allowNull<Schema extends TSchema>(schema: Schema): TUnion<[Schema, TNull]> {
  return Type.Union([schema, Type.Null()]);
}

function defineEnum<Value extends string>(...values: Value[]): TUnsafe<Value> {
  return Type.Unsafe<Value>(Type.String({ enum: values }));
}

/** An id from `CryptoAdapter.createId`. */
const RecordId = Type.String({ pattern: '^[0-9a-f]{16}$' });
const RecordIds = Type.Array(RecordId, { maxItems: 1000 });
const { id: ContentId, name: Text } = RoleSchema.properties;
const Count = Type.Integer({ minimum: 0, maximum: 1_000_000 });
const PositiveCount = Type.Integer({ minimum: 1, maximum: 1_000_000 });
// 29 February is the only day whose validity depends on the year.
const MONTH_AND_DAY = '(0[1-9]|1[0-2])-(0[1-9]|1\\d|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31';
const LEAP_YEAR = '\\d\\d(0[48]|[2468][048]|[13579][26])|2000';
const DATE = `(?=19|2)(\\d{4}-(${MONTH_AND_DAY})|(${LEAP_YEAR})-02-29)`;
const LocalDate = Type.String({ pattern: `^${DATE}$` });
const Timestamp = Type.String({ pattern: `^${DATE}T([01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d(\\.\\d{1,9})?Z$` });

const ItemType = defineEnum('place', 'treasure');
const ReadingLevel = defineEnum('nonReader', 'beginner', 'confident', 'adult');
const GameType = defineEnum('jeopardy', 'word', 'whoSaid', 'storyOrder');
const chapterFields = { bookId: PackSchema.properties.bookId, chapter: ChapterSchema.properties.chapter };
const readerFields = {
  id: RecordId,
  name: Text,
  color: ContentId,
  avatar: ContentId,
  level: ReadingLevel,
};
const unlockFields = {
  itemId: ContentId,
  itemType: ItemType,
  unlockedAt: Timestamp,
  sessionId: RecordId,
  memberId: allowNull(RecordId),
  guestName: allowNull(Text),
};

const Family = Type.Object({
  id: RecordId,
  name: Text,
  createdAt: Timestamp,
  timezone: Text,
  streakCurrent: Count,
  streakLongest: Count,
  lastReadDate: allowNull(LocalDate),
  meetingDays: Type.Array(Type.Integer({ minimum: 0, maximum: 6 }), { minItems: 1, maxItems: 7, uniqueItems: true }),
  scheduleChangeDate: allowNull(LocalDate),
  sceneCountsForDay: Type.Boolean(),
  shareLongParts: Type.Boolean(),
  speakCues: Type.Boolean(),
});

const Member = Type.Object({
  ...readerFields,
  createdAt: Timestamp,
  archived: Type.Boolean(),
  castingHistory: Type.Partial(
    Type.Object({ lastReadAt: Timestamp, lastNarratorAt: Timestamp, lastGodAt: Timestamp, lastLeadAt: Timestamp }),
  ),
});

const Session = Type.Object({
  id: RecordId,
  ...chapterFields,
  currentLine: Count,
  state: defineEnum('performing', 'paused', 'completed', 'abandoned'),
  startedAt: Timestamp,
  completedAt: allowNull(Timestamp),
  tvMode: Type.Boolean(),
  assignments: Type.Record(ContentId, Type.Union([RecordIds, Type.Literal('everyone')]), {
    additionalProperties: false,
  }),
});

const LineReaderIds = Type.Array(RecordId, { minItems: 1, maxItems: 1000 });
const PlannedLine = Type.Union([
  Type.Object({
    kind: Type.Literal('spoken'),
    readerIds: LineReaderIds,
    echo: Type.Optional(Text),
    echoReaderIds: Type.Optional(RecordIds),
    isSensitive: Type.Optional(Type.Literal(true)),
  }),
  Type.Object({ kind: Type.Literal('summary'), readerIds: LineReaderIds, summary: Text }, { maxProperties: 3 }),
  Type.Object({ kind: defineEnum('everyone', 'skipped', 'cue', 'beforeStart') }, { maxProperties: 1 }),
]);

const CurtainSummary = Type.Object({
  readers: Type.Array(
    Type.Object({
      participant: Type.Object({ ...readerFields, isGuest: Type.Boolean(), archived: Type.Boolean() }),
      lineCount: Count,
      points: Count,
    }),
    { maxItems: 1000 },
  ),
  finds: Type.Array(Type.Object({ ...unlockFields, familyId: RecordId, name: Text, artId: allowNull(ContentId) }), {
    maxItems: 1000,
  }),
  streak: Type.Object({ before: Count, after: Count }),
  achievements: Type.Array(
    Type.Object({
      kind: defineEnum(...ACHIEVEMENT_KINDS),
      book: allowNull(Type.Object({ bookId: chapterFields.bookId, title: Text })),
      memberIds: RecordIds,
    }),
    { maxItems: 1000 },
  ),
});

const SessionPlan = Type.Object({
  sessionId: RecordId,
  tally: Type.Object({
    furthestLine: Type.Integer({ minimum: -1 }),
    guestReads: Type.Record(RecordId, Type.Object({ guest: Type.Object(readerFields), lineCount: Count }), {
      additionalProperties: false,
    }),
    narratorIds: RecordIds,
    streakBefore: Type.Optional(Type.Object({ date: LocalDate, streak: Count })),
  }),
  summary: allowNull(CurtainSummary),
  setup: Type.Object({
    memberIds: RecordIds,
    guests: Type.Array(Type.Object(readerFields), { maxItems: 200 }),
    options: Type.Object({
      shareLongParts: Type.Boolean(),
      speakCues: Type.Boolean(),
      startLineIndex: Count,
      passagePolicy: Type.Union([
        Type.Object({ mode: defineEnum('adult', 'skip') }),
        Type.Object({ mode: Type.Literal('reader'), readerId: RecordId }),
      ]),
    }),
  }),
  script: Type.Object({ packSha256: Text, revision: Count, lineVerses: Type.Array(Count, { maxItems: 5000 }) }),
  plan: Type.Object({
    readerIds: LineReaderIds,
    readerLevels: Type.Record(RecordId, ReadingLevel, { additionalProperties: false }),
    principalReaderIds: Type.Record(ContentId, RecordId, { additionalProperties: false }),
    lines: Type.Array(PlannedLine),
  }),
});

export const FamilyExportSchema = Type.Object({
  app: Type.Literal('tentlight'),
  format: Type.Literal(1),
  exportedAt: Timestamp,
  family: Family,
  members: Type.Array(Member, { maxItems: 10_000 }),
  sessions: Type.Array(Session),
  sessionPlans: Type.Array(SessionPlan),
  // The two largest tables are tuples, which halves the file.
  /** `[sessionId, scriptRevision, lineIndex, memberId]` */
  lineReads: Type.Array(Type.Tuple([RecordId, Count, Count, RecordId])),
  /** `[memberId, date, points]` */
  pointEntries: Type.Array(Type.Tuple([RecordId, LocalDate, PositiveCount])),
  daysRead: Type.Array(Type.Object({ date: LocalDate })),
  chapterProgress: Type.Array(
    Type.Object({ ...chapterFields, completedCount: PositiveCount, lastCompletedAt: Timestamp }),
  ),
  unlocks: Type.Array(Type.Object(unlockFields)),
  achievements: Type.Array(
    Type.Object({
      id: Type.String({ pattern: '^[A-Za-z0-9]{1,40}(:[A-Z0-9]{3})?$' }),
      memberId: allowNull(RecordId),
      unlockedAt: Timestamp,
      sessionId: allowNull(RecordId),
    }),
  ),
  gameResults: Type.Array(Type.Object({ id: RecordId, gameType: GameType, startedAt: Timestamp })),
  gameScores: Type.Array(
    Type.Object({
      gameResultId: RecordId,
      memberId: RecordId,
      teamIndex: allowNull(Type.Integer({ minimum: 0, maximum: 1000 })),
      score: Type.Integer({ minimum: -1_000_000, maximum: 1_000_000 }),
      isWinner: Type.Boolean(),
    }),
  ),
  gamesInProgress: Type.Array(
    Type.Object({
      gameType: GameType,
      // The game service validates the rest on every read, so an unusable game never blocks an import.
      state: Type.Object({ id: RecordId, startedAt: Timestamp }, { additionalProperties: Type.Unknown() }),
    }),
  ),
  askedQuestions: Type.Array(Type.Object({ gameType: GameType, questionId: Text, lastAskedAt: Timestamp })),
});
