import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../providers/ServicesContext';

/** Holds the display awake while the calling screen is focused. */
export function useScreenAwake(): void {
  const { keepAwake } = useServices().adapters;
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
