import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

export interface RefreshProps {
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

type ScreenListProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'refreshControl'
  | 'keyboardShouldPersistTaps'
  | 'indicatorStyle'
  | 'tabIndex'
>;

/** Returns the height that the tab bar or the home indicator covers at the foot of the screen. */
export function useBottomInset(): number {
  const tabBarLayout = use(TabBarLayoutContext);
  const insets = useSafeAreaInsets();
  return tabBarLayout?.height ?? insets.bottom;
}

/** Returns the props that a screen's scroll view or list needs to line up with the other screens. */
export function useScreenListProps({
  onRefresh,
  isRefreshing = false,
}: RefreshProps = {}): ScreenListProps {
  const bottomInset = useBottomInset();
  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: bottomInset + spacing.lg,
    },
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    // Lets a hardware keyboard scroll content that has no controls.
    tabIndex: 0,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.raised}
      />
    ),
  };
}
