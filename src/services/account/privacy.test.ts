import { describe, expect, it } from 'vitest';

import { purchaseOffer } from '../billing/purchaseOffer';
import { readIsPro } from '../billing/readIsPro';
import { readTraining } from '../plan/readTraining';
import { readReadiness } from '../readiness/readReadiness';
import { updateReminder } from '../reminder/updateReminder';
import { loadAuthSession } from './authSessionStorage';
import { completeAccountDeletions } from './completeAccountDeletions';
import { dismissNotice } from './dismissNotice';
import { requestAccountDeletion } from './requestAccountDeletion';
import { signOut } from './signOut';
import { syncAccount } from './syncAccount';
import { getProfile } from '@/db/profileQueries';
import { getReminderPreference } from '@/db/reminderQueries';
import { countImportedRuns } from '@/db/runQueries';
import { seedAccount } from '@dev/scenarios/seedAccount';
import { seedTraining } from '@dev/scenarios/seedTraining';
import { createTestEnvironment } from '@dev/testing/createTestServices';

const EMAIL = 'deniz@example.com';

async function createTrainingRunner() {
  const env = createTestEnvironment();
  const services = await seedTraining(env, {
    account: { email: EMAIL, tier: 'trial', weightKg: 64, caffeineOk: true },
  });
  const authSession = await loadAuthSession(services);
  if (!authSession) throw new Error('seedTraining stored no AuthSession');
  await purchaseOffer(services, 'pro.monthly');
  await syncAccount(services, authSession.token);
  return { env, services, authSession };
}

describe('a full journey', () => {
  it('sends only sign-in, profile and billing fields', async () => {
    const { env, services, authSession } = await createTrainingRunner();
    expect(countImportedRuns(services.db)).toBeGreaterThan(50);
    expect(readTraining(services)?.plan.weeks).toHaveLength(16);
    expect(readReadiness(services).readiness).toBe('go');
    await requestAccountDeletion(services, authSession);
    await completeAccountDeletions(services);

    expect(env.fakeApi.requests.map(({ method, path, body }) => [method, path, body])).toEqual([
      ['POST', '/auth/email/request', { email: EMAIL, locale: 'en' }],
      [
        'POST',
        '/auth/email/verify',
        { email: EMAIL, code: expect.stringMatching(/^\d{6}$/), locale: 'en', unit: 'km' },
      ],
      ['POST', '/me/trial', undefined],
      ['PATCH', '/me', { weightKg: 64, caffeineOk: true }],
      ['GET', '/me', undefined],
      ['POST', '/me/purchases', { receipt: expect.stringMatching(/^fake:monthly:\w+$/) }],
      ['DELETE', '/me', undefined],
    ]);
  });
});

describe('after a sign-out', () => {
  async function createSignedOutRunner() {
    const { env, services, authSession } = await createTrainingRunner();
    await updateReminder(services, { isEnabled: true }, '');
    dismissNotice(services, 'missed:1');
    await signOut(services, authSession.token);
    env.clock.addMinutes(2);
    return { env, runCount: countImportedRuns(services.db) };
  }

  it('a second account has none of the runs, plan, nights, profile, reminder or Pro', async () => {
    const { env } = await createSignedOutRunner();
    const second = await seedAccount(env, { tier: 'free', weightKg: null });
    expect(countImportedRuns(second.db)).toBe(0);
    expect(readTraining(second)).toBeNull();
    expect(readReadiness(second).readiness).toBe('unknown');
    expect(getProfile(second.db)).toMatchObject({ weightKg: null, dismissedNoticeIds: [] });
    expect(getReminderPreference(second.db).isEnabled).toBe(false);
    expect(readIsPro(second)).toBe(false);
  });

  it('the first account finds its runs and plan again', async () => {
    const { env, runCount } = await createSignedOutRunner();
    const first = await seedAccount(env, { email: EMAIL, tier: 'free' });
    expect(countImportedRuns(first.db)).toBe(runCount);
    expect(readTraining(first)?.race.name).toBe('Spring Marathon');
  });
});
