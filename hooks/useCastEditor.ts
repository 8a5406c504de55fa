import { useMemo, useState } from 'react';
import { useActiveFamily } from '../providers/FamilyContext';
import { buildReadingPlan, listRoleParts, listUnassignedRoleIds } from '../rules/casting';
import {
  assignDraftRole,
  autoAssignDraft,
  createDraftInput,
  updateDraftSetup,
  type CastDraft,
  type DraftInput,
} from '../rules/casting/draft';
import type {
  CastingHistory,
  CastingOptions,
  ChapterScript,
  ReadingPlan,
  RoleAssignment,
  RolePart,
} from '../types/casting';
import type { CastSetup } from '../types/reading';
import type { SessionSetup } from '../types/records';

export interface CastEditor {
  setup: CastSetup;
  isDirty: boolean;
  input: DraftInput;
  parts: RolePart[];
  unassignedParts: RolePart[];
  /** Null until every role has a reader who is present. */
  plan: ReadingPlan | null;
  assignRole: (roleId: string, assignment: RoleAssignment) => void;
  autoAssign: () => void;
  updateSetup: (changes: Partial<SessionSetup>) => void;
  updateOptions: (changes: Partial<CastingOptions>) => void;
}

/** The state behind Role Assignment and the mid-reading recast. */
export function useCastEditor(script: ChapterScript, history: CastingHistory, initialDraft: CastDraft): CastEditor {
  const { members } = useActiveFamily();
  const [originalDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(originalDraft);

  return useMemo(() => {
    const context = { script, members, history };
    const { setup } = draft;
    const input = createDraftInput(context, setup);
    const parts = listRoleParts(script, setup.options);
    const unassignedRoleIds = listUnassignedRoleIds(input, setup.cast);
    const updateSetup = (changes: Partial<SessionSetup>): void => setDraft(updateDraftSetup(context, draft, changes));
    return {
      setup,
      isDirty: draft !== originalDraft,
      input,
      parts,
      unassignedParts: parts.filter(({ role }) => unassignedRoleIds.includes(role.id)),
      plan: unassignedRoleIds.length === 0 ? buildReadingPlan(input, setup.cast) : null,
      assignRole: (roleId, assignment) => setDraft(assignDraftRole(draft, roleId, assignment)),
      autoAssign: () => setDraft(autoAssignDraft(context, draft)),
      updateSetup,
      updateOptions: (changes) => updateSetup({ options: { ...setup.options, ...changes } }),
    };
  }, [draft, history, members, originalDraft, script]);
}
