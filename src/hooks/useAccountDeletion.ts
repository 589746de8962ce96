import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { clearAuthSession } from './authSessionActions';
import { showToast } from './showToast';
import { useAppServices } from './useAppServices';
import { useAuthSession } from './useAuthSession';
import { MS_PER_MINUTE } from '@/domain/calendar/localDate';
import { AccountRequestError } from '@/services/account/accountRequest';
import {
  completeAccountDeletions,
  type DeletionStatus,
} from '@/services/account/completeAccountDeletions';
import { requestAccountDeletion } from '@/services/account/requestAccountDeletion';

const QUERY_KEY = ['accountDeletions'];
const RETRY_INTERVAL_MS = MS_PER_MINUTE;

function isUnfinished(state: { data?: DeletionStatus | null; error: Error | null }): boolean {
  return state.data === 'pending' || state.data === 'unreachable' || state.error !== null;
}

/** Processes the queued deletions on mount, and retries until none is left. */
export function usePendingDeletions(): UseQueryResult<DeletionStatus | null> {
  const services = useAppServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => completeAccountDeletions(services),
    refetchInterval: ({ state }) => isUnfinished(state) && RETRY_INTERVAL_MS,
    refetchOnWindowFocus: ({ state }) => isUnfinished(state),
  });
}

/**
 * Returns a function that retries the queued deletions now. A sign-in awaits it, so that a runner
 * who comes back gets a new account. It rejects when the server is unreachable, so that the sign-in
 * does not wait for a second timeout. Welcome keeps the query mounted during a sign-in.
 */
export function useFlushDeletions(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await queryClient.refetchQueries({ queryKey: QUERY_KEY }, { cancelRefetch: false });
    const state = queryClient.getQueryState<DeletionStatus | null>(QUERY_KEY);
    if (state?.status === 'success' && state.data === 'unreachable') {
      throw new AccountRequestError('unreachable');
    }
  };
}

/** Leads to Welcome, where `usePendingDeletions` performs the deletion. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useAppServices();
  const queryClient = useQueryClient();
  const authSession = useAuthSession();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => requestAccountDeletion(services, authSession),
    onSuccess: () => {
      // Welcome must not join a retry in flight, which read the queue before this deletion.
      queryClient.removeQueries({ queryKey: QUERY_KEY });
      clearAuthSession('deleted');
    },
    onError: () => showToast({ message: t('settings.deletion.failed'), tone: 'error' }),
  });
}
