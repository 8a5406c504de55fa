import { defineConfig } from 'vitest/config';

// The checks run Expo CLI for minutes, so they are separate from the unit tests.
export default defineConfig({
  cacheDir: 'build/vitest-cache',
  test: {
    include: ['test/native/*.check.ts'],
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
