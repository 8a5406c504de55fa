import { useEffect, useMemo } from 'react';
import { useServiceQuery, type QueryResult, type ServiceQuery } from './useServiceQuery';

const dataByCacheKey = new Map<string, unknown>();

/** `useServiceQuery` that, until it has loaded, returns what any screen last loaded for the same `name` and key. */
export function useCachedQuery<Data>(name: string, query: ServiceQuery<Data>): QueryResult<Data> {
  const cacheKey = JSON.stringify([name, query.key]);
  const cachedData = useMemo(() => dataByCacheKey.get(cacheKey) as Data | undefined, [cacheKey]);
  const result = useServiceQuery(query);
  useEffect(() => {
    if (result.data !== undefined) dataByCacheKey.set(cacheKey, result.data);
  }, [cacheKey, result.data]);
  return result.data !== undefined || result.hasError ? result : { ...result, data: cachedData };
}
