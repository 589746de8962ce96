import { sql } from 'drizzle-orm';

import type { ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';
import { runs } from '@/db/schema/runs';

export const failureScenarios: ScenarioGroup = {
  'render-failure': {
    description: 'A database without its runs table, so that Today throws while it renders',
    prepare: async (env) => {
      const { db } = await seedAccount(env);
      db.run(sql`drop table ${runs}`);
    },
  },
  'database-failure': {
    description: 'A signed-in account whose database does not open',
    prepare: async (env) => {
      await seedAccount(env);
      env.services.openDatabase = () => Promise.reject(new Error('SQLITE_CANTOPEN'));
    },
  },
  'secure-storage-failure': {
    description: 'Secure storage that fails on launch, until the dev menu switches the failure off',
    prepare: async (env) => {
      await seedAccount(env);
      env.secureStorage.state.isFailing = true;
    },
  },
};
