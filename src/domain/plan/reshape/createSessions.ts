import type { LocalDate } from '../../calendar/localDate';
import type { RunSummary } from '../../runs/types';
import { isSamePrescription } from '../isSamePrescription';
import { toMeters } from '../meters';
import { RACE_DISTANCE_KM } from '../race';
import { createSessionFactory } from '../sessionFactory';
import { GOAL_RACE_SLOT, REST_SLOT, type Slot } from '../slots';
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
  const { race, today } = context.input;
  const currentWeekEndDate = weeks.find((week) => week.endDate >= today)?.endDate ?? race.date;
  const runsByDay = context.days.map((state) => findRuns(context, state));
  const actualSlots = context.days.map(({ day, date, isSkipped, current }) =>
    (isSkipped || date < today) && runsByDay[day]?.length === 0 ? REST_SLOT : current,
  );
  const createUpcomingSession = createUpcomingFactory(context, weeks, actualSlots);

  return context.days.map((state) => {
    const session = state.history ? { ...state.history } : createUpcomingSession(state);
    session.runIds = runsByDay[state.day]?.map((run) => run.id) ?? [];
    session.status = selectStatus(session, state, today, currentWeekEndDate);
    return session;
  });
}

function findRuns({ input, runIndex }: ReshapeContext, state: DayState): RunSummary[] {
  const runs =
    state.current === GOAL_RACE_SLOT
      ? runIndex.findMatchingRuns(state.date, [toMeters(RACE_DISTANCE_KM[input.race.distance])])
      : findCompletingRuns(state, runIndex);
  return runs.filter((run) => run.date <= input.today);
}

/**
 * A session's steps follow its planned neighbours, so that easing one day never adds strides to the
 * next. Its reason follows `actualSlots`, so that it never mentions a run that did not take place.
 */
function createUpcomingFactory(
  { input: { race, easyPaceSecPerKm }, days, runCounts }: ReshapeContext,
  weeks: TrainingWeek[],
  actualSlots: Slot[],
): (state: DayState) => Session {
  const plannedSlots = days.map((state) => state.planned);
  const planned = createSessionFactory(race, weeks, plannedSlots, easyPaceSecPerKm, runCounts);
  const actual = createSessionFactory(race, weeks, actualSlots, easyPaceSecPerKm, runCounts);
  const isChanged = (day: number) => plannedSlots[day]?.type !== actualSlots[day]?.type;

  return (state) => {
    const { day, date, current } = state;
    const session = planned.createSession(day, date, current);
    if (current === GOAL_RACE_SLOT) return session;

    const isPlain = session.workout.blocks.length <= 1 && current.type !== 'race';
    if (isPlain && (isChanged(day - 1) || isChanged(day + 1))) {
      const { workout } = actual.createPrescription(day, { ...current, allowsIntensity: false });
      session.workout = { ...session.workout, reason: workout.reason };
    }
    const originalSlot = getOriginalSlot(state);
    session.original = originalSlot && planned.createPrescription(day, originalSlot);
    session.changeReason = isUnnoticeableTrim(session, state.reason) ? null : state.reason;
    return session;
  };
}

/** A guardrail may lower the estimated distance of a run-walk session and leave its minutes. */
function isUnnoticeableTrim(session: Session, reason: ChangeReason | null): boolean {
  const isTrim = reason === 'singleRunCap' || reason === 'longRunShare';
  return isTrim && session.original !== null && isSamePrescription(session.original, session);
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
  return session.original && session.changeReason && showsChange ? 'reshaped' : 'planned';
}
