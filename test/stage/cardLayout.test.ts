import { expect, it } from 'vitest';
import { fitCardLine } from '../../rules/stage/cardLayout';
import { readBuiltPack, readPackIndex } from '../support/builtPacks';

/** The page of a 360×640 window. */
const SMALL_PHONE_SPACE = { width: 300, preferredHeight: 333, maxHeight: 449 };
const SHORT_TEXT = {
  headingLabels: ['NARRATOR', 'Mira'],
  cue: '',
  line: 'Drink.',
  pronunciations: [],
  definedWords: [],
  hasMark: false,
  hasEcho: false,
};

it('follows the text size while the line fits', () => {
  expect([1, 2].map((textScale) => fitCardLine(SHORT_TEXT, SMALL_PHONE_SPACE, textScale).fontSize)).toEqual([25, 50]);
});

it('exceeds preferredHeight before it goes below 19 points', () => {
  const line = Array(13).fill('One row').join('\n');
  expect(fitCardLine({ ...SHORT_TEXT, line }, SMALL_PHONE_SPACE, 1)).toEqual({ fontSize: 19, isOverflowing: false });
});

it.each(readPackIndex().map(({ bookId }) => bookId))(
  'fits every line of %s on a small phone at 100% text',
  (bookId) => {
    const pack = readBuiltPack(bookId);
    const entriesByWord = new Map(pack.words.map((entry) => [entry.word, entry]));
    const overflowingLines = pack.lines.filter((line) => {
      const entries = (line.words ?? []).map((word) => entriesByWord.get(word));
      const roleName = line.label ?? pack.roles.find(({ id }) => id === line.roleId).name;
      const text = {
        ...SHORT_TEXT,
        headingLabels: [roleName.toUpperCase(), 'Mira', line.direction ?? ''],
        line: line.text,
        pronunciations: entries.filter(({ say }) => say),
        definedWords: entries.filter(({ meaning }) => meaning).map(({ word }) => word),
      };
      return fitCardLine(text, SMALL_PHONE_SPACE, 1).isOverflowing;
    });
    expect(overflowingLines.map(({ verseRef }) => verseRef)).toEqual([]);
  },
);
