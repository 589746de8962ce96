import type { SUBSCRIPTION_PERIODS } from '../db/schema';

export interface VerifiedPurchase {
  /** Unique across stores, and different for each renewal. */
  transactionId: string;
  period: (typeof SUBSCRIPTION_PERIODS)[number];
  expiresAt: Date;
}

export interface PurchaseVerifier {
  /** Resolves with `null` when the store refuses `receipt`; rejects when it is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
