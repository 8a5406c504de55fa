export const FAMILY_NAME_MAX_LENGTH = 40;
export const MEMBER_NAME_MAX_LENGTH = 24;

/** Bounds stacked combining marks. The longest standard emoji has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

export type NameErrorReason = 'empty' | 'tooLong' | 'duplicate';

// Hermes has no Intl.Segmenter, so these patterns follow the grapheme cluster rules of Unicode UAX #29.
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const EMOJI_JOIN = '\\u200D\\p{Extended_Pictographic}';
const INDIC_CONJUNCT = '(?:\\u094D|\\u09CD|\\u0ACD|\\u0B4D|\\u0C4D|\\u0D4D)\\u200D?\\p{Lo}';
const EXTENDER = '\\p{M}|\\p{Emoji_Modifier}|\\u200C|\\u200D|[\\u0E33\\u0EB3\\uFF9E\\uFF9F\\u{E0020}-\\u{E007F}]';
const GRAPHEME = new RegExp(`(?:${FLAG}|[\\s\\S])(?:${EMOJI_JOIN}|${INDIC_CONJUNCT}|${EXTENDER})*`, 'gu');

// Joiners and variation selectors are absent: Persian, Indic scripts and emoji need them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** The stored form of a name: NFC, trimmed, single-spaced and without control characters. */
export function normalizeName(input: string): string {
  return input.replace(/\s/g, ' ').replace(UNPRINTABLE, '').replace(/ +/g, ' ').trim().normalize('NFC');
}

function toComparisonKey(input: string): string {
  return normalizeName(input)
    .replace(INVISIBLE, '')
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[-‐‑–—]+/g, '-')
    .normalize('NFKC')
    .replace(/İ/g, 'i')
    .toUpperCase()
    .trim();
}

/** Ignores case, spacing, character width and the punctuation that phone keyboards substitute. */
export function areNamesEqual(first: string, second: string): boolean {
  return toComparisonKey(first) === toComparisonKey(second);
}

export function areNamesDistinct(names: readonly string[]): boolean {
  return new Set(names.map(toComparisonKey)).size === names.length;
}

/** Also accepts the period that a phone's keyboard types for two spaces. */
export function isNameConfirmed(typedName: string, name: string): boolean {
  return areNamesEqual(typedName, name) || areNamesEqual(typedName, `${name}.`);
}

function validateName(input: string, maxLength: number, otherNames: readonly string[]): NameErrorReason | null {
  if (input.trim().length > maxLength * MAX_CODE_UNITS_PER_GRAPHEME) return 'tooLong';
  const name = normalizeName(input);
  if (toComparisonKey(name) === '') return 'empty';
  if (splitGraphemes(name).length > maxLength) return 'tooLong';
  return otherNames.some((otherName) => areNamesEqual(input, otherName)) ? 'duplicate' : null;
}

/** Returns null for a valid name. `otherNames` are those of the other families on the device. */
export function validateFamilyName(input: string, otherNames: readonly string[] = []): NameErrorReason | null {
  return validateName(input, FAMILY_NAME_MAX_LENGTH, otherNames);
}

/** Returns null for a valid name. `otherNames` are those of the family's other active members. */
export function validateMemberName(input: string, otherNames: readonly string[] = []): NameErrorReason | null {
  return validateName(input, MEMBER_NAME_MAX_LENGTH, otherNames);
}
