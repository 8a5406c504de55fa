import { cancel, listContents, unzip } from 'react-native-zip-archive';
import type { UnzipAdapter } from '../../types/adapters';
import { resolveDirectory, resolveFile } from './deviceFiles';

const SIZE_CHECK_INTERVAL_MS = 500;

/** react-native-zip-archive strips `file://` but does not decode escapes such as `%20`. */
function decodeLocation({ uri }: { uri: string }): string {
  return decodeURIComponent(uri);
}

export const deviceUnzip: UnzipAdapter = {
  async listEntries(archivePath) {
    const entries = await listContents(decodeLocation(resolveFile(archivePath)));
    return entries.map(({ path, size, compressedSize }) => ({
      path,
      compressedBytes: compressedSize,
      uncompressedBytes: size,
    }));
  },
  // The library inflates an entry past its declared size, and its progress events count declared bytes only.
  async extractArchive(archivePath, outputDirectory, { maxBytes, entryPaths }) {
    const directory = resolveDirectory(outputDirectory);
    const isOverLimit = (): boolean => (directory.size ?? 0) > maxBytes;
    // iOS stops at once, and Android after the current entry. An abort signal would reject before the writing stops.
    const sizeTimer = setInterval(() => {
      if (isOverLimit()) void cancel();
    }, SIZE_CHECK_INTERVAL_MS);
    try {
      await unzip(decodeLocation(resolveFile(archivePath)), decodeLocation(directory), { entries: entryPaths });
    } finally {
      clearInterval(sizeTimer);
    }
    if (isOverLimit()) throw new Error(`The output exceeds maxBytes ${maxBytes}`);
  },
};
