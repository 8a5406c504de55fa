import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createPackHost } from '../../server/packHost';

const directory = mkdtempSync(path.join(tmpdir(), 'pack-host-'));
const server = createPackHost(directory);
const sendRequest = (pathname, options) => fetch(`http://127.0.0.1:${server.address().port}${pathname}`, options);

beforeAll(async () => {
  writeFileSync(path.join(directory, 'index.json'), '[]');
  writeFileSync(path.join(directory, 'RUT-1.zip'), 'zip bytes');
  writeFileSync(path.join(directory, 'notes.txt'), 'not a pack');
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => {
  server.close();
  rmSync(directory, { recursive: true });
});

describe('pack host', () => {
  it('serves a pack', async () => {
    expect(await (await sendRequest('/packs/RUT-1.zip')).text()).toBe('zip bytes');
  });

  it('marks a pack as immutable', async () => {
    expect((await sendRequest('/packs/RUT-1.zip')).headers.get('cache-control')).toBe(
      'public, max-age=31536000, immutable',
    );
  });

  it('makes clients revalidate the index', async () => {
    expect((await sendRequest('/packs/index.json')).headers.get('cache-control')).toBe('no-cache');
  });

  it('answers 304 for an unchanged index', async () => {
    const etag = (await sendRequest('/packs/index.json')).headers.get('etag');
    expect((await sendRequest('/packs/index.json', { headers: { 'If-None-Match': etag } })).status).toBe(304);
  });

  it('sets no cookie', async () => {
    expect((await sendRequest('/packs/index.json')).headers.has('set-cookie')).toBe(false);
  });

  it.each(['/', '/packs/', '/packs/GEN-9.zip', '/packs/notes.txt'])('answers 404 for %s', async (pathname) => {
    expect((await sendRequest(pathname)).status).toBe(404);
  });

  it('answers 405 for a POST', async () => {
    expect((await sendRequest('/packs/index.json', { method: 'POST' })).status).toBe(405);
  });
});
