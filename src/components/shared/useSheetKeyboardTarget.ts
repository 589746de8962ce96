import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { BlurEvent, FocusEvent } from 'react-native';

interface SheetKeyboardTarget {
  setTarget: (event: FocusEvent) => void;
  clearTarget: (event: BlurEvent) => void;
}

/**
 * Tells the enclosing sheet which input has focus, so that the sheet moves above the keyboard. This
 * is the library's route for custom inputs. Outside a sheet both functions do nothing.
 */
export function useSheetKeyboardTarget(): SheetKeyboardTarget {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  return {
    setTarget: ({ nativeEvent: { target } }) =>
      keyboardState?.set({ ...keyboardState.get(), target }),
    clearTarget: ({ nativeEvent: { target } }) => {
      const state = keyboardState?.get();
      if (state?.target === target) keyboardState?.set({ ...state, target: undefined });
    },
  };
}
