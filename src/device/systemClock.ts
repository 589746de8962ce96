import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

import { getUtcOffsetMin } from '@/domain/calendar/timeZone';
import type { Clock } from '@/types/clock';

/**
 * Hermes has rejected zone names that the system reports, such as Asia/Kolkata on iOS. No date could
 * be computed from one, so the current offset (`+05:30`) replaces it.
 */
function getTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  const now = Date.now();
  return timeZone && !Number.isNaN(getUtcOffsetMin(now, timeZone)) ? timeZone : format(now, 'xxx');
}

export const systemClock: Clock = { now: () => Date.now(), getTimeZone };
