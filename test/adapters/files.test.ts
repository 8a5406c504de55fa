import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createBrowserFiles } from '../../dev/standIns/browserFiles';
import { createFflateUnzip } from '../../dev/standIns/fflateUnzip';
import { deviceFiles } from '../../services/device/deviceFiles';
import { deviceUnzip } from '../../services/device/deviceUnzip';
import { createTemporaryDirectory } from '../support/createTestServices';
import { createNodeFiles } from '../support/nodeAdapters';
import { Paths } from './nativeModuleFakes';

vi.mock('expo-file-system', () => import('./nativeModuleFakes'));
vi.mock('react-native-zip-archive', () => import('./nativeModuleFakes'));
vi.mock('../../dev/standIns/fileBatchStore', () => ({ loadBatches: async () => [], saveBatch: async () => {} }));

const ARCHIVE_PATH = 'downloads/1/pack.zip';
const ARCHIVE_BYTES = zipSync({ 'pack.json': strToU8('“Ⲁ”'), 'art/ark.webp': strToU8('ark') });

function createDeviceFixture() {
  const { getUri, writeFiles } = createNodeFiles(createTemporaryDirectory());
  Paths.document.uri = getUri('');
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

  it('list archive entries with their uncompressed sizes', async () => {
    expect(await unzip.listEntries(ARCHIVE_PATH)).toEqual([
      { path: 'pack.json', uncompressedBytes: 9 },
      { path: 'art/ark.webp', uncompressedBytes: 3 },
    ]);
  });

  it('read an extracted file as UTF-8', async () => {
    await unzip.extractArchive(ARCHIVE_PATH, 'packs/1');
    expect(await files.readText('packs/1/pack.json')).toBe('“Ⲁ”');
  });

  it('extract only the requested entries', async () => {
    await unzip.extractArchive(ARCHIVE_PATH, 'packs/1', ['art/ark.webp']);
    expect(await files.listDirectory('packs/1')).toEqual(['art']);
  });
});
