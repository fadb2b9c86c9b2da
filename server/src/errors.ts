/**
 * A failure that the operator can fix. Its message states the cause and the
 * fix, and is printed without a stack trace.
 */
export class OperatorError extends Error {}

/** Returns the Node.js error code or PostgreSQL SQLSTATE of `error`, if any. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error
    ? String(error.code)
    : undefined;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

const FILE_ERROR_REASONS = new Map<string | undefined, string>([
  ['ENOENT', 'it does not exist'],
  ['EACCES', 'permission is denied'],
  ['EISDIR', 'it is a directory, not a file'],
  ['ENOTDIR', 'it is not a directory'],
]);

/** Wraps the file system's `error` from reading `inputPath`. */
export function createFileError(
  inputPath: string,
  error: unknown,
): OperatorError {
  const reason =
    FILE_ERROR_REASONS.get(getErrorCode(error)) ?? getErrorMessage(error);
  return new OperatorError(`Cannot read ${inputPath}: ${reason}.`, {
    cause: error,
  });
}
