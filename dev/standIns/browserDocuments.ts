import { pickDocumentAsset } from '../../services/device/documentPicker';
import type { DocumentAdapter } from '../../types/adapters';

/** The real picker, which makes no copy in a browser. Saving is a download. */
export const browserDocuments: DocumentAdapter = {
  pickDocument: async () => (await pickDocumentAsset())?.file ?? null,
  deletePickedCopies: async () => undefined,
  async saveDocument(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
