// Inputs are built as buffers, so that they do not count toward the heap of the process that reads them.
import { MAX_JSON_CONTAINERS, MAX_JSON_KEYS, MAX_JSON_VALUES } from '../../rules/jsonLimits';

// The margin leaves room for the rest of a file.
export const CONTAINER_COUNT = MAX_JSON_CONTAINERS * 0.99;
export const KEY_COUNT = MAX_JSON_KEYS * 0.99;
const VALUE_COUNT = MAX_JSON_VALUES * 0.99;

export function joinBytes(...parts) {
  return Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)));
}

export function repeatText(text, count) {
  return Buffer.alloc(Buffer.byteLength(text) * Math.floor(count), text);
}

export function buildList(count, buildItem) {
  return Array.from({ length: count }, (_, index) => buildItem(index));
}

/** The comma-separated results of `formatItem`. */
export function joinItems(maxCount, formatItem) {
  const count = Math.floor(maxCount);
  const batchSize = 10_000;
  const batches = buildList(Math.ceil(count / batchSize), (batchIndex) => {
    const offset = batchIndex * batchSize;
    return Buffer.from(`,${buildList(Math.min(batchSize, count - offset), (index) => formatItem(offset + index))}`);
  });
  return Buffer.concat(batches).subarray(1);
}

/** Reaches the limits on containers, keys, values and bytes together. Each object has a shape of its own. */
function buildLargestValue(byteCount) {
  const objectCount = Math.min(byteCount / 40, CONTAINER_COUNT, KEY_COUNT);
  const objects = joinItems(objectCount, (index) => `{"k${index}":0}`);
  const numbers = repeatText(',0.5', Math.min(byteCount / 8, VALUE_COUNT - 2 * objectCount));
  return joinBytes('[', objects, numbers, ',"Ⲁ', repeatText('a', byteCount - objects.length - numbers.length), '"]');
}

/** The JSON values of at most `byteCount` bytes that are most costly to parse. */
export function createWorstValueBuilders(byteCount) {
  return {
    'unbounded nesting': () => joinBytes(repeatText('[', byteCount / 2), repeatText(']', byteCount / 2)),
    'unbounded empty objects': () => joinBytes('[', repeatText('{},', byteCount / 3), '0]'),
    'every JSON limit at once': () => buildLargestValue(byteCount),
    'nested arrays': () =>
      joinBytes('[', repeatText('[[[[[[[[0]]]]]]]],', Math.min(byteCount / 18, CONTAINER_COUNT / 8)), '0]'),
    'one object with distinct keys': () =>
      joinBytes(
        '{',
        joinItems(Math.min(byteCount / 13, KEY_COUNT), (index) => `"k${index}":0`),
        '}',
      ),
    'distinct strings': () =>
      joinBytes(
        '[',
        joinItems(Math.min(byteCount / 11, VALUE_COUNT), (index) => `"s${index}"`),
        ']',
      ),
    'one string': () => joinBytes('"Ⲁ', repeatText('a', byteCount), '"'),
    'one string of escapes': () => joinBytes('"', repeatText('\\"', byteCount / 2), '"'),
    'one number': () => repeatText('9', byteCount),
  };
}

/** Applies `wrapValue` to the result of each builder. */
export function mapBuilders(builders, wrapValue) {
  return Object.fromEntries(Object.entries(builders).map(([name, build]) => [name, () => wrapValue(build())]));
}
