import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui/Screen';
import { ErrorMessage } from '../ui/StatusMessage';

interface FailureScreenProps {
  reason: 'databaseUnavailable' | 'databaseTooNew' | 'renderError';
  /** Defaults to reloading the app. */
  onRetry?: () => unknown;
}

export function FailureScreen({ reason, onRetry = () => reloadAppAsync(reason) }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <ErrorMessage title={t(`${reason}.title`)} message={t(`${reason}.message`)} onRetry={onRetry} />
    </Screen>
  );
}
