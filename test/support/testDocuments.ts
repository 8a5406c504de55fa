import type { WritableFiles } from '../../dev/standIns/writableFiles';
import type { DocumentAdapter } from '../../types/adapters';

const PICKER_CACHE_DIRECTORY = 'picker-cache';

export interface TestDocuments extends DocumentAdapter {
  /** The content of the file that the host picks next. Null cancels the picker. */
  nextPick: string | Uint8Array | null;
  /** The files saved outside the app, oldest first. */
  savedFiles: { fileName: string; text: string }[];
}

/** Copies a picked file into the app's storage, as the device's picker does. */
export function createTestDocuments(files: WritableFiles): TestDocuments {
  const documents: TestDocuments = {
    nextPick: null,
    savedFiles: [],
    async pickDocument() {
      if (documents.nextPick === null) return null;
      const bytes = Buffer.from(documents.nextPick);
      const copyPath = `${PICKER_CACHE_DIRECTORY}/copy.json`;
      await files.writeFiles({ [copyPath]: bytes });
      return { size: bytes.length, text: () => files.readText(copyPath) };
    },
    deletePickedCopies: () => files.deleteDirectory(PICKER_CACHE_DIRECTORY),
    async saveDocument(fileName, text) {
      documents.savedFiles.push({ fileName, text });
      return true;
    },
  };
  return documents;
}
