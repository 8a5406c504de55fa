import { useNavigation } from 'expo-router';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../providers/ServicesContext';
import type { ChangeTopic, Services } from '../types/services';

export interface ServiceQuery<Data> {
  /** Every value that `load` closes over. A new key discards the data and loads again. */
  key: readonly (string | number | boolean | null | undefined)[];
  /** The change events that make the data stale. */
  topics: readonly ChangeTopic[];
  /** Those of `topics` whose stale data must never be shown. They refresh a hidden screen too. */
  urgentTopics?: readonly ChangeTopic[];
  load: (services: Services) => Promise<Data>;
}

export interface QueryResult<Data> {
  /** Undefined until the first load. It keeps its last value during a refresh. */
  data: Data | undefined;
  hasError: boolean;
  reload: () => Promise<void>;
}

interface ScreenFocus {
  isFocused(): boolean;
  addListener(eventName: 'focus', listener: () => void): () => void;
}

// Lets the screen that made the change load first.
const HIDDEN_REFRESH_DELAY_MS = 300;

const isHidden = (screen?: ScreenFocus): boolean => screen?.isFocused() === false;

/** Loads `query` and refreshes it on its topics. While `screen` is hidden, only `urgentTopics` refresh it. */
export function useSubscribedQuery<Data>(query: ServiceQuery<Data>, screen?: ScreenFocus): QueryResult<Data> {
  const services = useServices();
  const serializedKey = JSON.stringify(query.key);
  const [result, setResult] = useState<{ serializedKey: string; data?: Data; hasError: boolean }>();
  const latestQuery = useRef(query);
  const latestRequestId = useRef(0);
  const isStale = useRef(false);
  const hasUrgentChange = useRef(false);

  useEffect(() => {
    latestQuery.current = query;
  });

  // An effect, because the result of a transition can commit after the screen is shown.
  useEffect(() => {
    if (!isStale.current) hasUrgentChange.current = false;
  }, [result]);

  const reload = useCallback(async (): Promise<void> => {
    const requestId = ++latestRequestId.current;
    isStale.current = false;
    try {
      const data = await latestQuery.current.load(services);
      if (requestId !== latestRequestId.current) return;
      const showData = (): void => setResult({ serializedKey, data, hasError: false });
      // A transition yields to taps on the visible screen.
      if (isHidden(screen)) startTransition(showData);
      else showData();
    } catch (error) {
      if (requestId !== latestRequestId.current) return;
      console.warn(`Query ${serializedKey} failed`, error);
      isStale.current = true;
      setResult({ serializedKey, hasError: true });
    }
  }, [screen, serializedKey, services]);

  useEffect(() => {
    void reload();
    return services.events.subscribe(latestQuery.current.topics, () => {
      if (isHidden(screen)) isStale.current = true;
      else void reload();
    });
  }, [reload, screen, services]);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = services.events.subscribe(latestQuery.current.urgentTopics ?? [], () => {
      if (!isHidden(screen)) return;
      hasUrgentChange.current = true;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => isStale.current && void reload(), HIDDEN_REFRESH_DELAY_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [reload, screen, services]);

  // A listener, unlike `useIsFocused`, does not render the screen again each time it is shown or hidden.
  useEffect(
    () =>
      screen?.addListener('focus', () => {
        if (hasUrgentChange.current) setResult(undefined);
        if (isStale.current) void reload();
      }),
    [reload, screen],
  );

  const currentResult = result?.serializedKey === serializedKey ? result : undefined;
  return { data: currentResult?.data, hasError: currentResult?.hasError ?? false, reload };
}

/** `useSubscribedQuery` for a screen: a hidden screen refreshes when it is next shown. */
export function useServiceQuery<Data>(query: ServiceQuery<Data>): QueryResult<Data> {
  return useSubscribedQuery(query, useNavigation<ScreenFocus>());
}
