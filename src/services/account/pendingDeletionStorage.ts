import type { AppServices } from '../appServices';
import type { PendingDeletion } from '@/domain/account/types';

type Services = Pick<AppServices, 'secureStorage'>;

const PENDING_DELETIONS_KEY = 'pendingDeletions';

export async function loadPendingDeletions({
  secureStorage,
}: Services): Promise<PendingDeletion[]> {
  const json = await secureStorage.getItem(PENDING_DELETIONS_KEY);
  return json === null ? [] : (JSON.parse(json) as PendingDeletion[]);
}

async function loadOtherDeletions(
  services: Services,
  accountId: string,
): Promise<PendingDeletion[]> {
  return (await loadPendingDeletions(services)).filter((item) => item.accountId !== accountId);
}

export async function isDeletionPending(services: Services, accountId: string): Promise<boolean> {
  return (await loadPendingDeletions(services)).some((item) => item.accountId === accountId);
}

export async function upsertPendingDeletion(
  services: Services,
  { accountId, token }: PendingDeletion,
): Promise<void> {
  const deletions = [...(await loadOtherDeletions(services, accountId)), { accountId, token }];
  await services.secureStorage.setItem(PENDING_DELETIONS_KEY, JSON.stringify(deletions));
}

export function deletePendingDeletions({ secureStorage }: Services): Promise<void> {
  return secureStorage.deleteItem(PENDING_DELETIONS_KEY);
}

export async function removePendingDeletion(services: Services, accountId: string): Promise<void> {
  const deletions = await loadOtherDeletions(services, accountId);
  if (deletions.length === 0) await deletePendingDeletions(services);
  else await services.secureStorage.setItem(PENDING_DELETIONS_KEY, JSON.stringify(deletions));
}
