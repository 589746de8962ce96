import type { AppDatabase } from '@/db/database';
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
  // Today cannot break a streak before midnight.
  const currentDayCount =
    countStreakDaysUpTo(db, today) || countStreakDaysUpTo(db, addLocalDays(today, -1));
  // After westward travel, the current streak's stored range can end later than today.
  const longestDayCount = Math.max(currentDayCount, findLongestStreakDayCount(db, today));
  return { currentDayCount, longestDayCount };
}

function countStreakDaysUpTo(db: AppDatabase, endDate: LocalDate): number {
  const range = findStreakRange(db, endDate);
  if (!range || !hasRunBetween(db, range.startDate, endDate)) return 0;
  return countDaysBetween(range.startDate, endDate) + 1;
}
