import type { WatchSnapshot } from '@/domain/watch/types';
import { readWatchSnapshot } from '@/services/watch/readWatchSnapshot';

import { useLocalQuery } from './useLocalQuery';

export function useWatchSnapshot(): WatchSnapshot {
  return useLocalQuery(['watchSnapshot'], readWatchSnapshot);
}
