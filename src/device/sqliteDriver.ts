import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { createFinalizingClient } from './createFinalizingClient';
import { createPrivateDirectory, deleteIfExists } from './directories';
import { DRIZZLE_OPTIONS, ENABLE_FOREIGN_KEYS_SQL } from '@/db/database';
import type { DatabaseDriver } from '@/db/databasePool';
import { migrateDatabase } from '@/db/migrateDatabase';

/** expo-sqlite's default directory, inside the document directory on both platforms. */
const DIRECTORY_NAME = 'SQLite';
/** The library's own `deleteDatabaseSync` leaves the write-ahead log, which holds recent rows. */
const FILE_SUFFIXES = ['-wal', ''];
/** An exclusive lock keeps the log's index in memory. Its file could not be sized on a full disk. */
const ENABLE_WAL_SQL = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL';

export function createSqliteDriver(): DatabaseDriver {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  const connections = new Map<string, SQLiteDatabase>();
  return {
    async open(name) {
      // An existing database opens without a write, so that a full disk leaves it readable.
      if (!new File(directory, name).exists) await createPrivateDirectory(directory);
      const connection = connections.get(name) ?? openDatabaseSync(name);
      connections.set(name, connection);
      connection.execSync(ENABLE_WAL_SQL);
      const db = drizzle(createFinalizingClient(connection), DRIZZLE_OPTIONS);
      await migrateDatabase(db);
      connection.execSync(ENABLE_FOREIGN_KEYS_SQL);
      return db;
    },

    async delete(name) {
      const connection = connections.get(name);
      connections.delete(name);
      connection?.closeSync();
      for (const suffix of FILE_SUFFIXES) deleteIfExists(new File(directory, name + suffix));
    },
  };
}
