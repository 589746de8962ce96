import { getBadgeState, type BadgeState } from '@/domain/readiness/badgeState';
import type { ReadinessAssessment } from '@/domain/readiness/computeReadiness';
import { readReadiness } from '@/services/readiness/readReadiness';

import { useHealthStatus } from './useHealthStatus';
import { useLocalQuery } from './useLocalQuery';

interface ReadinessData {
  assessment: ReadinessAssessment;
  badgeState: BadgeState;
}

export function useReadiness(isRecovering: boolean): ReadinessData {
  const assessment = useLocalQuery(['readiness'], readReadiness);
  const isHealthConnected = useHealthStatus().access === 'granted';
  return { assessment, badgeState: getBadgeState(assessment, { isRecovering, isHealthConnected }) };
}
