import type { Pack } from '../types/pack';
import { collectIds } from './collections';
import { parseVerseRef } from './verseRef';

type Defects = Generator<string, void>;

function* checkUniqueIds(pack: Pack): Defects {
  const { roles, scenes, questions, quotations = [], journeys = [] } = pack;
  const collections = {
    roles,
    scenes,
    questions,
    quotations,
    journeys,
    'places and treasures': [...pack.places, ...pack.treasures],
  };
  for (const [name, items] of Object.entries(collections)) {
    if (collectIds(items).size !== items.length) yield `${name} contain a duplicate id`;
  }
}

function* checkChapters(pack: Pack): Defects {
  if (pack.chapters.length !== pack.chapterCount || pack.chapters.some(({ chapter }, index) => chapter !== index + 1)) {
    yield `chapters must be numbered from 1 to chapterCount (${pack.chapterCount})`;
  }
  const { lines, questions, quotations = [], puzzleWords = [] } = pack;
  for (const { chapter, verseRef } of [...lines, ...questions, ...quotations, ...puzzleWords]) {
    const range = parseVerseRef(verseRef);
    if (range.bookId !== pack.bookId || range.chapter !== chapter)
      yield `${verseRef} is not in ${pack.bookId} ${chapter}`;
    if (chapter > pack.chapterCount) yield `${verseRef} is past the last chapter`;
  }
  for (const { verseRef } of pack.notes) {
    const range = parseVerseRef(verseRef);
    const isInBook = range.bookId === pack.bookId && range.chapter <= pack.chapterCount;
    if (!isInBook || range.firstVerse > range.lastVerse) yield `note ${verseRef} is not a passage of ${pack.bookId}`;
  }
}

function* checkLineOrder(pack: Pack): Defects {
  let previous = { chapter: 0, index: 0 };
  for (const line of pack.lines) {
    const continuesChapter = line.chapter === previous.chapter && line.index === previous.index + 1;
    const opensChapter = line.chapter === previous.chapter + 1 && line.index === 0;
    if (!continuesChapter && !opensChapter) yield `line ${line.index} of chapter ${line.chapter} is out of order`;
    previous = line;
  }
  if (previous.chapter !== pack.chapterCount) yield `chapter ${previous.chapter + 1} has no lines`;
}

function* checkReferences(pack: Pack): Defects {
  const roleIds = collectIds(pack.roles);
  const sceneIds = collectIds(pack.scenes);
  const itemIds = collectIds([...pack.places, ...pack.treasures]);
  function* checkIds(owner: string, ids: readonly (string | null | undefined)[], knownIds: Set<string>): Defects {
    for (const id of ids) if (id && !knownIds.has(id)) yield `${owner} refers to the unknown id ${id}`;
  }

  yield* checkIds('coverId', [pack.coverId], sceneIds);
  for (const line of pack.lines) {
    yield* checkIds(line.verseRef, [line.roleId, ...(line.withRoleIds ?? [])], roleIds);
    yield* checkIds(line.verseRef, [line.illustrationId], sceneIds);
    yield* checkIds(line.verseRef, line.unlockIds, itemIds);
  }
  for (const quotation of pack.quotations ?? []) {
    yield* checkIds(`quotation ${quotation.id}`, [quotation.roleId], roleIds);
    yield* checkIds(`quotation ${quotation.id}`, [quotation.sceneId], sceneIds);
  }
  for (const { id, choices, answer } of pack.questions) {
    if (choices && !choices.includes(answer)) yield `the choices of question ${id} lack its answer`;
  }
}

/** Describes the first broken cross-reference of a schema-valid pack, or returns null. */
export function findPackDefect(pack: Pack): string | null {
  for (const check of [checkUniqueIds, checkChapters, checkLineOrder, checkReferences]) {
    const { value: defect } = check(pack).next();
    if (defect) return defect;
  }
  return null;
}
