import { addLocalDays, DAYS_PER_WEEK, listDates, type LocalDate } from '../calendar/localDate';
import type { Race } from '../plan/race';

export const CARB_LOAD_G_PER_KG = 8;
export const CARB_LOAD_DAY_COUNT = 3;

type RaceDay = Pick<Race, 'date' | 'distance'>;

export type RaceWeekFueling =
  | { kind: 'beforeCarbLoad'; startDate: LocalDate }
  | { kind: 'carbLoad'; dayNumber: number }
  | { kind: 'raceDay' };

export function computeCarbLoadG(weightKg: number): number {
  return Math.round(weightKg * CARB_LOAD_G_PER_KG);
}

/** Returns no dates for a distance that needs no loading. */
export function listCarbLoadDates({ date, distance }: RaceDay): LocalDate[] {
  if (distance !== 'half' && distance !== 'marathon') return [];
  return listDates(addLocalDays(date, -CARB_LOAD_DAY_COUNT), addLocalDays(date, -1));
}

export function findRaceWeekFueling(race: RaceDay, today: LocalDate): RaceWeekFueling | null {
  if (today === race.date) return { kind: 'raceDay' };
  const dates = listCarbLoadDates(race);
  if (dates.includes(today)) return { kind: 'carbLoad', dayNumber: dates.indexOf(today) + 1 };
  const [startDate] = dates;
  const isRaceWeek = today < race.date && addLocalDays(today, DAYS_PER_WEEK) > race.date;
  return startDate && isRaceWeek ? { kind: 'beforeCarbLoad', startDate } : null;
}
