import { useQuery, useQueryClient, type QueryFunctionContext } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from './showToast';
import { useAccountServices } from './useAccountServices';
import { useImportProgress } from './useImportProgress';
import { refreshLocalQueries } from './useLocalQuery';
import { useToday } from './useToday';
import { syncDay } from '@/services/syncDay';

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
  const { readCount, setReadCount } = useImportProgress();
  const [isSyncing, setIsSyncing] = useState(false);

  async function runSync({ signal }: QueryFunctionContext): Promise<null> {
    try {
      await syncDay(services, setReadCount);
    } catch {
      // `signal` aborts on sign-out, and deleting the account then closes the database.
      if (!signal.aborted) showToast({ message: t('common.saveFailed'), tone: 'error' });
    }
    setReadCount(0);
    await refreshLocalQueries(queryClient);
    return null;
  }

  const { refetch } = useQuery({
    queryKey: ['dailySync', services.accountId, today],
    queryFn: runSync,
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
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
