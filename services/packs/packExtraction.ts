import { validatePack } from '../../build/app/validators';
import { findExceededJsonLimit } from '../../rules/jsonLimits';
import { getArtPath, listCollectionArtNames, listRequiredArtNames } from '../../rules/packArt';
import { findPackDefect } from '../../rules/packIntegrity';
import type { Adapters, ExtractOptions, FileAdapter } from '../../types/adapters';
import type { Pack, PackIndexEntry } from '../../types/pack';
import { InstallError } from './installError';
import { MAX_ENTRY_BYTES } from './limits';
import { sumUncompressedBytes, verifyArchive } from './packArchive';
import { assertFreeSpace, getCollectionDirectory, getPackDirectory, runInTemporaryDirectory } from './packFiles';

const SUPPORTED_FORMAT: Pack['format'] = 1;

function parsePackJson(text: string): unknown {
  const exceededLimit = findExceededJsonLimit(text);
  if (exceededLimit) throw new RangeError(`The text ${exceededLimit}`);
  return JSON.parse(text);
}

async function readPack(files: FileAdapter, directory: string, entry: PackIndexEntry): Promise<Pack> {
  const pack = await files
    .readText(`${directory}/pack.json`)
    .then(parsePackJson)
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
  const declaredBytes = sumUncompressedBytes(await verifyArchive(adapters, archivePath, entry));

  async function extractEntries(outputDirectory: string, options: ExtractOptions): Promise<void> {
    await files.createDirectory(outputDirectory);
    try {
      await unzip.extractArchive(archivePath, outputDirectory, options);
    } catch (error) {
      // The unzip library reports a full disk and a damaged entry with the same code.
      await assertFreeSpace(files, declaredBytes);
      throw new InstallError('corrupt', `Extraction failed: ${String(error)}`);
    }
  }

  // pack.json is the only entry that is read into memory, so its true size has a limit of its own.
  const pack = await runInTemporaryDirectory(adapters, async (directory) => {
    await extractEntries(directory, { maxBytes: MAX_ENTRY_BYTES, entryPaths: ['pack.json'] });
    return readPack(files, directory, entry);
  });
  const packDirectory = getPackDirectory(installId);
  await extractEntries(packDirectory, { maxBytes: declaredBytes });
  await assertArtExists(files, packDirectory, listRequiredArtNames(pack));

  const collectionArtNames = listCollectionArtNames(pack);
  if (collectionArtNames.length > 0) {
    const collectionDirectory = getCollectionDirectory(installId);
    await extractEntries(collectionDirectory, {
      maxBytes: declaredBytes,
      entryPaths: collectionArtNames.map(getArtPath),
    });
    await assertArtExists(files, collectionDirectory, collectionArtNames);
  }
  return pack;
}
