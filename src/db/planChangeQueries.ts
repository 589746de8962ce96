import { and, desc, eq } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { planChanges } from './schema/plan';
import type { LocalDate } from '@/domain/calendar/localDate';
import { isEmptyDiff, mergePlanDiffs } from '@/domain/planHistory/mergePlanDiffs';
import type { PlanDiff } from '@/domain/plan/types';

export interface DatedPlanDiff {
  madeOn: LocalDate;
  diff: PlanDiff;
}

/** Lists the net change of each day, newest first. */
export function listPlanChanges(db: AppDatabase, raceId: string): DatedPlanDiff[] {
  return db
    .select({ madeOn: planChanges.madeOn, diff: planChanges.diff })
    .from(planChanges)
    .where(eq(planChanges.raceId, raceId))
    .orderBy(desc(planChanges.madeOn))
    .all();
}

/** Adds `diff` to the net change of `madeOn`, so that an undone change leaves no record. */
export function recordPlanChange(
  db: AppDatabase,
  raceId: string,
  { madeOn, diff }: DatedPlanDiff,
): void {
  if (isEmptyDiff(diff)) return;
  const earlier = db
    .delete(planChanges)
    .where(and(eq(planChanges.raceId, raceId), eq(planChanges.madeOn, madeOn)))
    .returning()
    .get();
  const netDiff = earlier ? mergePlanDiffs(earlier.diff, diff) : diff;
  if (!isEmptyDiff(netDiff)) db.insert(planChanges).values({ raceId, madeOn, diff: netDiff }).run();
}
