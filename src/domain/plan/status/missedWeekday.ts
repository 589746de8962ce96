import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../../calendar/localDate';
import { findSession } from '../planSelectors';
import type { Plan } from '../types';

const WEEKS_AGO = [0, 1, 2];

/**
 * Returns the weekday whose last three sessions were all missed or skipped, and which is still a
 * run day. Each of those weeks needs a completed run: otherwise the weekday is not the cause.
 */
export function findRepeatedlyMissedWeekday(plan: Plan, today: LocalDate): Weekday | null {
  const getSession = (daysAgo: number) => findSession(plan, addLocalDays(today, -daysAgo));
  const lastWeekDaysAgo = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index + 1);
  const getStatus = (weeksAgo: number, daysAgo: number) =>
    getSession(weeksAgo * DAYS_PER_WEEK + daysAgo)?.status;

  const ranEveryWeek = WEEKS_AGO.every((weeksAgo) =>
    lastWeekDaysAgo.some((daysAgo) => getStatus(weeksAgo, daysAgo) === 'done'),
  );
  if (!ranEveryWeek) return null;

  const missedDaysAgo = lastWeekDaysAgo.find((daysAgo) => {
    const nextSession = getSession(daysAgo - DAYS_PER_WEEK);
    if (!nextSession || nextSession.type === 'rest') return false;
    return WEEKS_AGO.map((weeksAgo) => getStatus(weeksAgo, daysAgo)).every(
      (status) => status === 'missed' || status === 'skipped',
    );
  });
  return missedDaysAgo === undefined ? null : getWeekday(addLocalDays(today, -missedDaysAgo));
}
