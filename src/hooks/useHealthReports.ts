import type { HealthReports } from '@/domain/readiness/getRecoveryKind';
import { readHealthReports } from '@/services/readiness/readHealthReports';

import { useLocalQuery } from './useLocalQuery';

export function useHealthReports(): HealthReports {
  return useLocalQuery(['healthReports'], readHealthReports);
}
