import type { Static } from '@sinclair/typebox';
import type { FamilyExportSchema } from './exportSchema';
import type { LocalDate } from './records';

export type FamilyExport = Static<typeof FamilyExportSchema>;

export type ImportErrorReason =
  | 'unreadable'
  | 'emptyFile'
  | 'wrongFile'
  /** The file starts as an export, but is not JSON. */
  | 'incomplete'
  | 'damaged'
  | 'newerFormat'
  | 'tooLarge'
  /** A record's id belongs to another family on the device. */
  | 'conflict';

/** Enough to tell two versions of a family apart. */
export interface FamilyOverview {
  name: string;
  memberCount: number;
  chapterCount: number;
  points: number;
  lastReadDate: LocalDate | null;
}

/** A file that passed every check and has not been stored yet. */
export interface PendingImport {
  data: FamilyExport;
  fileOverview: FamilyOverview;
  /** Null unless the device holds the same family. */
  deviceOverview: FamilyOverview | null;
}

/** `fraction` is in [0, 1]. */
export type ProgressListener = (fraction: number) => void;

export interface ImportOptions {
  /** The host's consent. Without it, importing a family that the device holds rejects with `invalidInput`. */
  replaceExisting?: boolean;
  onProgress?: ProgressListener;
}

export interface BackupService {
  /** Resolves to the name of the saved file, or null when the host cancels. */
  exportFamily(familyId: string, onProgress?: ProgressListener): Promise<string | null>;
  /** Lets the host pick a file, and checks it. Resolves to null when they cancel; rejects with `ImportError`. */
  pickImportFile(): Promise<PendingImport | null>;
  /** Stores `data` in one transaction, and makes its family the active one. Resolves to its stored, unique name. */
  importFamily(data: FamilyExport, options?: ImportOptions): Promise<string>;
  /** Deletes every family and resets the settings. Books stay installed. */
  eraseAllData(): Promise<void>;
}
