import { describe, expect, it } from 'vitest';

import { syncAccount } from '../account/syncAccount';
import { purchaseOffer } from './purchaseOffer';
import { readIsPro } from './readIsPro';
import { getEntitlement, upsertEntitlement } from '@/db/profileQueries';
import { createSignedInServices } from '@dev/testing/createSignedInServices';

describe('purchaseOffer', () => {
  it('unlocks Pro while the server is unreachable, and reports the receipt later', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    services.fakeApi.state.network = 'offline';
    await purchaseOffer(services, 'pro.monthly');
    await expect(syncAccount(services, services.token)).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(readIsPro(services)).toBe(true);

    services.fakeApi.state.network = 'online';
    await syncAccount(services, services.token);
    expect(getEntitlement(services.db)).toMatchObject({
      tier: 'pro',
      source: 'monthly',
      unreportedPurchase: null,
    });
  });

  it('ends Pro when the server refuses the receipt', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    const expiresAt = services.clock.now() + 1000;
    upsertEntitlement(services.db, {
      unreportedPurchase: { receipt: 'unknown', period: 'annual', expiresAt },
    });
    await syncAccount(services, services.token);
    expect(readIsPro(services)).toBe(false);
    expect(getEntitlement(services.db).receiptRefusal).toBe('invalidReceipt');
  });

  it('clears a refusal when the server accepts a later purchase', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    upsertEntitlement(services.db, { receiptRefusal: 'invalidReceipt' });
    await purchaseOffer(services, 'pro.monthly');
    await syncAccount(services, services.token);
    expect(getEntitlement(services.db).receiptRefusal).toBeNull();
  });

  it('leaves the tier unchanged on cancel', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    services.billing.state.outcome = 'cancel';
    expect(await purchaseOffer(services, 'pro.annual')).toBe('cancelled');
    expect(readIsPro(services)).toBe(false);
  });

  it('leaves the tier unchanged on failure', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    services.billing.state.outcome = 'fail';
    await expect(purchaseOffer(services, 'pro.annual')).rejects.toThrow('outcome is "fail"');
    expect(readIsPro(services)).toBe(false);
  });
});
