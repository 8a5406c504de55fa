import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createHttpPackService } from '../../services/packs/httpPackService';
import { listStoredFiles } from '../support/storageInspection';
import { createLibraryFixture, getBook, tobitArchive } from './libraryFixture';

const OFFLINE_BOOK = { status: 'notInstalled', errorCode: 'offline', progress: null };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('sends no request until the host asks for a book', async () => {
  const { services, library, host } = await createLibraryFixture();
  await services.collection.loadCatalog();
  expect(host.requestedUrls).toEqual([]);
  await library.installBook('TOB');
  expect(host.requestedUrls).toEqual(['index.json', 'TOB-1.zip']);
});

it('makes no attempt without a connection', async () => {
  const { services, library, host } = await createLibraryFixture();
  services.adapters.network.isOffline = async () => true;
  expect(await library.installBook('TOB')).toBe('offline');
  expect(getBook(services, 'TOB')).toMatchObject(OFFLINE_BOOK);
  expect(host.requestedUrls).toEqual([]);
});

it.each([
  ['index.json', { kind: 'serverError' }],
  ['index.json', { kind: 'body', text: '<html>Sign in to Wi-Fi</html>' }],
  ['TOB-1.zip', { kind: 'serverError' }],
] as const)('stays notInstalled when %s is answered with %j', async (url, response) => {
  const { services, library, host, expectNoTobitData } = await createLibraryFixture();
  host.responses[url] = response;
  await library.installBook('TOB');
  expect(getBook(services, 'TOB')).toMatchObject(OFFLINE_BOOK);
  await expectNoTobitData();
});

it('installs a pack that arrives in 10 chunks, 5 s apart, and reports its progress', async () => {
  const { services, library, host } = await createLibraryFixture();
  host.responses['TOB-1.zip'] = { kind: 'slow', chunkCount: 10, intervalMs: 5000 };
  void library.installBook('TOB');
  await vi.advanceTimersByTimeAsync(36_000);
  expect(getBook(services, 'TOB').progress).toEqual({ phase: 'downloading', fraction: expect.closeTo(0.7) });
  await vi.advanceTimersByTimeAsync(15_000);
  expect(getBook(services, 'TOB').status).toBe('installed');
});

it('times out a stalled pack and installs the one that was waiting', async () => {
  const { services, library, host } = await createLibraryFixture();
  host.responses['TOB-1.zip'] = { kind: 'stall' };
  void library.installBook('TOB');
  void library.installBook('EXO');
  const listArchives = () => listStoredFiles(services.rootDirectory).filter((file) => file.endsWith('.zip'));
  await vi.advanceTimersByTimeAsync(29_000);
  expect(listArchives()).toHaveLength(1);
  expect(getBook(services, 'EXO').progress.phase).toBe('queued');
  await vi.advanceTimersByTimeAsync(2000);
  expect(getBook(services, 'TOB')).toMatchObject(OFFLINE_BOOK);
  expect(getBook(services, 'EXO').status).toBe('installed');
  expect(listArchives()).toEqual([]);
});

it.each(['index.json', 'TOB-1.zip'])('times out after 30 s when %s never answers', async (url) => {
  const { services, library, host } = await createLibraryFixture();
  host.responses[url] = { kind: 'timeout' };
  void library.installBook('TOB');
  await vi.advanceTimersByTimeAsync(29_000);
  expect(getBook(services, 'TOB').status).toBe('downloading');
  await vi.advanceTimersByTimeAsync(2000);
  expect(getBook(services, 'TOB')).toMatchObject(OFFLINE_BOOK);
});

it('discards a valid zip that arrives 5 s after the timeout', async () => {
  const { services, library, host, expectNoTobitData } = await createLibraryFixture();
  host.responses['TOB-1.zip'] = { kind: 'slow', chunkCount: 1, intervalMs: 35_000 };
  void library.installBook('TOB');
  await vi.advanceTimersByTimeAsync(36_000);
  expect(getBook(services, 'TOB')).toMatchObject(OFFLINE_BOOK);
  await expectNoTobitData();
});

it('reports a disk that fills during a download as storage, not as offline', async () => {
  const { services, library, host } = await createLibraryFixture();
  host.downloadPack = async () => {
    services.adapters.files.getFreeBytes = async () => 0;
    throw new Error('Unable to download a file: ENOSPC');
  };
  expect(await library.installBook('TOB')).toBe('storage');
});

it('fails on a wrong checksum and installs on retry', async () => {
  const { services, library, host } = await createLibraryFixture();
  host.responses['TOB-1.zip'] = { kind: 'corrupt' };
  await library.installBook('TOB');
  expect(getBook(services, 'TOB')).toMatchObject({ status: 'failed', errorCode: 'corrupt' });
  host.responses = {};
  await library.installBook('TOB');
  expect(getBook(services, 'TOB')).toMatchObject({ status: 'installed', errorCode: null });
});

it('stops a body that exceeds its declared size without waiting for its end', async () => {
  const understatedArchive = { ...tobitArchive, entry: { ...tobitArchive.entry, sizeBytes: 100 } };
  const { library, host } = await createLibraryFixture({ hostedArchives: [understatedArchive] });
  host.responses['TOB-1.zip'] = { kind: 'stall' };
  expect(await library.installBook('TOB')).toBe('corrupt');
});

it('cancels a running download without an error or a partial file', async () => {
  const { services, library, host, expectNoTobitData } = await createLibraryFixture();
  host.responses['TOB-1.zip'] = { kind: 'stall' };
  const install = library.installBook('TOB');
  await vi.advanceTimersByTimeAsync(1000);
  library.cancelInstall('TOB');
  expect(await install).toBeNull();
  expect(getBook(services, 'TOB')).toMatchObject({ status: 'notInstalled', errorCode: null });
  await expectNoTobitData();
});

it('installs a book that is requested again right after a cancellation', async () => {
  const { services, library, host } = await createLibraryFixture();
  void library.installBook('TOB');
  library.cancelInstall('TOB');
  await library.installBook('TOB');
  expect(getBook(services, 'TOB').status).toBe('installed');
  expect(host.requestedUrls).toEqual(['index.json', 'TOB-1.zip']);
});

it('downloads once for a double tap', async () => {
  const { library, host } = await createLibraryFixture();
  await Promise.all([library.installBook('TOB'), library.installBook('TOB')]);
  expect(host.requestedUrls).toEqual(['index.json', 'TOB-1.zip']);
});

it('gets all books in canon order and continues after one fails', async () => {
  const { library, host } = await createLibraryFixture();
  host.responses['EXO-1.zip'] = { kind: 'corrupt' };
  expect(await library.installAllBooks()).toBe('corrupt');
  expect(host.requestedUrls).toEqual(['index.json', 'EXO-1.zip', 'TOB-1.zip']);
  expect(library.listBooks().map((book) => book.status)).toEqual(['failed', 'installed', 'installed']);
});

it.each([
  ['TOB-1.zip', 'https://host.test/app/packs/TOB-1.zip'],
  ['/packs/TOB-1.zip', 'https://host.test/packs/TOB-1.zip'],
])('resolves the pack URL %s against the index', async (url, expectedUrl) => {
  const downloadFile = vi.fn();
  await createHttpPackService('https://host.test/app/', downloadFile).downloadPack(url, 'pack.zip', undefined);
  expect(downloadFile.mock.calls[0][0]).toBe(expectedUrl);
});

it('refuses a pack URL on another origin', async () => {
  const downloadFile = vi.fn();
  const packService = createHttpPackService('https://host.test', downloadFile);
  await expect(packService.downloadPack('//other.test/TOB-1.zip', 'pack.zip', undefined)).rejects.toThrow(/is not on/);
  expect(downloadFile).not.toHaveBeenCalled();
});
