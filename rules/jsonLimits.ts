export const MAX_JSON_DEPTH = 32;
/** Arrays and objects together. */
export const MAX_JSON_CONTAINERS = 1_500_000;
export const MAX_JSON_KEYS = 1_000_000;
export const MAX_JSON_VALUES = 8_000_000;

/**
 * Describes the limit that `text` exceeds, or returns null. A byte limit alone does not bound `JSON.parse`, which
 * allocates up to 30 times the size of its input. `text` need not be valid JSON.
 */
export function findExceededJsonLimit(text: string): string | null {
  let depth = 0;
  let containerCount = 0;
  let keyCount = 0;
  let commaCount = 0;
  let isInString = false;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      if (character === '\\') index++;
    } else if (character === ',') {
      commaCount++;
    } else if (character === ':') {
      keyCount++;
    } else if (character === ']' || character === '}') {
      depth--;
    } else if (character === '[' || character === '{') {
      containerCount++;
      depth++;
      if (depth > MAX_JSON_DEPTH) return `is nested more than ${MAX_JSON_DEPTH} levels deep`;
    }
  }
  if (containerCount > MAX_JSON_CONTAINERS) return `holds more than ${MAX_JSON_CONTAINERS} arrays and objects`;
  if (keyCount > MAX_JSON_KEYS) return `holds more than ${MAX_JSON_KEYS} keys`;
  // A container holds at most one value more than it has commas.
  return containerCount + commaCount > MAX_JSON_VALUES ? `holds more than ${MAX_JSON_VALUES} values` : null;
}
