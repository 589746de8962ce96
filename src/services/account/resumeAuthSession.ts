import type { AppServices } from '../appServices';
import { deleteAuthSession, loadAuthSession } from './authSessionStorage';
import { isDeletionPending } from './pendingDeletionStorage';
import type { AuthSession } from '@/domain/account/types';

/** Returns the cached sign-in, unless the app was killed midway through requesting its deletion. */
export async function resumeAuthSession(
  services: Pick<AppServices, 'secureStorage'>,
): Promise<AuthSession | null> {
  const authSession = await loadAuthSession(services);
  if (!authSession || !(await isDeletionPending(services, authSession.accountId))) {
    return authSession;
  }
  await deleteAuthSession(services);
  return null;
}
