import { and, asc, between, eq } from 'drizzle-orm';

import { addLocalDays, DAYS_PER_WEEK } from '@/domain/calendar/localDate';
import type { Race } from '@/domain/plan/race';
import type { Session } from '@/domain/plan/types';
import type { RunSummary } from '@/domain/runs/types';

import type { AppDatabase } from './database';
import { races, sessions } from './schema/plan';

export interface SessionMatch {
  session: Session;
  race: Race & { isArchived: boolean };
}

/** Finds the session that `run` completed, in the current plan first and then in archived ones. */
export function findSessionMatch(db: AppDatabase, { id, date }: RunSummary): SessionMatch | null {
  // A run can be linked to a session of a nearby date.
  const isNearby = between(
    sessions.date,
    addLocalDays(date, -DAYS_PER_WEEK),
    addLocalDays(date, DAYS_PER_WEEK),
  );
  for (const race of db.select().from(races).orderBy(asc(races.isArchived)).all()) {
    const session = db
      .select()
      .from(sessions)
      .where(and(eq(sessions.raceId, race.id), isNearby))
      .all()
      .find(({ runIds }) => runIds.includes(id));
    if (session) return { session, race };
  }
  return null;
}
