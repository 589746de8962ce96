import { addMonths } from 'date-fns/addMonths';

import type { Offer, Purchase, SubscriptionPeriod } from '@/domain/entitlement/types';
import type { BillingService } from '@/types/billing';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'hang'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBillingState {
  outcome: BillingOutcome;
  /** False gives the empty catalog of the production build. */
  hasOffers: boolean;
  isCatalogFailing: boolean;
  isTrialEligible: boolean;
  purchase: Purchase | null;
}

export interface FakeBillingService extends BillingService {
  state: FakeBillingState;
  /** Lets the calls that the `hang` outcome holds succeed. */
  resumePendingCalls(): void;
}

const OFFERS: Offer[] = [
  { id: 'pro.annual', period: 'annual', price: 59.99, formattedPrice: '€59.99' },
  { id: 'pro.monthly', period: 'monthly', price: 9.99, formattedPrice: '€9.99' },
];

const MONTH_COUNTS: Record<SubscriptionPeriod, number> = { monthly: 1, annual: 12 };

export function createFakePurchase(period: SubscriptionPeriod, purchasedAt: number): Purchase {
  const transactionId = Math.random().toString(36).slice(2);
  return {
    receipt: `fake:${period}:${transactionId}`,
    period,
    expiresAt: addMonths(purchasedAt, MONTH_COUNTS[period]).getTime(),
  };
}

export function createFakeBillingService(
  clock: { now(): number },
  state: FakeBillingState = {
    outcome: 'succeed',
    hasOffers: true,
    isCatalogFailing: false,
    isTrialEligible: true,
    purchase: null,
  },
): FakeBillingService {
  const resumeCallbacks: (() => void)[] = [];

  async function simulateStoreCall(): Promise<void> {
    if (state.outcome === 'fail') throw new Error('The fake store call failed: outcome is "fail"');
    if (state.outcome === 'hang')
      await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
  }

  function findActivePurchase(): Purchase | null {
    return state.purchase && state.purchase.expiresAt > clock.now() ? state.purchase : null;
  }

  return {
    state,
    resumePendingCalls: () => resumeCallbacks.splice(0).forEach((resume) => resume()),
    getOffers: async () => {
      if (state.isCatalogFailing) throw new Error('getOffers failed: isCatalogFailing is true');
      return { offers: state.hasOffers ? OFFERS : [], isTrialEligible: state.isTrialEligible };
    },
    purchase: async (offerId) => {
      const offer = OFFERS.find(({ id }) => id === offerId);
      if (!offer) throw new RangeError(`Unknown offerId ${offerId}`);
      await simulateStoreCall();
      if (state.outcome === 'cancel') return { status: 'cancelled' };
      state.purchase = createFakePurchase(offer.period, clock.now());
      return { status: 'purchased', purchase: state.purchase };
    },
    restore: async () => {
      await simulateStoreCall();
      return findActivePurchase();
    },
    getEntitlement: async () => findActivePurchase(),
    manageUrl: () => 'https://store.example/subscriptions',
  };
}
