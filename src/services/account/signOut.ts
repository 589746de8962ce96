import type { AppServices } from '../appServices';
import { createAuthHeaders } from './accountRequest';
import { deleteAuthSession } from './authSessionStorage';

/** Deletes the token and keeps the account's database. It does not wait for the network. */
export async function signOut(
  services: Pick<AppServices, 'api' | 'secureStorage' | 'notifications'>,
  token: string,
): Promise<void> {
  await services.notifications.cancelScheduled();
  await deleteAuthSession(services);
  // A token that cannot be revoked now has no copy left, and expires on the server.
  services.api.POST('/auth/sign-out', { headers: createAuthHeaders(token) }).catch(() => undefined);
}
