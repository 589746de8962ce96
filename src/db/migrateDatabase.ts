import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { AppDatabase } from './database';
import migrations from './migrations/migrations';

/** Applies the bundled migrations in one transaction, so that a failure leaves `db` unchanged. */
export async function migrateDatabase(db: AppDatabase): Promise<void> {
  // The migrator uses only what all synchronous SQLite drivers have in common.
  await migrate(db as ExpoSQLiteDatabase, migrations);
}
