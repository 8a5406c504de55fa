import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSubscribedQuery } from '../../hooks/useServiceQuery';
import { FamilyContext, loadActiveFamily, type ActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { FailureScreen } from './FailureScreen';

/** Loads and provides the active family, then hides the splash screen and installs the bundled books. */
export function ActiveFamilyLoader({ children }: { children: (hasFamily: boolean) => ReactNode }): ReactElement | null {
  const { library } = useServices();
  const { data, hasError, reload } = useSubscribedQuery({
    key: [],
    topics: ['family', 'progress'],
    load: loadActiveFamily,
  });
  // Screens that are closing after the last family was erased still render with it.
  const [lastActiveFamily, setLastActiveFamily] = useState<ActiveFamily | null>(null);
  if (data && data !== lastActiveFamily) setLastActiveFamily(data);

  const isLoaded = data !== undefined;
  const [hasLoadedOnce, setHasLoadedOnce] = useState(false);
  if (isLoaded && !hasLoadedOnce) setHasLoadedOnce(true);
  useEffect(() => {
    if (!hasLoadedOnce) return;
    SplashScreen.hide();
    void library.installBundledBooks();
  }, [hasLoadedOnce, library]);

  if (hasError) return <FailureScreen reason="databaseUnavailable" onRetry={reload} />;
  return isLoaded ? <FamilyContext value={lastActiveFamily}>{children(data !== null)}</FamilyContext> : null;
}
