import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../support/createTestServices';
import { buildPackArchive, buildTestPack } from '../support/packBuilder';
import { createTestFamily, readChapter } from '../support/readingActions';
import { dumpTables, listStoredFiles, readPicture } from '../support/storageInspection';
import { createLibraryFixture, getBook } from './libraryFixture';

const ruthUpgrade = buildPackArchive(buildTestPack({ version: 2, chapterCount: 4 }));
const judithArchive = buildPackArchive(buildTestPack({ bookId: 'JDT', title: 'Judith', canonOrder: 18 }));

describe('bundled books', () => {
  it('lists the catalog in canon order with the bundled book installed', async () => {
    const { library } = await createLibraryFixture();
    expect(library.listBooks().map(({ bookId, status }) => `${bookId} ${status}`)).toEqual([
      'EXO notInstalled',
      'RUT installed',
      'TOB notInstalled',
    ]);
  });

  it('does not install again on the next launch', async () => {
    const { services } = await createLibraryFixture();
    const copyAsset = vi.fn();
    await services.relaunch({ configureAdapters: (adapters) => (adapters.bundledAssets.copyAsset = copyAsset) });
    expect(copyAsset).not.toHaveBeenCalled();
  });

  it('leaves a deleted book deleted, even when the bundle is newer', async () => {
    const { services, library } = await createLibraryFixture();
    await library.deleteBook('RUT');
    expect(getBook(await services.relaunch({ bundledArchives: [ruthUpgrade] }), 'RUT').status).toBe('notInstalled');
  });

  it.each([
    ['no newer version is known', []],
    ['the host has a newer version', [ruthUpgrade]],
  ])('reinstalls offline when %s', async (_, hostedArchives) => {
    const { services, library } = await createLibraryFixture({ hostedArchives });
    await library.checkForUpdates();
    await library.deleteBook('RUT');
    services.adapters.network.isOffline = async () => true;
    await library.installBook('RUT');
    expect(getBook(services, 'RUT')).toMatchObject({ status: 'installed', version: 1, errorCode: null });
  });

  it('upgrades to a newer bundled version', async () => {
    const { services } = await createLibraryFixture();
    expect(
      await (await services.relaunch({ bundledArchives: [ruthUpgrade] })).content.listChapters('RUT'),
    ).toHaveLength(4);
  });

  it('does not downgrade a downloaded version to the bundled one', async () => {
    const { services, library } = await createLibraryFixture({ hostedArchives: [ruthUpgrade] });
    await library.checkForUpdates();
    await library.installBook('RUT');
    expect(getBook(await services.relaunch(), 'RUT').version).toBe(2);
  });
});

describe('updates and deletion', () => {
  it('keeps unlocks and progress, and deletes the old files', async () => {
    const { services, library } = await createLibraryFixture({ hostedArchives: [ruthUpgrade] });
    await readChapter(services, await createTestFamily(services));
    const { unlocks, chapter_progress } = await dumpTables(services.connection);
    await library.checkForUpdates();
    expect(getBook(services, 'RUT').hasUpdate).toBe(true);
    await library.installBook('RUT');
    expect(getBook(services, 'RUT')).toMatchObject({ version: 2, hasUpdate: false });
    expect(await dumpTables(services.connection)).toMatchObject({ unlocks, chapter_progress });
    expect(listStoredFiles(services.rootDirectory).filter((file) => file.includes('RUT-1-'))).toEqual([]);
  });

  it('leaves the old book readable after a failed update', async () => {
    const { services, library, host } = await createLibraryFixture({ hostedArchives: [ruthUpgrade] });
    host.responses['RUT-2.zip'] = { kind: 'corrupt' };
    await library.checkForUpdates();
    await library.installBook('RUT');
    expect(getBook(services, 'RUT')).toMatchObject({
      status: 'installed',
      version: 1,
      hasUpdate: true,
      errorCode: 'corrupt',
    });
    expect((await services.content.loadChapter('RUT', 3)).lines).toHaveLength(10);
    expect(readPicture(services.content.getPicture('RUT', 'rut-3-1'))).toBe('rut-3-1');
  });

  it('reports too little free space before downloading', async () => {
    const { services, library, host } = await createLibraryFixture();
    services.adapters.files.getFreeBytes = async () => 1000;
    expect(await library.installBook('TOB')).toBe('storage');
    expect(host.requestedUrls).toEqual(['index.json']);
  });

  it('leaves nothing when the disk fills while the rows are written', async () => {
    const { services, library, expectNoTobitData } = await createLibraryFixture();
    await services.connection.execute('PRAGMA max_page_count = 1');
    expect(await library.installBook('TOB')).toBe('storage');
    await expectNoTobitData();
  });
});

describe('a book that the app does not know', () => {
  it('stays listed after a relaunch once the index has named it', async () => {
    const { services, library } = await createLibraryFixture({ hostedArchives: [judithArchive] });
    expect(getBook(services, 'JDT')).toBeUndefined();
    await library.checkForUpdates();
    expect((await services.relaunch()).library.listBooks().at(-1)).toMatchObject({
      title: 'Judith',
      status: 'notInstalled',
    });
  });

  it('is read, and its finds keep their pictures after it is deleted', async () => {
    const { services, library } = await createLibraryFixture({ hostedArchives: [judithArchive] });
    await library.installAllBooks();
    const family = await createTestFamily(services);
    await readChapter(services, family, { bookId: 'JDT' });
    await library.deleteBook('JDT');

    const { collection, content, rootDirectory } = await services.relaunch();
    expect(await collection.listUnlocks(family.familyId)).toContainEqual(
      expect.objectContaining({ itemId: 'jdt-lamp' }),
    );
    expect((await collection.loadCatalog()).treasures.at(-1)).toMatchObject({ id: 'jdt-lamp', bookIds: ['JDT'] });
    expect(readPicture(collection.getPicture('jdt-lamp-art'))).toBe('jdt-lamp-art');
    expect(readPicture(content.getPicture('JDT', 'jdt-1-1', 'small'))).toBe('jdt-1-1-small');
    expect(listStoredFiles(rootDirectory).filter((file) => file.startsWith('packs/JDT'))).toEqual([]);
  });
});

describe('content', () => {
  it('lists a place of several books once, with its first mention in canon order', async () => {
    const { services } = await createLibraryFixture();
    const { places } = await services.collection.loadCatalog();
    expect(places.filter(({ id }) => id === 'bethel')).toMatchObject([
      { firstRef: 'EXO 1:2', bookIds: ['EXO', 'RUT', 'TOB'] },
    ]);
  });

  it('takes the pictures of a book that is not installed from the bundle', async () => {
    const { services } = await createLibraryFixture();
    services.adapters.bundledAssets.content.art['tob-lamp-art-silhouette'] = 7;
    expect(services.collection.getPicture('tob-lamp-art', 'silhouette')).toBe(7);
  });

  it('summarizes each chapter', async () => {
    const { services } = await createLibraryFixture();
    expect((await services.content.listChapters('RUT'))[1]).toMatchObject({
      chapter: 2,
      title: 'Title 2',
      minutes: 1,
      partCount: 4,
      firstScene: { id: 'rut-2-1' },
      hasSensitivePassages: true,
    });
  });

  it('gives games only the requested chapters, without sensitive scenes', async () => {
    const { services } = await createLibraryFixture();
    const chapters = await services.content.loadGameContent([
      { bookId: 'RUT', chapter: 2 },
      { bookId: 'TOB', chapter: 1 },
    ]);
    expect(chapters).toMatchObject([{ chapter: 2, scenes: [{ id: 'rut-2-1' }] }]);
  });

  it.each([
    ['TOB', 1, 'bookNotInstalled'],
    ['RUT', 99, 'notFound'],
    ['RUT', NaN, 'notFound'],
  ])('refuses %s %d as %s', async (bookId, chapter, code) => {
    const { services } = await createLibraryFixture();
    await expect(services.content.loadChapter(bookId, chapter)).rejects.toMatchObject({ code });
  });

  it('loads every picture after the app directory moves', async () => {
    const { services } = await createLibraryFixture();
    await services.close();
    const rootDirectory = path.join(createTemporaryDirectory(), 'moved');
    fs.renameSync(services.rootDirectory, rootDirectory);
    const moved = await services.relaunch({ rootDirectory, bundledArchives: [] });
    for (const { id } of buildTestPack().scenes) expect(readPicture(moved.content.getPicture('RUT', id))).toBe(id);
    expect(JSON.stringify(await dumpTables(moved.connection))).not.toContain(path.basename(services.rootDirectory));
  });
});
