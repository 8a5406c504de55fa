import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../providers/ServicesContext';
import type { LocalDate } from '../types/records';

// Polling, unlike a timeout set for midnight, also catches a change of clock or time zone.
const CLOCK_POLL_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** The device's calendar date. The component re-renders only when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices().adapters;
  return useSyncExternalStore(subscribeToClock, () => clock.getLocalDate());
}

/** The device's hour, from 0 to 23. */
export function useLocalHour(): number {
  const { clock } = useServices().adapters;
  return useSyncExternalStore(subscribeToClock, () => clock.getNow().getHours());
}
