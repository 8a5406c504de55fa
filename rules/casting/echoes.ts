import type { Cast, CastingInput } from '../../types/casting';
import { findMinBy } from '../collections';
import { countWords } from '../readingTime';
import { listAssignedReaders } from './allocateLines';
import type { Allocation } from './allocation';
import { filterByLevel, listIds, listPrimaryReaders } from './readers';
import type { MeasuredLine } from './script';
import { isSentenceEnd } from './turns';

const MAX_ECHO_WORDS = 5;
const CLAUSE_BOUNDARY_PATTERN = /[,;:.!?—“”‘"()\n]+’?/;

function getLastClause(line: MeasuredLine): string {
  const clauses = line.text.split(CLAUSE_BOUNDARY_PATTERN).filter((clause) => /\w/.test(clause));
  return (clauses.pop() ?? line.text).trim();
}

/** The line's own `echo`, or else the last words of its text. */
export function getEchoText(line: MeasuredLine): string {
  return line.echo ?? getLastClause(line).split(' ').slice(-MAX_ECHO_WORDS).join(' ');
}

/** The lines with an `echo`, or else the easiest line, preferably one that ends a sentence with a short clause. */
function listEchoLines(lines: MeasuredLine[]): MeasuredLine[] {
  const echoLines = lines.filter((line) => line.echo);
  if (echoLines.length > 0 || lines.length === 0) return echoLines;
  return [
    findMinBy(lines, (line) => [
      Number(!isSentenceEnd(line)),
      Number(countWords(getLastClause(line)) > MAX_ECHO_WORDS),
      line.difficulty,
    ]),
  ];
}

/** Returns, by line index, the children who repeat a few words: non-readers, and beginners left without a line. */
export function assignEchoes(
  { readers }: CastingInput,
  cast: Cast,
  regularLines: MeasuredLine[],
  allocation: Allocation,
): Map<number, string[]> {
  const lines = regularLines.filter((line) => allocation.isAssigned(line));
  const childIds = listIds(filterByLevel(readers, 'nonReader', 'beginner')).filter(
    (readerId) => allocation.getWordCount(readerId) === 0,
  );
  const childIdsByLineIndex = new Map<number, string[]>();
  if (childIds.length === 0 || lines.length === 0) return childIdsByLineIndex;

  function addEcho(line: MeasuredLine, childId: string): void {
    childIdsByLineIndex.set(line.index, [...new Set([...(childIdsByLineIndex.get(line.index) ?? []), childId])]);
  }
  function filterByReader(readerIds: string[]): MeasuredLine[] {
    return lines.filter((line) => allocation.getReaderIds(line).some((readerId) => readerIds.includes(readerId)));
  }

  // Each child echoes once after an adult where one reads; children share a line when there are too few.
  const adultLines = filterByReader(listIds(filterByLevel(readers, 'adult')));
  const firstLines = listEchoLines(adultLines.length > 0 ? adultLines : lines);
  childIds.forEach((childId, index) => addEcho(firstLines[index % firstLines.length], childId));

  filterByReader(listIds(listPrimaryReaders(readers)))
    .filter((line) => line.echo && !childIdsByLineIndex.has(line.index))
    .forEach((line, index) => addEcho(line, childIds[index % childIds.length]));

  // A role that the host gave only to non-readers is echoed on every line.
  for (const line of lines) {
    for (const roleId of line.roleIds) {
      const assignedIds = listIds(listAssignedReaders(readers, cast[roleId]));
      if (assignedIds.every((id) => childIds.includes(id))) assignedIds.forEach((id) => addEcho(line, id));
    }
  }
  return childIdsByLineIndex;
}
