/** A calendar date with no time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** 0 is Sunday and 6 is Saturday, as in `Date.prototype.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const WEEKDAYS_FROM_MONDAY: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const NOON_MINUTE_OF_DAY = 12 * MINUTES_PER_HOUR;

// Arithmetic runs on UTC midnights, where every day has 24 hours whatever the daylight saving rules.

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * MS_PER_DAY, 0);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}

export function getMondayOfWeek(date: LocalDate): LocalDate {
  return addLocalDays(date, -((getWeekday(date) + 6) % DAYS_PER_WEEK));
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dayCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(startDate, index));
}

/** Returns the date that a clock at `utcOffsetMin` showed at the instant `epochMs`. */
export function toLocalDate(epochMs: number, utcOffsetMin: number): LocalDate {
  return new Date(epochMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && toLocalDate(epochMs, 0) === text;
}
