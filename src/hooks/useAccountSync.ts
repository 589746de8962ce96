import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccountServices } from './useAccountServices';
import { useAuthSession } from './useAuthSession';
import { refreshLocalQueries } from './useLocalQuery';
import { useSignOut } from './useSignOut';
import { useSubscription } from './useSubscription';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/calendar/localDate';
import { hasErrorCode } from '@/services/account/accountRequest';
import { syncAccount } from '@/services/account/syncAccount';
import { readSubscription } from '@/services/billing/readSubscription';
import { recordElapsedTime } from '@/services/billing/recordElapsedTime';

const ACCOUNT_QUERY_KEY = 'account';
const SYNC_INTERVAL_MS = MS_PER_HOUR;
const RETRY_INTERVAL_MS = MS_PER_MINUTE;
const EXPIRY_CHECK_INTERVAL_MS = MS_PER_MINUTE;

/** Starts a sync in place of the one in flight, whose response would predate a local change. */
export async function restartAccountSync(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
}

/** Applies an expiry that passes while the app is open, and syncs on return to the foreground. */
function useExpiryCheck(): void {
  const services = useAccountServices();
  const queryClient = useQueryClient();
  const { status } = useSubscription();

  useEffect(() => {
    function checkExpiry(): void {
      recordElapsedTime(services);
      if (readSubscription(services).status === status) return;
      void refreshLocalQueries(queryClient);
      void restartAccountSync(queryClient);
    }
    checkExpiry();
    const interval = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    const listener = AppState.addEventListener('change', (appState) => {
      checkExpiry();
      if (appState === 'active') void restartAccountSync(queryClient);
    });
    return () => {
      clearInterval(interval);
      listener.remove();
    };
  }, [services, queryClient, status]);
}

/** Synchronizes the cached account with the server. Mount it once for a signed-in runner. */
export function useAccountSync(): void {
  const services = useAccountServices();
  const queryClient = useQueryClient();
  const { token } = useAuthSession();
  const { mutate: signOut } = useSignOut('revoked');
  useExpiryCheck();

  // The account itself is held in the database, so the query holds only the time of the sync.
  const { error } = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, token],
    queryFn: async ({ signal }) => {
      await syncAccount(services, token, signal).finally(() => refreshLocalQueries(queryClient));
      return services.clock.now();
    },
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS),
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  const isTokenRevoked = hasErrorCode(error, 'unauthorized');
  useEffect(() => {
    if (isTokenRevoked) signOut();
  }, [isTokenRevoked, signOut]);
}
