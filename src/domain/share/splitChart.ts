import { computePace, listComparableSplits } from '../runs/splits';
import type { RunSegment } from '../runs/types';
import type { DistanceUnit } from '../units/distance';

export interface SplitChart {
  /** One value a split, from 0 (slow) to 1 (fast). */
  levels: number[];
  fastestIndex: number;
  fastestSecPerKm: number;
}

const MIN_SPLIT_COUNT = 3;
/** The smallest pace range that fills the chart, so that an evenly paced run looks even. */
const MIN_RANGE_SEC_PER_KM = 30;

/** Returns null where `splits` has too few comparable splits for a chart. */
export function computeSplitChart(splits: RunSegment[], unit: DistanceUnit): SplitChart | null {
  const paces = listComparableSplits(splits, unit).map(computePace);
  if (paces.length < MIN_SPLIT_COUNT) return null;

  const fastest = Math.min(...paces);
  const slowest = Math.max(...paces);
  const midpoint = (fastest + slowest) / 2;
  const range = Math.max(slowest - fastest, MIN_RANGE_SEC_PER_KM);
  return {
    levels: paces.map((pace) => 0.5 + (midpoint - pace) / range),
    fastestIndex: paces.indexOf(fastest),
    fastestSecPerKm: fastest,
  };
}
