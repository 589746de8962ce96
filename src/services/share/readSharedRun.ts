import { findPersonalBest } from '@/db/bestEffortQueries';
import { findRun } from '@/db/runQueries';
import { findSessionMatch, type SessionMatch } from '@/db/runSessionQueries';
import { countDaysBetween } from '@/domain/calendar/localDate';
import { BEST_DISTANCES, type BestDistance, type Run } from '@/domain/runs/types';

import type { AccountServices } from '../appServices';
import { getToday } from '../clock';
import { readStreaks } from '../progress/readStreaks';

export interface SharedRun {
  run: Run;
  match: SessionMatch | null;
  /** The longest distance at which the run holds the personal best. */
  bestDistance: BestDistance | null;
  /** Null for a short streak, and for an older run, which the current streak does not describe. */
  streakDayCount: number | null;
}

const MIN_STREAK_DAY_COUNT = 2;
const MAX_STREAK_RUN_AGE_DAYS = 1;

export function readSharedRun(
  services: Pick<AccountServices, 'db' | 'clock'>,
  runId: string,
): SharedRun | null {
  const { db, clock } = services;
  const run = findRun(db, runId);
  if (!run) return null;

  const bestDistances = BEST_DISTANCES.filter(
    (distance) => findPersonalBest(db, distance)?.runId === runId,
  );
  const { currentDayCount } = readStreaks(services);
  const isRecent = countDaysBetween(run.date, getToday(clock)) <= MAX_STREAK_RUN_AGE_DAYS;
  return {
    run,
    match: findSessionMatch(db, run),
    bestDistance: bestDistances.at(-1) ?? null,
    streakDayCount: isRecent && currentDayCount >= MIN_STREAK_DAY_COUNT ? currentDayCount : null,
  };
}
