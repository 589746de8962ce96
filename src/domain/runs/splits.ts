import { getKmPerUnit, type DistanceUnit } from '../units/distance';
import type { RunSegment } from './types';

/** A mile split is stored rounded to the metre. */
const WHOLE_SPLIT_RATIO = 0.99;

export function computePace({
  distanceKm,
  durationSec,
}: Pick<RunSegment, 'distanceKm' | 'durationSec'>): number {
  return durationSec / distanceKm;
}

export function isWholeSplit({ distanceKm }: RunSegment, unit: DistanceUnit): boolean {
  return distanceKm >= WHOLE_SPLIT_RATIO * getKmPerUnit(unit);
}

/** Lists the splits whose paces can be compared: whole, and without a GPS jump. */
export function listComparableSplits(splits: RunSegment[], unit: DistanceUnit): RunSegment[] {
  return splits.filter((split) => isWholeSplit(split, unit) && !split.hasGpsJump);
}
