import { asc, eq, inArray } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { planEdits } from './schema/plan';
import type { PlanEdit } from '@/domain/plan/types';

/** Lists the edits of a race in the order made. */
export function listPlanEdits(db: AppDatabase, raceId: string): PlanEdit[] {
  return db
    .select()
    .from(planEdits)
    .where(eq(planEdits.raceId, raceId))
    .orderBy(asc(planEdits.sequence))
    .all()
    .map(({ id, madeOn, details }) => ({ ...details, id, madeOn }));
}

export function insertPlanEdit(db: AppDatabase, raceId: string, edit: PlanEdit): void {
  const { id, madeOn, ...details } = edit;
  db.insert(planEdits).values({ id, raceId, madeOn, details }).run();
}

export function deletePlanEdits(db: AppDatabase, edits: Pick<PlanEdit, 'id'>[]): void {
  const editIds = edits.map(({ id }) => id);
  db.delete(planEdits).where(inArray(planEdits.id, editIds)).run();
}
