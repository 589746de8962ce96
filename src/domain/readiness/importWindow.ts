import { addLocalDays, listDates, NOON_MINUTE_OF_DAY, type LocalDate } from '../calendar/localDate';
import { getInstantInZone } from '../calendar/timeZone';
import { getBaselineStartDate } from './assessMetric';
import { hasHeartMeasurement } from './measurement';
import type { Night, TimeInterval } from './types';

export interface ImportWindow {
  /** Consecutive dates of waking. */
  dates: LocalDate[];
  range: TimeInterval;
}

/**
 * Lists what to read from the health store: every baseline night that has no measurement, and
 * everything from yesterday or the last stored night, whose values a device may have rewritten.
 */
export function listImportWindows(
  storedNights: readonly Night[],
  today: LocalDate,
  timeZone: string,
): ImportWindow[] {
  const yesterday = addLocalDays(today, -1);
  const measuredDates = storedNights.filter(hasHeartMeasurement).map(({ date }) => date);
  const finalDates = new Set(measuredDates.filter((date) => date <= yesterday).slice(0, -1));

  const groups: { startDate: LocalDate; endDate: LocalDate }[] = [];
  for (const date of listDates(getBaselineStartDate(today), today)) {
    if (finalDates.has(date)) continue;
    const group = groups.at(-1);
    if (group?.endDate === addLocalDays(date, -1)) group.endDate = date;
    else groups.push({ startDate: date, endDate: date });
  }

  // The range runs from noon to noon, so that no sleep period is cut at midnight and misdated.
  return groups.map(({ startDate, endDate }) => ({
    dates: listDates(startDate, endDate),
    range: {
      startMs: getInstantInZone(addLocalDays(startDate, -1), NOON_MINUTE_OF_DAY, timeZone),
      endMs: getInstantInZone(addLocalDays(endDate, 1), NOON_MINUTE_OF_DAY, timeZone),
    },
  }));
}
