import {
  goBack,
  openFueling,
  openLatestRun,
  openPlan,
  openRuns,
  openSettings,
  openWatch,
} from '../navigationSteps';
import {
  advanceTimers,
  closeSheet,
  fillField,
  installClock,
  press,
  pressDevActions,
  selectTab,
  waitForText,
  type ShotGroup,
} from '../steps';

const SLOW_STORE_DELAY_SEC = 12;
const continueWithEmail = press('welcome.continueWithEmail');
const closePaywall = press('common.close');
const openDeletion = [openSettings, press('settings.deletion.action')];
const confirmDeletion = press('settings.deletion.confirm');

export const accountShots: ShotGroup = {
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
    'sign-in-code-wrong': [
      fillField('welcome.code.label', '000000'),
      waitForText('welcome.errors.wrongCode'),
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
  'trial-eligible': {
    'today-free': [],
    paywall: [openPlan],
    'paywall-fueling': [closePaywall, openFueling],
    'paywall-form': [closePaywall, openRuns, press('formCheck.title')],
    'run-detail-locked': [closePaywall, openLatestRun],
    'paywall-coach': [press('coach.locked.action')],
    'settings-free': [closePaywall, goBack, selectTab('common.tabs.today'), openSettings],
    'watch-free': [openWatch],
  },
  'trial-underprepared': { 'paywall-warning': [openPlan] },
  'trial-ending': {
    'today-trial-ending': [],
    'paywall-slow-store': [
      installClock,
      pressDevActions('Store hang'),
      press('paywall.trialEnding.action'),
      press('paywall.annual.action'),
      advanceTimers(SLOW_STORE_DELAY_SEC),
      waitForText('paywall.storeIsSlow'),
    ],
  },
  'prices-unavailable': { 'paywall-prices-error': [openPlan] },

  'no-subscriptions': { 'paywall-no-offers': [openPlan] },
  'receipt-refused': { 'today-receipt-refused': [waitForText('paywall.refusal.title')] },
  'token-revoked': {
    'welcome-signed-out': [waitForText('welcome.signedOut')],
    'sign-in-offline': [
      pressDevActions('offline'),
      continueWithEmail,
      fillField('welcome.email.label', 'runner@example.com'),
      press('welcome.email.submit'),
      waitForText('welcome.errors.unreachable'),
    ],
    'welcome-apple-offline': [goBack, press(/Apple/), waitForText('welcome.errors.unreachable')],
  },
  'reminder-on': {
    'settings-reminder-sheet': [openSettings, press('reminder.time')],
    'settings-race-delete-sheet': [closeSheet, press('settings.race.delete')],
    'settings-sign-out-sheet': [closeSheet, press('settings.account.signOut')],
    'settings-reminder-denied': [closeSheet, pressDevActions('Notifications denied')],
  },
  'runs-empty': {
    'runs-empty': [openRuns],
    'welcome-deletion-pending': [
      pressDevActions('offline'),
      selectTab('common.tabs.today'),
      ...openDeletion,
      confirmDeletion,
      waitForText('welcome.deletion.pending.title'),
    ],
    'welcome-deletion-failed': [
      pressDevActions('Secure storage fails'),
      waitForText('welcome.deletion.failed.title'),
    ],
    'welcome-deleted': [
      pressDevActions('online', 'Secure storage fails'),
      waitForText('welcome.deletion.deleted.title'),
    ],
  },
  'setup-history': {
    'welcome-deletion-unconfirmed': [
      pressDevActions('offline', 'Revoke tokens'),
      ...openDeletion,
      confirmDeletion,
      waitForText('welcome.deletion.pending.title'),
      pressDevActions('online'),
      waitForText('welcome.deletion.unconfirmed.title'),
    ],
  },
  'health-long-history': {
    'welcome-deletion-in-progress': [
      pressDevActions('hang'),
      ...openDeletion,
      confirmDeletion,
      waitForText('welcome.deletion.inProgress.title'),
    ],
  },
  'render-failure': { 'failure-render': [] },
  'database-failure': { 'failure-database': [] },
  'secure-storage-failure': { 'failure-secure-storage': [] },
};
