import { usePreviewQuery } from './usePreviewQuery';
import type { PlanDiff } from '@/domain/plan/types';
import { previewPlanAction, type PlanAction } from '@/services/plan/planActions';

/** Returns what `action` would change. */
export function usePlanPreview(action: PlanAction): PlanDiff {
  return usePreviewQuery(['planAction', action], (services) => previewPlanAction(services, action));
}
