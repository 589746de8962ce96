import { and, between, desc, eq, exists, lte } from 'drizzle-orm';

import { addLocalDays, countDaysBetween, type LocalDate } from '@/domain/calendar/localDate';

import type { AppDatabase } from './database';
import { keptRestDays } from './schema/plan';
import { runs } from './schema/runs';
import { streakRanges } from './schema/streaks';

type StreakRange = typeof streakRanges.$inferSelect;

/** Returns the range that contains `date`, which can consist of rest days only. */
export function findStreakRange(db: AppDatabase, date: LocalDate): StreakRange | null {
  const range = db
    .select()
    .from(streakRanges)
    .where(lte(streakRanges.startDate, date))
    .orderBy(desc(streakRanges.startDate))
    .limit(1)
    .get();
  return range && range.endDate >= date ? range : null;
}

/** Returns the length of the longest range that has a run and ends by `endDate`, or 0. */
export function findLongestStreakDayCount(db: AppDatabase, endDate: LocalDate): number {
  const runsInRange = db
    .select({ date: runs.date })
    .from(runs)
    .where(between(runs.date, streakRanges.startDate, streakRanges.endDate));
  const range = db
    .select({ dayCount: streakRanges.dayCount })
    .from(streakRanges)
    .where(and(lte(streakRanges.endDate, endDate), exists(runsInRange)))
    .orderBy(desc(streakRanges.dayCount))
    .limit(1)
    .get();
  return range?.dayCount ?? 0;
}

export function hasRunBetween(db: AppDatabase, startDate: LocalDate, endDate: LocalDate): boolean {
  const query = db.select({ date: runs.date }).from(runs);
  return (
    query
      .where(between(runs.date, startDate, endDate))
      .limit(1)
      .get() !== undefined
  );
}

export function listKeptRestDates(
  db: AppDatabase,
  startDate: LocalDate,
  endDate: LocalDate,
): LocalDate[] {
  const query = db
    .select()
    .from(keptRestDays)
    .where(between(keptRestDays.date, startDate, endDate));
  return query.all().map(({ date }) => date);
}

/** Call it in the transaction that adds or removes a run or a kept rest day on `date`. */
export function updateStreakRanges(db: AppDatabase, date: LocalDate): void {
  const isCounted = hasRunBetween(db, date, date) || listKeptRestDates(db, date, date).length > 0;
  const range = findStreakRange(db, date);
  if (isCounted && !range) mergeRangesAt(db, date);
  if (!isCounted && range) splitRangeAt(db, range, date);
}

function mergeRangesAt(db: AppDatabase, date: LocalDate): void {
  const previousRange = findStreakRange(db, addLocalDays(date, -1));
  const nextRange = findStreakRange(db, addLocalDays(date, 1));
  if (previousRange) deleteRange(db, previousRange);
  if (nextRange) deleteRange(db, nextRange);
  insertRange(db, previousRange?.startDate ?? date, nextRange?.endDate ?? date);
}

function splitRangeAt(db: AppDatabase, range: StreakRange, date: LocalDate): void {
  deleteRange(db, range);
  if (range.startDate < date) insertRange(db, range.startDate, addLocalDays(date, -1));
  if (range.endDate > date) insertRange(db, addLocalDays(date, 1), range.endDate);
}

function insertRange(db: AppDatabase, startDate: LocalDate, endDate: LocalDate): void {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  db.insert(streakRanges).values({ startDate, endDate, dayCount }).run();
}

function deleteRange(db: AppDatabase, { startDate }: StreakRange): void {
  db.delete(streakRanges).where(eq(streakRanges.startDate, startDate)).run();
}
