import { Platform } from 'react-native';

import type { BillingService } from '@/types/billing';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** No store billing library is linked, so the catalog is empty and only the trial is offered. */
export function createBillingService(): BillingService {
  return {
    getOffers: () => Promise.resolve({ offers: [], isTrialEligible: true }),
    purchase: (offerId) => Promise.reject(new RangeError(`Unknown offerId ${offerId}`)),
    restore: () => Promise.resolve(null),
    getEntitlement: () => Promise.resolve(null),
    manageUrl: () =>
      Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL,
  };
}
