// An install writes only under its own `installId`, and one database row makes it visible. Any directory
// that no row names is therefore garbage, wherever an install stopped.
import type { Adapters, FileAdapter } from '../../types/adapters';
import type { StoredBook } from './bookStore';
import { InstallError } from './installError';

export const PACKS_DIRECTORY = 'packs';
const COLLECTION_DIRECTORY = 'collection';
const TEMPORARY_DIRECTORY = 'downloads';

export function getPackDirectory(installId: string): string {
  return `${PACKS_DIRECTORY}/${installId}`;
}

/** Holds the pictures that outlive the book's deletion. */
export function getCollectionDirectory(installId: string): string {
  return `${COLLECTION_DIRECTORY}/${installId}`;
}

export async function assertFreeSpace(files: FileAdapter, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) throw new InstallError('storage', `${requiredBytes} bytes needed, ${freeBytes} free`);
}

/** Never rejects: the cleanup at the next launch deletes whatever is left. */
export function discardDirectory(files: FileAdapter, directory: string): Promise<void> {
  return files.deleteDirectory(directory).catch(() => undefined);
}

export function discardTemporaryFiles(files: FileAdapter): Promise<void> {
  return discardDirectory(files, TEMPORARY_DIRECTORY);
}

export async function runInTemporaryDirectory<Result>(
  { files, crypto }: Adapters,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${TEMPORARY_DIRECTORY}/${crypto.createId()}`;
  try {
    await files.createDirectory(directory);
    return await operation(directory);
  } finally {
    await discardDirectory(files, directory);
  }
}

async function discardChildrenExcept(
  files: FileAdapter,
  directory: string,
  books: readonly StoredBook[],
): Promise<void> {
  const installIds = await files.listDirectory(directory).catch(() => []);
  for (const installId of installIds) {
    if (!books.some((book) => book.installId === installId)) await discardDirectory(files, `${directory}/${installId}`);
  }
}

/** Must not run during an install, whose directories no row names yet. */
export async function discardUnreferencedFiles(files: FileAdapter, books: readonly StoredBook[]): Promise<void> {
  await discardChildrenExcept(
    files,
    PACKS_DIRECTORY,
    books.filter((book) => book.isInstalled),
  );
  await discardChildrenExcept(files, COLLECTION_DIRECTORY, books);
}
