import {
  findPeakVolume,
  limitVolume,
  MIN_LONG_RUN_METERS,
  MIN_WEEK_METERS,
  type Volume,
} from '../guardrails';
import { floorMeters } from '../meters';
import type { WeekVolume } from '../types';

export const MIN_GAP_DAYS = 7;
export const NO_HARD_SESSION_DAYS = 7;

const REFERENCE_WEEK_COUNT = 4;

const RESUME_RATIOS = [
  { minGapDays: 28, ratio: 0.5 },
  { minGapDays: 14, ratio: 0.7 },
  { minGapDays: MIN_GAP_DAYS, ratio: 0.85 },
];

/** Returns 1 for fewer than 7 days without running. */
function getResumeRatio(idleDayCount: number): number {
  return RESUME_RATIOS.find(({ minGapDays }) => idleDayCount >= minGapDays)?.ratio ?? 1;
}

/** Lowers `volume` to the return after a gap. `weeksBeforeGap` began before the gap did. */
export function applyGapRule(
  volume: Volume,
  idleDayCount: number,
  weeksBeforeGap: readonly WeekVolume[],
): Volume {
  const best = findPeakVolume(weeksBeforeGap.slice(-REFERENCE_WEEK_COUNT));
  const ratio = getResumeRatio(idleDayCount);
  return limitVolume(volume, {
    weekMeters: Math.max(MIN_WEEK_METERS, floorMeters(best.weekMeters * ratio)),
    longRunMeters: Math.max(MIN_LONG_RUN_METERS, floorMeters(best.longRunMeters * ratio)),
  });
}
