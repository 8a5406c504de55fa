import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { deviceDocuments } from '../../services/device/deviceDocuments';
import { createTemporaryDirectory } from '../support/createTestServices';
import { listStoredFiles } from '../support/storageInspection';
import { Directory, File, Paths } from './nativeModuleFakes';

vi.mock('expo-file-system', () => import('./nativeModuleFakes'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

let rootDirectory;

function createDirectory(relativePath) {
  const directory = new Directory(pathToFileURL(path.join(rootDirectory, relativePath)).href);
  directory.create({ intermediates: true });
  return directory;
}

function pickFileIn(relativePath) {
  const file = createDirectory(relativePath).createFile('family.json');
  file.write('{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return deviceDocuments.pickDocument();
}

beforeEach(() => {
  rootDirectory = createTemporaryDirectory();
  Paths.cache = createDirectory('cache');
  Directory.pickDirectoryAsync = async () => createDirectory('backups');
});

describe('pickDocument', () => {
  it.each([
    ['iOS', 'tmp/app.tentlight.family-Inbox'],
    ['Android', 'cache/DocumentPicker'],
  ])('reads and then deletes the copy that %s makes', async (_, copyDirectory) => {
    const document = await pickFileIn(copyDirectory);
    expect([document.size, await document.text()]).toEqual([2, '{}']);
    await deviceDocuments.deletePickedCopies();
    expect(listStoredFiles(rootDirectory)).toEqual([]);
  });

  it("never deletes the host's own file", async () => {
    await pickFileIn('iCloud');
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
