import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PerformanceScreen } from '../../components/stage/PerformanceScreen';

// On iOS, the swipe that returns to the previous line would otherwise close the screen.
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function PerformRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PerformanceScreen sessionId={sessionId} />
    </>
  );
}
