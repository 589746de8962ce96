import { addLocalDays, type LocalDate } from '../calendar/localDate';
import { estimateFitness, FITNESS_WINDOW_DAYS } from '../fitness/estimateFitness';
import { createPaceGuide } from '../fitness/paces';
import type { Fitness, PaceGuide } from '../fitness/types';
import type { Race } from '../plan/race';
import { isBeginner } from '../plan/runDays';
import type { Plan, PlanEdit } from '../plan/types';
import type { RunSummary } from '../runs/types';
import { listRaceResults } from './raceResults';

export interface PlanFitnessInput {
  race: Race;
  /** Read only for a beginner. */
  plan: Pick<Plan, 'sessions'>;
  edits: PlanEdit[];
  /** The runs from `getFitnessStartDate(race)` to race day, oldest first. */
  fitnessRuns: RunSummary[];
}

export function getFitnessStartDate(race: Race): LocalDate {
  return addLocalDays(race.startDate, -FITNESS_WINDOW_DAYS);
}

/** Marks the runs of the run-walk weeks as estimates: their pace includes the walks. */
function listPaceEvidence({ race, plan, fitnessRuns }: PlanFitnessInput): RunSummary[] {
  if (!isBeginner(race.base)) return fitnessRuns;
  const dates = plan.sessions
    .filter(({ workout }) => workout.name.key === 'runWalk')
    .map(({ date }) => date);
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return fitnessRuns;
  return fitnessRuns.map((run) =>
    run.date >= firstDate && run.date <= lastDate ? { ...run, isEstimate: true } : run,
  );
}

/** Estimates the fitness on `date`, which is no later than race day. */
export function estimatePlanFitness(input: PlanFitnessInput, date: LocalDate): Fitness | null {
  const { race, edits, fitnessRuns } = input;
  return estimateFitness({
    runs: listPaceEvidence(input),
    raceResults: listRaceResults(race, edits, fitnessRuns),
    today: date,
    planStartDate: race.startDate,
  });
}

/** Returns the paces of the morning of `date`, which that day's run and later ones do not change. */
export function computePrescribedPaces(input: PlanFitnessInput, date: LocalDate): PaceGuide | null {
  const fitnessRuns = input.fitnessRuns.filter((run) => run.date < date);
  return createPaceGuide(input.race, estimatePlanFitness({ ...input, fitnessRuns }, date));
}
