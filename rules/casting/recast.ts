import type { Cast, CastingInput, PlannedLine, ReadingPlan } from '../../types/casting';
import { autoAssignCast } from './autoAssign';
import { resolveLineIndex } from './navigation';
import { findSummaryReader } from './passages';
import { buildReadingPlan } from './plan';
import { listIds } from './readers';
import { getLineReaderIds } from './shares';

/**
 * Divides the lines from `lineIndex` on among `input.readers`, who are those present now. Remaining readers keep
 * their roles. An earlier line changes only if one of its readers left, so that Back never names an absent reader.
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

  const lines = previousPlan.lines.map((line, index): PlannedLine => {
    if (index >= startLineIndex) return remainderPlan.lines[index];
    const hasAbsentReader = getLineReaderIds(previousPlan, index).some((readerId) => !presentIds.includes(readerId));
    if (!hasAbsentReader || line.kind === 'everyone') return line;
    return line.kind === 'summary'
      ? { ...line, readerIds: [findSummaryReader(input, cast).id] }
      : fullPlan.lines[index];
  });
  return { cast, plan: { ...remainderPlan, lines } };
}
