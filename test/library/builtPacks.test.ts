import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { fetchToFile } from '../../dev/standIns/fetchToFile';
import { PACKS_DIRECTORY } from '../../pipeline/paths';
import { createPackHost } from '../../server/packHost';
import { createHttpPackService } from '../../services/packs/httpPackService';
import { readPackIndex } from '../support/builtPacks';
import { createTestServices } from '../support/createTestServices';
import { buildMemberInput, createTestFamily, listMemberPoints, readChapter } from '../support/readingActions';
import { readPicture } from '../support/storageInspection';
import { yieldToTestRunner } from '../support/yieldToTestRunner';

it('plays every chapter of every built pack and finds every place and treasure', async () => {
  const server = createPackHost(PACKS_DIRECTORY).listen(0, '127.0.0.1');
  // An install blocks this process, so an idle timeout would close the socket just as the next download reuses it.
  server.keepAliveTimeout = 0;
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const services = await createTestServices({
    bundledArchives: [],
    configureAdapters(adapters) {
      adapters.packService = createHttpPackService(`http://127.0.0.1:${server.address().port}`, (...parameters) =>
        fetchToFile(adapters.files, ...parameters),
      );
    },
  });
  await services.library.installAllBooks();
  const books = services.library.listBooks();
  expect(books.flatMap((book) => book.errorDetail ?? [])).toEqual([]);
  const index = readPackIndex();
  expect(index).not.toEqual([]);
  expect(books).toMatchObject(index.map(({ bookId }) => ({ bookId, status: 'installed' })));

  const levels = ['adult', 'confident', 'beginner', 'nonReader'] as const;
  const family = await createTestFamily(
    services,
    levels.map((level) => buildMemberInput(level, level)),
  );
  // These options leave the most lines unspoken, which is the hardest case for finding everything.
  const options = { speakCues: false, passagePolicy: { mode: 'skip' } } as const;
  let curtainPoints = 0;
  for (const { bookId, chapterCount } of books) {
    for (let chapter = 1; chapter <= chapterCount; chapter++) {
      const { readers } = await readChapter(services, family, { bookId, chapter, options });
      for (const { points } of readers) curtainPoints += points;
      await yieldToTestRunner();
    }
  }

  const { places, treasures } = await services.collection.loadCatalog();
  const unlocks = await services.collection.listUnlocks(family.familyId);
  expect(unlocks.map(({ itemId }) => itemId).sort()).toEqual([...places, ...treasures].map(({ id }) => id).sort());
  for (const { imageId } of treasures)
    expect(readPicture(services.collection.getPicture(imageId)).slice(8, 12)).toBe('WEBP');
  expect(await services.progress.listChapterProgress(family.familyId)).toHaveLength(
    books.reduce((sum, book) => sum + book.chapterCount, 0),
  );
  expect((await listMemberPoints(services, family)).reduce((sum, points) => sum + points)).toBe(curtainPoints);
});
