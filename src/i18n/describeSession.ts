import type { TextContext } from './describeWorkout';
import { countDaysBetween, type LocalDate } from '@/domain/calendar/localDate';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import type { Prescription } from '@/domain/plan/types';
import { isTimedWorkout } from '@/domain/today/workoutShape';

/** `9 km`, or `28 min` for a session prescribed by time. */
export function describeAmount(
  { targetKm, workout }: Prescription,
  { formatter }: TextContext,
): string {
  return isTimedWorkout(workout)
    ? formatter.formatDuration(estimateWorkoutSec(workout, null))
    : formatter.formatDistance(targetKm);
}

/** `Tempo 9 km` or `Rest` */
export function describePrescription(prescription: Prescription, text: TextContext): string {
  const type = text.t(`today.types.${prescription.type}`);
  return prescription.type === 'rest' ? type : `${type} ${describeAmount(prescription, text)}`;
}

/** `Today`, `Yesterday`, `Tomorrow` or the weekday, for a date within a week of `today`. */
export function describeDay(date: LocalDate, today: LocalDate, text: TextContext): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return text.t('common.today');
  if (dayOffset === 1) return text.t('common.tomorrow');
  if (dayOffset === -1) return text.t('common.yesterday');
  return text.formatter.formatDate(date, 'longWeekday');
}
