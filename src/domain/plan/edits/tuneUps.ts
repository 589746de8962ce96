import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../../calendar/localDate';
import {
  findSession,
  findWeek,
  isHardType,
  isOpenRun,
  listWeekSessions,
  sumSessionKm,
} from '../planSelectors';
import type { Race } from '../race';
import type { Plan, TuneUpRefusal } from '../types';

export const MIN_TUNE_UP_KM = 1;
export const EASY_DAYS_BEFORE_TUNE_UP = 2;
const KM_PER_RECOVERY_DAY = 3;

interface TuneUp {
  date: LocalDate;
  distanceKm: number;
}

export function countRecoveryDays(distanceKm: number): number {
  return Math.max(1, Math.floor(distanceKm / KM_PER_RECOVERY_DAY));
}

/** A tune-up falls before race week, and its recovery takes at most half of the days left. */
export function isTooCloseToRace(race: Race, { date, distanceKm }: TuneUp): boolean {
  const minDaysToRace = Math.max(DAYS_PER_WEEK, 2 * countRecoveryDays(distanceKm));
  return countDaysBetween(date, race.date) < minDaysToRace;
}

/** Returns the week's long run, or the distance still ahead in the week where that is less. */
export function getMaxTuneUpKm(plan: Plan, date: LocalDate): number {
  const week = findWeek(plan, date);
  if (!week) return 0;
  const sessions = listWeekSessions(plan, week);
  const longRunKm = sessions.find((session) => session.type === 'long')?.targetKm ?? week.longRunKm;
  return Math.min(longRunKm, sumSessionKm(sessions.filter(isOpenRun)));
}

export function validateTuneUp(
  race: Race,
  plan: Plan,
  tuneUp: TuneUp,
  today: LocalDate,
): TuneUpRefusal | null {
  const session = findSession(plan, tuneUp.date);
  const isEligible =
    session !== undefined &&
    session.date >= today &&
    isOpenRun(session) &&
    (session.type === 'long' || isHardType(session.type));
  if (!isEligible) return 'notEligible';
  if (!(tuneUp.distanceKm >= MIN_TUNE_UP_KM)) return 'tooShort';
  if (isTooCloseToRace(race, { ...tuneUp, distanceKm: MIN_TUNE_UP_KM })) return 'tooCloseToRace';
  if (tuneUp.distanceKm > getMaxTuneUpKm(plan, tuneUp.date)) return 'tooLong';
  return isTooCloseToRace(race, tuneUp) ? 'tooCloseToRace' : null;
}
