import type { AppServices } from '../appServices';
import { createAuthHeaders, getErrorCode } from './accountRequest';
import { loadPendingDeletions, removePendingDeletion } from './pendingDeletionStorage';

type Services = Pick<AppServices, 'api' | 'secureStorage' | 'deleteDatabase' | 'clipFiles'>;

/**
 * `unconfirmed` is a refused token. Either an earlier request deleted the account and its response
 * was lost, or the token expired first. A retry cannot tell which. `pending` is any other answer,
 * and `unreachable` is none; both leave the deletion queued.
 */
export type DeletionStatus = 'pending' | 'unreachable' | 'deleted' | 'unconfirmed';

/** The queue could not be read, so whether it holds a deletion is unknown. */
export class DeletionQueueReadError extends Error {}

const NO_CONTENT_STATUS = 204;

async function deleteLocalData(services: Services, accountId: string): Promise<void> {
  await services.deleteDatabase(accountId);
  services.clipFiles.deleteAccountClips(accountId);
}

async function deleteServerAccount({ api }: Services, token: string): Promise<DeletionStatus> {
  const result = await api.DELETE('/me', { headers: createAuthHeaders(token) }).catch(() => null);
  if (result === null) return 'unreachable';
  // A captive portal answers 200 or 401 too, but without the server's status or error shape.
  if (result.response.status === NO_CONTENT_STATUS) return 'deleted';
  return getErrorCode(result.error) === 'unauthorized' ? 'unconfirmed' : 'pending';
}

/**
 * Deletes the queued accounts on the device, then on the server. Every step can be repeated.
 * Stops at an `unreachable` server, so that it waits for one timeout at most. Otherwise returns
 * `pending` while any is left, else the latest one's status, or null for an empty queue.
 */
export async function completeAccountDeletions(services: Services): Promise<DeletionStatus | null> {
  const deletions = await loadPendingDeletions(services).catch((cause: unknown) => {
    throw new DeletionQueueReadError('Reading the pending deletions failed', { cause });
  });
  for (const { accountId } of deletions) await deleteLocalData(services, accountId);

  const statuses: DeletionStatus[] = [];
  for (const { accountId, token } of deletions) {
    const status = await deleteServerAccount(services, token);
    if (status === 'unreachable') return status;
    if (status !== 'pending') await removePendingDeletion(services, accountId);
    statuses.push(status);
  }
  return statuses.includes('pending') ? 'pending' : (statuses.at(-1) ?? null);
}
