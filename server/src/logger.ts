import { pino, type DestinationStream, type Logger } from 'pino';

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

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
