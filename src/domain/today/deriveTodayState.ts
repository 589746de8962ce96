import { countDaysBetween } from '../calendar/localDate';
import { computeSum } from '../math/statistics';
import { findSession, findWeek, isOpenRun, listWeekSessions } from '../plan/planSelectors';
import type { ChangeReason, Session } from '../plan/types';
import { isRunnerRecovering } from '../readiness/isRunnerRecovering';
import type { DayCheck } from '../readiness/types';
import { deriveAfterRaceState } from './afterRace';
import { sumRuns } from './sumRuns';
import type { PlanDayState, TodayInput, TodayState, UnchangedNote } from './types';

function getDayKind({ type, status }: Session): PlanDayState['kind'] {
  if (type === 'rest') return 'rest';
  return status === 'done' || status === 'skipped' ? status : 'run';
}

/** Null for a moved run or a tune-up race, which shows the reason of its workout instead. */
function getDayChangeReason({ type, changeReason }: Session): ChangeReason | null {
  const isChosen = changeReason === 'moved' || changeReason === 'tuneUp';
  return isChosen && type !== 'rest' ? null : changeReason;
}

function getUnchangedNote(
  session: Session,
  dayCheck: DayCheck | undefined,
  { edits }: TodayInput,
): UnchangedNote | null {
  if (!dayCheck || session.status === 'done' || session.status === 'skipped') return null;
  const { sleptBadly, niggle, readiness } = dayCheck;
  const hasReport = sleptBadly || niggle === 'mild' || niggle === 'sore';
  if (!hasReport && readiness !== 'easy') return null;

  if (session.type === 'race') return 'raceCaution';
  if (session.changeReason !== null && session.changeReason !== 'moved') return null;
  if (session.type === 'rest') return 'alreadyRest';
  if (session.type === 'easy') return 'alreadyEasy';
  const isKept = edits.some((edit) => edit.kind === 'keepOriginal' && edit.date === session.date);
  return isKept ? 'keptOriginal' : null;
}

/** Derives what a runner with a race sees today. */
export function deriveTodayState(input: TodayInput): TodayState {
  const { today, race, plan, runs, dayChecks } = input;
  const session = findSession(plan, today);
  const week = findWeek(plan, today);
  const isRaceOver = today > race.date || (today === race.date && session?.status === 'done');
  if (isRaceOver) return deriveAfterRaceState(input);
  if (!session || !week) return { kind: 'beforePlan' };

  const dayCheck = dayChecks.find(({ date }) => date === today);
  const weekRuns = runs.filter(({ date }) => date >= week.startDate && date <= week.endDate);
  return {
    kind: getDayKind(session),
    session,
    isOutdated: plan.computedOn < today,
    daysToRace: countDaysBetween(today, race.date),
    week,
    weekCount: Math.max(...plan.weeks.map(({ number }) => number)),
    weekSessions: listWeekSessions(plan, week),
    weekRunKm: computeSum(weekRuns.map(({ distanceKm }) => distanceKm)),
    run: sumRuns(runs.filter(({ id }) => session.runIds.includes(id))),
    nextSession: plan.sessions.find((later) => later.date > today && isOpenRun(later)) ?? null,
    sleptBadly: dayCheck?.sleptBadly ?? false,
    niggle: dayCheck?.niggle ?? null,
    isRecovering: isRunnerRecovering(input),
    changeReason: getDayChangeReason(session),
    unchangedNote: getUnchangedNote(session, dayCheck, input),
  };
}
