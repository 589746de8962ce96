import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from './haptics';
import { showToast } from './showToast';
import { useAccountServices } from './useAccountServices';
import { restartAccountSync } from './useAccountSync';
import { useAuthSession } from './useAuthSession';
import { refreshLocalQueries } from './useLocalQuery';
import type { PaywallOption } from './usePaywallOptions';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';
import type { paywall } from '@/i18n/en/paywall';
import { AccountRequestError, type AccountErrorCode } from '@/services/account/accountRequest';
import { purchaseOffer } from '@/services/billing/purchaseOffer';
import { restorePurchase } from '@/services/billing/restorePurchase';
import { startTrial } from '@/services/billing/startTrial';
import { getReceiptRefusal } from '@/services/billing/submitPurchase';

export type CheckoutRequest = PaywallOption | 'restore';
type CheckoutResult = keyof typeof paywall.results;
type ErrorKey = keyof typeof paywall.errors;

const ERROR_KEYS: Partial<Record<AccountErrorCode, ErrorKey>> = {
  unreachable: 'unreachable',
  trial_already_used: 'trialUsed',
  already_subscribed: 'alreadySubscribed',
  billing_unavailable: 'billingUnavailable',
};

function getErrorKey(error: Error): ErrorKey {
  if (!(error instanceof AccountRequestError)) return 'store';
  return getReceiptRefusal(error) ?? ERROR_KEYS[error.code] ?? 'server';
}

export function isUnlockResult(result: CheckoutResult): boolean {
  return result !== 'cancelled' && result !== 'notFound';
}

/** Starts the trial, buys an offer or restores. It finishes even if the paywall has been closed. */
export function useCheckout(): UseMutationResult<CheckoutResult, Error, CheckoutRequest> {
  const services = useAccountServices();
  const queryClient = useQueryClient();
  const { token } = useAuthSession();
  const { t } = useTranslation();

  return useMutation({
    // React Query polls an unobserved pending mutation at this interval, so 0 would busy-loop.
    gcTime: MS_PER_SECOND,
    mutationFn: async (request: CheckoutRequest): Promise<CheckoutResult> => {
      if (request === 'restore') return restorePurchase(services, token);
      if (request.period !== 'trial') return purchaseOffer(services, request.id);
      await startTrial(services, token);
      return 'trialStarted';
    },
    onSuccess: (result) => {
      const isUnlocked = isUnlockResult(result);
      if (isUnlocked) playSuccessHaptic();
      showToast({ message: t(`paywall.results.${result}`), tone: isUnlocked ? 'success' : 'info' });
    },
    onError: (error) => {
      showToast({ message: t(`paywall.errors.${getErrorKey(error)}`), tone: 'error' });
    },
    onSettled: () => {
      void restartAccountSync(queryClient);
      return refreshLocalQueries(queryClient);
    },
  });
}
