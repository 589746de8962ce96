import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LocalDate } from '@/domain/calendar/localDate';

export type TabParamList = {
  Today: undefined;
  Plan: undefined;
  Runs: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  EmailSignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RaceSetup: { mode: 'create' | 'edit' };
  SessionDetail: { date: LocalDate };
  PlanChanges: undefined;
  Readiness: undefined;
  RunForm: { sessionDate: LocalDate } | undefined;
  Paywall: undefined;
  Settings: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
