import type { TextContext } from './describeWorkout';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  SECONDS_PER_MINUTE,
  type LocalDate,
} from '@/domain/calendar/localDate';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import type { Race } from '@/domain/plan/race';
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

/** The amount in two parts, for large figures. */
export function describeAmountParts(
  { targetKm, workout }: Prescription,
  { t, formatter }: TextContext,
): { value: string; unit: string } {
  if (!isTimedWorkout(workout)) {
    return { value: formatter.formatDistanceValue(targetKm), unit: formatter.unitLabel };
  }
  const durationMin = estimateWorkoutSec(workout, null) / SECONDS_PER_MINUTE;
  return { value: formatter.formatNumber(durationMin, 0), unit: t('today.stats.minutes') };
}

/** `Tempo 9 km` or `Rest` */
export function describePrescription(prescription: Prescription, text: TextContext): string {
  const type = text.t(`today.types.${prescription.type}`);
  return prescription.type === 'rest' ? type : `${type} ${describeAmount(prescription, text)}`;
}

/** `Today`, `Yesterday`, `Tomorrow`, the weekday within a week of `today`, or else the date. */
export function describeDay(date: LocalDate, today: LocalDate, text: TextContext): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return text.t('common.today');
  if (dayOffset === 1) return text.t('common.tomorrow');
  if (dayOffset === -1) return text.t('common.yesterday');
  const style = Math.abs(dayOffset) < DAYS_PER_WEEK ? 'longWeekday' : 'weekdayDayMonth';
  return text.formatter.formatDate(date, style);
}

/** The race's name, or its distance where it has none. */
export function describeRace({ name, distance }: Race, { t }: TextContext): string {
  return name ?? t(`raceSetup.distances.${distance}`);
}
