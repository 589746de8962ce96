import { findPersonalBest } from '@/db/bestEffortQueries';
import { listPendingRestDates } from '@/db/restDayQueries';
import { findCurrentRace } from '@/db/raceQueries';
import { findLatestRunSummary, listRunSummaries } from '@/db/runQueries';
import { listKeptRestDates } from '@/db/streakQueries';
import { createBestEntry, type BestEntry } from '@/domain/progress/bestEntries';
import {
  getStreakDaysStartDate,
  listStreakDays,
  type StreakDay,
} from '@/domain/progress/streakDays';
import { getChartRange, listWeekTotals, type WeekTotals } from '@/domain/progress/weeklyTotals';
import { BEST_DISTANCES } from '@/domain/runs/types';

import type { AccountServices } from '../appServices';
import { getToday } from '../clock';
import { readStreaks, type Streaks } from './readStreaks';

export interface Progress {
  /** True for a run of any date, inside the chart's range or not. */
  hasRuns: boolean;
  weeks: WeekTotals[];
  streaks: Streaks;
  streakDays: StreakDay[];
  bests: BestEntry[];
}

export function readProgress(services: Pick<AccountServices, 'db' | 'clock'>): Progress {
  const { db, clock } = services;
  const today = getToday(clock);
  const { startDate, endDate } = getChartRange(today);
  const runs = listRunSummaries(db, startDate, endDate);
  const runDates = runs.map(({ date }) => date);
  const keptRestDates = [
    ...listKeptRestDates(db, getStreakDaysStartDate(today), today),
    ...listPendingRestDates(db, today),
  ];
  const race = findCurrentRace(db);
  return {
    hasRuns: findLatestRunSummary(db) !== null,
    weeks: listWeekTotals(runs, today),
    streaks: readStreaks(services),
    streakDays: listStreakDays(runDates, keptRestDates, today),
    bests: BEST_DISTANCES.map((distance) =>
      createBestEntry(distance, findPersonalBest(db, distance), race, today),
    ),
  };
}
