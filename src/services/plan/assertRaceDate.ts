import type { LocalDate } from '@/domain/calendar/localDate';
import { getRaceDateRange, validateRaceDate } from '@/domain/plan/raceDate';

export function assertRaceDate(raceDate: LocalDate, today: LocalDate): void {
  if (validateRaceDate(raceDate, today) === null) return;
  const { earliestDate, latestDate } = getRaceDateRange(today);
  throw new RangeError(`raceDate must be ${earliestDate} to ${latestDate}, received ${raceDate}`);
}
