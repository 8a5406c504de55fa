import {
  getAchievementId,
  groupEarnedAchievements,
  isAchievementDue,
  listAchievementStatuses,
  type AchievementInput,
} from '../../rules/achievements';
import type { AchievementStatus, EarnedAchievement } from '../../types/achievements';
import type { Achievement, ChapterRef } from '../../types/records';
import type { SqlReader } from '../database/database';
import { selectFamily } from '../family/familyStore';
import { selectMembers } from '../family/memberStore';
import type { SessionContext } from '../reading/lineRecording';

export async function selectAchievementStatuses(
  reader: SqlReader,
  familyId: string,
  input: Pick<AchievementInput, 'books' | 'today' | 'narratorIds'>,
): Promise<AchievementStatus[]> {
  const unlocks = await reader.query<{ itemId: string }>('SELECT itemId FROM unlocks WHERE familyId = ?', [familyId]);
  return listAchievementStatuses({
    ...input,
    streak: await selectFamily(reader, familyId),
    members: await selectMembers(reader, familyId),
    readChapters: await reader.query<ChapterRef>('SELECT bookId, chapter FROM chapter_progress WHERE familyId = ?', [
      familyId,
    ]),
    foundItemIds: new Set(unlocks.map(({ itemId }) => itemId)),
    unlocked: await reader.query<Achievement>('SELECT * FROM achievements WHERE familyId = ?', [familyId]),
  });
}

/** Unlocks what is due to the family and to `memberIds`. An absent member's achievements wait for their next session. */
export async function recordAchievements(
  context: SessionContext,
  memberIds: readonly string[],
): Promise<EarnedAchievement[]> {
  const { transaction, clock, stored, loadBookTargets } = context;
  const { id: sessionId, familyId } = stored.session;
  const statuses = await selectAchievementStatuses(transaction, familyId, {
    books: await loadBookTargets(transaction),
    today: clock.getLocalDate(),
    narratorIds: stored.tally.narratorIds,
  });
  const dueStatuses = statuses
    .filter(isAchievementDue)
    .filter(({ memberId }) => memberId === null || memberIds.includes(memberId));
  await transaction.run(
    `INSERT INTO achievements (familyId, sessionId, unlockedAt, id, memberId)
     SELECT ?, ?, ?, value ->> 0, value ->> 1 FROM json_each(?)`,
    [
      familyId,
      sessionId,
      clock.getNow().toISOString(),
      JSON.stringify(dueStatuses.map((status) => [getAchievementId(status), status.memberId])),
    ],
  );
  return groupEarnedAchievements(dueStatuses);
}
