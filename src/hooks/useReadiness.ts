import { getBadgeState, type BadgeState } from '@/domain/readiness/badgeState';
import type { ReadinessAssessment } from '@/domain/readiness/computeReadiness';
import { getRecoveryKind } from '@/domain/readiness/getRecoveryKind';
import { readReadiness } from '@/services/readiness/readReadiness';

import { useHealthStatus } from './useHealthStatus';
import { useHealthReports } from './useHealthReports';
import { useLocalQuery } from './useLocalQuery';
import { useTraining } from './useTraining';

interface ReadinessData {
  assessment: ReadinessAssessment;
  badgeState: BadgeState;
}

export function useReadiness(): ReadinessData {
  const assessment = useLocalQuery(['readiness'], readReadiness);
  const isHealthConnected = useHealthStatus().access === 'granted';
  const recoveryKind = getRecoveryKind(useTraining(), useHealthReports());
  return { assessment, badgeState: getBadgeState(assessment, { recoveryKind, isHealthConnected }) };
}
