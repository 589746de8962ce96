import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FloatingTabBar } from './FloatingTabBar';
import { renderProLayout } from './renderProLayout';
import { TabQueryScope } from './TabQueryScope';
import { useIsPro } from '@/hooks/useIsPro';
import { FuelingScreen } from '@/screens/FuelingScreen';
import { PlanScreen } from '@/screens/PlanScreen';
import { ProgressScreen } from '@/screens/ProgressScreen';
import { RunsScreen } from '@/screens/RunsScreen';
import { TodayScreen } from '@/screens/TodayScreen';
import type { TabParamList } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return <TabQueryScope>{children}</TabQueryScope>;
}

function renderProTabLayout(props: { children: ReactElement }): ReactElement {
  return renderProLayout({ children: renderTabLayout(props) });
}

export function TabNavigator(): ReactElement {
  const isPro = useIsPro();
  const navigation = useNavigation();
  const proTabProps = {
    layout: renderProTabLayout,
    listeners: ({ route }: { route: { name: keyof TabParamList } }) => ({
      tabPress: (event: { preventDefault: () => void }) => {
        if (isPro) return;
        event.preventDefault();
        navigation.navigate('Paywall', { unlockedTab: route.name });
      },
    }),
  };

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} {...proTabProps} />
      <Tab.Screen name="Runs" component={RunsScreen} />
      <Tab.Screen name="Fueling" component={FuelingScreen} {...proTabProps} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
