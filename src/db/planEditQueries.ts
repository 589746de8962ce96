import { asc, eq, inArray, isNull, or } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { planEdits } from './schema/plan';
import type { PlanEdit } from '@/domain/plan/types';

/** Lists the edits of a race and of every illness, in the order made. */
export function listPlanEdits(db: AppDatabase, raceId: string | null): PlanEdit[] {
  return db
    .select()
    .from(planEdits)
    .where(or(isNull(planEdits.raceId), raceId === null ? undefined : eq(planEdits.raceId, raceId)))
    .orderBy(asc(planEdits.sequence))
    .all()
    .map(({ id, madeOn, details }) => ({ ...details, id, madeOn }));
}

/** An illness edit is stored without `raceId`, which every other kind requires. */
export function insertPlanEdit(db: AppDatabase, raceId: string | null, edit: PlanEdit): void {
  const { id, madeOn, ...details } = edit;
  const isIllness = edit.kind === 'illnessStart' || edit.kind === 'illnessEnd';
  if (raceId === null && !isIllness) {
    throw new Error(`A plan edit of kind ${edit.kind} requires a race`);
  }
  db.insert(planEdits)
    .values({ id, raceId: isIllness ? null : raceId, madeOn, details })
    .run();
}

export function deletePlanEdits(db: AppDatabase, edits: Pick<PlanEdit, 'id'>[]): void {
  const editIds = edits.map(({ id }) => id);
  db.delete(planEdits).where(inArray(planEdits.id, editIds)).run();
}
