import { importNights } from '@/services/readiness/importNights';
import { connectHealth } from '@/services/runs/connectHealth';

import { useImportProgress } from './useImportProgress';
import { useLinks } from './useLinks';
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
  const { openHealthSettings } = useLinks();
  const { readCount, setReadCount } = useImportProgress();
  const connection = useLocalMutation(async (services) => {
    try {
      await connectHealth(services, setReadCount);
      await importNights(services);
    } finally {
      setReadCount(0);
    }
  });

  return {
    connect: () => connection.mutate(),
    isConnecting: connection.isPending,
    readCount,
    openSettings: openHealthSettings,
  };
}
