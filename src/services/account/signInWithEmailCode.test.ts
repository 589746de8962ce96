import { describe, expect, it } from 'vitest';

import { loadAuthSession } from './authSessionStorage';
import { editProfile } from './editProfile';
import { requestEmailCode } from './requestEmailCode';
import { signInWithEmailCode } from './signInWithEmailCode';
import { signOut } from './signOut';
import { createApiClient } from '@/api/client';
import { getProfile } from '@/db/profileQueries';
import { openAccountServices } from '@/services/appServices';
import { createTestEnvironment } from '@dev/testing/createTestServices';

const EMAIL = 'irmak@example.com';

async function requestCode(env, email = EMAIL) {
  env.clock.addMinutes(1);
  await requestEmailCode(env.services, { email, locale: 'tr' });
  return env.readSignInCode(email);
}

function verifyCode(env, code, email = EMAIL) {
  return signInWithEmailCode(env.services, { email, code, locale: 'tr', unit: 'km' });
}

async function signIn(env, email = EMAIL) {
  const { authSession, unit } = await verifyCode(env, await requestCode(env, email), email);
  const services = await openAccountServices(env.services, authSession.accountId);
  return { ...services, token: authSession.token, unit };
}

describe('requestEmailCode', () => {
  it('reports the delay of a rate limit', async () => {
    const env = createTestEnvironment();
    await requestCode(env);
    await expect(
      requestEmailCode(env.services, { email: EMAIL, locale: 'en' }),
    ).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSec: 60,
    });
  });

  it.each(['offline', 'hang'])('reports a network in state %s as unreachable', async (network) => {
    const { fakeApi } = createTestEnvironment();
    fakeApi.state.network = network;
    const api = createApiClient({
      baseUrl: 'http://localhost',
      fetch: fakeApi.fetch,
      timeoutMs: 20,
    });
    await expect(requestEmailCode({ api }, { email: EMAIL, locale: 'en' })).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it.each([200, 502])('reports an HTML response with status %i as unreachable', async (status) => {
    const fetch = async () => new Response('<html></html>', { status });
    const api = createApiClient({ baseUrl: 'http://localhost', fetch });
    await expect(requestEmailCode({ api }, { email: EMAIL, locale: 'en' })).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('signInWithEmailCode', () => {
  it('caches the AuthSession in secure storage', async () => {
    const env = createTestEnvironment();
    await signIn(env);
    expect(await loadAuthSession(env.services)).toMatchObject({ token: 'token-1', email: EMAIL });
  });

  it('caches nothing after a wrong code', async () => {
    const env = createTestEnvironment();
    await requestCode(env);
    await expect(verifyCode(env, '000000')).rejects.toMatchObject({ code: 'invalid_code' });
    expect(await loadAuthSession(env.services)).toBeNull();
  });

  it('prefills a returning account on a new device and queues the current locale', async () => {
    const env = createTestEnvironment();
    env.fakeApi.seedAccount({ email: EMAIL, weightKg: 61.5, unit: 'mi', caffeineOk: true });
    const { db, unit } = await signIn(env);
    expect(unit).toBe('mi');
    expect(getProfile(db)).toMatchObject({
      weightKg: 61.5,
      caffeineOk: true,
      isOnboarded: false,
      pendingEdits: { locale: 'tr' },
    });
  });

  it('keeps an unsent edit across a sign-out', async () => {
    const env = createTestEnvironment();
    const first = await signIn(env);
    editProfile(first, { weightKg: 58, unit: 'mi' });
    await signOut(first, first.token);
    const { db, unit } = await signIn(env);
    expect([getProfile(db).weightKg, unit]).toEqual([58, 'mi']);
  });

  it('shows a second account nothing of the first', async () => {
    const env = createTestEnvironment();
    editProfile(await signIn(env), { weightKg: 58 });
    const second = await signIn(env, 'deniz@example.com');
    expect(getProfile(second.db).weightKg).toBeNull();
  });
});
