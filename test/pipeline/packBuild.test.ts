import { afterEach, describe, expect, it, vi } from 'vitest';
import { getBook, listBooks } from '../../pipeline/content/books';
import { assembleAvailablePacks } from '../../pipeline/pack/assembleAvailablePacks';
import { assemblePack } from '../../pipeline/pack/assemblePack';
import { buildPack } from '../../pipeline/pack/buildPack';
import { assertVersionRaised, describeRelease } from '../../pipeline/pack/releases';
import packIndex from '../../build/packs/index.json';

const book = getBook('RUT');
const assembled = { book, ...assemblePack(book, listBooks()) };

afterEach(() => vi.unstubAllEnvs());

describe('buildPack', () => {
  it('reproduces the built zip to the byte in another time zone', async () => {
    vi.stubEnv('TZ', 'Pacific/Kiritimati');
    const { entry } = await buildPack(assembled);
    expect(entry.sha256).toBe(packIndex.find(({ bookId }) => bookId === 'RUT').sha256);
  });
});

describe('assertVersionRaised', () => {
  const release = describeRelease(assembled);
  const changePack = (change) => ({ ...assembled, pack: { ...assembled.pack, ...change } });

  it('accepts an unchanged book', () => {
    expect(() => assertVersionRaised(assembled, release, false)).not.toThrow();
  });

  it('rejects changed text under the released version', () => {
    expect(() => assertVersionRaised(changePack({ summary: 'Changed.' }), release, false)).toThrow(/set version to/);
  });

  it('rejects a changed picture under the released version', () => {
    expect(() => assertVersionRaised({ ...assembled, pictureSources: ['desert'] }, release, false)).toThrow(
      /set version to/,
    );
  });

  it('rejects a release of redrawn art under the released version', () => {
    expect(() =>
      assertVersionRaised({ ...assembled, artSources: assembled.artSources.slice(1) }, release, true),
    ).toThrow(/set version to/);
  });

  it('accepts a change under a higher version', () => {
    expect(() =>
      assertVersionRaised(changePack({ summary: 'Changed.', version: release.version + 1 }), release, false),
    ).not.toThrow();
  });
});

describe('assembleAvailablePacks', () => {
  const bookWithoutSource = { ...getBook('TOB'), title: 'Missing' };
  const bookInOtherEdition = { ...book, title: 'Esther', edition: '0000000000000000' };

  it('leaves out a book whose source is not installed, with one line of advice', () => {
    vi.stubEnv('PATH', '');
    expect(assembleAvailablePacks([bookWithoutSource], false)).toEqual({
      assembledBooks: [],
      notices: [expect.stringMatching(/^Missing is left out: install mod2imp[^\n]*$/)],
    });
  });

  it('leaves out a book whose edition does not fit the annotations', () => {
    expect(assembleAvailablePacks([bookInOtherEdition], false).notices).toEqual([
      expect.stringContaining('edition does not fit'),
    ]);
  });

  it('refuses a release that lacks a book', () => {
    vi.stubEnv('PATH', '');
    expect(() => assembleAvailablePacks([bookWithoutSource], true)).toThrow(/A release needs every book: Missing/);
  });
});
