import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { isNameConfirmed } from '../../rules/names';
import { DEFAULT_SETTINGS } from '../../services/settingsService';
import { createTestServices } from '../support/createTestServices';
import { buildMemberInput, createTestFamily, readChapter } from '../support/readingActions';
import { listStoredFiles } from '../support/storageInspection';
import { createFamilyWithHistory, dumpFamilyTables, exportText } from './backupActions';

function listNamesInStorage({ rootDirectory }, names) {
  const bytes = Buffer.concat(
    listStoredFiles(rootDirectory).map((file) => fs.readFileSync(path.join(rootDirectory, file))),
  );
  return names.filter((name) => bytes.includes(name));
}

function failVacuum(adapters) {
  const { database } = adapters;
  adapters.database = {
    async openConnection() {
      const connection = await database.openConnection();
      return {
        ...connection,
        execute: (sql) => (sql === 'VACUUM' ? Promise.reject(new Error('ENOSPC')) : connection.execute(sql)),
      };
    },
  };
}

describe('eraseAllData', () => {
  it('leaves no row of any group', async () => {
    const services = await createTestServices();
    await createFamilyWithHistory(services);
    await createFamilyWithHistory(services, 'Class');
    await services.backup.eraseAllData();
    expect(Object.values(await dumpFamilyTables(services)).flat()).toEqual([]);
  });

  it.each([
    ['succeeds', undefined],
    ['fails', failVacuum],
  ])('leaves no name in the bytes of any file when VACUUM %s', async (_, configureAdapters) => {
    const services = await createTestServices({ configureAdapters });
    const { familyId } = await createFamilyWithHistory(services);
    // Enough members to split pages, which leaves stale copies of rows in them.
    const pupils = Array.from({ length: 100 }, (_, index) => buildMemberInput(`Kirollos ${index}`));
    await readChapter(services, await createTestFamily(services, pupils, 'Sunday School'));
    services.adapters.documents.nextPick = await exportText(services, familyId);
    await services.adapters.documents.pickDocument();
    const names = ['Tannous', 'Mariam', 'Zoë', 'مينا', 'Verena', 'Kirollos', 'Sunday School'];
    expect(listNamesInStorage(services, names)).toEqual(names);

    await services.backup.eraseAllData();

    expect(listNamesInStorage(services, names)).toEqual([]);
  });

  it('has no write-ahead log that could keep a name', async () => {
    const { connection } = await createTestServices();
    expect(await connection.query('PRAGMA journal_mode')).toEqual([{ journal_mode: 'delete' }]);
  });

  it('resets the settings', async () => {
    const services = await createTestServices();
    await createTestFamily(services);
    await services.settings.updateSettings({ textScale: 2, hapticsEnabled: false });
    await services.backup.eraseAllData();
    expect((await services.relaunch()).settings.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps the books readable', async () => {
    const services = await createTestServices();
    await createFamilyWithHistory(services);
    await services.backup.eraseAllData();
    const { finds } = await readChapter(services, await createTestFamily(services));
    expect(finds).toHaveLength(4);
  });
});

describe('isNameConfirmed', () => {
  it.each(["O'Brien", 'o’brien', ' O’Brien ', 'O’Brien. '])('accepts "%s"', (typedName) => {
    expect(isNameConfirmed(typedName, "O'Brien")).toBe(true);
  });

  it.each(['', '.', 'O’Brie', 'O’Briens'])('refuses "%s"', (typedName) => {
    expect(isNameConfirmed(typedName, "O'Brien")).toBe(false);
  });
});
