export type SubscriptionPeriod = 'monthly' | 'annual';
export type EntitlementSource = 'trial' | SubscriptionPeriod;

/** The server's record of an account's tier, as it last reported it. */
export interface Entitlement {
  tier: 'free' | 'pro';
  source: EntitlementSource | null;
  /** Epoch milliseconds. */
  expiresAt: number | null;
  trialUsed: boolean;
}

export type ReceiptRefusal = 'invalidReceipt' | 'otherAccount';

export interface Offer {
  id: string;
  period: SubscriptionPeriod;
  /** In major units of the store's currency. Used only to compare offers. */
  price: number;
  /** Localized by the store. */
  formattedPrice: string;
}

/** A subscription that the store has charged for. */
export interface Purchase {
  receipt: string;
  period: SubscriptionPeriod;
  /** Epoch milliseconds. */
  expiresAt: number;
}
