import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';
import { useLaunchStore } from '../providers/launchStore';

const PRELOAD_INTERVAL_MS = 60;

/** Counts up to `tabCount` while the tabs are shown, so that each is mounted after launch but before its first tap. */
export function usePreloadedTabCount(tabCount: number): number {
  const isHomeReady = useLaunchStore((state) => state.isHomeReady);
  const [preloadedCount, setPreloadedCount] = useState(1);
  useFocusEffect(
    useCallback(() => {
      if (!isHomeReady || preloadedCount === tabCount) return;
      const preloadNextTab = (): void => startTransition(() => setPreloadedCount(preloadedCount + 1));
      const timeoutId = setTimeout(preloadNextTab, PRELOAD_INTERVAL_MS);
      return () => clearTimeout(timeoutId);
    }, [isHomeReady, preloadedCount, tabCount]),
  );
  return preloadedCount;
}
