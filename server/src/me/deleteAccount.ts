import { eq, inArray } from 'drizzle-orm';

import { revokeAppleTokens } from '../apple/appleAccounts';
import { computeHmac } from '../auth/hmac';
import { getEmailRateLimitKeys } from '../auth/rateLimits';
import { runTransaction } from '../db/database';
import { emailCodes, rateLimits, users } from '../db/schema';
import type { Services } from '../http/environment';
import type { AccountRows } from './accounts';

/**
 * Tables that reference `users` cascade. The limits of the address are deleted too, since only its
 * owner holds a token; the limit per client remains, and bounds a loop of sign-ups and deletions.
 */
export async function deleteAccount(services: Services, user: AccountRows['user']): Promise<void> {
  // Revoked first: a request interrupted here can be retried, because the rows still exist.
  await revokeAppleTokens(services, user.id);

  await runTransaction(services.db, async (transaction) => {
    await transaction.delete(users).where(eq(users.id, user.id));
    if (user.email === null) return;

    const emailHmac = computeHmac(services.config, user.email);
    const rateLimitKeys = getEmailRateLimitKeys(services.rateLimiters, emailHmac);
    await transaction.delete(emailCodes).where(eq(emailCodes.emailHmac, emailHmac));
    await transaction.delete(rateLimits).where(inArray(rateLimits.key, rateLimitKeys));
  });
}
