import { and, asc, eq, getTableColumns, gt } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { AppDatabase } from './database';
import { races, savedPlans, sessions, trainingWeeks } from './schema/plan';
import type { Plan, Session, TrainingWeek } from '@/domain/plan/types';
import { createExcludedColumns } from './createExcludedColumns';

const { raceId: weekRaceId, ...weekColumns } = getTableColumns(trainingWeeks);

export function getPlan(db: AppDatabase, raceId: string): Plan {
  const race = db
    .select({ computedOn: races.planComputedOn })
    .from(races)
    .where(eq(races.id, raceId))
    .get();
  if (!race) throw new RangeError(`No race has raceId ${raceId}`);
  return {
    computedOn: race.computedOn,
    weeks: db
      .select(weekColumns)
      .from(trainingWeeks)
      .where(eq(weekRaceId, raceId))
      .orderBy(asc(trainingWeeks.startDate))
      .all(),
    sessions: db
      .select()
      .from(sessions)
      .where(eq(sessions.raceId, raceId))
      .orderBy(asc(sessions.date))
      .all(),
  };
}

function replaceWeeks(db: AppDatabase, raceId: string, weeks: TrainingWeek[]): void {
  db.delete(trainingWeeks).where(eq(weekRaceId, raceId)).run();
  db.insert(trainingWeeks)
    .values(weeks.map((week) => ({ ...week, raceId })))
    .run();
}

// Updating in place keeps the rows that refer to a session.
function upsertSessions(db: AppDatabase, changedSessions: Session[]): void {
  if (changedSessions.length === 0) return;
  db.insert(sessions)
    .values(changedSessions)
    .onConflictDoUpdate({ target: sessions.id, set: createExcludedColumns(sessions) })
    .run();
}

/** Writes what differs between `storedPlan` and `plan`. `storedPlan` is null for a new race. */
export function writePlan(
  db: AppDatabase,
  raceId: string,
  storedPlan: Plan | null,
  plan: Plan,
): void {
  db.update(races).set({ planComputedOn: plan.computedOn }).where(eq(races.id, raceId)).run();
  if (!isEqual(storedPlan?.weeks, plan.weeks)) replaceWeeks(db, raceId, plan.weeks);
  upsertSessions(
    db,
    plan.sessions.filter((session, index) => !isEqual(storedPlan?.sessions[index], session)),
  );
  const lastDate = plan.sessions.at(-1)?.date ?? '';
  db.delete(sessions)
    .where(and(eq(sessions.raceId, raceId), gt(sessions.date, lastDate)))
    .run();
}

export function getSavedPlan(db: AppDatabase, raceId: string): Plan {
  const row = db.select().from(savedPlans).where(eq(savedPlans.raceId, raceId)).get();
  if (!row) throw new RangeError(`No saved plan has raceId ${raceId}`);
  return row.plan;
}

export function upsertSavedPlan(db: AppDatabase, raceId: string, plan: Plan): void {
  db.insert(savedPlans)
    .values({ raceId, plan })
    .onConflictDoUpdate({ target: savedPlans.raceId, set: createExcludedColumns(savedPlans) })
    .run();
}
