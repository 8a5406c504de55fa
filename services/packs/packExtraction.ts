import { validatePack } from '../../build/app/validators';
import { sumBy } from '../../rules/collections';
import { getArtPath, listCollectionArtNames, listRequiredArtNames } from '../../rules/packArt';
import { findPackDefect } from '../../rules/packIntegrity';
import type { Adapters, ArchiveEntry, FileAdapter } from '../../types/adapters';
import type { Pack, PackIndexEntry } from '../../types/pack';
import { InstallError } from './installError';
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_EXTRACTED_BYTES } from './limits';
import { getCollectionDirectory, getPackDirectory } from './packFiles';

const SUPPORTED_FORMAT: Pack['format'] = 1;

/** Excludes `.`, `..`, drive letters and backslashes. */
const SAFE_PATH_SEGMENT = /^\w[\w.-]{0,127}$/;

export async function assertFreeSpace(files: FileAdapter, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) throw new InstallError('storage', `${requiredBytes} bytes needed, ${freeBytes} free`);
}

async function assertChecksum({ files, crypto }: Adapters, archivePath: string, entry: PackIndexEntry): Promise<void> {
  const bytes = await files.readBytes(archivePath);
  if (bytes.byteLength !== entry.sizeBytes) {
    throw new InstallError('corrupt', `The archive has ${bytes.byteLength} bytes, expected ${entry.sizeBytes}`);
  }
  const sha256 = await crypto.computeSha256(bytes);
  if (sha256 !== entry.sha256) throw new InstallError('corrupt', `SHA-256 is ${sha256}, expected ${entry.sha256}`);
}

function sumUncompressedBytes(entries: readonly ArchiveEntry[]): number {
  return sumBy(entries, (entry) => entry.uncompressedBytes);
}

function assertSafeEntries(entries: readonly ArchiveEntry[]): void {
  if (entries.length > MAX_ENTRY_COUNT)
    throw new InstallError('tooLarge', `The archive exceeds ${MAX_ENTRY_COUNT} entries`);
  for (const { path, uncompressedBytes } of entries) {
    const segments = path.replace(/\/$/, '').split('/');
    if (!segments.every((segment) => SAFE_PATH_SEGMENT.test(segment))) {
      throw new InstallError('corrupt', `Unsafe entry path ${JSON.stringify(path)}`);
    }
    if (uncompressedBytes > MAX_ENTRY_BYTES)
      throw new InstallError('tooLarge', `${path} exceeds ${MAX_ENTRY_BYTES} bytes`);
  }
  if (sumUncompressedBytes(entries) > MAX_EXTRACTED_BYTES) {
    throw new InstallError('tooLarge', `The archive's contents exceed ${MAX_EXTRACTED_BYTES} bytes`);
  }
}

async function readPack(files: FileAdapter, directory: string, entry: PackIndexEntry): Promise<Pack> {
  const pack: unknown = await files
    .readText(`${directory}/pack.json`)
    .then(JSON.parse)
    .catch((error) => {
      throw new InstallError('corrupt', `pack.json is unreadable: ${String(error)}`);
    });
  const format = (pack as { format?: unknown } | null)?.format;
  if (typeof format === 'number' && format > SUPPORTED_FORMAT) {
    throw new InstallError('newerFormat', `Pack format ${format} is above ${SUPPORTED_FORMAT}`);
  }
  if (!validatePack(pack)) throw new InstallError('corrupt', 'pack.json does not match the schema');
  for (const field of ['bookId', 'version', 'chapterCount'] as const) {
    if (pack[field] !== entry[field]) {
      throw new InstallError('corrupt', `${field} is ${pack[field]} in pack.json and ${entry[field]} in the index`);
    }
  }
  const defect = findPackDefect(pack);
  if (defect) throw new InstallError('corrupt', `pack.json is inconsistent: ${defect}`);
  return pack;
}

async function assertArtExists(files: FileAdapter, directory: string, artNames: readonly string[]): Promise<void> {
  const existingPaths = new Set((await files.listDirectory(`${directory}/art`)).map((name) => `art/${name}`));
  const missingPath = artNames.map(getArtPath).find((path) => !existingPaths.has(path));
  if (missingPath) throw new InstallError('corrupt', `${missingPath} is missing`);
}

/** Verifies the archive and extracts it into the directories of `installId`, which the caller discards on failure. */
export async function extractPack(
  adapters: Adapters,
  archivePath: string,
  entry: PackIndexEntry,
  installId: string,
): Promise<Pack> {
  const { files, unzip } = adapters;
  await assertChecksum(adapters, archivePath, entry);
  const archiveEntries = await unzip.listEntries(archivePath).catch((error) => {
    throw new InstallError('corrupt', `The archive is unreadable: ${String(error)}`);
  });
  assertSafeEntries(archiveEntries);

  async function extractEntries(outputDirectory: string, entryPaths?: string[]): Promise<void> {
    await files.createDirectory(outputDirectory);
    try {
      await unzip.extractArchive(archivePath, outputDirectory, entryPaths);
    } catch (error) {
      // The unzip library reports a full disk and a damaged entry with the same code.
      await assertFreeSpace(files, sumUncompressedBytes(archiveEntries));
      throw new InstallError('corrupt', `Extraction failed: ${String(error)}`);
    }
  }

  const packDirectory = getPackDirectory(installId);
  await extractEntries(packDirectory);
  const pack = await readPack(files, packDirectory, entry);
  await assertArtExists(files, packDirectory, listRequiredArtNames(pack));

  const collectionArtNames = listCollectionArtNames(pack);
  if (collectionArtNames.length > 0) {
    await extractEntries(getCollectionDirectory(installId), collectionArtNames.map(getArtPath));
    await assertArtExists(files, getCollectionDirectory(installId), collectionArtNames);
  }
  return pack;
}
