import { createHash } from 'node:crypto';

/** Returns a deterministic generator of values in [0, 1), so that builds are reproducible. */
export function createSeededRandom(seed: string): () => number {
  let state = createHash('sha1').update(seed).digest().readUInt32BE(0);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
