import { describe, expect, it } from 'vitest';

import { readIsPro } from './readIsPro';
import { restorePurchase } from './restorePurchase';
import { createFakePurchase } from '@dev/billing-fake';
import { createSignedInServices } from '@dev/testing/createSignedInServices';

describe('restorePurchase', () => {
  it('unlocks the subscription that the store holds', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    services.billing.state.purchase = createFakePurchase('annual', services.clock.now());
    expect(await restorePurchase(services, services.token)).toBe('restored');
    expect(readIsPro(services)).toBe(true);
  });

  it('returns notFound when the store holds none', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    expect(await restorePurchase(services, services.token)).toBe('notFound');
  });

  it('rejects the subscription of another account', async () => {
    const services = await createSignedInServices({ tier: 'pro' });
    const { token } = services.fakeApi.seedAccount({ email: 'deniz@example.com' });
    await expect(restorePurchase(services, token)).rejects.toMatchObject({
      code: 'receipt_already_used',
    });
  });
});
