import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { refreshInvalidQueries } from '@/hooks/useLocalQuery';
import { QueryScopeContext, type QueryScope } from '@/hooks/useQueryScope';
import type { TabParamList } from '@/types/navigation';

/**
 * Defers a tab's reads and renders after a write until the tab is selected. The selected tab stays
 * active under a stack screen, because a swipe back shows it before it has focus.
 */
export function TabQueryScope({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const { name } = useRoute();
  const queryClient = useQueryClient();

  const scope = useMemo<QueryScope>(
    () => ({
      name,
      isActive: () => {
        const { routes, index } = navigation.getState();
        return routes[index]?.name === name;
      },
    }),
    [navigation, name],
  );

  useEffect(
    () => navigation.addListener('focus', () => void refreshInvalidQueries(queryClient, scope)),
    [navigation, queryClient, scope],
  );

  return <QueryScopeContext value={scope}>{children}</QueryScopeContext>;
}
