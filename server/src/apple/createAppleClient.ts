import { compactDecrypt, CompactEncrypt, decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import type { AppleConfig } from '../config';
import { ApiError } from '../http/errors';
import type { AppleClient } from './appleClient';
import { APPLE_ISSUER, APPLE_TIMEOUT_MS, createIdentityTokenVerifier } from './identityTokens';

const CLIENT_SECRET_LIFETIME = '5 minutes';

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

/** `code` is Apple's OAuth error, such as `invalid_client`, or the HTTP status. It is logged. */
class AppleResponseError extends Error {
  constructor(readonly code: string) {
    super(`Apple answered ${code}`);
  }
}

function signClientSecret(config: AppleConfig): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
    .setIssuer(config.APPLE_TEAM_ID)
    .setSubject(config.APPLE_BUNDLE_ID)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime(CLIENT_SECRET_LIFETIME)
    .sign(config.APPLE_PRIVATE_KEY);
}

/** Resolves with the JSON body of a 2xx response, or `undefined` when it has none. */
async function postForm(
  config: AppleConfig,
  path: string,
  fields: Record<string, string>,
): Promise<unknown> {
  const response = await fetch(new URL(path, config.APPLE_BASE_URL), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: config.APPLE_BUNDLE_ID,
      client_secret: await signClientSecret(config),
      ...fields,
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
  });
  const body: unknown = await response.json().catch(() => undefined);
  if (response.ok) return body;
  const errorCode = errorResponseSchema.safeParse(body).data?.error;
  throw new AppleResponseError(errorCode ?? `HTTP ${response.status}`);
}

async function requestRefreshToken(config: AppleConfig, code: string) {
  try {
    const body = await postForm(config, '/auth/token', { grant_type: 'authorization_code', code });
    const tokens = tokenResponseSchema.parse(body);
    // This token comes from Apple over TLS, not from the client, so decoding it is enough.
    return { refreshToken: tokens.refresh_token, subject: decodeJwt(tokens.id_token).sub };
  } catch (cause) {
    if (cause instanceof AppleResponseError && cause.code === 'invalid_grant') {
      throw new ApiError('invalid_apple_token', 'authorizationCode is invalid, expired or used');
    }
    throw new ApiError('apple_unavailable', 'Apple did not exchange authorizationCode', { cause });
  }
}

export function createAppleClient(config: AppleConfig): AppleClient {
  const encryptionKey = Buffer.from(config.APPLE_ENCRYPTION_KEY, 'hex');
  return {
    verifyIdentityToken: createIdentityTokenVerifier(config),

    async exchangeAuthorizationCode(authorizationCode, expectedSubject) {
      const { refreshToken, subject } = await requestRefreshToken(config, authorizationCode);
      if (subject !== expectedSubject) {
        throw new ApiError('invalid_apple_token', 'authorizationCode belongs to another subject');
      }
      return new CompactEncrypt(Buffer.from(refreshToken))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey);
    },

    async revokeRefreshToken(encryptedRefreshToken) {
      const { plaintext } = await compactDecrypt(encryptedRefreshToken, encryptionKey);
      await postForm(config, '/auth/revoke', {
        token: Buffer.from(plaintext).toString(),
        token_type_hint: 'refresh_token',
      });
    },
  };
}
