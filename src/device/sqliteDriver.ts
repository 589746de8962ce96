import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { DRIZZLE_OPTIONS, ENABLE_FOREIGN_KEYS_SQL } from '@/db/database';
import type { DatabaseDriver } from '@/db/databasePool';
import { migrateDatabase } from '@/db/migrateDatabase';

/** expo-sqlite's default directory, inside the document directory on both platforms. */
const DIRECTORY_NAME = 'SQLite';
/** The library's own `deleteDatabaseSync` leaves the write-ahead log, which holds recent rows. */
const FILE_SUFFIXES = ['-wal', '-shm', ''];

export function createSqliteDriver(): DatabaseDriver {
  const connections = new Map<string, SQLiteDatabase>();
  return {
    async open(name) {
      const connection = connections.get(name) ?? openDatabaseSync(name);
      connections.set(name, connection);
      connection.execSync('PRAGMA journal_mode = WAL');
      const db = drizzle(connection, DRIZZLE_OPTIONS);
      await migrateDatabase(db);
      connection.execSync(ENABLE_FOREIGN_KEYS_SQL);
      return db;
    },

    async delete(name) {
      const connection = connections.get(name);
      connections.delete(name);
      connection?.closeSync();
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(Paths.document, DIRECTORY_NAME, name + suffix);
        if (file.exists) file.delete();
      }
    },
  };
}
