import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import {
  addLocalDays,
  DAYS_PER_WEEK,
  getMondayOfWeek,
  listDates,
  type LocalDate,
} from '@/domain/calendar/localDate';

export interface DateBounds {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

export const MAX_WEEK_ROW_COUNT = 6;

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function addLocalMonths(monthStart: LocalDate, monthCount: number): LocalDate {
  return lightFormat(addMonths(parseISO(monthStart), monthCount), 'yyyy-MM-dd');
}

export function clampDate(
  date: LocalDate,
  { minDate = date, maxDate = date }: DateBounds,
): LocalDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

/** Returns the first day of the month that is nearest to `date` and has a date within `bounds`. */
export function clampMonth(date: LocalDate, bounds: DateBounds): LocalDate {
  return getMonthStart(clampDate(date, bounds));
}

/** Lists Monday-first rows, with null for a date outside the month. */
export function listMonthRows(monthStart: LocalDate): (LocalDate | null)[][] {
  const firstMonday = getMondayOfWeek(monthStart);
  return Array.from({ length: MAX_WEEK_ROW_COUNT }, (_, rowIndex) => {
    const monday = addLocalDays(firstMonday, rowIndex * DAYS_PER_WEEK);
    const dates = listDates(monday, addLocalDays(monday, DAYS_PER_WEEK - 1));
    return dates.map((date) => (getMonthStart(date) === monthStart ? date : null));
  }).filter((row) => row.some(Boolean));
}
