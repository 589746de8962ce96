import type { Weekday } from '@/domain/calendar/localDate';
import type { RaceSetup } from '@/domain/plan/race';
import { DEFAULT_LONG_RUN_DAY, getRecommendedRunDays } from '@/domain/raceSetup/prefill';

/** Returns the set-up of a runner who picks a distance and a date, and leaves the rest. */
export function createDefaultSetup({
  distance,
  date,
  base,
  longRunDay = DEFAULT_LONG_RUN_DAY,
}: Pick<RaceSetup, 'distance' | 'date' | 'base'> & { longRunDay?: Weekday }): RaceSetup {
  return {
    name: null,
    distance,
    date,
    goalTimeSec: null,
    base,
    runDays: getRecommendedRunDays(base.weeklyKm, longRunDay),
    longRunDay,
    weeklyMaxKm: null,
    recentResult: null,
    isRunWalk: false,
  };
}
