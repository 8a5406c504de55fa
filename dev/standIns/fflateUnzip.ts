import { unzipSync } from 'fflate';
import type { ArchiveEntry, UnzipAdapter } from '../../types/adapters';
import type { WritableFiles } from './writableFiles';

export function createFflateUnzip(files: WritableFiles): UnzipAdapter {
  return {
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, uncompressedBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archivePath, outputDirectory, entryPaths) {
      const extracted = unzipSync(await files.readBytes(archivePath), {
        filter: ({ name }) => entryPaths?.includes(name) ?? !name.endsWith('/'),
      });
      const contents = Object.entries(extracted).map(([name, bytes]) => [`${outputDirectory}/${name}`, bytes]);
      await files.writeFiles(Object.fromEntries(contents));
    },
  };
}
