import { app } from './en/app';
import { changes } from './en/changes';
import { coach } from './en/coach';
import { common } from './en/common';
import { formCheck } from './en/formCheck';
import { fueling } from './en/fueling';
import { legal } from './en/legal';
import { onboarding } from './en/onboarding';
import { paywall } from './en/paywall';
import { plan } from './en/plan';
import { progress } from './en/progress';
import { raceSetup } from './en/raceSetup';
import { readiness } from './en/readiness';
import { reminder } from './en/reminder';
import { runDetail } from './en/runDetail';
import { runs } from './en/runs';
import { session } from './en/session';
import { settings } from './en/settings';
import { share } from './en/share';
import { today } from './en/today';
import { watch } from './en/watch';
import { welcome } from './en/welcome';
import { workouts } from './en/workouts';

export const en = {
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
