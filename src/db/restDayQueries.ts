import { and, eq, gte, lt } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { findCurrentRace } from './raceQueries';
import { keptRestDays, races, sessions } from './schema/plan';
import { updateStreakRanges } from './streakQueries';
import type { LocalDate } from '@/domain/calendar/localDate';

/** Lists the plan's rest days before `today` that no reshaping has stored as kept yet. */
export function listPendingRestDates(db: AppDatabase, today: LocalDate): LocalDate[] {
  const race = findCurrentRace(db);
  if (!race) return [];
  return db
    .select({ date: sessions.date })
    .from(sessions)
    .innerJoin(races, eq(races.id, sessions.raceId))
    .where(
      and(
        eq(sessions.raceId, race.id),
        eq(sessions.type, 'rest'),
        gte(sessions.date, races.planComputedOn),
        lt(sessions.date, today),
      ),
    )
    .all()
    .map(({ date }) => date);
}

export function insertKeptRestDays(db: AppDatabase, dates: LocalDate[]): void {
  if (dates.length === 0) return;
  db.insert(keptRestDays)
    .values(dates.map((date) => ({ date })))
    .onConflictDoNothing()
    .run();
  for (const date of dates) updateStreakRanges(db, date);
}
