import type { Offer, Purchase } from '@/domain/entitlement/types';

export interface OfferCatalog {
  offers: Offer[];
  isTrialEligible: boolean;
}

export type PurchaseResult = { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' };

/** The app store's subscriptions. A method rejects when the store fails. */
export interface BillingService {
  getOffers(): Promise<OfferCatalog>;
  purchase(offerId: string): Promise<PurchaseResult>;
  /** Asks the store for the active subscription, and may show the store's sign-in. */
  restore(): Promise<Purchase | null>;
  /** The active subscription that the store already knows on this device. Shows no interface. */
  getEntitlement(): Promise<Purchase | null>;
  /** The page on which the runner changes or cancels the subscription. */
  manageUrl(): string;
}
