import { expect, it } from 'vitest';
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

it.each([
  ['the first migration', createTemporaryDirectory, MIGRATIONS.slice(0, 1)],
  ['a later migration', createStorageWithFamily, [...MIGRATIONS, LATER_MIGRATION]],
])('applies %s exactly once when the app is killed at any write', async (_, createStorage, migrations) => {
  const rootDirectory = await createStorage();
  const stateBefore = await readState(rootDirectory);
  const snapshotDirectories = [];
  await migrateStorage(rootDirectory, migrations, () => snapshotDirectories.push(copyStorage(rootDirectory)));
  const stateAfter = await readState(rootDirectory);
  expect(stateAfter).not.toEqual(stateBefore);

  for (const directory of snapshotDirectories) {
    expect([stateBefore, stateAfter]).toContainEqual(await readState(directory));
    await migrateStorage(directory, migrations);
    expect(await readState(directory)).toEqual(stateAfter);
  }
});
