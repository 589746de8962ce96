import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from './showToast';
import { useAccountServices } from './useAccountServices';
import { refreshLocalQueries } from './useLocalQuery';
import { useToday } from './useToday';
import { syncDay } from '@/services/syncDay';

const PROGRESS_KEY = ['importedRunCount'];

interface DailySync {
  /** Syncs now, for pull-to-refresh. */
  sync: () => void;
  /** True during a sync that this component's `sync` started. */
  isSyncing: boolean;
  /** The runs read so far by an import in progress. Null while no import has read any. */
  importedRunCount: number | null;
}

/** Syncs on launch, on each return to the foreground and when the date changes. */
export function useDailySync(): DailySync {
  const services = useAccountServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const { t } = useTranslation();
  const [isSyncing, setIsSyncing] = useState(false);

  async function runSync(): Promise<null> {
    try {
      await syncDay(services, (readCount) => queryClient.setQueryData(PROGRESS_KEY, readCount));
    } catch {
      showToast({ message: t('common.saveFailed'), tone: 'error' });
    }
    queryClient.setQueryData(PROGRESS_KEY, null);
    await refreshLocalQueries(queryClient);
    return null;
  }

  const { refetch } = useQuery({
    queryKey: ['dailySync', services.accountId, today],
    queryFn: runSync,
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  });
  const { data: readCount } = useQuery<number | null>({
    queryKey: PROGRESS_KEY,
    queryFn: skipToken,
  });

  return {
    sync: () => {
      setIsSyncing(true);
      void refetch({ cancelRefetch: false }).finally(() => setIsSyncing(false));
    },
    isSyncing,
    importedRunCount: readCount || null,
  };
}
