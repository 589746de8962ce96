import type { IncomingMessage } from 'node:http';

import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { z } from 'zod';

import { isDatabaseUnavailable, isForeignKeyViolation } from '../db/databaseErrors';
import type { AppEnvironment } from './environment';
import { ApiError, RateLimitError, STATUS_BY_ERROR_CODE } from './errors';

export function createValidationError({ issues }: z.ZodError): ApiError {
  const message = issues
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
  const isEmailInvalid = issues.some((issue) => issue.path[0] === 'email');
  return new ApiError(isEmailInvalid ? 'invalid_email' : 'invalid_request', message);
}

function convertToApiError(error: Error, request: IncomingMessage): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validator throws these for malformed JSON and for another content type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalid_request', 'The request body must be valid application/json');
  }
  if (error === request.errored) {
    return new ApiError('invalid_request', 'The request body is incomplete');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database did not answer', { cause: error });
  }
  // Every foreign key references `users`, so the account was deleted during this request.
  if (isForeignKeyViolation(error)) {
    return new ApiError('unauthorized', 'The account no longer exists');
  }
  return new ApiError('internal_error', 'Internal server error', { cause: error });
}

export const handleError: ErrorHandler<AppEnvironment> = (error, context) => {
  const { code, message, cause } = convertToApiError(error, context.env.incoming);
  if (cause) context.var.services.logger.error({ code, error: cause }, 'Request failed');
  if (error instanceof RateLimitError) context.header('Retry-After', String(error.retryAfterSec));
  return context.json({ error: { code, message } }, STATUS_BY_ERROR_CODE[code]);
};
