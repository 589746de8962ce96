import { updatePlan } from './applyPlanInput';
import type { PlanServices } from './readTraining';
import { deleteCurrentRace } from '@/db/raceQueries';

/** Deletes the current race with all that belongs to it. Runs and kept rest days stay. */
export function deleteRace({ db, clock }: PlanServices): void {
  db.transaction((transaction) => {
    updatePlan({ db: transaction, clock });
    deleteCurrentRace(transaction);
  });
}
