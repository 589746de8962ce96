import { describe, expect, it } from 'vitest';

import { computeSubscription, grantsPro } from './subscription';

const HOUR_MS = 3_600_000;
const expiresAt = Date.UTC(2027, 0, 17);
const cachedPro = { tier: 'pro', source: 'monthly', expiresAt, trialUsed: false } as const;
const neverPro = { tier: 'free', source: null, expiresAt: null, trialUsed: false } as const;

describe('computeSubscription', () => {
  it.each([
    [-1, 'active', true],
    [0, 'grace', true],
    [72 * HOUR_MS - 1, 'grace', true],
    [72 * HOUR_MS, 'lapsed', false],
  ])('evaluates a cached Pro tier %i ms after expiresAt as %s', (offsetMs, status, isPro) => {
    const subscription = computeSubscription(cachedPro, null, expiresAt + offsetMs);
    expect([subscription.status, grantsPro(subscription)]).toEqual([status, isPro]);
  });

  it('gives no grace once the server has confirmed the expiry', () => {
    const confirmed = { ...cachedPro, tier: 'free' } as const;
    expect(computeSubscription(confirmed, null, expiresAt + 1)).toEqual({ status: 'lapsed' });
  });

  it('evaluates an account that never had Pro as free', () => {
    expect(computeSubscription(neverPro, null, expiresAt)).toEqual({ status: 'free' });
  });

  it('counts an unreported purchase', () => {
    const purchase = { receipt: 'receipt', period: 'annual', expiresAt } as const;
    expect(computeSubscription(neverPro, purchase, expiresAt - 1)).toMatchObject({
      status: 'active',
      source: 'annual',
    });
  });

  it('prefers the confirmed term when it outlasts the unreported purchase', () => {
    const purchase = { receipt: 'receipt', period: 'annual', expiresAt: expiresAt - 1 } as const;
    expect(computeSubscription(cachedPro, purchase, 0)).toMatchObject({ source: 'monthly' });
  });
});
