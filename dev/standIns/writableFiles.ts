import type { FileAdapter } from '../../types/adapters';

/** On a device, native code writes downloads and extracted files. Their stand-ins write through this. */
export interface WritableFiles extends FileAdapter {
  /** Writes files that do not exist yet. `contents` is keyed by path. */
  writeFiles(contents: Record<string, Uint8Array<ArrayBuffer>>): Promise<void>;
}
