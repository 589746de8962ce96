import { createFakePurchase } from '../billing-fake';
import { followPlanForDays } from '../menu/trainingActions';
import type { ScenarioGroup } from './scenario';
import { seedAccount, type AccountSeed } from './seedAccount';
import { seedHealthStore } from './seedHealthStore';
import { seedTraining, type TrainingSeed } from './seedTraining';
import { upsertEntitlement } from '@/db/profileQueries';

const NEW_ACCOUNT: AccountSeed = { tier: 'free', weightKg: null, isOnboarded: false };

const NEW_RACE: TrainingSeed = { account: { tier: 'free' }, daysToRace: 116, leadDayCount: 116 };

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
    prepare: (env) => seedTraining(env, { ...NEW_RACE, weeklyKm: 56 }),
  },
  'trial-underprepared': {
    description: 'The same runner on a low base, so that the paywall carries a warning',
    prepare: (env) => seedTraining(env, { ...NEW_RACE, weeklyKm: 30 }),
  },
  'trial-ending': {
    description: 'A runner with a plan, two days before the trial ends',
    prepare: async (env) => {
      await seedTraining(env, { ...NEW_RACE, account: { tier: 'trial' }, weeklyKm: 56 });
      await followPlanForDays(env, 5);
    },
  },
  'prices-unavailable': {
    description: 'A lapsed runner, with a store that fails to list its offers',
    prepare: (env) => {
      env.billing.state.isCatalogFailing = true;
      return seedAccount(env, { tier: 'lapsed' });
    },
  },
  'receipt-refused': {
    description: 'A runner whose queued purchase the server refuses on launch',
    prepare: async (env) => {
      const { db } = await seedAccount(env, { tier: 'free' });
      const purchase = createFakePurchase('annual', env.clock.now());
      upsertEntitlement(db, { unreportedPurchase: { ...purchase, receipt: 'unverifiable' } });
    },
  },
  'token-revoked': {
    description: 'A cached sign-in that the in-memory API no longer accepts',
    prepare: async (env) => {
      await seedAccount(env);
      env.fakeApi.revokeTokens();
    },
  },
  'no-subscriptions': {
    description: 'A free runner, with the empty store catalog of the production build',
    prepare: (env) => {
      env.billing.state.hasOffers = false;
      return seedAccount(env, { tier: 'free' });
    },
  },
};
