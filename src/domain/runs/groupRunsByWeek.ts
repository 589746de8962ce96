import { getMondayOfWeek, type LocalDate } from '../calendar/localDate';
import type { RunSummary } from './types';

export interface RunWeek {
  /** A Monday. */
  startDate: LocalDate;
  distanceKm: number;
  durationSec: number;
  runs: RunSummary[];
}

/** Groups `runs` into calendar weeks in their given order. Weeks without a run are left out. */
export function groupRunsByWeek(runs: RunSummary[]): RunWeek[] {
  const weeks = new Map<LocalDate, RunWeek>();
  for (const run of runs) {
    const startDate = getMondayOfWeek(run.date);
    const week = weeks.get(startDate) ?? { startDate, distanceKm: 0, durationSec: 0, runs: [] };
    week.distanceKm += run.distanceKm;
    week.durationSec += run.durationSec;
    week.runs.push(run);
    weeks.set(startDate, week);
  }
  return [...weeks.values()];
}
