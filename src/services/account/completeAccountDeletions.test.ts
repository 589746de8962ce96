import { describe, expect, it, vi } from 'vitest';

import { openAccountServices } from '../appServices';
import { createAuthHeaders } from './accountRequest';
import { loadAuthSession } from './authSessionStorage';
import { completeAccountDeletions } from './completeAccountDeletions';
import { loadPendingDeletions, upsertPendingDeletion } from './pendingDeletionStorage';
import { requestAccountDeletion } from './requestAccountDeletion';
import { resumeAuthSession } from './resumeAuthSession';
import { createApiClient } from '@/api/client';
import { getProfile } from '@/db/profileQueries';
import { seedAccount } from '@dev/scenarios/seedAccount';
import { createSignedInServices } from '@dev/testing/createSignedInServices';

const EMAIL = 'deniz@example.com';

async function createDeletedAccount(network: 'online' | 'offline' = 'online') {
  const services = await createSignedInServices({ email: EMAIL, weightKg: 64 });
  const { accountId, token } = services;
  await services.clipFiles.saveClip(accountId, 'file:///recording.mp4');
  await services.notifications.replaceScheduled(
    [{ id: '2027-02-18', triggerAtMs: 1, title: 'Easy run', body: '' }],
    '',
  );
  await requestAccountDeletion(services, { accountId, token, email: EMAIL });
  services.fakeApi.state.network = network;
  // Past the resend delay, so that the address can sign in again.
  services.clock.addMinutes(2);
  return services;
}

describe('completeAccountDeletions', () => {
  it('deletes the server account and empties the secure storage', async () => {
    const services = await createDeletedAccount();
    expect(await completeAccountDeletions(services)).toBe('deleted');
    expect(services.fakeApi.getAccountCount()).toBe(0);
    expect(services.secureStorage.state.items).toEqual({});
  });

  it('deletes the database, clips, notifications and AuthSession while offline', async () => {
    const services = await createDeletedAccount('offline');
    expect(await completeAccountDeletions(services)).toBe('unreachable');
    const { db } = await openAccountServices(services, services.accountId);
    expect(getProfile(db).weightKg).toBeNull();
    expect(services.clipFiles.state.clips).toEqual([]);
    expect(services.notifications.state.scheduled).toEqual([]);
    expect(await loadAuthSession(services)).toBeNull();
  });

  it('deletes the temporary files when the deletion is requested', async () => {
    const services = await createSignedInServices({ email: EMAIL });
    const deleteTemporaryFiles = vi.fn();
    const { accountId, token } = services;
    await requestAccountDeletion(
      { ...services, deleteTemporaryFiles },
      { accountId, token, email: EMAIL },
    );
    expect(deleteTemporaryFiles).toHaveBeenCalledOnce();
  });

  it('stores only the accountId and token of a pending deletion', async () => {
    const services = await createDeletedAccount('offline');
    await completeAccountDeletions(services);
    expect(services.secureStorage.state.items).toEqual({
      pendingDeletions: '[{"accountId":"account-1","token":"token-1"}]',
    });
  });

  it('completes under a second account and leaves that one intact', async () => {
    const services = await createDeletedAccount('offline');
    await completeAccountDeletions(services);
    services.fakeApi.state.network = 'online';
    const second = await seedAccount(services, { weightKg: 81 });
    await second.clipFiles.saveClip(second.accountId, 'file:///second.mp4');

    expect(await completeAccountDeletions(services)).toBe('deleted');
    expect(services.fakeApi.getAccountCount()).toBe(1);
    expect(getProfile(await services.openDatabase(second.accountId)).weightKg).toBe(81);
    expect(services.clipFiles.state.clips).toHaveLength(1);
    expect(await loadAuthSession(services)).toMatchObject({ accountId: 'account-2' });
  });

  it('completes two deletions that were queued offline', async () => {
    const services = await createDeletedAccount();
    const { token, account } = services.fakeApi.seedAccount();
    await upsertPendingDeletion(services, { accountId: account.user.id, token });
    expect(await completeAccountDeletions(services)).toBe('deleted');
    expect(services.fakeApi.getAccountCount()).toBe(0);
  });

  it('stops retrying with status unconfirmed after a lost response', async () => {
    const services = await createDeletedAccount();
    await services.api.DELETE('/me', { headers: createAuthHeaders(services.token) });
    expect(await completeAccountDeletions(services)).toBe('unconfirmed');
    expect(await completeAccountDeletions(services)).toBeNull();
  });

  it.each([
    [200, '{}'],
    [401, '<html>Sign in to this network</html>'],
    [503, '{"error":{"code":"database_unavailable","message":""}}'],
  ])('stays pending on status %i with body %s', async (status, body) => {
    const services = await createDeletedAccount();
    const fetch = async () => new Response(body, { status });
    const api = createApiClient({ baseUrl: 'http://localhost', fetch });
    expect(await completeAccountDeletions({ ...services, api })).toBe('pending');
  });

  it('stays queued when the database cannot be deleted', async () => {
    const services = await createDeletedAccount();
    const deleteDatabase = () => Promise.reject(new Error('I/O error'));
    await expect(completeAccountDeletions({ ...services, deleteDatabase })).rejects.toThrow('I/O');
    expect(await loadPendingDeletions(services)).toHaveLength(1);
  });
});

describe('signing in with the address of a deleted account', () => {
  it('creates a new account once the deletion is confirmed', async () => {
    const services = await createDeletedAccount();
    await completeAccountDeletions(services);
    expect((await seedAccount(services, { email: EMAIL })).accountId).toBe('account-2');
  });

  it('is refused while the deletion is pending, which then uses the new token', async () => {
    const services = await createDeletedAccount();
    services.fakeApi.revokeTokens();
    await expect(seedAccount(services, { email: EMAIL })).rejects.toMatchObject({
      code: 'deletion_pending',
    });
    expect(await completeAccountDeletions(services)).toBe('deleted');
  });
});

describe('resumeAuthSession', () => {
  it('drops an AuthSession whose deletion is queued', async () => {
    const services = await createSignedInServices({});
    await upsertPendingDeletion(services, services);
    expect(await resumeAuthSession(services)).toBeNull();
  });
});
