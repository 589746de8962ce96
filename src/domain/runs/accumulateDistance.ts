import type { DistanceSample } from './types';

/** Distance as health stores hold it. Seconds are counted from the start of the run. */
export interface DistanceInterval {
  startSec: number;
  endSec: number;
  distanceM: number;
}

/**
 * Turns intervals into cumulative samples. An interval counts only for the share of its time that
 * is inside the run and not yet covered, so that a total written beside its laps counts once.
 */
export function accumulateDistance(
  intervals: DistanceInterval[],
  elapsedSec: number,
): DistanceSample[] {
  const sorted = [...intervals].sort(
    (left, right) => left.startSec - right.startSec || right.endSec - left.endSec,
  );
  const samples: DistanceSample[] = [];
  let coveredSec = 0;
  let distanceM = 0;
  for (const interval of sorted) {
    const startSec = Math.max(interval.startSec, coveredSec);
    const endSec = Math.min(interval.endSec, elapsedSec);
    if (endSec < startSec) continue;
    const spanSec = interval.endSec - interval.startSec;
    // Time between intervals is a standstill. An instant holds the distance since the one before.
    if (spanSec > 0 && startSec > coveredSec) samples.push({ elapsedSec: startSec, distanceM });
    distanceM += interval.distanceM * (spanSec > 0 ? (endSec - startSec) / spanSec : 1);
    samples.push({ elapsedSec: endSec, distanceM });
    coveredSec = endSec;
  }
  return samples;
}
