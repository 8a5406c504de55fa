import { normalizeName } from '../../rules/names';
import type { MemberService } from '../../types/services';
import type { SqlReader } from '../database/database';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { selectFamily } from './familyStore';
import {
  assertCanJoinFamily,
  assertValidMemberName,
  insertMember,
  selectActiveMembers,
  selectMember,
  selectMembers,
} from './memberStore';

/** True when any record refers to the member. Casts and games in progress hold ids inside JSON. */
async function hasHistory(reader: SqlReader, memberId: string): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1 FROM members WHERE id = ? AND (
       points > 0
       OR EXISTS (SELECT 1 FROM game_scores WHERE memberId = members.id)
       OR EXISTS (SELECT 1 FROM achievements WHERE memberId = members.id)
       OR EXISTS (SELECT 1 FROM games_in_progress WHERE instr(state, json_quote(members.id)))
       OR EXISTS (SELECT 1 FROM session_plans WHERE instr(plan, json_quote(members.id)))
       OR EXISTS (SELECT 1 FROM sessions WHERE instr(assignments, json_quote(members.id))))`,
    [memberId],
  );
  return rows.length > 0;
}

export function createMemberService({ adapters, database }: ServiceContext): MemberService {
  return {
    listMembers: (familyId, options) =>
      options?.includeArchived ? selectMembers(database, familyId) : selectActiveMembers(database, familyId),

    addMember: (familyId, input) =>
      database.runTransaction(async (transaction) => {
        const family = await selectFamily(transaction, familyId);
        const memberId = await insertMember(transaction, adapters, family.id, input);
        transaction.emitOnCommit('family');
        return selectMember(transaction, memberId);
      }),

    updateMember: (memberId, changes) =>
      database.runTransaction(async (transaction) => {
        const member = await selectMember(transaction, memberId);
        const { name = member.name, color = member.color, avatar = member.avatar, level = member.level } = changes;
        const activeMembers = await selectActiveMembers(transaction, member.familyId);
        assertValidMemberName(
          name,
          activeMembers.filter(({ id }) => id !== memberId),
        );
        await transaction.run('UPDATE members SET name = ?, color = ?, avatar = ?, level = ? WHERE id = ?', [
          normalizeName(name),
          color,
          avatar,
          level,
          memberId,
        ]);
        transaction.emitOnCommit('family');
      }),

    hasHistory: (memberId) => hasHistory(database, memberId),

    removeMember: (memberId) =>
      database.runTransaction(async (transaction) => {
        const { familyId } = await selectMember(transaction, memberId);
        const activeMembers = await selectActiveMembers(transaction, familyId);
        if (activeMembers.every(({ id }) => id === memberId)) {
          throw new ServiceError('lastActiveMember', `Member ${memberId} is the family's only active member`);
        }
        transaction.emitOnCommit('family');
        if (await hasHistory(transaction, memberId)) {
          await transaction.run('UPDATE members SET archived = 1 WHERE id = ?', [memberId]);
          return 'archived';
        }
        await transaction.run('DELETE FROM members WHERE id = ?', [memberId]);
        return 'deleted';
      }),

    restoreMember: (memberId) =>
      database.runTransaction(async (transaction) => {
        const member = await selectMember(transaction, memberId);
        if (!member.archived) return;
        await assertCanJoinFamily(transaction, member.familyId, member.name);
        await transaction.run('UPDATE members SET archived = 0 WHERE id = ?', [memberId]);
        transaction.emitOnCommit('family');
      }),
  };
}
