import { asc, between, eq, sql } from 'drizzle-orm';

import { addLocalDays } from '@/domain/calendar/localDate';
import type { CoachNote } from '@/domain/coach/types';
import type { RunSummary } from '@/domain/runs/types';

import type { AppDatabase } from './database';
import { coachNotes } from './schema/coachNotes';
import { runs } from './schema/runs';

const NEARBY_DAY_COUNT = 21;

/** Lists the stored notes of `run` and of the runs around it, nearest first. */
export function listNearbyCoachNotes(
  db: AppDatabase,
  { date, start }: RunSummary,
): { runId: string; note: CoachNote }[] {
  return db
    .select({ runId: coachNotes.runId, note: coachNotes.note })
    .from(runs)
    .innerJoin(coachNotes, eq(coachNotes.runId, runs.id))
    .where(
      between(
        runs.date,
        addLocalDays(date, -NEARBY_DAY_COUNT),
        addLocalDays(date, NEARBY_DAY_COUNT),
      ),
    )
    .orderBy(asc(sql`abs(${runs.start} - ${start})`))
    .all();
}

export function upsertCoachNote(db: AppDatabase, row: typeof coachNotes.$inferInsert): void {
  db.insert(coachNotes)
    .values(row)
    .onConflictDoUpdate({ target: coachNotes.runId, set: row })
    .run();
}
