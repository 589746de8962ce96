import { addLocalDays, DAYS_PER_WEEK, listDates, type LocalDate } from '../calendar/localDate';

export interface StreakDay {
  date: LocalDate;
  /** `open` is today without a run, which cannot break a streak before midnight. */
  kind: 'run' | 'rest' | 'none' | 'open';
}

export function getStreakDaysStartDate(today: LocalDate): LocalDate {
  return addLocalDays(today, 1 - DAYS_PER_WEEK);
}

/** Lists the seven days up to `today`, oldest first, with what each adds to a streak. */
export function listStreakDays(
  runDates: LocalDate[],
  keptRestDates: LocalDate[],
  today: LocalDate,
): StreakDay[] {
  return listDates(getStreakDaysStartDate(today), today).map((date) => {
    if (runDates.includes(date)) return { date, kind: 'run' };
    if (keptRestDates.includes(date)) return { date, kind: 'rest' };
    return { date, kind: date === today ? 'open' : 'none' };
  });
}
