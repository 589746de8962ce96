import {
  addLocalDays,
  DAYS_PER_WEEK,
  getMondayOfWeek,
  type LocalDate,
} from '../calendar/localDate';
import { computeMean } from '../math/statistics';
import { groupRunsByWeek } from '../runs/groupRunsByWeek';
import type { RunSummary } from '../runs/types';

export const CHART_WEEK_COUNT = 12;

export interface WeekTotals {
  /** A Monday. */
  startDate: LocalDate;
  endDate: LocalDate;
  distanceKm: number;
  durationSec: number;
  runCount: number;
  longestRunKm: number;
}

/** Returns the dates of the chart's calendar weeks, of which the last contains `today`. */
export function getChartRange(today: LocalDate): { startDate: LocalDate; endDate: LocalDate } {
  const nextMonday = addLocalDays(getMondayOfWeek(today), DAYS_PER_WEEK);
  return {
    startDate: addLocalDays(nextMonday, -CHART_WEEK_COUNT * DAYS_PER_WEEK),
    endDate: addLocalDays(nextMonday, -1),
  };
}

/** Lists the chart's weeks, oldest first, including those without a run. */
export function listWeekTotals(runs: RunSummary[], today: LocalDate): WeekTotals[] {
  const runWeeks = groupRunsByWeek(runs);
  const chartStartDate = getChartRange(today).startDate;
  return Array.from({ length: CHART_WEEK_COUNT }, (_, weekIndex) => {
    const startDate = addLocalDays(chartStartDate, weekIndex * DAYS_PER_WEEK);
    const week = runWeeks.find((candidate) => candidate.startDate === startDate);
    const weekRuns = week?.runs ?? [];
    return {
      startDate,
      endDate: addLocalDays(startDate, DAYS_PER_WEEK - 1),
      distanceKm: week?.distanceKm ?? 0,
      durationSec: week?.durationSec ?? 0,
      runCount: weekRuns.length,
      longestRunKm: Math.max(0, ...weekRuns.map(({ distanceKm }) => distanceKm)),
    };
  });
}

/**
 * Averages `weeks` from the first with a run, and without the last, which has not ended. Returns
 * null where that leaves no week.
 */
export function computeWeeklyAverageKm(weeks: WeekTotals[]): number | null {
  const endedWeeks = weeks.slice(0, -1);
  const firstIndex = endedWeeks.findIndex(({ runCount }) => runCount > 0);
  if (firstIndex < 0) return null;
  return computeMean(endedWeeks.slice(firstIndex).map(({ distanceKm }) => distanceKm));
}
