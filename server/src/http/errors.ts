import { z } from '@hono/zod-openapi';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_email',
    'invalid_code',
    'code_expired',
    'too_many_attempts',
    'rate_limited',
    'mail_unavailable',
    'invalid_apple_token',
    'apple_unavailable',
    'unauthorized',
    'trial_already_used',
    'already_subscribed',
    'invalid_receipt',
    'receipt_already_used',
    'billing_unavailable',
    'payload_too_large',
    'not_found',
    'database_unavailable',
    'internal_error',
  ])
  .openapi('ErrorCode');

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorBodySchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .openapi('ErrorBody');

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_email: 400,
  invalid_code: 401,
  code_expired: 401,
  too_many_attempts: 401,
  invalid_apple_token: 401,
  unauthorized: 401,
  not_found: 404,
  trial_already_used: 409,
  already_subscribed: 409,
  receipt_already_used: 409,
  payload_too_large: 413,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  apple_unavailable: 503,
  billing_unavailable: 503,
  database_unavailable: 503,
} as const satisfies Record<ErrorCode, number>;

/** `message` is sent to the client, so it must not contain a token, a code or an address. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSec: number) {
    super('rate_limited', `Rate limit exceeded; retry after ${retryAfterSec} s`);
  }
}
