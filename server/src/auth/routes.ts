import { createRoute, z } from '@hono/zod-openapi';

import {
  BEARER_SECURITY,
  defineErrorResponses,
  defineJsonBody,
  defineJsonResponse,
} from '../http/openApiDefinitions';
import { accountSchema, localeSchema, unitSchema } from '../me/schemas';
import { CODE_DIGIT_COUNT } from './emailCodes';
import { requireAuthSession } from './requireAuthSession';

const MAX_EMAIL_LENGTH = 254;
const MIN_NONCE_LENGTH = 16;

// Zod's default pattern refuses valid local parts; the HTML one accepts a domain without a dot.
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\.[a-z0-9-]{2,}$/))
  .describe('Trimmed and lower-cased by the server');

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .pipe(z.string().length(CODE_DIGIT_COUNT).regex(/^\d+$/))
  .describe(`${CODE_DIGIT_COUNT} digits; spaces and hyphens are ignored`);

const newAccountSettings = { locale: localeSchema.optional(), unit: unitSchema.optional() };

const authSessionSchema = z
  .object({ token: z.string(), account: accountSchema })
  .openapi('AuthSession');

export const requestEmailCodeRoute = createRoute({
  method: 'post',
  path: '/auth/email/request',
  operationId: 'requestEmailCode',
  summary: 'Send a sign-in code. Known and unknown addresses get the same response.',
  request: {
    body: defineJsonBody(z.object({ email: emailSchema, locale: localeSchema.optional() })),
  },
  responses: {
    200: defineJsonResponse(
      z.object({ expiresInSec: z.int(), resendAfterSec: z.int() }),
      'The SMTP server accepted the message',
    ),
    ...defineErrorResponses('invalid_request', 'invalid_email', 'rate_limited', 'mail_unavailable'),
  },
});

export const verifyEmailCodeRoute = createRoute({
  method: 'post',
  path: '/auth/email/verify',
  operationId: 'verifyEmailCode',
  summary: 'Exchange a sign-in code for a token. locale and unit apply to a new account only.',
  request: {
    body: defineJsonBody(
      z.object({
        email: emailSchema,
        code: codeSchema,
        ...newAccountSettings,
      }),
    ),
  },
  responses: {
    200: defineJsonResponse(authSessionSchema, 'Signed in'),
    ...defineErrorResponses(
      'invalid_request',
      'invalid_email',
      'invalid_code',
      'code_expired',
      'too_many_attempts',
      'rate_limited',
    ),
  },
});

export const signInWithAppleRoute = createRoute({
  method: 'post',
  path: '/auth/apple',
  operationId: 'signInWithApple',
  summary: 'Exchange an Apple credential for a token. locale and unit apply to a new account only.',
  request: {
    body: defineJsonBody(
      z.object({
        identityToken: z.string().min(1),
        nonce: z
          .string()
          .min(MIN_NONCE_LENGTH)
          .describe('The raw value, accepted once. Apple receives its SHA-256 in lower-case hex'),
        authorizationCode: z.string().min(1),
        ...newAccountSettings,
      }),
    ),
  },
  responses: {
    200: defineJsonResponse(authSessionSchema, 'Signed in'),
    ...defineErrorResponses(
      'invalid_request',
      'invalid_apple_token',
      'rate_limited',
      'apple_unavailable',
    ),
  },
});

export const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  operationId: 'signOut',
  summary: 'Revoke the token of this request',
  security: BEARER_SECURITY,
  middleware: [requireAuthSession] as const,
  responses: { 204: { description: 'Revoked' }, ...defineErrorResponses('unauthorized') },
});
