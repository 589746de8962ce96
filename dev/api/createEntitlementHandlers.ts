import { MS_PER_DAY } from '@/domain/calendar/localDate';
import type { Clock } from '@/types/clock';

import type { AccountStore, StoredAccount } from './createAccountStore';
import { createErrorResponse, createJsonResponse, type RequestBody } from './responses';

interface EntitlementHandlers {
  startTrial(account: StoredAccount): Response;
  submitPurchase(account: StoredAccount, body: RequestBody<'submitPurchase'>): Response;
}

const PRO_DAY_COUNTS = { trial: 7, monthly: 30, annual: 365 };

export function createEntitlementHandlers(
  { accountsByReceipt, isPro, serializeAccount }: AccountStore,
  clock: Pick<Clock, 'now'>,
): EntitlementHandlers {
  function grantPro({ entitlement }: StoredAccount, source: keyof typeof PRO_DAY_COUNTS): void {
    const expiresAt = new Date(clock.now() + PRO_DAY_COUNTS[source] * MS_PER_DAY).toISOString();
    if (expiresAt > (entitlement.expiresAt ?? ''))
      Object.assign(entitlement, { source, expiresAt });
  }

  function startTrial(account: StoredAccount): Response {
    if (account.entitlement.trialUsed) return createErrorResponse(409, 'trial_already_used');
    if (isPro(account)) return createErrorResponse(409, 'already_subscribed');
    account.entitlement.trialUsed = true;
    grantPro(account, 'trial');
    return createJsonResponse(serializeAccount(account));
  }

  function submitPurchase(
    account: StoredAccount,
    { receipt }: RequestBody<'submitPurchase'>,
  ): Response {
    const period = /^fake:(monthly|annual):.+$/.exec(receipt)?.[1];
    if (period !== 'monthly' && period !== 'annual') {
      return createErrorResponse(422, 'invalid_receipt');
    }
    const owner = accountsByReceipt.get(receipt);
    if (owner && owner !== account) return createErrorResponse(409, 'receipt_already_used');
    if (!owner) grantPro(account, period);
    accountsByReceipt.set(receipt, account);
    return createJsonResponse(serializeAccount(account));
  }

  return { startTrial, submitPurchase };
}
