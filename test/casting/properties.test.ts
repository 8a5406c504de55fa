import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  autoAssignCast,
  buildReadingPlan,
  computeReaderShares,
  findLineNote,
  getLineReaderIds,
  listCoveredLineIndexes,
  listPerformedLineIndexes,
  measureFairness,
  recastFromLine,
} from '../../rules/casting';
import { buildAutoPlan, createEqualReaders, createInput, createScript, createSentence } from './fixtures';

const RUN_OPTIONS = { seed: 20270108, numRuns: 150 };
const CHAPTER_SHAPES = {
  monologue: { roleIds: ['narrator', ...Array(12).fill('god')], min: 5, max: 40 },
  'quick dialogue': { roleIds: ['narrator', 'narrator', 'ruth', 'boaz', 'god'], min: 2, max: 12 },
  'many tiny roles': { roleIds: ['narrator', 'narrator', 'crowd', ...'abcdefghijkl'], min: 3, max: 25 },
};

function generateRows({ roleIds, min, max }, minLength, fields = fc.constant({})) {
  const text = fc
    .tuple(fc.integer({ min, max }), fc.constantFrom('.', '?”', ','))
    .map((args) => createSentence(...args));
  return fc.array(fc.tuple(fc.constantFrom(...roleIds), text, fields), { minLength, maxLength: 60, size: 'max' });
}

const lineFields = fc.constantFrom(
  {},
  {},
  {},
  { cue: true },
  { echo: 'word' },
  { words: ['ephod'] },
  { withRoleIds: ['orpah'] },
);
const anyRows = fc.oneof(...Object.values(CHAPTER_SHAPES).map((shape) => generateRows(shape, 1, lineFields)));
const LEVELS = ['confident', 'adult', 'beginner', 'nonReader'];
const members = Array.from({ length: 12 }, (_, index) => ({ id: `r${index}`, level: LEVELS[index % LEVELS.length] }));
const anyReaders = fc.shuffledSubarray(members, { minLength: 1, maxLength: 9 });
const anyNoteRanges = fc.array(
  fc.tuple(fc.integer({ min: 1, max: 30 }), fc.nat(8)).map(([first, length]) => `${first}-${first + length}`),
  { maxLength: 3 },
);
const anyOptions = fc.record({
  shareLongParts: fc.boolean(),
  speakCues: fc.boolean(),
  startLineIndex: fc.oneof(fc.constant(0), fc.nat(60)),
  passagePolicy: fc.constantFrom({ mode: 'adult' }, { mode: 'skip' }, { mode: 'reader', readerId: 'r0' }),
});
const anyInput = fc.tuple(anyRows, anyNoteRanges, anyReaders, anyOptions).map(([rows, noteRanges, readers, options]) =>
  createInput(createScript(rows, noteRanges), readers, {
    ...options,
    startLineIndex: options.startLineIndex % rows.length,
  }),
);

const automaticReading = anyInput.map((input) => ({ input, plan: buildAutoPlan(input) }));
const manualReading = anyInput.chain((input) => {
  const readerIds = fc.shuffledSubarray(
    input.readers.map((reader) => reader.id),
    { minLength: 1 },
  );
  const assignment = fc.option(readerIds, { nil: 'everyone' });
  return fc
    .record(Object.fromEntries(input.script.roles.map((role) => [role.id, assignment])))
    .map((cast) => ({ input, plan: buildReadingPlan(input, cast) }));
});
const recastReading = fc.tuple(anyInput, anyReaders, fc.nat(60)).map(([previousInput, readers, lineIndex]) => {
  const cast = autoAssignCast(previousInput);
  const input = { ...previousInput, readers };
  return { input, plan: recastFromLine(input, cast, buildReadingPlan(previousInput, cast), lineIndex).plan };
});

describe.each([
  ['an automatic cast', automaticReading],
  ['a manual cast', manualReading],
  ['a recast', recastReading],
])('the plan of %s', (_, anyReading) => {
  const assertProperty = (predicate) => fc.assert(fc.property(anyReading, predicate), RUN_OPTIONS);

  it('gives every performed line distinct readers who are present', () => {
    assertProperty(({ input, plan }) => {
      const presentIds = input.readers.map((reader) => reader.id);
      for (const index of listPerformedLineIndexes(plan)) {
        const readerIds = getLineReaderIds(plan, index);
        expect(readerIds.length).toBeGreaterThan(0);
        expect(presentIds.filter((id) => readerIds.includes(id))).toHaveLength(readerIds.length);
      }
    });
  });

  it('covers the unlocks of each line from startLineIndex exactly once', () => {
    assertProperty(({ input, plan }) => {
      const coveredIndexes = listPerformedLineIndexes(plan).flatMap((index) => listCoveredLineIndexes(plan, index));
      const expectedIndexes = input.script.lines.slice(input.options.startLineIndex).map((line) => line.index);
      expect(coveredIndexes.sort((first, second) => first - second)).toEqual(expectedIndexes);
    });
  });

  it('gives sensitive text only to a reader whom the policy allows', () => {
    assertProperty(({ input: { script, readers, options }, plan }) => {
      const adultIds = readers.filter((reader) => reader.level === 'adult').map((reader) => reader.id);
      const allowedIds = { adult: adultIds, reader: ['r0'], skip: [] }[options.passagePolicy.mode];
      for (const { index } of script.lines.filter((line) => findLineNote(script.notes, line))) {
        if (!['spoken', 'everyone'].includes(plan.lines[index].kind)) continue;
        expect(plan.lines[index].isSensitive).toBe(true);
        expect(allowedIds).toEqual(expect.arrayContaining(getLineReaderIds(plan, index)));
      }
    });
  });

  it('survives a JSON round trip', () => {
    assertProperty(({ plan }) => {
      expect(JSON.parse(JSON.stringify(plan))).toStrictEqual(plan);
    });
  });
});

it('includes every beginner and non-reader when any regular line is spoken', () => {
  fc.assert(
    fc.property(automaticReading, ({ input: { script, readers }, plan }) => {
      fc.pre(measureFairness(script, plan).lineCount > 0);
      const childShares = computeReaderShares(script, plan).filter((_, index) =>
        ['beginner', 'nonReader'].includes(readers[index].level),
      );
      expect(childShares.filter((share) => share.lineCount === 0)).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

describe.each(Object.entries(CHAPTER_SHAPES))('equal readers of %s', (_, shape) => {
  function measureRows(rows, readerCount) {
    const script = createScript(rows);
    return measureFairness(script, buildAutoPlan(createInput(script, createEqualReaders(readerCount))));
  }

  it('read 0.4 to 1.6 times an even share when they are 2 to 6', () => {
    fc.assert(
      fc.property(generateRows(shape, 4), fc.integer({ min: 2, max: 6 }), (rows, readerCount) => {
        const fairness = measureRows(rows, readerCount);
        const wordCounts = rows.filter(([roleId]) => roleId !== 'crowd').map(([, text]) => text.split(' ').length);
        const evenShare = wordCounts.reduce((sum, wordCount) => sum + wordCount, 0) / readerCount;
        // A line cannot be divided, so one far above an even share can make the bound unreachable.
        fc.pre(fairness.lineCount >= 2 * readerCount && Math.max(...wordCounts) <= 1.5 * evenShare);
        expect(fairness.minShareRatio).toBeGreaterThanOrEqual(0.4);
        expect(fairness.maxShareRatio).toBeLessThanOrEqual(1.6);
      }),
      RUN_OPTIONS,
    );
  });

  it('are silent only when there are fewer lines than readers', () => {
    fc.assert(
      fc.property(generateRows(shape, 1), fc.integer({ min: 2, max: 40 }), (rows, readerCount) => {
        const { silentReaderCount, lineCount } = measureRows(rows, readerCount);
        expect(silentReaderCount).toBe(Math.max(0, readerCount - lineCount));
      }),
      RUN_OPTIONS,
    );
  });
});
