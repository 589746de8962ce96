import { addLocalDays, getWeekday, type LocalDate, type Weekday } from '../calendar/localDate';
import type { TrainingBase } from '../plan/race';
import { getDefaultRunDays, recommendRunDayCount } from '../plan/runDays';
import { computeMeanWeeklyKm, listRunsInWindow, type DatedDistance } from '../runs/weeklyMean';

/** What race set-up starts from, before the runner changes anything. */
export interface RacePrefill {
  /** Null for a runner with no recent runs, who picks a level instead. */
  base: TrainingBase | null;
  longRunDay: Weekday;
}

export const RUNNER_LEVELS = ['new', 'occasional', 'regular', 'experienced'] as const;
export type RunnerLevel = (typeof RUNNER_LEVELS)[number];

export const LEVEL_BASES: Record<RunnerLevel, TrainingBase> = {
  new: { source: 'selfReported', weeklyKm: 0, longestRunKm: 0 },
  occasional: { source: 'selfReported', weeklyKm: 15, longestRunKm: 5 },
  regular: { source: 'selfReported', weeklyKm: 30, longestRunKm: 10 },
  experienced: { source: 'selfReported', weeklyKm: 50, longestRunKm: 16 },
};

export const PREFILL_WINDOW_DAYS = 30;
export const DEFAULT_LONG_RUN_DAY: Weekday = 0;

/** A weekday is the runner's long-run day when it holds three of the four longest runs. */
const LONG_RUN_SAMPLE_COUNT = 4;
const MIN_LONG_RUN_DAY_COUNT = 3;

export function computeRacePrefill(runs: readonly DatedDistance[], today: LocalDate): RacePrefill {
  // Today is not over, so it joins the windows only once it has a run.
  const endDate = runs.some((run) => run.date === today) ? today : addLocalDays(today, -1);
  const longestRuns = listRunsInWindow(runs, endDate, PREFILL_WINDOW_DAYS).sort(
    (first, second) => second.distanceKm - first.distanceKm,
  );
  const longestRunKm = longestRuns[0]?.distanceKm ?? 0;
  if (longestRunKm === 0) return { base: null, longRunDay: DEFAULT_LONG_RUN_DAY };
  return {
    base: { source: 'imported', weeklyKm: computeMeanWeeklyKm(runs, endDate), longestRunKm },
    longRunDay: findLongRunDay(longestRuns.slice(0, LONG_RUN_SAMPLE_COUNT)),
  };
}

export function getRecommendedRunDays(weeklyKm: number, longRunDay: Weekday): Weekday[] {
  return getDefaultRunDays(recommendRunDayCount(weeklyKm), longRunDay);
}

function findLongRunDay(longestRuns: readonly DatedDistance[]): Weekday {
  const weekdays = longestRuns.map((run) => getWeekday(run.date));
  const habitualWeekday = weekdays.find(
    (weekday) => weekdays.filter((other) => other === weekday).length >= MIN_LONG_RUN_DAY_COUNT,
  );
  return habitualWeekday ?? DEFAULT_LONG_RUN_DAY;
}
