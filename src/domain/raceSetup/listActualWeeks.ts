import type { LocalDate } from '../calendar/localDate';
import { computeSum } from '../math/statistics';
import { isGoalRace, isOpenRun, listWeekSessions, sumSessionKm } from '../plan/planSelectors';
import type { RaceSetup } from '../plan/race';
import type { Plan, WeekVolume } from '../plan/types';
import type { RunSummary } from '../runs/types';

interface PlanProgress {
  race: Pick<RaceSetup, 'date'>;
  plan: Plan;
  runs: readonly RunSummary[];
  today: LocalDate;
}

function sumRunKm(runs: readonly RunSummary[]): number {
  return computeSum(runs.map(({ distanceKm }) => distanceKm));
}

/** Lists the plan's weeks with past ones as they were run, and the others as they now stand. */
export function listActualWeeks({ race, plan, runs, today }: PlanProgress): WeekVolume[] {
  return plan.weeks.map((week) => {
    const sessions = listWeekSessions(plan, week).filter((session) => !isGoalRace(session));
    const weekRuns = runs.filter(
      ({ date }) => date >= week.startDate && date <= week.endDate && date !== race.date,
    );
    // The recordings of a split run count together, through their session.
    const sessionDistancesKm = sessions.map((session) =>
      isOpenRun(session)
        ? session.targetKm
        : sumRunKm(weekRuns.filter(({ id }) => session.runIds.includes(id))),
    );
    return {
      ...week,
      plannedKm: week.endDate < today ? sumRunKm(weekRuns) : sumSessionKm(sessions),
      longRunKm: Math.max(0, ...sessionDistancesKm, ...weekRuns.map((run) => run.distanceKm)),
    };
  });
}
