import { setImmediate } from 'node:timers/promises';

/** Vitest's worker times out if the event loop is blocked for a minute. Synchronous tests and the Node adapters block it. */
export function yieldToTestRunner(): Promise<void> {
  return setImmediate();
}
