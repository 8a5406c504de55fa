import type { InstallProgress } from '../../types/library';
import type { PackIndexEntry } from '../../types/pack';
import type { ServiceContext } from '../serviceContext';
import type { BookStore } from './bookStore';
import { InstallError } from './installError';
import { MAX_ARCHIVE_BYTES } from './limits';
import { downloadPackIndex, runDownload } from './packDownload';
import { extractPack } from './packExtraction';
import { assertFreeSpace, discardUnreferencedFiles, runInTemporaryDirectory } from './packFiles';

export interface InstallControl {
  signal: AbortSignal;
  reportProgress(progress: InstallProgress): void;
}

/** Each install is atomic. Calls must not overlap, except `refreshIndex`. */
export interface Installer {
  refreshIndex(signal?: AbortSignal): Promise<void>;
  installFromBundle(entry: PackIndexEntry, control: InstallControl): Promise<void>;
  /** Installs the version in the index as last fetched, unless the installed one is newer. */
  installFromHost(bookId: string, control: InstallControl): Promise<void>;
}

export function createInstaller({ adapters }: ServiceContext, bookStore: BookStore): Installer {
  const { files, crypto, packService, bundledAssets } = adapters;

  async function installArchive(
    entry: PackIndexEntry,
    { signal, reportProgress }: InstallControl,
    writeArchive: (archivePath: string, outputDirectory: string) => Promise<void>,
  ): Promise<void> {
    if (entry.sizeBytes > MAX_ARCHIVE_BYTES) {
      throw new InstallError('tooLarge', `sizeBytes ${entry.sizeBytes} exceeds ${MAX_ARCHIVE_BYTES}`);
    }
    // The archive and its contents are on disk together.
    await assertFreeSpace(files, 2 * entry.sizeBytes);
    const installId = `${entry.bookId}-${entry.version}-${crypto.createId()}`;
    try {
      const pack = await runInTemporaryDirectory(adapters, async (directory) => {
        const archivePath = `${directory}/pack.zip`;
        await writeArchive(archivePath, directory);
        reportProgress({ phase: 'installing', fraction: 1 });
        return extractPack(adapters, archivePath, entry, installId);
      });
      if (!signal.aborted) await bookStore.savePack(pack, entry, installId);
    } finally {
      await discardUnreferencedFiles(files, bookStore.listStoredBooks());
    }
  }

  return {
    refreshIndex: async (signal) => bookStore.saveIndex(await downloadPackIndex(adapters, signal)),

    installFromBundle(entry, control) {
      control.reportProgress({ phase: 'installing', fraction: 1 });
      const assetModule = bundledAssets.content.packs[entry.bookId];
      return installArchive(entry, control, (archivePath) => bundledAssets.copyAsset(assetModule, archivePath));
    },

    async installFromHost(bookId, control) {
      const entry = bookStore.listIndexEntries().find((candidate) => candidate.bookId === bookId);
      if (!entry) throw new InstallError('offline', `The index does not list ${bookId}`);
      if (entry.version < (bookStore.getInstalledBook(bookId)?.entry.version ?? 0)) return;
      await installArchive(entry, control, (archivePath, outputDirectory) =>
        runDownload(adapters, {
          outputDirectory,
          maxBytes: entry.sizeBytes,
          signal: control.signal,
          onProgress: (receivedBytes) =>
            control.reportProgress({ phase: 'downloading', fraction: receivedBytes / entry.sizeBytes }),
          startDownload: (options) => packService.downloadPack(entry.url, archivePath, options),
        }),
      );
    },
  };
}
