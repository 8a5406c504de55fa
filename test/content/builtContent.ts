import { readBuiltPack, readPackIndex } from '../support/builtPacks';

export const packIndex = readPackIndex();
export const packs = packIndex.map((entry) => readBuiltPack(entry.bookId));
export const lines = packs.flatMap((pack) => pack.lines);

/** Without Tobit's source its checks are skipped, except under CI, where they fail. */
export const isTobitSkipped = !process.env.CI && !packs.some((pack) => pack.bookId === 'TOB');

export const getLinesOfVerse = (verseRef) => lines.filter((line) => line.verseRef === verseRef);

export const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);
