import { addLocalDays, type LocalDate } from '@/domain/calendar/localDate';
import { getDateInZone, getInstantInZone } from '@/domain/calendar/timeZone';
import type { Clock } from '@/types/clock';

export function getToday(clock: Clock): LocalDate {
  return getDateInZone(clock.now(), clock.getTimeZone());
}

export function getMsUntilMidnight(clock: Clock): number {
  const tomorrow = addLocalDays(getToday(clock), 1);
  return getInstantInZone(tomorrow, 0, clock.getTimeZone()) - clock.now();
}
