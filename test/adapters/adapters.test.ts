import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getNetworkStateAsync } from 'expo-network';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { fetchToFile } from '../../dev/standIns/fetchToFile';
import { createDeviceAdapters } from '../../services/device/deviceAdapters';
import { universalAdapters } from '../../services/device/universalAdapters';
import { createHttpPackService } from '../../services/packs/httpPackService';
import { createLibraryFixture, getBook, tobitArchive } from '../library/libraryFixture';
import { createTemporaryDirectory } from '../support/createTestServices';
import { buildPackArchive } from '../support/packBuilder';
import { listStoredFiles, readPicture } from '../support/storageInspection';
import { yieldToTestRunner } from '../support/yieldToTestRunner';
import { Paths } from './nativeModuleFakes';

vi.mock('expo-file-system', () => import('./nativeModuleFakes'));
vi.mock('react-native-zip-archive', () => import('./nativeModuleFakes'));
vi.mock('expo-asset', () => ({ Asset: { fromModule: vi.fn() } }));
vi.mock('expo-constants', () => ({ default: { expoConfig: { extra: {} } } }));
vi.mock('expo-network', () => ({ getNetworkStateAsync: vi.fn(), NetworkStateType: { NONE: 'NONE' } }));
vi.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: vi.fn(), deactivateKeepAwake: vi.fn() }));
vi.mock('expo-crypto', () => import('./nativeModuleFakes'));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));
vi.mock('react-native', () => ({}));
vi.mock('expo-haptics', () => ({ selectionAsync: () => Promise.reject(new Error('Unavailable')) }));
vi.mock('expo-screen-orientation', () => ({
  OrientationLock: {},
  lockAsync: () => Promise.reject(new Error('Refused')),
}));
vi.mock('expo-sqlite', () => ({}));
vi.mock('../../services/device/deviceDocuments', () => ({ deviceDocuments: { deletePickedCopies: async () => {} } }));
vi.mock('../../services/device/externalDisplay', () => ({ createExternalDisplay: vi.fn() }));

async function startPackHost(sendArchive) {
  const server = http.createServer((request, response) =>
    request.url === '/packs/index.json' ? response.end(JSON.stringify([tobitArchive.entry])) : sendArchive(response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

function applyDeviceAdapters(adapters, hostUrl) {
  const assetPath = path.join(createTemporaryDirectory(), 'RUT.zip');
  fs.writeFileSync(assetPath, buildPackArchive().bytes);
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: pathToFileURL(assetPath).href }) });
  getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true, isInternetReachable: true });
  Constants.expoConfig.extra.packHostUrl = hostUrl;
  Paths.document.uri = adapters.files.getUri('');
  const { database, settingsStore } = adapters;
  Object.assign(adapters, createDeviceAdapters(adapters.bundledAssets.content), { database, settingsStore });
}

function applyStandInAdapters(adapters, hostUrl) {
  adapters.packService = createHttpPackService(hostUrl, (...parameters) => fetchToFile(adapters.files, ...parameters));
}

async function createAdapterFixture(
  applyAdapters,
  sendArchive = (response) => response.end(tobitArchive.bytes),
  rootName = 'Documents',
) {
  const hostUrl = await startPackHost(sendArchive);
  const rootDirectory = path.join(createTemporaryDirectory(), rootName);
  fs.mkdirSync(rootDirectory);
  return createLibraryFixture({ rootDirectory, configureAdapters: (adapters) => applyAdapters(adapters, hostUrl) });
}

describe.each([
  ['device adapters', applyDeviceAdapters],
  ['stand-in adapters', applyStandInAdapters],
])('%s', (_, applyAdapters) => {
  it.each(['Application Support', 'Application%20Support'])('install under the directory %s', async (rootName) => {
    const { services, library } = await createAdapterFixture(applyAdapters, undefined, rootName);
    expect(await library.installBook('TOB')).toBeNull();
    const picture = services.content.getPicture('TOB', 'tob-2-1');
    expect(picture.uri).toContain(encodeURIComponent(rootName));
    expect(readPicture(picture)).toBe('tob-2-1');
  });

  it("keep only the collection's pictures after a deletion", async () => {
    const { services, library } = await createAdapterFixture(applyAdapters);
    await library.deleteBook('RUT');
    expect(listStoredFiles(services.rootDirectory).map((file) => path.basename(file, '.webp'))).toEqual([
      'rut-1-1-small',
      'rut-1-1',
      'rut-lamp-art-silhouette',
      'rut-lamp-art',
      'tentlight.db',
      'tentlight.db-journal',
    ]);
  });

  it.each([
    ['HTTP 500', (response) => response.writeHead(500).end('Error')],
    [
      'a dropped connection',
      (response) => response.write(tobitArchive.bytes.subarray(0, 500), () => response.destroy()),
    ],
  ])('report %s as offline', async (_, sendArchive) => {
    const { library, expectNoTobitData } = await createAdapterFixture(applyAdapters, sendArchive);
    expect(await library.installBook('TOB')).toBe('offline');
    await expectNoTobitData();
  });

  it('close the connection when a download is canceled', async () => {
    const onClose = vi.fn();
    const { services, library, expectNoTobitData } = await createAdapterFixture(applyAdapters, (response) =>
      response.on('close', onClose).write(tobitArchive.bytes.subarray(0, 500)),
    );
    services.events.subscribe(
      ['books'],
      () => getBook(services, 'TOB').progress?.fraction && library.cancelInstall('TOB'),
    );
    await library.installBook('TOB');
    await vi.waitFor(() => expect(onClose).toHaveBeenCalled(), { timeout: 20_000 });
    await expectNoTobitData();
  });
});

describe('device state', () => {
  it.each([
    [{ type: 'WIFI', isConnected: true, isInternetReachable: undefined }, null],
    [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, null],
    [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: false }, null],
    [{ type: 'NONE', isConnected: false, isInternetReachable: false }, 'offline'],
  ])('installs with network state %j and error code %s', async (networkState, expectedErrorCode) => {
    const { library } = await createAdapterFixture(applyDeviceAdapters);
    getNetworkStateAsync.mockResolvedValue(networkState);
    expect(await library.installBook('TOB')).toBe(expectedErrorCode);
  });

  it.each([
    ['orientation lock', () => universalAdapters.orientation.lockLandscape()],
    ['haptic effect', () => universalAdapters.haptics.playEffect('selection')],
  ])('ignores a refused %s', async (_, sendRequest) => {
    const onUnhandledRejection = vi.fn();
    process.on('unhandledRejection', onUnhandledRejection);
    onTestFinished(() => void process.off('unhandledRejection', onUnhandledRejection));
    sendRequest();
    await yieldToTestRunner();
    expect(onUnhandledRejection).not.toHaveBeenCalled();
  });

  it('releases a wake lock that was still pending', async () => {
    const calls = [];
    activateKeepAwakeAsync.mockImplementation(() => new Promise(setImmediate).then(() => calls.push('activate')));
    deactivateKeepAwake.mockImplementation(async () => calls.push('deactivate'));
    universalAdapters.keepAwake.activate();
    universalAdapters.keepAwake.deactivate();
    await vi.waitFor(() => expect(calls).toEqual(['activate', 'deactivate']), { timeout: 20_000 });
  });
});
