import { useTraining } from './useTraining';
import { listActualWeeks } from '@/domain/raceSetup/listActualWeeks';
import { projectPlan, type PlanProjection } from '@/domain/raceSetup/projectPlan';

/** Returns the projection of the current race, or null where no race is set. */
export function useSavedProjection(): PlanProjection | null {
  const training = useTraining();
  return training && projectPlan(training.race, listActualWeeks(training));
}
