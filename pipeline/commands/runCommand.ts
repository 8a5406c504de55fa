import { ContentError } from '../content/contentError';

/** Prints a `ContentError` without its stack trace and marks the process as failed. Rethrows any other error. */
export function reportContentError(error: unknown): void {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

/** Runs `command` with the process's arguments. */
export async function runCommand(command: (commandArguments: string[]) => void | Promise<void>): Promise<void> {
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    reportContentError(error);
  }
}
