import { sql } from 'drizzle-orm';

import type { AppDatabase } from './database';

/** Returns the result of `simulate`, and discards everything that it wrote. */
export function runWithRollback<Result>(
  db: AppDatabase,
  simulate: (db: AppDatabase) => Result,
): Result {
  db.run(sql`begin`);
  try {
    return simulate(db);
  } finally {
    db.run(sql`rollback`);
  }
}
