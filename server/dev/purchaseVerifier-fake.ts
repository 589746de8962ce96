import type { Dependencies } from '../src/dependencies';
import type { PurchaseVerifier } from '../src/entitlement/purchaseVerifier';
import { addSeconds, DAY_SEC } from '../src/time';

const PERIOD_DURATIONS_SEC = { monthly: 30 * DAY_SEC, annual: 365 * DAY_SEC };
const RECEIPT_PATTERN = /^fake:(monthly|annual):([\w.:-]{1,128})$/;

/** Accepts the fake billing's receipts, `fake:<monthly|annual>:<transactionId>`. */
export function createFakePurchaseVerifier(clock: Dependencies['clock']): PurchaseVerifier {
  return {
    async verifyReceipt(receipt) {
      const [, period, transactionId] = RECEIPT_PATTERN.exec(receipt) ?? [];
      if (!transactionId || (period !== 'monthly' && period !== 'annual')) return null;
      const expiresAt = addSeconds(clock.now(), PERIOD_DURATIONS_SEC[period]);
      return { transactionId, period, expiresAt };
    },
  };
}
