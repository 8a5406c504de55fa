import { describe, expect, it } from 'vitest';
import { buildReadingPlan, computeReaderShares, getLineReaderIds, recastFromLine } from '../../rules/casting';
import {
  buildAutoPlan,
  createEqualReaders,
  createInput,
  createReaders,
  createScript,
  createSentence,
  listLineIndexes,
  repeatRows,
} from './fixtures';

describe('buildReadingPlan', () => {
  it('alternates the readers of a shared role in turns of a few sentences', () => {
    const input = createInput(createScript(repeatRows(12, ['god', 20])), createEqualReaders(2));
    expect(listLineIndexes(buildReadingPlan(input, { god: ['r0', 'r1'] }), 'r0')).toEqual([0, 1, 2, 6, 7, 8]);
  });

  it('changes reader only at the end of a sentence', () => {
    const script = createScript(repeatRows(4, ['god', createSentence(35, ',')], ['god', createSentence(35, '.”')]));
    const plan = buildReadingPlan(createInput(script, createEqualReaders(2)), { god: ['r0', 'r1'] });
    expect(listLineIndexes(plan, 'r0')).toEqual([0, 1, 4, 5]);
  });

  it('does not give a reader the reply to their own speech', () => {
    const script = createScript([['moses', 5], ...repeatRows(12, ['god', 20])]);
    const plan = buildReadingPlan(createInput(script, createEqualReaders(2)), { moses: ['r0'], god: ['r0', 'r1'] });
    expect(plan.lines[1].readerIds).toEqual(['r1']);
  });

  it('names distinct readers on a joint line', () => {
    const script = createScript([...repeatRows(4, ['narrator', 20]), ['ruth', 8, { withRoleIds: ['orpah'] }]]);
    expect(buildAutoPlan(createInput(script, createEqualReaders(2))).lines[4].readerIds).toEqual(['r1', 'r0']);
  });

  it('credits a crowd line to every reader', () => {
    const plan = buildAutoPlan(createInput(createScript([['crowd', 5]]), createEqualReaders(3)));
    expect(getLineReaderIds(plan, 0)).toEqual(['r0', 'r1', 'r2']);
  });

  it('rejects a cast with an unassigned role', () => {
    const input = createInput(
      createScript([
        ['narrator', 5],
        ['god', 5],
      ]),
      createEqualReaders(1),
    );
    expect(() => buildReadingPlan(input, { narrator: ['r0'] })).toThrow('role ids: god');
  });
});

describe('beginners', () => {
  const readers = createReaders({ mom: 'adult', sam: 'beginner' });

  it('get every short line without hard words', () => {
    const hardLine = ['god', 8, { words: ['Chedorlaomer', 'Amraphel', 'Arioch'] }];
    const script = createScript(repeatRows(3, ['god', 30], ['god', 5], hardLine));
    expect(listLineIndexes(buildAutoPlan(createInput(script, readers)), 'sam')).toEqual([1, 4, 7]);
  });

  it('get the easiest line when none is easy', () => {
    const script = createScript([
      ['god', 30],
      ['god', 18],
      ['god', 20],
    ]);
    expect(listLineIndexes(buildAutoPlan(createInput(script, readers)), 'sam')).toEqual([1]);
  });

  it('get an echo when every line is too hard', () => {
    const plan = buildAutoPlan(createInput(createScript(repeatRows(3, ['god', 35])), readers));
    expect(plan.lines[0]).toMatchObject({ readerIds: ['mom'], echoReaderIds: ['sam'] });
  });
});

describe('non-readers', () => {
  const script = createScript(
    repeatRows(4, ['narrator', 20], ['narrator', 'It was very good.', { echo: 'very good' }]),
  );
  const readers = createReaders({ mom: 'adult', joy: 'nonReader' });

  it('repeat the echo of a line', () => {
    expect(buildAutoPlan(createInput(script, readers)).lines[1]).toEqual({
      kind: 'spoken',
      readerIds: ['mom'],
      echo: 'very good',
      echoReaderIds: ['joy'],
    });
  });

  it('take turns at the echoes', () => {
    const plan = buildAutoPlan(createInput(script, [...readers, { id: 'eli', level: 'nonReader' }]));
    expect(plan.lines.flatMap((line) => line.echoReaderIds ?? [])).toEqual(['joy', 'eli', 'joy', 'eli']);
  });

  it('repeat a short final clause when no line has an echo', () => {
    const plainScript = createScript([
      ['god', 20],
      ['god', 'Keep my Sabbaths. I am Yahweh.’”'],
    ]);
    expect(buildAutoPlan(createInput(plainScript, readers)).lines[1].echo).toBe('I am Yahweh');
  });

  it('echo every line of a role that the host gave them', () => {
    const input = createInput(
      createScript([
        ['narrator', 5],
        ['serpent', 20],
        ['serpent', 20],
      ]),
      readers,
    );
    const expectedLine = { readerIds: ['mom'], echoReaderIds: ['joy'] };
    expect(buildReadingPlan(input, { narrator: ['mom'], serpent: ['joy'] }).lines.slice(1)).toMatchObject([
      expectedLine,
      expectedLine,
    ]);
  });

  it('divide the lines when nobody else is present', () => {
    const plan = buildAutoPlan(createInput(script, createReaders({ joy: 'nonReader', eli: 'nonReader' })));
    expect(computeReaderShares(script, plan).map((share) => share.fraction)).toEqual([0.5, 0.5]);
  });

  it('have a share that counts only the words they repeat', () => {
    const shares = computeReaderShares(script, buildAutoPlan(createInput(script, readers)));
    expect(shares[1]).toEqual({ readerId: 'joy', lineCount: 4, wordCount: 8, fraction: 8 / 104 });
  });
});

describe('recastFromLine', () => {
  const script = createScript(repeatRows(6, ['narrator', 30], ['ruth', 8], ['boaz', 8]));
  const cast = { narrator: ['r2'], ruth: ['r0'], boaz: ['r1'] };
  const plan = buildReadingPlan(createInput(script, createEqualReaders(3)), cast);
  const recastAtMidpoint = (readerCount) =>
    recastFromLine(createInput(script, createEqualReaders(readerCount)), cast, plan, 9);

  it('gives lines to a reader who arrives', () => {
    expect(listLineIndexes(recastAtMidpoint(4).plan, 'r3')).not.toEqual([]);
  });

  it('leaves earlier lines unchanged when a reader arrives', () => {
    expect(recastAtMidpoint(4).plan.lines.slice(0, 9)).toEqual(plan.lines.slice(0, 9));
  });

  it('removes a reader who leaves from every line', () => {
    expect(listLineIndexes(recastAtMidpoint(2).plan, 'r2')).toEqual([]);
  });

  it('keeps the characters of the readers who stay', () => {
    expect(recastAtMidpoint(2).cast).toMatchObject({ ruth: ['r0'], boaz: ['r1'] });
  });
});

it('does not let a beginner announce their own character', () => {
  const script = createScript([
    ['narrator', 5],
    ['narrator', 30],
    ['narrator', 30],
    ['narrator', 'He said,'],
    ['isaac', 3],
  ]);
  const input = createInput(script, createReaders({ mom: 'adult', sam: 'beginner' }));
  expect(listLineIndexes(buildReadingPlan(input, { narrator: ['mom', 'sam'], isaac: ['sam'] }), 'sam')).toEqual([0, 4]);
});

it('gives a beginner a longer plain line rather than a list of hard names', () => {
  const nameList = ['narrator', 'Hadoram, Uzal, Diklah.', { words: ['Hadoram', 'Uzal', 'Diklah'] }];
  const script = createScript([nameList, ['narrator', 16], ['narrator', 30], ['narrator', 30]]);
  const plan = buildAutoPlan(createInput(script, createReaders({ mom: 'adult', sam: 'beginner' })));
  expect(listLineIndexes(plan, 'sam')).toEqual([1]);
});
