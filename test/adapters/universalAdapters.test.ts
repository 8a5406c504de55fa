import { pathToFileURL } from 'node:url';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { universalAdapters } from '../../services/device/universalAdapters';
import { createTemporaryDirectory } from '../support/createTestServices';
import { createNodeDatabase, createTestClock, nodeCrypto } from '../support/nodeAdapters';
import { Paths } from './nativeModuleFakes';

vi.mock('expo-sqlite', () => import('./nativeModuleFakes'));
vi.mock('expo-crypto', () => import('./nativeModuleFakes'));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));
vi.mock('expo-haptics', () => ({}));
vi.mock('expo-keep-awake', () => ({}));
vi.mock('expo-network', () => ({}));
vi.mock('expo-screen-orientation', () => ({}));

function createDeviceDatabase(rootDirectory) {
  Paths.document.uri = pathToFileURL(rootDirectory).href;
  return universalAdapters.database;
}

describe.each([
  ['device', createDeviceDatabase],
  ['Node', createNodeDatabase],
])('the %s database adapter', (_, createDatabase) => {
  async function openWithRows(database = createDatabase(createTemporaryDirectory())) {
    const connection = await database.openConnection();
    await connection.execute(`CREATE TABLE names (name); INSERT INTO names VALUES ('Mira'), ('Sam')`);
    return connection;
  }

  it('resolves run to the number of changed rows', async () => {
    const connection = await openWithRows();
    onTestFinished(connection.close);
    expect(await connection.run('DELETE FROM names')).toBe(2);
  });

  it('binds text, numbers and null', async () => {
    const connection = await openWithRows();
    onTestFinished(connection.close);
    expect(await connection.query('SELECT ? AS name, ? AS points, ? AS date', ["Ⲁ'; --", 3, null])).toEqual([
      { name: "Ⲁ'; --", points: 3, date: null },
    ]);
  });

  it('keeps rows for the next connection', async () => {
    const database = createDatabase(createTemporaryDirectory());
    await (await openWithRows(database)).close();
    const connection = await database.openConnection();
    onTestFinished(connection.close);
    expect(await connection.query('SELECT name FROM names')).toEqual([{ name: 'Mira' }, { name: 'Sam' }]);
  });
});

describe.each([
  ['device', universalAdapters.crypto],
  ['Node', nodeCrypto],
])('the %s crypto adapter', (_, { createId, computeSha256 }) => {
  it('creates distinct ids of 16 hexadecimal digits', () => {
    const ids = [...new Set(Array.from({ length: 100 }, createId))];
    expect(ids).toEqual(Array(100).fill(expect.stringMatching(/^[0-9a-f]{16}$/)));
  });

  it('computes the SHA-256 of the standard test vector', async () => {
    expect(await computeSha256(new TextEncoder().encode('abc'))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});

function createDeviceClock(timestamp, timeZone) {
  vi.stubEnv('TZ', timeZone);
  vi.setSystemTime(timestamp);
  onTestFinished(() => void vi.unstubAllEnvs().useRealTimers());
  return universalAdapters.clock;
}

function createNodeClock(timestamp, timeZone) {
  const clock = createTestClock();
  clock.setTime(timestamp, timeZone);
  return clock;
}

describe.each([
  ['device', createDeviceClock],
  ['Node', createNodeClock],
])('the %s clock adapter', (_, createClock) => {
  it.each([
    ['2026-03-29T22:10:00.000Z', 'Europe/Amsterdam', '2026-03-30'],
    ['2026-06-10T04:30:00.000Z', 'America/New_York', '2026-06-10'],
    ['2026-06-10T04:30:00.000Z', 'America/Los_Angeles', '2026-06-09'],
  ])('reads %s in %s as %s', (timestamp, timeZone, expectedDate) => {
    const clock = createClock(timestamp, timeZone);
    expect([clock.getNow().toISOString(), clock.getTimeZone(), clock.getLocalDate()]).toEqual([
      timestamp,
      timeZone,
      expectedDate,
    ]);
  });
});
