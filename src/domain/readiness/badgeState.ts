import type { MetricAssessment } from './assessMetric';
import type { ReadinessAssessment } from './computeReadiness';

/** `recovering` is a sore niggle or an illness, and `raceRecovery` a rest day after a race. */
export type RecoveryKind = 'recovering' | 'raceRecovery';

export type BadgeState =
  | { kind: 'go' }
  | { kind: 'restingHrHigh'; riseBpm: number }
  | { kind: 'hrvLow'; dropPct: number }
  /** The morning's reading gave `easy`, and the device has since replaced it with a normal one. */
  | { kind: 'revised' }
  | { kind: RecoveryKind }
  | { kind: 'noReading' }
  | { kind: 'notEnoughData'; nightCount: number }
  | { kind: 'notConnected' };

export interface BadgeContext {
  recoveryKind: RecoveryKind | null;
  isHealthConnected: boolean;
}

/** Selects what the badge says, with the main reason. Shared by every surface that shows it. */
export function getBadgeState(assessment: ReadinessAssessment, context: BadgeContext): BadgeState {
  if (context.recoveryKind) return { kind: context.recoveryKind };
  if (assessment.readiness === 'go') return { kind: 'go' };
  if (assessment.readiness === 'easy') return getEasyState(assessment);
  return getUnknownState([assessment.restingHr, assessment.hrv], context);
}

/** Returns last night's rounded distance from the mean, in bpm or, for HRV, in percent. */
export function getDeviation({ metric, lastNightValue, baseline }: MetricAssessment): number {
  if (lastNightValue === null || baseline === null) return 0;
  const difference = Math.abs(lastNightValue - baseline.mean);
  return Math.round(metric === 'restingHr' ? difference : (100 * difference) / baseline.mean);
}

function getEasyState({ restingHr, hrv }: ReadinessAssessment): BadgeState {
  if (restingHr.isOutOfRange) return { kind: 'restingHrHigh', riseBpm: getDeviation(restingHr) };
  if (hrv.isOutOfRange) return { kind: 'hrvLow', dropPct: getDeviation(hrv) };
  return { kind: 'revised' };
}

/** A missing reading is the reason only when a reading would have been enough for an assessment. */
function getUnknownState(metrics: MetricAssessment[], context: BadgeContext): BadgeState {
  const measured = metrics.filter(({ lastNightValue }) => lastNightValue !== null);
  if (measured.length === 0) {
    if (!context.isHealthConnected) return { kind: 'notConnected' };
    if (metrics.some(({ baseline }) => baseline)) return { kind: 'noReading' };
  }
  const nightCounts = (measured.length > 0 ? measured : metrics).map((m) => m.nightCount);
  return { kind: 'notEnoughData', nightCount: Math.max(...nightCounts) };
}
