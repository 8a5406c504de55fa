import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 1000;

/** Calls `onElapse` each second and on unmount, and `onBackground` when the app leaves the foreground. */
export function useRoundTimer(onElapse: (elapsedMs: number) => void, onBackground: () => void): void {
  const handleElapse = useEffectEvent(onElapse);
  const handleBackground = useEffectEvent(onBackground);

  useEffect(() => {
    let lastTickTime = performance.now();
    function reportElapsedTime(): void {
      const now = performance.now();
      // The system can suspend the app before it unmounts, and that time must not count.
      handleElapse(Math.min(now - lastTickTime, 2 * TICK_INTERVAL_MS));
      lastTickTime = now;
    }

    const intervalId = setInterval(reportElapsedTime, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && handleBackground());
    return () => {
      clearInterval(intervalId);
      subscription.remove();
      reportElapsedTime();
    };
  }, []);
}
