// Requires the output of `npm run packs`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { PACKS_DIRECTORY } from '../../pipeline/paths';
import type { Pack, PackIndexEntry } from '../../types/pack';

export function readPackIndex(): PackIndexEntry[] {
  return JSON.parse(readFileSync(path.join(PACKS_DIRECTORY, 'index.json'), 'utf8'));
}

/** Without Tobit's source its checks are skipped, except under CI, where they run and fail. */
export function shouldSkipBook(bookId: string): boolean {
  return bookId === 'TOB' && !process.env.CI && !readPackIndex().some((entry) => entry.bookId === bookId);
}

export function readBuiltPack(bookId: string): Pack {
  const { version } = readPackIndex().find((entry) => entry.bookId === bookId);
  const archive = readFileSync(path.join(PACKS_DIRECTORY, `${bookId}-${version}.zip`));
  return JSON.parse(strFromU8(unzipSync(archive, { filter: (file) => file.name === 'pack.json' })['pack.json']));
}

export function readChapterLines(bookId: string, chapter: number) {
  return readBuiltPack(bookId).lines.filter((line) => line.chapter === chapter);
}
