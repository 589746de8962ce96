import { floorToStep } from '../math/rounding';
import { METERS_PER_KM } from '../units/distance';

// The engine computes in whole meters, so that sums and comparisons are exact.

export const DISTANCE_STEP_METERS = 100;

/** Absorbs the binary fraction error of a product such as 30_000 * 1.1. */
const EPSILON_METERS = 1e-6;

export function toMeters(distanceKm: number): number {
  return Math.round(distanceKm * METERS_PER_KM);
}

export function toKm(meters: number): number {
  return meters / METERS_PER_KM;
}

/** Rounds down, so that a cap still holds on the stored value. */
export function floorMeters(meters: number, stepMeters: number = DISTANCE_STEP_METERS): number {
  return floorToStep(meters + EPSILON_METERS, stepMeters);
}

export function sumMeters(items: readonly { meters: number }[]): number {
  let totalMeters = 0;
  for (const item of items) totalMeters += item.meters;
  return totalMeters;
}
