import type { ChapterText } from '../../types/library';
import type { Scene, ScriptLine } from '../../types/pack';
import { findNarratorId } from '../casting';
import { findLineNote } from '../casting/script';
import { hasVerseOverlap, parseVerseRef } from '../verseRef';

/** Omits the lines of a passage for grown-ups. */
function listVerseLines({ lines, notes }: ChapterText, verseRef: string): ScriptLine[] {
  const range = parseVerseRef(verseRef);
  return lines.filter((line) => hasVerseOverlap(range, parseVerseRef(line.verseRef)) && !findLineNote(notes, line));
}

/** The script's wording of `verseRef`, with speech in quotation marks. */
export function extractVerseText(chapter: ChapterText, verseRef: string): string {
  const narratorId = findNarratorId(chapter);
  return listVerseLines(chapter, verseRef)
    .map(({ roleId, text }, index, lines) => {
      if (roleId === narratorId) return text;
      const opening = lines[index - 1]?.roleId === roleId ? '' : '“';
      const closing = lines[index + 1]?.roleId === roleId ? '' : '”';
      return opening + text + closing;
    })
    .join(' ')
    .replaceAll('\n', ' ');
}

/** Null when the verse's scene also illustrates a passage for grown-ups. */
export function findVerseScene(chapter: ChapterText, verseRef: string): Scene | null {
  const { lines, notes, scenes } = chapter;
  const sceneId = listVerseLines(chapter, verseRef).at(-1)?.illustrationId;
  const isSensitive = lines.some((line) => line.illustrationId === sceneId && findLineNote(notes, line));
  return isSensitive ? null : (scenes.find(({ id }) => id === sceneId) ?? null);
}
