import { readIsIll } from '@/services/readiness/readIsIll';

import { useLocalQuery } from './useLocalQuery';

export function useIsIll(): boolean {
  return useLocalQuery(['isIll'], readIsIll);
}
