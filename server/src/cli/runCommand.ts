import {getErrorMessage, OperatorError} from '../errors';

/** Runs `command`, and reports a failure on stderr without a stack trace. */
export async function runCommand(
  command: () => Promise<unknown>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(
      error instanceof OperatorError
        ? error.message
        : `The command failed: ${getErrorMessage(error)}`,
    );
    process.exitCode = 1;
  }
}
