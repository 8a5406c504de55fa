import type { ChapterScript } from '../../types/casting';
import { findLineNote } from '../casting/script';
import { hasVerseOverlap, parseVerseRef } from '../verseRef';

/** The script's wording of `verseRef`, with speech in quotation marks and without any passage for grown-ups. */
export function extractVerseText({ lines, roles, notes }: ChapterScript, verseRef: string): string {
  const range = parseVerseRef(verseRef);
  const narratorId = roles.find(({ kind }) => kind === 'narrator')?.id;
  const verseLines = lines.filter(
    (line) => hasVerseOverlap(range, parseVerseRef(line.verseRef)) && !findLineNote(notes, line),
  );
  return verseLines
    .map(({ roleId, text }, index) => {
      if (roleId === narratorId) return text;
      const opening = verseLines[index - 1]?.roleId === roleId ? '' : '“';
      const closing = verseLines[index + 1]?.roleId === roleId ? '' : '”';
      return opening + text + closing;
    })
    .join(' ')
    .replaceAll('\n', ' ');
}
