import type { AccountServices } from '../appServices';
import { getToday } from '../clock';
import { applyPlanInput, updatePlan } from './applyPlanInput';
import { readFitness, type PlanServices } from './readTraining';
import { upsertSavedPlan, writePlan } from '@/db/planQueries';
import { deleteCurrentRace, insertRace } from '@/db/raceQueries';
import { getEasyPaceSecPerKm } from '@/domain/fitness/paces';
import { buildPlan } from '@/domain/plan/build/buildPlan';
import type { Race, RaceSetup } from '@/domain/plan/race';
import { assertRaceDate } from './assertRaceDate';

/** Saves a new race and builds its plan from today. An earlier race is archived. */
export function saveRace(
  services: PlanServices & Pick<AccountServices, 'createId'>,
  setup: RaceSetup,
): Race {
  const { clock, createId } = services;
  const startDate = getToday(clock);
  assertRaceDate(setup.date, startDate);

  const race: Race = { ...setup, id: createId(), createdAt: clock.now(), startDate };
  const fitness = readFitness(services, race.recentResult ? [race.recentResult] : []);
  const plan = buildPlan({ race, easyPaceSecPerKm: getEasyPaceSecPerKm(fitness) });
  applyPlanInput(services, (db) => {
    insertRace(db, race);
    upsertSavedPlan(db, race.id, plan);
    writePlan(db, race.id, null, plan);
  });
  return race;
}

/** Deletes the current race with all that belongs to it. Runs and kept rest days stay. */
export function deleteRace({ db, clock }: PlanServices): void {
  db.transaction((transaction) => {
    updatePlan({ db: transaction, clock });
    deleteCurrentRace(transaction);
  });
}
