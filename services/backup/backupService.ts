import { buildExportFileName, buildUniqueFamilyName } from '../../rules/backup/exportNames';
import type { DocumentAdapter } from '../../types/adapters';
import type { BackupService } from '../../types/backup';
import type { ChangeTopic, SettingsService } from '../../types/services';
import { deleteFamilyRecords } from '../family/familyService';
import { selectFamilies, selectFamily } from '../family/familyStore';
import type { ServiceContext } from '../serviceContext';
import { ImportError, ServiceError } from '../serviceError';
import { DEFAULT_SETTINGS } from '../settingsService';
import { selectFamilyOverview, summarizeExport } from './familyOverview';
import { assertNoIdConflict, insertFamily } from './insertFamily';
import { MAX_IMPORT_MEGABYTES, parseExport } from './parseExport';
import { serializeFamily } from './serializeFamily';

const FAMILY_TOPICS: ChangeTopic[] = ['family', 'session', 'progress', 'unlocks', 'games'];

/** Resolves to null when the host cancels. */
async function readPickedText(documents: DocumentAdapter): Promise<string | null> {
  try {
    const document = await documents.pickDocument();
    if (!document) return null;
    if (document.size > MAX_IMPORT_MEGABYTES * 1e6)
      throw new ImportError('tooLarge', `The file has ${document.size} bytes`);
    return await document.text();
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('unreadable', String(error));
  } finally {
    // A copy that cannot be deleted now does not affect the import, and the next launch deletes it.
    await documents.deletePickedCopies().catch(() => undefined);
  }
}

export function createBackupService(
  { adapters, database, events }: ServiceContext,
  settings: SettingsService,
): BackupService {
  const { clock, documents } = adapters;
  return {
    async exportFamily(familyId, onProgress) {
      const exportedAt = clock.getNow();
      const { fileName, text } = await database.runTransaction(async (transaction) => ({
        fileName: buildExportFileName((await selectFamily(transaction, familyId)).name, exportedAt),
        text: await serializeFamily(transaction, familyId, exportedAt, onProgress),
      }));
      return (await documents.saveDocument(fileName, text)) ? fileName : null;
    },

    async pickImportFile() {
      const text = await readPickedText(documents);
      if (text === null) return null;
      const data = parseExport(text);
      return {
        data,
        fileOverview: summarizeExport(data),
        deviceOverview: await selectFamilyOverview(database, data.family.id),
      };
    },

    async importFamily(data, { replaceExisting, onProgress } = {}) {
      const familyId = data.family.id;
      const storedName = await database.runTransaction(async (transaction) => {
        await assertNoIdConflict(transaction, data);
        const families = await selectFamilies(transaction);
        if (families.some(({ id }) => id === familyId)) {
          if (!replaceExisting)
            throw new ServiceError('invalidInput', `Family ${familyId} exists, and replaceExisting is not set`);
          await deleteFamilyRecords(transaction, familyId);
        }
        const otherNames = families.filter(({ id }) => id !== familyId).map(({ name }) => name);
        const family = { ...data.family, name: buildUniqueFamilyName(data.family.name, otherNames) };
        await insertFamily(transaction, { ...data, family }, onProgress);
        return family.name;
      });
      // The family is committed, so a failure to store the preference must not be reported as a failed import.
      await settings.updateSettings({ activeFamilyId: familyId }).catch(() => undefined);
      events.emit(...FAMILY_TOPICS);
      return storedName;
    },

    async eraseAllData() {
      await documents.deletePickedCopies();
      await database.runTransaction(async (transaction) => {
        for (const { id } of await selectFamilies(transaction)) await deleteFamilyRecords(transaction, id);
      });
      // The rows are deleted and overwritten by now, so neither step may report the erase as failed.
      await Promise.allSettled([settings.updateSettings(DEFAULT_SETTINGS), database.vacuum()]);
    },
  };
}
