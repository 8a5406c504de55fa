import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: 'build/vitest-cache',
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 600_000,
    hookTimeout: 120_000,
    setupFiles: ['test/support/setUpUnitTests.ts'],
    // The default leaves one core idle, which is half of a CI machine.
    maxWorkers: '100%',
  },
});
