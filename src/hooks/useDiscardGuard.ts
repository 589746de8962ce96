import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

interface DiscardGuard {
  sheetProps: DiscardSheetProps;
  /** Disables the guard. Call it after a successful save, before navigating. */
  allowLeave: () => void;
}

/** Defers removal of the screen until the user confirms, while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
    sheetProps: {
      isOpen: pendingAction !== null,
      onClose: () => setPendingAction(null),
      onConfirm: () => {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      },
    },
  };
}
