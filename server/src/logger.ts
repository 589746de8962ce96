import pino, { type DestinationStream, type Logger } from 'pino';

const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 100;

/** Omits `message`: Drizzle puts query parameters in it, and Nodemailer the recipient. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: serializeError(error.cause),
  };
}

/** Buffered, to avoid a blocking write for each request. Pino flushes it when the process exits. */
function createStdoutDestination(): DestinationStream {
  return pino.destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
}

export function createLogger(level: string, destination = createStdoutDestination()): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
