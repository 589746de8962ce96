import { SECONDS_PER_MINUTE } from '../calendar/localDate';
import type { FuelStop } from './types';

const DISTANCE_RESOLUTION = 0.5;

/** Returns where an even pace reaches `stop`, in the unit of `raceDistance`. */
export function computeStopDistance(
  stop: FuelStop,
  raceDurationSec: number,
  raceDistance: number,
): number {
  const distance = (raceDistance * stop.atMin * SECONDS_PER_MINUTE) / raceDurationSec;
  // Rounding down could move the caffeine out of the final third.
  const round = stop.caffeineMg > 0 ? Math.ceil : Math.round;
  return round(distance / DISTANCE_RESOLUTION) * DISTANCE_RESOLUTION;
}
