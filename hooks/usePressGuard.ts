import { useRef } from 'react';
import { reportWriteFailure } from '../providers/writeFailureStore';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Wraps `onPress` so that it ignores the second half of a double tap, and any press while its promise is pending,
 * unless `allowRepeat` is true. A rejection is reported as a failed write.
 */
export function usePressGuard(onPress: () => unknown, allowRepeat = false): () => Promise<void> {
  const lastPressTime = useRef(-Infinity);
  const isPending = useRef(false);

  return async () => {
    const pressTime = performance.now();
    const isRepeat = isPending.current || pressTime - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS;
    if (isRepeat && !allowRepeat) return;
    lastPressTime.current = pressTime;
    isPending.current = true;
    try {
      await onPress();
    } catch (error) {
      reportWriteFailure(error);
    } finally {
      isPending.current = false;
    }
  };
}
