import type { AppleClient } from '../src/apple/appleClient';
import type { Dependencies } from '../src/dependencies';
import { ApiError } from '../src/http/errors';
import { addSeconds, DAY_SEC } from '../src/time';

const IDENTITY_TOKEN_PATTERN = /^fake:apple:([\w.-]{1,128})(?::([\w.+-]{1,64}@[\w.-]{1,128}))?$/;

/** Accepts `fake:apple:<subject>` and `fake:apple:<subject>:<verified e-mail>`, with any code. */
export function createFakeAppleClient(clock: Dependencies['clock']): AppleClient {
  return {
    async verifyIdentityToken(identityToken) {
      const [, subject, email] = IDENTITY_TOKEN_PATTERN.exec(identityToken) ?? [];
      if (!subject) {
        throw new ApiError('invalid_apple_token', 'identityToken must be fake:apple:<subject>');
      }
      return {
        subject,
        verifiedEmail: email?.toLowerCase() ?? null,
        tokenExpiresAt: addSeconds(clock.now(), DAY_SEC),
      };
    },
    exchangeAuthorizationCode: async (_code, subject) => `fake-refresh-token:${subject}`,
    revokeRefreshToken: async () => undefined,
  };
}
