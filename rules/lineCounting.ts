import type { ChapterScript, ReadingPlan } from '../types/casting';
import type { ScriptLine } from '../types/pack';
import { findNarratorId, findNextLineIndex, listCoveredLineIndexes, listPerformedLineIndexes } from './casting';

export interface ItemCredit {
  itemId: string;
  /** Null when several readers spoke the line: "found together". */
  readerId: string | null;
}

/** The lines that count when `lineIndex` becomes current. Every line up to `furthestLine` has counted already. */
export function listUncountedLineIndexes(plan: ReadingPlan, furthestLine: number, lineIndex: number): number[] {
  return listPerformedLineIndexes(plan).filter((index) => index > furthestLine && index <= lineIndex);
}

/** What the performed `lineIndexes` unlock, with the skipped and unspoken lines that they stand for. */
export function listItemCredits(
  lines: readonly ScriptLine[],
  plan: ReadingPlan,
  lineIndexes: readonly number[],
): ItemCredit[] {
  return lineIndexes.flatMap((lineIndex) => {
    const plannedLine = plan.lines[lineIndex];
    const speakerIds = 'readerIds' in plannedLine ? plannedLine.readerIds : plan.readerIds;
    const readerId = speakerIds.length === 1 ? speakerIds[0] : null;
    return listCoveredLineIndexes(plan, lineIndex)
      .flatMap((index) => lines[index].unlockIds)
      .map((itemId) => ({ itemId, readerId }));
  });
}

/** The readers of the Narrator's lines among `lineIndexes`. An echo does not count. */
export function listNarratorReaderIds(
  script: ChapterScript,
  plan: ReadingPlan,
  lineIndexes: readonly number[],
): string[] {
  const narratorId = findNarratorId(script);
  return lineIndexes.flatMap((lineIndex) => {
    const plannedLine = plan.lines[lineIndex];
    return plannedLine.kind === 'spoken' && script.lines[lineIndex].roleId === narratorId ? plannedLine.readerIds : [];
  });
}

/** True when `lineIndex` is the last performed line of its scene. */
export function isSceneEnd(lines: readonly ScriptLine[], plan: ReadingPlan, lineIndex: number): boolean {
  const nextIndex = findNextLineIndex(plan, lineIndex);
  return nextIndex === null || lines[nextIndex].illustrationId !== lines[lineIndex].illustrationId;
}
