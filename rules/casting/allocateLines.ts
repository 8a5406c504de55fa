import type { Cast, CastingInput, ChapterScript, Reader, RoleAssignment } from '../../types/casting';
import { Counter, findMinBy, sortBy, sumBy } from '../collections';
import { Allocation } from './allocation';
import { listEasySentences, listFallbackLines } from './beginners';
import { listReplies } from './dialogue';
import { filterByLevel, findMostFluentReader, listIds, listPrimaryReaders } from './readers';
import { rebalanceGroups, REPAIR_TOLERANCE, type RebalanceContext } from './rebalance';
import { sumWords, type MeasuredLine } from './script';
import { groupIntoSentences, groupIntoTurns, MAX_TURN_WORDS, type LineGroup } from './turns';

/** Whole turns move while a reader is further than this fraction from an even share. */
const TURN_TOLERANCE = 0.3;

interface AllocationContext extends RebalanceContext {
  script: ChapterScript;
  readers: Reader[];
  cast: Cast;
  lines: MeasuredLine[];
}

export function isCrowdLine(cast: Cast, line: MeasuredLine): boolean {
  return line.roleIds.some((roleId) => cast[roleId] === 'everyone');
}

/** The members of `readers` that `assignment` names, in its order. */
export function listAssignedReaders<T extends Reader>(readers: T[], assignment: RoleAssignment = []): T[] {
  if (assignment === 'everyone') return readers;
  return assignment.flatMap((readerId) => readers.find((reader) => reader.id === readerId) ?? []);
}

/** The readers who take turns in a role. A role given only to non-readers is read for them to echo. */
function listTurnReaders(readers: Reader[], assignment: RoleAssignment): Reader[] {
  const turnReaders = listPrimaryReaders(listAssignedReaders(readers, assignment));
  const prompter = findMostFluentReader(readers);
  return turnReaders[0].level === 'nonReader' && prompter.level !== 'nonReader' ? [prompter] : turnReaders;
}

function allocateJointLine({ allocation, candidateIdsByRoleId }: AllocationContext, line: MeasuredLine): void {
  const readerIdByRoleId: Record<string, string> = {};
  // The role with the fewest candidates chooses first, so that the others can still differ from it.
  for (const roleId of sortBy(line.roleIds, (id) => [candidateIdsByRoleId[id].length])) {
    const takenIds = Object.values(readerIdByRoleId);
    readerIdByRoleId[roleId] = findMinBy(candidateIdsByRoleId[roleId], (readerId) => [
      Number(takenIds.includes(readerId)),
      allocation.getWordCount(readerId),
    ]);
  }
  allocation.assignLines([line], [...new Set(line.roleIds.map((roleId) => readerIdByRoleId[roleId]))]);
}

/** Gives beginners who share a role with fluent readers its easy lines, up to an even share each. */
function allocateBeginnerLines(context: AllocationContext, soloLines: MeasuredLine[]): void {
  const { allocation, candidateIdsByRoleId, cast, readers, script } = context;
  const beginners = filterByLevel(readers, 'beginner');
  if (beginners.length === 0) return;

  function readsAdjacentRole(readerId: string, line: MeasuredLine): boolean {
    return soloLines.some(
      (other) =>
        Math.abs(other.index - line.index) === 1 &&
        other.roleId !== line.roleId &&
        [...allocation.getReaderIds(other), ...candidateIdsByRoleId[other.roleId]].includes(readerId),
    );
  }

  function assignToEligibleBeginner(line: MeasuredLine, isEligible: (readerId: string) => boolean): void {
    const beginnerIds = listIds(listAssignedReaders(beginners, cast[line.roleId])).filter(
      (id) => !candidateIdsByRoleId[line.roleId].includes(id) && isEligible(id),
    );
    if (allocation.isAssigned(line) || beginnerIds.length === 0) return;
    const beginnerId = findMinBy(beginnerIds, (id) => [allocation.getWordCount(id)]);
    // After a first line, a beginner leaves one line for each of the role's other readers.
    const openLines = soloLines.filter((other) => other.roleId === line.roleId && !allocation.isAssigned(other));
    const hasSpareLine = openLines.length > candidateIdsByRoleId[line.roleId].length;
    if (hasSpareLine || allocation.getWordCount(beginnerId) === 0) allocation.assignLines([line], [beginnerId]);
  }

  const evenShare = sumWords(soloLines) / filterByLevel(readers, 'beginner', 'confident', 'adult').length;
  for (const line of listEasySentences(soloLines, script.lines)) {
    assignToEligibleBeginner(line, (id) => allocation.getWordCount(id) <= evenShare && !readsAdjacentRole(id, line));
  }
  for (const line of listFallbackLines(soloLines))
    assignToEligibleBeginner(line, (id) => allocation.getWordCount(id) === 0);
}

/** Assigns `turns` in reading order, so that each reader's turns are spread over the chapter. */
function allocateTurns(context: AllocationContext, turns: LineGroup[], evenShare: number): void {
  const { allocation, candidateIdsByRoleId, lines, readers, script } = context;
  const replies = listReplies(script, lines);
  const adultIds = listIds(filterByLevel(readers, 'adult'));
  const hasNonReader = filterByLevel(readers, 'nonReader').length > 0;
  const turnWordCounts = new Counter();
  const previousIdsByRoleId = new Map<string, string[]>();

  for (const turn of turns) {
    const { roleId } = turn[0];
    const previousIds = previousIdsByRoleId.get(roleId) ?? [];
    const partnerIds = replies
      .filter((pair) => pair.some((line) => turn.includes(line)))
      .flatMap((pair) => pair.flatMap((line) => allocation.getReaderIds(line)));
    const neighborIds = lines
      .filter((line) => turn.some((turnLine) => Math.abs(turnLine.index - line.index) === 1))
      .flatMap((line) => allocation.getReaderIds(line));
    const needsAdult = hasNonReader && turn.some((line) => line.echo);
    const wordCount = sumWords(turn);

    const readerId = findMinBy(candidateIdsByRoleId[roleId], (id) => {
      const remainingWords = evenShare - allocation.getWordCount(id);
      const hasHadTurn = previousIds.includes(id);
      const isOverQuota = hasHadTurn && remainingWords < wordCount / 2;
      const usedQuotaFraction = turnWordCounts.get(id) / Math.max(1, turnWordCounts.get(id) + remainingWords);
      return [
        Number(partnerIds.includes(id)),
        Number(isOverQuota),
        Number(needsAdult && !adultIds.includes(id)),
        Number(neighborIds.includes(id)),
        Number(hasHadTurn),
        usedQuotaFraction,
      ];
    });
    allocation.assignLines(turn, [readerId]);
    turnWordCounts.add(readerId, wordCount);
    previousIdsByRoleId.set(roleId, [...previousIds, readerId]);
  }
}

function allocateSharedLines(context: AllocationContext, sharedLines: MeasuredLine[]): void {
  const { allocation, readerIds, script } = context;
  const assignedWordCount = sumBy(readerIds, (readerId) => allocation.getWordCount(readerId));
  const evenShare = (assignedWordCount + sumWords(sharedLines)) / readerIds.length;
  const sentences = groupIntoSentences(sharedLines, script.lines);
  const turns = groupIntoTurns(sentences, Math.min(MAX_TURN_WORDS, evenShare / 2));
  const singleLines = sharedLines.map((line) => [line]);
  allocateTurns(context, turns, evenShare);

  // Coarse to fine: a sentence is split only where whole turns and sentences cannot meet the bound.
  rebalanceGroups(context, turns, TURN_TOLERANCE);
  rebalanceGroups(context, sentences, REPAIR_TOLERANCE);
  rebalanceGroups(context, singleLines, REPAIR_TOLERANCE);
}

/** Chooses readers, within `cast`, for each of `regularLines` (lines that are not sensitive) except crowd lines. */
export function allocateLines({ script, readers }: CastingInput, cast: Cast, regularLines: MeasuredLine[]): Allocation {
  const lines = regularLines.filter((line) => !isCrowdLine(cast, line));
  const roleIds = [...new Set(lines.flatMap((line) => line.roleIds))];
  const candidateIdsByRoleId = Object.fromEntries(
    roleIds.map((roleId) => [roleId, listIds(listTurnReaders(readers, cast[roleId]))]),
  );
  const allocation = new Allocation();
  // A beginner's own small role is left out of the even share, which it would lower for everyone else.
  const primaryIds = listIds(listPrimaryReaders(readers));
  const balancedIds = Object.values(candidateIdsByRoleId).filter(
    (ids) => ids.length > 1 || primaryIds.includes(ids[0]),
  );
  const readerIds = [...new Set(balancedIds.flat())];
  const context: AllocationContext = { allocation, candidateIdsByRoleId, cast, lines, readerIds, readers, script };

  const soloLines = lines.filter((line) => line.roleIds.length === 1);
  allocateBeginnerLines(context, soloLines);
  for (const line of soloLines) {
    const candidateIds = candidateIdsByRoleId[line.roleId];
    if (candidateIds.length === 1 && !allocation.isAssigned(line)) allocation.assignLines([line], candidateIds);
  }
  for (const line of lines) if (line.roleIds.length > 1) allocateJointLine(context, line);
  allocateSharedLines(
    context,
    soloLines.filter((line) => !allocation.isAssigned(line)),
  );
  return allocation;
}
