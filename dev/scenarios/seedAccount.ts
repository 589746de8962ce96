import { subDays } from 'date-fns/subDays';

import type { DevEnvironment } from '../devEnvironment';
import type { AuthSession } from '@/domain/account/types';
import { completeOnboarding } from '@/services/account/completeOnboarding';
import { editProfile } from '@/services/account/editProfile';
import { requestEmailCode } from '@/services/account/requestEmailCode';
import { signInWithEmailCode } from '@/services/account/signInWithEmailCode';
import { startAuthSession } from '@/services/account/startAuthSession';
import { syncAccount } from '@/services/account/syncAccount';
import { openAccountServices, type AccountServices } from '@/services/appServices';
import { purchaseOffer } from '@/services/billing/purchaseOffer';
import { startTrial } from '@/services/billing/startTrial';

export interface AccountSeed {
  email?: string;
  /** `pro` is an annual purchase. `lapsed` needs the in-memory API, which can backdate a trial. */
  tier?: 'pro' | 'trial' | 'free' | 'lapsed';
  weightKg?: number | null;
  caffeineOk?: boolean;
  isOnboarded?: boolean;
}

function createRandomEmail(): string {
  return `runner-${Math.random().toString(36).slice(2, 8)}@example.com`;
}

async function signInNewAccount(env: DevEnvironment, email: string): Promise<AuthSession> {
  await requestEmailCode(env.services, { email, locale: 'en' });
  const code = await env.readSignInCode(email);
  const body = { email, code, locale: 'en', unit: 'km' } as const;
  return (await signInWithEmailCode(env.services, body)).authSession;
}

async function signInLapsedAccount(env: DevEnvironment, email: string): Promise<AuthSession> {
  const expiresAt = subDays(env.clock.now(), 2).toISOString();
  const response = env.fakeApi.seedAccount({
    email,
    entitlement: { source: 'trial', expiresAt, trialUsed: true },
  });
  return (await startAuthSession(env.services, response, 'en')).authSession;
}

/** Signs a new account in through the app's own services, and leaves its sign-in cached. */
export async function seedAccount(
  env: DevEnvironment,
  {
    email = createRandomEmail(),
    tier = 'pro',
    weightKg = 70,
    caffeineOk = false,
    isOnboarded = true,
  }: AccountSeed = {},
): Promise<AccountServices> {
  const signIn = tier === 'lapsed' ? signInLapsedAccount : signInNewAccount;
  const { token, accountId } = await signIn(env, email);
  const services = await openAccountServices(env.services, accountId);

  editProfile(services, weightKg === null ? { caffeineOk } : { weightKg, caffeineOk });
  if (isOnboarded) completeOnboarding(services);
  if (tier === 'trial') await startTrial(services, token);
  if (tier === 'pro') await purchaseOffer(services, 'pro.annual');
  await syncAccount(services, token);
  return services;
}
