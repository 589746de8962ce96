import { between } from 'drizzle-orm';

import type { LocalDate } from '@/domain/calendar/localDate';
import type { DayReport, Night, Readiness, StoredDayCheck } from '@/domain/readiness/types';

import type { AppDatabase } from './database';
import { dayChecks } from './schema/dayChecks';

/** Lists the stored day checks from `startDate` to `endDate`, both included, oldest first. */
export function listDayChecks(
  db: AppDatabase,
  startDate: LocalDate,
  endDate: LocalDate,
): StoredDayCheck[] {
  return db
    .select()
    .from(dayChecks)
    .where(between(dayChecks.date, startDate, endDate))
    .orderBy(dayChecks.date)
    .all();
}

/** Writes the fields present in `report` and leaves the measurements and readiness unchanged. */
export function upsertDayReport(db: AppDatabase, date: LocalDate, report: DayReport): void {
  upsertDayCheck(db, { date, ...report });
}

export function upsertNight(db: AppDatabase, night: Night): void {
  upsertDayCheck(db, night);
}

export function upsertReadiness(db: AppDatabase, date: LocalDate, readiness: Readiness): void {
  upsertDayCheck(db, { date, readiness });
}

function upsertDayCheck(db: AppDatabase, values: typeof dayChecks.$inferInsert): void {
  db.insert(dayChecks)
    .values(values)
    .onConflictDoUpdate({ target: dayChecks.date, set: values })
    .run();
}
