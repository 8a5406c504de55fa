import { readBuiltPack, readPackIndex } from '../support/builtPacks';

export const packIndex = readPackIndex();
export const packs = packIndex.map((entry) => readBuiltPack(entry.bookId));
export const lines = packs.flatMap((pack) => pack.lines);

export const getLinesOfVerse = (verseRef) => lines.filter((line) => line.verseRef === verseRef);

export const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);
