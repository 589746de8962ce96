import { createHash } from 'node:crypto';

import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { AppleConfig } from '../config';
import { ApiError } from '../http/errors';
import type { AppleClient } from './appleClient';

export const APPLE_ISSUER = 'https://appleid.apple.com';

/** A sign-in makes up to two requests to Apple, which must fit in the app's 10 s timeout. */
export const APPLE_TIMEOUT_MS = 4000;

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().trim().toLowerCase().nullish(),
  email_verified: z.union([z.boolean(), z.string()]).nullish(),
});

export function hashNonce(rawNonce: string): string {
  return createHash('sha256').update(rawNonce).digest('hex');
}

/** Separates a key set that cannot be loaded, which is not the client's fault, from an unknown `kid`. */
function createKeyResolver(baseUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL('/auth/keys', baseUrl), {
    timeoutDuration: APPLE_TIMEOUT_MS,
  });
  return async (header, token) => {
    if (typeof header.kid !== 'string') throw new errors.JWKSNoMatchingKey();
    return resolveKey(header, token).catch((cause: unknown) => {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      throw new ApiError('apple_unavailable', "Apple's key set could not be loaded", { cause });
    });
  };
}

function throwVerificationError(error: unknown): never {
  if (!(error instanceof errors.JOSEError)) throw error;
  throw new ApiError('invalid_apple_token', `identityToken was refused: ${error.code}`);
}

export function createIdentityTokenVerifier(
  config: AppleConfig,
): AppleClient['verifyIdentityToken'] {
  const resolveKey = createKeyResolver(config.APPLE_BASE_URL);
  return async (identityToken, rawNonce) => {
    const { payload } = await jwtVerify(identityToken, resolveKey, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: config.APPLE_BUNDLE_ID,
    }).catch(throwVerificationError);

    const claims = claimsSchema.safeParse(payload).data;
    if (!claims) throw new ApiError('invalid_apple_token', 'identityToken lacks sub, exp or nonce');
    if (claims.nonce !== hashNonce(rawNonce)) {
      throw new ApiError('invalid_apple_token', 'identityToken was issued for another nonce');
    }
    const isEmailVerified = claims.email_verified === true || claims.email_verified === 'true';
    return {
      subject: claims.sub,
      verifiedEmail: isEmailVerified && claims.email ? claims.email : null,
      tokenExpiresAt: new Date(claims.exp * 1000),
    };
  };
}
