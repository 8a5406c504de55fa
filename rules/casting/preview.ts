// What Role Assignment shows about a cast before the reading starts.
import type { Cast, CastingInput, ChapterScript, ReadingPlan, RolePart } from '../../types/casting';
import type { PassageNote, Role } from '../../types/pack';
import { sumBy } from '../collections';
import { listAssignedReaders } from './allocateLines';
import { listReadingLines, sumWords } from './script';

/** The name that `role` has when it first speaks in the chapter: "Abram" before Genesis 17. */
export function getChapterRoleName(script: ChapterScript, role: Role): string {
  return script.lines.find(({ roleId }) => roleId === role.id)?.label ?? role.name;
}

/** Each reader's approximate fraction of the words in a partial cast, in the order of `input.readers`. */
export function estimateShareFractions({ readers }: CastingInput, parts: RolePart[], cast: Cast): number[] {
  return readers.map((reader) => {
    const wordCount = sumBy(parts, (part) => {
      const roleReaders = listAssignedReaders(readers, cast[part.role.id]);
      return roleReaders.includes(reader) ? part.wordCount / roleReaders.length : 0;
    });
    return wordCount / sumWords(parts);
  });
}

/** Everyone who echoes a line, with the first words echoed. Null when the plan has no echo. */
export function summarizeEchoes(plan: ReadingPlan): { readerIds: string[]; firstEcho: string } | null {
  const echoLines = plan.lines.filter((line) => line.kind === 'spoken').filter((line) => line.echo);
  const firstEcho = echoLines[0]?.echo;
  if (!firstEcho) return null;
  return { readerIds: [...new Set(echoLines.flatMap((line) => line.echoReaderIds ?? []))], firstEcho };
}

/** The sensitive passages from `options.startLineIndex` on, in reading order. */
export function listUpcomingNotes({ script, options }: CastingInput): PassageNote[] {
  return [...new Set(listReadingLines(script, options).flatMap((line) => line.note ?? []))];
}
