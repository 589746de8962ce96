import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';

import { useDiscardGuard, type DiscardSheetProps } from '@/hooks/useDiscardGuard';

interface BackGuard {
  sheetProps: DiscardSheetProps;
  requestBack: () => void;
  allowLeave: () => void;
}

/** Extends `useDiscardGuard` to an `onBack` that stays on the same route, as an onboarding step does. */
export function useBackGuard(isDirty: boolean, onBack: () => void): BackGuard {
  const navigation = useNavigation();
  const { sheetProps, allowLeave } = useDiscardGuard(isDirty);
  const [isBackPending, setIsBackPending] = useState(false);

  const handleBackPress = useEffectEvent(() => {
    const isHandled = isDirty && navigation.isFocused();
    setIsBackPending(isHandled);
    return isHandled;
  });
  // Subscribes once: the latest listener runs first, and an open sheet's must stay ahead of this one.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const backSheetProps = {
    isOpen: true,
    onClose: () => setIsBackPending(false),
    onConfirm: () => {
      allowLeave();
      onBack();
    },
  };

  return {
    sheetProps: isBackPending ? backSheetProps : sheetProps,
    requestBack: isDirty ? () => setIsBackPending(true) : onBack,
    allowLeave,
  };
}
