const MIN_FUELED_DURATION_SEC = 60 * 60;
const MAX_MODERATE_DURATION_SEC = 90 * 60;
const MODERATE_CARB_RATE_G_PER_HOUR = 30;
const STANDARD_CARB_RATE_G_PER_HOUR = 60;

/** Returns the carbohydrate to take on a run of `durationSec`, before any gut training. */
export function getCarbRateGPerHour(durationSec: number): number {
  if (durationSec < MIN_FUELED_DURATION_SEC) return 0;
  return durationSec <= MAX_MODERATE_DURATION_SEC
    ? MODERATE_CARB_RATE_G_PER_HOUR
    : STANDARD_CARB_RATE_G_PER_HOUR;
}
