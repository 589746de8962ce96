import { useLocalQuery } from './useLocalQuery';
import { listPlanChanges, type DatedPlanDiff } from '@/db/planChangeQueries';
import { findCurrentRace } from '@/db/raceQueries';
import { listUndoableActions, type AppliedPlanAction } from '@/services/plan/planActions';

interface PlanChanges {
  /** Newest first. */
  days: DatedPlanDiff[];
  undoableActions: AppliedPlanAction[];
}

export function usePlanChanges(): PlanChanges {
  return useLocalQuery(['planChanges'], (services) => {
    const race = findCurrentRace(services.db);
    return {
      days: race ? listPlanChanges(services.db, race.id) : [],
      undoableActions: listUndoableActions(services),
    };
  });
}
