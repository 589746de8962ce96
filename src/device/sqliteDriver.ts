import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';

import { DRIZZLE_OPTIONS, ENABLE_FOREIGN_KEYS_SQL } from '@/db/database';
import type { DatabaseDriver } from '@/db/databasePool';
import { migrateDatabase } from '@/db/migrateDatabase';

export function createSqliteDriver(): DatabaseDriver {
  return {
    async open(name) {
      const connection = openDatabaseSync(name);
      connection.execSync('PRAGMA journal_mode = WAL');
      const db = drizzle(connection, DRIZZLE_OPTIONS);
      await migrateDatabase(db);
      connection.execSync(ENABLE_FOREIGN_KEYS_SQL);
      return db;
    },
  };
}
