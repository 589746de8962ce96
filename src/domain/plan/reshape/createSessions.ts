import type { LocalDate } from '../../calendar/localDate';
import { toMeters } from '../meters';
import { createSessionFactory } from '../sessionFactory';
import { GOAL_RACE_SLOT } from '../slots';
import type { ChangeReason, Session, SessionStatus, TrainingWeek } from '../types';
import type { ReshapeContext } from './context';
import { findCompletingRuns, getOriginalSlot, type DayState } from './dayState';

/** Changes that take the status `reshaped` in a later week too. */
const CROSS_WEEK_REASONS: readonly (ChangeReason | null)[] = [
  'moved',
  'soreRest',
  'soreReturn',
  'illnessRest',
  'illnessReturn',
];

/** Turns the finished `context.days` into sessions with their matches and statuses. */
export function createSessions(context: ReshapeContext, weeks: TrainingWeek[]): Session[] {
  const { race, today, easyPaceSecPerKm } = context.input;
  const { days, runIndex } = context;
  const createFactory = (key: 'current' | 'planned') =>
    createSessionFactory(
      race,
      weeks,
      days.map((state) => state[key]),
      easyPaceSecPerKm,
    );
  const { createSession } = createFactory('current');
  const { createPrescription } = createFactory('planned');
  const currentWeekEndDate = weeks.find((week) => week.endDate >= today)?.endDate ?? race.date;

  function createUpcomingSession(state: DayState): Session {
    const session = createSession(state.day, state.date, state.current);
    if (state.current === GOAL_RACE_SLOT) return session;
    const originalSlot = getOriginalSlot(state);
    session.original = originalSlot && createPrescription(state.day, originalSlot);
    session.changeReason = state.reason;
    return session;
  }

  return days.map((state) => {
    const session = state.history ? { ...state.history } : createUpcomingSession(state);
    const runs =
      state.current === GOAL_RACE_SLOT
        ? runIndex.findMatchingRuns(state.date, [toMeters(session.targetKm)])
        : findCompletingRuns(state, runIndex);
    session.runIds = runs.filter((run) => run.date <= today).map((run) => run.id);
    session.status = selectStatus(session, state, today, currentWeekEndDate);
    return session;
  });
}

function selectStatus(
  session: Session,
  state: DayState,
  today: LocalDate,
  currentWeekEndDate: LocalDate,
): SessionStatus {
  if (session.type !== 'rest') {
    if (session.runIds.length > 0) return 'done';
    if (state.isSkipped) return 'skipped';
    if (session.date < today) return 'missed';
  }
  const showsChange =
    session.date <= currentWeekEndDate || CROSS_WEEK_REASONS.includes(session.changeReason);
  return session.original && showsChange ? 'reshaped' : 'planned';
}
