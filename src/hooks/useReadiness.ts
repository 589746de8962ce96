import { getBadgeState, type BadgeState } from '@/domain/readiness/badgeState';
import type { ReadinessAssessment } from '@/domain/readiness/computeReadiness';
import { getRecoveryKind } from '@/domain/readiness/getRecoveryKind';
import { readReadiness } from '@/services/readiness/readReadiness';

import { useHealthStatus } from './useHealthStatus';
import { useIsIll } from './useIsIll';
import { useLocalQuery } from './useLocalQuery';
import { useTraining } from './useTraining';

interface ReadinessData {
  assessment: ReadinessAssessment;
  badgeState: BadgeState;
}

export function useReadiness(): ReadinessData {
  const assessment = useLocalQuery(['readiness'], readReadiness);
  const isHealthConnected = useHealthStatus().access === 'granted';
  const recoveryKind = getRecoveryKind(useTraining(), useIsIll());
  return { assessment, badgeState: getBadgeState(assessment, { recoveryKind, isHealthConnected }) };
}
