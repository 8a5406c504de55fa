import type { RolePart } from '../../types/casting';
import { Counter, findMinBy, sortBy, sumBy } from '../collections';
import { allocateLines } from './allocateLines';
import type { Allocation } from './allocation';
import { listEasySentences, listFallbackLines } from './beginners';
import { findNarratorId } from './dialogue';
import { isLongPart, type CastingScope, type DraftCast } from './principals';
import { listIds } from './readers';
import { createCostFunction, MAX_BOUNDED_READER_COUNT, REPAIR_TOLERANCE } from './rebalance';
import { filterByRole, sumWords, type MeasuredLine } from './script';

/** A reader joins a long part only for at least this fraction of an even share. */
const MIN_JOIN_SHARE = 0.15;
/** With this many easy lines of narration each, beginners leave the characters in one voice. */
const SUFFICIENT_BEGINNER_LINES = 8;

interface CastAddition {
  roleId: string;
  readerId: string;
}

/** False for an ordinary character, which is split only as a last resort. */
function isShareable(scope: CastingScope, part: RolePart): boolean {
  return part.role.kind === 'narrator' || isLongPart(scope, part);
}

/** Fills the readers with the fewest words up to an even share from the long parts. */
function addLongPartReaders(scope: CastingScope, cast: DraftCast): void {
  const { parts, primaryReaders, evenShare } = scope;
  const longParts = parts.filter((part) => isLongPart(scope, part));
  const wordCountsByReader = new Counter();
  const wordCountsByRole = new Counter();
  const getUnclaimedWords = (part: RolePart): number => part.wordCount - wordCountsByRole.get(part.role.id);
  const getClaimableWords = (part: RolePart, readerId: string): number =>
    Math.max(0, Math.min(getUnclaimedWords(part), evenShare - wordCountsByReader.get(readerId)));

  function claimWords(part: RolePart, readerId: string): void {
    const wordCount = longParts.includes(part) ? getClaimableWords(part, readerId) : part.wordCount;
    wordCountsByReader.add(readerId, wordCount);
    wordCountsByRole.add(part.role.id, wordCount);
  }

  for (const part of sortBy(parts, (item) => [Number(longParts.includes(item))]))
    claimWords(part, cast[part.role.id][0]);
  for (const readerId of sortBy(listIds(primaryReaders), (id) => [wordCountsByReader.get(id)])) {
    for (const part of sortBy(longParts, (item) => [-getUnclaimedWords(item)])) {
      const readerIds = cast[part.role.id];
      const canJoin = readerIds.length < part.lineCount && !readerIds.includes(readerId);
      if (!canJoin || getClaimableWords(part, readerId) < MIN_JOIN_SHARE * evenShare) continue;
      readerIds.push(readerId);
      claimWords(part, readerId);
    }
  }
}

function selectBeginnerLines({ input: { script }, beginners }: CastingScope, lines: MeasuredLine[]): MeasuredLine[] {
  const easyLines = listEasySentences(lines, script.lines);
  const easyNarration = easyLines.filter((line) => line.roleId === findNarratorId(script));
  if (easyNarration.length >= SUFFICIENT_BEGINNER_LINES * beginners.length) return easyNarration;
  return easyLines.length >= beginners.length ? easyLines : listFallbackLines(lines).slice(0, beginners.length);
}

/** Adds beginners to the shareable parts that have lines for them. */
function addBeginners(scope: CastingScope, cast: DraftCast): void {
  // Counts the beginners too: beside a single adult, no part exceeds `scope.evenShare`.
  const evenShare = sumWords(scope.parts) / (scope.primaryReaders.length + scope.beginners.length);
  const lines = scope.parts
    .filter((part) => isShareable({ ...scope, evenShare }, part))
    .flatMap((part) => filterByRole(scope.lines, part.role.id))
    .filter((line) => line.roleIds.length === 1);
  const beginnerIds = listIds(scope.beginners);
  for (const { roleId } of selectBeginnerLines(scope, lines))
    cast[roleId] = [...new Set([...cast[roleId], ...beginnerIds])];
}

/** Pairs each silent primary reader with a line whose reader has another one. */
function listSilenceRepairs(scope: CastingScope, cast: DraftCast, allocation: Allocation): CastAddition[] {
  const silentIds = listIds(scope.primaryReaders).filter((readerId) => allocation.getWordCount(readerId) === 0);
  const shareableIds = scope.parts.filter((part) => isShareable(scope, part)).map((part) => part.role.id);
  const speakerIds = new Set<string>();
  const spareLines: MeasuredLine[] = [];
  // Each reader keeps the first line in this order, so the spare lines are the most shareable ones.
  for (const line of sortBy(scope.lines, (item) => [
    -item.roleIds.length,
    Number(shareableIds.includes(item.roleId)),
  ])) {
    const readerIds = allocation.getReaderIds(line);
    if (line.roleIds.length === 1 && speakerIds.has(readerIds[0])) spareLines.unshift(line);
    for (const readerId of readerIds) speakerIds.add(readerId);
  }
  return silentIds.flatMap((readerId) => {
    const index = spareLines.findIndex((line) => !cast[line.roleId].includes(readerId));
    return index === -1 ? [] : { roleId: spareLines.splice(index, 1)[0].roleId, readerId };
  });
}

/** Returns the one addition most likely to restore the fairness bound, or none when it holds or none is left. */
function listBoundRepairs(scope: CastingScope, cast: DraftCast, allocation: Allocation): CastAddition[] {
  const readerIds = listIds(scope.primaryReaders);
  const getCost = createCostFunction(allocation, readerIds, REPAIR_TOLERANCE);
  const isOutOfBounds = (readerId: string): boolean => getCost(allocation.getWordCount(readerId)) > 0;
  if (readerIds.length > MAX_BOUNDED_READER_COUNT || !readerIds.some(isOutOfBounds)) return [];

  const additions = scope.parts.flatMap((part) => {
    const roleId = part.role.id;
    const sourceId = findMinBy(cast[roleId], (readerId) => [-allocation.getWordCount(readerId)]);
    return readerIds
      .filter((readerId) => !cast[roleId].includes(readerId))
      .map((readerId) => {
        const wordGap = allocation.getWordCount(sourceId) - allocation.getWordCount(readerId);
        const isDirectRepair = wordGap > 0 && (isOutOfBounds(sourceId) || isOutOfBounds(readerId));
        const movableWords = Math.min(wordGap / 2, part.wordCount);
        return { roleId, readerId, key: [Number(!isDirectRepair), Number(!isShareable(scope, part)), -movableWords] };
      });
  });
  return sortBy(additions, (addition) => addition.key).slice(0, 1);
}

/**
 * Allocates the lines as the plan will, and adds readers to roles until the result is fair or every reader is in
 * every role. Returns the fairest cast seen, so that additions which gained nothing are dropped.
 */
function repairCast(scope: CastingScope, initialCast: DraftCast): DraftCast {
  const readerIds = listIds(scope.primaryReaders);
  const cast = { ...initialCast };
  const attempts: { cast: DraftCast; cost: number }[] = [];
  let additions: CastAddition[];
  do {
    const allocation = allocateLines(scope.input, cast, scope.lines);
    const getCost = createCostFunction(allocation, readerIds, REPAIR_TOLERANCE);
    attempts.push({ cast: { ...cast }, cost: sumBy(readerIds, (id) => getCost(allocation.getWordCount(id))) });
    additions = listSilenceRepairs(scope, cast, allocation);
    if (additions.length === 0) additions = listBoundRepairs(scope, cast, allocation);
    for (const { roleId, readerId } of additions) cast[roleId] = [...cast[roleId], readerId];
  } while (additions.length > 0);
  return findMinBy(attempts, (attempt) => [attempt.cost]).cast;
}

/** Returns `principalCast` with further readers added to its roles. */
export function shareParts(scope: CastingScope, principalCast: DraftCast): DraftCast {
  const cast = Object.fromEntries(Object.entries(principalCast).map(([roleId, ids]) => [roleId, [...ids]]));
  addLongPartReaders(scope, cast);
  addBeginners(scope, cast);
  return repairCast(scope, cast);
}
