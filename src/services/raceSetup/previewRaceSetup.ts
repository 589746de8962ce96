import isEqual from 'fast-deep-equal';

import { getToday } from '../clock';
import { previewRaceEdit } from '../plan/editRace';
import { readFitness, type PlanServices, type Training } from '../plan/readTraining';
import { previewSavedPlan, readIsStartRestricted } from '../plan/saveRace';
import { getEasyPaceSecPerKm } from '@/domain/fitness/paces';
import { isGoalSupported, predictFinishRange } from '@/domain/fitness/prediction';
import type { FinishRange } from '@/domain/fitness/types';
import { buildPlan } from '@/domain/plan/build/buildPlan';
import { rebuildPlan } from '@/domain/plan/build/rebuildPlan';
import { planWeekVolumes } from '@/domain/plan/build/weekVolumes';
import type { RaceSetup } from '@/domain/plan/race';
import { countPlanWeeks } from '@/domain/plan/raceDate';
import type { PlanDiff, Session } from '@/domain/plan/types';
import { estimatePlanFitness } from '@/domain/planHistory/planFitness';
import { EMPTY_DIFF } from '@/domain/planHistory/mergePlanDiffs';
import { listActualWeeks } from '@/domain/raceSetup/listActualWeeks';
import {
  listAlternatives,
  projectPlan,
  type PlanAlternative,
  type PlanProjection,
} from '@/domain/raceSetup/projectPlan';

/** What saving a set-up would give. */
export interface RacePreview {
  projection: PlanProjection;
  /** Empty unless the projection is underprepared. */
  alternatives: PlanAlternative[];
  finishRange: FinishRange | null;
  isGoalSupported: boolean;
  /** Null for an edit. */
  firstRun: Session | null;
  /** Null for a new race. */
  diff: PlanDiff | null;
}

export function previewNewRace(services: PlanServices, setup: RaceSetup): RacePreview {
  const today = getToday(services.clock);
  const fitness = readFitness(services, setup.recentResult ? [setup.recentResult] : []);
  const easyPaceSecPerKm = getEasyPaceSecPerKm(fitness);
  const race = { ...setup, id: 'preview', createdAt: services.clock.now(), startDate: today };
  const plan = readIsStartRestricted(services)
    ? previewSavedPlan(services, setup)
    : buildPlan({ race, easyPaceSecPerKm });
  const projection = projectPlan(setup, listActualWeeks({ race, plan, runs: [], today }));
  return {
    projection,
    alternatives: projection.isUnderprepared
      ? listAlternatives(setup, today, (candidate) =>
          planWeekVolumes(candidate, countPlanWeeks(today, candidate.date), easyPaceSecPerKm),
        )
      : [],
    finishRange: predictFinishRange(setup, fitness),
    isGoalSupported: isGoalSupported(setup, fitness),
    firstRun: plan.sessions.find((session) => session.type !== 'rest') ?? null,
    diff: null,
  };
}

export function previewEditedRace(
  services: PlanServices,
  training: Training,
  setup: RaceSetup,
): RacePreview {
  const { today, race: previousRace, plan: previousPlan } = training;
  const fitness = estimatePlanFitness({ ...training, race: { ...previousRace, ...setup } }, today);
  const easyPaceSecPerKm = getEasyPaceSecPerKm(fitness);
  const isUnchanged = isEqual({ ...previousRace, ...setup }, previousRace);
  const { plan, diff } = isUnchanged
    ? { plan: previousPlan, diff: EMPTY_DIFF }
    : previewRaceEdit(services, setup);
  const projection = projectPlan(setup, listActualWeeks({ ...training, race: setup, plan }));
  return {
    projection,
    alternatives: projection.isUnderprepared
      ? listAlternatives(setup, today, (candidate) => {
          const race = { ...previousRace, ...candidate };
          const rebuiltPlan = rebuildPlan({
            race,
            previousRace,
            previousPlan,
            today,
            easyPaceSecPerKm,
          });
          return listActualWeeks({ ...training, race, plan: rebuiltPlan });
        })
      : [],
    finishRange: predictFinishRange(setup, fitness),
    isGoalSupported: isGoalSupported(setup, fitness),
    firstRun: null,
    diff,
  };
}
