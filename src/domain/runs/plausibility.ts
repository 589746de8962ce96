import { isFasterThanWorldRecord } from './worldRecords';

export const MIN_RUN_KM = 0.1;
export const MAX_RUN_KM = 350;
export const MAX_RUN_SEC = 72 * 3600;
export const MIN_HEART_RATE = 40;
export const MAX_HEART_RATE = 230;
const MAX_PACE_SEC_PER_KM = 30 * 60;

// A workout without distance is a treadmill run within this range, and an accidental one outside it.
const MIN_NO_DISTANCE_SEC = 5 * 60;
const MAX_NO_DISTANCE_SEC = 4 * 3600;

export function isTooSlowForRun(distanceKm: number, durationSec: number): boolean {
  return durationSec / distanceKm > MAX_PACE_SEC_PER_KM;
}

export function isPlausibleRun(distanceKm: number, durationSec: number): boolean {
  if (distanceKm === 0) {
    return durationSec >= MIN_NO_DISTANCE_SEC && durationSec <= MAX_NO_DISTANCE_SEC;
  }
  return (
    distanceKm >= MIN_RUN_KM &&
    distanceKm <= MAX_RUN_KM &&
    durationSec <= MAX_RUN_SEC &&
    !isFasterThanWorldRecord(distanceKm, durationSec) &&
    !isTooSlowForRun(distanceKm, durationSec)
  );
}

export function isPlausibleHeartRate(bpm: number): boolean {
  return bpm >= MIN_HEART_RATE && bpm <= MAX_HEART_RATE;
}
