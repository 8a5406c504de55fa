import { describe, expect, it } from 'vitest';
import {
  findFirstLineIndex,
  findLastLineIndex,
  findNextLineIndex,
  findPreviousLineIndex,
  listCoveredLineIndexes,
  resolveLineIndex,
} from '../../rules/casting';
import { buildAutoPlan, createEqualReaders, createInput, createScript, listKinds } from './fixtures';

const cue = ['narrator', 'He said,', { cue: true }];
const script = createScript([cue, ['god', 10], cue, ['lot', 10], ['narrator', 10], ['narrator', 10]], ['5-6']);
const buildPlan = (options) =>
  buildAutoPlan(createInput(script, createEqualReaders(2), { passagePolicy: { mode: 'skip' }, ...options }));

describe('a plan with unspoken cues and a skipped ending', () => {
  const plan = buildPlan({ speakCues: false });

  it('starts after the opening cue', () => {
    expect(findFirstLineIndex(plan)).toBe(1);
  });

  it('ends at the summary', () => {
    expect(findLastLineIndex(plan)).toBe(4);
  });

  it('steps forward over unperformed lines', () => {
    expect([1, 3, 4].map((index) => findNextLineIndex(plan, index))).toEqual([3, 4, null]);
  });

  it('steps back over unperformed lines', () => {
    expect([4, 3, 1].map((index) => findPreviousLineIndex(plan, index))).toEqual([3, 1, null]);
  });

  it('resolves every index to a performed line', () => {
    expect([0, 1, 2, 3, 4, 5].map((index) => resolveLineIndex(plan, index))).toEqual([1, 1, 3, 3, 4, 4]);
  });

  it('attaches the unlocks of unperformed lines to a performed line', () => {
    expect([1, 3, 4].map((index) => listCoveredLineIndexes(plan, index))).toEqual([
      [0, 1],
      [2, 3],
      [4, 5],
    ]);
  });
});

describe('options', () => {
  it('speak cues by default', () => {
    expect(buildPlan({}).lines[0].kind).toBe('spoken');
  });

  it('leave out the lines before startLineIndex', () => {
    expect(listKinds(buildPlan({ startLineIndex: 2 })).slice(0, 3)).toEqual(['beforeStart', 'beforeStart', 'spoken']);
  });
});
