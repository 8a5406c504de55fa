import { findLastLineIndex, listPerformedLineIndexes, resolveLineIndex } from '../../rules/casting';
import { isSceneEnd, listUncountedLineIndexes } from '../../rules/lineCounting';
import { computeChapterPoints, POINTS_PER_CHAPTER } from '../../rules/points';
import type { LineResult, ReaderResult } from '../../types/reading';
import { recordAchievements } from '../achievements/achievementStore';
import { selectFamily } from '../family/familyStore';
import { awardPoints } from '../family/memberStore';
import { ServiceError } from '../serviceError';
import { recordDayRead, recordLineReads, recordUnlocks, selectFinds, type SessionContext } from './lineRecording';
import { selectParticipants } from './participants';
import { saveSessionPosition } from './sessionStore';

/** Everyone who read a line, including members who left before the end. */
async function selectReaderResults({
  transaction,
  stored: { session, tally },
}: SessionContext): Promise<ReaderResult[]> {
  const rows = await transaction.query<{ memberId: string; lineCount: number }>(
    'SELECT memberId, count(*) AS lineCount FROM line_reads WHERE sessionId = ? GROUP BY memberId',
    [session.id],
  );
  const guests = Object.values(tally.guestReads).map(({ guest }) => guest);
  return (await selectParticipants(transaction, session.familyId, guests)).flatMap((participant) => {
    const { id, isGuest } = participant;
    const lineCount = (isGuest ? tally.guestReads[id] : rows.find((row) => row.memberId === id))?.lineCount;
    return lineCount ? [{ participant, lineCount, points: isGuest ? 0 : computeChapterPoints(lineCount) }] : [];
  });
}

async function completeSession(context: SessionContext): Promise<void> {
  const { transaction, clock, stored } = context;
  const { session } = stored;
  session.state = 'completed';
  session.completedAt = clock.getNow().toISOString();

  const readers = await selectReaderResults(context);
  const memberIds = readers.filter(({ participant }) => !participant.isGuest).map(({ participant }) => participant.id);
  await awardPoints(transaction, memberIds, POINTS_PER_CHAPTER, clock.getLocalDate());
  await transaction.run(
    `INSERT INTO chapter_progress (familyId, bookId, chapter, completedCount, lastCompletedAt) VALUES (?, ?, ?, 1, ?)
     ON CONFLICT DO UPDATE SET completedCount = completedCount + 1, lastCompletedAt = excluded.lastCompletedAt`,
    [session.familyId, session.bookId, session.chapter, session.completedAt],
  );
  const streak = await recordDayRead(context, await selectFamily(transaction, session.familyId));
  const achievements = await recordAchievements(context, memberIds);
  stored.summary = { readers, finds: await selectFinds(context), streak, achievements };
  transaction.emitOnCommit('session', 'progress');
}

/** Makes the performed line at or after `requestedIndex` current, and saves everything that follows from it. */
export async function moveToLine(context: SessionContext, requestedIndex: number): Promise<LineResult> {
  const { transaction, stored, text } = context;
  const { session, plan, tally } = stored;
  if (session.state === 'abandoned') throw new ServiceError('sessionAbandoned', `Session ${session.id} is abandoned`);
  if (!plan.lines[requestedIndex])
    throw new ServiceError('invalidInput', `lineIndex ${requestedIndex} is out of range`);
  if (session.state === 'paused') {
    session.state = 'performing';
    transaction.emitOnCommit('session');
  }
  session.currentLine = resolveLineIndex(plan, requestedIndex);

  const isPerforming = session.state === 'performing';
  const isCompleting = isPerforming && session.currentLine === findLastLineIndex(plan);
  const lineIndexes = isPerforming ? listUncountedLineIndexes(plan, tally.furthestLine, session.currentLine) : [];
  tally.furthestLine = Math.max(tally.furthestLine, session.currentLine);
  await recordLineReads(context, lineIndexes);
  // A recast or an upgrade can put an item on a line that has counted already, so the last line checks them all.
  const finds = await recordUnlocks(context, isCompleting ? listPerformedLineIndexes(plan) : lineIndexes);

  if (isCompleting) {
    await completeSession(context);
  } else if (lineIndexes.some((lineIndex) => isSceneEnd(text.lines, plan, lineIndex))) {
    const family = await selectFamily(transaction, session.familyId);
    if (family.sceneCountsForDay) await recordDayRead(context, family);
  }
  await saveSessionPosition(transaction, stored);
  return { session, finds, summary: stored.summary };
}
