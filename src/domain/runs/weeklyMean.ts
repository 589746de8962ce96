import { addLocalDays, DAYS_PER_WEEK, type LocalDate } from '../calendar/localDate';
import { computeSum } from '../math/statistics';
import type { RunSummary } from './types';

export type DatedDistance = Pick<RunSummary, 'date' | 'distanceKm'>;

const WEEKLY_MEAN_WINDOW_DAYS = 28;

/** Lists the runs of the `dayCount` days that end on `endDate`. */
export function listRunsInWindow(
  runs: readonly DatedDistance[],
  endDate: LocalDate,
  dayCount: number,
): DatedDistance[] {
  const excludedDate = addLocalDays(endDate, -dayCount);
  return runs.filter((run) => run.date > excludedDate && run.date <= endDate);
}

export function computeMeanWeeklyKm(runs: readonly DatedDistance[], endDate: LocalDate): number {
  const windowRuns = listRunsInWindow(runs, endDate, WEEKLY_MEAN_WINDOW_DAYS);
  const totalKm = computeSum(windowRuns.map((run) => run.distanceKm));
  return (totalKm * DAYS_PER_WEEK) / WEEKLY_MEAN_WINDOW_DAYS;
}
