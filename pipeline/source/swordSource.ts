import { spawnSync } from 'node:child_process';
import { normalizeSpacing, type Segment, type Verse } from './verse';

const SWORD_MODULE = 'engWEB2015eb';
const BLOCK_START_PATTERN = /(<l [^>]*sID=[^>]*>|<div (?=[^>]*sID=)[^>]*type="x-p"[^>]*>)/;

export class MissingSourceError extends Error {}

/** Returns the module's OSIS entries as `mod2imp` prints them, or an empty string when either is not installed. */
export function exportSwordModule(): string {
  const result = spawnSync('mod2imp', [SWORD_MODULE], { encoding: 'utf8', maxBuffer: 256 * 1024 * 1024 });
  return result.status === 0 ? result.stdout : '';
}

function removeNotes(osis: string): string {
  // A note between two words may be their only separator.
  return osis
    .replace(/<title\b.*?<\/title>/g, '')
    .replace(/<note\b.*?<\/note>/g, '<note/>')
    .replace(/(?<=[\p{L},;.])(<note\/>)+(?=\p{L})/gu, ' ');
}

/** Parses the entries of the book `title` out of `mod2imp` output. */
export function parseSwordExport(moduleExport: string, title: string): Verse[] {
  const entryPattern = new RegExp(`^\\$\\$\\$${title} ([1-9]\\d*):([1-9]\\d*)\\n(?!\\$\\$\\$)(.*)`, 'gm');
  const verses: Verse[] = [];
  let start: Segment['start'] = 'paragraph';

  for (const [, chapterText, verseText, osis] of moduleExport.matchAll(entryPattern)) {
    const segments: Segment[] = [];
    for (const fragment of removeNotes(osis).split(BLOCK_START_PATTERN)) {
      if (BLOCK_START_PATTERN.test(fragment)) start = fragment.startsWith('<l ') ? 'poetryLine' : 'paragraph';
      const text = normalizeSpacing(fragment.replace(/<[^>]*>/g, ''));
      if (text === '') continue;
      segments.push({ text, start });
      start = 'none';
    }

    const chapter = Number(chapterText);
    const verse = Number(verseText);
    const previous = verses.at(-1);
    if (segments.length > 0) verses.push({ chapter, verse, lastVerse: verse, segments });
    else if (previous?.chapter === chapter) previous.lastVerse = verse;
  }
  return verses;
}

/** Reads a book from the publisher's SWORD module, which holds the deuterocanonical books. */
export function readSwordBook(title: string): Verse[] {
  const moduleExport = exportSwordModule();
  if (!moduleExport.includes(`$$$${title} 1:1`)) {
    throw new MissingSourceError(`mod2imp could not read ${title} from the SWORD module ${SWORD_MODULE}`);
  }
  return parseSwordExport(moduleExport, title);
}
