import { addLocalDays, countDaysBetween, type LocalDate } from '../../calendar/localDate';
import type { RunSummary } from '../../runs/types';
import { findWeek, isOpenRun } from '../planSelectors';
import type { Race } from '../race';
import { MIN_GAP_DAYS } from '../reshape/gapRule';
import type { GapSummary, Plan } from '../types';

/** Describes the gap that is under way. Returns null once the runner has run again. */
export function getGapSummary(
  race: Race,
  plan: Plan,
  runs: readonly RunSummary[],
  today: LocalDate,
): GapSummary | null {
  const lastRunDate = runs.reduce(
    (latest, { date }) => (date > latest && date <= today ? date : latest),
    addLocalDays(race.startDate, -1),
  );
  const startDate = addLocalDays(lastRunDate, 1);
  const dayCount = countDaysBetween(startDate, today);
  if (dayCount < MIN_GAP_DAYS || today > race.date) return null;

  const nextSession = plan.sessions.find((session) => session.date >= today && isOpenRun(session));
  return {
    startDate,
    dayCount,
    resumeWeekKm: findWeek(plan, nextSession?.date ?? today)?.plannedKm ?? 0,
  };
}
