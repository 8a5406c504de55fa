import type { BookPack } from '../../types/library';
import type { PackIndexEntry } from '../../types/pack';
import type { LibraryService } from '../../types/services';
import type { ServiceContext } from '../serviceContext';
import { buildBookList } from './bookList';
import type { BookStore } from './bookStore';
import { toInstallError } from './installError';
import { createInstaller, type InstallControl } from './installer';
import type { InstallQueue } from './installQueue';
import { discardDirectory, discardTemporaryFiles, discardUnreferencedFiles, getPackDirectory } from './packFiles';

export function createLibraryService(
  context: ServiceContext,
  bookStore: BookStore,
  queue: InstallQueue,
): LibraryService {
  const { files, bundledAssets } = context.adapters;
  const { catalog, packs } = bundledAssets.content;
  const bundledEntries = catalog.filter(({ bookId }) => bookId in packs);
  const installer = createInstaller(context, bookStore);

  let cachedBooks: BookPack[] | null = null;
  context.events.subscribe(['books'], () => (cachedBooks = null));

  /** A stored book that is not installed was deleted by the host, and stays deleted. */
  function shouldInstallOnLaunch({ bookId, version, sha256 }: PackIndexEntry): boolean {
    const book = bookStore.getStoredBook(bookId);
    return !book || (book.isInstalled && version >= book.entry.version && sha256 !== book.entry.sha256);
  }

  /** Uses the bundled pack when no newer one is known, and also when the newer one cannot be installed. */
  async function installNewestVersion(bookId: string, control: InstallControl, isIndexFresh: boolean): Promise<void> {
    const bundledEntry = bundledEntries.find((entry) => entry.bookId === bookId);
    const knownEntries = [...bookStore.listIndexEntries(), ...bookStore.listStoredBooks().map((book) => book.entry)];
    if (
      bundledEntry &&
      knownEntries.every((entry) => entry.bookId !== bookId || entry.version <= bundledEntry.version)
    ) {
      return installer.installFromBundle(bundledEntry, control);
    }
    try {
      control.reportProgress({ phase: 'downloading', fraction: 0 });
      if (!isIndexFresh) await installer.refreshIndex(control.signal);
      await installer.installFromHost(bookId, control);
    } catch (error) {
      if (!bundledEntry || control.signal.aborted || bookStore.getInstalledBook(bookId)) throw error;
      await installer.installFromBundle(bundledEntry, control);
    }
  }

  const library: LibraryService = {
    listBooks: () => (cachedBooks ??= buildBookList(catalog, bookStore, queue)),

    async installBundledBooks() {
      const cleanup = queue.runExclusively(async () => {
        await discardTemporaryFiles(files);
        await discardUnreferencedFiles(files, bookStore.listStoredBooks());
      });
      const installs = bundledEntries
        .filter(shouldInstallOnLaunch)
        .map((entry) => queue.enqueueInstall(entry.bookId, (control) => installer.installFromBundle(entry, control)));
      await Promise.all([cleanup, ...installs]);
    },

    installBook: (bookId) => queue.enqueueInstall(bookId, (control) => installNewestVersion(bookId, control, false)),

    async installAllBooks() {
      const indexErrorCode = await library.checkForUpdates();
      const availableEntries = indexErrorCode ? bundledEntries : [...bundledEntries, ...bookStore.listIndexEntries()];
      const installs = library
        .listBooks()
        .filter(
          ({ bookId, status }) => status !== 'installed' && availableEntries.some((entry) => entry.bookId === bookId),
        )
        .map(({ bookId }) => queue.enqueueInstall(bookId, (control) => installNewestVersion(bookId, control, true)));
      return [indexErrorCode, ...(await Promise.all(installs))].find((errorCode) => errorCode !== null) ?? null;
    },

    cancelInstall: queue.cancelInstall,

    checkForUpdates: () =>
      installer.refreshIndex().then(
        () => null,
        (error) => toInstallError(error).code,
      ),

    async deleteBook(bookId) {
      queue.cancelInstall(bookId);
      const book = await bookStore.deleteChapters(bookId);
      if (book) await discardDirectory(files, getPackDirectory(book.installId));
    },
  };
  return library;
}
