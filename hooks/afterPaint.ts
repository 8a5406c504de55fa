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

/** Like `useDeferredValue`, whose render starts at once and so competes with the frame that shows the urgent one. */
export function useValueAfterPaint<Value extends number | boolean>(value: Value, initialValue = value): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => scheduleAfterPaint(() => setPaintedValue(value)), [value]);
  return paintedValue;
}
