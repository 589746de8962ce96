import { createAuthHeaders, hasErrorCode, unwrapResponse } from '../account/accountRequest';
import { storeServerAccount } from '../account/storeServerAccount';
import type { AccountServices } from '../appServices';
import { getEntitlement, upsertEntitlement } from '@/db/profileQueries';
import type { Purchase, ReceiptRefusal } from '@/domain/entitlement/types';

type Services = Pick<AccountServices, 'api' | 'db' | 'clock'>;

export function getReceiptRefusal(error: unknown): ReceiptRefusal | null {
  if (hasErrorCode(error, 'invalid_receipt')) return 'invalidReceipt';
  return hasErrorCode(error, 'receipt_already_used') ? 'otherAccount' : null;
}

/** A refusal is stored for a queued purchase only, since that one had already unlocked Pro. */
function dequeuePurchase(
  { db }: Services,
  { receipt }: Purchase,
  receiptRefusal: ReceiptRefusal | null,
): void {
  if (getEntitlement(db).unreportedPurchase?.receipt !== receipt) return;
  upsertEntitlement(db, { unreportedPurchase: null, receiptRefusal });
}

/** Sends the receipt to the server. A queued purchase stays queued until it is accepted or refused. */
export async function submitPurchase(
  services: Services,
  token: string,
  purchase: Purchase,
): Promise<void> {
  try {
    const account = await unwrapResponse(
      services.api.POST('/me/purchases', {
        headers: createAuthHeaders(token),
        body: { receipt: purchase.receipt },
      }),
    );
    storeServerAccount(services, account);
    dequeuePurchase(services, purchase, null);
    upsertEntitlement(services.db, { receiptRefusal: null });
  } catch (error) {
    const refusal = getReceiptRefusal(error);
    if (refusal) dequeuePurchase(services, purchase, refusal);
    throw error;
  }
}
