/** A fault in authored content. Commands print its message without a stack trace. */
export class ContentError extends Error {
  /** `location` is a verse reference or a file path. */
  constructor(location: string, problem: string) {
    super(`${location}: ${problem}`);
  }
}
