import type { ScriptLine } from '../types/pack';
import { parseVerseRef } from './verseRef';

/** The verse number of each line. */
export function listLineVerses(lines: readonly ScriptLine[]): number[] {
  return lines.map((line) => parseVerseRef(line.verseRef).firstVerse);
}

/**
 * Maps a line onto another version of its chapter: the same verse, at the same relative position. A verse that
 * was merged into an earlier one maps to the last line before it.
 */
export function mapLineIndex(oldVerses: readonly number[], newVerses: readonly number[], oldIndex: number): number {
  const verse = oldVerses[oldIndex];
  if (!newVerses.includes(verse)) return Math.max(0, newVerses.filter((other) => other < verse).length - 1);
  const countLines = (verses: readonly number[]): number => verses.lastIndexOf(verse) - verses.indexOf(verse) + 1;
  const offset = oldIndex - oldVerses.indexOf(verse);
  return newVerses.indexOf(verse) + Math.floor((offset * countLines(newVerses)) / countLines(oldVerses));
}
