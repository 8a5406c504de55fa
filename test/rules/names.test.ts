import { expect, it } from 'vitest';
import {
  areNamesEqual,
  normalizeName,
  splitGraphemes,
  validateFamilyName,
  validateMemberName,
} from '../../rules/names';

it.each([
  'Mira',
  'Zoe\u0308',
  'مَرْيَم',
  'Ⲙⲁⲣⲓⲁ̀',
  'יִצְחָק',
  'ማርያም',
  'लक्ष्मी',
  'തോമസ്',
  'น้ำ',
  '민준',
  '𠮷田',
  '👨‍👩‍👧‍👦👍🏽',
  '🇪🇬🇬🇷',
  '1️⃣',
  'علی\u200Cرضا',
])('splits %s as Intl.Segmenter does', (name) => {
  expect(splitGraphemes(name)).toEqual([...new Intl.Segmenter().segment(name)].map(({ segment }) => segment));
});

it.each([
  ['  Mary \t Ann\r\n', 'Mary Ann'],
  ['\uFEFFSam\u00A0\u200B', 'Sam'],
  ['Zoe\u0308', 'Zoë'],
  ['\u202ESam\u0000', 'Sam'],
  ['علی\u200Cرضا', 'علی\u200Cرضا'],
  ['👨‍👩‍👧', '👨‍👩‍👧'],
])('normalizes %j', (input, expected) => {
  expect(normalizeName(input)).toBe(expected);
});

it.each(['', '   ', '\u200B', '\u200D\uFE0F', '\u3164'])('refuses %j as empty', (input) => {
  expect(validateMemberName(input)).toBe('empty');
});

it.each(['a', 'e\u0301', '👨‍👩‍👧‍👦', '🇪🇬', '한'.normalize('NFD')])('limits names to 24 and 40 of %s', (grapheme) => {
  expect([24, 25].map((length) => validateMemberName(grapheme.repeat(length)))).toEqual([null, 'tooLong']);
  expect([40, 41].map((length) => validateFamilyName(grapheme.repeat(length)))).toEqual([null, 'tooLong']);
});

it('refuses one letter with a million combining marks', () => {
  expect(validateMemberName(`a${'\u0301'.repeat(1_000_000)}`)).toBe('tooLong');
});

it.each([
  ['Sam', ' sam '],
  ["O'Neil", 'O’Neil'],
  ['Zoë', 'ZOE\u0308'],
  ['Νίκος', 'ΝΊΚΟΣ'],
  ['İpek', 'ipek'],
  ['Sam', 'Ｓａｍ'],
  ['Ann-Marie', 'Ann–Marie'],
])('treats %s and %s as one name', (first, second) => {
  expect(validateMemberName(first, [second])).toBe('duplicate');
});

it('keeps names apart that differ by an accent', () => {
  expect(areNamesEqual('Rene', 'René')).toBe(false);
});
