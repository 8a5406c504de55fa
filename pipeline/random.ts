import { createHash } from 'node:crypto';
import { createRandom, type Random } from '../rules/random';

/** Keeps builds reproducible. Released pictures depend on the SHA-1 of `seed`, which the app cannot compute synchronously. */
export function createSeededRandom(seed: string): Random {
  return createRandom(createHash('sha1').update(seed).digest().readUInt32BE(0));
}
