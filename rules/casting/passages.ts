import type { Cast, CastingInput, PlannedLine, Reader } from '../../types/casting';
import { Counter, findMinBy } from '../collections';
import { listAssignedReaders } from './allocateLines';
import { findNarratorId } from './dialogue';
import { findMostFluentReader, listIds, listPrimaryReaders } from './readers';
import { findLineNote, listPassageReaders, sumWords, type MeasuredLine } from './script';
import { groupIntoSentences, groupIntoTurns, MAX_TURN_WORDS } from './turns';

/** The Narrator's first primary reader, or the most fluent reader when the Narrator has none. */
export function findSummaryReader({ script, readers }: CastingInput, cast: Cast): Reader {
  const narratorId = findNarratorId(script);
  const narrators = narratorId ? listAssignedReaders(listPrimaryReaders(readers), cast[narratorId]) : [];
  return narrators[0] ?? findMostFluentReader(readers);
}

function planSkippedPassages(input: CastingInput, cast: Cast): Map<number, PlannedLine> {
  const { script, options } = input;
  const readerIds = [findSummaryReader(input, cast).id];
  const pendingNotes = new Set(script.notes);
  const plannedLines = new Map<number, PlannedLine>();
  // Unspoken cues are skipped too, or they would show as stage directions.
  for (const line of script.lines.slice(options.startLineIndex)) {
    const note = findLineNote(script.notes, line);
    if (!note) continue;
    const isFirstLine = pendingNotes.delete(note);
    plannedLines.set(
      line.index,
      isFirstLine ? { kind: 'summary', readerIds, summary: note.summary } : { kind: 'skipped' },
    );
  }
  return plannedLines;
}

/** Plans `sensitiveLines`, by line index. With nobody allowed to read them they are skipped, never given to a child. */
export function planPassages(
  input: CastingInput,
  cast: Cast,
  sensitiveLines: MeasuredLine[],
): Map<number, PlannedLine> {
  const passageReaders = listPassageReaders(input);
  if (passageReaders.length === 0) return planSkippedPassages(input, cast);

  const plannedLines = new Map<number, PlannedLine>();
  const wordCounts = new Counter();
  for (const turn of groupIntoTurns(groupIntoSentences(sensitiveLines, input.script.lines), MAX_TURN_WORDS)) {
    const roleReaders = listAssignedReaders(passageReaders, cast[turn[0].roleId]);
    const candidateIds = listIds(roleReaders.length > 0 ? roleReaders : passageReaders);
    const readerId = findMinBy(candidateIds, (id) => [wordCounts.get(id)]);
    wordCounts.add(readerId, sumWords(turn));
    for (const line of turn) plannedLines.set(line.index, { kind: 'spoken', readerIds: [readerId], isSensitive: true });
  }
  return plannedLines;
}
