import { useEffect, useState } from 'react';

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

/** False until the first render is on screen. A deferred value would start its render before that frame. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => scheduleAfterPaint(() => setHasPainted(true)), []);
  return hasPainted;
}
