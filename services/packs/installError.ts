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
export function getInstallErrorCode(error: unknown): InstallErrorCode {
  return error instanceof InstallError ? error.code : 'storage';
}
