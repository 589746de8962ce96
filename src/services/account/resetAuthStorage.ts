import type { AppServices } from '../appServices';
import { deleteAuthSession } from './authSessionStorage';
import { deletePendingDeletions, loadPendingDeletions } from './pendingDeletionStorage';

/**
 * Deletes the cached sign-in after it could not be read, and the queue of deletions only if that is
 * unreadable too. The databases stay. It never rejects: a sign-in reports a storage that still fails.
 */
export async function resetAuthStorage(
  services: Pick<AppServices, 'secureStorage' | 'notifications'>,
): Promise<void> {
  await Promise.allSettled([
    services.notifications.cancelScheduled(),
    deleteAuthSession(services),
    loadPendingDeletions(services).catch(() => deletePendingDeletions(services)),
  ]);
}
