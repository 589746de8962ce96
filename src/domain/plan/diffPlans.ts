import { isSamePrescription } from './isSamePrescription';
import { findSession, findWeek, listWeekSessions, sumSessionKm } from './planSelectors';
import type {
  ChangeReason,
  Plan,
  PlanDiff,
  Prescription,
  Session,
  SessionChange,
  TrainingWeek,
  WeekChange,
} from './types';

const SKIPPED_PRESCRIPTION: Prescription = {
  type: 'rest',
  targetKm: 0,
  workout: { name: { key: 'rest' }, paceZone: 1, reason: { key: 'restAdaptation' }, blocks: [] },
};

/**
 * Lists what differs from `after.computedOn` on. `defaultReason` names the changes that no event
 * explains: pass `raceEdited` after a rebuild.
 */
export function diffPlans(before: Plan, after: Plan, defaultReason?: ChangeReason): PlanDiff {
  const today = after.computedOn;
  const diff: PlanDiff = { sessions: [], weeks: [] };
  for (const week of after.weeks.filter(({ endDate }) => endDate >= today)) {
    const isCurrent = week.startDate <= today;
    const weekReason = defaultReason ?? week.changeReason ?? 'reprojected';
    const sessions = listWeekSessions(after, week);

    const changes = sessions.flatMap((session) => {
      const previous = session.date >= today ? findSession(before, session.date) : undefined;
      if (!previous || !(isCurrent || isEventChange(previous) || isEventChange(session))) return [];
      return diffSession(previous, session, defaultReason, weekReason) ?? [];
    });
    diff.sessions.push(...changes);

    const weekChange = isCurrent ? null : diffWeek(before, week, sessions, weekReason);
    if (weekChange && changes.length === 0) diff.weeks.push(weekChange);
  }
  return diff;
}

function isEventChange(session: Session): boolean {
  return session.original !== null || session.status === 'skipped';
}

function diffSession(
  previous: Session,
  session: Session,
  defaultReason: ChangeReason | undefined,
  weekReason: ChangeReason,
): SessionChange | null {
  const before = toPrescription(previous);
  const after = toPrescription(session);
  if (isSamePrescription(before, after)) return null;

  const restoredReason = isEventChange(previous) ? (defaultReason ?? 'restored') : null;
  const eventReason = session.original ? session.changeReason : null;
  const reason =
    session.status === 'skipped' ? 'skipped' : (eventReason ?? restoredReason ?? weekReason);
  return { date: session.date, before, after, reason };
}

function diffWeek(
  before: Plan,
  week: TrainingWeek,
  sessions: Session[],
  reason: ChangeReason,
): WeekChange | null {
  if (!findWeek(before, week.endDate)) return null;
  const beforeKm = sumSessionKm(listWeekSessions(before, week));
  const afterKm = sumSessionKm(sessions);
  if (beforeKm === afterKm) return null;
  return { weekNumber: week.number, startDate: week.startDate, beforeKm, afterKm, reason };
}

function toPrescription({ type, targetKm, workout, status }: Session): Prescription {
  return status === 'skipped' ? SKIPPED_PRESCRIPTION : { type, targetKm, workout };
}
