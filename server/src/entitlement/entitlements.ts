import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';

import { runTransaction, type Database } from '../db/database';
import { entitlements, purchases } from '../db/schema';
import { ApiError } from '../http/errors';
import { getAccount } from '../me/accounts';
import { addSeconds, DAY_SEC } from '../time';
import type { VerifiedPurchase } from './purchaseVerifier';

const TRIAL_DURATION_SEC = 7 * DAY_SEC;

function matchEntitlementEndedBy(userId: string, instant: Date): SQL | undefined {
  return and(
    eq(entitlements.userId, userId),
    or(isNull(entitlements.expiresAt), lte(entitlements.expiresAt, instant)),
  );
}

/** One conditional update, so exactly one of concurrent requests succeeds. */
export async function startTrial(db: Database, userId: string, now: Date): Promise<void> {
  const { rowCount } = await db
    .update(entitlements)
    .set({ source: 'trial', expiresAt: addSeconds(now, TRIAL_DURATION_SEC), trialUsed: true })
    .where(and(matchEntitlementEndedBy(userId, now), eq(entitlements.trialUsed, false)));
  if (rowCount === 1) return;

  const { entitlement } = await getAccount(db, userId);
  throw entitlement.trialUsed
    ? new ApiError('trial_already_used', 'The account has already used its trial')
    : new ApiError('already_subscribed', 'The account has an active subscription');
}

/** A transaction is applied once, to the first account that submits it, and never shortens Pro. */
export function applyPurchase(
  db: Database,
  userId: string,
  purchase: VerifiedPurchase,
  now: Date,
): Promise<void> {
  return runTransaction(db, async (transaction) => {
    const { rowCount } = await transaction
      .insert(purchases)
      .values({ ...purchase, userId, createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await transaction
        .update(entitlements)
        .set({ source: purchase.period, expiresAt: purchase.expiresAt })
        .where(matchEntitlementEndedBy(userId, purchase.expiresAt));
      return;
    }

    const [recordedPurchase] = await transaction
      .select({ userId: purchases.userId })
      .from(purchases)
      .where(eq(purchases.transactionId, purchase.transactionId));
    if (recordedPurchase?.userId !== userId) {
      throw new ApiError('receipt_already_used', 'receipt belongs to another account');
    }
  });
}
