import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '../calendar/localDate';
import { floorToStep, roundToStep } from '../math/rounding';

interface GelScheduleInput {
  durationSec: number;
  carbRateGPerHour: number;
  gelCarbsG: number;
  minGelCount?: number;
}

export const STOP_RESOLUTION_MIN = 5;
const LATEST_FIRST_GEL_MIN = 20;
/** A gel taken later than this before the finish is not absorbed in time. */
const FINAL_GEL_FREE_MIN = 10;
/** A smaller deficit, as a share of one gel, is accepted in order to keep an even interval. */
const MAX_GEL_SHORTFALL = 0.7;
const MAX_DRINK_INTERVAL_MIN = 30;

function roundStopTime(atMin: number): number {
  return roundToStep(atMin, STOP_RESOLUTION_MIN);
}

/** Lists the minute of each gel. The total is within one gel of `carbRateGPerHour`. */
export function listGelTimesMin(input: GelScheduleInput): number[] {
  const { durationSec, carbRateGPerHour, gelCarbsG, minGelCount = 1 } = input;
  const durationMin = durationSec / SECONDS_PER_MINUTE;
  const rateIntervalMin = (gelCarbsG * MINUTES_PER_HOUR) / carbRateGPerHour;
  const firstMin = Math.min(LATEST_FIRST_GEL_MIN, rateIntervalMin);
  const lastMin = floorToStep(durationMin - FINAL_GEL_FREE_MIN, STOP_RESOLUTION_MIN);
  const windowMin = lastMin - firstMin;

  const gelCount = Math.max(
    minGelCount,
    Math.floor(windowMin / rateIntervalMin) + 1,
    Math.ceil(durationMin / rateIntervalMin - MAX_GEL_SHORTFALL),
  );
  const intervalMin = Math.min(rateIntervalMin, windowMin / (gelCount - 1));
  return Array.from({ length: gelCount }, (_, index) =>
    roundStopTime(firstMin + index * intervalMin),
  );
}

/** Returns `gelTimesMin` with extra stops wherever the next gel or the finish is too far away. */
export function listDrinkTimesMin(gelTimesMin: readonly number[], durationSec: number): number[] {
  return gelTimesMin.flatMap((atMin, index) => {
    const gapMin = (gelTimesMin[index + 1] ?? durationSec / SECONDS_PER_MINUTE) - atMin;
    const stopCount = Math.ceil(gapMin / MAX_DRINK_INTERVAL_MIN);
    return Array.from({ length: stopCount }, (_, stopIndex) =>
      roundStopTime(atMin + (stopIndex * gapMin) / stopCount),
    );
  });
}
