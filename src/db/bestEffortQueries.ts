import { asc, eq } from 'drizzle-orm';

import type { LocalDate } from '@/domain/calendar/localDate';
import type { BestDistance, BestEffort, Run } from '@/domain/runs/types';

import type { AppDatabase } from './database';
import { bestEfforts, runs } from './schema/runs';

export interface PersonalBest extends BestEffort {
  runId: string;
  date: LocalDate;
}

export function findPersonalBest(db: AppDatabase, distance: BestDistance): PersonalBest | null {
  const personalBest = db
    .select({
      runId: bestEfforts.runId,
      date: runs.date,
      distance: bestEfforts.distance,
      durationSec: bestEfforts.durationSec,
      isAveragePace: bestEfforts.isAveragePace,
    })
    .from(bestEfforts)
    .innerJoin(runs, eq(runs.id, bestEfforts.runId))
    .where(eq(bestEfforts.distance, distance))
    .orderBy(asc(bestEfforts.durationSec), asc(bestEfforts.start))
    .limit(1)
    .get();
  return personalBest ?? null;
}

/** Lists the ids of the `runCount` runs with the fastest efforts over `distance`, fastest first. */
export function listFastestRunIds(
  db: AppDatabase,
  distance: BestDistance,
  runCount: number,
): string[] {
  return db
    .select({ runId: bestEfforts.runId })
    .from(bestEfforts)
    .where(eq(bestEfforts.distance, distance))
    .orderBy(asc(bestEfforts.durationSec), asc(bestEfforts.start))
    .limit(runCount)
    .all()
    .map(({ runId }) => runId);
}

export function replaceBestEfforts(
  db: AppDatabase,
  run: Pick<Run, 'id' | 'start' | 'bestEfforts' | 'isExcludedFromBests'>,
): void {
  db.delete(bestEfforts).where(eq(bestEfforts.runId, run.id)).run();
  if (run.isExcludedFromBests || run.bestEfforts.length === 0) return;
  const rows = run.bestEfforts.map((effort) => ({ ...effort, runId: run.id, start: run.start }));
  db.insert(bestEfforts).values(rows).run();
}

export function updateExcludedFromBests(db: AppDatabase, run: Run, isExcluded: boolean): void {
  db.update(runs).set({ isExcludedFromBests: isExcluded }).where(eq(runs.id, run.id)).run();
  replaceBestEfforts(db, { ...run, isExcludedFromBests: isExcluded });
}
