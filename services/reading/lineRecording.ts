import { getLineReaderIds } from '../../rules/casting';
import { listItemCredits, listNarratorReaderIds } from '../../rules/lineCounting';
import { POINTS_PER_LINE } from '../../rules/points';
import { applyDayRead, getVisibleStreak } from '../../rules/streak';
import type { ClockAdapter } from '../../types/adapters';
import type { ChapterText } from '../../types/library';
import type { Find, StreakChange } from '../../types/reading';
import type { Family, Unlock } from '../../types/records';
import type { BookTargetsLoader } from '../achievements/bookTargets';
import type { Transaction } from '../database/database';
import { awardPoints } from '../family/memberStore';
import type { StoredSession } from './sessionStore';

/** One session, loaded inside one transaction. */
export interface SessionContext {
  transaction: Transaction;
  clock: ClockAdapter;
  stored: StoredSession;
  text: ChapterText;
  loadBookTargets: BookTargetsLoader;
}

export async function recordLineReads(
  { transaction, clock, stored, text }: SessionContext,
  lineIndexes: readonly number[],
): Promise<void> {
  const { session, setup, plan, script, tally } = stored;
  tally.narratorIds = [...new Set([...tally.narratorIds, ...listNarratorReaderIds(text, plan, lineIndexes)])];
  const memberReads: [lineIndex: number, memberId: string][] = [];
  for (const lineIndex of lineIndexes) {
    for (const readerId of new Set(getLineReaderIds(plan, lineIndex))) {
      const guest = setup.guests.find(({ id }) => id === readerId);
      if (guest) tally.guestReads[readerId] = { guest, lineCount: (tally.guestReads[readerId]?.lineCount ?? 0) + 1 };
      else memberReads.push([lineIndex, readerId]);
    }
  }
  if (memberReads.length === 0) return;
  await transaction.run(
    `INSERT INTO line_reads (sessionId, scriptRevision, lineIndex, memberId)
     SELECT ?, ?, value ->> 0, value ->> 1 FROM json_each(?)`,
    [session.id, script.revision, JSON.stringify(memberReads)],
  );
  const memberIds = memberReads.map(([, memberId]) => memberId);
  await awardPoints(transaction, memberIds, POINTS_PER_LINE, clock.getLocalDate());
}

/** The session's finds, in the order found. */
export async function selectFinds({ transaction, stored, text }: SessionContext): Promise<Find[]> {
  const unlocks = await transaction.query<Unlock>('SELECT * FROM unlocks WHERE sessionId = ? ORDER BY rowid', [
    stored.session.id,
  ]);
  return unlocks.flatMap((unlock) => {
    const item = text.items.find(({ itemId }) => itemId === unlock.itemId);
    return item ? [{ ...unlock, ...item }] : [];
  });
}

/** Resolves to the items that the family had not found before. */
export async function recordUnlocks(context: SessionContext, lineIndexes: readonly number[]): Promise<Find[]> {
  const { transaction, clock, stored, text } = context;
  const { session, setup, plan } = stored;
  const rows = listItemCredits(text.lines, plan, lineIndexes).map(({ itemId, readerId }) => ({
    itemId,
    itemType: text.items.find((item) => item.itemId === itemId)?.itemType,
    memberId: setup.memberIds.find((memberId) => memberId === readerId),
    guestName: setup.guests.find((guest) => guest.id === readerId)?.name,
  }));
  if (rows.length === 0) return [];

  const insertedCount = await transaction.run(
    `INSERT INTO unlocks (familyId, sessionId, unlockedAt, itemId, itemType, memberId, guestName)
     SELECT ?, ?, ?, value ->> 'itemId', value ->> 'itemType', value ->> 'memberId', value ->> 'guestName'
     FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [session.familyId, session.id, clock.getNow().toISOString(), JSON.stringify(rows)],
  );
  if (insertedCount === 0) return [];
  transaction.emitOnCommit('unlocks');
  return (await selectFinds(context)).slice(-insertedCount);
}

/** `before` is the streak before the session's first call of the day, so the Curtain shows a rise made by a scene. */
export async function recordDayRead(
  { transaction, clock, stored: { tally } }: SessionContext,
  family: Family,
): Promise<StreakChange> {
  const today = clock.getLocalDate();
  if (tally.streakBefore?.date !== today) tally.streakBefore = { date: today, streak: getVisibleStreak(family, today) };
  const { streakCurrent, streakLongest, lastReadDate } = applyDayRead(family, today);
  await transaction.run(
    'UPDATE families SET streakCurrent = ?, streakLongest = ?, lastReadDate = ?, timezone = ? WHERE id = ?',
    [streakCurrent, streakLongest, lastReadDate, clock.getTimeZone(), family.id],
  );
  await transaction.run('INSERT INTO days_read (familyId, date) VALUES (?, ?) ON CONFLICT DO NOTHING', [
    family.id,
    today,
  ]);
  transaction.emitOnCommit('family', 'progress');
  return { before: tally.streakBefore.streak, after: streakCurrent };
}
