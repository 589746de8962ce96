import { desc, eq, getTableColumns, gte, sql, sum, type SQL } from 'drizzle-orm';

import { createExcludedColumns } from './createExcludedColumns';
import type { AppDatabase } from './database';
import { fuelLogs, fuelPlans } from './schema/fueling';
import { sessions } from './schema/plan';
import { runs } from './schema/runs';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { FuelLog, FuelSettings } from '@/domain/fueling/types';

export function findFuelSettings(db: AppDatabase, raceId: string): FuelSettings | null {
  const query = db.select({ gel: fuelPlans.gel, weather: fuelPlans.weather }).from(fuelPlans);
  return query.where(eq(fuelPlans.raceId, raceId)).get() ?? null;
}

export function upsertFuelSettings(db: AppDatabase, raceId: string, settings: FuelSettings): void {
  db.insert(fuelPlans)
    .values({ raceId, ...settings })
    .onConflictDoUpdate({ target: fuelPlans.raceId, set: settings })
    .run();
}

/**
 * Takes `durationSec` from the session's runs, so that a log follows an edit of its run and is left
 * out while the session has none.
 */
function listFuelLogs(db: AppDatabase, filter: { where?: SQL; limit?: number }): FuelLog[] {
  const query = db
    .select({ ...getTableColumns(fuelLogs), durationSec: sum(runs.durationSec).mapWith(Number) })
    .from(fuelLogs)
    .innerJoin(sessions, eq(sessions.id, fuelLogs.sessionId))
    .innerJoin(runs, sql`${runs.id} in (select value from json_each(${sessions.runIds}))`)
    .where(filter.where)
    .groupBy(fuelLogs.date)
    .orderBy(desc(fuelLogs.date));
  return filter.limit === undefined ? query.all() : query.limit(filter.limit).all();
}

/** Lists the logs of the current race and of archived ones, newest first. */
export function listLatestFuelLogs(db: AppDatabase, limit: number): FuelLog[] {
  return listFuelLogs(db, { limit });
}

export function listFuelLogsSince(db: AppDatabase, startDate: LocalDate): FuelLog[] {
  return listFuelLogs(db, { where: gte(fuelLogs.date, startDate) });
}

export function upsertFuelLog(db: AppDatabase, log: FuelLog): void {
  const { date, sessionId, gel, servings, gutScore } = log;
  db.insert(fuelLogs)
    .values({ date, sessionId, gel, servings, gutScore })
    .onConflictDoUpdate({ target: fuelLogs.date, set: createExcludedColumns(fuelLogs) })
    .run();
}

export function deleteFuelLog(db: AppDatabase, date: LocalDate): void {
  db.delete(fuelLogs).where(eq(fuelLogs.date, date)).run();
}
