import { expect, it, vi } from 'vitest';
import { createCachedLoader } from '../../services/cachedLoader';
import { createChangeEvents } from '../../services/changeEvents';

function createLoaderFixture() {
  const events = createChangeEvents();
  const load = vi.fn(async (id: string) => `${id} ${load.mock.calls.length}`);
  return { events, load, loadCached: createCachedLoader(events, ['content'], load) };
}

it('loads once for each argument list', async () => {
  const { loadCached } = createLoaderFixture();
  expect(await Promise.all([loadCached('a'), loadCached('b'), loadCached('a')])).toEqual(['a 1', 'b 2', 'a 1']);
});

it('loads again after its topic is emitted during a load', async () => {
  const { events, loadCached } = createLoaderFixture();
  const pendingResult = loadCached('a');
  events.emit('content');
  await pendingResult;
  expect(await loadCached('a')).toBe('a 2');
});

it('loads again after a rejection', async () => {
  const { load, loadCached } = createLoaderFixture();
  load.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await expect(loadCached('a')).rejects.toThrow('SQLITE_IOERR');
  expect(await loadCached('a')).toBe('a 2');
});
