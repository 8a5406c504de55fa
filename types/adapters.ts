// Everything that the app needs from its platform. Each entry point builds one `Adapters` object.
import type { HostInstance } from 'react-native';
import type { DisplayAdapter } from './display';
import type { BundledContent } from './pack';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and resolves to the number of rows that it changed. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseAdapter {
  openConnection(): Promise<DatabaseConnection>;
}

/** Every `path` is relative to the app's storage root, which the system can move between launches. */
export interface FileAdapter {
  /** The URI for an image component. It is valid for this launch only and must not be stored. */
  getUri(path: string): string;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  /** Creates missing parents too. Succeeds when `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** The names of the direct children; empty when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes recursively. Succeeds when `path` does not exist. */
  deleteDirectory(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface ArchiveEntry {
  path: string;
  compressedBytes: number;
  /** As declared. The entry can inflate to any other size. */
  uncompressedBytes: number;
}

export interface ExtractOptions {
  /** Extraction stops as early as the platform allows, and rejects, when its output exceeds this. */
  maxBytes: number;
  /** Must not be empty. The default is every entry. */
  entryPaths?: string[];
}

export interface UnzipAdapter {
  /** Reads the central directory without inflating any entry. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** `outputDirectory` must exist and be empty. After a rejection it can hold partial output. */
  extractArchive(archivePath: string, outputDirectory: string, options: ExtractOptions): Promise<void>;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Both methods reject on a network error or a status outside 2xx. On Android, an aborted call may never settle. */
export interface PackServiceAdapter {
  downloadIndex(outputPath: string, options: DownloadOptions): Promise<void>;
  /** `url` comes from an index entry and is resolved against the URL of the index. */
  downloadPack(url: string, outputPath: string, options: DownloadOptions): Promise<void>;
}

export interface PickedDocument {
  /** In bytes. */
  size: number;
  text(): Promise<string>;
}

/** Files outside the app's storage, reached through the system's pickers. */
export interface DocumentAdapter {
  /** Resolves to null when the host cancels. It may copy the file into the app's cache. */
  pickDocument(): Promise<PickedDocument | null>;
  deletePickedCopies(): Promise<void>;
  /** Writes to a location that the host chooses, and keeps no copy. Resolves to false when they cancel. */
  saveDocument(fileName: string, text: string): Promise<boolean>;
}

export interface NetworkAdapter {
  /** True only when the device reports no connection at all. */
  isOffline(): Promise<boolean>;
}

export interface CryptoAdapter {
  /** 16 random hexadecimal digits. */
  createId(): string;
  /** Resolves to lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

/** The subset of AsyncStorage that the app uses. */
export interface SettingsStoreAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ClockAdapter {
  getNow(): Date;
  /** The device's calendar date, as `yyyy-MM-dd`. */
  getLocalDate(): string;
  /** An IANA time zone name. */
  getTimeZone(): string;
}

export interface BundledAssetAdapter {
  content: BundledContent;
  /** Copies one of `content.packs` into the app's storage. */
  copyAsset(assetModule: number, outputPath: string): Promise<void>;
}

/** Best effort: a platform that refuses the request is not an error. */
export interface KeepAwakeAdapter {
  activate(): void;
  deactivate(): void;
}

/** Best effort: a browser, or an iPad in split view, refuses the lock. */
export interface OrientationAdapter {
  lockLandscape(): void;
  unlock(): void;
}

export type HapticEffect = 'selection' | 'light' | 'success';

/** Best effort. Screens call `services.playHaptic`, which applies the haptics setting. */
export interface HapticsAdapter {
  playEffect(effect: HapticEffect): void;
}

export interface FocusTarget {
  /** A control, or the container of the content that replaced one. */
  view: HostInstance;
  /** `view` itself, or the first control in or near it. A device's screen reader cannot focus a container. */
  nearestControl: HostInstance | undefined;
}

/** Best effort: without a screen reader or a keyboard, neither method has an effect. */
export interface AccessibilityAdapter {
  announce(message: string): void;
  moveFocus(target: FocusTarget): void;
}

/** Android's back button. An open modal takes the press first. */
export interface BackButtonAdapter {
  /** A press calls only the latest `onBack`, and does not navigate. Returns the function that unsubscribes. */
  subscribe(onBack: () => void): () => void;
}

export interface Adapters {
  database: DatabaseAdapter;
  files: FileAdapter;
  unzip: UnzipAdapter;
  documents: DocumentAdapter;
  packService: PackServiceAdapter;
  network: NetworkAdapter;
  crypto: CryptoAdapter;
  settingsStore: SettingsStoreAdapter;
  clock: ClockAdapter;
  bundledAssets: BundledAssetAdapter;
  keepAwake: KeepAwakeAdapter;
  orientation: OrientationAdapter;
  haptics: HapticsAdapter;
  accessibility: AccessibilityAdapter;
  backButton: BackButtonAdapter;
  display: DisplayAdapter;
}
