import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

// Not the port of `npm run dev`, so that both can run at once.
const port = process.env.TENTLIGHT_PORT ?? '8091';
const runningServerUrl = process.env.TENTLIGHT_URL;
const baseURL = runningServerUrl ?? `http://localhost:${port}`;

/** Returns CHROMIUM_PATH, or else the path of the first of `commands` that is on PATH. */
function findChromium(...commands: string[]): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = commands.flatMap((command) => directories.map((directory) => path.join(directory, command)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

// Full Chromium starts its own interface for every test, and emulates a GPU where there is none.
export const testLaunchOptions = {
  executablePath: findChromium('chromium-headless-shell', 'chromium'),
  args: ['--disable-gpu', '--disable-software-rasterizer'],
};

export default defineConfig({
  outputDir: 'build/test-results',
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium('chromium', 'chromium-headless-shell') },
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'browser',
      testDir: 'test/browser',
      testMatch: '*.spec.ts',
      fullyParallel: true,
      use: { launchOptions: testLaunchOptions },
    },
    { name: 'shots', testDir: 'test/shots', testMatch: '*.shots.ts', use: { launchOptions: testLaunchOptions } },
  ],
  webServer: runningServerUrl
    ? undefined
    : { command: 'npm run serve:web', url: baseURL, env: { TENTLIGHT_PORT: port } },
});
