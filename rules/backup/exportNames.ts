import { lightFormat } from 'date-fns/lightFormat';
import { areNamesEqual, FAMILY_NAME_MAX_LENGTH, splitGraphemes } from '../names';

/** At 4 bytes per code point, the file name stays under the usual limit of 255 bytes. */
const MAX_NAME_CODE_POINTS = 40;

/** Keeps only the letters and digits of `familyName`. The time keeps an export from colliding with an earlier one. */
export function buildExportFileName(familyName: string, exportedAt: Date): string {
  const shortName = [...familyName].slice(0, MAX_NAME_CODE_POINTS).join('');
  const words = shortName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${['Tentlight', ...words, lightFormat(exportedAt, 'yyyy-MM-dd-HHmmss')].join('-')}.json`;
}

/** Returns `name`, or "name (2)" and so on when one of `otherNames` equals it. */
export function buildUniqueFamilyName(name: string, otherNames: readonly string[]): string {
  let candidate = name;
  for (let copyNumber = 2; otherNames.some((otherName) => areNamesEqual(candidate, otherName)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const graphemes = splitGraphemes(name).slice(0, FAMILY_NAME_MAX_LENGTH - suffix.length);
    candidate = graphemes.join('').trimEnd() + suffix;
  }
  return candidate;
}
