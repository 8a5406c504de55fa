// The benchmark reads every input. These are the ones that need the most memory for the least time.
import { expect, it } from 'vitest';
import { readWithinHeapCap } from './readers';

async function expectRefusals(readerName, expectedMessages) {
  const results = await readWithinHeapCap(readerName, Object.keys(expectedMessages));
  expect(results.map(({ code, message }) => `${code}: ${message}`)).toEqual(
    Object.values(expectedMessages).map((pattern) => expect.stringMatching(pattern)),
  );
}

it('refuses the worst indexes within the heap cap', async () => {
  await expectRefusals('index', {
    'unbounded nesting': /^corrupt: .*levels deep/,
    'unbounded empty objects': /^corrupt: .*bookId twice/,
    'every JSON limit at once': /^corrupt: .*bookId twice/,
  });
});

it('refuses the worst packs within the heap cap', async () => {
  await expectRefusals('pack', {
    'unbounded nesting': /^corrupt: .*levels deep/,
    'nested arrays': /^corrupt: .*is missing/,
    'two million entries': /^tooLarge: .*entries/,
    'entries that share their data': /^corrupt: .*overlap/,
    'an understated pack.json': /^corrupt: .*maxBytes/,
    'an understated picture': /^corrupt: .*maxBytes/,
    'a scene change on every line': /^tooLarge: The stored chapters/,
  });
});

it('refuses the worst imports within the heap cap', async () => {
  await expectRefusals('import', {
    'unbounded empty objects': /^tooLarge: .*arrays and objects/,
    'every JSON limit at once': /^damaged: .*after tally.furthestLine/,
    'crowd lines for 1,000 readers': /^damaged: .*differ in length/,
    'too many guests': /^damaged: .*guests/,
  });
});
