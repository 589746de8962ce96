import type { AccountServices } from '../appServices';
import { getToday } from '../clock';
import { listDayChecks } from '@/db/dayCheckQueries';
import { listPlanEdits } from '@/db/planEditQueries';
import { getPlan } from '@/db/planQueries';
import { findCurrentRace } from '@/db/raceQueries';
import { listRunSummaries } from '@/db/runQueries';
import { addLocalDays, type LocalDate } from '@/domain/calendar/localDate';
import { estimateFitness, FITNESS_WINDOW_DAYS } from '@/domain/fitness/estimateFitness';
import { createPaceGuide } from '@/domain/fitness/paces';
import type { Fitness, PaceGuide } from '@/domain/fitness/types';
import type { Race, RaceResult } from '@/domain/plan/race';
import { getReshapeRange } from '@/domain/plan/reshape/reshapePlan';
import type { Plan, PlanEdit } from '@/domain/plan/types';
import { estimatePlanFitness, getFitnessStartDate } from '@/domain/planHistory/planFitness';
import { listRaceResults } from '@/domain/planHistory/raceResults';
import type { DayCheck } from '@/domain/readiness/types';
import type { RunSummary } from '@/domain/runs/types';

export type PlanServices = Pick<AccountServices, 'db' | 'clock'>;

/** The current race with its stored plan, and the inputs that the plan is computed from. */
export interface Training {
  today: LocalDate;
  race: Race;
  plan: Plan;
  edits: PlanEdit[];
  /** Those within `getReshapeRange(race)`, oldest first. */
  runs: RunSummary[];
  /** Those within `getReshapeRange(race)`, oldest first. */
  dayChecks: DayCheck[];
  /** `runs`, and the earlier ones from `getFitnessStartDate(race)`. */
  fitnessRuns: RunSummary[];
  fitness: Fitness | null;
  paces: PaceGuide | null;
}

/** Estimates fitness from recent runs and `raceResults`. Null where there is no evidence. */
export function readFitness(
  { db, clock }: PlanServices,
  raceResults: RaceResult[] = [],
): Fitness | null {
  const today = getToday(clock);
  const runs = listRunSummaries(db, addLocalDays(today, -FITNESS_WINDOW_DAYS), today);
  return estimateFitness({ runs, raceResults, today });
}

export function readTraining(services: PlanServices): Training | null {
  const race = findCurrentRace(services.db);
  return race && readTrainingInputs(services, race, getPlan(services.db, race.id));
}

/** Completes a `race` and `plan` that the caller already has, which spares the slowest read. */
export function readTrainingInputs(services: PlanServices, race: Race, plan: Plan): Training {
  const { db, clock } = services;
  const { startDate, endDate } = getReshapeRange(race);
  const today = getToday(clock);
  const fitnessRuns = listRunSummaries(db, getFitnessStartDate(race), endDate);
  const runs = fitnessRuns.filter(({ date }) => date >= startDate);
  const edits = listPlanEdits(db, race.id);
  const fitness =
    today <= race.date
      ? estimatePlanFitness({ race, plan, edits, fitnessRuns }, today)
      : readFitness(services, listRaceResults(race, edits, runs));
  return {
    today,
    race,
    plan,
    edits,
    runs,
    dayChecks: listDayChecks(db, startDate, endDate),
    fitnessRuns,
    fitness,
    paces: createPaceGuide(race, fitness),
  };
}
