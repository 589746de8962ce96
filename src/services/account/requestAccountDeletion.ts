import type { AppServices } from '../appServices';
import { deleteAuthSession } from './authSessionStorage';
import { upsertPendingDeletion } from './pendingDeletionStorage';
import type { AuthSession } from '@/domain/account/types';

/**
 * Signs out and queues the deletion for `completeAccountDeletions`, which can close the database
 * only once no screen reads it. The token stays valid, because it authorizes the deletion.
 */
export async function requestAccountDeletion(
  services: Pick<AppServices, 'secureStorage' | 'notifications' | 'deleteTemporaryFiles'>,
  authSession: AuthSession,
): Promise<void> {
  await services.notifications.cancelScheduled();
  services.deleteTemporaryFiles();
  await upsertPendingDeletion(services, authSession);
  await deleteAuthSession(services);
}
