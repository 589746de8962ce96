import { reshapeTraining, updatePlan } from './applyPlanInput';
import { readTraining, readTrainingInputs, type PlanServices, type Training } from './readTraining';
import { recordPlanChange } from '@/db/planChangeQueries';
import { deletePlanEdits, insertPlanEdit } from '@/db/planEditQueries';
import { getSavedPlan, upsertSavedPlan, writePlan } from '@/db/planQueries';
import { popRaceSnapshot, updateRace, upsertRaceSnapshot } from '@/db/raceQueries';
import { runWithRollback } from '@/db/runWithRollback';
import type { RaceSnapshot } from '@/db/schema/plan';
import { getEasyPaceSecPerKm } from '@/domain/fitness/paces';
import { listObsoleteEdits, rebuildPlan, requiresRebuild } from '@/domain/plan/build/rebuildPlan';
import { diffPlans } from '@/domain/plan/diffPlans';
import type { Race, RaceSetup } from '@/domain/plan/race';
import { assertRaceDate } from '@/domain/plan/raceDate';
import { type Plan, type PlanDiff, type PlanEdit } from '@/domain/plan/types';

export interface RaceEditResult {
  plan: Plan;
  diff: PlanDiff;
}

function requireTraining(training: Training | null): Training {
  if (!training) throw new Error('Editing a race requires a current race');
  return training;
}

/** Reshapes `basePlan` with the stored inputs, and stores the result in place of `before.plan`. */
function replacePlan(
  services: PlanServices,
  before: Training,
  race: Race,
  basePlan: Plan,
): RaceEditResult {
  const { db } = services;
  const training = readTrainingInputs(services, race, basePlan);
  const plan = reshapeTraining(training, getSavedPlan(db, race.id));
  const diff = diffPlans(before.plan, plan, 'raceEdited');
  writePlan(db, race.id, before.plan, plan);
  recordPlanChange(db, race.id, { madeOn: before.today, diff });
  return { plan, diff };
}

function writeRaceEdit(services: PlanServices, setup: RaceSetup): RaceEditResult {
  const { db } = services;
  const before = requireTraining(updatePlan(services));
  const { today, race: previousRace, plan: previousPlan, edits, fitness } = before;
  if (setup.date !== previousRace.date) assertRaceDate(setup.date, today);

  const race = { ...previousRace, ...setup };
  const savedPlan = getSavedPlan(db, race.id);
  upsertRaceSnapshot(db, today, { race: previousRace, savedPlan, plan: previousPlan, edits });
  updateRace(db, race);
  if (!requiresRebuild(previousRace, race))
    return replacePlan(services, before, race, previousPlan);

  const easyPaceSecPerKm = getEasyPaceSecPerKm(fitness);
  const rebuiltPlan = rebuildPlan({ race, previousRace, previousPlan, today, easyPaceSecPerKm });
  upsertSavedPlan(db, race.id, rebuiltPlan);
  deletePlanEdits(db, listObsoleteEdits(edits, today));
  return replacePlan(services, before, race, rebuiltPlan);
}

/** Changes the current race. Its history stays, and the rest of the plan is rebuilt. */
export function editRace({ db, clock }: PlanServices, setup: RaceSetup): RaceEditResult {
  return db.transaction((transaction) => writeRaceEdit({ db: transaction, clock }, setup));
}

/** Returns what `editRace` would do, and stores nothing. */
export function previewRaceEdit(services: PlanServices, setup: RaceSetup): RaceEditResult {
  return runWithRollback(services.db, () => writeRaceEdit(services, setup));
}

/**
 * Restores the edits that a rebuild discarded, and drops the later ones that refer to rebuilt
 * sessions. An edit that the runner has cancelled since `snapshot` stays cancelled.
 */
function listEditsAfterUndo({ race, edits, today }: Training, snapshot: RaceSnapshot): PlanEdit[] {
  if (!requiresRebuild(snapshot.race, race)) return edits;
  const obsoleteEdits = listObsoleteEdits([...snapshot.edits, ...edits], today);
  const snapshotIds = new Set(snapshot.edits.map(({ id }) => id));
  const currentIds = new Set(edits.map(({ id }) => id));
  return [
    ...snapshot.edits.filter((edit) => currentIds.has(edit.id) || obsoleteEdits.includes(edit)),
    ...edits.filter((edit) => !snapshotIds.has(edit.id) && !obsoleteEdits.includes(edit)),
  ];
}

/** Restores the race as it was before today's latest edit. Call it inside a transaction. */
export function undoRaceEdit(services: PlanServices): void {
  const { db } = services;
  const before = requireTraining(readTraining(services));
  const snapshot = popRaceSnapshot(db, before.race.id, before.today);
  if (!snapshot) return;

  deletePlanEdits(db, before.edits);
  for (const edit of listEditsAfterUndo(before, snapshot)) insertPlanEdit(db, before.race.id, edit);
  updateRace(db, snapshot.race);
  upsertSavedPlan(db, before.race.id, snapshot.savedPlan);
  replacePlan(services, before, snapshot.race, snapshot.plan);
}
