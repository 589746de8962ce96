import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { importNights } from '@/services/readiness/importNights';
import { connectHealth } from '@/services/runs/connectHealth';

import { showToast } from './showToast';
import { useAppServices } from './useAppServices';
import { useImportProgress } from './useImportProgress';
import { useLocalMutation } from './useLocalMutation';

interface HealthConnection {
  /** Shows the permission prompt, then imports. */
  connect: () => void;
  isConnecting: boolean;
  /** The recordings that `connect` has read so far. */
  readCount: number;
  openSettings: () => void;
}

export function useHealthConnection(): HealthConnection {
  const { t } = useTranslation();
  const { health } = useAppServices();
  const { readCount, setReadCount } = useImportProgress();
  const connection = useLocalMutation(async (services) => {
    try {
      await connectHealth(services, setReadCount);
      await importNights(services);
    } finally {
      setReadCount(0);
    }
  });
  const settingsLaunch = useMutation({
    mutationFn: () => health.openSettings(),
    onError: () => showToast({ message: t('runs.health.settingsFailed'), tone: 'error' }),
  });

  return {
    connect: () => connection.mutate(),
    isConnecting: connection.isPending,
    readCount,
    openSettings: () => settingsLaunch.mutate(),
  };
}
