import { computeIntake } from './intake';
import type { FuelLog } from './types';

const MIN_FUELED_DURATION_SEC = 60 * 60;
const MAX_MODERATE_DURATION_SEC = 90 * 60;
const MODERATE_CARB_RATE_G_PER_HOUR = 30;
export const STANDARD_CARB_RATE_G_PER_HOUR = 60;
export const MAX_CARB_RATE_G_PER_HOUR = 90;
const GUT_TRAINING_STEP_G_PER_HOUR = 30;
const MIN_COMFORTABLE_GUT_SCORE = 4;
export const GUT_TRAINING_LOG_COUNT = 3;

export function requiresFuel(durationSec: number): boolean {
  return durationSec >= MIN_FUELED_DURATION_SEC;
}

/** True where a run lasts long enough for gut training to raise its rate. */
export function isLongEffort(durationSec: number): boolean {
  return durationSec > MAX_MODERATE_DURATION_SEC;
}

export function isComfortable({ gutScore }: Pick<FuelLog, 'gutScore'>): boolean {
  return gutScore >= MIN_COMFORTABLE_GUT_SCORE;
}

/** Returns the carbohydrate to take on a run of `durationSec`. `logs` are newest first. */
export function getCarbRateGPerHour(durationSec: number, logs: readonly FuelLog[]): number {
  if (!requiresFuel(durationSec)) return 0;
  if (!isLongEffort(durationSec)) return MODERATE_CARB_RATE_G_PER_HOUR;

  const latestLogs = logs.slice(0, GUT_TRAINING_LOG_COUNT);
  if (latestLogs.length < GUT_TRAINING_LOG_COUNT || !latestLogs.every(isComfortable)) {
    return STANDARD_CARB_RATE_G_PER_HOUR;
  }
  const lowestRate = Math.min(...latestLogs.map((log) => computeIntake(log).carbRateGPerHour));
  return Math.min(
    MAX_CARB_RATE_G_PER_HOUR,
    Math.max(STANDARD_CARB_RATE_G_PER_HOUR, lowestRate + GUT_TRAINING_STEP_G_PER_HOUR),
  );
}
