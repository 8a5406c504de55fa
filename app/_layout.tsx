import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ActiveFamilyLoader } from '../components/shell/ActiveFamilyLoader';
import { FailureScreen } from '../components/shell/FailureScreen';
import { renderStackScreen } from '../components/shell/renderStackScreen';
import { STACK_SCREEN_OPTIONS } from '../components/shell/stackScreenOptions';
import { RootWriteFailureBanner } from '../components/ui/WriteFailureBanner';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen reason="renderError" onRetry={retry} />;
}

export default function RootLayout(): ReactElement {
  return (
    <>
      <ActiveFamilyLoader>
        {(hasFamily) => (
          <Stack screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderStackScreen}>
            <Stack.Protected guard={hasFamily}>
              <Stack.Screen name="(family)" />
            </Stack.Protected>
            <Stack.Protected guard={!hasFamily}>
              <Stack.Screen name="setup" />
            </Stack.Protected>
          </Stack>
        )}
      </ActiveFamilyLoader>
      <RootWriteFailureBanner />
    </>
  );
}
