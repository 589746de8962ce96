import { useQuery } from '@tanstack/react-query';

import { useAccountServices } from './useAccountServices';
import { useToday } from './useToday';
import type { PlanDiff } from '@/domain/plan/types';
import { previewPlanAction, type PlanAction } from '@/services/plan/planActions';

/**
 * Returns what `action` would change. It is not a local query: refreshed after the action is
 * applied, a closing sheet would show that nothing changes.
 */
export function usePlanPreview(action: PlanAction): PlanDiff {
  const services = useAccountServices();
  const today = useToday();
  const readPreview = (): PlanDiff => previewPlanAction(services, action);
  return useQuery({
    queryKey: ['planPreview', today, action],
    queryFn: readPreview,
    initialData: readPreview,
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}
