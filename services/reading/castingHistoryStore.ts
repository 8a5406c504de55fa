import { updateCastingHistory } from '../../rules/casting';
import type { CastingHistory, ChapterScript } from '../../types/casting';
import type { SqlReader, Transaction } from '../database/database';
import type { StoredSession } from './sessionStore';

export async function selectCastingHistory(reader: SqlReader, familyId: string): Promise<CastingHistory> {
  const rows = await reader.query<{ id: string; castingHistory: string }>(
    'SELECT id, castingHistory FROM members WHERE familyId = ?',
    [familyId],
  );
  return Object.fromEntries(rows.map((row) => [row.id, JSON.parse(row.castingHistory)]));
}

/** Guests match no row of `members`, so their history is dropped. */
export async function recordCasting(
  transaction: Transaction,
  { session, plan }: StoredSession,
  script: ChapterScript,
  castAt: Date,
): Promise<void> {
  const history = await selectCastingHistory(transaction, session.familyId);
  await transaction.run(
    `UPDATE members SET castingHistory = entry.value FROM json_each(?) AS entry
     WHERE members.id = entry.key AND familyId = ?`,
    [JSON.stringify(updateCastingHistory(history, script, plan, castAt.toISOString())), session.familyId],
  );
}
