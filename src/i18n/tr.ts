import type { en } from './en';
import { app } from './tr/app';
import { changes } from './tr/changes';
import { coach } from './tr/coach';
import { common } from './tr/common';
import { formCheck } from './tr/formCheck';
import { fueling } from './tr/fueling';
import { legal } from './tr/legal';
import { onboarding } from './tr/onboarding';
import { paywall } from './tr/paywall';
import { plan } from './tr/plan';
import { progress } from './tr/progress';
import { raceSetup } from './tr/raceSetup';
import { readiness } from './tr/readiness';
import { reminder } from './tr/reminder';
import { runDetail } from './tr/runDetail';
import { runs } from './tr/runs';
import { session } from './tr/session';
import { settings } from './tr/settings';
import { share } from './tr/share';
import { today } from './tr/today';
import { watch } from './tr/watch';
import { welcome } from './tr/welcome';
import { workouts } from './tr/workouts';

export const tr: typeof en = {
  app,
  changes,
  coach,
  common,
  formCheck,
  fueling,
  legal,
  onboarding,
  paywall,
  plan,
  progress,
  raceSetup,
  readiness,
  reminder,
  runDetail,
  runs,
  session,
  settings,
  share,
  today,
  watch,
  welcome,
  workouts,
};
