import { listContents, unzip } from 'react-native-zip-archive';
import type { UnzipAdapter } from '../../types/adapters';
import { resolveDirectory, resolveFile } from './deviceFiles';

/** react-native-zip-archive strips `file://` but does not decode escapes such as `%20`. */
function decodeLocation({ uri }: { uri: string }): string {
  return decodeURIComponent(uri);
}

export const deviceUnzip: UnzipAdapter = {
  async listEntries(archivePath) {
    const entries = await listContents(decodeLocation(resolveFile(archivePath)));
    return entries.map(({ path, size }) => ({ path, uncompressedBytes: size }));
  },
  async extractArchive(archivePath, outputDirectory, entryPaths) {
    const source = decodeLocation(resolveFile(archivePath));
    await unzip(source, decodeLocation(resolveDirectory(outputDirectory)), { entries: entryPaths });
  },
};
