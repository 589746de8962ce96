import { BetterSQLiteSession } from 'drizzle-orm/better-sqlite3/session';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { BaseSQLiteDatabase, SQLiteSyncDialect } from 'drizzle-orm/sqlite-core';
import Database from 'libsql';

import { MIGRATIONS_DIRECTORY } from './nodeDriver';
import { DRIZZLE_OPTIONS, ENABLE_FOREIGN_KEYS_SQL, type AppDatabase } from '@/db/database';
import type { DatabaseDriver } from '@/db/databasePool';

/**
 * In-memory native SQLite for benchmarks: `node --jitless` has no WebAssembly, so it cannot run
 * sql.js. libsql has the interface of better-sqlite3, and installs without a compiler.
 */
export function createNativeDriver(): DatabaseDriver {
  return {
    async open() {
      const dialect = new SQLiteSyncDialect(DRIZZLE_OPTIONS);
      const session = new BetterSQLiteSession(new Database(':memory:'), dialect, undefined);
      const db: AppDatabase = new BaseSQLiteDatabase('sync', dialect, session as never, undefined);
      for (const { sql } of readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY })) {
        sql.forEach((statement) => db.run(statement));
      }
      db.run(ENABLE_FOREIGN_KEYS_SQL);
      return db;
    },
    // The data is gone once the pool drops the connection.
    delete: () => Promise.resolve(),
  };
}
