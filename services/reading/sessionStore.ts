import type { SqlValue } from '../../types/adapters';
import type { ReadingPlan } from '../../types/casting';
import type { CurtainSummary } from '../../types/reading';
import type { Guest, LocalDate, Session, SessionSetup } from '../../types/records';
import type { SqlReader, Transaction } from '../database/database';
import { ServiceError } from '../serviceError';

export interface SessionTally {
  /** The highest line index that has counted; -1 before the first. */
  furthestLine: number;
  /** By guest id, including guests who have left. Guests have no rows in `line_reads`. */
  guestReads: Record<string, { guest: Guest; lineCount: number }>;
  /** Those who read a Narrator line. The plan cannot tell, because a recast rewrites its earlier lines. */
  narratorIds: string[];
  /** The streak before this session first counted for `date`. */
  streakBefore?: { date: LocalDate; streak: number };
}

/** The version of the chapter that a session's line indexes refer to. */
export interface ScriptVersion {
  packSha256: string;
  revision: number;
  lineVerses: number[];
}

/** A row of `sessions` with its row of `session_plans`. Each transaction loads, mutates and saves its own copy. */
export interface StoredSession {
  session: Session;
  setup: SessionSetup;
  plan: ReadingPlan;
  script: ScriptVersion;
  tally: SessionTally;
  summary: CurtainSummary | null;
}

type SessionRow = Omit<Session, 'assignments' | 'tvMode'> & { assignments: string; tvMode: number };
type PlanRow = Record<'setup' | 'plan' | 'script' | 'tally', string> & { summary: string | null };

function parseSessionRow(row: SessionRow): Session {
  return { ...row, assignments: JSON.parse(row.assignments), tvMode: row.tvMode === 1 };
}

async function selectSessions(reader: SqlReader, condition: string, parameters: SqlValue[]): Promise<Session[]> {
  return (await reader.query<SessionRow>(`SELECT * FROM sessions WHERE ${condition}`, parameters)).map(parseSessionRow);
}

export async function selectOpenSession(reader: SqlReader, familyId: string): Promise<Session | null> {
  const [session] = await selectSessions(reader, `familyId = ? AND state IN ('performing', 'paused')`, [familyId]);
  return session ?? null;
}

export function selectResumableSessions(reader: SqlReader, familyId: string): Promise<Session[]> {
  return selectSessions(
    reader,
    `familyId = ? AND state IN ('performing', 'paused', 'abandoned')
     AND EXISTS (SELECT 1 FROM session_plans WHERE sessionId = sessions.id) ORDER BY startedAt`,
    [familyId],
  );
}

export async function selectStoredSession(reader: SqlReader, sessionId: string): Promise<StoredSession> {
  const [row] = await reader.query<SessionRow & PlanRow>(
    `SELECT sessions.*, setup, plan, script, tally, summary
     FROM sessions JOIN session_plans ON sessionId = id WHERE id = ?`,
    [sessionId],
  );
  if (!row) throw new ServiceError('notFound', `No resumable session has id ${sessionId}`);
  const { setup, plan, script, tally, summary, ...sessionRow } = row;
  return {
    session: parseSessionRow(sessionRow),
    setup: JSON.parse(setup),
    plan: JSON.parse(plan),
    script: JSON.parse(script),
    tally: JSON.parse(tally),
    summary: summary === null ? null : JSON.parse(summary),
  };
}

/** Also deletes the plans of the family's completed sessions, and of its abandoned ones of the same chapter. */
export async function insertSession(
  transaction: Transaction,
  { session, setup, plan, script, tally }: StoredSession,
): Promise<void> {
  const { id, familyId, bookId, chapter, currentLine, state, startedAt, assignments } = session;
  await transaction.run(
    `DELETE FROM session_plans WHERE EXISTS (
       SELECT 1 FROM sessions
       WHERE id = sessionId AND familyId = ? AND (state = 'completed' OR (bookId = ? AND chapter = ?)))`,
    [familyId, bookId, chapter],
  );
  await transaction.run(
    `INSERT INTO sessions (id, familyId, bookId, chapter, currentLine, state, startedAt, assignments)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, familyId, bookId, chapter, currentLine, state, startedAt, JSON.stringify(assignments)],
  );
  await transaction.run('INSERT INTO session_plans (sessionId, setup, plan, script, tally) VALUES (?, ?, ?, ?, ?)', [
    id,
    ...[setup, plan, script, tally].map((value) => JSON.stringify(value)),
  ]);
}

export async function saveSessionPlan(
  transaction: Transaction,
  { session, setup, plan, script }: StoredSession,
): Promise<void> {
  await transaction.run('UPDATE sessions SET assignments = ? WHERE id = ?', [
    JSON.stringify(session.assignments),
    session.id,
  ]);
  await transaction.run('UPDATE session_plans SET setup = ?, plan = ?, script = ? WHERE sessionId = ?', [
    ...[setup, plan, script].map((value) => JSON.stringify(value)),
    session.id,
  ]);
  transaction.emitOnCommit('session');
}

export async function saveSessionPosition(
  transaction: Transaction,
  { session, tally, summary }: StoredSession,
): Promise<void> {
  await transaction.run('UPDATE sessions SET currentLine = ?, state = ?, completedAt = ? WHERE id = ?', [
    session.currentLine,
    session.state,
    session.completedAt,
    session.id,
  ]);
  await transaction.run('UPDATE session_plans SET tally = ?, summary = ? WHERE sessionId = ?', [
    JSON.stringify(tally),
    summary && JSON.stringify(summary),
    session.id,
  ]);
}
