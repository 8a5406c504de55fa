// Columns are named after the fields of types/records.ts, so that a row maps onto its record.

// Family records refer to pack content by id only, with no foreign key: they outlive a deleted book.
const FAMILY_TABLES = `
CREATE TABLE families (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  timezone TEXT NOT NULL,
  streakCurrent INTEGER NOT NULL DEFAULT 0,
  streakLongest INTEGER NOT NULL DEFAULT 0,
  lastReadDate TEXT,
  meetingDays TEXT NOT NULL DEFAULT '[0,1,2,3,4,5,6]',
  scheduleChangeDate TEXT,
  sceneCountsForDay INTEGER NOT NULL DEFAULT 0,
  shareLongParts INTEGER NOT NULL DEFAULT 1,
  speakCues INTEGER NOT NULL DEFAULT 1
);

CREATE TABLE members (
  id TEXT PRIMARY KEY NOT NULL,
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  avatar TEXT NOT NULL,
  level TEXT NOT NULL CHECK (level IN ('nonReader', 'beginner', 'confident', 'adult')),
  createdAt TEXT NOT NULL,
  archived INTEGER NOT NULL DEFAULT 0,
  castingHistory TEXT NOT NULL DEFAULT '{}',
  -- Only the triggers on point_entries and line_reads write these two totals.
  points INTEGER NOT NULL DEFAULT 0,
  lineCount INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX members_by_family ON members (familyId);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY NOT NULL,
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  bookId TEXT NOT NULL,
  chapter INTEGER NOT NULL,
  currentLine INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('performing', 'paused', 'completed', 'abandoned')),
  startedAt TEXT NOT NULL,
  completedAt TEXT,
  tvMode INTEGER NOT NULL DEFAULT 0,
  assignments TEXT NOT NULL
);
CREATE INDEX sessions_by_family ON sessions (familyId, state);
CREATE UNIQUE INDEX one_open_session ON sessions (familyId) WHERE state IN ('performing', 'paused');

-- The state that reopens a session. A later session deletes the rows that it supersedes.
CREATE TABLE session_plans (
  sessionId TEXT PRIMARY KEY NOT NULL REFERENCES sessions ON DELETE CASCADE,
  tally TEXT NOT NULL,
  summary TEXT,
  setup TEXT NOT NULL,
  script TEXT NOT NULL,
  plan TEXT NOT NULL
);

CREATE TABLE line_reads (
  sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  scriptRevision INTEGER NOT NULL DEFAULT 0,
  lineIndex INTEGER NOT NULL,
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  PRIMARY KEY (sessionId, scriptRevision, lineIndex, memberId)
) WITHOUT ROWID;
CREATE TRIGGER line_read_inserted AFTER INSERT ON line_reads BEGIN
  UPDATE members SET lineCount = lineCount + 1 WHERE id = NEW.memberId;
END;

CREATE TABLE point_entries (
  memberId TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  date TEXT NOT NULL,
  points INTEGER NOT NULL CHECK (points > 0),
  PRIMARY KEY (memberId, date)
) WITHOUT ROWID;
CREATE TRIGGER point_entry_inserted AFTER INSERT ON point_entries BEGIN
  UPDATE members SET points = points + NEW.points WHERE id = NEW.memberId;
END;
CREATE TRIGGER point_entry_updated AFTER UPDATE OF points ON point_entries BEGIN
  UPDATE members SET points = points + NEW.points - OLD.points WHERE id = NEW.memberId;
END;

CREATE TABLE days_read (
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  date TEXT NOT NULL,
  PRIMARY KEY (familyId, date)
) WITHOUT ROWID;

CREATE TABLE chapter_progress (
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  bookId TEXT NOT NULL,
  chapter INTEGER NOT NULL,
  completedCount INTEGER NOT NULL,
  lastCompletedAt TEXT NOT NULL,
  PRIMARY KEY (familyId, bookId, chapter)
) WITHOUT ROWID;

CREATE TABLE unlocks (
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  itemId TEXT NOT NULL,
  itemType TEXT NOT NULL CHECK (itemType IN ('place', 'treasure')),
  unlockedAt TEXT NOT NULL,
  sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  memberId TEXT REFERENCES members,
  guestName TEXT,
  PRIMARY KEY (familyId, itemId)
);
CREATE INDEX unlocks_by_session ON unlocks (sessionId);

CREATE TABLE achievements (
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  id TEXT NOT NULL,
  memberId TEXT REFERENCES members,
  unlockedAt TEXT NOT NULL,
  sessionId TEXT REFERENCES sessions ON DELETE SET NULL
);
CREATE UNIQUE INDEX achievements_by_family ON achievements (familyId, id, ifnull(memberId, ''));
CREATE INDEX achievements_by_session ON achievements (sessionId);

CREATE TABLE game_results (
  id TEXT PRIMARY KEY NOT NULL,
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  gameType TEXT NOT NULL,
  startedAt TEXT NOT NULL
);
CREATE INDEX game_results_by_family ON game_results (familyId, startedAt);

CREATE TABLE game_scores (
  gameResultId TEXT NOT NULL REFERENCES game_results ON DELETE CASCADE,
  memberId TEXT NOT NULL REFERENCES members,
  teamIndex INTEGER,
  score INTEGER NOT NULL,
  isWinner INTEGER NOT NULL,
  PRIMARY KEY (gameResultId, memberId)
) WITHOUT ROWID;

CREATE TABLE games_in_progress (
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  gameType TEXT NOT NULL,
  state TEXT NOT NULL,
  PRIMARY KEY (familyId, gameType)
);

CREATE TABLE asked_questions (
  familyId TEXT NOT NULL REFERENCES families ON DELETE CASCADE,
  gameType TEXT NOT NULL,
  questionId TEXT NOT NULL,
  lastAskedAt TEXT NOT NULL,
  PRIMARY KEY (familyId, gameType, questionId)
) WITHOUT ROWID;
`;

const CONTENT_TABLES = `
-- One row per book that was ever installed. It outlives deletion, because the collection needs it.
CREATE TABLE books (
  bookId TEXT PRIMARY KEY NOT NULL,
  isInstalled INTEGER NOT NULL,
  manifest TEXT NOT NULL,
  collection TEXT NOT NULL
);

CREATE TABLE chapters (
  bookId TEXT NOT NULL REFERENCES books,
  chapter INTEGER NOT NULL,
  summary TEXT NOT NULL,
  gameContent TEXT NOT NULL,
  content TEXT NOT NULL,
  PRIMARY KEY (bookId, chapter)
);

-- The index as last fetched.
CREATE TABLE index_entries (
  bookId TEXT PRIMARY KEY NOT NULL,
  entry TEXT NOT NULL
);
`;

/** Entry N - 1 migrates to schema version N. A released entry is never edited: append a new one. */
export const MIGRATIONS: readonly string[] = [FAMILY_TABLES + CONTENT_TABLES];
