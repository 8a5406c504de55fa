import './locales/i18n';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { FailureScreen } from './components/shell/FailureScreen';
import { AudienceDisplay } from './components/tv/AudienceDisplay';
import { paperTheme } from './constants/paperTheme';
import { useAppFonts } from './hooks/useAppFonts';
import { useStartup } from './hooks/useStartup';
import { ServicesContext } from './providers/ServicesContext';
import type { Adapters } from './types/adapters';

const routeContext = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

/** The root component of both entry points. */
export function TentlightApp({ adapters }: { adapters: Adapters }): ReactElement | null {
  const areFontsReady = useAppFonts();
  const startup = useStartup(adapters);
  if (!areFontsReady || startup.status === 'starting') return null;

  return (
    <GestureHandlerRootView>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="dark" />
        {startup.status === 'failed' ? (
          <FailureScreen reason={startup.reason} />
        ) : (
          <ServicesContext value={startup.services}>
            <ExpoRoot context={routeContext} />
            <AudienceDisplay />
          </ServicesContext>
        )}
      </PaperProvider>
    </GestureHandlerRootView>
  );
}
