import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { MS_PER_MINUTE, toLocalDate, type LocalDate } from './localDate';

/** Returns the offset of the IANA `timeZone` at the instant `epochMs`, positive east of UTC. */
export function getUtcOffsetMin(epochMs: number, timeZone: string): number {
  const zoned = toZonedTime(epochMs, timeZone);
  const wallClockMs = zoned.getTime() - zoned.getTimezoneOffset() * MS_PER_MINUTE;
  return Math.round((wallClockMs - epochMs) / MS_PER_MINUTE);
}

export function getDateInZone(epochMs: number, timeZone: string): LocalDate {
  return toLocalDate(epochMs, getUtcOffsetMin(epochMs, timeZone));
}

/** Returns the instant at which clocks in `timeZone` show `minuteOfDay` (0–1439) on `date`. */
export function getInstantInZone(date: LocalDate, minuteOfDay: number, timeZone: string): number {
  const wallClock = new Date(Date.parse(date) + minuteOfDay * MS_PER_MINUTE).toISOString();
  return fromZonedTime(wallClock.slice(0, 19), timeZone).getTime();
}
