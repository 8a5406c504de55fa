import { parseVerseRef } from '../../rules/verseRef';
import type { ScriptLine } from '../../types/pack';
import { getVerseText, type Verse } from '../source/verse';
import type { PlaceEntry } from './placeEntries';

/** Returns the offset at which `text`, all or part of the verse `verseRef`, names the place, or -1. */
function findMentionOffset(entry: PlaceEntry, verseRef: string, text: string): number {
  if (!entry.mentionRefs.includes(verseRef)) return -1;
  const phrases = entry.phrases?.[verseRef];
  if (!phrases) return text.search(entry.spellingPattern);
  return phrases.map((phrase) => text.indexOf(phrase)).find((offset) => offset >= 0) ?? -1;
}

/** Lists the ids of the places that a line names, in order of occurrence. */
export function listLinePlaceIds(
  line: Pick<ScriptLine, 'verseRef' | 'text'>,
  entries: readonly PlaceEntry[],
): string[] {
  const { bookId, chapter, firstVerse } = parseVerseRef(line.verseRef);
  const verseRef = `${bookId} ${chapter}:${firstVerse}`;
  const text = line.text.replaceAll('\n', ' ');
  return entries
    .map((entry) => ({ id: entry.id, offset: findMentionOffset(entry, verseRef, text) }))
    .filter(({ offset }) => offset >= 0)
    .sort((first, second) => first.offset - second.offset)
    .map(({ id }) => id);
}

/** Checks that the verses in which a spelling occurs are exactly the entry's mentions plus its exclusions. */
export function findMentionProblems(
  entries: readonly PlaceEntry[],
  bookId: string,
  verses: readonly Verse[],
): string[] {
  const textsByRef = new Map(verses.map((verse) => [`${bookId} ${verse.chapter}:${verse.verse}`, getVerseText(verse)]));
  const problems: string[] = [];
  for (const entry of entries) {
    const listedRefs = [...entry.mentionRefs, ...entry.exclusionRefs].filter((verseRef) => verseRef.startsWith(bookId));
    for (const [verseRef, text] of textsByRef) {
      if (entry.spellingPattern.test(text) && !listedRefs.includes(verseRef)) {
        problems.push(`${verseRef} has a spelling of "${entry.id}" but is in neither its mentions nor its exclusions`);
      }
    }
    for (const [index, verseRef] of listedRefs.entries()) {
      if (listedRefs.indexOf(verseRef) !== index) problems.push(`${verseRef} is listed twice for "${entry.id}"`);
      if (!entry.spellingPattern.test(textsByRef.get(verseRef) ?? '')) {
        problems.push(`${verseRef} is listed for "${entry.id}" but has none of its spellings`);
      }
    }
  }
  return problems;
}
