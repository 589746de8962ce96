import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useOpenSheetsStore } from '@/stores/openSheetsStore';

interface SheetUnderlayProps extends PropsWithChildren {
  /** The sheet that holds `children`. Omit it for the screens. */
  sheetId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Hides `children` from TalkBack under a sheet, because `accessibilityViewIsModal` is iOS-only. */
export function SheetUnderlay({ sheetId, style, children }: SheetUnderlayProps): ReactElement {
  const isCovered = useOpenSheetsStore(({ sheetIds }) => sheetIds.at(-1) !== sheetId);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={style}
    >
      {children}
    </View>
  );
}
