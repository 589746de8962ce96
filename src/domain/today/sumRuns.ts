import { computeSum } from '../math/statistics';
import type { RunSummary } from '../runs/types';
import type { CombinedRunTotals } from './types';

/** Returns null when `runs` is empty. */
export function sumRuns(runs: RunSummary[]): CombinedRunTotals | null {
  if (runs.length === 0) return null;
  const durationSec = computeSum(runs.map((run) => run.durationSec));
  const hasHeartRate = runs.every(({ avgHr }) => avgHr !== null);
  return {
    distanceKm: computeSum(runs.map((run) => run.distanceKm)),
    durationSec,
    avgHr: hasHeartRate
      ? Math.round(computeSum(runs.map((run) => (run.avgHr ?? 0) * run.durationSec)) / durationSec)
      : null,
    isEstimate: runs.some(({ isEstimate }) => isEstimate),
  };
}
