import { createTestEnvironment } from '@dev/testing/createTestServices';
import { expect, it } from 'vitest';

import { loadPendingDeletions, upsertPendingDeletion } from './pendingDeletionStorage';
import { resetAuthStorage } from './resetAuthStorage';

it('deletes an unreadable sign-in and an unreadable queue of deletions', async () => {
  const { services, secureStorage } = createTestEnvironment();
  secureStorage.state.items = { authSession: '{', pendingDeletions: '[' };
  await resetAuthStorage(services);
  expect(secureStorage.state.items).toEqual({});
});

it('keeps a readable queue of deletions', async () => {
  const { services } = createTestEnvironment();
  const deletion = { accountId: 'account-1', token: 'token' };
  await upsertPendingDeletion(services, deletion);
  await resetAuthStorage(services);
  expect(await loadPendingDeletions(services)).toEqual([deletion]);
});
