import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentAdapter } from '../../types/adapters';
import { pickDocumentAsset } from './documentPicker';

/** Where expo-document-picker puts its copies, under the cache directory, on both platforms. */
const PICKER_CACHE_DIRECTORY = 'DocumentPicker';
const IOS_INBOX_URI = /^file:.*\/tmp\/[^/]+-Inbox\//;
/** expo-file-system rejects with these codes, on iOS and Android respectively, when its picker is canceled. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function moveToPickerCache(file: File): Promise<File> {
  const directory = new Directory(Paths.cache, PICKER_CACHE_DIRECTORY);
  directory.create({ idempotent: true });
  const cachedFile = new File(directory, 'import.json');
  await file.move(cachedFile, { overwrite: true });
  return cachedFile;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: string }).code ?? '')) return null;
    throw error;
  }
}

export const deviceDocuments: DocumentAdapter = {
  async pickDocument() {
    // iOS makes a copy of its own, which `copyToCacheDirectory` would leave behind at an unknown URI.
    const asset = await pickDocumentAsset({ copyToCacheDirectory: Platform.OS !== 'ios' });
    if (!asset) return null;
    return IOS_INBOX_URI.test(asset.uri) ? moveToPickerCache(new File(asset.uri)) : new File(asset.uri);
  },

  async deletePickedCopies() {
    const directory = new Directory(Paths.cache, PICKER_CACHE_DIRECTORY);
    if (directory.exists) directory.delete();
  },

  async saveDocument(fileName, text) {
    const directory = await pickDirectory();
    if (!directory) return false;
    const file = directory.createFile(fileName, 'application/json');
    try {
      file.write(text);
    } catch (error) {
      // A partial file would pass for a backup.
      file.delete();
      throw error;
    }
    return true;
  },
};
