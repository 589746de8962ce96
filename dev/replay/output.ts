import { CommanderError } from 'commander';

/** Input that a command refuses. `message` names the value and the fix. */
export class RefusedInputError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

/** Prints `{ "error": code }` for refused input, with the reason on stderr. Rethrows other errors. */
export function printRefusal(error: unknown): void {
  if (error instanceof RefusedInputError) {
    console.error(error.message);
    printJson({ error: error.code });
  } else if (error instanceof CommanderError) {
    if (error.exitCode === 0) return;
    printJson({ error: 'invalid_arguments' });
  } else {
    throw error;
  }
  process.exitCode = 1;
}
