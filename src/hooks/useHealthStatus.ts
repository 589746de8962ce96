import { type HealthStatus, readHealthStatus } from '@/services/runs/readHealthStatus';

import { useLocalQuery } from './useLocalQuery';

export function useHealthStatus(): HealthStatus {
  return useLocalQuery(['healthStatus'], readHealthStatus);
}
