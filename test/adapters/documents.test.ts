import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { browserDocuments } from '../../dev/standIns/browserDocuments';
import { deviceDocuments } from '../../services/device/deviceDocuments';
import { createTemporaryDirectory } from '../support/createTestServices';
import { createNodeFiles } from '../support/nodeAdapters';
import { listStoredFiles } from '../support/storageInspection';
import { createTestDocuments } from '../support/testDocuments';
import { Directory, File, Paths } from './nativeModuleFakes';

vi.mock('expo-file-system', () => import('./nativeModuleFakes'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('react-native', () => ({ Platform: {} }));

let rootDirectory;

function createDirectory(relativePath) {
  const directory = new Directory(pathToFileURL(path.join(rootDirectory, relativePath)).href);
  directory.create({ intermediates: true });
  return directory;
}

function setPickerResult(asset) {
  getDocumentAsync.mockResolvedValue({ canceled: !asset, assets: asset && [asset] });
}

/** The picker hands over a file in `relativePath` that holds `text`. It is canceled when `text` is null. */
function prepareDevicePick(platformName, relativePath, text) {
  Platform.OS = platformName;
  const file = text && createDirectory(relativePath).createFile('family.json');
  file?.write(text);
  setPickerResult(file);
  return deviceDocuments;
}

function prepareBrowserPick(text) {
  setPickerResult(text && { file: new Blob([text]) });
  return browserDocuments;
}

function prepareNodePick(text) {
  return Object.assign(createTestDocuments(createNodeFiles(rootDirectory)), { nextPick: text });
}

beforeEach(() => {
  rootDirectory = createTemporaryDirectory();
  Paths.cache = createDirectory('cache');
  Directory.pickDirectoryAsync = async () => createDirectory('backups');
});

describe.each([
  ['iOS', (text) => prepareDevicePick('ios', 'tmp/app.tentlight.family-Inbox', text)],
  ['Android', (text) => prepareDevicePick('android', 'cache/DocumentPicker', text)],
  ['browser', prepareBrowserPick],
  ['Node', prepareNodePick],
])('the %s document adapter', (_, preparePick) => {
  it('resolves to null when the picker is canceled', async () => {
    expect(await preparePick(null).pickDocument()).toBeNull();
  });

  it('gives the size in bytes and the UTF-8 text', async () => {
    const document = await preparePick('“Ⲁ”').pickDocument();
    expect([document.size, await document.text()]).toEqual([9, '“Ⲁ”']);
  });

  it('leaves no file after deletePickedCopies', async () => {
    const documents = preparePick('{}');
    await documents.pickDocument();
    await documents.deletePickedCopies();
    expect(listStoredFiles(rootDirectory)).toEqual([]);
  });
});

describe('pickDocument', () => {
  it('offers files of every type', async () => {
    await prepareDevicePick('android', 'cache/DocumentPicker', '{}').pickDocument();
    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it("never deletes the host's own file", async () => {
    await prepareDevicePick('ios', 'iCloud', '{}').pickDocument();
    await deviceDocuments.deletePickedCopies();
    expect(listStoredFiles(rootDirectory)).toEqual(['iCloud/family.json']);
  });
});

describe('saveDocument', () => {
  it('writes only into the chosen directory', async () => {
    expect(await deviceDocuments.saveDocument('family.json', '{}')).toBe(true);
    expect(listStoredFiles(rootDirectory)).toEqual(['backups/family.json']);
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('treats %s as a cancellation', async (code) => {
    Directory.pickDirectoryAsync = () => Promise.reject(Object.assign(new Error('Cancelled'), { code }));
    expect(await deviceDocuments.saveDocument('family.json', '{}')).toBe(false);
  });

  it('leaves no partial file when the write fails', async () => {
    vi.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await expect(deviceDocuments.saveDocument('family.json', '{}')).rejects.toThrow('ENOSPC');
    expect(listStoredFiles(rootDirectory)).toEqual([]);
  });
});
