import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from './databaseErrors';

export const CONNECTION_TIMEOUT_MS = 5000;

/** A query and its rollback both time out within the app's 10 s timeout. */
const QUERY_TIMEOUT_MS = 4000;

export type Database = NodePgDatabase & { $client: Pool };

/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process when PostgreSQL restarts. The pool
  // listens only while a connection is idle, so connections in a transaction need their own.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection closed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ error }, 'Database connection failed'));
  });
  return drizzle(pool);
}

/**
 * Use this instead of `db.transaction`, which never releases its connection when `begin` fails,
 * so that a few dropped connections would exhaust the pool.
 */
export async function runTransaction<Result>(
  db: Database,
  callback: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  let isConnectionBroken = false;
  try {
    return await drizzle(client).transaction(callback);
  } catch (error) {
    isConnectionBroken = isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
