import { zipSync } from 'fflate';
import {
  MAX_ARCHIVE_BYTES,
  MAX_DIRECTORY_COUNT,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
  MAX_EXTRACTED_BYTES,
  MAX_INDEX_BYTES,
} from '../../services/packs/limits';
import { PackSchema, ScriptLineSchema } from '../../types/packSchema';
import { buildPackArchive, buildTestPack, describeArchive } from '../support/packBuilder';
import { declareEntrySizes, repeatEntry } from '../support/zipEdits';
import { buildList, createWorstValueBuilders, joinBytes, mapBuilders } from './worstJson';

const MARGIN_BYTES = 20_000;
const LONGEST_TEXT = '\u0001'.repeat(999) + 'Ⲁ';
const MAX_LINES_PER_CHAPTER = ScriptLineSchema.properties.index.maximum + 1;
/** The check for a missing picture is the last one of extraction. */
const MISSING_PICTURE = { 'art/tob-lamp-art.webp': null };

const pack = buildTestPack({ bookId: 'TOB' });

function addPadding(object, json) {
  return joinBytes('{"padding":', json, ',', JSON.stringify(object).slice(1));
}

/** As many copies of the first item of `field` as the schema allows. */
function fillField(field, buildFields) {
  return buildList(PackSchema.properties[field].maxItems, (index) => ({ ...pack[field][0], ...buildFields(index) }));
}

function buildArchiveWithLines({ chapterCount, linesPerChapter, buildLineFields, ...fields }) {
  const lines = buildList(chapterCount * linesPerChapter, (lineIndex) => {
    const chapter = 1 + Math.floor(lineIndex / linesPerChapter);
    const position = { chapter, index: lineIndex % linesPerChapter, verseRef: `TOB ${chapter}:1` };
    return { ...pack.lines[0], text: 'a', ...position, ...buildLineFields(lineIndex) };
  });
  return buildPackArchive(buildTestPack({ bookId: 'TOB', chapterCount, lines, scenes: pack.scenes, ...fields }));
}

function buildArchiveWithFiles(fileCount, buildFile) {
  return buildPackArchive(pack, { ...MISSING_PICTURE, ...Object.fromEntries(buildList(fileCount, buildFile)) });
}

function understateEntry(entryPath) {
  const { bytes } = buildPackArchive(pack, { [entryPath]: Buffer.alloc(4 * MAX_ENTRY_BYTES, ' ') });
  return describeArchive(
    pack,
    declareEntrySizes(bytes, (trueBytes) => Math.min(trueBytes, MAX_ENTRY_BYTES)),
  );
}

export const WORST_INDEXES = mapBuilders(createWorstValueBuilders(MAX_INDEX_BYTES - MARGIN_BYTES), (json) => {
  const { entry } = buildPackArchive(pack);
  return joinBytes('[', addPadding(entry, json), ',', JSON.stringify(entry), ']');
});

export const WORST_PACKS = {
  ...mapBuilders(createWorstValueBuilders(MAX_ENTRY_BYTES - MARGIN_BYTES), (json) =>
    buildPackArchive(pack, { ...MISSING_PICTURE, 'pack.json': addPadding(pack, json) }),
  ),
  'two million entries': () =>
    describeArchive(pack, repeatEntry(zipSync({ a: new Uint8Array() }), Math.floor(MAX_ARCHIVE_BYTES / 48))),
  'entries that share their data': () => {
    const storedEntry = zipSync({ 'pack.json': new Uint8Array(MAX_ENTRY_BYTES) }, { level: 0 });
    const understatedEntry = declareEntrySizes(storedEntry, () => 1);
    return describeArchive(pack, repeatEntry(understatedEntry, MAX_ENTRY_COUNT));
  },
  'an understated pack.json': () => understateEntry('pack.json'),
  'an understated picture': () => understateEntry('art/tob-1-1.webp'),
  'the most files': () =>
    buildArchiveWithFiles(MAX_ENTRY_COUNT - 20, (index) => [`${index % (MAX_DIRECTORY_COUNT - 1)}/${index}`, 'a']),
  'the most extracted bytes': () =>
    buildArchiveWithFiles(MAX_EXTRACTED_BYTES / MAX_ENTRY_BYTES - 1, (index) => [
      `art/${index}.webp`,
      new Uint8Array(MAX_ENTRY_BYTES),
    ]),
  'a scene change on every line': () =>
    buildArchiveWithLines({
      chapterCount: 15,
      linesPerChapter: MAX_LINES_PER_CHAPTER,
      buildLineFields: (lineIndex) => ({ illustrationId: pack.scenes[lineIndex % 2].id }),
      scenes: pack.scenes
        .slice(0, 2)
        .map((scene) => ({ ...scene, title: LONGEST_TEXT, alt: LONGEST_TEXT, padding: 'a'.repeat(1e6) })),
    }),
  'every role and word in every chapter': () => {
    const roles = fillField('roles', (index) => ({ id: index.toString(36) }));
    return buildArchiveWithLines({
      chapterCount: 200,
      linesPerChapter: roles.length / 20,
      buildLineFields: (lineIndex) => ({
        roleId: roles[0].id,
        withRoleIds: buildList(20, (index) => roles[(lineIndex * 20 + index) % roles.length].id),
        words: ['a'],
      }),
      roles,
      words: fillField('words', () => ({ word: 'a' })),
      notes: fillField('notes', () => ({})),
      places: fillField('places', (index) => ({ id: `place-${index}` })),
    });
  },
};
