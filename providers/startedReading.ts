import type { LineResult, Reading } from '../types/reading';

let startedReading: (Reading & LineResult) | null = null;

/** Passes the result of `startReading` to the Performance screen, which would otherwise load it again. */
export function setStartedReading(reading: Reading & LineResult): void {
  startedReading = reading;
}

/** Returns a started reading once only, because its first move makes it stale. */
export function takeStartedReading(sessionId: string): (Reading & LineResult) | null {
  const reading = startedReading;
  startedReading = null;
  return reading?.session.id === sessionId ? reading : null;
}
