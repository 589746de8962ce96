import { describe, expect, it } from 'vitest';

import { syncAccount } from '../account/syncAccount';
import { readIsPro } from './readIsPro';
import { recordElapsedTime } from './recordElapsedTime';
import { createSignedInServices } from '@dev/testing/createSignedInServices';

describe('readIsPro on a 7-day trial', () => {
  it.each([
    [9, true],
    [10, false],
  ])('after %i days without the server returns %s', async (dayCount, isPro) => {
    const services = await createSignedInServices({ tier: 'trial' });
    services.clock.addDays(dayCount);
    expect(readIsPro(services)).toBe(isPro);
  });

  it('returns false as soon as the server confirms the expiry', async () => {
    const services = await createSignedInServices({ tier: 'trial' });
    services.clock.addDays(7);
    await syncAccount(services, services.token);
    expect(readIsPro(services)).toBe(false);
  });

  it('stays false when the clock is set back after the grace period', async () => {
    const services = await createSignedInServices({ tier: 'trial' });
    services.clock.addDays(10);
    recordElapsedTime(services);
    services.clock.addDays(-9);
    expect(readIsPro(services)).toBe(false);
  });

  it('counts the days that pass after the clock is set back', async () => {
    const services = await createSignedInServices({ tier: 'trial' });
    services.clock.addDays(-365);
    recordElapsedTime(services);
    services.clock.addDays(10);
    expect(readIsPro(services)).toBe(false);
  });

  it('recovers from a clock that ran ahead once the server answers', async () => {
    const services = await createSignedInServices({ tier: 'trial' });
    services.clock.addDays(365);
    recordElapsedTime(services);
    services.clock.addDays(-365);
    await syncAccount(services, services.token);
    expect(readIsPro(services)).toBe(true);
  });
});
