import { app } from './tr/app';
import { changes } from './tr/changes';
import { common } from './tr/common';
import { legal } from './tr/legal';
import { onboarding } from './tr/onboarding';
import { paywall } from './tr/paywall';
import { plan } from './tr/plan';
import { raceSetup } from './tr/raceSetup';
import { readiness } from './tr/readiness';
import { reminder } from './tr/reminder';
import { runs } from './tr/runs';
import { session } from './tr/session';
import { settings } from './tr/settings';
import { today } from './tr/today';
import { welcome } from './tr/welcome';
import { workouts } from './tr/workouts';

export const tr = {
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
