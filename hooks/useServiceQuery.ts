import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../providers/ServicesContext';
import type { ChangeTopic, Services } from '../types/services';

export interface ServiceQuery<Data> {
  /** Every value that `load` closes over. A new key discards the data and loads again. */
  key: readonly (string | number | boolean | null | undefined)[];
  /** The change events that make the data stale. */
  topics: readonly ChangeTopic[];
  load: (services: Services) => Promise<Data>;
}

export interface QueryResult<Data> {
  /** Undefined until the first load. It keeps its last value during a refresh. */
  data: Data | undefined;
  hasError: boolean;
  reload: () => Promise<void>;
}

/** Loads `query` and refreshes it on its topics. While `isEnabled` is false, a change only marks it stale. */
export function useSubscribedQuery<Data>(query: ServiceQuery<Data>, isEnabled = true): QueryResult<Data> {
  const services = useServices();
  const serializedKey = JSON.stringify(query.key);
  const [result, setResult] = useState<{ serializedKey: string; data?: Data; hasError: boolean }>();
  const latestQuery = useRef(query);
  const latestRequestId = useRef(0);
  const freshKey = useRef<string | null>(null);

  useEffect(() => {
    latestQuery.current = query;
  });

  const reload = useCallback(async (): Promise<void> => {
    const requestId = ++latestRequestId.current;
    freshKey.current = serializedKey;
    try {
      const data = await latestQuery.current.load(services);
      if (requestId === latestRequestId.current) setResult({ serializedKey, data, hasError: false });
    } catch (error) {
      if (requestId !== latestRequestId.current) return;
      console.warn(`Query ${serializedKey} failed`, error);
      freshKey.current = null;
      setResult({ serializedKey, hasError: true });
    }
  }, [serializedKey, services]);

  useEffect(() => {
    if (isEnabled && freshKey.current !== serializedKey) void reload();
    return services.events.subscribe(latestQuery.current.topics, () => {
      if (isEnabled) void reload();
      else freshKey.current = null;
    });
  }, [isEnabled, reload, serializedKey, services]);

  const currentResult = result?.serializedKey === serializedKey ? result : undefined;
  return { data: currentResult?.data, hasError: currentResult?.hasError ?? false, reload };
}

/** `useSubscribedQuery` for a screen: a hidden screen refreshes only when it is next shown. */
export function useServiceQuery<Data>(query: ServiceQuery<Data>): QueryResult<Data> {
  return useSubscribedQuery(query, useIsFocused());
}
