import { describe, expect, it } from 'vitest';

import { readIsPro } from '../billing/readIsPro';
import { startTrial } from '../billing/startTrial';
import { createAuthHeaders } from './accountRequest';
import { editProfile } from './editProfile';
import { syncAccount } from './syncAccount';
import { getProfile } from '@/db/profileQueries';
import { createFakePurchase } from '@dev/billing-fake';
import { createSignedInServices } from '@dev/testing/createSignedInServices';

describe('syncAccount', () => {
  it('sends edits that were made offline in one request', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    services.fakeApi.state.network = 'offline';
    editProfile(services, { weightKg: 68 });
    await expect(syncAccount(services, services.token)).rejects.toMatchObject({
      code: 'unreachable',
    });
    editProfile(services, { unit: 'mi' });

    services.fakeApi.state.network = 'online';
    await syncAccount(services, services.token);
    expect(services.fakeApi.requests.at(-1).body).toEqual({ weightKg: 68, unit: 'mi' });
    expect(getProfile(services.db).pendingEdits).toEqual({});
  });

  it('keeps an edit that is made while a request is in flight', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    editProfile(services, { weightKg: 68 });
    const sync = syncAccount(services, services.token);
    editProfile(services, { weightKg: 67 });
    await sync;
    expect(getProfile(services.db)).toMatchObject({ weightKg: 67, pendingEdits: { weightKg: 67 } });
  });

  it('stores a weight that another device changed', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    await services.api.PATCH('/me', {
      headers: createAuthHeaders(services.token),
      body: { weightKg: 72 },
    });
    await syncAccount(services, services.token);
    expect(getProfile(services.db).weightKg).toBe(72);
  });

  it('discards the response to an aborted sync', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    await startTrial(services, services.token);
    services.clock.addDays(8);
    await syncAccount(services, services.token, AbortSignal.abort());
    expect(readIsPro(services)).toBe(true);
  });

  it('reports a store renewal that the server has not recorded', async () => {
    const services = await createSignedInServices({ tier: 'lapsed' });
    services.billing.state.purchase = createFakePurchase('monthly', services.clock.now());
    await syncAccount(services, services.token);
    expect(readIsPro(services)).toBe(true);
  });
});
