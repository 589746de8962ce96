import type { AccountServices } from '../appServices';
import { getToday } from '../clock';
import { applyPlanInput, reshapeTraining } from './applyPlanInput';
import { undoRaceEdit } from './editRace';
import { readTraining, type PlanServices } from './readTraining';
import type { AppDatabase } from '@/db/database';
import { listDayChecks, upsertDayReport } from '@/db/dayCheckQueries';
import { deletePlanEdits, insertPlanEdit } from '@/db/planEditQueries';
import { getSavedPlan } from '@/db/planQueries';
import { findCurrentRace, hasRaceSnapshot } from '@/db/raceQueries';
import { runWithRollback } from '@/db/runWithRollback';
import { diffPlans } from '@/domain/plan/diffPlans';
import type { PlanDiff, PlanEdit, PlanEditDetails } from '@/domain/plan/types';
import { EMPTY_DIFF } from '@/domain/planHistory/mergePlanDiffs';
import type { Niggle } from '@/domain/readiness/types';

type ActionServices = PlanServices & Pick<AccountServices, 'createId'>;

type DayReportAction = { kind: 'sleptBadly' } | { kind: 'niggle'; niggle: Niggle };

/** A report or an edit that the runner enters today. */
export type PlanAction = DayReportAction | Exclude<PlanEditDetails, { kind: 'raceRecovery' }>;

/**
 * An action of today as it was stored, which `undoPlanAction` removes. `replacedNiggle` is an
 * earlier report of the same day, which the removal restores.
 */
export type AppliedPlanAction =
  (DayReportAction & { replacedNiggle?: Niggle | null }) | PlanEdit | { kind: 'raceEdit' };

function writeAction(
  db: AppDatabase,
  { clock, createId }: ActionServices,
  action: PlanAction,
): AppliedPlanAction {
  const today = getToday(clock);
  if (action.kind === 'sleptBadly') {
    upsertDayReport(db, today, { sleptBadly: true });
    return action;
  }
  if (action.kind === 'niggle') {
    const [dayCheck] = listDayChecks(db, today, today);
    upsertDayReport(db, today, { niggle: action.niggle });
    return { ...action, replacedNiggle: dayCheck?.niggle };
  }
  const edit = { ...action, id: createId(), madeOn: today };
  insertPlanEdit(db, findCurrentRace(db)?.id ?? null, edit);
  return edit;
}

export function applyPlanAction(services: ActionServices, action: PlanAction): AppliedPlanAction {
  return applyPlanInput(services, (transaction) => writeAction(transaction, services, action));
}

/** Returns what `action` would change, and stores nothing. */
export function previewPlanAction(services: ActionServices, action: PlanAction): PlanDiff {
  return runWithRollback(services.db, (db) => {
    writeAction(db, services, action);
    const training = readTraining({ db, clock: services.clock });
    if (!training) return EMPTY_DIFF;
    return diffPlans(training.plan, reshapeTraining(training, getSavedPlan(db, training.race.id)));
  });
}

/** Removes an action from the plan's inputs. It also cancels an edit made on an earlier day. */
export function undoPlanAction(services: PlanServices, action: AppliedPlanAction): void {
  const today = getToday(services.clock);
  applyPlanInput(services, (db) => {
    if (action.kind === 'sleptBadly') upsertDayReport(db, today, { sleptBadly: false });
    else if (action.kind === 'niggle')
      upsertDayReport(db, today, { niggle: action.replacedNiggle ?? null });
    else if (action.kind === 'raceEdit') undoRaceEdit({ db, clock: services.clock });
    else deletePlanEdits(db, [action]);
  });
}

/** Lists today's actions, each of which can still be undone. */
export function listUndoableActions(services: PlanServices): AppliedPlanAction[] {
  const training = readTraining(services);
  if (!training) return [];
  const { today, race, edits, dayChecks, runs } = training;
  const dayCheck = dayChecks.find(({ date }) => date === today);

  const isOfDeletedRun = (edit: PlanEdit): boolean =>
    'runId' in edit && !runs.some(({ id }) => id === edit.runId);
  const actions: AppliedPlanAction[] = edits.filter(
    (edit) => edit.madeOn === today && !isOfDeletedRun(edit),
  );
  if (dayCheck?.sleptBadly) actions.push({ kind: 'sleptBadly' });
  if (dayCheck?.niggle) actions.push({ kind: 'niggle', niggle: dayCheck.niggle });
  if (hasRaceSnapshot(services.db, race.id, today)) actions.push({ kind: 'raceEdit' });
  return actions;
}
