import { beforeEach, expect, it, vi } from 'vitest';
import { createLiveReadingStore } from '../../providers/liveReadingStore';
import { dismissWriteFailure, useWriteFailureStore } from '../../providers/writeFailureStore';
import { createReadingFixture } from '../reading/readingFixture';
import { buildPackArchive, buildTestPack } from '../support/packBuilder';
import { listMemberPoints } from '../support/readingActions';
import { interceptWrites } from '../support/writeFaults';

const getFailure = () => useWriteFailureStore.getState().failure;

async function createStoreFixture(servicesOptions = {}) {
  const disk = { isFull: false };
  const playEffect = vi.fn();
  function configureAdapters(adapters) {
    adapters.haptics = { playEffect };
    interceptWrites(adapters, () => {
      if (disk.isFull) throw new Error('SQLITE_FULL');
    });
  }
  const fixture = await createReadingFixture({}, { configureAdapters, ...servicesOptions });
  const store = createLiveReadingStore(fixture.services, fixture.started);
  const { actions } = store.getState();
  const moveForwardBy = (lineCount) => Array.from({ length: lineCount }, actions.moveForward);
  const loadSession = () => fixture.reading.getOpenSession(fixture.familyId);
  return { ...fixture, disk, playEffect, store, actions, moveForwardBy, loadSession };
}

async function createFailedWriteFixture() {
  const fixture = await createStoreFixture();
  fixture.disk.isFull = true;
  fixture.actions.moveForward();
  await vi.waitUntil(getFailure);
  fixture.disk.isFull = false;
  return fixture;
}

beforeEach(() => {
  dismissWriteFailure();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

it('moves before the write finishes', async () => {
  const { store, moveForwardBy } = await createStoreFixture();
  moveForwardBy(3);
  expect(store.getState().position).toBe(3);
});

it('preloads the next line once a move is painted', async () => {
  const { store, actions } = await createStoreFixture();
  actions.moveForward();
  actions.recordPaint();
  expect(store.getState().slots).toEqual({ positions: { 0: 1, 1: 2 }, shownIndex: 0 });
});

it('preloads nothing after the last line', async () => {
  const { store, actions, moveForwardBy } = await createStoreFixture();
  moveForwardBy(9);
  actions.recordPaint();
  expect(store.getState().slots.positions).toEqual({ 0: 9, 1: null });
});

it('plays a haptic only when the reader changes', async () => {
  const { playEffect, moveForwardBy } = await createStoreFixture();
  moveForwardBy(4);
  expect(playEffect.mock.calls).toEqual([['light']]);
});

it('gathers the finds of successive lines, newest first', async () => {
  const { store, actions, moveForwardBy } = await createStoreFixture();
  moveForwardBy(2);
  await actions.pauseReading();
  expect(store.getState().toastFinds.map(({ name }) => name)).toEqual(['The Well', 'Bethel']);
});

it('saves a failed move on retry', async () => {
  const { loadSession } = await createFailedWriteFixture();
  getFailure().retry();
  await expect.poll(loadSession).toMatchObject({ currentLine: 1 });
});

it('counts the line of a failed move with the next move', async () => {
  const { services, family, actions } = await createFailedWriteFixture();
  actions.moveForward();
  await expect.poll(getFailure).toBeNull();
  expect(await listMemberPoints(services, family)).toEqual([3, 0]);
});

it('saves a failed move when the reading is paused', async () => {
  const { actions, loadSession } = await createFailedWriteFixture();
  await actions.pauseReading();
  expect(await loadSession()).toMatchObject({ currentLine: 1, state: 'paused' });
});

it('keeps the curtain open until the completion is saved', async () => {
  const { store, moveForwardBy } = await createStoreFixture();
  moveForwardBy(12);
  expect(store.getState()).toMatchObject({ position: 9, isCurtainClosed: false });
});

it.each([
  ['more', [0, 0, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9]],
  ['fewer', [0, 1, 2, 3, 4, 5, 9]],
])('reaches the Curtain after an upgrade to %s lines finishes during the reading', async (_, sourceIndexes) => {
  const pack = buildTestPack({ version: 2, chapterCount: 1 });
  const lines = sourceIndexes.map((sourceIndex, index) => ({ ...pack.lines[sourceIndex], index }));
  const { services, store, actions, moveForwardBy } = await createStoreFixture({
    hostedArchives: [buildPackArchive({ ...pack, lines })],
  });
  await services.library.checkForUpdates();
  await services.library.installBook('RUT');
  actions.moveForward();
  await expect.poll(() => store.getState().script.lines).toHaveLength(lines.length);
  moveForwardBy(lines.length);
  await expect.poll(() => store.getState().summary).not.toBeNull();
});
