import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSubscribedQuery } from '../../hooks/useServiceQuery';
import { FamilyContext, loadActiveFamily } from '../../providers/FamilyContext';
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

  const isLoaded = data !== undefined;
  const [hasLoadedOnce, setHasLoadedOnce] = useState(false);
  if (isLoaded && !hasLoadedOnce) setHasLoadedOnce(true);
  useEffect(() => {
    if (!hasLoadedOnce) return;
    SplashScreen.hide();
    void library.installBundledBooks();
  }, [hasLoadedOnce, library]);

  if (hasError) return <FailureScreen reason="databaseUnavailable" onRetry={reload} />;
  return isLoaded ? <FamilyContext value={data}>{children(data !== null)}</FamilyContext> : null;
}
