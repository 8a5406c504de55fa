import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createBrowserFiles } from '../../dev/standIns/browserFiles';
import { createFflateUnzip } from '../../dev/standIns/fflateUnzip';
import { deviceFiles } from '../../services/device/deviceFiles';
import { deviceUnzip } from '../../services/device/deviceUnzip';
import { createTemporaryDirectory } from '../support/createTestServices';
import { createNodeFiles } from '../support/nodeAdapters';
import { declareEntrySizes } from '../support/zipEdits';
import * as nativeModules from './nativeModuleFakes';

vi.mock('expo-file-system', () => import('./nativeModuleFakes'));
vi.mock('react-native-zip-archive', () => import('./nativeModuleFakes'));
vi.mock('../../dev/standIns/fileBatchStore', () => ({ loadBatches: async () => [], saveBatch: async () => {} }));

const ARCHIVE_PATH = 'downloads/1/pack.zip';
const ARCHIVE_BYTES = zipSync({ 'pack.json': strToU8('“Ⲁ”'), 'art/ark.webp': strToU8('ark') }, { level: 0 });
const EXTRACTED_BYTES = 12;

function createDeviceFixture() {
  const { getUri, writeFiles } = createNodeFiles(createTemporaryDirectory());
  nativeModules.Paths.document.uri = getUri('');
  return { files: deviceFiles, unzip: deviceUnzip, writeFiles };
}

function createStandInFixture(files) {
  return { files, unzip: createFflateUnzip(files), writeFiles: files.writeFiles };
}

describe.each([
  ['device', createDeviceFixture],
  ['browser', () => createStandInFixture(createBrowserFiles())],
  ['Node', () => createStandInFixture(createNodeFiles(createTemporaryDirectory()))],
])('the %s file and unzip adapters', (_, createFixture) => {
  let files;
  let unzip;
  let writeFiles;

  beforeEach(async () => {
    ({ files, unzip, writeFiles } = createFixture());
    await writeFiles({ [ARCHIVE_PATH]: ARCHIVE_BYTES });
    await files.createDirectory('packs/1');
  });

  it('read the bytes of a file', async () => {
    expect(await files.readBytes(ARCHIVE_PATH)).toEqual(ARCHIVE_BYTES);
  });

  it('reject a read of a missing file', async () => {
    await expect(files.readText('missing.json')).rejects.toThrow();
  });

  it('list a missing directory as empty', async () => {
    expect(await files.listDirectory('missing')).toEqual([]);
  });

  it('keep the children when an existing directory is created', async () => {
    await files.createDirectory('downloads');
    expect(await files.listDirectory('downloads')).toEqual(['1']);
  });

  it('delete a missing directory without an error', async () => {
    await expect(files.deleteDirectory('missing')).resolves.toBeUndefined();
  });

  it('keep a sibling whose name starts with that of the deleted directory', async () => {
    await writeFiles({ 'downloads/10/pack.zip': ARCHIVE_BYTES });
    await files.deleteDirectory('downloads/1');
    expect(await files.listDirectory('downloads')).toEqual(['10']);
  });

  it('list archive entries with their sizes', async () => {
    expect(await unzip.listEntries(ARCHIVE_PATH)).toEqual([
      { path: 'pack.json', compressedBytes: 9, uncompressedBytes: 9 },
      { path: 'art/ark.webp', compressedBytes: 3, uncompressedBytes: 3 },
    ]);
  });

  it('read an extracted file as UTF-8', async () => {
    await unzip.extractArchive(ARCHIVE_PATH, 'packs/1', { maxBytes: EXTRACTED_BYTES });
    expect(await files.readText('packs/1/pack.json')).toBe('“Ⲁ”');
  });

  it('extract only the requested entries', async () => {
    await unzip.extractArchive(ARCHIVE_PATH, 'packs/1', { maxBytes: EXTRACTED_BYTES, entryPaths: ['art/ark.webp'] });
    expect(await files.listDirectory('packs/1')).toEqual(['art']);
  });

  it('reject output over maxBytes when the archive declares less', async () => {
    await writeFiles({ 'understated.zip': declareEntrySizes(zipSync({ 'pack.json': new Uint8Array(1001) }), () => 1) });
    await expect(unzip.extractArchive('understated.zip', 'packs/1', { maxBytes: 1000 })).rejects.toThrow('maxBytes');
  });
});

it('cancels a running extraction on a device when its output passes maxBytes', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const { unzip, writeFiles } = createDeviceFixture();
  nativeModules.unzip.mockReturnValueOnce(new Promise(() => {}));
  void unzip.extractArchive(ARCHIVE_PATH, 'packs/1', { maxBytes: 1000 });

  await writeFiles({ 'packs/1/pack.json': new Uint8Array(1000) });
  vi.advanceTimersToNextTimer();
  expect(nativeModules.cancel).not.toHaveBeenCalled();

  await writeFiles({ 'packs/1/art/ark.webp': new Uint8Array(1) });
  vi.advanceTimersToNextTimer();
  expect(nativeModules.cancel).toHaveBeenCalled();
});
