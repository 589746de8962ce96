import { SECONDS_PER_HOUR } from '../calendar/localDate';
import type { Weather } from './types';

export const FLUID_STEP_ML = 50;
const MIN_FLUID_ML_PER_HOUR = 400;
const MAX_FLUID_ML_PER_HOUR = 800;
const STANDARD_FLUID_ML_PER_HOUR = 500;
/** Slower finishers sweat less an hour, and have the highest risk of hyponatremia. */
const MAX_STANDARD_DURATION_SEC = 4 * SECONDS_PER_HOUR;
const EXTRA_FLUID_ML_PER_HOUR: Record<Weather, number> = { mild: 0, warm: 150, hot: 300 };

export function getFluidRateMlPerHour(durationSec: number, weather: Weather): number {
  const baseRate =
    durationSec > MAX_STANDARD_DURATION_SEC ? MIN_FLUID_ML_PER_HOUR : STANDARD_FLUID_ML_PER_HOUR;
  return baseRate + EXTRA_FLUID_ML_PER_HOUR[weather];
}

/** Returns a multiple of `FLUID_STEP_ML`, rounded so that the hourly rate stays in range. */
export function computeFluidMl(durationSec: number, weather: Weather): number {
  const countSteps = (rateMlPerHour: number): number =>
    (rateMlPerHour * durationSec) / SECONDS_PER_HOUR / FLUID_STEP_ML;
  const stepCount = Math.min(
    Math.floor(countSteps(MAX_FLUID_ML_PER_HOUR)),
    Math.max(
      Math.ceil(countSteps(MIN_FLUID_ML_PER_HOUR)),
      Math.round(countSteps(getFluidRateMlPerHour(durationSec, weather))),
    ),
  );
  return stepCount * FLUID_STEP_ML;
}
