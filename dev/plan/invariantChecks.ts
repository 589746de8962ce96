// These checks restate the rules with literal numbers, and share no logic with the engine.
import { addLocalDays, countDaysBetween, type LocalDate } from '@/domain/calendar/localDate';
import type { Plan, ReshapeInput, Session } from '@/domain/plan/types';

export const TOLERANCE_KM = 1e-6;

interface DayDistance {
  totalKm: number;
  longestKm: number;
  hasRun: boolean;
}

type CheckInput = Pick<ReshapeInput, 'race' | 'runs' | 'today'>;

function isAhead(session: Session): boolean {
  return session.targetKm > 0 && (session.status === 'planned' || session.status === 'reshaped');
}

/** Index 30 is the plan's first date. Runs ahead count as completed, and 5 % short as the target. */
function listDayDistances(plan: Plan, { race, runs, today }: CheckInput): DayDistance[] {
  const days = Array.from({ length: 30 + plan.sessions.length }, () => ({
    totalKm: 0,
    longestKm: 0,
    hasRun: false,
  }));
  for (const run of runs) {
    const day = days[30 + countDaysBetween(race.startDate, run.date)];
    if (!day) continue;
    day.totalKm += run.distanceKm;
    day.longestKm = Math.max(day.longestKm, run.distanceKm);
    day.hasRun = true;
  }
  plan.sessions.forEach((session, index) => {
    const day = days[30 + index];
    if (!day || session.date === race.date) return;
    const isPending = session.date >= today && isAhead(session);
    for (const key of ['totalKm', 'longestKm'] as const) {
      const counts = isPending || day[key] >= session.targetKm * 0.95 - TOLERANCE_KM;
      if (counts) day[key] = Math.max(day[key], session.targetKm);
    }
    day.hasRun ||= isPending;
  });
  return days;
}

/** Lists the sessions from today to `endDate` that exceed the single-run cap. */
export function listCapViolations(
  plan: Plan,
  input: CheckInput,
  endDate: LocalDate = addLocalDays(input.race.date, -1),
): Session[] {
  const { race, runs, today } = input;
  const days = listDayDistances(plan, input);
  const usesBase =
    race.base.source === 'selfReported' || runs.every((run) => run.date >= race.startDate);
  const findLongestKm = (index: number) =>
    Math.max(
      usesBase && index < 30 ? race.base.longestRunKm : 0,
      ...days.slice(index, index + 30).map((day) => day.longestKm),
    );

  const idleCounts = [0];
  days.slice(30).forEach((day, index) => {
    idleCounts.push(day.hasRun ? 0 : (idleCounts[index] ?? 0) + 1);
  });

  return plan.sessions.filter((session, index) => {
    if (session.date < today || session.date > endDate || !isAhead(session)) return false;
    const longestKm = findLongestKm(index);
    let capKm = Math.max(3.5, longestKm + Math.min(longestKm * 0.1, 2));
    for (let other = index; other > index - 30; other--) {
      const idleCount = idleCounts[other] ?? 0;
      if (idleCount >= 7) capKm = Math.max(capKm, findLongestKm(other - idleCount) / 2);
    }
    return session.targetKm > capKm + TOLERANCE_KM;
  });
}

/** Lists the long runs still ahead that exceed 35 % of their week as it now stands. */
export function listShareViolations(plan: Plan, input: CheckInput): Session[] {
  const days = listDayDistances(plan, input);
  return plan.weeks.flatMap((week) => {
    const firstIndex = countDaysBetween(input.race.startDate, week.startDate);
    const endIndex = countDaysBetween(input.race.startDate, week.endDate) + 1;
    const weekKm = days
      .slice(30 + firstIndex, 30 + endIndex)
      .reduce((total, day) => total + day.totalKm, 0);
    return plan.sessions
      .slice(firstIndex, endIndex)
      .filter((session) => session.type === 'long' && isAhead(session))
      .filter((session) => session.targetKm > weekKm * 0.35 + TOLERANCE_KM);
  });
}

/** Lists the dates from `fromDate` on of hard or long sessions that follow another. */
export function listSpacingViolations(plan: Plan, fromDate: LocalDate): LocalDate[] {
  const isDemanding = (session?: Session) =>
    session !== undefined && ['long', 'tempo', 'intervals'].includes(session.type);
  return plan.sessions
    .filter((session, index) => isDemanding(session) && isDemanding(plan.sessions[index - 1]))
    .map((session) => session.date)
    .filter((date) => date >= fromDate);
}
