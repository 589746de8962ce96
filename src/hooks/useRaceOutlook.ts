import { useTextContext } from './useTextContext';
import { isGoalSupported, predictFinishRange } from '@/domain/fitness/prediction';
import { listActualWeeks } from '@/domain/raceSetup/listActualWeeks';
import { projectPlan, type PlanProjection } from '@/domain/raceSetup/projectPlan';
import { describeFinishLabel, describeFinishRange } from '@/i18n/describeWorkout';
import type { Training } from '@/services/plan/readTraining';

export interface RaceOutlook {
  projection: PlanProjection;
  finishLabel: string;
  /** Null without evidence of fitness. */
  finishRange: string | null;
  /** True for a goal that the prediction or the longest run does not support. */
  isStretchGoal: boolean;
}

export function useRaceOutlook(training: Training): RaceOutlook {
  const { t, formatter } = useTextContext();
  const { race, fitness } = training;
  const projection = projectPlan(race, listActualWeeks(training));
  const range = predictFinishRange(race, fitness);
  return {
    projection,
    finishLabel: describeFinishLabel(projection.isUnderprepared, t),
    finishRange: range && describeFinishRange(range, formatter),
    isStretchGoal: projection.isUnderprepared || !isGoalSupported(race, fitness),
  };
}
