import { DAYS_PER_WEEK } from '../calendar/localDate';
import type { WorkoutRequest } from './types';

/**
 * True on the first day of a week that follows a hard session. The week may hold another session of
 * that type, so this day needs a reason of its own.
 */
export function followsLastWeeksHardSession({ daysToRace, previousType }: WorkoutRequest): boolean {
  const isFirstDayOfWeek = daysToRace % DAYS_PER_WEEK === DAYS_PER_WEEK - 1;
  return isFirstDayOfWeek && (previousType === 'tempo' || previousType === 'intervals');
}
