import { expect, it } from 'vitest';
import {
  findExceededJsonLimit,
  MAX_JSON_CONTAINERS,
  MAX_JSON_DEPTH,
  MAX_JSON_KEYS,
  MAX_JSON_VALUES,
} from '../../rules/jsonLimits';

const nestArrays = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const formatArray = (item, itemCount) => `[${`${item},`.repeat(itemCount - 1)}${item}]`;

it.each([
  ['nesting at the limit', nestArrays(MAX_JSON_DEPTH)],
  ['values at the limit', formatArray('0', MAX_JSON_VALUES)],
  ['brackets in a string, after an escaped quote', JSON.stringify(`"${'['.repeat(100)}`)],
])('accepts %s', (_, text) => {
  expect(findExceededJsonLimit(text)).toBeNull();
});

it.each([
  ['nesting past the limit', nestArrays(MAX_JSON_DEPTH + 1), 'levels deep'],
  ['values past the limit', formatArray('0', MAX_JSON_VALUES + 1), 'values'],
  ['containers past the limit', formatArray('[]', MAX_JSON_CONTAINERS), 'arrays and objects'],
  ['keys past the limit', formatArray('{"":0,"":0}', MAX_JSON_KEYS / 2 + 1), 'keys'],
  ['nesting after a string that ends in a backslash', `["\\\\",${nestArrays(100)}]`, 'levels deep'],
])('refuses %s', (_, text, expectedDetail) => {
  expect(findExceededJsonLimit(text)).toContain(expectedDetail);
});
