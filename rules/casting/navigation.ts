import type { PlannedLine, ReadingPlan } from '../../types/casting';

export function isPerformedLine(line: PlannedLine): boolean {
  return line.kind === 'spoken' || line.kind === 'everyone' || line.kind === 'summary';
}

/** Never empty for a plan from `buildReadingPlan`. */
export function listPerformedLineIndexes(plan: ReadingPlan): number[] {
  return plan.lines.flatMap((line, index) => (isPerformedLine(line) ? index : []));
}

export function findFirstLineIndex(plan: ReadingPlan): number {
  return plan.lines.findIndex(isPerformedLine);
}

/** Reaching this line completes the chapter. */
export function findLastLineIndex(plan: ReadingPlan): number {
  return Math.max(...listPerformedLineIndexes(plan));
}

export function findNextLineIndex(plan: ReadingPlan, lineIndex: number): number | null {
  return listPerformedLineIndexes(plan).find((index) => index > lineIndex) ?? null;
}

export function findPreviousLineIndex(plan: ReadingPlan, lineIndex: number): number | null {
  const earlierIndexes = listPerformedLineIndexes(plan).filter((index) => index < lineIndex);
  return earlierIndexes.pop() ?? null;
}

/** The first performed line at or after `lineIndex`, or else the last performed line. */
export function resolveLineIndex(plan: ReadingPlan, lineIndex: number): number {
  return findNextLineIndex(plan, lineIndex - 1) ?? findLastLineIndex(plan);
}

/**
 * The lines whose unlocks count when the performed line `lineIndex` becomes current: itself, the unspoken cues
 * before it and, for a summary, the lines that it replaces.
 */
export function listCoveredLineIndexes(plan: ReadingPlan, lineIndex: number): number[] {
  function isCovered({ kind }: PlannedLine, index: number): boolean {
    if (kind === 'cue') return resolveLineIndex(plan, index) === lineIndex;
    if (kind === 'skipped') return (findPreviousLineIndex(plan, index) ?? findFirstLineIndex(plan)) === lineIndex;
    return kind !== 'beforeStart' && index === lineIndex;
  }
  return plan.lines.flatMap((line, index) => (isCovered(line, index) ? index : []));
}
