import { readTraining, type PlanServices, type Training } from './readTraining';
import type { AppDatabase } from '@/db/database';
import { recordPlanChange } from '@/db/planChangeQueries';
import { getSavedPlan, writePlan } from '@/db/planQueries';
import { insertKeptRestDays } from '@/db/restDayQueries';
import type { LocalDate } from '@/domain/calendar/localDate';
import { getEasyPaceSecPerKm } from '@/domain/fitness/paces';
import { diffPlans } from '@/domain/plan/diffPlans';
import { reshapePlan } from '@/domain/plan/reshape/reshapePlan';
import { isBeginner } from '@/domain/plan/runDays';
import type { Plan } from '@/domain/plan/types';
import { estimatePlanFitness } from '@/domain/planHistory/planFitness';

/** Recomputes the plan of `training` for its `today`, without storing it. */
export function reshapeTraining(training: Training, savedPlan: Plan): Plan {
  const { race, plan: previousPlan, runs, dayChecks, edits, today, fitness } = training;
  const input = { race, savedPlan, previousPlan, runs, dayChecks, edits, today };
  const easyPaceSecPerKm = getEasyPaceSecPerKm(fitness);
  const plan = reshapePlan({ ...input, easyPaceSecPerKm });
  if (!isBeginner(race.base) || today > race.date) return plan;

  // A beginner's fitness excludes the run-walk weeks, which the reshaping may have changed.
  const newPaceSecPerKm = getEasyPaceSecPerKm(estimatePlanFitness({ ...training, plan }, today));
  return newPaceSecPerKm === easyPaceSecPerKm
    ? plan
    : reshapePlan({ ...input, easyPaceSecPerKm: newPaceSecPerKm });
}

/** Lists the rest days that have ended since `storedPlan` was computed. */
function listNewRestDates(storedPlan: Plan, plan: Plan): LocalDate[] {
  return plan.sessions
    .filter(
      ({ type, date }) =>
        type === 'rest' && date >= storedPlan.computedOn && date < plan.computedOn,
    )
    .map(({ date }) => date);
}

/** Recomputes the stored plan from its stored inputs. Call it inside a transaction. */
export function updatePlan(services: PlanServices): Training | null {
  const training = readTraining(services);
  if (!training) return null;
  const { db } = services;
  const { race, plan: storedPlan, today } = training;
  const plan = reshapeTraining(training, getSavedPlan(db, race.id));
  writePlan(db, race.id, storedPlan, plan);
  recordPlanChange(db, race.id, { madeOn: today, diff: diffPlans(storedPlan, plan) });
  insertKeptRestDays(db, listNewRestDates(storedPlan, plan));
  return { ...training, plan };
}

/**
 * Runs `write`, which changes an input of the plan, then reshapes the plan. Both happen in one
 * transaction, so that a failure leaves the inputs and the plan as they were.
 */
export function applyPlanInput<Result>(
  { db, clock }: PlanServices,
  write: (transaction: AppDatabase) => Result,
): Result {
  return db.transaction((transaction) => {
    const result = write(transaction);
    updatePlan({ db: transaction, clock });
    return result;
  }) as Result;
}
