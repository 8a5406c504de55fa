import type { InstallErrorCode } from '../../types/library';

export class InstallError extends Error {
  constructor(
    readonly code: InstallErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'InstallError';
  }
}

/** Any error other than an `InstallError` comes from the file system or the database. */
export function toInstallError(error: unknown): InstallError {
  return error instanceof InstallError ? error : new InstallError('storage', String(error));
}
