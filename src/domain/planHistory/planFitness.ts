import { addLocalDays, type LocalDate } from '../calendar/localDate';
import { estimateFitness, FITNESS_WINDOW_DAYS } from '../fitness/estimateFitness';
import { createPaceGuide } from '../fitness/paces';
import type { Fitness, PaceGuide } from '../fitness/types';
import type { Race } from '../plan/race';
import type { PlanEdit } from '../plan/types';
import type { RunSummary } from '../runs/types';
import { listRaceResults } from './raceResults';

export interface PlanFitnessInput {
  race: Race;
  edits: PlanEdit[];
  /** The runs from `getFitnessStartDate(race)` to race day, oldest first. */
  fitnessRuns: RunSummary[];
}

export function getFitnessStartDate(race: Race): LocalDate {
  return addLocalDays(race.startDate, -FITNESS_WINDOW_DAYS);
}

/** Estimates the fitness on `date`, which is no later than race day. */
export function estimatePlanFitness(
  { race, edits, fitnessRuns }: PlanFitnessInput,
  date: LocalDate,
): Fitness | null {
  return estimateFitness({
    runs: fitnessRuns,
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
