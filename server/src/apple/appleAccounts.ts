import { eq } from 'drizzle-orm';

import { runTransaction, type Database } from '../db/database';
import { appleIdentities, appleNonces } from '../db/schema';
import type { Services } from '../http/environment';
import { ApiError } from '../http/errors';
import { findOrCreateAccount, getAccount, type AccountRows } from '../me/accounts';
import type { UserUpdate } from '../me/schemas';
import type { AppleClient } from './appleClient';
import { hashNonce } from './identityTokens';

interface AppleCredential {
  identityToken: string;
  nonce: string;
  authorizationCode: string;
}

function requireAppleClient({ appleClient }: Services): AppleClient {
  if (!appleClient) throw new ApiError('apple_unavailable', 'Sign in with Apple is not configured');
  return appleClient;
}

/** The primary key lets exactly one of concurrent requests use `rawNonce`. */
async function redeemNonce(db: Database, rawNonce: string, expiresAt: Date): Promise<void> {
  const { rowCount } = await db
    .insert(appleNonces)
    .values({ nonceHash: hashNonce(rawNonce), expiresAt })
    .onConflictDoNothing();
  if (rowCount !== 1) throw new ApiError('invalid_apple_token', 'nonce has already been used');
}

/**
 * Finds the account by Apple's subject, then by the verified address, and otherwise creates it
 * with `settings`. A failed code exchange fails the sign-in, so that every identity is revocable.
 */
export async function findOrCreateAppleAccount(
  services: Services,
  { identityToken, nonce, authorizationCode }: AppleCredential,
  settings: UserUpdate,
): Promise<AccountRows> {
  const { db, clock } = services;
  const appleClient = requireAppleClient(services);
  const { subject, verifiedEmail, tokenExpiresAt } = await appleClient.verifyIdentityToken(
    identityToken,
    nonce,
  );
  await redeemNonce(db, nonce, tokenExpiresAt);
  const encryptedRefreshToken = await appleClient.exchangeAuthorizationCode(
    authorizationCode,
    subject,
  );

  return runTransaction(db, async (transaction) => {
    const [knownIdentity] = await transaction
      .update(appleIdentities)
      .set({ encryptedRefreshToken })
      .where(eq(appleIdentities.subject, subject))
      .returning({ userId: appleIdentities.userId });
    if (knownIdentity) return getAccount(transaction, knownIdentity.userId);

    const account = await findOrCreateAccount(transaction, {
      ...settings,
      authSubject: `apple:${subject}`,
      email: verifiedEmail,
      createdAt: clock.now(),
    });
    await transaction
      .insert(appleIdentities)
      .values({ subject, userId: account.user.id, encryptedRefreshToken })
      .onConflictDoNothing();
    return account;
  });
}

/** Logs a failed revocation instead of rejecting, because it must not prevent a deletion. */
export async function revokeAppleTokens(services: Services, userId: string): Promise<void> {
  const identities = await services.db
    .select({ encryptedRefreshToken: appleIdentities.encryptedRefreshToken })
    .from(appleIdentities)
    .where(eq(appleIdentities.userId, userId));
  for (const { encryptedRefreshToken } of identities) {
    try {
      await requireAppleClient(services).revokeRefreshToken(encryptedRefreshToken);
    } catch (error) {
      services.logger.error({ error }, 'Apple token revocation failed');
    }
  }
}
