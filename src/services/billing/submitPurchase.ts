import {
  createAuthHeaders,
  hasErrorCode,
  unwrapResponse,
  type AccountErrorCode,
} from '../account/accountRequest';
import { storeServerAccount } from '../account/storeServerAccount';
import type { AccountServices } from '../appServices';
import { getEntitlement, upsertEntitlement } from '@/db/profileQueries';
import type { Purchase } from '@/domain/entitlement/types';

type Services = Pick<AccountServices, 'api' | 'db' | 'clock'>;

export const RECEIPT_REFUSAL_CODES: AccountErrorCode[] = [
  'invalid_receipt',
  'receipt_already_used',
];

function dequeuePurchase({ db }: Services, { receipt }: Purchase): void {
  if (getEntitlement(db).unreportedPurchase?.receipt !== receipt) return;
  upsertEntitlement(db, { unreportedPurchase: null });
}

/** Hands the receipt to the server. A queued purchase stays queued until it is accepted or refused. */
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
    dequeuePurchase(services, purchase);
  } catch (error) {
    if (hasErrorCode(error, ...RECEIPT_REFUSAL_CODES)) dequeuePurchase(services, purchase);
    throw error;
  }
}
