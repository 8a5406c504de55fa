import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isBareSpeechTag } from '../../pipeline/script/cue';
import { adaptDivineName } from '../../pipeline/script/divineName';
import { MAX_LINE_WORD_COUNT, splitPassage } from '../../pipeline/script/splitPassage';
import { verifyLines } from '../../pipeline/script/verifyLines';
import { countWords } from '../../rules/readingTime';
import { buildSampleLines, createVerses } from './sampleChapter';

describe('adaptDivineName', () => {
  it.each([
    ['Yahweh spoke.', '', 'The LORD spoke.'],
    ['He heard Yahweh’s voice.', '', 'He heard the LORD’s voice.'],
    ['He said, “Yahweh knows.”', '', 'He said, “The LORD knows.”'],
    ['Yahweh spoke.', 'When night came, ', 'the LORD spoke.'],
    ['Alas, Lord Yahweh!', '', 'Alas, Lord GOD!'],
    ['HOLY TO YAHWEH', '', 'HOLY TO THE LORD'],
    ['Yah is near.', '', 'The LORD is near.'],
  ])('reads "%s" after "%s" as "%s"', (text, precedingText, expected) => {
    expect(adaptDivineName(text, 'TST 1:1', precedingText)).toBe(expected);
  });

  it('uses the listed reading in a verse that addresses God', () => {
    expect(adaptDivineName('Rise up, Yahweh, and go.', 'NUM 10:35', '')).toBe('Rise up, O LORD, and go.');
  });
});

describe('isBareSpeechTag', () => {
  it.each([
    'He said,',
    'Then Boaz said to Ruth,',
    'The LORD spoke to Moses and to Aaron, saying,',
    'They answered him,',
  ])('accepts "%s"', (text) => expect(isBareSpeechTag(text)).toBe(true));

  it.each(['He ran to her and said,', 'When he saw them, he said,', 'He said nothing.', 'The man bowed, and said,'])(
    'rejects "%s"',
    (text) => expect(isBareSpeechTag(text)).toBe(false),
  );
});

describe('splitPassage', () => {
  const repeatWord = (word, count) => Array(count).fill(word).join(' ');
  const passages = fc
    .array(fc.constantFrom('and', 'sheep', 'to', 'well,', 'home.', 'tent;'), {
      minLength: 3,
      maxLength: 120,
      size: 'max',
    })
    .map((words) => words.join(' '));
  const runOptions = { seed: 3, numRuns: 60 };

  it('prefers a sentence end to a comma', () => {
    const first = `${repeatWord('one', 11)} end.`;
    const second = `${repeatWord('two', 7)} pause, ${repeatWord('three', 18)} end.`;
    expect(splitPassage(`${first} ${second}`)).toEqual([first, second]);
  });

  it('keeps the line breaks of poetry, four lines at most together', () => {
    const couplet = 'sing a new song,\nall of you.';
    expect(splitPassage([couplet, couplet, couplet, couplet].join('\n'))).toEqual([
      `${couplet}\n${couplet}`,
      `${couplet}\n${couplet}`,
    ]);
  });

  it('keeps every word in order', () => {
    fc.assert(
      fc.property(passages, (passage) => splitPassage(passage).join(' ') === passage),
      runOptions,
    );
  });

  it('gives every line 3 to 40 words', () => {
    const isLengthValid = (line) => countWords(line) >= 3 && countWords(line) <= MAX_LINE_WORD_COUNT;
    fc.assert(
      fc.property(passages, (passage) => splitPassage(passage).every(isLengthValid)),
      runOptions,
    );
  });
});

describe('verifyLines', () => {
  const texts = ['Yahweh said, “Go home.”', 'They went.'];
  const lines = buildSampleLines(texts, { speeches: '1 Go | god' });
  const verifyWithLastLine = (change) =>
    verifyLines('TST', createVerses(texts), [...lines.slice(0, -1), { ...lines.at(-1), ...change }]);

  it('accepts the two permitted changes', () => {
    expect(() => verifyWithLastLine({})).not.toThrow();
  });

  it.each([
    ['a dropped word', { text: 'went.' }],
    ['an added word', { text: 'They went. Amen.' }],
    ['words under another verse', { verseRef: 'TST 1:1' }],
  ])('rejects %s', (_name, change) => {
    expect(() => verifyWithLastLine(change)).toThrow(/differs from the source/);
  });
});
