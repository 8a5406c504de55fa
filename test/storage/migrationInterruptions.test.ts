import { describe, expect, it } from 'vitest';
import { createChangeEvents } from '../../services/changeEvents';
import { openDatabase } from '../../services/database/database';
import { MIGRATIONS } from '../../services/database/migrations';
import { createTemporaryDirectory, createTestServices } from '../support/createTestServices';
import { createNodeDatabase } from '../support/nodeAdapters';
import { createTestFamily } from '../support/readingActions';
import { dumpTables } from '../support/storageInspection';
import { createTestAdapters } from '../support/testAdapters';
import { copyStorage, interceptWrites } from '../support/writeFaults';

const LATER_MIGRATION = `ALTER TABLE families ADD motto TEXT; UPDATE families SET motto = name; CREATE TABLE later (id)`;

async function createStorageWithFamily() {
  const services = await createTestServices();
  await createTestFamily(services);
  await services.close();
  return services.rootDirectory;
}

async function migrateStorage(rootDirectory, migrations, onWrite = () => {}) {
  const adapters = createTestAdapters(rootDirectory);
  interceptWrites(adapters, onWrite);
  const database = await openDatabase(adapters.database, createChangeEvents(), migrations);
  await database.close();
}

/** The schema version and every row, read without migrating. */
async function readState(rootDirectory) {
  const connection = await createNodeDatabase(rootDirectory).openConnection();
  const state = { version: await connection.query('PRAGMA user_version'), tables: await dumpTables(connection) };
  await connection.close();
  return state;
}

describe.each([
  ['the first migration', createTemporaryDirectory, MIGRATIONS.slice(0, 1)],
  ['a later migration', createStorageWithFamily, [...MIGRATIONS, LATER_MIGRATION]],
])('%s', (_, createStorage, migrations) => {
  /** Migrates a copy of the storage, with a snapshot before each write. */
  async function prepareMigration() {
    const originalDirectory = await createStorage();
    const rootDirectory = copyStorage(originalDirectory);
    const stateBefore = await readState(rootDirectory);
    const snapshotDirectories = [];
    await migrateStorage(rootDirectory, migrations, () => snapshotDirectories.push(copyStorage(rootDirectory)));
    const stateAfter = await readState(rootDirectory);
    expect(stateAfter).not.toEqual(stateBefore);
    return { originalDirectory, snapshotDirectories, stateBefore, stateAfter };
  }

  it('applies exactly once when the app is killed at any write', async () => {
    const { snapshotDirectories, stateBefore, stateAfter } = await prepareMigration();
    for (const directory of snapshotDirectories) {
      expect([stateBefore, stateAfter]).toContainEqual(await readState(directory));
      await migrateStorage(directory, migrations);
      expect(await readState(directory)).toEqual(stateAfter);
    }
  });

  it('changes nothing when the disk fills at any write, and applies at the next launch', async () => {
    const { originalDirectory, snapshotDirectories, stateBefore, stateAfter } = await prepareMigration();
    for (const failingIndex of snapshotDirectories.keys()) {
      const directory = copyStorage(originalDirectory);
      let writeIndex = 0;
      const migration = migrateStorage(directory, migrations, () => {
        if (writeIndex++ >= failingIndex) throw new Error('ENOSPC');
      });
      await expect(migration).rejects.toMatchObject({ code: 'databaseUnavailable' });
      expect(await readState(directory)).toEqual(stateBefore);
      await migrateStorage(directory, migrations);
      expect(await readState(directory)).toEqual(stateAfter);
    }
  });
});
