import { describe, expect, it } from 'vitest';
import { buildReadingPlan, needsPassageDecision, recastFromLine } from '../../rules/casting';
import { createInput, createReaders, createScript, listKinds } from './fixtures';

const script = createScript(
  [
    ['narrator', 10],
    ['narrator', 10],
    ['lot', 10],
    ['crowd', 10],
    ['narrator', 10],
  ],
  ['2-4'],
);
const children = createReaders({ mira: 'confident', sam: 'confident' });
const family = [...children, { id: 'mom', level: 'adult' }];
const cast = { narrator: ['sam'], lot: ['mira'], crowd: 'everyone' };

describe('sensitive passages', () => {
  it('go to an adult, whoever holds their roles', () => {
    const plan = buildReadingPlan(createInput(script, family), cast);
    expect(plan.lines.slice(1, 4)).toEqual(Array(3).fill({ kind: 'spoken', readerIds: ['mom'], isSensitive: true }));
  });

  it('go to the reader whom the host chose', () => {
    const plan = buildReadingPlan(
      createInput(script, children, { passagePolicy: { mode: 'reader', readerId: 'mira' } }),
      cast,
    );
    expect(plan.lines[1]).toEqual({ kind: 'spoken', readerIds: ['mira'], isSensitive: true });
  });

  it('are replaced by one summary from the Narrator when skipped', () => {
    const plan = buildReadingPlan(createInput(script, family, { passagePolicy: { mode: 'skip' } }), cast);
    expect(plan.lines.slice(1, 4)).toEqual([
      { kind: 'summary', readerIds: ['sam'], summary: 'Summary 2-4.' },
      { kind: 'skipped' },
      { kind: 'skipped' },
    ]);
  });

  it('are skipped from the current line when the only adult leaves', () => {
    const plan = buildReadingPlan(createInput(script, family), cast);
    const recast = recastFromLine(createInput(script, children), cast, plan, 2);
    expect(listKinds(recast.plan).slice(2)).toEqual(['summary', 'skipped', 'spoken']);
  });
});

describe('needsPassageDecision', () => {
  it.each([
    ['no adult is present', true, children, {}],
    ['the chosen reader is absent', true, family, { passagePolicy: { mode: 'reader', readerId: 'dad' } }],
    ['an adult is present', false, family, {}],
    ['the host chose to skip', false, children, { passagePolicy: { mode: 'skip' } }],
    ['the reading starts after the passage', false, children, { startLineIndex: 4 }],
  ])('when %s returns %s', (_, expected, readers, options) => {
    expect(needsPassageDecision(createInput(script, readers, options))).toBe(expected);
  });
});
