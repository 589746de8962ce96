import { countDaysBetween, type LocalDate } from '../../calendar/localDate';
import type { DayCheck } from '../../readiness/types';
import type { IllnessState, PlanEdit, SoreNiggleState } from '../types';

const PROMPT_REST_DAY_COUNT = 4;

interface Illness {
  startDate: LocalDate;
  /** Null while the runner is still ill. */
  recoveryDate: LocalDate | null;
}

/** Returns the sore niggle that no later report of `none` or `mild` has cleared. */
export function getSoreNiggleState(
  dayChecks: readonly DayCheck[],
  today: LocalDate,
): SoreNiggleState | null {
  const reports = dayChecks
    .filter((check) => check.niggle !== null && check.date <= today)
    .sort((first, second) => (first.date < second.date ? -1 : 1));

  let startDate: LocalDate | null = null;
  for (const { niggle, date } of reports)
    startDate = niggle === 'sore' ? (startDate ?? date) : null;
  if (!startDate) return null;

  const dayCount = countDaysBetween(startDate, today) + 1;
  return {
    dayCount,
    isFollowUpDue: reports.at(-1)?.date !== today,
    shouldPromptRest: dayCount >= PROMPT_REST_DAY_COUNT,
  };
}

export function getIllnessState(edits: readonly PlanEdit[], today: LocalDate): IllnessState | null {
  const illness = listIllnesses(edits.filter((edit) => edit.madeOn <= today)).at(-1);
  if (!illness || illness.recoveryDate) return null;
  return { dayCount: countDaysBetween(illness.startDate, today) + 1 };
}

/** Pairs each start with the next end. A start during an illness, or an end outside one, is ignored. */
export function listIllnesses(edits: readonly PlanEdit[]): Illness[] {
  const illnesses: Illness[] = [];
  for (const { kind, madeOn } of edits) {
    const lastIllness = illnesses.at(-1);
    if (lastIllness && lastIllness.recoveryDate === null) {
      if (kind === 'illnessEnd') lastIllness.recoveryDate = madeOn;
    } else if (kind === 'illnessStart') {
      illnesses.push({ startDate: madeOn, recoveryDate: null });
    }
  }
  return illnesses;
}
