import { isRunnerRecovering } from '@/domain/readiness/isRunnerRecovering';

import { useTraining } from './useTraining';

export function useIsRecovering(): boolean {
  const training = useTraining();
  return training !== null && isRunnerRecovering(training);
}
