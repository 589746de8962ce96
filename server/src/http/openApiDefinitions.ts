import type { RouteConfig, z } from '@hono/zod-openapi';

import { errorBodySchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './errors';

type JsonContent<Schema> = { 'application/json': { schema: Schema } };

export const BEARER_SECURITY = [{ bearerAuth: [] }];

export function defineJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): { required: true; content: JsonContent<Schema> } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function defineJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): { description: string; content: JsonContent<Schema> } {
  return { description, content: { 'application/json': { schema } } };
}

const RETRY_AFTER_HEADER = {
  'Retry-After': { description: 'Seconds until the limit resets', schema: { type: 'integer' } },
} as const;

/** One response for each HTTP status among `codes`; its description lists that status's codes. */
export function defineErrorResponses(...codes: ErrorCode[]): Record<never, never> {
  const responses: RouteConfig['responses'] = {};
  for (const status of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    const statusCodes = codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status);
    responses[status] = {
      ...defineJsonResponse(errorBodySchema, statusCodes.join(', ')),
      headers: statusCodes.includes('rate_limited') ? RETRY_AFTER_HEADER : undefined,
    };
  }
  return responses;
}
