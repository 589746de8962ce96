import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs from 'sql.js';

import { DRIZZLE_OPTIONS, ENABLE_FOREIGN_KEYS_SQL } from '@/db/database';
import type { DatabaseDriver } from '@/db/databasePool';

/** Relative to the repository root, where npm runs every script. */
export const MIGRATIONS_DIRECTORY = 'src/db/migrations';

/** In-memory SQLite for tests and the replay command. */
export function createNodeDriver(): DatabaseDriver {
  return {
    async open() {
      const { Database } = await initSqlJs();
      const db = drizzle(new Database(), DRIZZLE_OPTIONS);
      migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
      db.run(ENABLE_FOREIGN_KEYS_SQL);
      return db;
    },
    // The data is gone once the pool drops the connection.
    delete: () => Promise.resolve(),
  };
}
