import type { AccountServices } from '../appServices';
import { getToday } from '../clock';
import { reshapeTraining } from './applyPlanInput';
import { readFitness, readTraining, readTrainingInputs, type PlanServices } from './readTraining';
import { recordPlanChange } from '@/db/planChangeQueries';
import { insertPlanEdit, listPlanEdits } from '@/db/planEditQueries';
import { upsertSavedPlan, writePlan } from '@/db/planQueries';
import { insertRace } from '@/db/raceQueries';
import { runWithRollback } from '@/db/runWithRollback';
import { getEasyPaceSecPerKm } from '@/domain/fitness/paces';
import { buildPlan } from '@/domain/plan/build/buildPlan';
import { diffPlans } from '@/domain/plan/diffPlans';
import type { Race, RaceSetup } from '@/domain/plan/race';
import { isRestrictedByIllness } from '@/domain/plan/reshape/planEvents';
import type { Plan, RecoveryDates } from '@/domain/plan/types';
import { findOngoingRecovery } from '@/domain/today/afterRace';

type SaveServices = PlanServices & Pick<AccountServices, 'createId'>;

/** Returns the recovery from the current race, which a race saved today has to observe. */
function readRaceRecovery(services: PlanServices): RecoveryDates | null {
  const training = readTraining(services);
  return training && findOngoingRecovery(training);
}

function readIsRestrictedByIllness({ db, clock }: PlanServices): boolean {
  return isRestrictedByIllness(listPlanEdits(db, null), getToday(clock));
}

/** True where the last race or an illness limits the first days of a plan saved today. */
export function readIsStartRestricted(services: PlanServices): boolean {
  return readIsRestrictedByIllness(services) || readRaceRecovery(services) !== null;
}

function writeRace(services: SaveServices, setup: RaceSetup): { race: Race; plan: Plan } {
  const { db, clock, createId } = services;
  const startDate = getToday(clock);

  const race: Race = { ...setup, id: createId(), createdAt: clock.now(), startDate };
  const recovery = readRaceRecovery(services);
  const fitness = readFitness(services, race.recentResult ? [race.recentResult] : []);
  const savedPlan = buildPlan({ race, easyPaceSecPerKm: getEasyPaceSecPerKm(fitness) });
  insertRace(db, race);
  upsertSavedPlan(db, race.id, savedPlan);
  writePlan(db, race.id, null, savedPlan);
  if (recovery) {
    insertPlanEdit(db, race.id, {
      kind: 'raceRecovery',
      ...recovery,
      id: createId(),
      madeOn: startDate,
    });
  }

  const plan = reshapeTraining(readTrainingInputs(services, race, savedPlan), savedPlan);
  writePlan(db, race.id, savedPlan, plan);
  // The runner never sees `savedPlan`, so its first reshaping is a change only for these two.
  if (recovery || readIsRestrictedByIllness(services))
    recordPlanChange(db, race.id, { madeOn: startDate, diff: diffPlans(savedPlan, plan) });
  return { race, plan };
}

/** Saves a new race and builds its plan from today. An earlier race is archived. */
export function saveRace(services: SaveServices, setup: RaceSetup): Race {
  return services.db.transaction((db) => writeRace({ ...services, db }, setup).race);
}

/** Returns the plan that `saveRace` would store, and stores nothing. */
export function previewSavedPlan(services: PlanServices, setup: RaceSetup): Plan {
  const createId = (): string => 'preview';
  return runWithRollback(services.db, () => writeRace({ ...services, createId }, setup).plan);
}
