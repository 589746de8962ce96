import { findWeek, listWeekSessions } from '@/domain/plan/planSelectors';
import type { Plan, Session } from '@/domain/plan/types';

/** Returns for example `tempo 11.5`, or `rest`. */
export function describeLoad({ type, targetKm }: Pick<Session, 'type' | 'targetKm'>): string {
  return type === 'rest' ? type : `${type} ${targetKm}`;
}

/** Describes each day of the week that contains `date`. */
export function describeWeek(plan: Plan, date: string): string[] {
  const week = findWeek(plan, date);
  return week ? listWeekSessions(plan, week).map(describeLoad) : [];
}
