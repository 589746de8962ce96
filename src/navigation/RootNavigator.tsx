import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { NavigationRoot } from './NavigationRoot';
import { renderProLayout } from './renderProLayout';
import { TabNavigator } from './TabNavigator';
import { AccountProvider } from '@/components/app/AccountProvider';
import { BackgroundSync } from '@/components/app/BackgroundSync';
import { useProfile } from '@/hooks/useProfile';
import { EmailSignInScreen } from '@/screens/EmailSignInScreen';
import { FormCaptureScreen } from '@/screens/FormCaptureScreen';
import { FormCheckScreen } from '@/screens/FormCheckScreen';
import { FormResultScreen } from '@/screens/FormResultScreen';
import { LegalScreen } from '@/screens/LegalScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PlanChangesScreen } from '@/screens/PlanChangesScreen';
import { RaceSetupScreen } from '@/screens/RaceSetupScreen';
import { ReadinessScreen } from '@/screens/ReadinessScreen';
import { RunDetailScreen } from '@/screens/RunDetailScreen';
import { RunFormScreen } from '@/screens/RunFormScreen';
import { SessionDetailScreen } from '@/screens/SessionDetailScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShareCardScreen } from '@/screens/ShareCardScreen';
import { WatchScreen } from '@/screens/WatchScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { useAuthSessionStore } from '@/stores/authSessionStore';
import type { RootStackParamList } from '@/types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = { headerShown: false, orientation: 'portrait_up' } as const;

function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactElement {
  const { isOnboarded } = useProfile();
  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="RaceSetup" component={RaceSetupScreen} />
      <Stack.Group screenLayout={renderProLayout}>
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="PlanChanges" component={PlanChangesScreen} />
        <Stack.Screen name="Readiness" component={ReadinessScreen} />
        <Stack.Screen name="FormCheck" component={FormCheckScreen} />
        <Stack.Screen
          name="FormCapture"
          component={FormCaptureScreen}
          options={{ orientation: 'all', animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="FormResult" component={FormResultScreen} />
      </Stack.Group>
      <Stack.Screen name="RunDetail" component={RunDetailScreen} />
      <Stack.Screen name="ShareCard" component={ShareCardScreen} />
      <Stack.Screen name="Watch" component={WatchScreen} />

      <Stack.Screen name="RunForm" component={RunFormScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const accountId = useAuthSessionStore(({ authSession }) => authSession?.accountId);
  if (!accountId) {
    return (
      <NavigationRoot>
        <SignedOutStack />
      </NavigationRoot>
    );
  }
  return (
    <AccountProvider key={accountId} accountId={accountId}>
      <BackgroundSync />
      <NavigationRoot>
        <SignedInStack />
      </NavigationRoot>
    </AccountProvider>
  );
}
