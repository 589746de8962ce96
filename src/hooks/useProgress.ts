import { readProgress, type Progress } from '@/services/progress/readProgress';

import { useLocalQuery } from './useLocalQuery';

export function useProgress(): Progress {
  return useLocalQuery(['progress'], readProgress);
}
