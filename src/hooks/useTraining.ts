import { useLocalQuery } from './useLocalQuery';
import { readTraining, type Training } from '@/services/plan/readTraining';

/** Returns the current race with its plan, or null where no race is set. */
export function useTraining(): Training | null {
  return useLocalQuery(['training'], readTraining);
}
