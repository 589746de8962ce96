import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LocalDate } from '@/domain/calendar/localDate';

export type TabParamList = {
  Today: undefined;
  Plan: undefined;
  Runs: undefined;
  Fueling: { tab: 'racePlan' | 'carbLoad' | 'practice' } | undefined;
  Progress: undefined;
};

export type ProFeature = 'plan' | 'fueling' | 'coach' | 'form';

export type RootStackParamList = {
  Welcome: undefined;
  EmailSignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RaceSetup: { mode: 'create' | 'edit' };
  SessionDetail: { date: LocalDate };
  PlanChanges: undefined;
  Readiness: undefined;
  RunForm: { sessionDate?: LocalDate; runId?: string } | undefined;
  RunDetail: { runId: string };
  ShareCard: { runId: string };
  FormCheck: undefined;
  FormCapture: undefined;
  FormResult: { formCheckId: string };
  Watch: undefined;
  /** The headline leads with `feature`, or with `unlockedTab`, which also opens after a purchase. */
  Paywall: { feature?: ProFeature; unlockedTab?: keyof TabParamList } | undefined;
  Settings: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
