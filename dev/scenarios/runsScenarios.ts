import { connectHealth } from '@/services/runs/connectHealth';

import type { ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';
import { seedHealthStore } from './seedHealthStore';

export const runsScenarios: ScenarioGroup = {
  'runs-history': {
    description: 'A free runner with 16 weeks of imported runs',
    prepare: async (env) => {
      seedHealthStore(env);
      await connectHealth(await seedAccount(env, { tier: 'free' }));
    },
  },
  'runs-empty': {
    description: 'The health store is connected and holds no runs',
    prepare: async (env) => connectHealth(await seedAccount(env, { tier: 'free' })),
  },
  'health-not-connected': {
    description: 'The health store holds runs, and the app has not asked for access',
    prepare: async (env) => {
      seedHealthStore(env);
      await seedAccount(env, { tier: 'free' });
    },
  },
  'health-long-history': {
    description: 'The health store holds ten years of runs, and the app has not asked for access',
    prepare: async (env) => {
      seedHealthStore(env, { weekCount: 520 });
      await seedAccount(env, { tier: 'free' });
    },
  },
  'health-slow-import': {
    description: 'A health store, not yet connected, that stops answering after its first page',
    prepare: async (env) => {
      seedHealthStore(env);
      await seedAccount(env, { tier: 'free' });
      const { readRuns } = env.health;
      env.health.readRuns = (cursor) => {
        env.health.state.isReadHanging = cursor !== null;
        return readRuns(cursor);
      };
    },
  },
  'health-denied': {
    description: 'Health access was denied, so runs are added by hand',
    prepare: async (env) => {
      env.health.setRequestOutcome('denied');
      await connectHealth(await seedAccount(env, { tier: 'free' }));
    },
  },
  'health-unavailable': {
    description: 'The phone has no health store',
    prepare: async (env) => {
      env.health.setAccess('unavailable');
      await seedAccount(env, { tier: 'free' });
    },
  },
  'health-read-failure': {
    description: 'Runs were imported, and the health store now fails to answer',
    prepare: async (env) => {
      seedHealthStore(env, { weekCount: 2 });
      await connectHealth(await seedAccount(env, { tier: 'free' }));
      env.health.setReadFailure(true);
    },
  },
};
