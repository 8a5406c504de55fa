import { describe, expect, it } from 'vitest';
import { exportText, importText, readFixtureExport } from '../backup/backupActions';
import { createTestServices } from '../support/createTestServices';
import { buildPackArchive, buildTestPack } from '../support/packBuilder';
import { createTestFamily, startTestReading } from '../support/readingActions';
import { dumpTables, listStoredFiles } from '../support/storageInspection';
import { copyStorage, interceptWrites } from '../support/writeFaults';

const content = {
  bundledArchives: [buildPackArchive(buildTestPack({ chapterCount: 1 }))],
  hostedArchives: [
    buildPackArchive(buildTestPack({ chapterCount: 1, version: 2 })),
    buildPackArchive(buildTestPack({ chapterCount: 1, bookId: 'TOB' })),
  ],
};

/** The rows and files that a launch on `rootDirectory` ends with, without random ids and the cached index. */
async function readStateAfterLaunch(rootDirectory) {
  const services = await createTestServices({ ...content, rootDirectory });
  const tables = { ...(await dumpTables(services.connection)), index_entries: [] };
  await services.close();
  // SQLite ignores a journal that it does not need, and replaces it at the next write.
  const files = listStoredFiles(rootDirectory).filter((file) => !file.endsWith('-journal'));
  return JSON.stringify([tables, files]).replace(/\b[0-9a-f]{16}\b/g, 'ID');
}

/** The library resolves to an error code, where the other services reject. */
async function installLatestVersion({ library }, bookId) {
  const errorCode = (await library.checkForUpdates()) ?? (await library.installBook(bookId));
  if (errorCode) throw new Error(`Installing ${bookId} failed: ${errorCode}`);
}

async function prepareOperation(operation) {
  const services = await createTestServices(content);
  const family = await createTestFamily(services);
  const { session } = await startTestReading(services, family);
  const earlierExport = await exportText(services, family.familyId);
  await services.reading.moveToLine(session.id, 6);
  await services.close();

  async function runOnCopy(onWrite) {
    const rootDirectory = copyStorage(services.rootDirectory);
    let writeIndex = -Infinity;
    const copy = await createTestServices({
      ...content,
      rootDirectory,
      configureAdapters: (adapters) =>
        interceptWrites(adapters, () => writeIndex >= 0 && onWrite(writeIndex++, rootDirectory)),
    });
    writeIndex = 0;
    const hasSucceeded = await operation(copy, family, session.id, earlierExport).then(
      () => true,
      () => false,
    );
    await copy.close();
    return { state: await readStateAfterLaunch(rootDirectory), writeCount: writeIndex, hasSucceeded };
  }

  const stateBefore = await readStateAfterLaunch(services.rootDirectory);
  const { state: stateAfter, writeCount } = await runOnCopy(() => {});
  expect(stateAfter).not.toBe(stateBefore);
  return { runOnCopy, stateBefore, stateAfter, writeCount };
}

describe.each([
  ['advancing', (services, _, sessionId) => services.reading.moveToNextLine(sessionId)],
  ['finishing', (services, _, sessionId) => services.reading.moveToLine(sessionId, 9)],
  ['starting', (services, family) => startTestReading(services, family, { abandonOpenSession: true })],
  ['installing', (services) => installLatestVersion(services, 'TOB')],
  ['upgrading', (services) => installLatestVersion(services, 'RUT')],
  ['deleting a book', (services) => services.library.deleteBook('RUT')],
  ['deleting a family', (services, { familyId }) => services.families.deleteFamily(familyId)],
  ['importing another family', (services) => importText(services, readFixtureExport())],
  [
    'replacing a family',
    (services, _, __, earlierExport) => importText(services, earlierExport, { replaceExisting: true }),
  ],
  ['erasing', (services) => services.backup.eraseAllData()],
])('%s', (_, operation) => {
  it('is wholly before or wholly after when the app is killed at any write', async () => {
    const { runOnCopy, stateBefore, stateAfter } = await prepareOperation(operation);
    const snapshotDirectories = [];
    await runOnCopy((_, rootDirectory) => snapshotDirectories.push(copyStorage(rootDirectory)));
    for (const directory of snapshotDirectories)
      expect([stateBefore, stateAfter]).toContain(await readStateAfterLaunch(directory));
  });

  it.each([
    ['any one write fails', 1],
    ['the disk fills at any write', Infinity],
  ])('reports the true outcome when %s', async (_, failureCount) => {
    const { runOnCopy, stateBefore, stateAfter, writeCount } = await prepareOperation(operation);
    for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
      const { state, hasSucceeded } = await runOnCopy((writeIndex) => {
        if (writeIndex >= failingIndex && writeIndex < failingIndex + failureCount) throw new Error('ENOSPC');
      });
      expect(state, `write ${failingIndex}`).toBe(hasSucceeded ? stateAfter : stateBefore);
    }
  });
});
