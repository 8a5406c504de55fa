import type { ChangeEvents, ChangeTopic } from '../types/services';

/** Caches the result of `load` for each argument list until one of `topics` is emitted. A rejection is not cached. */
export function createCachedLoader<Arguments extends string[], Result>(
  events: ChangeEvents,
  topics: readonly ChangeTopic[],
  load: (...args: Arguments) => Promise<Result>,
): (...args: Arguments) => Promise<Result> {
  const results = new Map<string, Promise<Result>>();
  events.subscribe(topics, () => results.clear());

  return (...args) => {
    const key = JSON.stringify(args);
    const cachedResult = results.get(key);
    if (cachedResult) return cachedResult;
    const result = load(...args);
    results.set(key, result);
    result.catch(() => results.delete(key));
    return result;
  };
}
