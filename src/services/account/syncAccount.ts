import type { AccountServices } from '../appServices';
import { getReceiptRefusal, submitPurchase } from '../billing/submitPurchase';
import { createAuthHeaders, unwrapResponse, type ServerAccount } from './accountRequest';
import { storeServerAccount } from './storeServerAccount';
import { getEntitlement, getProfile, upsertProfile } from '@/db/profileQueries';
import type { ProfileEdits } from '@/domain/account/types';

type Services = Pick<AccountServices, 'api' | 'billing' | 'db' | 'clock'>;

function fetchAccount(
  { api }: Services,
  token: string,
  edits: ProfileEdits,
): Promise<ServerAccount> {
  const headers = createAuthHeaders(token);
  return Object.keys(edits).length === 0
    ? unwrapResponse(api.GET('/me', { headers }))
    : unwrapResponse(api.PATCH('/me', { headers, body: edits }));
}

/** Keeps an edit that was made while `sentEdits` were in flight. */
function dequeueEdits({ db }: Services, sentEdits: ProfileEdits): void {
  const unsentEntries = Object.entries(getProfile(db).pendingEdits).filter(
    ([key, value]) => sentEdits[key as keyof ProfileEdits] !== value,
  );
  upsertProfile(db, { pendingEdits: Object.fromEntries(unsentEntries) });
}

/** Reports a queued purchase, or a renewal that the store knows and the server does not. */
async function reportPurchase(services: Services, token: string): Promise<void> {
  const { tier, unreportedPurchase } = getEntitlement(services.db);
  const purchase =
    unreportedPurchase ?? (tier === 'free' ? await services.billing.getEntitlement() : null);
  if (!purchase) return;
  try {
    await submitPurchase(services, token, purchase);
  } catch (error) {
    if (!getReceiptRefusal(error)) throw error;
  }
}

/**
 * Sends what was queued offline and caches the server's account. A response that arrives after
 * `signal` aborted is dropped, because a later request has superseded it.
 */
export async function syncAccount(
  services: Services,
  token: string,
  signal?: AbortSignal,
): Promise<void> {
  const { pendingEdits } = getProfile(services.db);
  const account = await fetchAccount(services, token, pendingEdits);
  if (signal?.aborted) return;
  storeServerAccount(services, account);
  dequeueEdits(services, pendingEdits);
  await reportPurchase(services, token);
}
