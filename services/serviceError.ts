import type { NameErrorReason } from '../rules/names';
import type { ImportErrorReason } from '../types/backup';

export type ServiceErrorCode =
  /** The database could not be opened; in a browser, usually because another tab holds it. */
  | 'databaseUnavailable'
  /** A later release wrote the database. It is left untouched. */
  | 'databaseTooNew'
  | 'notFound'
  | 'invalidInput'
  | 'invalidName'
  | 'invalidImport'
  | 'lastActiveMember'
  | 'tooManyMembers'
  | 'bookNotInstalled'
  | 'openSessionExists'
  | 'sessionAbandoned'
  /** A pack upgrade renumbered the lines of the open reading. */
  | 'scriptChanged'
  | 'gameUnavailable'
  | 'castIncomplete';

/** A refusal that a screen can explain by its `code`. `message` is for developers. */
export class ServiceError extends Error {
  constructor(
    readonly code: ServiceErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ServiceError';
  }
}

export class NameError extends ServiceError {
  constructor(
    readonly field: 'familyName' | 'memberName',
    readonly reason: NameErrorReason,
  ) {
    super('invalidName', `${field} is invalid: ${reason}`);
  }
}

export class ImportError extends ServiceError {
  constructor(
    readonly reason: ImportErrorReason,
    message: string,
  ) {
    super('invalidImport', message);
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}
