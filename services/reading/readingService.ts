import {
  buildReadingPlan,
  findFirstLineIndex,
  findNextLineIndex,
  findPreviousLineIndex,
  listUnassignedRoleIds,
  needsPassageDecision,
} from '../../rules/casting';
import { isSceneEnd } from '../../rules/lineCounting';
import { listLineVerses } from '../../rules/lineMapping';
import type { ReadingPlan } from '../../types/casting';
import type { LineResult, OpenSessionOptions, Reading } from '../../types/reading';
import type { ReadingService } from '../../types/services';
import type { BookTargetsLoader } from '../achievements/bookTargets';
import type { Transaction } from '../database/database';
import type { ChapterLoader } from '../packs/contentService';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { recordCasting, selectCastingHistory } from './castingHistoryStore';
import { moveToLine } from './lineMovement';
import type { SessionContext } from './lineRecording';
import { loadCastingInput, normalizeSetup, selectParticipants } from './participants';
import { migrateSessionScript, recastChangedReaders, recastSession } from './replanning';
import {
  insertSession,
  saveSessionPosition,
  selectOpenSession,
  selectResumableSessions,
  selectStoredSession,
  type StoredSession,
} from './sessionStore';

async function abandonOpenSession(
  transaction: Transaction,
  familyId: string,
  options?: OpenSessionOptions,
): Promise<void> {
  const openSession = await selectOpenSession(transaction, familyId);
  if (!openSession) return;
  if (!options?.abandonOpenSession)
    throw new ServiceError('openSessionExists', `Session ${openSession.id} is still open`);
  await transaction.run(`UPDATE sessions SET state = 'abandoned' WHERE id = ?`, [openSession.id]);
}

/** Counts the current line if it has not counted yet, and returns what the stage shows. */
async function openCurrentLine(context: SessionContext): Promise<Reading & LineResult> {
  const { transaction, stored, text } = context;
  const { session, setup, plan } = stored;
  const result = await moveToLine(context, session.currentLine);
  return {
    ...result,
    text,
    setup,
    plan,
    scriptRevision: stored.script.revision,
    participants: await selectParticipants(transaction, session.familyId, setup.guests),
  };
}

export function createReadingService(
  { adapters, database }: ServiceContext,
  loadInstalledChapter: ChapterLoader,
  loadBookTargets: BookTargetsLoader,
): ReadingService {
  const { clock, crypto } = adapters;

  function updateSession<Result>(
    sessionId: string,
    operation: (context: SessionContext) => Promise<Result>,
  ): Promise<Result> {
    return database.runTransaction(async (transaction) => {
      const stored = await selectStoredSession(transaction, sessionId);
      const { text, packSha256 } = await loadInstalledChapter(transaction, stored.session);
      const context = { transaction, clock, stored, text, loadBookTargets };
      // An import cannot check a plan's length, because the book need not be installed then.
      const isPlanCurrent = packSha256 === stored.script.packSha256 && stored.plan.lines.length === text.lines.length;
      if (!isPlanCurrent) await migrateSessionScript(context, packSha256);
      return operation(context);
    });
  }

  function moveByOneLine(
    sessionId: string,
    findLineIndex: (plan: ReadingPlan, lineIndex: number) => number | null,
  ): Promise<LineResult> {
    return updateSession(sessionId, (context) => {
      const { plan, session } = context.stored;
      return moveToLine(context, findLineIndex(plan, session.currentLine) ?? session.currentLine);
    });
  }

  return {
    getOpenSession: (familyId) => selectOpenSession(database, familyId),
    listResumableSessions: (familyId) => selectResumableSessions(database, familyId),
    getCastingHistory: (familyId) => selectCastingHistory(database, familyId),

    startReading: (input, options) =>
      database.runTransaction(async (transaction) => {
        const { familyId, bookId, chapter, cast } = input;
        const { text, packSha256 } = await loadInstalledChapter(transaction, input);
        const castingInput = await loadCastingInput(transaction, familyId, input, text);
        const unassignedRoleIds = listUnassignedRoleIds(castingInput, cast);
        if (unassignedRoleIds.length > 0)
          throw new ServiceError('castIncomplete', `Roles without a reader: ${unassignedRoleIds}`);
        if (needsPassageDecision(castingInput))
          throw new ServiceError('castIncomplete', 'passagePolicy names no present reader');
        await abandonOpenSession(transaction, familyId, options);

        const plan = buildReadingPlan(castingInput, cast);
        const stored: StoredSession = {
          session: {
            id: crypto.createId(),
            familyId,
            bookId,
            chapter,
            assignments: cast,
            currentLine: findFirstLineIndex(plan),
            state: 'performing',
            startedAt: clock.getNow().toISOString(),
            completedAt: null,
            tvMode: false,
          },
          setup: normalizeSetup(input),
          plan,
          script: { packSha256, revision: 0, lineVerses: listLineVerses(text.lines) },
          tally: { furthestLine: -1, guestReads: {}, narratorIds: [] },
          summary: null,
        };
        await insertSession(transaction, stored);
        await recordCasting(transaction, stored, text, clock.getNow());
        transaction.emitOnCommit('session');
        return openCurrentLine({ transaction, clock, stored, text, loadBookTargets });
      }),

    resumeReading: (sessionId, options) =>
      updateSession(sessionId, async (context) => {
        const { session } = context.stored;
        if (options?.familyId !== undefined && options.familyId !== session.familyId) {
          throw new ServiceError('notFound', `Session ${sessionId} does not belong to family ${options.familyId}`);
        }
        if (session.state === 'abandoned') {
          await abandonOpenSession(context.transaction, session.familyId, options);
          session.state = 'paused';
        }
        if (session.state !== 'completed') await recastChangedReaders(context);
        return openCurrentLine(context);
      }),

    moveToLine: (sessionId, lineIndex, scriptRevision) =>
      updateSession(sessionId, (context) => {
        const { revision } = context.stored.script;
        if (scriptRevision !== undefined && scriptRevision !== revision) {
          throw new ServiceError('scriptChanged', `scriptRevision is ${scriptRevision}, expected ${revision}`);
        }
        return moveToLine(context, lineIndex);
      }),

    moveToNextLine: (sessionId) => moveByOneLine(sessionId, findNextLineIndex),
    moveToPreviousLine: (sessionId) => moveByOneLine(sessionId, findPreviousLineIndex),

    pauseReading: (sessionId) =>
      database.runTransaction(async (transaction) => {
        await transaction.run(`UPDATE sessions SET state = 'paused' WHERE id = ? AND state = 'performing'`, [
          sessionId,
        ]);
        transaction.emitOnCommit('session', 'family', 'progress');
      }),

    stopAtSceneEnd: (sessionId) =>
      updateSession(sessionId, async ({ transaction, stored, text }) => {
        const { session, plan } = stored;
        if (session.state === 'performing') {
          const nextIndex = findNextLineIndex(plan, session.currentLine);
          if (nextIndex !== null && isSceneEnd(text.lines, plan, session.currentLine)) session.currentLine = nextIndex;
          session.state = 'paused';
        }
        await saveSessionPosition(transaction, stored);
        transaction.emitOnCommit('session', 'family', 'progress');
      }),

    recastReading: (sessionId, setup) =>
      updateSession(sessionId, async (context) => {
        context.stored.setup = normalizeSetup(setup);
        await recastSession(context, setup.cast);
        await recordCasting(context.transaction, context.stored, context.text, clock.getNow());
        return openCurrentLine(context);
      }),

    async setTvMode(sessionId, tvMode) {
      await database.runTransaction((transaction) =>
        transaction.run('UPDATE sessions SET tvMode = ? WHERE id = ?', [Number(tvMode), sessionId]),
      );
    },
  };
}
