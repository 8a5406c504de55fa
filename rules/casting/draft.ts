import type { Cast, CastingHistory, CastingInput, ChapterScript, RoleAssignment } from '../../types/casting';
import type { CastSetup, Reading } from '../../types/reading';
import type { Member, Participant, SessionSetup } from '../../types/records';
import { autoAssignCast } from './autoAssign';
import { listUnassignedRoleIds } from './plan';
import { filterCastReaders, listIds } from './readers';

/** What stays constant while the host edits a draft. */
export interface DraftContext {
  script: ChapterScript;
  members: Member[];
  history: CastingHistory;
}

/** A cast that the host is still editing. */
export interface CastDraft {
  setup: CastSetup;
  /** The assignments that Auto-assign keeps when it reruns on a changed setup. Null after a manual edit: no rerun. */
  pinnedCast: Cast | null;
}

export interface DraftInput extends CastingInput {
  readers: Participant[];
}

export function createDraftInput({ script, members, history }: DraftContext, setup: SessionSetup): DraftInput {
  const readers = [
    ...members.filter(({ id }) => setup.memberIds.includes(id)).map((member) => ({ ...member, isGuest: false })),
    ...setup.guests.map((guest) => ({ ...guest, isGuest: true, archived: false })),
  ];
  return { script, readers, options: setup.options, history };
}

/** Applies `changes`. An auto-assigned cast is recomputed; a manual one only loses its absent readers. */
export function updateDraftSetup(context: DraftContext, draft: CastDraft, changes: Partial<SessionSetup>): CastDraft {
  const setup = { ...draft.setup, ...changes };
  const input = createDraftInput(context, setup);
  const cast =
    draft.pinnedCast && input.readers.length > 0
      ? autoAssignCast(input, draft.pinnedCast)
      : filterCastReaders(setup.cast, listIds(input.readers));
  // The stored plan depends on the order of `memberIds`, so it must be the order that the preview used.
  const memberIds = listIds(input.readers.filter(({ isGuest }) => !isGuest));
  return { ...draft, setup: { ...setup, memberIds, cast } };
}

export function assignDraftRole({ setup }: CastDraft, roleId: string, assignment: RoleAssignment): CastDraft {
  return { setup: { ...setup, cast: { ...setup.cast, [roleId]: assignment } }, pinnedCast: null };
}

/** Completes a partial cast around the host's picks, or replaces a complete one. */
export function autoAssignDraft(context: DraftContext, { setup }: CastDraft): CastDraft {
  const isComplete = listUnassignedRoleIds(createDraftInput(context, setup), setup.cast).length === 0;
  return updateDraftSetup(context, { setup, pinnedCast: isComplete ? {} : setup.cast }, {});
}

/** A draft of the rest of `reading`, in which those who stay keep their roles. */
export function createRecastDraft({ session, setup }: Reading): CastDraft {
  const options = { ...setup.options, startLineIndex: session.currentLine };
  return { setup: { ...setup, options, cast: session.assignments }, pinnedCast: session.assignments };
}

/** Restores what `createRecastDraft` leaves out: the starting line, and the roles that have finished speaking. */
export function createRecastSetup({ session, setup }: Reading, draftSetup: CastSetup): CastSetup {
  const options = { ...draftSetup.options, startLineIndex: setup.options.startLineIndex };
  return { ...draftSetup, options, cast: { ...session.assignments, ...draftSetup.cast } };
}

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}
