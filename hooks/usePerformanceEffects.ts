import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { selectCurrentLine, useLiveActions, useLiveReadingStore } from '../providers/liveReadingStore';
import { useServices } from '../providers/ServicesContext';
import { reportWriteFailure } from '../providers/writeFailureStore';
import { scheduleAfterPaint } from './afterPaint';
import { useScreenAwake } from './useScreenAwake';

/** Holds the screen awake while it is focused, and pauses the reading however the screen is left. */
export function useReadingLifecycle(): void {
  const { pauseReading } = useLiveActions();
  useScreenAwake();
  useFocusEffect(useCallback(() => () => void pauseReading(), [pauseReading]));
}

/** Tells the store when the first line, and then each new line, has been painted. */
export function usePaintTracking(): void {
  const store = useLiveReadingStore();
  const { recordPaint } = useLiveActions();
  useEffect(() => {
    scheduleAfterPaint(recordPaint);
    return store.subscribe((state, previousState) => {
      if (selectCurrentLine(state) !== selectCurrentLine(previousState)) scheduleAfterPaint(recordPaint);
    });
  }, [recordPaint, store]);
}

/** A connect is not saved, or a reading resumed without its TV would open in the split layout. */
export function useAutomaticTvMode(): void {
  const { display } = useServices().adapters;
  const store = useLiveReadingStore();
  useEffect(
    () =>
      display.subscribe(() => {
        if (display.isConnected()) store.setState({ isTvMode: true });
        else store.getState().actions.setTvMode(false).catch(reportWriteFailure);
      }),
    [display, store],
  );
}

export function useLandscapeLock(isEnabled: boolean): void {
  const { orientation } = useServices().adapters;
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      orientation.lockLandscape();
      return () => orientation.unlock();
    }, [isEnabled, orientation]),
  );
}

/** Space and the arrow keys. React Native delivers hardware key events only on the web. */
export function useLineKeys(isEnabled: boolean): void {
  const { moveForward, moveBackward } = useLiveActions();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'web') return;
      const actionsByKey: Partial<Record<string, () => void>> = {
        ' ': moveForward,
        ArrowRight: moveForward,
        ArrowDown: moveForward,
        ArrowLeft: moveBackward,
        ArrowUp: moveBackward,
      };

      function handleKeyDown(event: KeyboardEvent): void {
        const action = actionsByKey[event.key];
        const isButtonPress = event.key === ' ' && event.target instanceof HTMLButtonElement;
        if (!action || isButtonPress || event.altKey || event.ctrlKey || event.metaKey) return;
        event.preventDefault();
        if (!event.repeat) action();
      }

      document.addEventListener('keydown', handleKeyDown);
      return () => document.removeEventListener('keydown', handleKeyDown);
    }, [isEnabled, moveBackward, moveForward]),
  );
}
