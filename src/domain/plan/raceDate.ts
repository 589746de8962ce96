import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../calendar/localDate';

const MIN_LEAD_DAYS = 28;
const MAX_LEAD_DAYS = 728;

export function getRaceDateRange(today: LocalDate): {
  earliestDate: LocalDate;
  latestDate: LocalDate;
} {
  return {
    earliestDate: addLocalDays(today, MIN_LEAD_DAYS),
    latestDate: addLocalDays(today, MAX_LEAD_DAYS),
  };
}

export function validateRaceDate(
  raceDate: LocalDate,
  today: LocalDate,
): 'tooSoon' | 'tooLate' | null {
  const leadDays = countDaysBetween(today, raceDate);
  if (leadDays < MIN_LEAD_DAYS) return 'tooSoon';
  return leadDays > MAX_LEAD_DAYS ? 'tooLate' : null;
}

export function assertRaceDate(raceDate: LocalDate, today: LocalDate): void {
  if (validateRaceDate(raceDate, today) === null) return;
  const { earliestDate, latestDate } = getRaceDateRange(today);
  throw new RangeError(`raceDate must be ${earliestDate} to ${latestDate}, received ${raceDate}`);
}

/** Counts the whole 7-day blocks from `startDate` on, the last of which ends on `raceDate`. */
export function countPlanWeeks(startDate: LocalDate, raceDate: LocalDate): number {
  return Math.floor((countDaysBetween(startDate, raceDate) + 1) / DAYS_PER_WEEK);
}

/** Returns the first date of the last `weekCount` plan weeks. */
export function getFirstWeekStartDate(raceDate: LocalDate, weekCount: number): LocalDate {
  return addLocalDays(raceDate, 1 - weekCount * DAYS_PER_WEEK);
}
