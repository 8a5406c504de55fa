/** Compared element by element, so that a later element breaks ties in the earlier ones. */
type SortKey = readonly number[];

function compareKeys(first: SortKey, second: SortKey): number {
  const index = first.findIndex((value, keyIndex) => value !== second[keyIndex]);
  return index === -1 ? 0 : first[index] - second[index];
}

/** Returns a stably sorted copy, in ascending order. */
export function sortBy<T>(items: readonly T[], getKey: (item: T) => SortKey): T[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}

/** Returns the first item with the lowest key. `items` must not be empty. */
export function findMinBy<T>(items: readonly T[], getKey: (item: T) => SortKey): T {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .reduce((lowest, entry) => (compareKeys(entry.key, lowest.key) < 0 ? entry : lowest)).item;
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Totals by id. A missing id counts as 0. */
export class Counter {
  private readonly totals = new Map<string, number>();

  get(id: string): number {
    return this.totals.get(id) ?? 0;
  }

  add(id: string, amount: number): void {
    this.totals.set(id, this.get(id) + amount);
  }
}

/** Keeps the order of first occurrence. */
export function groupBy<T>(items: Iterable<T>, getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item with each key. */
export function removeDuplicates<T>(items: readonly T[], getKey: (item: T) => string): T[] {
  return [...groupBy(items, getKey).values()].map(([first]) => first);
}

export function collectIds(items: readonly { id: string }[]): Set<string> {
  return new Set(items.map((item) => item.id));
}
