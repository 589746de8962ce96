import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import { getDateInZone } from '../calendar/timeZone';
import type { Subscription } from './subscription';

const MAX_NOTICE_DAY_COUNT = 2;

/** Returns the local date on which an active trial ends, once that is at most two days away. */
export function findTrialEndDate(
  subscription: Subscription,
  today: LocalDate,
  timeZone: string,
): LocalDate | null {
  if (subscription.status !== 'active' || subscription.source !== 'trial') return null;
  const endDate = getDateInZone(subscription.expiresAt, timeZone);
  return countDaysBetween(today, endDate) <= MAX_NOTICE_DAY_COUNT ? endDate : null;
}
