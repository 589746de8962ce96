import type { AccountServices } from '../appServices';
import { upsertEntitlement } from '@/db/profileQueries';
import type { PurchaseResult } from '@/types/billing';

/** A purchase unlocks Pro at once, and is queued for `syncAccount` to report. */
export async function purchaseOffer(
  { billing, db }: Pick<AccountServices, 'billing' | 'db'>,
  offerId: string,
): Promise<PurchaseResult['status']> {
  const result = await billing.purchase(offerId);
  if (result.status === 'purchased') upsertEntitlement(db, { unreportedPurchase: result.purchase });
  return result.status;
}
