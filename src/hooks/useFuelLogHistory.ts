import { useState } from 'react';

import { useLocalQuery } from './useLocalQuery';
import { listLatestFuelLogs } from '@/db/fuelingQueries';
import type { FuelLog } from '@/domain/fueling/types';

interface FuelLogHistory {
  /** Newest first. */
  logs: FuelLog[];
  hasMore: boolean;
  loadMore: () => void;
}

const PAGE_SIZE = 12;

export function useFuelLogHistory(): FuelLogHistory {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const logs = useLocalQuery(['fuelLogs', limit], ({ db }) => listLatestFuelLogs(db, limit + 1));
  return {
    logs: logs.slice(0, limit),
    hasMore: logs.length > limit,
    loadMore: () => setLimit(limit + PAGE_SIZE),
  };
}
