import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import { computeSum } from '../math/statistics';
import type { SessionType } from '../workouts/types';
import { toKm, toMeters } from './meters';
import type { Plan, Prescription, Session, TrainingWeek } from './types';

export function isHardType(type: SessionType): boolean {
  return type === 'tempo' || type === 'intervals';
}

/** True for a run that is not yet done, missed or skipped. */
export function isOpenRun(session: Session): boolean {
  return session.type !== 'rest' && (session.status === 'planned' || session.status === 'reshaped');
}

/** A tune-up race always replaces another session, and the goal race never does. */
export function isGoalRace(session: Session): boolean {
  return session.type === 'race' && session.original === null;
}

export function findSession(plan: Plan, date: LocalDate): Session | undefined {
  const [firstSession] = plan.sessions;
  return firstSession && plan.sessions[countDaysBetween(firstSession.date, date)];
}

export function findWeek(plan: Plan, date: LocalDate): TrainingWeek | undefined {
  return plan.weeks.find((week) => week.startDate <= date && date <= week.endDate);
}

export function listWeekSessions(plan: Plan, week: TrainingWeek): Session[] {
  const firstIndex = countDaysBetween(plan.sessions[0]?.date ?? week.startDate, week.startDate);
  return plan.sessions.slice(firstIndex, firstIndex + countWeekDays(week));
}

export function countWeekDays(week: TrainingWeek): number {
  return countDaysBetween(week.startDate, week.endDate) + 1;
}

/** Adds up the targets of `sessions`, without the goal race. */
export function sumSessionKm(sessions: readonly Session[]): number {
  const trainingSessions = sessions.filter((session) => !isGoalRace(session));
  return toKm(computeSum(trainingSessions.map(({ targetKm }) => toMeters(targetKm))));
}

/** Returns what `session` would be again if the event that eased it were undone. */
export function getPlannedPrescription(session: Session): Prescription {
  const isChosen = session.changeReason === 'moved' || session.type === 'race';
  return isChosen ? session : (session.original ?? session);
}

export function getPlannedType(session: Session): SessionType {
  return getPlannedPrescription(session).type;
}
