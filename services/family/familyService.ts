import { normalizeName, validateFamilyName } from '../../rules/names';
import { ALL_WEEKDAYS, applyMeetingDays } from '../../rules/streak';
import type { FamilyService, SettingsService } from '../../types/services';
import type { SqlReader, Transaction } from '../database/database';
import type { ServiceContext } from '../serviceContext';
import { NameError, ServiceError } from '../serviceError';
import { selectFamilies, selectFamily } from './familyStore';
import { insertMember } from './memberStore';

async function assertValidFamilyName(reader: SqlReader, familyId: string, name: string): Promise<void> {
  const otherFamilies = (await selectFamilies(reader)).filter(({ id }) => id !== familyId);
  const reason = validateFamilyName(
    name,
    otherFamilies.map((family) => family.name),
  );
  if (reason) throw new NameError('familyName', reason);
}

function normalizeMeetingDays(meetingDays: readonly number[]): number[] {
  if (meetingDays.length === 0 || meetingDays.some((weekday) => !ALL_WEEKDAYS.includes(weekday))) {
    throw new ServiceError('invalidInput', `meetingDays must hold weekdays from 0 to 6, got [${meetingDays}]`);
  }
  return ALL_WEEKDAYS.filter((weekday) => meetingDays.includes(weekday));
}

/** Deletes the family and, by cascade, every record under it. */
export async function deleteFamilyRecords(transaction: Transaction, familyId: string): Promise<void> {
  // line_reads is indexed by session only, so deleting the sessions first avoids one full scan per member.
  await transaction.run('DELETE FROM sessions WHERE familyId = ?', [familyId]);
  await transaction.run('DELETE FROM families WHERE id = ?', [familyId]);
  transaction.emitOnCommit('family');
}

export function createFamilyService(
  { adapters, database, events }: ServiceContext,
  settings: SettingsService,
): FamilyService {
  return {
    listFamilies: () => selectFamilies(database),

    async getActiveFamily() {
      const families = await selectFamilies(database);
      // The settings store and the database cannot commit together, so `activeFamilyId` may be stale.
      return families.find(({ id }) => id === settings.getSettings().activeFamilyId) ?? families[0] ?? null;
    },

    async createFamily({ name, members }) {
      const familyId = adapters.crypto.createId();
      const family = await database.runTransaction(async (transaction) => {
        await assertValidFamilyName(transaction, familyId, name);
        if (members.length === 0) throw new ServiceError('invalidInput', 'members must not be empty');
        await transaction.run('INSERT INTO families (id, name, createdAt, timezone) VALUES (?, ?, ?, ?)', [
          familyId,
          normalizeName(name),
          adapters.clock.getNow().toISOString(),
          adapters.clock.getTimeZone(),
        ]);
        for (const member of members) await insertMember(transaction, adapters, familyId, member);
        return selectFamily(transaction, familyId);
      });
      // The family is committed, so a failure to store the preference must not be reported as a failed creation.
      await settings.updateSettings({ activeFamilyId: familyId }).catch(() => undefined);
      events.emit('family');
      return family;
    },

    updateFamily: (familyId, changes) =>
      database.runTransaction(async (transaction) => {
        const family = await selectFamily(transaction, familyId);
        const {
          name = family.name,
          sceneCountsForDay = family.sceneCountsForDay,
          shareLongParts = family.shareLongParts,
          speakCues = family.speakCues,
        } = changes;
        const { meetingDays, scheduleChangeDate } = changes.meetingDays
          ? applyMeetingDays(family, normalizeMeetingDays(changes.meetingDays), adapters.clock.getLocalDate())
          : family;
        if (name !== family.name) await assertValidFamilyName(transaction, familyId, name);
        await transaction.run(
          `UPDATE families SET name = ?, meetingDays = ?, scheduleChangeDate = ?, sceneCountsForDay = ?,
             shareLongParts = ?, speakCues = ? WHERE id = ?`,
          [
            normalizeName(name),
            JSON.stringify(meetingDays),
            scheduleChangeDate,
            Number(sceneCountsForDay),
            Number(shareLongParts),
            Number(speakCues),
            familyId,
          ],
        );
        transaction.emitOnCommit('family');
      }),

    async switchFamily(familyId) {
      const family = await selectFamily(database, familyId);
      await settings.updateSettings({ activeFamilyId: family.id });
      events.emit('family');
    },

    deleteFamily: (familyId) => database.runTransaction((transaction) => deleteFamilyRecords(transaction, familyId)),
  };
}
