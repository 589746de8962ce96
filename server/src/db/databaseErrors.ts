import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';

/** Connection exception, insufficient resources, operator intervention, and a read-only standby. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006)/;

/** pg gives these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded when trying to connect)/;

/** Drizzle wraps the driver's error, and Node aggregates one error per address of a host. */
function listErrorChain(error: unknown): Error[] {
  if (!(error instanceof Error)) return [];
  const nestedErrors: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  return [error, ...nestedErrors.flatMap(listErrorChain)];
}

/** True for failures that a later retry can resolve. */
export function isDatabaseUnavailable(error: unknown): boolean {
  return listErrorChain(error).some((cause) =>
    cause instanceof DatabaseError
      ? UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '')
      : 'syscall' in cause || DRIVER_MESSAGE_PATTERN.test(cause.message),
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return listErrorChain(error).some(
    (cause) => cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION_SQLSTATE,
  );
}
