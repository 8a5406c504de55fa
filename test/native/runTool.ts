import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const CHECKOUT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Runs an installed command offline, with `settings` as the only build settings. Returns its stdout. */
export async function runTool(command: string, args: string[], cwd: string, settings = {}) {
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    TMPDIR: process.env.TMPDIR,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
  };
  const executable = path.join(CHECKOUT_DIRECTORY, 'node_modules/.bin', command);
  const { stdout } = await promisify(execFile)(executable, args, { cwd, env: { ...env, ...settings } });
  return stdout;
}
