import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SheetUnderlay } from '@/components/shared/SheetUnderlay';
import { colors } from '@/constants/theme';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

/** Sheets render in a portal, so their provider sits inside every context that they read. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <SheetUnderlay style={styles.screens}>{children}</SheetUnderlay>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
