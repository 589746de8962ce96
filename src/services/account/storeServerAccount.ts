import type { AccountServices } from '../appServices';
import type { ServerAccount } from './accountRequest';
import { getProfile, upsertEntitlement, upsertProfile } from '@/db/profileQueries';

/** Caches the server's response. A local edit that the server has not seen wins over its value. */
export function storeServerAccount(
  { db, clock }: Pick<AccountServices, 'db' | 'clock'>,
  { user, entitlement, serverTime }: ServerAccount,
): void {
  db.transaction((transaction) => {
    const { pendingEdits } = getProfile(transaction);
    upsertProfile(transaction, {
      weightKg: pendingEdits.weightKg ?? user.weightKg,
      caffeineOk: pendingEdits.caffeineOk ?? user.caffeineOk,
    });
    upsertEntitlement(transaction, {
      tier: entitlement.tier,
      source: entitlement.source,
      expiresAt: entitlement.expiresAt === null ? null : Date.parse(entitlement.expiresAt),
      trialUsed: entitlement.trialUsed,
      trustedAt: Date.parse(serverTime),
      deviceAt: clock.now(),
    });
  });
}
