import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Lets the external display, which has its own frame clock, paint too. */
const PAINT_DELAY_MS = 32;

/** Runs `callback` once the current render is on screen. Returns a function that cancels it. */
export function scheduleAfterPaint(callback: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const frameId = requestAnimationFrame(() => {
    timeoutId = setTimeout(callback, PAINT_DELAY_MS);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeoutId);
  };
}

/** False until the screen's first frame is painted. A deferred value would start its render before that frame. */
export function useHasScreenPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useFocusEffect(useCallback(() => scheduleAfterPaint(() => setHasPainted(true)), []));
  return hasPainted;
}
