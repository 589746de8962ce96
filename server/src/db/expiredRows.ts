import { inArray, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Dependencies } from '../dependencies';
import { addSeconds, HOUR_SEC } from '../time';
import type { Database } from './database';
import { appleNonces, authSessions, emailCodes, rateLimits } from './schema';

const CLEANUP_INTERVAL_MS = HOUR_SEC * 1000;
const BATCH_ROW_COUNT = 1000;

/** A process with a slower clock must still find a used nonce while it accepts the token. */
const RETENTION_SEC = HOUR_SEC;

/** `skip locked` lets processes clean up together without waiting for each other or a request. */
async function deleteInBatches(
  db: Database,
  primaryKey: PgColumn,
  condition: SQL,
): Promise<number> {
  const batch = db
    .select({ primaryKey })
    .from(primaryKey.table)
    .where(condition)
    .limit(BATCH_ROW_COUNT)
    .for('update', { skipLocked: true });
  const rowCount =
    (await db.delete(primaryKey.table).where(inArray(primaryKey, batch))).rowCount ?? 0;
  if (rowCount < BATCH_ROW_COUNT) return rowCount;
  return rowCount + (await deleteInBatches(db, primaryKey, condition));
}

/** Returns the number of deleted rows. */
export async function deleteExpiredRows(db: Database, now: Date): Promise<number> {
  const cutoff = addSeconds(now, -RETENTION_SEC);
  const targets: [PgColumn, SQL][] = [
    [authSessions.tokenHash, lt(authSessions.expiresAt, cutoff)],
    [emailCodes.emailHmac, lt(emailCodes.expiresAt, cutoff)],
    [appleNonces.nonceHash, lt(appleNonces.expiresAt, cutoff)],
    [rateLimits.key, lt(rateLimits.expire, cutoff.getTime())],
  ];
  let rowCount = 0;
  for (const [primaryKey, condition] of targets) {
    rowCount += await deleteInBatches(db, primaryKey, condition);
  }
  return rowCount;
}

/** Runs now and at each interval. The returned function stops it after the run in progress. */
export function startCleanup({ db, clock, logger }: Dependencies): () => Promise<void> {
  const runCleanup = () =>
    deleteExpiredRows(db, clock.now()).then(
      (rowCount) => logger.info({ rowCount }, 'Expired rows deleted'),
      (error: unknown) => logger.error({ error }, 'Clean-up failed'),
    );
  let latestRun = runCleanup();
  const timer = setInterval(() => {
    latestRun = latestRun.then(runCleanup);
  }, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latestRun;
  };
}
