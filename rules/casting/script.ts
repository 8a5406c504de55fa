import type { CastingInput, CastingOptions, ChapterScript, Reader, RolePart } from '../../types/casting';
import type { Pack, PassageNote, ScriptLine } from '../../types/pack';
import { sortBy, sumBy } from '../collections';
import { countWords } from '../readingTime';
import { hasVerseOverlap, parseVerseRef } from '../verseRef';
import { filterByLevel } from './readers';

export const DEFAULT_CASTING_OPTIONS: CastingOptions = {
  shareLongParts: true,
  speakCues: true,
  startLineIndex: 0,
  passagePolicy: { mode: 'adult' },
};

/** The difficulty that a glossary word or name adds to a line. */
const HARD_WORD_DIFFICULTY = 3;
const ROLE_KIND_ORDER = ['narrator', 'god', 'character'];

export interface MeasuredLine extends ScriptLine {
  /** `roleId` followed by `withRoleIds`. */
  roleIds: string[];
  wordCount: number;
  /** `wordCount` plus a penalty for each hard word. */
  difficulty: number;
  /** Set on the lines of a sensitive passage. */
  note?: PassageNote;
}

/** Returns one chapter's lines and notes, with its roles in order of first appearance. */
export function getChapterScript(pack: Pick<Pack, 'lines' | 'roles' | 'notes'>, chapter: number): ChapterScript {
  const lines = pack.lines.filter((line) => line.chapter === chapter);
  const roleIds = [...new Set(lines.flatMap(listLineRoleIds))];
  const rolesById = new Map(pack.roles.map((role) => [role.id, role]));
  return {
    lines,
    roles: roleIds.flatMap((roleId) => rolesById.get(roleId) ?? []),
    notes: pack.notes.filter((note) => parseVerseRef(note.verseRef).chapter === chapter),
  };
}

export function listLineRoleIds(line: ScriptLine): string[] {
  return [line.roleId, ...(line.withRoleIds ?? [])];
}

export function findLineNote(notes: PassageNote[], line: ScriptLine): PassageNote | undefined {
  return notes.find((note) => hasVerseOverlap(parseVerseRef(note.verseRef), parseVerseRef(line.verseRef)));
}

/** The lines from `startLineIndex` on, without unspoken cues. Sensitive lines are included under every policy. */
export function listReadingLines(script: ChapterScript, options: CastingOptions): MeasuredLine[] {
  // A cue on the last line announces no speaker of this chapter, so it stays spoken.
  const lastIndex = script.lines.length - 1;
  return script.lines
    .slice(options.startLineIndex)
    .filter((line) => options.speakCues || !line.cue || line.index === lastIndex)
    .map((line) => {
      const wordCount = countWords(line.text);
      const difficulty = wordCount + HARD_WORD_DIFFICULTY * (line.words?.length ?? 0);
      return { ...line, roleIds: listLineRoleIds(line), wordCount, difficulty, note: findLineNote(script.notes, line) };
    });
}

export function filterByRole(lines: MeasuredLine[], roleId: string): MeasuredLine[] {
  return lines.filter((line) => line.roleIds.includes(roleId));
}

export function sumWords(items: readonly { wordCount: number }[]): number {
  return sumBy(items, (item) => item.wordCount);
}

/** The roles that speak in `lines`: Narrator, God, then the characters in the order of `script.roles`. */
export function measureParts(script: ChapterScript, lines: MeasuredLine[]): RolePart[] {
  return sortBy(script.roles, (role) => [ROLE_KIND_ORDER.indexOf(role.kind)])
    .map((role) => {
      const roleLines = filterByRole(lines, role.id);
      return { role, lineCount: roleLines.length, wordCount: sumWords(roleLines) };
    })
    .filter((part) => part.lineCount > 0);
}

/** The roles to cast. `passagePolicy` does not affect them, so a cast stays complete when the policy changes. */
export function listRoleParts(script: ChapterScript, options: CastingOptions): RolePart[] {
  return measureParts(script, listReadingLines(script, options));
}

/** The present readers whom `passagePolicy` allows to read sensitive passages. */
export function listPassageReaders({ readers, options: { passagePolicy } }: CastingInput): Reader[] {
  if (passagePolicy.mode === 'skip') return [];
  if (passagePolicy.mode === 'adult') return filterByLevel(readers, 'adult');
  return readers.filter((reader) => reader.id === passagePolicy.readerId);
}

/** True when a sensitive passage lies ahead, the host has not chosen to skip it, and nobody present may read it. */
export function needsPassageDecision(input: CastingInput): boolean {
  return (
    input.options.passagePolicy.mode !== 'skip' &&
    listPassageReaders(input).length === 0 &&
    listReadingLines(input.script, input.options).some((line) => line.note)
  );
}

export function assertValidInput({ script, readers, options: { startLineIndex } }: CastingInput): void {
  if (readers.length === 0) throw new RangeError('readers is empty: casting requires at least one reader.');
  if (!script.lines[startLineIndex]) {
    throw new RangeError(`startLineIndex ${startLineIndex} is out of range for ${script.lines.length} lines.`);
  }
}
