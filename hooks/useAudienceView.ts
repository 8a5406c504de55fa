import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { showAudienceView } from '../providers/audienceStore';
import { useServices } from '../providers/ServicesContext';

/**
 * Shows `view` on the external display while the calling screen is focused. `view` renders in a separate React root
 * whose only context is `ServicesContext`.
 */
export function useAudienceView(view: ReactElement | null): void {
  const isFocused = useIsFocused();
  useEffect(() => (view && isFocused ? showAudienceView(view) : undefined), [isFocused, view]);
}

export function useIsDisplayConnected(): boolean {
  const { display } = useServices().adapters;
  return useSyncExternalStore(display.subscribe, display.isConnected);
}
