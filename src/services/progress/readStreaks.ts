import type { AppDatabase } from '@/db/database';
import { listPendingRestDates } from '@/db/restDayQueries';
import { findLongestStreakDayCount, findStreakRange, hasRunBetween } from '@/db/streakQueries';
import { addLocalDays, countDaysBetween, type LocalDate } from '@/domain/calendar/localDate';

import type { AccountServices } from '../appServices';
import { getToday } from '../clock';

export interface Streaks {
  currentDayCount: number;
  longestDayCount: number;
}

/** A streak is consecutive days with a run or a kept rest day, and contains at least one run. */
export function readStreaks({ db, clock }: Pick<AccountServices, 'db' | 'clock'>): Streaks {
  const today = getToday(clock);
  const pendingRestDates = listPendingRestDates(db, today);
  // Today cannot break a streak before midnight.
  const currentDayCount =
    countStreakDaysUpTo(db, today, pendingRestDates) ||
    countStreakDaysUpTo(db, addLocalDays(today, -1), pendingRestDates);
  // After westward travel, the current streak's stored range can end later than today.
  const longestDayCount = Math.max(currentDayCount, findLongestStreakDayCount(db, today));
  return { currentDayCount, longestDayCount };
}

function countStreakDaysUpTo(
  db: AppDatabase,
  endDate: LocalDate,
  pendingRestDates: LocalDate[],
): number {
  const startDate = findStreakStartDate(db, endDate, pendingRestDates);
  if (!startDate || !hasRunBetween(db, startDate, endDate)) return 0;
  return countDaysBetween(startDate, endDate) + 1;
}

/** Joins stored ranges across `pendingRestDates`. Returns null where `date` is in no streak. */
function findStreakStartDate(
  db: AppDatabase,
  date: LocalDate,
  pendingRestDates: LocalDate[],
): LocalDate | null {
  const startDate = pendingRestDates.includes(date) ? date : findStreakRange(db, date)?.startDate;
  if (!startDate) return null;
  return findStreakStartDate(db, addLocalDays(startDate, -1), pendingRestDates) ?? startDate;
}
