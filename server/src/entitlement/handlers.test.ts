import { describe, expect, it } from 'vitest';

import { advanceTime, setUpTestServers, type TestServer } from '../../dev/testing/testServer';
import { DAY_SEC } from '../time';

const startServer = setUpTestServers();

async function signIn(server: TestServer, email?: string) {
  const token = await server.signIn(email);
  return {
    startTrial: () => server.send('POST /me/trial', { token }),
    submitReceipt: (receipt: string) =>
      server.send('POST /me/purchases', { token, body: { receipt } }),
    getEntitlement: async () => (await server.send('GET /me', { token })).body.entitlement,
  };
}

describe('POST /me/trial', () => {
  it('grants Pro for seven days', async () => {
    const runner = await signIn(await startServer());

    expect((await runner.startTrial()).body.entitlement).toEqual({
      tier: 'pro',
      source: 'trial',
      expiresAt: '2027-01-18T08:00:00.000Z',
      trialUsed: true,
    });
    advanceTime(7 * DAY_SEC);
    expect((await runner.getEntitlement())?.tier).toBe('free');
  });

  it('refuses a second trial after the first has ended', async () => {
    const runner = await signIn(await startServer());
    await runner.startTrial();
    advanceTime(8 * DAY_SEC);

    expect((await runner.startTrial()).outcome).toBe('trial_already_used');
  });

  it('accepts exactly one of concurrent requests', async () => {
    const runner = await signIn(await startServer());

    const responses = await Promise.all(Array.from({ length: 10 }, runner.startTrial));

    expect(responses.filter(({ outcome }) => outcome === 'ok')).toHaveLength(1);
  });

  it('refuses to replace an active subscription', async () => {
    const runner = await signIn(await startServer());
    await runner.submitReceipt('fake:annual:1');

    expect((await runner.startTrial()).outcome).toBe('already_subscribed');
  });
});

describe('POST /me/purchases', () => {
  it.each([
    ['monthly', '2027-02-10T08:00:00.000Z'],
    ['annual', '2028-01-11T08:00:00.000Z'],
  ])('replaces a trial with the %s subscription', async (source, expiresAt) => {
    const runner = await signIn(await startServer());
    await runner.startTrial();

    const { body } = await runner.submitReceipt(`fake:${source}:1`);

    expect(body.entitlement).toEqual({ tier: 'pro', source, expiresAt, trialUsed: true });
  });

  it('does not extend Pro when a receipt is submitted again', async () => {
    const runner = await signIn(await startServer());
    await runner.submitReceipt('fake:monthly:1');
    advanceTime(31 * DAY_SEC);

    const { body } = await runner.submitReceipt('fake:monthly:1');

    expect(body.entitlement).toMatchObject({ tier: 'free', expiresAt: '2027-02-10T08:00:00.000Z' });
  });

  it('extends Pro for a new transaction', async () => {
    const runner = await signIn(await startServer());
    await runner.submitReceipt('fake:monthly:1');
    advanceTime(30 * DAY_SEC);

    const { body } = await runner.submitReceipt('fake:monthly:2');

    expect(body.entitlement?.expiresAt).toBe('2027-03-12T08:00:00.000Z');
  });

  it('does not shorten a longer subscription', async () => {
    const runner = await signIn(await startServer());
    await runner.submitReceipt('fake:annual:1');

    expect((await runner.submitReceipt('fake:monthly:2')).body.entitlement?.source).toBe('annual');
  });

  it('grants Pro to one of two accounts that submit the same receipt', async () => {
    const server = await startServer();
    const runners = [await signIn(server), await signIn(server, 'other@example.com')];

    const responses = await Promise.all(
      runners.map((runner) => runner.submitReceipt('fake:annual:1')),
    );

    const entitlements = await Promise.all(runners.map((runner) => runner.getEntitlement()));
    expect(responses.map(({ outcome }) => outcome).sort()).toEqual(['ok', 'receipt_already_used']);
    expect(entitlements.map((entitlement) => entitlement?.tier).sort()).toEqual(['free', 'pro']);
  });

  it.each(['pro', 'fake:lifetime:1', 'fake:annual:'])('rejects the receipt %s', async (receipt) => {
    const runner = await signIn(await startServer());

    expect((await runner.submitReceipt(receipt)).outcome).toBe('invalid_receipt');
  });

  it('answers billing_unavailable in production, which has no verifier', async () => {
    const runner = await signIn(await startServer({ production: {} }));

    expect((await runner.submitReceipt('fake:annual:1')).outcome).toBe('billing_unavailable');
  });

  it('answers billing_unavailable when the verifier fails', async () => {
    const purchaseVerifier = { verifyReceipt: () => Promise.reject(new Error('Store timeout')) };
    const runner = await signIn(await startServer({ production: { purchaseVerifier } }));

    expect((await runner.submitReceipt('receipt')).outcome).toBe('billing_unavailable');
  });
});
