import { findMinBy, sumBy } from '../collections';
import type { Allocation } from './allocation';
import { sumWords } from './script';
import type { LineGroup } from './turns';

/** The repair targets 0.5-1.5 times an even share, which leaves a margin inside the documented 0.4-1.6. */
export const REPAIR_TOLERANCE = 0.5;
/** The fairness bound applies up to this many readers. Larger groups skip the quadratic repair steps. */
export const MAX_BOUNDED_READER_COUNT = 6;
/** Exceeds any imbalance in words, so that a silent reader is served first. */
const SILENT_READER_COST = 10_000;
/** Ignores floating-point noise, which could make the search cycle. */
const MIN_GAIN = 1e-6;

type CostFunction = (wordCount: number) => number;

interface Change {
  gain: number;
  moves: { group: LineGroup; readerId: string }[];
}

export interface RebalanceContext {
  allocation: Allocation;
  /** The readers whose mean word count is the even share. */
  readerIds: string[];
  /** The readers who may take a role's lines. */
  candidateIdsByRoleId: Record<string, string[]>;
}

/** The cost of a word count is its distance outside `1 ± tolerance` times the even share. */
export function createCostFunction(allocation: Allocation, readerIds: string[], tolerance: number): CostFunction {
  const evenShare = sumBy(readerIds, (readerId) => allocation.getWordCount(readerId)) / readerIds.length;
  return (wordCount) =>
    wordCount === 0 ? SILENT_READER_COST : Math.max(0, Math.abs(wordCount - evenShare) - tolerance * evenShare);
}

/**
 * Moves or swaps `groups` between the readers of their roles until no change lowers the total cost.
 * Each group must have exactly one reader. Every step lowers the cost, so the loop terminates.
 */
export function rebalanceGroups(context: RebalanceContext, groups: LineGroup[], tolerance: number): void {
  const { allocation, readerIds, candidateIdsByRoleId } = context;
  const getCost = createCostFunction(allocation, readerIds, tolerance);
  const getOwnerId = (group: LineGroup): string => allocation.getReaderIds(group[0])[0];
  const getCandidateIds = (group: LineGroup): string[] => candidateIdsByRoleId[group[0].roleId];

  function computeGain(sourceId: string, targetId: string, wordCount: number): number {
    if (sourceId === targetId) return 0;
    const source = allocation.getWordCount(sourceId);
    const target = allocation.getWordCount(targetId);
    return getCost(source) + getCost(target) - getCost(source - wordCount) - getCost(target + wordCount);
  }

  function listMoves(): Change[] {
    return Object.entries(candidateIdsByRoleId).flatMap(([roleId, candidateIds]) => {
      const readerId = findMinBy(candidateIds, (candidateId) => [allocation.getWordCount(candidateId)]);
      return groups
        .filter((group) => group[0].roleId === roleId)
        .map((group) => ({
          gain: computeGain(getOwnerId(group), readerId, sumWords(group)),
          moves: [{ group, readerId }],
        }))
        .filter((change) => change.gain > MIN_GAIN);
    });
  }

  function listSwaps(): Change[] {
    return groups.flatMap((first, index) =>
      groups.slice(index + 1).flatMap((second) => {
        const firstId = getOwnerId(first);
        const secondId = getOwnerId(second);
        const gain = computeGain(firstId, secondId, sumWords(first) - sumWords(second));
        const isAllowed = getCandidateIds(first).includes(secondId) && getCandidateIds(second).includes(firstId);
        if (!isAllowed || gain <= MIN_GAIN) return [];
        return {
          gain,
          moves: [
            { group: first, readerId: secondId },
            { group: second, readerId: firstId },
          ],
        };
      }),
    );
  }

  while (readerIds.some((readerId) => getCost(allocation.getWordCount(readerId)) > 0)) {
    let changes = listMoves();
    if (changes.length === 0 && readerIds.length <= MAX_BOUNDED_READER_COUNT) changes = listSwaps();
    if (changes.length === 0) return;
    const { moves } = findMinBy(changes, (change) => [-change.gain]);
    for (const { group, readerId } of moves) allocation.assignLines(group, [readerId]);
  }
}
