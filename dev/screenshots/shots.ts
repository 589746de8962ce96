import {
  choosePhoto,
  closeSheet,
  fillField,
  press,
  pressDevActions,
  selectTab,
  type Step,
  waitForText,
} from './steps';

const goBack = press('common.back');
const openSettings = press('common.settings');
const openPlan = selectTab('common.tabs.plan');
const openRuns = selectTab('common.tabs.runs');
const openFueling = selectTab('common.tabs.fueling');
const openProgress = selectTab('common.tabs.progress');
const openPlanMenu = press('plan.menu.title');
const openReadiness = press('readiness.badgeLabel');
const openLatestRun = press(/ 2027.* km, /);
const openFormCheck = press('formCheck.title');
const openNextMonth = press('common.calendar.nextMonth');

const TODAY_SCENARIOS = [
  'today-intervals',
  'today-long',
  'today-rest',
  'today-done',
  'today-readiness-easy',
  'today-skipped',
  'today-sore',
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
  'today-after-race',
  'today-after-race-no-run',
  'today-lapsed',
];
const READINESS_SCENARIOS = [
  'readiness-trend',
  'readiness-3-nights',
  'readiness-no-reading',
  'readiness-no-hrv',
  'readiness-not-connected',
];

/** Shots by scenario, then by name. A shot's steps start where the previous shot ended. */
export const SHOTS: Record<string, Record<string, Step[]>> = {
  'week-7': {
    today: [],
    'niggle-sheet': [press('today.actions.niggle'), press('today.niggle.sore.title')],
    'skip-sheet': [closeSheet, press('today.actions.skip'), press('today.skip.skip')],
    readiness: [closeSheet, openReadiness],
    session: [goBack, press('today.card.details')],
    'session-move-sheet': [press('session.actions.move')],
    plan: [closeSheet, goBack, openPlan],
    'plan-menu-sheet': [openPlanMenu],
    'plan-away-sheet': [press('plan.menu.away')],
    'plan-changes-empty': [closeSheet, openPlanMenu, press('plan.menu.changes')],
    runs: [goBack, openRuns],
    'run-detail': [openLatestRun],
    'share-neon': [press('runDetail.share')],
    'run-delete-sheet': [goBack, press('runDetail.delete.action')],
    fueling: [closeSheet, goBack, openFueling],
    'fueling-settings-sheet': [press('fueling.plan.adjust')],
    progress: [closeSheet, openProgress],
    settings: [openSettings],
    'settings-weight-sheet': [press('settings.weight.label')],
    'settings-delete-sheet': [closeSheet, press('settings.deletion.action')],
    watch: [closeSheet, press('settings.health.watchView')],
  },
  onboarding: {
    'onboarding-body': [],
    'onboarding-body-error': [press('common.continue')],
    'onboarding-health': [fillField('settings.weight.label', '64'), press('common.continue')],
    'onboarding-health-found': [
      press('runs.health.notAsked.action'),
      waitForText('onboarding.health.found_other'),
    ],
    'onboarding-race': [press('common.continue')],
  },
  'onboarding-denied': {
    welcome: [press('onboarding.body.switchAccount')],
    legal: [press('legal.privacy.title')],
    'sign-in-email-error': [
      goBack,
      press('welcome.continueWithEmail'),
      press('welcome.email.submit'),
    ],
    'sign-in-code': [
      fillField('welcome.email.label', 'runner@example.com'),
      press('welcome.email.submit'),
      waitForText('welcome.code.title'),
    ],
  },
  'onboarding-no-runs': {
    'onboarding-health-empty': [
      fillField('settings.weight.label', '64'),
      press('common.continue'),
      press('runs.health.notAsked.action'),
      waitForText('onboarding.health.emptyTitle'),
    ],
  },
  'setup-low-base': {
    'today-no-race': [],
    'race-setup-errors': [press('today.noRace.action'), press('raceSetup.save.create')],
    'race-setup-date-sheet': [
      press('raceSetup.distances.marathon'),
      press('raceSetup.date'),
      openNextMonth,
      openNextMonth,
      openNextMonth,
    ],
    'race-setup-warning': [press(/(^| )13 .*2027/)],
    'race-setup-days-sheet': [press('raceSetup.runDays.title')],
    'race-setup-result-sheet': [closeSheet, press('raceSetup.result.title')],
    'race-setup-discard-sheet': [closeSheet, goBack],
  },
  'setup-no-history': {
    'plan-empty': [openPlan],
    'fueling-no-race': [openFueling],
    'progress-empty': [openProgress],
    'race-setup-level': [openPlan, press('plan.empty.action')],
  },
  'trial-eligible': {
    'today-free': [],
    paywall: [openPlan],
    'run-detail-locked': [press('common.close'), openRuns, openLatestRun],
  },
  'trial-underprepared': { 'paywall-warning': [openPlan] },
  'prices-unavailable': { 'paywall-prices-error': [openPlan] },
  'health-denied': {
    'runs-denied': [openRuns],
    'run-form': [press('runs.addRun')],
    'run-form-errors': [fillField('runs.form.distance', '0'), press('runs.form.save')],
  },
  'health-read-failure': { 'runs-read-failure': [openRuns] },
  'plan-history': {
    'today-reshaped': [],
    'plan-changes': [openPlan, openPlanMenu, press('plan.menu.changes')],
    'race-edit': [goBack, openPlanMenu, press('plan.menu.editRace')],
  },
  'share-marathon': {
    'run-detail-race': [openRuns, openLatestRun],
    'share-classic': [press('runDetail.share'), press('share.variants.classic')],
    'share-sticker-empty': [press('share.variants.sticker')],
    'share-sticker': [choosePhoto],
  },
  'fueling-prompt': {
    'fueling-log-sheet': [press('fueling.log.add')],
    'fueling-practice': [closeSheet, openFueling, selectTab('fueling.tabs.practice')],
  },
  'fueling-carb-load': { 'fueling-carb-load': [openFueling, selectTab('fueling.tabs.carbLoad')] },
  'fueling-5k': { 'fueling-5k': [openFueling] },
  'fueling-no-weight': { 'fueling-no-weight': [openFueling, selectTab('fueling.tabs.carbLoad')] },
  'form-checks': {
    'form-check': [openRuns, openFormCheck],
    'form-result': [press(/^1\d\d /)],
  },
  'camera-denied': {
    'form-check-denied': [openRuns, openFormCheck],
    'form-check-guide': [pressDevActions('Camera granted')],
    'form-capture': [press('formCheck.guide.open')],
  },
  'coach-runs': {
    'form-capture-countdown': [
      pressDevActions('Camera granted', 'dim'),
      openRuns,
      openFormCheck,
      press('formCheck.guide.open'),
      press('formCheck.capture.start'),
    ],
    'form-capture-recording': [waitForText('formCheck.capture.recording')],
    'form-capture-failure': [waitForText('formCheck.failure.poorLight.title')],
  },
  'five-years': { 'progress-five-years': [openProgress] },
  ...Object.fromEntries(TODAY_SCENARIOS.map((name) => [name, { [name]: [] }])),
  ...Object.fromEntries(READINESS_SCENARIOS.map((name) => [name, { [name]: [openReadiness] }])),
};
