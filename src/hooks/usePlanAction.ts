import { useTranslation } from 'react-i18next';

import { playSuccessHaptic, playTapHaptic } from './haptics';
import { showToast } from './showToast';
import { useLocalMutation } from './useLocalMutation';
import {
  applyPlanAction,
  undoPlanAction,
  type AppliedPlanAction,
  type PlanAction,
} from '@/services/plan/planActions';

interface PlanActionControls {
  /** `onApplied` runs once the screen shows the new plan, and not after a failure. */
  apply: (action: PlanAction, onApplied?: () => void) => void;
  undo: (action: AppliedPlanAction) => void;
  isPending: boolean;
}

/** Applies an action to the plan, and confirms it with a toast that offers Undo. */
export function usePlanAction(): PlanActionControls {
  const { t } = useTranslation();

  // The toasts are shown inside the mutations, because the new plan often unmounts the caller.
  const undoMutation = useLocalMutation((services, action: AppliedPlanAction) => {
    undoPlanAction(services, action);
    playTapHaptic();
    showToast({ message: t('today.undone'), tone: 'info' });
  });
  const applyMutation = useLocalMutation((services, action: PlanAction) => {
    const appliedAction = applyPlanAction(services, action);
    playSuccessHaptic();
    showToast({
      message:
        action.kind === 'niggle'
          ? t(`today.applied.niggle.${action.niggle}`)
          : t(`today.applied.${action.kind}`),
      tone: 'success',
      action: { label: t('common.undo'), onPress: () => undoMutation.mutate(appliedAction) },
    });
  });

  return {
    apply: (action, onApplied) => applyMutation.mutate(action, { onSuccess: onApplied }),
    undo: (action) => undoMutation.mutate(action),
    isPending: applyMutation.isPending || undoMutation.isPending,
  };
}
