import { setImmediate } from 'node:timers/promises';

/** The Node adapters never yield to the event loop, and Vitest's worker times out if it is blocked for a minute. */
export function yieldToTestRunner(): Promise<void> {
  return setImmediate();
}
