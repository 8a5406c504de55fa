import fs from 'node:fs';
import { createTemporaryDirectory } from './createTestServices';
import type { TestAdapters } from './testAdapters';

/** Calls `onWrite` before every SQL write, settings write, file write and deletion. If it throws, that write fails. */
export function interceptWrites(adapters: TestAdapters, onWrite: () => void): void {
  function wrapWrite<Parameters extends unknown[], Result>(write: (...parameters: Parameters) => Promise<Result>) {
    return async (...parameters: Parameters): Promise<Result> => {
      if (parameters[0] !== 'ROLLBACK') onWrite();
      return write(...parameters);
    };
  }

  const { files, database, settingsStore } = adapters;
  settingsStore.setItem = wrapWrite(settingsStore.setItem);
  const writeFiles = wrapWrite(files.writeFiles);
  // A device extracts file by file, so a batch is also interrupted after its first file.
  files.writeFiles = async (contents) => {
    const [firstFile, ...otherFiles] = Object.entries(contents);
    await writeFiles(Object.fromEntries([firstFile]));
    if (otherFiles.length > 0) await writeFiles(Object.fromEntries(otherFiles));
  };
  files.createDirectory = wrapWrite(files.createDirectory);
  files.deleteDirectory = wrapWrite(files.deleteDirectory);
  adapters.database = {
    async openConnection() {
      const connection = await database.openConnection();
      return { ...connection, execute: wrapWrite(connection.execute), run: wrapWrite(connection.run) };
    },
  };
}

/** Copies the files as a killed process would leave them. The system releases a dead process's database lock. */
export function copyStorage(rootDirectory: string): string {
  const outputDirectory = createTemporaryDirectory();
  fs.cpSync(rootDirectory, outputDirectory, { recursive: true, filter: (source) => !source.endsWith('.lock') });
  return outputDirectory;
}
