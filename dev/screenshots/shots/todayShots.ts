import { goBack, openFueling, openReadiness, openSettings, openWatch } from '../navigationSteps';
import {
  advanceTimers,
  installClock,
  press,
  pressDevActions,
  waitForText,
  type Step,
  type ShotGroup,
} from '../steps';

const TOAST_TIMEOUT_SEC = 10;

const TODAY_SCENARIOS = [
  'today-intervals',
  'today-long',
  'today-rest',
  'today-done',
  'today-readiness-easy',
  'today-skipped',
  'today-sore',
  'today-sore-day-4',
  'today-slept-badly',
  'today-strides',
  'today-ill',
  'today-missed',
  'today-link',
  'today-gap',
  'today-missed-weekday',
  'today-lead-in',
  'today-run-walk',
  'today-no-paces',
  'today-taper-short',
  'today-race-day',
  'today-race-day-short',
  'today-race-recovery',
  'today-no-race-ill',
  'today-no-race-sore',
  'today-after-race',
  'today-after-race-no-run',
  'today-lapsed',
];
const READINESS_SCENARIOS = [
  'readiness-trend',
  'readiness-low-hrv',
  'readiness-new-watch',
  'readiness-recovering',
  'readiness-3-nights',
  'readiness-no-reading',
  'readiness-no-hrv',
  'readiness-not-connected',
];

/** The days whose watch face has a shot too. */
const WATCH_SCENARIOS = [
  'today-intervals',
  'today-rest',
  'today-done',
  'today-skipped',
  'today-sore',
  'today-race-day',
  'today-after-race',
];

function listTodayShots(name: string): Record<string, Step[]> {
  if (!WATCH_SCENARIOS.includes(name)) return { [name]: [] };
  return { [name]: [], [name.replace('today', 'watch')]: [openSettings, openWatch] };
}

export const todayShots: ShotGroup = {
  ...Object.fromEntries(TODAY_SCENARIOS.map((name) => [name, listTodayShots(name)])),
  ...Object.fromEntries(READINESS_SCENARIOS.map((name) => [name, { [name]: [openReadiness] }])),
  'today-tempo': {
    'today-updating': [pressDevActions('Health read hangs', '+1 d')],
    'watch-updating': [openSettings, openWatch],
  },
  'watch-no-reading': { 'today-toast': [press('today.actions.sleptBadly')] },
  'today-free': { 'today-free-no-race': [], 'paywall-fueling-no-race': [openFueling] },
  'today-race-postponed': {
    'session-not-found': [
      installClock,
      press(/^(Sat|Cumartesi)/),
      press('plan.menu.changes'),
      // The first undoes the time away, and the second the race edit.
      press('common.undo'),
      press('common.undo'),
      goBack,
      advanceTimers(TOAST_TIMEOUT_SEC),
      waitForText('session.notFound.title'),
    ],
  },
  'today-before-plan': { 'today-before-plan': [], 'watch-before-plan': [openSettings, openWatch] },
  'today-no-race': { 'watch-no-race': [openSettings, openWatch] },
};
