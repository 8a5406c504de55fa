import {
  autoAssignCast,
  buildReadingPlan,
  filterCastReaders,
  listIds,
  listUnassignedRoleIds,
  needsPassageDecision,
  recastFromLine,
} from '../../rules/casting';
import { listLineVerses, mapLineIndex } from '../../rules/lineMapping';
import type { Cast, CastingInput } from '../../types/casting';
import { selectActiveMembers } from '../family/memberStore';
import type { SessionContext } from './lineRecording';
import { loadCastingInput } from './participants';
import { saveSessionPlan } from './sessionStore';

/** When nobody present may read the sensitive passages, they are skipped rather than given to a child. */
async function loadSafeCastingInput({
  transaction,
  stored: { session, setup },
  text,
}: SessionContext): Promise<CastingInput> {
  const input = await loadCastingInput(transaction, session.familyId, setup, text);
  if (needsPassageDecision(input)) setup.options = { ...setup.options, passagePolicy: { mode: 'skip' } };
  return { ...input, options: setup.options };
}

/**
 * Divides the lines from the current one on among the readers of `stored.setup`. A complete `requestedCast` that
 * differs from the session's is the host's choice and applies unchanged; any other is rebalanced.
 */
export async function recastSession(context: SessionContext, requestedCast: Cast): Promise<void> {
  const { transaction, stored } = context;
  const input = await loadSafeCastingInput(context);
  const { currentLine, assignments } = stored.session;
  const remainderInput = { ...input, options: { ...input.options, startLineIndex: currentLine } };
  const isChosenByHost =
    JSON.stringify(requestedCast) !== JSON.stringify(assignments) &&
    listUnassignedRoleIds(remainderInput, requestedCast).length === 0;

  const rebalanced = recastFromLine(input, requestedCast, stored.plan, currentLine);
  const remainderPlan = isChosenByHost ? buildReadingPlan(remainderInput, requestedCast) : rebalanced.plan;
  const lines = [...rebalanced.plan.lines.slice(0, currentLine), ...remainderPlan.lines.slice(currentLine)];
  stored.session.assignments = isChosenByHost ? requestedCast : rebalanced.cast;
  stored.plan = { ...remainderPlan, lines };
  await saveSessionPlan(transaction, stored);
}

/** Resolves to true when it removed a member. If nobody is left, every active member takes part. */
async function removeArchivedReaders({ transaction, stored: { session, setup } }: SessionContext): Promise<boolean> {
  const activeIds = (await selectActiveMembers(transaction, session.familyId)).map((member) => member.id);
  const remainingIds = setup.memberIds.filter((memberId) => activeIds.includes(memberId));
  if (remainingIds.length === setup.memberIds.length) return false;
  setup.memberIds = remainingIds.length > 0 ? remainingIds : activeIds;
  return true;
}

/** Recasts when a reader was archived, or given another reading level, after the plan was built. */
export async function recastChangedReaders(context: SessionContext): Promise<void> {
  const { session, plan } = context.stored;
  const hasLostReader = await removeArchivedReaders(context);
  const { readers } = await loadSafeCastingInput(context);
  const unchangedReaders = readers.filter(({ id, level }) => level === plan.readerLevels[id]);
  if (!hasLostReader && unchangedReaders.length === readers.length) return;
  session.assignments = filterCastReaders(session.assignments, listIds(unchangedReaders));
  await recastSession(context, session.assignments);
}

/** Moves a session onto the installed version of its chapter, at the same verse and with the same cast. */
export async function migrateSessionScript(context: SessionContext, packSha256: string): Promise<void> {
  const { transaction, stored, text } = context;
  const { session, setup, script, tally } = stored;
  const lineVerses = listLineVerses(text.lines);
  const mapIndex = (lineIndex: number): number => mapLineIndex(script.lineVerses, lineVerses, lineIndex);
  session.currentLine = mapIndex(session.currentLine);
  tally.furthestLine = mapIndex(tally.furthestLine);
  setup.options.startLineIndex = mapIndex(setup.options.startLineIndex);
  stored.script = { packSha256, revision: script.revision + 1, lineVerses };

  const hasLostReader = await removeArchivedReaders(context);
  const input = await loadSafeCastingInput(context);
  if (hasLostReader || listUnassignedRoleIds(input, session.assignments).length > 0) {
    session.assignments = autoAssignCast(input, session.assignments);
  }
  stored.plan = buildReadingPlan(input, session.assignments);
  await saveSessionPlan(transaction, stored);
}
