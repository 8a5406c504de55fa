import { spawn } from 'node:child_process';
import path from 'node:path';

// Without these, Expo CLI calls outside hosts.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo CLI in the dev workspace with `args` and this process's arguments, then exits with its status. */
export function runExpo(args: string[]): void {
  const expo = spawn('expo', [...args, '--max-workers', '2', ...process.argv.slice(2)], {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  process.on('SIGTERM', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}
