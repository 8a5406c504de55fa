import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import type { ArchiveEntry, UnzipAdapter } from '../../types/adapters';
import type { WritableFiles } from './writableFiles';

/** A chunk inflates to at most 1,032 times its size. */
const CHUNK_BYTES = 16 * 1024;

/** `unzipSync` truncates an entry to its declared size, where a device writes all of it. */
function assertOutputFits(archive: Uint8Array, isSelected: (entryPath: string) => boolean, maxBytes: number): void {
  let outputBytes = 0;
  const stream = new Unzip((entry) => {
    if (!isSelected(entry.name)) return;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      outputBytes += chunk.byteLength;
    };
    entry.start();
  });
  stream.register(UnzipInflate);
  for (let offset = 0; offset < archive.byteLength; offset += CHUNK_BYTES) {
    stream.push(archive.subarray(offset, offset + CHUNK_BYTES));
    if (outputBytes > maxBytes) throw new Error(`The output exceeds maxBytes ${maxBytes}`);
  }
}

export function createFflateUnzip(files: WritableFiles): UnzipAdapter {
  return {
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readBytes(archivePath), {
        filter({ name, size, originalSize }) {
          entries.push({ path: name, compressedBytes: size, uncompressedBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archivePath, outputDirectory, { maxBytes, entryPaths }) {
      const archive = await files.readBytes(archivePath);
      const isSelected = (entryPath: string): boolean => entryPaths?.includes(entryPath) ?? !entryPath.endsWith('/');
      assertOutputFits(archive, isSelected, maxBytes);
      const extracted = unzipSync(archive, { filter: ({ name }) => isSelected(name) });
      const contents = Object.entries(extracted).map(([name, bytes]) => [`${outputDirectory}/${name}`, bytes]);
      await files.writeFiles(Object.fromEntries(contents));
    },
  };
}
