import { addLocalDays } from '@/domain/calendar/localDate';
import type { StoredDayCheck } from '@/domain/readiness/types';

export const LAST_NIGHT_DATE = '2027-02-17';

/** Builds consecutive day checks that end on `LAST_NIGHT_DATE`, with no values but those given. */
export function createDayChecks(...nights: Partial<StoredDayCheck>[]): StoredDayCheck[] {
  return nights.map((night, index) => ({
    date: addLocalDays(LAST_NIGHT_DATE, index + 1 - nights.length),
    restingHr: null,
    restingHrSource: 'watch',
    restingHrMethod: 'reported',
    hrv: null,
    hrvSource: 'watch',
    hrvMethod: 'sdnn',
    sleepMin: null,
    sleptBadly: false,
    niggle: null,
    readiness: 'unknown',
    ...night,
  }));
}

export function repeatNight(
  nightCount: number,
  night: Partial<StoredDayCheck>,
): Partial<StoredDayCheck>[] {
  return Array.from({ length: nightCount }, () => night);
}
