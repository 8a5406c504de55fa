import type { BookPack, BookStatus, InstallErrorCode, InstallProgress } from '../../types/library';
import type { CatalogBook, PackIndexEntry } from '../../types/pack';
import type { BookStore } from './bookStore';
import type { InstallQueue } from './installQueue';

function getBookStatus(
  isInstalled: boolean,
  progress: InstallProgress | null,
  errorCode: InstallErrorCode | null,
): BookStatus {
  if (isInstalled) return 'installed';
  if (progress) return 'downloading';
  return errorCode === null || errorCode === 'offline' ? 'notInstalled' : 'failed';
}

/** Every book that the bundled catalog, the last index or an earlier install names, in canon order. */
export function buildBookList(catalog: readonly CatalogBook[], bookStore: BookStore, queue: InstallQueue): BookPack[] {
  const indexEntries = bookStore.listIndexEntries();
  const newestEntries = new Map<string, PackIndexEntry>();
  for (const entry of [...catalog, ...bookStore.listStoredBooks().map((book) => book.entry), ...indexEntries]) {
    if (entry.version >= (newestEntries.get(entry.bookId)?.version ?? 0)) newestEntries.set(entry.bookId, entry);
  }

  const books = [...newestEntries].map(([bookId, newestEntry]): BookPack => {
    const installedEntry = bookStore.getInstalledBook(bookId)?.entry;
    const { title, summary = null, canonOrder, version, chapterCount, sizeBytes } = installedEntry ?? newestEntry;
    const isInstalled = installedEntry !== undefined;
    const progress = queue.getInstallProgress(bookId);
    const { code: errorCode = null, message: errorDetail } = queue.getInstallError(bookId) ?? {};
    return {
      bookId,
      title,
      summary,
      canonOrder,
      version,
      chapterCount,
      sizeBytes,
      status: getBookStatus(isInstalled, progress, errorCode),
      cover: bookStore.getStoredBook(bookId)?.cover ?? catalog.find((book) => book.bookId === bookId)?.cover ?? null,
      hasUpdate: isInstalled && newestEntry.version > version,
      progress,
      errorCode,
      errorDetail,
    };
  });
  return books.sort((first, second) => first.canonOrder - second.canonOrder);
}
