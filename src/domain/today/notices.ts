import { addLocalDays } from '../calendar/localDate';
import { listLinkSuggestions } from '../plan/matching/linkSuggestions';
import { isOpenRun } from '../plan/planSelectors';
import { getGapSummary } from '../plan/status/gapSummary';
import { getIllnessState, getSoreNiggleState } from '../plan/status/healthStatus';
import { findRepeatedlyMissedWeekday } from '../plan/status/missedWeekday';
import type { ChangeReason } from '../plan/types';
import { listActualWeeks } from '../raceSetup/listActualWeeks';
import { projectPlan } from '../raceSetup/projectPlan';
import type { Notice, PlanDayState, TodayInput } from './types';

export interface RankedNotices {
  /** The one notice that comes before the session. */
  primary: Notice | null;
  secondary: Notice[];
}

const MISSED_RUN_REASONS: (ChangeReason | null)[] = [
  'longRunShare',
  'longRunToEasy',
  'singleRunCap',
];

const TIME_OFF_REASONS: (ChangeReason | null)[] = ['awayRest', 'raceRest'];

function listHealthNotices({ dayChecks, edits, today }: TodayInput): Notice[] {
  const notices: Notice[] = [];
  const sore = getSoreNiggleState(dayChecks, today);
  if (sore && (sore.isFollowUpDue || sore.shouldPromptRest)) {
    notices.push({ id: 'sore', kind: 'sore', sore });
  }
  const illness = getIllnessState(edits, today);
  if (illness && illness.dayCount > 1) notices.push({ id: 'illness', kind: 'illness' });
  return notices;
}

function listLinkNotices({ plan, runs, today }: TodayInput): Notice[] {
  return listLinkSuggestions(plan, runs, today).map((suggestion) => ({
    id: `link:${suggestion.run.id}`,
    kind: 'link',
    suggestion,
  }));
}

/** A miss that changed the week is reported until the next run, and any other for one day. */
function listMissedRunNotices({ plan, runs, today }: TodayInput, day: PlanDayState): Notice[] {
  const latestSession = plan.sessions
    .filter((session) => session.date <= today && session.type !== 'rest' && !isOpenRun(session))
    .at(-1);
  if (latestSession?.status !== 'missed') return [];
  // A runner who ran another distance that day is asked to link it, and not told of a miss.
  if (runs.some(({ date }) => date === latestSession.date)) return [];

  const wasYesterday = latestSession.date === addLocalDays(today, -1);
  if (!wasYesterday && latestSession.date < day.week.startDate) return [];

  const changedSession = day.weekSessions.find(
    (session) => isOpenRun(session) && MISSED_RUN_REASONS.includes(session.changeReason),
  );
  if (!changedSession && !wasYesterday) return [];
  return [
    {
      id: `missed:${latestSession.id}`,
      kind: 'missed',
      missedSession: latestSession,
      changedSession: changedSession ?? null,
    },
  ];
}

/** After a gap, its one summary replaces the notices about single missed runs. */
function listAdherenceNotices(input: TodayInput, day: PlanDayState): Notice[] {
  const { race, plan, runs, today } = input;
  const gap = getGapSummary(race, plan, runs, today);
  if (gap) {
    // On race day there is no week left to restart, and during planned time off it is too early.
    const canRestart = day.daysToRace > 0 && !TIME_OFF_REASONS.includes(day.session.changeReason);
    return canRestart ? [{ id: `gap:${race.id}:${gap.startDate}`, kind: 'gap', gap }] : [];
  }

  const notices = listMissedRunNotices(input, day);
  const weekday = findRepeatedlyMissedWeekday(plan, today);
  if (weekday === null) return notices;
  return [
    ...notices,
    { id: `missedWeekday:${race.id}:${weekday}`, kind: 'missedWeekday', weekday },
  ];
}

function listTaperNotices(input: TodayInput, day: PlanDayState): Notice[] {
  if (day.week.phase !== 'taper') return [];
  const { isUnderprepared, longestRunKm } = projectPlan(input.race, listActualWeeks(input));
  return isUnderprepared ? [{ id: 'shortLongRun', kind: 'shortLongRun', longestRunKm }] : [];
}

/** Ranks health first, then what one tap can correct, then what the plan has already handled. */
export function rankNotices(
  input: TodayInput,
  day: PlanDayState,
  dismissedIds: string[],
): RankedNotices {
  if (day.isOutdated) return { primary: null, secondary: [] };
  const isActive = ({ id }: Notice): boolean => !dismissedIds.includes(id);
  const notices = [
    ...listHealthNotices(input),
    ...listLinkNotices(input).filter(isActive).slice(0, 1),
    ...(day.isRecovering ? [] : listAdherenceNotices(input, day).filter(isActive)),
    ...listTaperNotices(input, day),
  ];
  const [first] = notices;
  // The taper warning stays for weeks and cannot be dismissed, so it is never the primary notice.
  return first && first.kind !== 'shortLongRun'
    ? { primary: first, secondary: notices.slice(1) }
    : { primary: null, secondary: notices };
}
