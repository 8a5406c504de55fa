import type { Cast, CastingInput, PlannedLine, ReadingPlan } from '../../types/casting';
import { autoAssignCast } from './autoAssign';
import { resolveLineIndex } from './navigation';
import { findSummaryReader } from './passages';
import { buildReadingPlan } from './plan';
import { listIds } from './readers';
import { listPassageReaders } from './script';
import { getLineReaderIds } from './shares';

/**
 * Divides the lines from `lineIndex` on among `input.readers`, who are those present now. Remaining readers keep
 * their roles. An earlier line, which Back can still show, changes only if one of its readers left or may no longer
 * read it.
 */
export function recastFromLine(
  input: CastingInput,
  previousCast: Cast,
  previousPlan: ReadingPlan,
  lineIndex: number,
): { cast: Cast; plan: ReadingPlan } {
  const startLineIndex = resolveLineIndex(previousPlan, lineIndex);
  const remainderInput = { ...input, options: { ...input.options, startLineIndex } };
  const cast = { ...autoAssignCast(input, previousCast), ...autoAssignCast(remainderInput, previousCast) };
  const remainderPlan = buildReadingPlan(remainderInput, cast);
  const fullPlan = buildReadingPlan(input, cast);
  const presentIds = listIds(input.readers);
  const passageReaderIds = listIds(listPassageReaders(input));

  const lines = previousPlan.lines.map((line, index): PlannedLine => {
    if (index >= startLineIndex) return remainderPlan.lines[index];
    const allowedIds = line.kind === 'spoken' && line.isSensitive ? passageReaderIds : presentIds;
    const isValid = getLineReaderIds(previousPlan, index).every((readerId) => allowedIds.includes(readerId));
    if (isValid || line.kind === 'everyone') return line;
    return line.kind === 'summary'
      ? { ...line, readerIds: [findSummaryReader(input, cast).id] }
      : fullPlan.lines[index];
  });
  return { cast, plan: { ...remainderPlan, lines } };
}
