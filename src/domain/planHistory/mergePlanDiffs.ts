import { countDaysBetween } from '../calendar/localDate';
import type { PlanDiff, SessionChange, WeekChange } from '../plan/types';

export const EMPTY_DIFF: PlanDiff = { sessions: [], weeks: [] };

export function isEmptyDiff({ sessions, weeks }: PlanDiff): boolean {
  return sessions.length === 0 && weeks.length === 0;
}

function mergeSessionChanges(earlier: SessionChange[], later: SessionChange[]): SessionChange[] {
  const changesByDate = new Map(earlier.map((change) => [change.date, change]));
  for (const change of later) {
    const { before } = changesByDate.get(change.date) ?? change;
    changesByDate.set(change.date, { ...change, before });
  }
  return [...changesByDate.values()]
    .filter(({ before, after }) => before.type !== after.type || before.targetKm !== after.targetKm)
    .sort((first, second) => countDaysBetween(second.date, first.date));
}

function mergeWeekChanges(earlier: WeekChange[], later: WeekChange[]): WeekChange[] {
  const changesByDate = new Map(earlier.map((change) => [change.startDate, change]));
  for (const change of later) {
    const { beforeKm } = changesByDate.get(change.startDate) ?? change;
    changesByDate.set(change.startDate, { ...change, beforeKm });
  }
  return [...changesByDate.values()]
    .filter(({ beforeKm, afterKm }) => beforeKm !== afterKm)
    .sort((first, second) => countDaysBetween(second.startDate, first.startDate));
}

/** Returns the net effect of two consecutive diffs. Changes that cancel out are dropped. */
export function mergePlanDiffs(earlier: PlanDiff, later: PlanDiff): PlanDiff {
  return {
    sessions: mergeSessionChanges(earlier.sessions, later.sessions),
    weeks: mergeWeekChanges(earlier.weeks, later.weeks),
  };
}
