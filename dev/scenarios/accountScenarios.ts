import type { ScenarioGroup } from './scenario';
import { seedAccount, type AccountSeed } from './seedAccount';
import { seedHealthStore } from './seedHealthStore';
import { seedTraining } from './seedTraining';

const NEW_ACCOUNT: AccountSeed = { tier: 'free', weightKg: null, isOnboarded: false };

export const accountScenarios: ScenarioGroup = {
  onboarding: {
    description: 'A new account, with ten weeks of runs in the health store',
    prepare: (env) => {
      seedHealthStore(env, { weekCount: 10 });
      return seedAccount(env, NEW_ACCOUNT);
    },
  },
  'onboarding-no-runs': {
    description: 'A new account, with an empty health store',
    prepare: (env) => seedAccount(env, NEW_ACCOUNT),
  },
  'onboarding-denied': {
    description: 'A new account that will deny health access',
    prepare: (env) => {
      env.health.setRequestOutcome('denied');
      return seedAccount(env, NEW_ACCOUNT);
    },
  },
  'trial-eligible': {
    description: 'A free runner who saved a marathon today and has not had the trial',
    prepare: (env) =>
      seedTraining(env, { account: { tier: 'free' }, daysToRace: 116, leadDayCount: 116 }),
  },
  'no-subscriptions': {
    description: 'A free runner, with the empty store catalog of the production build',
    prepare: (env) => {
      env.billing.state.hasOffers = false;
      return seedAccount(env, { tier: 'free' });
    },
  },
};
