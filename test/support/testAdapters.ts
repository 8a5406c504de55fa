import { createFflateUnzip } from '../../dev/standIns/fflateUnzip';
import type { WritableFiles } from '../../dev/standIns/writableFiles';
import type { Adapters } from '../../types/adapters';
import { createFakePackService, type FakePackService } from './fakePackService';
import {
  createNodeDatabase,
  createNodeFiles,
  createNodeSettingsStore,
  createTestClock,
  nodeCrypto,
  type TestClock,
} from './nodeAdapters';
import { buildCatalogBook, type PackArchive } from './packBuilder';
import { createTestDocuments, type TestDocuments } from './testDocuments';

export interface TestContent {
  /** Packs inside the app. */
  bundledArchives?: PackArchive[];
  /** Books that the bundled catalog lists without their packs. */
  catalogArchives?: PackArchive[];
  /** Packs on the fake host. */
  hostedArchives?: PackArchive[];
}

export interface TestAdapters extends Adapters {
  files: WritableFiles;
  packService: FakePackService;
  clock: TestClock;
  documents: TestDocuments;
}

/** Real SQLite and real files under `rootDirectory`. It does not depend on Vitest, so scripts can use it. */
export function createTestAdapters(rootDirectory: string, content: TestContent = {}): TestAdapters {
  const { bundledArchives = [], catalogArchives = [], hostedArchives = [] } = content;
  const files = createNodeFiles(rootDirectory);
  return {
    database: createNodeDatabase(rootDirectory),
    files,
    unzip: createFflateUnzip(files),
    documents: createTestDocuments(files),
    packService: createFakePackService(files, hostedArchives),
    network: { isOffline: async () => false },
    crypto: nodeCrypto,
    settingsStore: createNodeSettingsStore(rootDirectory),
    clock: createTestClock(),
    bundledAssets: {
      content: {
        catalog: [...bundledArchives, ...catalogArchives].map(buildCatalogBook),
        packs: Object.fromEntries(bundledArchives.map(({ entry }, index) => [entry.bookId, index])),
        art: {},
      },
      copyAsset: (assetModule, outputPath) => files.writeFiles({ [outputPath]: bundledArchives[assetModule].bytes }),
    },
    keepAwake: { activate() {}, deactivate() {} },
    orientation: { lockLandscape() {}, unlock() {} },
    haptics: { playEffect() {} },
    accessibility: { announce() {}, moveFocus() {} },
    backButton: { subscribe: () => () => {} },
    display: { isConnected: () => false, subscribe: () => () => {}, registerRoot() {} },
  };
}
