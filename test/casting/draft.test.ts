import { describe, expect, it } from 'vitest';
import { DEFAULT_CASTING_OPTIONS, listUnassignedRoleIds } from '../../rules/casting';
import {
  assignDraftRole,
  autoAssignDraft,
  createDraftInput,
  createRecastDraft,
  createRecastSetup,
  updateDraftSetup,
} from '../../rules/casting/draft';
import { createUnassignedSetup } from '../../rules/defaultCast';
import { createReaders, createScript, repeatRows } from './fixtures';

const script = createScript([['orpah', 20], ...repeatRows(4, ['narrator', 20], ['ruth', 20], ['boaz', 20])]);
const members = createReaders({ mom: 'adult', dad: 'adult', mira: 'confident' });
const context = { script, members, history: {} };
const emptyDraft = { setup: createUnassignedSetup(members, DEFAULT_CASTING_OPTIONS), pinnedCast: null };
const autoDraft = autoAssignDraft(context, emptyDraft);

const listUnassigned = ({ setup }) => listUnassignedRoleIds(createDraftInput(context, setup), setup.cast);
const listCastIds = ({ setup }) => [...new Set(Object.values(setup.cast).flat())].sort();

describe('autoAssignDraft', () => {
  it.each(['mom', 'dad', 'mira'])('completes a partial cast around the pick of %s', (readerId) => {
    const draft = autoAssignDraft(context, assignDraftRole(emptyDraft, 'ruth', [readerId]));
    expect(draft.setup.cast.ruth).toEqual([readerId]);
    expect(listUnassigned(draft)).toEqual([]);
  });

  it('replaces a complete manual cast', () => {
    const manualDraft = assignDraftRole(autoDraft, 'ruth', 'everyone');
    expect(autoAssignDraft(context, manualDraft).setup.cast).toEqual(autoDraft.setup.cast);
  });
});

describe('updateDraftSetup', () => {
  it('recomputes an auto-assigned cast for those present', () => {
    const draft = updateDraftSetup(context, autoDraft, {
      memberIds: ['mom'],
      guests: [{ id: 'teta', level: 'adult' }],
    });
    expect(listCastIds(draft)).toEqual(['mom', 'teta']);
  });

  it('unassigns the manual role of an absent member', () => {
    const manualDraft = assignDraftRole(assignDraftRole(emptyDraft, 'ruth', ['mira']), 'boaz', ['dad']);
    const draft = updateDraftSetup(context, manualDraft, { memberIds: ['mom', 'mira'] });
    expect(draft.setup.cast).toEqual({ ruth: ['mira'], boaz: [] });
  });

  it('leaves every role unassigned while nobody is present', () => {
    expect(listUnassigned(updateDraftSetup(context, autoDraft, { memberIds: [] }))).toHaveLength(4);
  });

  it('keeps memberIds in the order of the family', () => {
    expect(updateDraftSetup(context, emptyDraft, { memberIds: ['mira', 'mom'] }).setup.memberIds).toEqual([
      'mom',
      'mira',
    ]);
  });
});

describe('createRecastSetup', () => {
  const reading = { session: { currentLine: 4, assignments: autoDraft.setup.cast }, setup: autoDraft.setup };
  const setup = createRecastSetup(reading, autoAssignDraft(context, createRecastDraft(reading)).setup);

  it('keeps the startLineIndex of the reading', () => {
    expect(setup.options.startLineIndex).toBe(0);
  });

  it('keeps the readers of roles that have finished speaking', () => {
    expect(setup.cast.orpah).toEqual(autoDraft.setup.cast.orpah);
  });
});
