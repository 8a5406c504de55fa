// The checks that the export's schema cannot express. Each function returns its first problem, or null.
import type { FamilyExport } from '../../types/backup';
import { getLineReaderIds, listPerformedLineIndexes } from '../casting';
import { collectIds, sumBy } from '../collections';
import { areNamesDistinct, validateFamilyName, validateMemberName } from '../names';

type Check = [isValid: boolean, problem: string];
type ExportedSession = FamilyExport['sessions'][number];
type ExportedPlan = FamilyExport['sessionPlans'][number];

/** Over all plans of a file. It bounds the time that checking their names takes. */
export const MAX_PLANNED_GUESTS = 20_000;

function findFailedCheck(checks: readonly Check[]): string | null {
  return checks.find(([isValid]) => !isValid)?.[1] ?? null;
}

function areUnique(keys: readonly string[]): boolean {
  return new Set(keys).size === keys.length;
}

function areValidDistinctNames(readers: readonly { name: string }[]): boolean {
  const names = readers.map(({ name }) => name);
  return names.every((name) => validateMemberName(name) === null) && areNamesDistinct(names);
}

function findFamilyProblem({ family, members }: FamilyExport, maxActiveMembers: number): string | null {
  const activeMembers = members.filter(({ archived }) => !archived);
  if (activeMembers.length === 0 || activeMembers.length > maxActiveMembers) {
    return `members must hold 1 to ${maxActiveMembers} active members, got ${activeMembers.length}`;
  }
  return findFailedCheck([
    [validateFamilyName(family.name) === null, 'family.name is empty or too long'],
    [family.streakCurrent <= family.streakLongest, 'family.streakCurrent is above streakLongest'],
    [members.every(({ name }) => validateMemberName(name) === null), 'members holds an empty or too long name'],
    [areValidDistinctNames(activeMembers), 'members holds two active members with one name'],
  ]);
}

function findDuplicateKey(data: FamilyExport): string | null {
  const keysByField = {
    members: data.members.map(({ id }) => id),
    sessions: data.sessions.map(({ id }) => id),
    sessionPlans: data.sessionPlans.map(({ sessionId }) => sessionId),
    lineReads: data.lineReads.map((lineRead) => lineRead.join()),
    pointEntries: data.pointEntries.map(([memberId, date]) => memberId + date),
    daysRead: data.daysRead.map(({ date }) => date),
    chapterProgress: data.chapterProgress.map(({ bookId, chapter }) => bookId + chapter),
    unlocks: data.unlocks.map(({ itemId }) => itemId),
    achievements: data.achievements.map(({ id, memberId }) => `${id} ${memberId}`),
    gameResults: listGameIds(data),
    gameScores: data.gameScores.map(({ gameResultId, memberId }) => gameResultId + memberId),
    gamesInProgress: data.gamesInProgress.map(({ gameType }) => gameType),
    askedQuestions: data.askedQuestions.map(({ gameType, questionId }) => `${gameType} ${questionId}`),
  };
  return findFailedCheck(
    Object.entries(keysByField).map(([field, keys]) => [areUnique(keys), `${field} holds a duplicate key`]),
  );
}

function findBrokenReference(data: FamilyExport): string | null {
  const [memberIds, sessionIds, gameIds] = [data.members, data.sessions, data.gameResults].map(collectIds);
  const isMember = (id: string | null): boolean => id === null || memberIds.has(id);
  const isSession = (id: string | null): boolean => id === null || sessionIds.has(id);
  const scoredGameIds = new Set(data.gameScores.map(({ gameResultId }) => gameResultId));
  const validityByField = {
    sessionPlans: data.sessionPlans.every(
      ({ sessionId, setup }) => isSession(sessionId) && setup.memberIds.every(isMember),
    ),
    lineReads: data.lineReads.every(([sessionId, , , memberId]) => isSession(sessionId) && isMember(memberId)),
    pointEntries: data.pointEntries.every(([memberId]) => isMember(memberId)),
    unlocks: data.unlocks.every(({ sessionId, memberId }) => isSession(sessionId) && isMember(memberId)),
    achievements: data.achievements.every(({ sessionId, memberId }) => isSession(sessionId) && isMember(memberId)),
    gameResults: data.gameResults.every(({ id }) => scoredGameIds.has(id)),
    gameScores: data.gameScores.every(({ gameResultId, memberId }) => gameIds.has(gameResultId) && isMember(memberId)),
  };
  return findFailedCheck(
    Object.entries(validityByField).map(([field, isValid]) => [isValid, `${field} refers to a missing record`]),
  );
}

function findPlanProblem(
  session: ExportedSession,
  { setup, script, plan, tally, summary }: ExportedPlan,
): string | null {
  const presentIds = [...setup.memberIds, ...setup.guests.map(({ id }) => id)];
  const presentIdSet = new Set(presentIds);
  const arePresent = (readerIds: string[]): boolean => readerIds.every((id) => presentIdSet.has(id));
  const performedIndexes = listPerformedLineIndexes(plan);
  // A line that has counted may name a reader who has since left. Any later line awards points to its readers.
  // The readers of an `everyone` line are `plan.readerIds`, which is checked once.
  const upcomingReaderIds = performedIndexes
    .filter((lineIndex) => lineIndex > tally.furthestLine && plan.lines[lineIndex].kind !== 'everyone')
    .flatMap((lineIndex) => getLineReaderIds(plan, lineIndex));
  const highestIndex = Math.max(session.currentLine, tally.furthestLine, setup.options.startLineIndex);
  return findFailedCheck([
    [areUnique(presentIds), 'setup holds a duplicate reader id'],
    [areValidDistinctNames(setup.guests), 'setup.guests holds an invalid name'],
    [arePresent(plan.readerIds) && arePresent(upcomingReaderIds), 'plan names an absent reader'],
    [performedIndexes.length > 0, 'plan has no performed line'],
    [plan.lines.length === script.lineVerses.length, 'plan.lines and script.lineVerses differ in length'],
    [highestIndex < plan.lines.length, `line index ${highestIndex} is out of range`],
    [(summary !== null) === (session.state === 'completed'), `summary contradicts state "${session.state}"`],
  ]);
}

function findSessionProblem({ sessions, sessionPlans, lineReads }: FamilyExport): string | null {
  if (sumBy(sessionPlans, ({ setup }) => setup.guests.length) > MAX_PLANNED_GUESTS) {
    return `sessionPlans holds more than ${MAX_PLANNED_GUESTS} guests`;
  }
  const plansBySessionId = new Map(sessionPlans.map((plan) => [plan.sessionId, plan]));
  for (const session of sessions) {
    const plan = plansBySessionId.get(session.id);
    const problem = plan && findPlanProblem(session, plan);
    if (problem) return `Session ${session.id}: ${problem}`;
  }

  // A read ahead of the tally would collide with the row that the next move inserts.
  function hasCounted([sessionId, revision, lineIndex]: FamilyExport['lineReads'][number]): boolean {
    const plan = plansBySessionId.get(sessionId);
    if (!plan || revision < plan.script.revision) return true;
    return revision === plan.script.revision && lineIndex <= plan.tally.furthestLine;
  }

  const openSessions = sessions.filter(({ state }) => state === 'performing' || state === 'paused');
  return findFailedCheck([
    [openSessions.length <= 1, `sessions holds ${openSessions.length} open sessions`],
    [openSessions.every(({ id }) => plansBySessionId.has(id)), 'The open session has no plan'],
    [
      sessions.every(({ state, completedAt }) => (completedAt !== null) === (state === 'completed')),
      'sessions holds a completedAt that contradicts its state',
    ],
    [lineReads.every(hasCounted), 'lineReads holds a line after tally.furthestLine'],
  ]);
}

/** The ids of the results, and of the games in progress, which become results. */
export function listGameIds({ gameResults, gamesInProgress }: FamilyExport): string[] {
  return [...gameResults.map(({ id }) => id), ...gamesInProgress.map(({ state }) => state.id)];
}

export function findExportProblem(data: FamilyExport, maxActiveMembers: number): string | null {
  return (
    findFamilyProblem(data, maxActiveMembers) ??
    findDuplicateKey(data) ??
    findBrokenReference(data) ??
    findSessionProblem(data)
  );
}
