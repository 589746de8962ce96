import { and, eq, getTableColumns } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { races, raceSnapshots, type RaceSnapshot } from './schema/plan';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { Race } from '@/domain/plan/race';

const { isArchived, planComputedOn, ...raceColumns } = getTableColumns(races);

export function findCurrentRace(db: AppDatabase): Race | null {
  return db.select(raceColumns).from(races).where(eq(isArchived, false)).get() ?? null;
}

/** Makes `race` the current race, archiving any other. */
export function insertRace(db: AppDatabase, race: Race): void {
  db.update(races).set({ isArchived: true }).run();
  db.insert(races)
    .values({ ...race, planComputedOn: race.startDate })
    .run();
}

export function updateRace(db: AppDatabase, race: Race): void {
  db.update(races).set(race).where(eq(races.id, race.id)).run();
}

/** Foreign keys cascade the deletion to everything that belongs to the race. */
export function deleteCurrentRace(db: AppDatabase): void {
  db.delete(races).where(eq(isArchived, false)).run();
}

export function upsertRaceSnapshot(
  db: AppDatabase,
  madeOn: LocalDate,
  snapshot: RaceSnapshot,
): void {
  db.insert(raceSnapshots)
    .values({ raceId: snapshot.race.id, madeOn, snapshot })
    .onConflictDoUpdate({ target: raceSnapshots.raceId, set: { madeOn, snapshot } })
    .run();
}

function matchSnapshot(raceId: string, madeOn: LocalDate): ReturnType<typeof and> {
  return and(eq(raceSnapshots.raceId, raceId), eq(raceSnapshots.madeOn, madeOn));
}

export function hasRaceSnapshot(db: AppDatabase, raceId: string, madeOn: LocalDate): boolean {
  const query = db.select({ raceId: raceSnapshots.raceId }).from(raceSnapshots);
  return query.where(matchSnapshot(raceId, madeOn)).get() !== undefined;
}

/** Deletes and returns the snapshot made on `madeOn`. */
export function popRaceSnapshot(
  db: AppDatabase,
  raceId: string,
  madeOn: LocalDate,
): RaceSnapshot | null {
  const query = db.delete(raceSnapshots).where(matchSnapshot(raceId, madeOn));
  return query.returning().get()?.snapshot ?? null;
}
