// The checks on a pack's zip that come before anything is inflated.
import { sumBy } from '../../rules/collections';
import type { Adapters, ArchiveEntry } from '../../types/adapters';
import type { PackIndexEntry } from '../../types/pack';
import { InstallError } from './installError';
import { MAX_DIRECTORY_COUNT, MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_EXTRACTED_BYTES } from './limits';

/** At most one directory deep. Excludes `.`, `..`, drive letters and backslashes. */
const SAFE_ENTRY_PATH = /^(\w[\w.-]{0,127}\/)?\w[\w.-]{0,127}\/?$/;
const CENTRAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x01, 0x02];

/** Counts the central directory's headers in the raw bytes, because listing two million entries exhausts a device's heap. */
function assertEntryCount(bytes: Uint8Array): void {
  const [first, second, third, fourth] = CENTRAL_HEADER_SIGNATURE;
  let entryCount = 0;
  for (let offset = bytes.indexOf(first); offset !== -1; offset = bytes.indexOf(first, offset + 1)) {
    if (bytes[offset + 1] === second && bytes[offset + 2] === third && bytes[offset + 3] === fourth) entryCount++;
  }
  if (entryCount > MAX_ENTRY_COUNT)
    throw new InstallError('tooLarge', `The archive exceeds ${MAX_ENTRY_COUNT} entries`);
}

async function assertValidBytes(
  { files, crypto }: Adapters,
  archivePath: string,
  entry: PackIndexEntry,
): Promise<void> {
  const bytes = await files.readBytes(archivePath);
  if (bytes.byteLength !== entry.sizeBytes) {
    throw new InstallError('corrupt', `The archive has ${bytes.byteLength} bytes, expected ${entry.sizeBytes}`);
  }
  const sha256 = await crypto.computeSha256(bytes);
  if (sha256 !== entry.sha256) throw new InstallError('corrupt', `SHA-256 is ${sha256}, expected ${entry.sha256}`);
  assertEntryCount(bytes);
}

export function sumUncompressedBytes(entries: readonly ArchiveEntry[]): number {
  return sumBy(entries, (entry) => entry.uncompressedBytes);
}

function assertSafeEntries(entries: readonly ArchiveEntry[], archiveBytes: number): void {
  for (const { path, compressedBytes, uncompressedBytes } of entries) {
    if (!SAFE_ENTRY_PATH.test(path)) throw new InstallError('corrupt', `Unsafe entry path ${JSON.stringify(path)}`);
    if (Math.max(compressedBytes, uncompressedBytes) > MAX_ENTRY_BYTES) {
      throw new InstallError('tooLarge', `${path} exceeds ${MAX_ENTRY_BYTES} bytes`);
    }
  }
  if (sumUncompressedBytes(entries) > MAX_EXTRACTED_BYTES) {
    throw new InstallError('tooLarge', `The archive's contents exceed ${MAX_EXTRACTED_BYTES} bytes`);
  }
  if (new Set(entries.flatMap(({ path }) => path.split('/').slice(0, -1))).size > MAX_DIRECTORY_COUNT) {
    throw new InstallError('tooLarge', `The archive exceeds ${MAX_DIRECTORY_COUNT} directories`);
  }
  if (sumBy(entries, (entry) => entry.compressedBytes) > archiveBytes) {
    throw new InstallError('corrupt', "The archive's entries overlap");
  }
  // An entry that overwrites another escapes the limit on the size of the output.
  if (new Set(entries.map(({ path }) => path)).size !== entries.length) {
    throw new InstallError('corrupt', 'The archive lists an entry path twice');
  }
}

/** Resolves to the entries of the archive, if it matches `entry` and its declared contents are within the limits. */
export async function verifyArchive(
  adapters: Adapters,
  archivePath: string,
  entry: PackIndexEntry,
): Promise<ArchiveEntry[]> {
  await assertValidBytes(adapters, archivePath, entry);
  const archiveEntries = await adapters.unzip.listEntries(archivePath).catch((error) => {
    throw new InstallError('corrupt', `The archive is unreadable: ${String(error)}`);
  });
  assertSafeEntries(archiveEntries, entry.sizeBytes);
  return archiveEntries;
}
