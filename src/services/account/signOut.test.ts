import { describe, expect, it, vi } from 'vitest';

import { loadAuthSession } from './authSessionStorage';
import { signOut } from './signOut';
import { syncAccount } from './syncAccount';
import { createSignedInServices } from '@dev/testing/createSignedInServices';

describe('signOut', () => {
  it('revokes the token', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    await signOut(services, services.token);
    await vi.waitFor(() =>
      expect(syncAccount(services, services.token)).rejects.toMatchObject({ code: 'unauthorized' }),
    );
  });

  it('deletes the AuthSession while the server hangs', async () => {
    const services = await createSignedInServices({ tier: 'free' });
    services.fakeApi.state.network = 'hang';
    await signOut(services, services.token);
    expect(await loadAuthSession(services)).toBeNull();
  });
});
