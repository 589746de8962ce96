import { app } from './en/app';
import { changes } from './en/changes';
import { common } from './en/common';
import { legal } from './en/legal';
import { onboarding } from './en/onboarding';
import { paywall } from './en/paywall';
import { plan } from './en/plan';
import { raceSetup } from './en/raceSetup';
import { readiness } from './en/readiness';
import { reminder } from './en/reminder';
import { runs } from './en/runs';
import { session } from './en/session';
import { settings } from './en/settings';
import { today } from './en/today';
import { welcome } from './en/welcome';
import { workouts } from './en/workouts';

export const en = {
  app,
  changes,
  common,
  legal,
  onboarding,
  paywall,
  plan,
  raceSetup,
  readiness,
  reminder,
  runs,
  session,
  settings,
  today,
  welcome,
  workouts,
};
