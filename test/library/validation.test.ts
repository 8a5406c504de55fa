import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import {
  MAX_ARCHIVE_BYTES,
  MAX_DIRECTORY_COUNT,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
  MAX_INDEX_BYTES,
} from '../../services/packs/limits';
import { createEditedJsonArbitrary } from '../support/editedJson';
import { buildPackArchive, describeArchive } from '../support/packBuilder';
import { createTestFamily, readChapter } from '../support/readingActions';
import { yieldToTestRunner } from '../support/yieldToTestRunner';
import { declareEntrySizes, repeatEntry } from '../support/zipEdits';
import { buildTobitPack, createLibraryFixture, getBook, tobitArchive } from './libraryFixture';

const replaceFiles = (fileOverrides) => buildPackArchive(buildTobitPack(), fileOverrides);

function addEmptyFiles(fileCount, formatPath) {
  return replaceFiles(Object.fromEntries(Array.from({ length: fileCount }, (_, index) => [formatPath(index), ''])));
}

function editPack(edit) {
  const pack = buildTobitPack();
  edit(pack);
  return replaceFiles({ 'pack.json': JSON.stringify(pack) });
}

/** An archive of 60 entries whose central directory declares `uncompressedBytes` for each. */
function buildArchiveDeclaring(uncompressedBytes) {
  // Incompressible content keeps the declared ratio within what DEFLATE can reach.
  const entries = Array.from({ length: 60 }, (_, index) => [`file-${index}`, randomBytes(5000)]);
  return describeArchive(
    tobitArchive.pack,
    declareEntrySizes(zipSync(Object.fromEntries(entries)), () => uncompressedBytes),
  );
}

async function expectRefusal(archive, errorCode) {
  const { services, library, expectNoTobitData } = await createLibraryFixture({ hostedArchives: [archive] });
  const extractArchive = vi.spyOn(services.adapters.unzip, 'extractArchive');
  await library.installBook('TOB');
  const book = getBook(services, 'TOB');
  expect(book, book.errorDetail).toMatchObject({ status: 'failed', errorCode });
  await expectNoTobitData();
  return extractArchive;
}

describe('before inflating', () => {
  it.each([
    '../escape.webp',
    'art/../../escape.webp',
    '/escape.webp',
    'art\\..\\escape.webp',
    'C:/escape.webp',
    'art/deep/picture.webp',
  ])('refuses the entry path %s', async (entryPath) => {
    expect(await expectRefusal(replaceFiles({ [entryPath]: 'x' }), 'corrupt')).not.toHaveBeenCalled();
  });

  it.each([
    ['archive size', () => ({ ...tobitArchive, entry: { ...tobitArchive.entry, sizeBytes: MAX_ARCHIVE_BYTES + 1 } })],
    ['entry size', () => buildArchiveDeclaring(MAX_ENTRY_BYTES + 1)],
    ['total size', () => buildArchiveDeclaring(MAX_ENTRY_BYTES)],
    ['entry count', () => addEmptyFiles(MAX_ENTRY_COUNT, (index) => `file-${index}`)],
    ['directory count', () => addEmptyFiles(MAX_DIRECTORY_COUNT, (index) => `${index}/file`)],
  ])('refuses an archive over the %s limit', async (_, buildArchive) => {
    expect(await expectRefusal(buildArchive(), 'tooLarge')).not.toHaveBeenCalled();
  });

  it('refuses an entry path that is listed twice', async () => {
    const archive = describeArchive(tobitArchive.pack, repeatEntry(zipSync({ 'pack.json': new Uint8Array(1) }), 2));
    expect(await expectRefusal(archive, 'corrupt')).not.toHaveBeenCalled();
  });

  it('refuses a file that is not a zip', async () => {
    await expectRefusal(describeArchive(tobitArchive.pack, new Uint8Array(500)), 'corrupt');
  });
});

describe('pack contents', () => {
  it('refuses a newer format', async () => {
    await expectRefusal(replaceFiles({ 'pack.json': '{"format":2}' }), 'newerFormat');
  });

  it.each([null, '', '{', 'null', '[]', '{}'])('refuses %j as pack.json', async (text) => {
    await expectRefusal(replaceFiles({ 'pack.json': text }), 'corrupt');
  });

  it.each(['tob-2-1', 'tob-2-1-small', 'tob-lamp-art', 'tob-lamp-art-silhouette'])(
    'refuses a zip without the picture %s',
    async (artName) => {
      await expectRefusal(replaceFiles({ [`art/${artName}.webp`]: null }), 'corrupt');
    },
  );

  it.each([
    ['a version other than the index entry', (pack) => (pack.version = 2)],
    ['an id with a path separator', (pack) => (pack.treasures[0].imageId = '../lamp')],
    ['an unknown role', (pack) => (pack.lines[3].roleId = 'nobody')],
    ['an unknown joint speaker', (pack) => (pack.lines[3].withRoleIds = ['nobody'])],
    ['an unknown scene', (pack) => (pack.lines[3].illustrationId = 'nowhere')],
    ['an unknown unlock', (pack) => (pack.lines[3].unlockIds = ['nothing'])],
    ['an unknown cover', (pack) => (pack.coverId = 'nowhere')],
    ['a duplicate id', (pack) => (pack.treasures[0].id = 'bethel')],
    ['a gap in the line indexes', (pack) => pack.lines.splice(4, 1)],
    ['a chapter without lines', (pack) => pack.lines.splice(20)],
    ['a missing chapter', (pack) => pack.chapters.pop()],
    ['a verse of another chapter', (pack) => (pack.lines[0].verseRef = 'TOB 2:1')],
    ['a note of another book', (pack) => (pack.notes[0].verseRef = 'GEN 2:6')],
    [
      'a puzzle word of 41 letters',
      (pack) => (pack.puzzleWords = [{ word: 'a'.repeat(41), hint: 'A hint.', chapter: 1, verseRef: 'TOB 1:1' }]),
    ],
    ['choices without the answer', (pack) => (pack.questions[0].answer = 'Nineveh')],
  ])('refuses a pack with %s', async (_, edit) => {
    await expectRefusal(editPack(edit), 'corrupt');
  });

  it('fails when unzipping omits a picture, and installs on retry', async () => {
    const { services, library, expectNoTobitData } = await createLibraryFixture();
    const { unzip, files } = services.adapters;
    const { extractArchive } = unzip;
    unzip.extractArchive = async (archivePath, outputDirectory, options) => {
      await extractArchive(archivePath, outputDirectory, options);
      await files.deleteDirectory(`${outputDirectory}/art/tob-3-2.webp`);
    };
    await library.installBook('TOB');
    expect(getBook(services, 'TOB')).toMatchObject({ status: 'failed', errorCode: 'corrupt' });
    await expectNoTobitData();
    unzip.extractArchive = extractArchive;
    expect(await library.installBook('TOB')).toBeNull();
  });

  it('installs or clearly refuses a zip with random bytes changed', async () => {
    const { library, host } = await createLibraryFixture();
    const byteEdits = fc.array(fc.tuple(fc.nat(tobitArchive.bytes.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 8,
    });
    const property = fc.asyncProperty(byteEdits, async (edits) => {
      const bytes = tobitArchive.bytes.slice();
      for (const [offset, value] of edits) bytes[offset] = value;
      host.archives = [describeArchive(tobitArchive.pack, bytes)];
      expect([null, 'corrupt', 'tooLarge']).toContain(await library.installBook('TOB'));
    });
    await fc.assert(property.afterEach(yieldToTestRunner), { seed: 3, numRuns: 100 });
  });

  it('plays or clearly refuses a pack.json with any one value changed', async () => {
    const { services, library, host } = await createLibraryFixture();
    const family = await createTestFamily(services);
    let acceptedCount = 0;
    const property = fc.asyncProperty(createEditedJsonArbitrary(JSON.stringify(tobitArchive.pack)), async (json) => {
      host.archives = [replaceFiles({ 'pack.json': json })];
      const errorCode = await library.installBook('TOB');
      expect([null, 'corrupt', 'newerFormat']).toContain(errorCode);
      if (errorCode !== null) return;
      acceptedCount++;
      for (const { chapter } of tobitArchive.pack.chapters) {
        await readChapter(services, family, { bookId: 'TOB', chapter });
      }
      await library.deleteBook('TOB');
    });
    await fc.assert(property.afterEach(yieldToTestRunner), { seed: 3, numRuns: 100 });
    expect(acceptedCount).toBeGreaterThan(10);
  });
});

describe('index', () => {
  const { entry } = tobitArchive;

  it.each([
    ['an object', {}],
    ['an entry without a checksum', [{ ...entry, sha256: undefined }]],
    ['a book id with a path', [{ ...entry, bookId: '../' }]],
    ['a book listed twice', [entry, entry]],
    ['deep nesting', [{ ...entry, padding: JSON.parse('['.repeat(2000) + ']'.repeat(2000)) }]],
    ['an oversized body', [{ ...entry, padding: 'x'.repeat(MAX_INDEX_BYTES) }]],
  ])('refuses %s and keeps the book list', async (_, index) => {
    const { library, host } = await createLibraryFixture();
    const booksBefore = library.listBooks();
    host.responses['index.json'] = { kind: 'body', text: JSON.stringify(index) };
    expect(await library.checkForUpdates()).toBe('corrupt');
    expect(library.listBooks()).toBe(booksBefore);
  });

  it('accepts or clearly refuses an index with any one value changed', async () => {
    const { library, host } = await createLibraryFixture();
    const property = fc.asyncProperty(createEditedJsonArbitrary(JSON.stringify([entry])), async (text) => {
      host.responses['index.json'] = { kind: 'body', text };
      expect([null, 'corrupt']).toContain(await library.checkForUpdates());
    });
    await fc.assert(property.afterEach(yieldToTestRunner), { seed: 3, numRuns: 100 });
  });

  it('refuses random JSON entries', async () => {
    const { library, host } = await createLibraryFixture();
    const property = fc.asyncProperty(fc.json(), async (json) => {
      host.responses['index.json'] = { kind: 'body', text: `[${json}]` };
      expect(await library.checkForUpdates()).toBe('corrupt');
    });
    await fc.assert(property.afterEach(yieldToTestRunner), { seed: 3, numRuns: 100 });
  });
});
