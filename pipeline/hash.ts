import { createHash } from 'node:crypto';

/** Returns the hexadecimal SHA-256 of `parts`, concatenated. */
export function computeSha256(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex');
}
